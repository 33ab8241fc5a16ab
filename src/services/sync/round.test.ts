import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { Problem } from "@/core/problems";
import { budgetId } from "@/core/sync/ids";
import { pullChanges, pushChanges } from "@/core/sync/routes";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { uploadPicture } from "@/server/media/testing/pictures";
import { createTestServer } from "@/server/testing/server";
import {
  discardRejected,
  listRejections,
  mergeIntoTwin,
} from "@/src/database/attention";
import { countOutbox } from "@/src/database/outbox";
import { createDevice } from "./testing/device";

let server, ana, phone, laptop, vehicle;
const put = (entity, row) => ({ entity, row });
const budget = (vehicleId, category, limitIdr) =>
  put("budget", {
    id: budgetId(vehicleId, "2026-03", category),
    vehicleId,
    month: "2026-03",
    category,
    limitIdr,
  });

async function expectLevel() {
  for (const device of [phone, laptop, phone]) await device.sync();
  expect([...phone.rows("outbox"), ...laptop.rows("outbox")]).toEqual([]);
  expect(laptop.tables()).toEqual(phone.tables());
}

/** Syncs, and gives every request that it took. */
async function watched(device, guard = (_input) => {}) {
  const requests = [];
  await device.sync({
    async call(route, input) {
      guard(input);
      const answer = await ana.call(route, input);
      requests.push({ route, input, answer });
      return answer;
    },
  });
  return requests;
}

beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.signIn();
  [phone, laptop] = [
    await createDevice(ana.call),
    await createDevice(ana.call),
  ];
  vehicle = aVehicle({ plate: "B1234XYZ", color: "Merah" });
  await laptop.write(put("vehicle", vehicle), budget(vehicle.id, "all", 500));
  await laptop.sync();
});

async function addTwin() {
  const twin = aVehicle({ plate: "b 1234 xyz", color: "Biru", vin: "MH1" });
  await phone.write(
    put("vehicle", twin),
    put("service", aService(twin.id)),
    budget(twin.id, "all", 900),
    budget(twin.id, "fuel", 100),
    put("trip", aTrip(null)),
  );
  await phone.sync();
  return twin;
}

test("a plate added twice waits with its records, and blocks nothing", async () => {
  const twin = await addTwin();
  const { db } = phone.connection;
  expect(await listRejections(db)).toMatchObject([
    {
      id: twin.id,
      problem: { code: "plateConflict" },
      waiting: 3,
      isEdit: false,
    },
  ]);
  expect(await countOutbox(db)).toEqual({ all: 4, sendable: 0, rejected: 1 });
  await laptop.sync();
  expect(laptop.rows("trips")).toHaveLength(1);
  expect(phone.rows("services")).toHaveLength(1);
});

test("merging keeps the records of both", async () => {
  await mergeIntoTwin((await addTwin()).id, phone.connection);
  await expectLevel();
  expect(laptop.rows("vehicles")).toMatchObject([
    { id: vehicle.id, color: "Merah", vin: "MH1" },
  ]);
  expect(laptop.rows("expenses")).toMatchObject([{ vehicleId: vehicle.id }]);
  expect(
    laptop
      .rows("budgets")
      .map((row) => row.limitIdr)
      .sort(),
  ).toEqual([100, 500]);
});

test("a new plate on either vehicle frees the twin and its records", async () => {
  await addTwin();
  await laptop.write(put("vehicle", { ...vehicle, plate: "D1A" }));
  await laptop.sync();
  await expectLevel();
  expect(laptop.rows("vehicles")).toHaveLength(2);
  expect(laptop.rows("services")).toHaveLength(1);
});

test("discarding a new vehicle deletes it with its records", async () => {
  await discardRejected((await addTwin()).id, phone.connection);
  await expectLevel();
  expect(phone.rows("vehicles")).toMatchObject([{ id: vehicle.id }]);
  expect(phone.rows("services")).toEqual([]);
});

test("discarding an edit goes back to the server's version", async () => {
  await phone.sync();
  const photoUrls = [await uploadPicture(server, await server.signIn())];
  await phone.write(put("vehicle", { ...vehicle, color: "Biru", photoUrls }));
  await phone.write(put("expense", anExpense(vehicle.id)));
  await phone.sync();
  await discardRejected(vehicle.id, phone.connection);
  await expectLevel();
  expect(phone.rows("vehicles")).toMatchObject([{ color: "Merah" }]);
  expect(laptop.rows("expenses")).toHaveLength(1);
});

test("long trips go in batches of their own, and do not come back", async () => {
  const trips = [1, 2, 3].map(() => put("trip", aTrip(vehicle.id, {}, 7000)));
  await laptop.write(...trips);
  const requests = await watched(laptop);
  expect(requests.map(({ route }) => route)).toEqual([
    pullChanges,
    ...trips.map(() => pushChanges),
  ]);
  expect(await watched(laptop)).toMatchObject([{ answer: { changes: [] } }]);
});

test("a request that a proxy refuses strands only the row to blame", async () => {
  const long = aTrip(null, {}, 2000);
  const expenses = [1, 2, 3, 4].map(() =>
    put("expense", anExpense(vehicle.id)),
  );
  await laptop.write(put("trip", long), ...expenses);
  await watched(laptop, (input) => {
    if (JSON.stringify(input).length > 50_000) throw new Problem("tooLarge");
  });
  expect(laptop.rows("outbox")).toMatchObject([
    { id: long.id, problem: "tooLarge" },
  ]);
  await phone.sync();
  expect(phone.rows("expenses")).toHaveLength(4);
});

test("a new device has its vehicles first, and reports progress on the rest", async () => {
  const expenses = Array.from({ length: 2500 }, () =>
    put("expense", anExpense(vehicle.id)),
  );
  await laptop.write(...expenses);
  await laptop.sync();
  await laptop.write(put("vehicle", { ...vehicle, color: "Biru" }));
  await laptop.sync();
  const seen = [];
  await phone.sync({
    onProgress: (done) =>
      seen.push([Math.round(done * 10), phone.rows("vehicles").length]),
  });
  expect(seen).toEqual([
    [0, 0],
    [0, 1],
    [4, 1],
    [8, 1],
    [10, 1],
  ]);
  expect(phone.tables()).toEqual(laptop.tables());
});

test("a pull onto a full device is named, and resumes without a gap", async () => {
  await laptop.write(put("trip", aTrip(vehicle.id, {}, 5000)));
  await laptop.sync();
  const pages = phone.file.pragma("page_count", { simple: true });
  phone.file.pragma(`max_page_count = ${pages}`);
  await expect(phone.sync()).rejects.toMatchObject({ code: "deviceDiskFull" });
  phone.file.pragma("max_page_count = 100000");
  await expectLevel();
});
