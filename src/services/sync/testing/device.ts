import Sqlite from "better-sqlite3";
import { connect } from "@/src/database/connection";
import { writeRecords, type Write } from "@/src/database/records";
import { migrations, nodeDriver } from "@/src/database/testing/database";
import { syncRound, type SyncDeps } from "../round";

export class PowerCut extends Error {}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

const SHARED_TABLES = [
  "records",
  "vehicles",
  "odometerReadings",
  "services",
  "serviceItems",
  "reminderRules",
  "expenses",
  "budgets",
  "trips",
  "settings",
];

/** The real database and sync code of one phone, with a clock and a battery that can fail. */
export async function createDevice(call: SyncDeps["call"], time = Date.now) {
  const file = new Sqlite(":memory:");
  const driver = nodeDriver(file);
  let offset = 0;
  const now = () => time() + device.clockError + offset;
  const powered =
    (run) =>
    async (...values) => {
      if (device.statementsLeft-- <= 0) throw new PowerCut();
      return run(...values);
    };
  const open = () =>
    connect(
      {
        ...driver,
        query: powered(driver.query),
        script: powered(driver.script),
      },
      migrations,
      now,
    );

  const device = {
    file,
    now,
    clockError: 0,
    statementsLeft: Infinity,
    connection: undefined as SyncDeps["connection"],
    write: (...writes: Write[]) => writeRecords(writes, device.connection),
    sync: (peers: Partial<SyncDeps> = {}) =>
      syncRound({
        connection: device.connection,
        call,
        noteServerTime(serverTime) {
          offset = Date.parse(serverTime) - time() - device.clockError;
        },
        ...peers,
      }),
    /** What was not committed is gone, as it is when SQLite opens a file after a crash. */
    async restart() {
      if (file.inTransaction) file.exec("rollback");
      device.statementsLeft = Infinity;
      device.connection = await open();
    },
    rows: (table: string) =>
      file.prepare(`select * from ${table} order by 1, 2`).all(),
    /** All that should be the same on every device. */
    tables: () =>
      Object.fromEntries(
        SHARED_TABLES.map((name) => [name, device.rows(name)]),
      ),
  };
  await device.restart();
  return device;
}
