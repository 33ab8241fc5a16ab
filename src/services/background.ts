import { backoffMs } from "./backoff";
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

/** Loads and starts a service. Returns the way to stop it. */
export function startService(session: Session, { load }: Service): () => void {
  let stop: void | (() => void);
  let stopped = false;
  function attempt(failures: number): void {
    if (stopped) return;
    void session.restored.then(load).then(
      ({ start }) => stopped || (stop = start(session)),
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
