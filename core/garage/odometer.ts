import { daysBetween } from "../dates";
import { Problem } from "../problems";
import type { ReadingSource } from "../sync/derived";

export const MAX_KM_A_DAY = 1500;

const MIN_USAGE_DAYS = 14;

/** Usage is measured from the newest reading that is at least this old, so it follows habits. */
export const USAGE_WINDOW_DAYS = 90;

export interface Reading {
  date: string;
  km: number;
}

export interface ReadingEntry extends Reading {
  source: ReadingSource;
  /** What it was before this edit. */
  was?: Reading;
}

/** A vehicle's other readings around a date. */
export interface Neighbours {
  highestBefore?: Reading;
  /** All of that day's, since an edit must find its place among them. */
  sameDay: Reading[];
  lowestAfter?: Reading;
}

export interface Jump {
  /** Negative where the reading is that much below another. */
  km: number;
  since: string;
}

/**
 * Refuses a reading that would make the odometer run backwards, with the reading in its way
 * as the problem's params. Returns the jump, if it is so large that the person should confirm it.
 */
export function checkReading(
  { date, km, source, was }: ReadingEntry,
  { highestBefore, sameDay, lowestAfter }: Neighbours,
): Jump | null {
  // Two devices can leave readings that disagree; that must not lock a service's notes.
  if (was?.date === date && was.km === km) return null;

  // An edited reading keeps its place: those that were above it that day came after it.
  const earlierThatDay = sameDay.filter(
    (other) => was?.date !== date || other.km <= was.km,
  );
  const previous = [highestBefore, ...earlierThatDay].reduce(
    (a, b) => (b && (!a || b.km >= a.km) ? b : a),
    undefined,
  );
  // A service or a receipt is often written up after the ride home has been logged.
  const floor = source === "manual" ? previous : highestBefore;
  if (floor && km < floor.km)
    throw new Problem("odometerBackwards", { ...floor });
  if (lowestAfter && km > lowestAfter.km)
    throw new Problem("odometerBackwards", { ...lowestAfter });

  const far = [previous, lowestAfter].find(
    (other) =>
      other &&
      Math.abs(km - other.km) >
        MAX_KM_A_DAY * Math.max(1, Math.abs(daysBetween(other.date, date))),
  );
  return far ? { km: km - far.km, since: far.date } : null;
}

export interface Usage {
  kmPerDay: number;
  latest: Reading;
}

/** How far the vehicle goes in a day, or null while its readings say too little. */
export function usageBetween(
  earlier: Reading | null,
  latest: Reading | null,
): Usage | null {
  if (!earlier || !latest) return null;
  const days = daysBetween(earlier.date, latest.date);
  return days >= MIN_USAGE_DAYS && latest.km > earlier.km
    ? { kmPerDay: (latest.km - earlier.km) / days, latest }
    : null;
}
