import simplify from "simplify-js";
import type { RecordOf } from "../records";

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

/** A point on its own, such as a bad first fix, is not part of the route. */
export const withoutLonePoints = <Point extends Place>(
  segments: Segments<Point>,
) => segments.filter((segment) => segment.length > 1);

export const segmentsOf = ({
  points,
  breaks,
}: Pick<RecordOf<"trip">, "points" | "breaks">) => {
  const starts = [0, ...breaks].sort((a, b) => a - b);
  return withoutLonePoints(
    starts.map((start, index) => points.slice(start, starts[index + 1])),
  );
};

export const countPoints = (segments: Segments): number =>
  segments.reduce((sum, { length }) => sum + length, 0);

const ONE_METRE_IN_DEGREES = 0.00001;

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
    lines = lines.map((line) => {
      const flat = line.map((point) => ({ x: point.lng, y: point.lat, point }));
      return (simplify(flat, tolerance) as typeof flat).map(
        ({ point }) => point,
      );
    });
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
