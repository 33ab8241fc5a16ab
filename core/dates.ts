import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

const DATE = "YYYY-MM-DD";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The date on the wall where this device is. */
export const localDate = (now: number): string => dayjs(now).format(DATE);

/** The instant at which this device's wall clock shows that date and hour. */
export const localInstant = (date: string, hour: number): number =>
  dayjs(date).hour(hour).valueOf();

export const addDays = (date: string, days: number): string =>
  dayjs.utc(date).add(days, "day").format(DATE);

/** Clamps to the month's end: 31 August plus six months is 28 February. */
export const addMonths = (date: string, months: number): string =>
  dayjs.utc(date).add(months, "month").format(DATE);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (date: string): string => date.slice(0, 7);

export const TIME_ZONES = [
  "Asia/Jakarta",
  "Asia/Makassar",
  "Asia/Jayapura",
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

/** Indonesia has no daylight saving, so fixed offsets are exact and need no zone database. */
export const ZONES: Record<TimeZone, { label: string; offsetMs: number }> = {
  "Asia/Jakarta": { label: "WIB", offsetMs: 7 * HOUR_MS },
  "Asia/Makassar": { label: "WITA", offsetMs: 8 * HOUR_MS },
  "Asia/Jayapura": { label: "WIT", offsetMs: 9 * HOUR_MS },
};

export const dateInZone = (now: number, zone: TimeZone): string =>
  new Date(now + ZONES[zone].offsetMs).toISOString().slice(0, 10);

/** The instant at which clocks in that zone show the date and the time (`HH:mm`). */
export const instantInZone = (
  date: string,
  time: string,
  zone: TimeZone,
): number => Date.parse(`${date}T${time}:00Z`) - ZONES[zone].offsetMs;
