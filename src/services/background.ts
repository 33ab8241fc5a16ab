import { notifyManager } from "@tanstack/react-query";
import { backoffMs } from "./backoff";
import { localKey } from "./queryClient";
import type { Session } from "./session/session";

export interface Service {
  /** Its `start` may return the way to stop it. */
  load: () => Promise<{ start: (session: Session) => void | (() => void) }>;
  /** It does not run while the session has lapsed. */
  needsServer?: boolean;
  /** It waits until a screen has opened the database. */
  needsDatabase?: boolean;
}

export const services: Service[] = [
  { load: () => import("./cards"), needsServer: true },
  { load: () => import("./communities"), needsServer: true },
  { load: () => import("./account/profile"), needsServer: true },
  { load: () => import("./media/uploads"), needsServer: true },
  { load: () => import("./attendance"), needsServer: true },
  { load: () => import("./announcements/mailProfile"), needsServer: true },
  { load: () => import("./realtime"), needsServer: true },
  { load: () => import("./reminders") },
  { load: () => import("./sync"), needsServer: true, needsDatabase: true },
  { load: () => import("./media"), needsServer: true, needsDatabase: true },
  { load: () => import("./tracking"), needsDatabase: true },
  { load: () => import("./session/upgrade"), needsDatabase: true },
];

/** The screen's records, or the card's code, go first: a service's first fetch builds its routes' schemas. */
async function afterLocalReads({ queries }: Session): Promise<void> {
  const reads = queries
    .getQueryCache()
    .findAll({ queryKey: localKey([]), fetchStatus: "fetching" });
  await Promise.allSettled(reads.map((read) => read.promise));
  // Behind the notifications that draw them.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** Loads and starts a service. Returns the way to stop it. */
export function startService(session: Session, { load }: Service): () => void {
  let stop: void | (() => void);
  let stopped = false;
  function attempt(failures: number): void {
    if (stopped) return;
    void session.restored.then(load).then(
      async ({ start }) => {
        await afterLocalReads(session);
        if (!stopped) stop = start(session);
      },
      // In a browser its script may not have arrived.
      () => setTimeout(attempt, backoffMs(failures + 1), failures + 1),
    );
  }
  attempt(0);
  return () => {
    stopped = true;
    stop?.();
  };
}
