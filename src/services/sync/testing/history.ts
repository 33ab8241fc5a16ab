import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { v5 } from "uuid";
import { DAY_MS } from "@/core/dates";
import { isProblem, Problem } from "@/core/problems";
import { startEpoch } from "@/server/sync/cursor";
import type { TestServer } from "@/server/testing/server";
import { createDevice, PowerCut, type TestDevice } from "./device";
import { createOwner } from "./owner";

const STEPS = 40;

/** What the build on the third device does not know, until it is upgraded at the end. */
const NEWER = ["budget", "vehicle.vin", "expense.note"];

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
  const delayed: (() => Promise<unknown>)[] = [];

  const deliver = (route, input) => {
    time += 5;
    return person.call(route, input);
  };
  const devices: TestDevice[] = [];
  for (let count = 0; count < 3; count++)
    devices.push(await createDevice(deliver, () => time));

  devices[2].unknown = NEWER;
  const newId = () => v5(`${seed}/${draws++}`, v5.URL);
  const { ledger, edit, resolve } = createOwner(
    devices,
    { below, chance, pick, newId },
    () => (time += 5),
  );

  // Right clocks allow the strictest checks, so half of the histories keep them.
  const clockErrors = seed % 2 ? [-DAY_MS, 0, DAY_MS] : [0];
  const setClock = (device: TestDevice) =>
    void (device.clockError = pick(clockErrors));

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

  // With a few shared records, edits on different devices soon meet.
  for (let count = 0; count < 3; count++) await edit(devices[0]);
  for (const device of devices) await device.sync();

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

  // The faults end. The owner upgrades, and settles what needs attention.
  devices[2].upgrade();
  for (const request of delayed) await request();
  for (let quiet = 0, rounds = 0; quiet < 2; rounds++) {
    assert(rounds < 12, "The queues never emptied");
    quiet++;
    for (const device of devices) {
      const before = JSON.stringify(device.rows("records"));
      await device.sync();
      await resolve(device);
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
    ledger.check(newcomer.rows("records"));
    const plates = truth.vehicles.map(({ plate }) => plate);
    assert.equal(new Set(plates).size, plates.length);
  } finally {
    for (const { file } of [...devices, newcomer]) file.close();
  }
}
