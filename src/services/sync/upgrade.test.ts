import { readFileSync } from "node:fs";
import { brotliDecompressSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { remindersOf } from "@/core/garage/reminders";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import { pushChanges } from "@/core/sync/routes";
import { createTestServer } from "@/server/testing/server";
import {
  readRules,
  readVehicles,
} from "@/src/database/queries/garage/overview";
import { createDevice } from "./testing/device";
import { changes, epoch } from "./testing/server-0.1.0.json";

// Release 0.1.0 wrote this database: it synced `changes`, and then, with no signal, changed the
// colour, typed a workshop, deleted an expense, added another, and saved a trip of 21,000 points.
const released = () =>
  new Sqlite(
    brotliDecompressSync(
      readFileSync(new URL("testing/device-0.1.0.db.br", import.meta.url)),
    ),
  );

test("a database from 0.1.0 opens whole, and its unsent edits undo nothing", async () => {
  const server = await createTestServer();
  onTestFinished(server.close);
  await server.context.db
    .updateTable("syncEpoch")
    .set({ value: epoch })
    .execute();
  const owner = await server.signIn();
  await owner.call(pushChanges, { body: { changes } });

  const phone = await createDevice(owner.call, Date.now, released());
  const { db } = phone.connection;
  const [vehicle] = await readVehicles(db);
  expect(vehicle).toMatchObject({ color: "Biru", currentOdometer: 14_000 });
  expect(
    remindersOf(vehicle, await readRules(db), "2026-07-01", DEFAULT_SETTINGS),
  ).toMatchObject([
    { dueKm: 15_600 },
    { dueKm: 38_000, fromDate: "2026-06-01" },
  ]);
  expect(phone.rows("outbox")).toHaveLength(5);

  const laptop = await createDevice(owner.call);
  await laptop.sync();
  await laptop.write({
    entity: "vehicle",
    editId: vehicle.id,
    fields: { taxDueDate: "2028-03-10" },
  });
  for (const device of [laptop, phone, laptop]) await device.sync();

  expect(phone.rows("outbox")).toEqual([]);
  expect(phone.tables()).toEqual(laptop.tables());
  expect(laptop.tables()).toMatchObject({
    vehicles: [{ color: "Biru", taxDueDate: "2028-03-10" }],
    services: [{ workshop: "AHASS", totalIdr: 235_000 }],
    trips: [{ distanceM: 232_000 }],
  });
  expect(
    laptop
      .rows("expenses")
      .map((row) => row.amountIdr)
      .sort(),
  ).toEqual([235_000, 50_000]);
});
