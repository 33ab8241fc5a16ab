import { existsSync, mkdirSync, mkdtempSync, readdirSync } from "node:fs";
import { chmod, copyFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { prepareRestoredAccounts } from "../accounts/restore";
import type { Config } from "../config";
import { copyDatabase, describeTables } from "../database/copy";
import { migrate } from "../database/migrate";
import { openDatabase, openSqlite } from "../database/open";
import type { Database } from "../database/types";
import { mediaFolder, openStore } from "../media/stores";
import { createDiskStore } from "../media/stores/disk";
import type { MediaStore } from "../media/stores/store";
import { copyPictures } from "../media/transfer";
import { OperatorError } from "../operatorError";
import { startEpoch } from "../sync/cursor";
import { closing, requireStopped, withExistingData } from "./data";

// Not the server's own file name: a backup must go through `restore`, so that devices notice it.
const databaseIn = (folder: string) => path.join(folder, "backup.db");
const storeIn = (folder: string) => createDiskStore(mediaFolder(folder));

const describePictures = ({ copied = 0, missing = 0 }) =>
  `Pictures copied: ${copied}.` +
  (missing > 0
    ? ` Not found: ${missing}; their owners' devices can send them again.`
    : "");

/** Writes the database as it is at one instant into a SQLite file, whichever kind it is. */
function snapshot(config: Config, file: string): Promise<void> {
  return withExistingData(config, async (db, version) => {
    // Readable by its owner only: it holds the signing keys.
    await writeFile(file, "", { flag: "wx", mode: 0o600 });
    if (!config.databaseUrl) {
      await sql`vacuum into ${file}`.execute(db);
      return;
    }
    await closing(openSqlite(file), async (copy) => {
      await migrate(copy, version);
      const tables = await describeTables(copy);
      await db
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute((trx) => copyDatabase(trx, copy, tables));
    });
  });
}

export async function backUp(config: Config, folder: string): Promise<string> {
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  const store = await openStore(config);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // It gets its real name last, so a backup that was cut short cannot pass for a whole one.
  const partial = `${databaseIn(folder)}.partial`;
  await snapshot(config, partial);
  const pictures = await closing(openSqlite(partial), (copy) =>
    copyPictures(copy, store, storeIn(folder)),
  );
  // `vacuum into` does not flush its file; appending nothing does.
  await writeFile(partial, "", { flag: "a", flush: true });
  await rename(partial, databaseIn(folder));
  return `Backed up to ${folder}. ${describePictures(pictures)}`;
}

/** Fills the configured database and store from a SQLite database. Overwrites nobody's data. */
async function fill(
  config: Config,
  source: Database,
  sourceStore: MediaStore | undefined,
) {
  await requireStopped(config);
  const store = await openStore(config);
  return closing(await openDatabase(config), async (db) => {
    await migrate(db);
    if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
      throw new OperatorError(
        config.databaseUrl
          ? "The database at DATABASE_URL has accounts in it. Name an empty database."
          : `${config.dataDir} has accounts in it. Move that folder aside, or set DATA_DIR to a new one.`,
      );
    }
    const pictures =
      sourceStore && (await copyPictures(source, sourceStore, store));
    await copyDatabase(source, db, await describeTables(source));
    return pictures;
  });
}

/** Works on an up-to-date copy of a SQLite file, which itself stays as it is. */
async function withWorkingCopy<Result>(
  { dataDir }: Config,
  write: (file: string) => Promise<void>,
  work: (copy: Database) => Promise<Result>,
): Promise<Result> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(path.join(dataDir, "working-"));
  try {
    await write(databaseIn(scratch));
    return await closing(openSqlite(databaseIn(scratch)), async (copy) => {
      await migrate(copy);
      return work(copy);
    });
  } finally {
    await rm(scratch, { recursive: true });
  }
}

export async function restore(config: Config, folder: string): Promise<string> {
  if (!existsSync(databaseIn(folder))) {
    throw new OperatorError(`${folder} does not hold a finished backup.`);
  }
  const pictures = await withWorkingCopy(
    config,
    async (file) => {
      await copyFile(databaseIn(folder), file);
      await chmod(file, 0o600);
    },
    async (copy) => {
      await startEpoch(copy);
      await prepareRestoredAccounts(copy, Date.now());
      return fill(config, copy, storeIn(folder));
    },
  );
  return `Restored from ${folder}. ${describePictures(pictures ?? {})}`;
}

export async function moveToPostgres(config: Config): Promise<string> {
  if (!config.databaseUrl) {
    throw new OperatorError(
      "Set DATABASE_URL to the empty PostgreSQL database to move to.",
    );
  }
  const embedded = { ...config, databaseUrl: undefined };
  await requireStopped(embedded);
  // A server that used the S3 store already has no pictures on disk.
  const onDisk = config.s3 && existsSync(mediaFolder(config.dataDir));
  const pictures = await withWorkingCopy(
    config,
    (file) => snapshot(embedded, file),
    (copy) => fill(config, copy, onDisk ? storeIn(config.dataDir) : undefined),
  );
  return [
    "Moved to PostgreSQL. Start the server with these settings from now on.",
    pictures ? describePictures(pictures) : "The pictures stay where they are.",
  ].join(" ");
}
