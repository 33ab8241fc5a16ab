import type { Connection, Database, Reader } from "./connection";

export type { Database, Reader };

let current: { userId: string; connection: Connection } | undefined;
let switching: Promise<unknown> = Promise.resolve();

/** Opening, closing and deleting happen in the order in which they were asked for. */
function inTurn(step: () => Promise<void>): Promise<void> {
  const done = switching.then(step);
  switching = done.catch(() => {});
  return done;
}

async function closeCurrent(): Promise<void> {
  const closing = current?.connection.close();
  current = undefined;
  await closing;
}

export const openDatabaseWith = (
  userId: string,
  open: () => Promise<Connection>,
): Promise<void> =>
  inTurn(async () => {
    if (current?.userId === userId) return;
    await closeCurrent();
    current = { userId, connection: await open() };
  });

/** Opens and migrates this person's own database. `now` is the server's clock, for stamps. */
export const openDatabase = (
  userId: string,
  now: () => number,
): Promise<void> =>
  openDatabaseWith(userId, async () =>
    (await import("./files")).openFile(userId, now, closeDatabase),
  );

export const closeDatabase = (): Promise<void> => inTurn(closeCurrent);

export const deleteDatabase = (userId: string): Promise<void> =>
  inTurn(async () => {
    if (current?.userId === userId) await closeCurrent();
    await (await import("./files")).deleteFile(userId);
  });

export function connection(): Connection {
  if (!current) throw new Error("No database is open.");
  return current.connection;
}

export const database = (): Reader => connection().db;

/** Inside, use only `tx`: `database()` waits for the transaction to end. */
export const transaction: Connection["transaction"] = (work) =>
  connection().transaction(work);
