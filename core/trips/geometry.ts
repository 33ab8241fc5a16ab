import simplify from "simplify-js";
import { MAX_TRIP_POINTS, type RecordOf, type TripPoint } from "../records";

export interface Place {
  lat: number;
  lng: number;
}

/** Lines to draw. Nothing joins one to the next. */
export type Segments<Point extends Place = Place> = Point[][];

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function metresBetween(from: Place, to: Place): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The difference in latitude settles most pairs, at a fraction of the cost. */
export const isWithin = (metres: number, from: Place, to: Place): boolean =>
  radians(Math.abs(to.lat - from.lat)) * EARTH_RADIUS_M < metres &&
  metresBetween(from, to) < metres;

/** A point on its own, such as a bad first fix, is not part of the route. */
export const withoutLonePoints = <Point extends Place>(
  segments: Segments<Point>,
) => segments.filter((segment) => segment.length > 1);

type Route = Pick<RecordOf<"trip">, "points" | "breaks">;

export function splitAtBreaks({ points, breaks }: Route) {
  const starts = [0, ...breaks].sort((a, b) => a - b);
  return starts.map((start, index) => points.slice(start, starts[index + 1]));
}

export const segmentsOf = (route: Route) =>
  withoutLonePoints(splitAtBreaks(route));

/** The route as a trip stores it, thinned if it has more points than a trip may. */
export function storedRoute(recorded: Segments<TripPoint>): Route {
  const segments = thin(recorded, MAX_TRIP_POINTS);
  let end = 0;
  return {
    points: segments.flat(),
    breaks: segments.slice(0, -1).map(({ length }) => (end += length)),
  };
}

export const countPoints = (segments: Segments): number =>
  segments.reduce((sum, { length }) => sum + length, 0);

const ONE_METRE_IN_DEGREES = 0.00001;

/** About `limit` points at even steps, and both ends of every segment. */
export function sample<Point extends Place>(
  segments: Segments<Point>,
  limit: number,
): Segments<Point> {
  const step = Math.ceil(countPoints(segments) / limit);
  return segments.map((line) =>
    line.filter((_, at) => at % step === 0 || at === line.length - 1),
  );
}

/** On a zigzag, simplify-js takes the square of a line's length in time, and its length in stack. */
const SIMPLIFIED_AT_ONCE = 100;

function simplified<Point extends Place>(line: Point[], tolerance: number) {
  const kept = line.slice(0, 1);
  for (let at = 0; at < line.length - 1; at += SIMPLIFIED_AT_ONCE) {
    const part = line
      .slice(at, at + SIMPLIFIED_AT_ONCE + 1)
      .map((point) => ({ x: point.lng, y: point.lat, point }));
    for (const { point } of (simplify(part, tolerance) as typeof part).slice(1))
      kept.push(point);
  }
  return kept;
}

/** The same shape in at most `limit` points. */
export function thin<Point extends Place>(
  segments: Segments<Point>,
  limit: number,
): Segments<Point> {
  // A line keeps both its ends, so only so many lines can fit.
  const step = Math.ceil((segments.length * 2) / limit);
  let lines = segments.filter((_, index) => index % step === 0 || step < 2);
  for (
    let tolerance = ONE_METRE_IN_DEGREES;
    countPoints(lines) > limit;
    tolerance *= 2
  ) {
    lines = lines.map((line) => simplified(line, tolerance));
  }
  return lines;
}

/** Places the route in a box, north up and undistorted. */
export function project(
  segments: Segments,
  width: number,
  height: number,
  margin: number,
): [number, number][][] {
  const points = segments.flat();
  const span = (key: keyof Place) => {
    const values = points.map((point) => point[key]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (low + high) / 2,
      size: Math.max(high - low, 100 * ONE_METRE_IN_DEGREES),
    };
  };
  const [lat, lng] = [span("lat"), span("lng")];
  const squeeze = Math.cos(radians(lat.middle));
  const scale = Math.min(
    (width - 2 * margin) / (lng.size * squeeze),
    (height - 2 * margin) / lat.size,
  );
  return segments.map((segment) =>
    segment.map((point) => [
      width / 2 + (point.lng - lng.middle) * squeeze * scale,
      height / 2 - (point.lat - lat.middle) * scale,
    ]),
  );
}
