import { DAY_MS, HOUR_MS } from "../dates";
import type { ProblemCode } from "../problems";
import { POST_LIMITS, type Announcement } from "./schemas";

/** How long an activity with no end stays listed, since latecomers still need its place. */
export const OPEN_ENDED_SPAN_MS = 6 * HOUR_MS;

type Timed = Pick<Announcement, "eventAt" | "endsAt">;

export function isOver({ eventAt, endsAt }: Timed, now: number): boolean {
  if (endsAt) return Date.parse(endsAt) < now;
  return eventAt !== null && Date.parse(eventAt) + OPEN_ENDED_SPAN_MS < now;
}

/** What is wrong with an activity's end, if anything. */
export function endRefusal({
  eventAt,
  endsAt,
}: Timed): ProblemCode | undefined {
  if (!endsAt) return undefined;
  const length = eventAt ? Date.parse(endsAt) - Date.parse(eventAt) : 0;
  if (length <= 0) return "endsBeforeStart";
  return length > POST_LIMITS.activityDays * DAY_MS
    ? "activityTooLong"
    : undefined;
}

/** Why nobody can say "going" to this post, if so. */
export function attendanceRefusal(
  post: Timed & Pick<Announcement, "kind" | "cancelled">,
  now: number,
): ProblemCode | undefined {
  if (post.kind !== "activity") return "notAnActivity";
  if (post.cancelled) return "activityCancelled";
  return isOver(post, now) ? "activityOver" : undefined;
}

/** A day ahead to prepare, and two hours ahead to set out. */
const REMINDER_LEADS = { day: DAY_MS, soon: 2 * HOUR_MS } as const;

export const activityReminders = (eventAt: string) =>
  (["day", "soon"] as const).map((lead) => ({
    lead,
    at: Date.parse(eventAt) - REMINDER_LEADS[lead],
  }));
