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
  endsAt?: string | null;
  timeZone: TimeZone;
}

const hoursOf = (start: WallClock, end?: WallClock) =>
  `${start.time}${end ? `–${end.time}` : ""} ${start.zone}`;

/** "07:00–12:00 WITA", followed by the reader's own time where it differs. */
export function formatEventClock({ eventAt, endsAt, timeZone }: Timed): string {
  const start = clockInZone(eventAt, timeZone);
  const there = hoursOf(
    start,
    endsAt ? clockInZone(endsAt, timeZone) : undefined,
  );
  const offsetMs = -new Date(eventAt).getTimezoneOffset() * MINUTE_MS;
  const here = readersClock(eventAt, timeZone, offsetMs);
  if (!here) return there;
  const day = here.date === start.date ? "" : formatAs(here.date, "ddd ");
  const end = endsAt ? readersClock(endsAt, timeZone, offsetMs) : undefined;
  return t("announcements.twoClocks", {
    there,
    here: day + hoursOf(here, end),
  });
}

/** The day in the community's zone, by a dayjs pattern. */
export const formatEventDay = (
  { eventAt, timeZone }: Timed,
  pattern: string,
): string => formatAs(clockInZone(eventAt, timeZone).date, pattern);

/** Its day, or its first and last, and then the year. */
export function formatEventDays(activity: Timed, pattern: string): string {
  const last = { ...activity, eventAt: activity.endsAt ?? activity.eventAt };
  const days = new Set(
    [activity, last].map((each) => formatEventDay(each, pattern)),
  );
  return `${[...days].join(" – ")} ${formatEventDay(last, "YYYY")}`;
}

/** When a post was made: the time for today's, and the year only for another year's. */
export function formatPostedAt(createdAt: string, today: string): string {
  const day = localDate(Date.parse(createdAt));
  if (day === today)
    return t("announcements.todayAt", { time: formatAs(createdAt, "HH:mm") });
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatAs(createdAt, thisYear ? "D MMM, HH:mm" : "D MMM YYYY");
}
