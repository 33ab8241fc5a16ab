import type { RecordOf } from "../records";
import {
  isWithin,
  sample,
  splitAtBreaks,
  thin,
  withoutLonePoints,
  type Place,
  type Segments,
} from "../trips/geometry";

export const PRIVATE_RADIUS_M = 500;
export const EXTRA_RADIUS_M = 200;
const MAX_POINTS = 200;

// Each point is compared with each end, so these two bound the work.
const COMPARED_POINTS = 2000;
const MAX_SEGMENTS = 200;

const rounded = ({ lat, lng }: Place): Place => ({
  lat: Number(lat.toFixed(5)),
  lng: Number(lng.toFixed(5)),
});

/**
 * Leaves out every part of a route that comes near either end of any of its segments.
 * `extraRadius` differs by end, so that the cut ends do not give the centre away.
 */
export function hideEnds<Point extends Place>(
  segments: Segments<Point>,
  extraRadius: (end: Point) => number,
): Segments {
  if (segments.length > MAX_SEGMENTS) return [];
  const hidden = segments
    .flatMap((segment) => [...segment.slice(0, 1), ...segment.slice(-1)])
    .map((end) => ({ end, radius: PRIVATE_RADIUS_M + extraRadius(end) }));
  const visible: Segments = [];
  for (const segment of sample(segments, COMPARED_POINTS)) {
    visible.push([]);
    for (const point of segment.map(rounded)) {
      if (hidden.some(({ end, radius }) => isWithin(radius, end, point)))
        visible.push([]);
      else visible.at(-1)?.push(point);
    }
  }
  return thin(withoutLonePoints(visible), MAX_POINTS);
}

/** A trip's route as others see it: without times, and without where it began, paused or ended. */
export const publicRoute = (
  trip: Pick<RecordOf<"trip">, "points" | "breaks">,
): Segments =>
  hideEnds(
    splitAtBreaks(trip),
    ({ t }) => Math.floor(t / 1000) % EXTRA_RADIUS_M,
  );
