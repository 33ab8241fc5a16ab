import Sqlite from "better-sqlite3";
import { recordSchemas } from "@/core/records";
import { connect } from "@/src/database/connection";
import { writeRecords, type Write } from "@/src/database/records";
import { migrations, nodeDriver } from "@/src/database/testing/database";
import { syncRound, type SyncDeps } from "../round";

export class PowerCut extends Error {}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

const SHARED_TABLES = [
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

const TODAYS_SCHEMAS = { ...recordSchemas };

/** Runs `work` as a build that lacks these kinds of record (`budget`) and fields (`vehicle.vin`). */
async function withoutKnowing(unknown: string[], work) {
  const before = { ...recordSchemas };
  const install = (schemas) => {
    for (const entity in recordSchemas) delete recordSchemas[entity];
    Object.assign(recordSchemas, schemas);
  };
  install(TODAYS_SCHEMAS);
  for (const [entity, field] of unknown.map((name) => name.split("."))) {
    if (field)
      recordSchemas[entity] = recordSchemas[entity].omit({ [field]: true });
    else delete recordSchemas[entity];
  }
  try {
    return await work();
  } finally {
    install(before);
  }
}

/** The real database and sync code of one phone, with a clock and a battery that can fail. */
export async function createDevice(
  call: SyncDeps["call"],
  time = Date.now,
  file = new Sqlite(":memory:"),
) {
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
    unknown: [] as string[],
    knows: (...path: string[]) => !device.unknown.includes(path.join(".")),
    /** As a migration would, this leaves the new tables and columns empty. */
    upgrade() {
      for (const [entity, field] of device.unknown.map((name) =>
        name.split("."),
      ))
        file.exec(
          field
            ? `update ${entity}s set ${field} = null`
            : `delete from ${entity}s`,
        );
      device.unknown = [];
    },
    write: (...writes: Write[]) =>
      withoutKnowing(device.unknown, () =>
        writeRecords(writes, device.connection),
      ),
    sync: (deps: Partial<SyncDeps> = {}) =>
      withoutKnowing(device.unknown, () =>
        syncRound({
          connection: device.connection,
          noteServerTime(serverTime) {
            offset = Date.parse(serverTime) - time() - device.clockError;
          },
          ...deps,
          call: (route, input) =>
            withoutKnowing([], () => (deps.call ?? call)(route, input)),
        }),
      ),
    /** What was not committed is gone, as it is when SQLite opens a file after a crash. */
    async restart() {
      if (file.inTransaction) file.exec("rollback");
      device.statementsLeft = Infinity;
      device.connection = await open();
    },
    rows: (table: string) =>
      file.prepare(`select * from ${table} order by 1, 2`).all(),
    /** All that should be the same on every device. */
    tables: () => ({
      ...Object.fromEntries(
        SHARED_TABLES.map((name) => [name, device.rows(name)]),
      ),
      records: device.rows("records").map((row) => ({
        ...row,
        content: JSON.parse(row.content),
        fieldStamps: JSON.parse(row.fieldStamps),
      })),
    }),
  };
  await device.restart();
  return device;
}
