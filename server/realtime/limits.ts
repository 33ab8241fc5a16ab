export const SOCKET_LIMITS = {
  /** A hello with its token is the largest frame that a client sends. */
  frameBytes: 2048,
  framesPerHeartbeat: 20,
  helloMs: 10_000,
  /** How long a connection that asked for a socket and got none may linger. */
  refusedMs: 5_000,
  perAccount: 20,
  perProcess: 20_000,
  /** A client this far behind is dropped, and catches up when it returns. */
  unsentBytes: 256 * 1024,
};
