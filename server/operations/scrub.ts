import { existsSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Config } from "../config";
import type { Context } from "../context";
import { sqliteFile } from "../database/open";

const usesSqliteFile = ({ databaseUrl, dataDir }: Config) =>
  !databaseUrl && existsSync(sqliteFile(dataDir));

/** SQLite overwrites what is deleted, but its log keeps the earlier pages until it is emptied. */
export async function emptyWriteAheadLog({ config }: Context): Promise<void> {
  if (!usesSqliteFile(config)) return;
  // A connection of its own, since the server's may be in a transaction. Then the next run does it.
  const database = new Sqlite(sqliteFile(config.dataDir), { timeout: 0 });
  try {
    database.pragma("synchronous = FULL");
    database.pragma("wal_checkpoint(TRUNCATE)");
  } finally {
    database.close();
  }
}

/** Release 0.1.0 left deleted rows in the file. Rewriting it once removes them; `user_version` marks that as done. */
export async function scrubOldDeletions({
  config,
  db,
}: Context): Promise<void> {
  if (!usesSqliteFile(config)) return;
  const { rows } = await sql<{
    user_version: number;
  }>`pragma user_version`.execute(db);
  if (rows[0]?.user_version) return;
  // Or the whole copy would be made in memory.
  await sql`pragma temp_store = FILE`.execute(db);
  try {
    await sql`vacuum`.execute(db);
    await sql`pragma user_version = 1`.execute(db);
  } finally {
    await sql`pragma temp_store = MEMORY`.execute(db);
  }
}
