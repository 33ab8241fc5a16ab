import type { RealtimeEvent } from "@/core/realtime/events";

/** `connected` follows every connection: events may have been missed before it, so catch up. */
export type RealtimeSignal = RealtimeEvent | { type: "connected" };

type Listener = (signal: RealtimeSignal) => void;

const listeners = new Set<Listener>();

/** Returns the function that stops listening. */
export function onRealtime(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitRealtime(signal: RealtimeSignal): void {
  listeners.forEach((listener) => listener(signal));
}
