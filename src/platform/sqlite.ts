import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteStatement,
} from "expo-sqlite";
import { STORAGE_PRAGMAS, withStorage } from "./sqliteStorage";

/** One open database file. Callers run one statement at a time. */
export interface SqliteDriver {
  /** Runs one statement and gives its rows as lists of values. */
  query: (sql: string, params: unknown[]) => Promise<unknown[][]>;
  /** Runs several statements. */
  script: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

const KEPT_STATEMENTS = 100;

/** `letGo` is awaited before another browser tab takes the storage over. */
export async function openSqlite(
  name: string,
  letGo: () => Promise<void>,
): Promise<SqliteDriver> {
  const file = await withStorage(() => openDatabaseAsync(name), letGo);
  await file.execAsync(STORAGE_PRAGMAS);

  // Least recently used first. Keeping them saves two of the five calls that a query takes.
  const statements = new Map<string, SQLiteStatement>();
  // Finalizing repeats the statement's last error, which its caller has already had.
  const drop = async (sql: string) => {
    await statements
      .get(sql)
      ?.finalizeAsync()
      .catch(() => {});
    statements.delete(sql);
  };

  return {
    async query(sql, params) {
      const statement = statements.get(sql) ?? (await file.prepareAsync(sql));
      statements.delete(sql);
      statements.set(sql, statement);
      const [oldest] = statements.keys();
      if (oldest && statements.size > KEPT_STATEMENTS) await drop(oldest);
      try {
        const result = await statement.executeForRawResultAsync<
          Record<string, unknown>
        >(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } catch (error) {
        await drop(sql);
        throw error;
      }
    },
    script: (sql) => file.execAsync(sql),
    async close() {
      for (const sql of [...statements.keys()]) await drop(sql);
      await file.closeAsync();
    },
  };
}

export async function deleteSqlite(name: string): Promise<void> {
  // Deleting a file that does not exist fails on a phone; opening it first makes sure it does.
  await (await openSqlite(name, async () => {})).close();
  await deleteDatabaseAsync(name);
}
