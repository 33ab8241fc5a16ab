import { sql, type SqlBool } from "kysely";
import { OPEN_ENDED_SPAN_MS } from "@/core/announcements/activities";
import { POST_LIMITS } from "@/core/announcements/schemas";
import { DAY_MS } from "@/core/dates";

/** The instants that `isUpcoming` compares with. A `prepared` query takes them among its values. */
export function upcomingBounds(now: number) {
  const ago = (ms: number) => new Date(now - ms).toISOString();
  return {
    now: ago(0),
    openEndedFrom: ago(OPEN_ENDED_SPAN_MS),
    longestFrom: ago(POST_LIMITS.activityDays * DAY_MS),
  };
}
export type UpcomingBounds = ReturnType<typeof upcomingBounds>;

/** Dated and not `isOver`. The first test lets the index pass over a community's older activities. */
export const isUpcoming = (bounds: UpcomingBounds) =>
  sql<SqlBool>`("eventAt" >= ${bounds.longestFrom} and case when "endsAt" is null
    then "eventAt" >= ${bounds.openEndedFrom} else "endsAt" >= ${bounds.now} end)`;
