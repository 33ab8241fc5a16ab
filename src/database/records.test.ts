import { beforeEach, expect, test } from "vitest";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { onRecordsChanged } from "./changes";
import { database, transaction } from "./client";
import { deleteRecord, readRecord, saveRecord, writeRecords } from "./records";
import * as schema from "./schema";
import { openTestDatabase } from "./testing/database";

const all = (table) => database().select().from(table);
const vehicle = aVehicle({ plate: "b 1234 xyz" });
let file;

beforeEach(async () => {
  file = await openTestDatabase(() => 5000);
  await saveRecord("vehicle", vehicle);
});

test("a save is validated, stamped after its predecessor and queued once", async () => {
  await saveRecord("vehicle", { ...vehicle, color: "Merah" });
  expect(await all(schema.vehicles)).toMatchObject([
    { plate: "B1234XYZ", color: "Merah", photoUrls: [], updatedAt: 5001 },
  ]);
  expect(await all(schema.outbox)).toMatchObject([{ id: vehicle.id }]);
  await expect(
    saveRecord("vehicle", { ...vehicle, year: 1800 }),
  ).rejects.toMatchObject({ code: "tooLow" });
});

test("a service's expense and reading follow it", async () => {
  const service = aService(vehicle.id);
  const heard = [];
  const stop = onRecordsChanged((entities) => heard.push(entities));
  await saveRecord("service", service);
  stop();
  expect(heard).toEqual([["service", "expense", "odometerReading"]]);
  expect(await all(schema.expenses)).toMatchObject([
    { amountIdr: 235_000, category: "service", serviceId: service.id },
  ]);
  await expect(deleteRecord("expense", service.id)).rejects.toMatchObject({
    code: "idInUse",
  });

  const items = [{ component: "Chain", action: "inspect", costIdr: 0 }];
  await saveRecord("service", { ...service, date: "2026-02-28", items });
  expect(await all(schema.expenses)).toEqual([]);
  expect(await all(schema.serviceItems)).toMatchObject([{ action: "inspect" }]);
  expect(await all(schema.odometerReadings)).toMatchObject([
    { date: "2026-02-28", km: 12_600, source: "service" },
  ]);

  await deleteRecord("service", service.id);
  expect(await all(schema.odometerReadings)).toEqual([]);
  expect(await all(schema.serviceItems)).toEqual([]);
});

test("a trip adds a reading, and keeps its points out of the list", async () => {
  const trip = aTrip(vehicle.id);
  await saveRecord("trip", trip);
  expect(await all(schema.odometerReadings)).toMatchObject([{ km: 13_102 }]);
  expect((await all(schema.trips))[0]).not.toHaveProperty("points");
  expect((await readRecord("trip", trip.id)).points).toEqual(trip.points);
});

test("deleting a vehicle takes its records along, and refuses new ones", async () => {
  const trip = aTrip(vehicle.id);
  await writeRecords([
    { entity: "service", row: aService(vehicle.id) },
    { entity: "trip", row: trip },
  ]);
  await deleteRecord("vehicle", vehicle.id);
  for (const name of ["vehicles", "services", "expenses", "trips"])
    expect(await all(schema[name])).toEqual([]);
  expect(await readRecord("trip", trip.id)).toBeNull();
  await expect(
    saveRecord("expense", anExpense(vehicle.id)),
  ).rejects.toMatchObject({ code: "notFound" });
});

test("concurrent transactions stay apart, and a rollback erases only its own", async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 20 }, (_, at) =>
      at % 2
        ? saveRecord("expense", anExpense(vehicle.id))
        : transaction(async (tx) => {
            await tx.delete(schema.expenses);
            throw new Error("undone");
          }),
    ),
  );
  expect(outcomes.filter((each) => each.status === "fulfilled")).toHaveLength(
    10,
  );
  expect(await all(schema.expenses)).toHaveLength(10);
});

test("a full disk is named, saves nothing, and passes once there is room", async () => {
  const trip = aTrip(vehicle.id, {}, 5000);
  file.pragma(
    `max_page_count = ${file.pragma("page_count", { simple: true })}`,
  );
  await expect(saveRecord("trip", trip)).rejects.toMatchObject({
    code: "deviceDiskFull",
  });
  expect(await all(schema.outbox)).toHaveLength(1);
  file.pragma("max_page_count = 100000");
  await saveRecord("trip", trip);
  expect(await all(schema.trips)).toHaveLength(1);
});
