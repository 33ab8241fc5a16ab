import { HOUR_MS } from "./dates";

/** iOS keeps 64 scheduled notifications; a few are left for those raised at once. */
export const MAX_SCHEDULED = 60;

/** The hour of the phone's day at which reminders for a date appear. */
export const REMINDER_HOUR = 9;

export interface PlannedNotification {
  /** The same for the same occasion, so that planning again replaces and never doubles. */
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** The notifications that should exist: the soonest of those still to come. */
export const soonest = (
  planned: readonly PlannedNotification[],
  now: number,
): PlannedNotification[] =>
  planned
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
    .slice(0, MAX_SCHEDULED);

const fingerprint = ({ id, at, title, body, path }: PlannedNotification) =>
  JSON.stringify([id, at, title, body, path]);

const LATE_DELIVERY_MS = 2 * HOUR_MS;

/** The least work that turns what is scheduled into what is planned. */
export function reconcile(
  scheduled: readonly PlannedNotification[],
  planned: readonly PlannedNotification[],
  now: number,
): { cancel: string[]; schedule: PlannedNotification[] } {
  const wanted = soonest(planned, now);
  // Android may hold an alarm past its time; cancelling it then would swallow it.
  const late = planned.filter(
    ({ at }) => at <= now && at > now - LATE_DELIVERY_MS,
  );
  const kept = new Set([...wanted, ...late].map(({ id }) => id));
  const present = new Set(scheduled.map(fingerprint));
  return {
    cancel: scheduled.map(({ id }) => id).filter((id) => !kept.has(id)),
    schedule: wanted.filter((item) => !present.has(fingerprint(item))),
  };
}
