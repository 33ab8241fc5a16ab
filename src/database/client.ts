import { currentSession } from "@/store/currentSession";
import {
  drizzleOver,
  type Connection,
  type Database,
  type Reader,
} from "./connection";

export type { Database, Reader };

const query: Connection["query"] = async (sql, params) =>
  (await currentSession().database.open()).query(sql, params);

const reader: Reader = drizzleOver(query);

/** The current session's database, for screens. Its first statement opens it. */
export const database = (): Reader => reader;

export function connection(): Connection {
  const { open, now, close } = currentSession().database;
  return {
    db: reader,
    query,
    transaction: async (work) => (await open()).transaction(work),
    now,
    close,
  };
}

/** Inside, use only `tx`: `database()` waits for the transaction to end. */
export const transaction: Connection["transaction"] = (work) =>
  connection().transaction(work);
