import type { WebSocket } from "@fastify/websocket";
import {
  CLOSE,
  clientFrameSchema,
  HEARTBEAT_MS,
  type ClientFrame,
} from "@/core/realtime/protocol";
import { encodeFrame, sendFrame } from "./hub";
import { SOCKET_LIMITS } from "./limits";

const PONG = encodeFrame({ type: "pong" });

function readFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Holds one socket to the protocol: one hello in time, few frames, and a sign of life in every
 * heartbeat. A client that can set headers may give its token there in place of the hello.
 */
export function attend(
  socket: WebSocket,
  headerToken: string | undefined,
  onToken: (token: string) => void,
): void {
  let greeted = false;
  // The handshake is the first sign of life.
  let frames = 1;

  const helloDeadline = setTimeout(
    () => socket.close(CLOSE.noHello),
    SOCKET_LIMITS.helloMs,
  );
  const heartbeat = setInterval(() => {
    if (frames === 0) return socket.terminate();
    frames = 0;
    socket.ping();
  }, HEARTBEAT_MS);

  function greet(token: string): void {
    if (greeted) return socket.close(CLOSE.badFrame);
    greeted = true;
    clearTimeout(helloDeadline);
    onToken(token);
  }

  function countFrame(): void {
    frames += 1;
    if (frames <= SOCKET_LIMITS.framesPerHeartbeat) return;
    // One that keeps sending after the close is cut off.
    if (socket.readyState === socket.OPEN) socket.close(CLOSE.overLimit);
    else if (frames > 2 * SOCKET_LIMITS.framesPerHeartbeat) socket.terminate();
  }

  socket.on("ping", countFrame);
  socket.on("pong", countFrame);
  socket.on("message", (data) => {
    countFrame();
    if (socket.readyState !== socket.OPEN) return;
    const frame = readFrame(data.toString());
    if (!frame) socket.close(CLOSE.badFrame);
    else if (frame.type === "hello") greet(frame.token);
    else sendFrame(socket, PONG);
  });
  socket.once("close", () => {
    clearTimeout(helloDeadline);
    clearInterval(heartbeat);
  });
  if (headerToken) greet(headerToken);
}
