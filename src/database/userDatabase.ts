import PQueue from "p-queue";
import { Problem } from "@/core/problems";
import { isStorageFree, mayHaveDatabases } from "@/src/platform/sqliteStorage";
import type { Connection } from "./connection";

/** One person's SQLite file. Neither it nor its code is loaded until something needs it. */
export interface UserDatabase {
  /** Opens and migrates it the first time. After a failure, the next call tries again. */
  open: () => Promise<Connection>;
  /** The server's time as this device knows it, for stamps. */
  now: () => number;
  close: () => Promise<void>;
  erase: () => Promise<void>;
}

// Shared by all sessions, so that a sign-in waits for the sign-out before it.
const fileWork = new PQueue({ concurrency: 1 });

const loadFiles = () =>
  import("./files").catch((cause: unknown) => {
    throw new Problem("unreachable", {}, { cause });
  });

export function userDatabase(
  userId: string,
  now: () => number,
  onOpen: () => void,
): UserDatabase {
  let opening: Promise<Connection> | undefined;
  let connection: Connection | undefined;
  let closed = false;

  function close() {
    closed = true;
    return fileWork.add(async () => connection?.close());
  }

  async function openFile() {
    try {
      connection = await (await loadFiles()).openFile(userId, now, close);
    } catch (error) {
      opening = undefined;
      throw error;
    }
    if (!closed) onOpen();
    return connection;
  }

  return {
    open: () =>
      closed
        ? Promise.reject(new Problem("unauthorized"))
        : (opening ??= fileWork.add(openFile)),
    now,
    close,
    erase: () =>
      fileWork.add(async () => {
        // Where another tab holds the files, that tab erases them.
        if ((await mayHaveDatabases()) && (await isStorageFree()))
          await (await loadFiles()).deleteFile(userId);
      }),
  };
}
