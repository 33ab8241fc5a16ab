import { dateInZone, TIME_ZONES, type TimeZone } from "@/core/dates";

/** Today's date in each time zone. A `prepared` query that checks access takes them among its values. */
export type LocalDates = Record<TimeZone, string>;

export const localDates = (now: number) =>
  Object.fromEntries(
    TIME_ZONES.map((zone) => [zone, dateInZone(now, zone)]),
  ) as LocalDates;
