import bundled from "@/drizzle/migrations";
import { deleteSqlite, openSqlite } from "@/src/platform/sqlite";
import { connect, type Connection } from "./connection";

const fileOf = (userId: string) => `${userId}.db`;

export const openFile = async (
  userId: string,
  now: () => number,
  letGo: () => Promise<void>,
): Promise<Connection> =>
  connect(
    await openSqlite(fileOf(userId), letGo),
    Object.values<string>(bundled.migrations),
    now,
  );

export const deleteFile = (userId: string): Promise<void> =>
  deleteSqlite(fileOf(userId));
