import { expect, test } from "vitest";
import { countPoints, metresBetween, storedRoute } from "../trips/geometry";
import { windingRide, zigzagRide } from "../trips/testing/rides";
import { publicRoute } from "./publicRoute";

const nearest = (route, place) =>
  Math.min(...route.flat().map((point) => metresBetween(point, place)));
const ride = windingRide(900);

test("a pause in mid-ride is hidden", () => {
  const route = publicRoute({ points: ride, breaks: [450] });
  expect(route.length).toBeGreaterThan(1);
  expect(nearest(route, ride[450])).toBeGreaterThanOrEqual(500);
});

test("stray first fixes do not take the place of the start", () => {
  const strays = ride.slice(0, 2).map((point) => ({ ...point, lat: -7 }));
  const route = publicRoute({ points: [...strays, ...ride], breaks: [2] });
  expect(route).not.toEqual([]);
  expect(nearest(route, ride[0])).toBeGreaterThanOrEqual(500);
});

test.each([
  [100_000, 4000],
  [8000, 8000],
])(
  "a zigzag of %i points with a break every %i becomes a short route",
  (count, every) => {
    const breaks = Array.from(
      { length: count / every - 1 },
      (_, at) => (at + 1) * every,
    );
    const points = countPoints(
      publicRoute({ points: zigzagRide(count), breaks }),
    );
    expect(points).toBeGreaterThan(1);
    expect(points).toBeLessThanOrEqual(200);
  },
);

test("a trip in too many pieces to check shows no route", () => {
  expect(
    publicRoute({
      points: ride,
      breaks: [...ride.keys()].filter((at) => at % 4 === 1),
    }),
  ).toEqual([]);
});

test("a long zigzag is thinned for saving, and keeps its ends", () => {
  const zigzag = zigzagRide(30_000);
  const { points } = storedRoute([zigzag]);
  expect(points.length).toBeLessThanOrEqual(20_000);
  expect([points[0], points.at(-1)]).toEqual([zigzag[0], zigzag.at(-1)]);
});
