import { HOUR_MS, TIME_ZONES, ZONES, type TimeZone } from "../dates";

/** An instant as the clocks of one place show it. */
export interface WallClock {
  date: string;
  /** `HH:mm`. */
  time: string;
  /** WIB, WITA, WIT, or an offset from UTC. */
  zone: string;
}

function zoneLabel(offsetMs: number): string {
  const known = TIME_ZONES.find((zone) => ZONES[zone].offsetMs === offsetMs);
  if (known) return ZONES[known].label;
  if (offsetMs === 0) return "UTC";
  const size = new Date(Math.abs(offsetMs));
  const minutes = offsetMs % HOUR_MS ? `:${size.getUTCMinutes()}` : "";
  return `UTC${offsetMs < 0 ? "−" : "+"}${size.getUTCHours()}${minutes}`;
}

function wallClock(instant: string, offsetMs: number): WallClock {
  const shifted = new Date(Date.parse(instant) + offsetMs).toISOString();
  return {
    date: shifted.slice(0, 10),
    time: shifted.slice(11, 16),
    zone: zoneLabel(offsetMs),
  };
}

export const clockInZone = (instant: string, zone: TimeZone): WallClock =>
  wallClock(instant, ZONES[zone].offsetMs);

/** The same instant on the reader's clocks, unless they agree with the community's. */
export const readersClock = (
  instant: string,
  zone: TimeZone,
  readerOffsetMs: number,
): WallClock | undefined =>
  readerOffsetMs === ZONES[zone].offsetMs
    ? undefined
    : wallClock(instant, readerOffsetMs);
