import type { WebSocket } from "@fastify/websocket";
import { CLOSE, type ServerFrame } from "@/core/realtime/protocol";
import type { Caller } from "../http/serve";
import { SOCKET_LIMITS } from "./limits";

export const encodeFrame = (frame: ServerFrame): Buffer =>
  Buffer.from(JSON.stringify(frame));

export function sendFrame(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** This process's signed-in sockets, by person. It knows nothing of who belongs where. */
export function createHub() {
  const sessionsByUser = new Map<string, Map<WebSocket, string>>();

  return {
    isEmpty: () => sessionsByUser.size === 0,
    userIds: () => sessionsByUser.keys(),

    /** False when the account has as many sockets as it may. */
    add(socket: WebSocket, { userId, sessionId }: Caller): boolean {
      const sockets = sessionsByUser.get(userId) ?? new Map();
      if (sockets.size >= SOCKET_LIMITS.perAccount) return false;
      sessionsByUser.set(userId, sockets.set(socket, sessionId));
      socket.once("close", () => {
        sockets.delete(socket);
        if (sockets.size === 0) sessionsByUser.delete(userId);
      });
      return true;
    },

    send(userIds: Iterable<string>, frame: ServerFrame): void {
      const encoded = encodeFrame(frame);
      for (const userId of userIds) {
        sessionsByUser
          .get(userId)
          ?.forEach((_, socket) => sendFrame(socket, encoded));
      }
    },

    closeSessions(sessionIds: string[]): void {
      const ended = new Set(sessionIds);
      for (const sockets of sessionsByUser.values()) {
        for (const [socket, sessionId] of sockets) {
          if (ended.has(sessionId)) socket.close(CLOSE.unauthorized);
        }
      }
    },
  };
}
