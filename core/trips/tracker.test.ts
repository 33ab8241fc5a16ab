import fc from "fast-check";
import { expect, test } from "vitest";
import { countPoints, metresBetween, segmentsOf, thin } from "./geometry";
import {
  finishTrip,
  isTooCoarse,
  isTooShort,
  pauseTracker,
  resumeTracker,
  startTracker,
  track,
} from "./tracker";

const T0 = 1_800_000_000_000;
const at = (metres, seconds, accuracy = 3) => ({
  lat: -6.2 + metres / 111_195,
  lng: 106.8,
  t: T0 + seconds * 1000,
  accuracy,
});
const ride = (fromM, fromS, metres) =>
  Array.from({ length: metres / 20 + 1 }, (_, i) =>
    at(fromM + i * 20, fromS + i * 2),
  );

/** Each stretch ends in a pause. */
function record(...stretches) {
  let tracker = startTracker(T0);
  const points = [];
  for (const fixes of stretches) {
    const step = track(
      resumeTracker(tracker, Math.max(T0, fixes[0].t)),
      fixes,
      fixes.at(-1).t,
    );
    tracker = pauseTracker(step.tracker, fixes.at(-1).t);
    points.push(...step.points);
  }
  return finishTrip(tracker, points, T0 + 1e9);
}

test("standing still adds no distance", () => {
  const trip = record(
    Array.from({ length: 600 }, (_, i) => at((i % 2) * 4, i)),
  );
  expect(trip).toMatchObject({ distanceM: 0, movingS: 0, durationS: 599 });
});

test("wandering within a poor fix's accuracy adds none either", () => {
  expect(
    record(Array.from({ length: 100 }, (_, i) => at((i % 2) * 25, i * 5, 30)))
      .distanceM,
  ).toBe(0);
});

test("a stray fix is left out of distance and route", () => {
  const trip = record([at(0, 0), { lat: 0, lng: 0, t: T0 + 5000 }, at(50, 10)]);
  expect(trip.distanceM).toBe(50);
  expect(trip.points).toHaveLength(2);
});

test("a stray fix after a long stop is left out too", () => {
  const waiting = Array.from({ length: 300 }, (_, i) => at(0, i));
  expect(
    record([...waiting, at(3000, 300), at(0, 301), at(50, 310)]).distanceM,
  ).toBe(50);
});

test("a bad first fix spoils nothing", () => {
  const trip = record([{ lat: 0, lng: 0, t: T0 }, ...ride(0, 2, 1000)]);
  expect(trip.distanceM).toBe(1000);
  expect(trip.points[0].lng).toBe(106.8);
});

test("a position remembered from an hour ago is not the start", () => {
  expect(record([at(-5000, -3600), ...ride(0, 2, 1000)]).distanceM).toBe(1000);
});

test("a pause adds neither distance nor time", () => {
  const trip = record(ride(0, 0, 1000), ride(6000, 900, 1000));
  expect(trip).toMatchObject({
    distanceM: 2000,
    durationS: 200,
    movingS: 200,
    endedAt: new Date(T0 + 1000_000).toISOString(),
  });
  expect(segmentsOf(trip).map(({ length }) => length)).toEqual([51, 51]);
});

test("a tunnel counts", () => {
  expect(record([...ride(0, 0, 100), ...ride(2100, 130, 100)]).distanceM).toBe(
    2200,
  );
});

test("fixes worse than 50 m are dropped", () => {
  expect(record([at(0, 0), at(300, 10, 51), at(100, 20, 50)]).distanceM).toBe(
    100,
  );
});

test("a point is added every 5 s or every 10 m", () => {
  const seconds = (speed) =>
    record(Array.from({ length: 11 }, (_, i) => at(i * speed, i))).points.map(
      ({ t }) => (t - T0) / 1000,
    );
  expect(seconds(1.4)).toEqual([0, 5, 10]);
  expect(seconds(5.1)).toEqual([0, 2, 4, 6, 8, 10]);
});

test("under 100 m or under 60 s is too short", () => {
  const tracker = startTracker(T0);
  expect(isTooShort({ ...tracker, distanceM: 99 }, T0 + 600_000)).toBe(true);
  expect(isTooShort({ ...tracker, distanceM: 900 }, T0 + 59_000)).toBe(true);
  expect(isTooShort({ ...tracker, distanceM: 100 }, T0 + 60_000)).toBe(false);
});

const wildFixes = fc
  .array(
    fc.tuple(
      fc.integer({ min: -400, max: 400 }),
      fc.integer({ min: 0, max: 9 }),
    ),
    { minLength: 1, maxLength: 80 },
  )
  .map((steps) => {
    let [metres, seconds] = [0, 0];
    return steps.map(([m, s]) => at((metres += m), (seconds += s)));
  });

test("the distance is the length of the saved route, however the fixes are batched", () => {
  fc.assert(
    fc.property(wildFixes, (fixes) => {
      const trip = record(fixes);
      const legs = segmentsOf(trip).flatMap((line) =>
        line.slice(1).map((point, i) => metresBetween(line[i], point)),
      );
      expect(trip.distanceM).toBe(
        Math.round(legs.reduce((sum, leg) => sum + leg, 0)),
      );
      const oneByOne = fixes.reduce(
        (tracker, fix) => track(tracker, [fix], fix.t).tracker,
        startTracker(T0),
      );
      expect(Math.round(oneByOne.distanceM)).toBe(trip.distanceM);
    }),
    { seed: 1 },
  );
});

test("thinning keeps to its limit, even with more lines than points allowed", () => {
  fc.assert(
    fc.property(fc.array(wildFixes, { maxLength: 30 }), (lines) => {
      expect(countPoints(thin(lines, 20))).toBeLessThanOrEqual(20);
    }),
    { seed: 1 },
  );
});

test("fixes that stay too coarse to count are noticed, until a good one comes", () => {
  const coarse = { ...at(0, 0), accuracy: 2000 };
  const { tracker } = track(startTracker(T0), [coarse], T0);
  expect(isTooCoarse(tracker, T0 + 1000)).toBe(false);
  expect(isTooCoarse(tracker, T0 + 9000)).toBe(true);
  const better = track(tracker, [at(0, 9)], T0 + 9000).tracker;
  expect(isTooCoarse(better, T0 + 9000)).toBe(false);
});
