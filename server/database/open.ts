import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import {
  FunctionNode,
  Kysely,
  LimitNode,
  PostgresDialect,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  ValueNode,
} from "kysely";
import type { Config } from "../config";
import { explained, OperatorError } from "../operatorError";
import { JSON_OBJECT } from "./json";
import { createSqliteDriver } from "./sqliteDriver";
import type { Database } from "./types";

/** SQLite can roll back schema changes, so a crash need not leave half a migration. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitFunction(node: FunctionNode): void {
    super.visitFunction(
      node.func === JSON_OBJECT
        ? FunctionNode.create("json_object", node.arguments)
        : node,
    );
  }

  /** SQLite plans a statement anew each time that its limit is bound, so limits go into the text. */
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node;
    super.visitLimit(
      ValueNode.is(limit) && Number.isInteger(limit.value)
        ? LimitNode.create(ValueNode.createImmediate(limit.value))
        : node,
    );
  }
}

export function openSqlite(file: string): Database {
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  // On macOS a plain fsync does not reach the disk.
  database.pragma("fullfsync = ON");
  database.pragma("foreign_keys = ON");
  // What is deleted is overwritten, so that it cannot be read from the file.
  database.pragma("secure_delete = ON");
  database.pragma("temp_store = MEMORY");
  database.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  return new Kysely({
    dialect: {
      createDriver: () => createSqliteDriver(database),
      createAdapter: () => new TransactionalSqliteAdapter(),
      createQueryCompiler: () => new SqliteCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export const POSTGRES_CONNECTION = {
  application_name: "garasi",
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
};

export function openPostgres(connectionString: string): Database {
  async function createPool() {
    const { default: pg } = await import("pg");
    // Counts, sums and millisecond stamps all fit a double; pg would return them as strings.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({ connectionString, ...POSTGRES_CONNECTION });
    // A lost connection fails its query and is replaced. Unheard, its event would end the process.
    const ignore = () => {};
    pool.on("error", ignore);
    pool.on("connect", (client) => client.on("error", ignore));
    return pool;
  }
  return new Kysely({ dialect: new PostgresDialect({ pool: createPool }) });
}

export const sqliteFile = (dataDir: string): string =>
  path.join(dataDir, "garasi.db");

export const movedMarker = (dataDir: string): string =>
  path.join(dataDir, "moved-to-postgres");

/** Opens the database that the settings name, and makes sure that it answers. */
export function openDatabase({
  databaseUrl,
  dataDir,
}: Config): Promise<Database> {
  if (!databaseUrl) {
    return explained(`Cannot keep data in ${dataDir} (DATA_DIR)`, () => {
      if (existsSync(movedMarker(dataDir)))
        throw new OperatorError(
          `This server moved to PostgreSQL, so its garasi.db is out of date. Set DATABASE_URL. To go back to the old data, delete ${movedMarker(dataDir)}.`,
        );
      // The database holds the signing keys.
      mkdirSync(dataDir, { recursive: true, mode: 0o700 });
      const file = sqliteFile(dataDir);
      if (!existsSync(file))
        writeFileSync(file, "", { flag: "a", mode: 0o600 });
      return openSqlite(file);
    });
  }
  return explained("Cannot connect to PostgreSQL (DATABASE_URL)", async () => {
    const db = openPostgres(databaseUrl);
    await sql`select 1`.execute(db);
    return db;
  });
}
