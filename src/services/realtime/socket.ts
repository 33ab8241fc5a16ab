import type { RealtimeEvent } from "@/core/realtime/events";
import {
  CLOSE,
  HEARTBEAT_MS,
  type ClientFrame,
  type ServerFrame,
} from "@/core/realtime/protocol";
import { backoffMs } from "../backoff";

/** `connected` follows every connection: events may have been missed before it, so catch up. */
export type RealtimeSignal = RealtimeEvent | { type: "connected" };

const ANSWER_MS = 10_000;
const LONGEST_RETRY_MS = 60_000;

interface Options {
  url: () => string;
  token: () => string | undefined;
  /** Called when the server refuses the token. */
  renewToken: () => Promise<unknown>;
  onSignal: (signal: RealtimeSignal) => void;
}

/** Keeps one socket open from `resume` until `pause`. */
export function createSocket({ url, token, renewToken, onSignal }: Options) {
  let wanted = false;
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  // At any time one thing is awaited: the next try, an answer, or the next heartbeat.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  const send = (frame: ClientFrame) => socket?.send(JSON.stringify(frame));

  function drop(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = undefined;
    ready = false;
  }

  function retry(): void {
    drop();
    after(backoffMs(++failures, LONGEST_RETRY_MS), connect);
  }

  function ping(): void {
    send({ type: "ping" });
    after(ANSWER_MS, retry);
  }

  function receive(frame: ServerFrame): void {
    after(HEARTBEAT_MS, ping);
    if (frame.type === "ready") {
      ready = true;
      onSignal({ type: "connected" });
      return;
    }
    // Only now: a server that greets and drops at once must still be backed off from.
    failures = 0;
    if (frame.type !== "pong") onSignal(frame);
  }

  function connect(): void {
    socket = new WebSocket(url());
    socket.onopen = () => send({ type: "hello", token: token() ?? "" });
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)));
    socket.onclose = ({ code }) => {
      retry();
      // A renewal that fails is tried again when the next socket is refused.
      if (code === CLOSE.unauthorized) renewToken().then(resumeOnce, () => {});
    };
    after(ANSWER_MS, retry);
  }

  /** A token that has merely aged should cost no wait. */
  function resumeOnce(): void {
    if (wanted && !socket && failures === 1) connect();
  }

  return {
    /** Connects now, or checks that the open socket has outlived a change of network. */
    resume(): void {
      wanted = true;
      if (ready) ping();
      else if (!socket) connect();
    },
    pause(): void {
      wanted = false;
      failures = 0;
      drop();
    },
  };
}
