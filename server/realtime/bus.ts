import type { RealtimeEvent } from "@/core/realtime/events";

/** Resolved to people when the event is delivered, never when a socket opens. */
export type Audience =
  | { users: string[] }
  | { membersOf: string }
  | { adminsOf: string }
  | { everyone: true };

export type BusMessage =
  | { audience: Audience; event: RealtimeEvent }
  | { endedSessions: string[] }
  /** From the bus itself: messages may have been lost on their way to this process. */
  | { gap: true };

/** Carries messages to every process. Publish after the transaction has committed. */
export interface Bus {
  publish: (message: BusMessage) => void;
  subscribe: (listener: (message: BusMessage) => void) => void;
  close: () => Promise<void>;
}

export function createLocalBus(): Bus {
  const listeners = new Set<(message: BusMessage) => void>();
  return {
    publish: (message) => listeners.forEach((listener) => listener(message)),
    subscribe: (listener) => void listeners.add(listener),
    close: async () => listeners.clear(),
  };
}
