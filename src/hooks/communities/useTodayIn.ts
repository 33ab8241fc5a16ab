import type { Community } from "@/core/communities/community";
import { dateInZone, HOUR_MS } from "@/core/dates";
import { useFromClock } from "../useFromClock";

/** Gives the date in a community's zone. Each zone's midnight is on the hour, so this renders no more often. */
export function useTodayIn() {
  const hour = useFromClock((now) => now - (now % HOUR_MS));
  return ({ timeZone }: Pick<Community, "timeZone">): string =>
    dateInZone(hour, timeZone);
}
