import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import type { SqliteDriver } from "@/src/platform/sqlite";
import { useOpenSession } from "@/store/currentSession";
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

/** Makes a session of nothing but an empty database in memory. Gives its file, for plans and pragmas. */
export async function openTestDatabase(now = () => Date.now()) {
  const file = new Sqlite(":memory:");
  const connection = await connect(nodeDriver(file), migrations, now);
  const database = { open: async () => connection, now };
  useOpenSession.setState({ session: { database } });
  return file;
}
