import { DAY_MS, HOUR_MS } from "../dates";
import type { ProblemCode } from "../problems";
import type { Announcement } from "./schemas";

/** An activity has no end time, and latecomers still need its place, so it is over only after this. */
const ACTIVITY_SPAN_MS = 6 * HOUR_MS;

/** Activities that began before this instant are over. */
export const upcomingFrom = (now: number): string =>
  new Date(now - ACTIVITY_SPAN_MS).toISOString();

export const isOver = (eventAt: string | null, now: number): boolean =>
  eventAt !== null && eventAt < upcomingFrom(now);

/** Why nobody can say "going" to this post, if so. */
export function attendanceRefusal(
  post: Pick<Announcement, "kind" | "eventAt" | "cancelled">,
  now: number,
): ProblemCode | undefined {
  if (post.kind !== "activity") return "notAnActivity";
  if (post.cancelled) return "activityCancelled";
  return isOver(post.eventAt, now) ? "activityOver" : undefined;
}

/** A day ahead to prepare, and two hours ahead to set out. */
const REMINDER_LEADS = { day: DAY_MS, soon: 2 * HOUR_MS } as const;

export const activityReminders = (eventAt: string) =>
  (["day", "soon"] as const).map((lead) => ({
    lead,
    at: Date.parse(eventAt) - REMINDER_LEADS[lead],
  }));
