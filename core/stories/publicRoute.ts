import type { RecordOf } from "../records";
import {
  metresBetween,
  segmentsOf,
  thin,
  withoutLonePoints,
  type Segments,
} from "../trips/geometry";

export const PRIVATE_RADIUS_M = 500;
const EXTRA_RADIUS_M = 200;
const MAX_POINTS = 200;

/**
 * A trip's route as others see it: without times, and without every part that comes near its
 * start or its end. The radius differs by trip, so the cut ends do not give the centre away.
 */
export function publicRoute(
  trip: Pick<RecordOf<"trip">, "points" | "breaks">,
): Segments {
  const segments = segmentsOf(trip);
  const ends = [segments[0]?.[0], segments.at(-1)?.at(-1)].filter(
    (end) => end !== undefined,
  );
  const visible: Segments = [];
  for (const segment of segments) {
    visible.push([]);
    for (const { lat, lng } of segment) {
      const near = ends.some(
        (end) =>
          metresBetween(end, { lat, lng }) <
          PRIVATE_RADIUS_M + 2 + (Math.floor(end.t / 1000) % EXTRA_RADIUS_M),
      );
      if (near) visible.push([]);
      else
        visible
          .at(-1)
          ?.push({ lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) });
    }
  }
  return thin(withoutLonePoints(visible), MAX_POINTS);
}
