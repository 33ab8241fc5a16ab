import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import { ruleId, SETTINGS_ID } from "@/core/sync/ids";
import { pushChanges } from "@/core/sync/routes";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { versionOf } from "@/core/sync/versions";
import { NOT_INDEXED } from "@/server/sync/incoming";
import { commitPush } from "@/server/sync/push";
import { createTestServer } from "@/server/testing/server";
import {
  discardRejected,
  listRejections,
  moveToVehicle,
} from "@/src/database/attention";
import { createDevice } from "./testing/device";

const server = await createTestServer();
afterAll(() => server.close());

// One clock that moves on at every look, so that no two edits tie.
let time = Date.now();
const now = (server.context.now = () => time++);

let owner, a, b, vehicle, service;
const put = (entity, row, shown?) => ({ entity, row, shown });
const change = (entity, { id }, fields) => ({ entity, editId: id, fields });
const photos = (length) =>
  Array.from({ length }, () => `/media/${randomUUID()}`);
const attention = (device) => listRejections(device.connection.db);
const deleteVehicle = (device) =>
  save(device, { entity: "vehicle", deleteId: vehicle.id });

function save(device, ...writes) {
  time += 100;
  return device.write(...writes);
}

async function syncBoth() {
  for (const device of [a, b, a]) await device.sync();
}

async function expectInSync() {
  await syncBoth();
  expect([...a.rows("outbox"), ...b.rows("outbox")]).toEqual([]);
  expect(b.tables()).toEqual(a.tables());
}

beforeEach(async () => {
  owner = await server.signIn();
  a = await createDevice(owner.call, now);
  b = await createDevice(owner.call, now);
  vehicle = aVehicle({ plate: "B1A", taxDueDate: "2027-03-10", photoUrls: [] });
  service = aService(vehicle.id);
  await save(a, put("vehicle", vehicle), put("service", service));
  await syncBoth();
});

describe.each([
  ["A's reaches the server first", () => a.sync()],
  ["B's reaches the server first", () => b.sync()],
  [
    "A's arrives between B's pull and push",
    () =>
      b.sync({
        async call(route, input) {
          if (route === pushChanges) await a.sync();
          return owner.call(route, input);
        },
      }),
  ],
])("when %s", (_, deliver) => {
  test("a tax payment and photos from both devices hold", async () => {
    const [first, second] = photos(2);
    await save(
      a,
      change("vehicle", vehicle, {
        taxDueDate: "2028-03-10",
        photoUrls: [first],
      }),
    );
    await save(b, put("vehicle", { ...vehicle, photoUrls: [second] }));
    await deliver();
    await expectInSync();
    const [{ taxDueDate, photoUrls }] = a.rows("vehicles");
    expect(taxDueDate).toBe("2028-03-10");
    expect(JSON.parse(photoUrls).sort()).toEqual([first, second].sort());
  });

  test("a service's new item and its workshop hold", async () => {
    const plug = { component: "Busi", action: "replace", costIdr: 15_000 };
    await save(
      a,
      put("service", { ...service, items: [...service.items, plug] }),
    );
    await save(b, put("service", { ...service, workshop: "AHASS" }));
    await deliver();
    await expectInSync();
    expect(a.rows("expenses")).toMatchObject([
      { amountIdr: 250_000, note: "AHASS" },
    ]);
  });

  test("a trip's title and notes hold, and of two titles the later", async () => {
    const trip = aTrip(vehicle.id);
    await save(a, put("trip", trip));
    await syncBoth();
    await save(a, change("trip", trip, { title: "Early", notes: "Rain" }));
    await save(b, change("trip", trip, { title: "Late" }));
    await deliver();
    await expectInSync();
    expect(a.rows("trips")).toMatchObject([{ title: "Late", notes: "Rain" }]);
  });

  test("a reminder that was set up outlasts the same suggestion taken later", async () => {
    const suggested = {
      id: ruleId(vehicle.id, "Oil"),
      vehicleId: vehicle.id,
      component: "Engine oil",
      intervalKm: 3000,
    };
    const own = { intervalKm: 2000, lastDoneKm: 11_000 };
    await save(a, put("reminderRule", { ...suggested, ...own }, suggested));
    await save(
      b,
      put("reminderRule", { ...suggested, lastDoneKm: null }, suggested),
    );
    await deliver();
    await expectInSync();
    expect(a.rows("reminderRules")).toMatchObject([own]);
  });

  test("two first settings hold", async () => {
    const shown = { ...DEFAULT_SETTINGS, id: SETTINGS_ID };
    await save(a, put("settings", { ...shown, units: "mi" }, shown));
    await save(b, put("settings", { ...shown, leadDays: 7 }, shown));
    await deliver();
    await expectInSync();
    expect(a.rows("settings")).toMatchObject([{ units: "mi", leadDays: 7 }]);
  });

  test("photos that are too many together wait until some are removed", async () => {
    await save(a, change("vehicle", vehicle, { photoUrls: photos(6) }));
    await save(b, change("vehicle", vehicle, { photoUrls: photos(6) }));
    await deliver();
    await syncBoth();
    const asked = a.rows("outbox").length ? a : b;
    const [{ problem, record }] = await attention(asked);
    expect([problem.code, record.photoUrls.length]).toEqual(["tooMany", 12]);
    await save(
      asked,
      change("vehicle", vehicle, { photoUrls: record.photoUrls.slice(2) }),
    );
    await expectInSync();
  });
});

test("a form left open undoes nothing that arrived meanwhile", async () => {
  await save(a, change("vehicle", vehicle, { taxDueDate: "2028-03-10" }));
  await syncBoth();
  await save(b, put("vehicle", { ...vehicle, color: "Biru" }, vehicle));
  await expectInSync();
  expect(a.rows("vehicles")).toMatchObject([
    { taxDueDate: "2028-03-10", color: "Biru" },
  ]);
});

describe("a vehicle that is deleted", () => {
  test("leaves a service logged elsewhere waiting, to be moved to another", async () => {
    const late = aService(vehicle.id, { workshop: "Late" });
    await deleteVehicle(a);
    await save(b, put("service", late));
    await syncBoth();
    expect(await attention(b)).toMatchObject([
      { record: { workshop: "Late" }, problem: { code: "vehicleDeleted" } },
    ]);
    const other = aVehicle();
    await save(b, put("vehicle", other));
    await moveToVehicle(late.id, other.id, b.connection);
    await expectInSync();
    expect(a.rows("services")).toMatchObject([
      { id: late.id, vehicleId: other.id },
    ]);
  });

  test("stays deleted after an edit elsewhere, whose device is told", async () => {
    await deleteVehicle(a);
    await save(
      b,
      change("vehicle", vehicle, { color: "Biru" }),
      put("expense", anExpense(vehicle.id)),
    );
    await syncBoth();
    expect([...a.rows("vehicles"), ...b.rows("vehicles")]).toEqual([]);
    const waiting = await attention(b);
    expect(
      waiting.map(({ problem }) => [problem.code, problem.params]).sort(),
    ).toEqual([
      ["editedAfterDeletion", { vehicle: "B1A · Honda Vario 125" }],
      ["vehicleDeleted", {}],
    ]);
    for (const { id } of waiting) await discardRejected(id, b.connection);
    await expectInSync();
  });

  test("takes the unsent records of the same device along, without a question", async () => {
    await save(a, put("expense", anExpense(vehicle.id)));
    await deleteVehicle(a);
    await expectInSync();
    expect(b.rows("expenses")).toEqual([]);
  });

  test.each([
    ["keeps it", () => discardRejected(vehicle.id, a.connection), 3],
    ["deletes it again", () => deleteVehicle(a), 0],
  ])(
    "offline, and then used elsewhere, waits until its owner %s",
    async (_, decide, expenses) => {
      await save(a, put("expense", anExpense(vehicle.id)));
      await deleteVehicle(a);
      await save(b, put("service", aService(vehicle.id)));
      await b.sync();
      await a.sync();
      expect(await attention(a)).toMatchObject([
        { record: { plate: "B1A" }, problem: { code: "vehicleInUse" } },
      ]);
      await decide();
      await expectInSync();
      expect(b.rows("expenses")).toHaveLength(expenses);
    },
  );
});

describe("an older build", () => {
  test("keeps a field that it does not know through an edit, and shows it once upgraded", async () => {
    b.unknown = ["vehicle.soldOn"];
    await save(a, change("vehicle", vehicle, { soldOn: "2027-01-05" }));
    await syncBoth();
    await save(b, put("vehicle", { ...vehicle, color: "Biru" }));
    await syncBoth();
    b.upgrade();
    await expectInSync();
    expect(b.rows("vehicles")).toMatchObject([
      { soldOn: "2027-01-05", color: "Biru" },
    ]);
  });

  test("keeps a kind of record that it does not know, and goes on syncing", async () => {
    const id = randomUUID();
    for (const insurer of ["First", "Second"]) {
      const policy = versionOf(
        "policy",
        { id, vehicleId: vehicle.id, insurer },
        now(),
      );
      await commitPush(server.context, {
        ownerId: owner.user.id,
        changes: [{ ...policy, ...NOT_INDEXED }],
      });
      await save(b, put("expense", anExpense(vehicle.id)));
      await expectInSync();
    }
    expect(b.rows("records").find((row) => row.id === id).content).toContain(
      "Second",
    );
    await deleteVehicle(b);
    await expectInSync();
  });
});
