import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { aVehicle } from "@/core/sync/testing/samples";
import { windingRide } from "@/core/trips/testing/rides";
import { startTracker, track } from "@/core/trips/tracker";
import { readRecord, saveRecord } from "../records";
import { openTestDatabase } from "../testing/database";
import { readVehicles } from "./garage/overview";
import {
  advanceRecording,
  beginRecording,
  readRecordedPoints,
  readRecording,
  saveRecording,
} from "./recording";

const fixes = windingRide(200);
const end = fixes.at(-1).t;
const fresh = () => ({
  id: randomUUID(),
  vehicleId: null,
  startOdometer: null,
  tracker: startTracker(fixes[0].t),
});

const recordFixes = (some, now) =>
  advanceRecording((tracker) => track(tracker, some, now));

beforeEach(async () => void (await openTestDatabase()));

test("saving turns the recording into a trip and a reading, once", async () => {
  const vehicle = aVehicle();
  await saveRecord("vehicle", vehicle);
  const { id } = await beginRecording(fresh());
  expect((await beginRecording(fresh())).id).toBe(id);
  await Promise.all(fixes.map((fix) => recordFixes([fix], fix.t)));
  const details = {
    title: "Puncak",
    vehicleId: vehicle.id,
    startOdometer: 13_100,
  };
  await Promise.all([
    saveRecording(details, end),
    saveRecording({ ...details, title: "Again" }, end),
  ]);
  const trip = await readRecord("trip", id);
  expect(trip).toMatchObject({ title: "Puncak", durationS: 199 });
  expect((await readVehicles())[0].currentOdometer).toBe(
    13_100 + Math.round(trip.distanceM / 1000),
  );
  expect([await readRecording(), await readRecordedPoints()]).toEqual([
    null,
    [],
  ]);
});

test("a save that is refused keeps the recording", async () => {
  await beginRecording(fresh());
  const { points } = await recordFixes(fixes, end);
  await expect(saveRecording({ title: "" }, end)).rejects.toMatchObject({
    code: "required",
  });
  expect(await readRecordedPoints()).toHaveLength(points.length);
});

test.each([
  ["four rides of 2.55 km", 4, 2550, 5010],
  ["five rides of a mile", 5, 1609, 5008],
  ["five rides of 400 m", 5, 400, 5002],
])(
  "%s carry their fractions from one to the next",
  async (_, rides, distanceM, km) => {
    const vehicle = aVehicle();
    await saveRecord("vehicle", vehicle);
    let startOdometer = 5000;
    for (let ride = 0; ride < rides; ride++) {
      const tracker = { ...startTracker(end + ride), distanceM };
      await beginRecording({ ...fresh(), tracker });
      await saveRecording(
        { title: "Work", vehicleId: vehicle.id, startOdometer },
        end + ride,
      );
      startOdometer = (await readVehicles())[0].currentOdometer;
    }
    expect(startOdometer).toBe(km);
  },
);
