import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { v5 } from "uuid";
import { DAY_MS } from "@/core/dates";
import { isProblem, Problem } from "@/core/problems";
import { budgetId } from "@/core/sync/ids";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { startEpoch } from "@/server/sync/cursor";
import type { TestServer } from "@/server/testing/server";
import { createDevice, PowerCut, type TestDevice } from "./device";
import { createLedger, MARKS } from "./ledger";

const STEPS = 40;
const date = "2026-03-01";

const NEW_RECORDS = {
  vehicle: () => aVehicle(),
  odometerReading: (vehicleId) => ({ vehicleId, date }),
  service: aService,
  expense: anExpense,
  budget: (vehicleId) => ({ vehicleId, month: "2026-03", category: "all" }),
  trip: aTrip,
};

/** Saves one owner's rows, and gives the way to put them back as a restore would. */
async function backUp({ context: { db } }: TestServer, ownerId: string) {
  const tables = ["syncRecords", "syncHeads"] as const;
  const saved = await Promise.all(
    tables.map((table) =>
      db.selectFrom(table).selectAll().where("ownerId", "=", ownerId).execute(),
    ),
  );
  return async () => {
    for (const [at, table] of tables.entries()) {
      await db.deleteFrom(table).where("ownerId", "=", ownerId).execute();
      if (saved[at].length)
        await db.insertInto(table).values(saved[at]).execute();
    }
    await startEpoch(db);
  };
}

/** Three devices of one person, through faults that the seed decides. Throws if a promise broke. */
export async function runHistory(server: TestServer, seed: number) {
  let draws = 0;
  const below = (limit: number) =>
    createHash("md5").update(`${seed}/${draws++}`).digest().readUInt32BE() %
    limit;
  const chance = (percent: number) => below(100) < percent;
  const pick = (list) => list[below(list.length || 1)];

  let time = Date.UTC(2026, 2, 1);
  server.context.now = () => time;
  let person = await server.signIn();
  const ledger = createLedger();
  const delayed: (() => Promise<unknown>)[] = [];
  let marks = 0;

  const deliver = (route, input) => {
    time += 5;
    return person.call(route, input);
  };
  const devices: TestDevice[] = [];
  for (let count = 0; count < 3; count++)
    devices.push(await createDevice(deliver, () => time));

  async function save(device: TestDevice, entity, id, fields) {
    time += 5;
    const mark = fields && ++marks;
    const madeOn = device.rows("records").find((row) => row.id === id);
    await device.write(
      fields
        ? { entity, row: { ...fields, id, ...MARKS[entity](mark) } }
        : { entity, deleteId: id },
    );
    const entry = {
      device: devices.indexOf(device),
      mark,
      vehicleId: fields?.vehicleId,
      clockWasRight: device.now() === time,
    };
    ledger.note(id, entry, madeOn);
  }

  async function edit(device: TestDevice) {
    const vehicleIds = device.rows("vehicles").map(({ id }) => id);
    const vehicleId = pick(vehicleIds);
    const plate = `B${below(6)}`;
    const existing = pick(
      device
        .rows("records")
        .filter(
          (row) => row.content && vehicleIds.includes(row.vehicleId ?? row.id),
        ),
    );
    if (!existing || chance(30)) {
      const entity = vehicleId ? pick(Object.keys(NEW_RECORDS)) : "vehicle";
      const id =
        entity === "budget"
          ? budgetId(vehicleId, "2026-03", "all")
          : v5(`${seed}/${draws}`, v5.URL);
      return save(device, entity, id, {
        ...NEW_RECORDS[entity](vehicleId),
        plate,
      });
    }
    const { id, entity, content } = existing;
    if (chance(entity === "vehicle" ? 12 : 20))
      return save(device, entity, id, null);
    const move =
      entity === "vehicle" ? { plate } : entity !== "budget" && { vehicleId };
    return save(device, entity, id, {
      ...JSON.parse(content),
      ...(chance(30) && move),
    });
  }

  const setClock = (device: TestDevice) =>
    void (device.clockError = pick([-DAY_MS, 0, DAY_MS]));

  const faultyLine = (device: TestDevice) => async (route, input) => {
    if (chance(8)) delayed.push(() => deliver(route, input));
    if (chance(8)) throw new Problem("unreachable");
    if (chance(8)) await deliver(route, input);
    const answer = await deliver(route, input);
    if (chance(3)) setClock(device);
    if (chance(20)) await edit(device);
    if (chance(8))
      await pick(
        devices.filter(
          (each) => each !== device && each.statementsLeft === Infinity,
        ),
      ).sync();
    if (chance(8)) throw new Problem("unreachable");
    return answer;
  };

  let restore: (() => Promise<void>) | undefined;
  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const kind = below(100);
    if (chance(10)) device.statementsLeft = below(40);
    try {
      if (kind < 45) await edit(device);
      else if (kind < 82) await device.sync({ call: faultyLine(device) });
      else if (kind < 88) setClock(device);
      else if (kind < 93)
        await delayed.splice(below(delayed.length || 1), 1)[0]?.();
      else if (kind < 95) {
        time += pick([DAY_MS / 24, 2 * DAY_MS]);
        person = await server.signIn(person.user.email);
      } else if (restore) await restore();
      else restore = await backUp(server, person.user.id);
    } catch (error) {
      // Drizzle wraps a failed read.
      const isPowerCut = [error, (error as Error).cause].some(
        (fault) => fault instanceof PowerCut,
      );
      if (!isPowerCut && !isProblem(error, "unreachable")) throw error;
    }
    if (device.statementsLeft !== Infinity) await device.restart();
  }

  // The faults end. People give a free plate to each vehicle that needs attention.
  for (const request of delayed) await request();
  for (let quiet = 0, rounds = 0; quiet < 2; rounds++) {
    assert(rounds < 12, "The queues never emptied");
    quiet++;
    for (const device of devices) {
      const before = JSON.stringify(device.rows("records"));
      await device.sync();
      for (const { id, problem } of device.rows("outbox")) {
        if (problem !== "plateConflict") continue;
        const { content } = device.rows("records").find((row) => row.id === id);
        await save(device, "vehicle", id, {
          ...JSON.parse(content),
          plate: `D${marks}`,
        });
      }
      if (
        device.rows("outbox").length ||
        before !== JSON.stringify(device.rows("records"))
      )
        quiet = 0;
    }
  }

  const newcomer = await createDevice(deliver, () => time);
  await newcomer.sync();
  const truth = newcomer.tables();
  try {
    for (const device of devices) assert.deepEqual(device.tables(), truth);
    ledger.check(truth.records);
    const plates = truth.vehicles.map(({ plate }) => plate);
    assert.equal(new Set(plates).size, plates.length);
  } finally {
    for (const { file } of [...devices, newcomer]) file.close();
  }
}
