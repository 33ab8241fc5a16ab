import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import PQueue from "p-queue";
import { Problem } from "@/core/problems";
import type { SqliteDriver } from "@/src/platform/sqlite";

/** The database, or a transaction on it, for reading. */
export type Reader = Pick<
  SqliteRemoteDatabase,
  "select" | "selectDistinct" | "$count" | "values"
>;

/** A transaction. All writing is done in one, since that is where a full disk is named. */
export type Database = Reader &
  Pick<SqliteRemoteDatabase, "insert" | "update" | "delete" | "run">;

export interface Connection {
  db: Reader;
  query: SqliteDriver["query"];
  /** Inside, use only `tx`: `db` waits for the transaction to end. */
  transaction: <Result>(
    work: (tx: Database) => Promise<Result>,
  ) => Promise<Result>;
  /** The server's time as this device knows it, for stamps. */
  now: () => number;
  close: () => Promise<void>;
}

// A browser's quota reaches us only as SQLite's I/O error.
const DISK_FULL = /disk is full|disk I\/O error|quota|no space/i;

function named(thrown: unknown): unknown {
  // Drizzle's wrapper quotes the values, which are people's records.
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof Error &&
    !(error instanceof Problem) &&
    DISK_FULL.test(error.message)
    ? new Problem("deviceDiskFull", {}, { cause: error })
    : error;
}

export const drizzleOver = (query: SqliteDriver["query"]): Database =>
  drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });

/** Brings the file up to date. `migrations` are all there have been, oldest first. */
async function migrate(driver: SqliteDriver, migrations: string[]) {
  const [row] = await driver.query("pragma user_version", []);
  const missing = migrations.slice(Number(row?.[0]));
  if (missing.length === 0) return;
  await driver.script(
    `begin; ${missing.join("\n")}\npragma user_version = ${migrations.length}; commit;`,
  );
}

/**
 * There is one connection, so a statement sent during another caller's transaction would
 * join it. Every statement and every whole transaction therefore waits in one queue.
 */
export async function connect(
  driver: SqliteDriver,
  migrations: string[],
  now: () => number,
): Promise<Connection> {
  const queue = new PQueue({ concurrency: 1 });
  let closed = false;
  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    if (closed) return Promise.reject(new Problem("unauthorized"));
    return queue.add(task).catch((error: unknown) => {
      throw named(error);
    });
  }

  await enqueue(() => migrate(driver, migrations)).catch(async (error) => {
    await driver.close();
    throw error;
  });

  const tx = drizzleOver(driver.query);
  const query: Connection["query"] = (sql, params) =>
    enqueue(() => driver.query(sql, params));
  return {
    db: drizzleOver(query),
    query,
    transaction: (work) =>
      enqueue(async () => {
        await driver.script("begin immediate");
        try {
          const result = await work(tx);
          await driver.script("commit");
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back already, and refuses to do so again.
          await driver.script("rollback").catch(() => {});
          throw error;
        }
      }),
    now,
    close() {
      const closing = enqueue(driver.close);
      closed = true;
      return closing;
    },
  };
}
