import { existsSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Config } from "../config";
import { schemaVersion } from "./migrate";
import { openDatabase, sqliteFile } from "./open";
import type { Database } from "./types";
import { OperatorError } from "../operatorError";
import { LISTENER_NAME } from "../realtime/postgresBus";

export async function closing<Result>(
  db: Database,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Works on a server's data. A command run in the wrong folder must not make an empty database there. */
export async function withExistingData<Result>(
  config: Config,
  work: (db: Database, version: string) => Promise<Result>,
): Promise<Result> {
  const none = new OperatorError(
    config.databaseUrl
      ? "The database at DATABASE_URL holds no Garasi data."
      : `There is no Garasi data in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as the server has them.`,
  );
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir)))
    throw none;
  return closing(await openDatabase(config), async (db) => {
    const version = await schemaVersion(db);
    if (!version) throw none;
    return work(db, version);
  });
}

function isSqliteInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const database = new Sqlite(file, { timeout: 0 });
  try {
    // In WAL mode every open connection holds a shared lock, even an idle one.
    database.exec("pragma locking_mode = exclusive; begin exclusive; commit");
    return false;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY")
      return true;
    throw error;
  } finally {
    database.close();
  }
}

async function hasListeners(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_NAME}
  `.execute(db);
  return rows.length > 0;
}

export async function requireStopped(config: Config): Promise<void> {
  const running = config.databaseUrl
    ? await closing(await openDatabase(config), hasListeners)
    : isSqliteInUse(sqliteFile(config.dataDir));
  if (running) {
    const place = config.databaseUrl ? "DATABASE_URL" : config.dataDir;
    throw new OperatorError(`A server is running on ${place}. Stop it first.`);
  }
}
