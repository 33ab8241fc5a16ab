import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { MAX_TRIP_POINTS } from "@/core/records";
import { pullChanges, pullGarage, pushChanges } from "@/core/sync/routes";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { uploadPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";
import { startEpoch } from "./cursor";
import { sync } from "./index";
import { MAX_ACCOUNT_SIZE } from "./account";

let server, ana, vehicle;
const at = (second) =>
  new Date(Date.UTC(2026, 2, 1, 0, 0, second)).toISOString();
const put = (entity, row, second = 1) => ({
  entity,
  row: { updatedAt: at(second), ...row },
});
const drop = (entity, { id }, second) =>
  put(entity, { id, deletedAt: at(second) }, second);
const push = async (changes, person = ana) =>
  (await person.call(pushChanges, { body: { changes } })).results.map(
    (result) => result.code ?? result.outcome,
  );
const pull = (since?, person = ana) =>
  person.call(pullChanges, { query: { since } });
async function everything(person = ana) {
  const rows = new Map();
  for (let page; !page || page.more;) {
    page = await pull(page?.cursor, person);
    for (const { row } of page.changes) rows.set(row.id, row);
  }
  return rows;
}

beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.signIn();
  vehicle = aVehicle({ plate: "b 1234 xyz" });
  await push([put("vehicle", { ...vehicle, currentOdometer: 5 })]);
});

test("a pull gives the normalised row once, and the owner's devices are told", async () => {
  const page = await pull();
  expect(page.changes).toEqual([
    put("vehicle", { ...vehicle, plate: "B1234XYZ", photoUrls: [] }),
  ]);
  expect(await pull(page.cursor)).toMatchObject({ changes: [], more: false });
  expect(server.published.at(-1)).toEqual({
    audience: { users: [ana.user.id] },
    event: { type: "sync.changed" },
  });
});

test("versions give one result in any order, ties and repeats included", async () => {
  const version = fc.tuple(
    fc.nat(2),
    fc.constantFrom(null, "a", "ab", "é", "😀"),
  );
  const versions = fc.array(version, { minLength: 2, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(versions, async (list) => {
      const ends = [];
      for (const order of [list, list.toReversed()]) {
        const expense = anExpense(vehicle.id);
        for (const [second, note] of order)
          await push([
            note
              ? put("expense", { ...expense, note }, second)
              : drop("expense", expense, second),
          ]);
        ends.push({ ...(await everything()).get(expense.id), id: "" });
      }
      expect(ends[0]).toEqual(ends[1]);
      expect(ends[0].updatedAt).toBe(at(Math.max(...list.map(([s]) => s))));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a future stamp is replaced, and its resend does not beat a later edit", async () => {
  const wrong = put("vehicle", {
    ...vehicle,
    updatedAt: "2099-01-01T00:00:00Z",
  });
  expect(await push([wrong])).toEqual(["applied"]);
  const stamp = Date.parse((await everything()).get(vehicle.id).updatedAt);
  expect(stamp).toBeLessThanOrEqual(Date.now());
  const updatedAt = new Date(stamp + 1).toISOString();
  await push([put("vehicle", { ...vehicle, color: "Biru", updatedAt })]);
  expect(await push([wrong])).toEqual(["superseded"]);
  expect((await everything()).get(vehicle.id).color).toBe("Biru");
});

test("each row is answered on its own, and a child may precede its vehicle", async () => {
  const second = aVehicle();
  const points = Array(MAX_TRIP_POINTS).fill({});
  expect(
    await push([
      put("expense", anExpense(second.id)),
      put("vehicle", second),
      put("expense", anExpense(vehicle.id, { amountIdr: 0 })),
      put("expense", anExpense(randomUUID())),
      put("expense", anExpense(vehicle.id, { id: vehicle.id }), 9),
      put("expense", anExpense(vehicle.id, { note: "a\0" })),
      put("expense", anExpense(vehicle.id, { receiptUrl: "file:///a.jpg" })),
      put("trip", aTrip(null, { points })),
      put("constructor", aVehicle()),
      put("vehicle", { ...vehicle, color: "Old" }, 0),
    ]),
  ).toEqual([
    "applied",
    "applied",
    "tooLow",
    "vehicleMissing",
    "idInUse",
    "controlCharacters",
    "invalid",
    "required",
    "invalid",
    "superseded",
  ]);
});

test("a plate is unique per owner, judged on the end of the push", async () => {
  const twin = aVehicle({ plate: "B1234XYZ" });
  expect(
    await push([put("vehicle", twin), put("expense", anExpense(twin.id))]),
  ).toEqual(["plateConflict", "vehicleMissing"]);
  expect(await push([put("vehicle", twin)], await server.signIn())).toEqual([
    "applied",
  ]);
  await push([put("vehicle", { ...twin, plate: "D1A" })]);
  expect(
    await push([
      put("vehicle", twin, 2),
      put("vehicle", { ...vehicle, plate: "D1A" }, 2),
    ]),
  ).toEqual(["applied", "applied"]);
});

test("a vehicle's deletion reaches its records, late ones too, but not one moved away", async () => {
  const other = aVehicle();
  const [early, late, moved] = [1, 2, 3].map(() => anExpense(vehicle.id));
  await push([
    put("vehicle", other),
    put("expense", early),
    put("expense", moved),
  ]);
  await push([drop("vehicle", vehicle, 5)]);
  expect(
    await push([
      put("expense", late, 9),
      put("expense", { ...moved, vehicleId: other.id }, 2),
    ]),
  ).toEqual(["superseded", "applied"]);
  const rows = await everything();
  for (const { id } of [vehicle, early, late])
    expect(Object.keys(rows.get(id))).toEqual(["id", "deletedAt", "updatedAt"]);
  expect(rows.get(moved.id).vehicleId).toBe(other.id);
});

test("nobody reaches another's rows, vehicles or pictures by id", async () => {
  const budi = await server.signIn();
  const photoUrls = [await uploadPicture(server, ana)];
  expect(
    await push(
      [
        put("expense", anExpense(vehicle.id)),
        put("vehicle", aVehicle({ photoUrls })),
      ],
      budi,
    ),
  ).toEqual(["vehicleMissing", "foreignMedia"]);
  await push([drop("vehicle", vehicle, 9)], budi);
  expect((await everything()).get(vehicle.id).make).toBe("Honda");
  const { cursor } = await pull();
  expect(JSON.stringify(await pull(cursor, budi))).not.toContain("Honda");
});

test("records hold their pictures until they are deleted or the account is erased", async () => {
  const { db } = server.context;
  const held = async () =>
    (
      await db
        .selectFrom("mediaHolders")
        .selectAll()
        .where("holderId", "like", `${ana.user.id}%`)
        .execute()
    ).length;
  const receiptUrl = `/media/${randomUUID()}`;
  const photoUrls = [await uploadPicture(server, ana)];
  await push([
    put("service", aService(vehicle.id, { receiptUrl })),
    put("trip", aTrip(null, { photoUrls })),
  ]);
  expect(await held()).toBe(2);
  await push([drop("vehicle", vehicle, 5)]);
  expect(await held()).toBe(1);
  await sync.eraseAccount(db, ana.user.id, server.context);
  expect([await held(), (await everything()).size]).toEqual([0, 0]);
});

test("pages are bounded in rows and bytes, and the longest trip fits", async () => {
  const long = aTrip(vehicle.id, {}, MAX_TRIP_POINTS);
  const many = () =>
    Array.from({ length: 1000 }, () => put("expense", anExpense(vehicle.id)));
  await push(many());
  expect(await push([put("trip", long)])).toEqual(["applied"]);
  await push(many());
  expect((await pull()).changes).toHaveLength(1000);
  const rows = await everything();
  expect(rows.size).toBe(2002);
  expect(rows.get(long.id).points).toHaveLength(MAX_TRIP_POINTS);
  await expect(
    push([...many(), put("trip", aTrip(null))]),
  ).rejects.toMatchObject({
    code: "tooMany",
  });
});

test("a reader that follows the cursor misses none of many concurrent pushes", async () => {
  let pushing = true;
  const pushes = Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let round = 0; round < 10; round++)
        await push([put("expense", anExpense(vehicle.id))]);
    }),
  ).then(() => (pushing = false));
  const seen = [];
  for (let cursor, last = false; !last;) {
    last = !pushing;
    await setImmediate();
    const page = await pull(cursor);
    seen.push(...page.changes);
    cursor = page.cursor;
  }
  await pushes;
  expect(seen).toHaveLength(81);
});

test("a push moves the cursor only when nothing else happened", async () => {
  const send = (since, change) =>
    ana.call(pushChanges, { body: { since, changes: [change] } });
  const before = (await pull()).cursor;
  const { cursor } = await send(before, put("expense", anExpense(vehicle.id)));
  expect(cursor).toBe((await pull()).cursor);
  expect(await send(before, put("trip", aTrip(null)))).not.toHaveProperty(
    "cursor",
  );
  expect(
    await send((await pull()).cursor, drop("vehicle", vehicle, 5)),
  ).not.toHaveProperty("cursor");
});

test("after a restore an old cursor starts over; a made-up one is refused", async () => {
  const { cursor } = await pull();
  await startEpoch(server.context.db);
  expect(await pull(cursor)).toMatchObject({ reset: true, changes: [{}] });
  await expect(pull("yesterday")).rejects.toMatchObject({ code: "invalid" });
});

test("a new device's first page has the vehicles and their highest readings", async () => {
  const readings = Array.from({ length: 100 }, (_, km) =>
    put("odometerReading", {
      id: randomUUID(),
      vehicleId: vehicle.id,
      date: "2026-01-01",
      km,
    }),
  );
  await push([...readings, put("vehicle", vehicle, 2)]);
  const page = await ana.call(pullGarage);
  expect(page.changes).toHaveLength(16);
  expect(page.changes.map(({ row }) => row.km)).toContain(99);
  expect((await pull(page.cursor)).changes).toHaveLength(101);
});

test("a full account refuses growth and still takes deletions", async () => {
  await server.context.db
    .updateTable("syncHeads")
    .set({ size: MAX_ACCOUNT_SIZE })
    .where("ownerId", "=", ana.user.id)
    .execute();
  expect(
    await push([put("trip", aTrip(null)), drop("vehicle", vehicle, 5)]),
  ).toEqual(["recordsFull", "applied"]);
});

test("trips fill an account before its garage is refused", async () => {
  await server.context.db
    .updateTable("syncHeads")
    .set({ size: MAX_ACCOUNT_SIZE * 0.9 })
    .where("ownerId", "=", ana.user.id)
    .execute();
  expect(
    await push([
      put("trip", aTrip(null)),
      put("expense", anExpense(vehicle.id)),
    ]),
  ).toEqual(["recordsFull", "applied"]);
});

const edit = (fields, second) => ({
  ...put("vehicle", { ...vehicle, ...fields }, second),
  fieldStamps: {
    "*": Date.parse(at(1)),
    [Object.keys(fields)[0]]: Date.parse(at(second)),
  },
});

test("edits with field stamps are merged in any order, and whole rows are not", async () => {
  const edits = [
    edit({ color: "Biru" }, 5),
    edit({ vin: "MH1" }, 3),
    edit({ color: "Merah" }, 4),
  ];
  expect(await push(edits)).toEqual(["applied", "applied", "superseded"]);
  const { cursor } = await pull();
  await push([...edits, put("vehicle", { ...vehicle, engineNo: "JF1" }, 4)]);
  expect((await pull(cursor)).changes).toEqual([]);
  expect((await everything()).get(vehicle.id)).toMatchObject({
    color: "Biru",
    vin: "MH1",
  });

  await push([put("vehicle", vehicle, 9)]);
  expect((await everything()).get(vehicle.id)).not.toHaveProperty("vin");
});

test("field stamps are bounded, and none is later than its row", async () => {
  const stamped = (fieldStamps) => ({
    ...put("vehicle", vehicle, 2),
    fieldStamps,
  });
  const many = Object.fromEntries(Array(301).fill(1).entries());
  expect(
    await push([
      stamped(many),
      stamped({ color: "now" }),
      stamped({ color: 9e14 }),
    ]),
  ).toEqual(["tooMany", "invalid", "applied"]);
  await push([edit({ color: "Biru" }, 3)]);
  expect((await everything()).get(vehicle.id).color).toBe("Biru");
});

test("a sale frees the plate, and outlasts a whole row that does not mention it", async () => {
  const next = put("vehicle", aVehicle({ plate: "B-1234-XYZ" }));
  expect(await push([next])).toEqual(["plateConflict"]);
  await push([edit({ soldOn: "2026-03-01" }, 2)]);
  expect(
    await push([put("vehicle", { ...vehicle, color: "Biru" }, 3), next]),
  ).toEqual(["applied", "applied"]);
  expect((await everything()).get(vehicle.id).soldOn).toBe("2026-03-01");
  expect(await push([put("vehicle", { ...vehicle, soldOn: null }, 4)])).toEqual(
    ["plateConflict"],
  );
});

test("a whole row that renames a trip leaves its reading as it is", async () => {
  const trip = aTrip(vehicle.id, { distanceM: 2100 });
  await push([put("trip", { ...trip, carriedM: 450 })]);
  await push([put("trip", { ...trip, title: "Puncak" }, 3)]);
  expect((await everything()).get(trip.id)).toMatchObject({
    title: "Puncak",
    carriedM: 450,
  });
});

test("deleting a vehicle reaches more records than are handled at once", async () => {
  await push(
    Array.from({ length: 600 }, () => put("expense", anExpense(vehicle.id))),
  );
  await push([drop("vehicle", vehicle, 5)]);
  const rows = [...(await everything()).values()];
  expect(rows.filter(({ deletedAt }) => deletedAt)).toHaveLength(601);
});
