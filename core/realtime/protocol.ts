import { z } from "zod";
import type { RealtimeEvent } from "./events";

export const SOCKET_PATH = "/ws";

/** How often each side checks that the other is still there. */
export const HEARTBEAT_MS = 30_000;

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), token: z.string() }),
  z.object({ type: z.literal("ping") }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export type ServerFrame = RealtimeEvent | { type: "ready" } | { type: "pong" };

/** Why the server closed a socket. */
export const CLOSE = {
  serverError: 1011,
  /** Events may have been lost: connect again and catch up. */
  restart: 1012,
  badFrame: 4400,
  unauthorized: 4401,
  noHello: 4408,
  overLimit: 4429,
} as const;
