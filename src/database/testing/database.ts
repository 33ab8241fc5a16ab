import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import type { SqliteDriver } from "@/src/platform/sqlite";
import { openDatabaseWith } from "../client";
import { connect } from "../connection";

const folder = path.resolve("drizzle");

export const migrations = readdirSync(folder)
  .filter((name) => name.endsWith(".sql"))
  .sort()
  .map((name) => readFileSync(path.join(folder, name), "utf8"));

export function nodeDriver(file: Sqlite.Database): SqliteDriver {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async query(sql, params) {
      const statement = statements.get(sql) ?? file.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    script: async (sql) => void file.exec(sql),
    close: async () => void file.close(),
  };
}

/** Makes an empty database in memory the app's own. Gives its file, for plans and pragmas. */
export async function openTestDatabase(now = () => Date.now()) {
  const file = new Sqlite(":memory:");
  await openDatabaseWith(randomUUID(), () =>
    connect(nodeDriver(file), migrations, now),
  );
  return file;
}
