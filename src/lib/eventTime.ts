import {
  clockInZone,
  readersClock,
  type WallClock,
} from "@/core/announcements/times";
import { localDate, MINUTE_MS, type TimeZone } from "@/core/dates";
import { t } from "@/src/i18n";
import { formatAs } from "./format";

interface Timed {
  eventAt: string;
  timeZone: TimeZone;
}

const timeOf = ({ time, zone }: WallClock) => `${time} ${zone}`;

/** "07:00 WITA". */
export const formatZoneClock = ({ eventAt, timeZone }: Timed): string =>
  timeOf(clockInZone(eventAt, timeZone));

/** The same, followed by the reader's own time where it differs. */
export function formatEventClock({ eventAt, timeZone }: Timed): string {
  const there = clockInZone(eventAt, timeZone);
  const offsetMs = -new Date(eventAt).getTimezoneOffset() * MINUTE_MS;
  const here = readersClock(eventAt, timeZone, offsetMs);
  if (!here) return timeOf(there);
  const day = here.date === there.date ? "" : formatAs(here.date, "ddd ");
  return t("announcements.twoClocks", {
    there: timeOf(there),
    here: day + timeOf(here),
  });
}

/** The day in the community's zone, by a dayjs pattern. */
export const formatEventDay = (
  { eventAt, timeZone }: Timed,
  pattern: string,
): string => formatAs(clockInZone(eventAt, timeZone).date, pattern);

/** When a post was made: the time for today's, and the year only for another year's. */
export function formatPostedAt(createdAt: string, today: string): string {
  const day = localDate(Date.parse(createdAt));
  if (day === today)
    return t("announcements.todayAt", { time: formatAs(createdAt, "HH:mm") });
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatAs(createdAt, thisYear ? "D MMM, HH:mm" : "D MMM YYYY");
}
