import { existsSync, mkdirSync, readdirSync } from "node:fs";
import { link, mkdir, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { MEGABYTE } from "@/core/media/limits";
import type { Config } from "../config";
import { copyDatabase, describeTables } from "../database/copy";
import { closing, withExistingData } from "../database/existing";
import { migrate } from "../database/migrate";
import { openSqlite, sqliteFile } from "../database/open";
import { readSetting, writeSetting } from "../database/secrets";
import type { Database } from "../database/types";
import { mediaFolder, openStore } from "../media/stores";
import { createDiskStore } from "../media/stores/disk";
import type { MediaStore } from "../media/stores/store";
import { copyPictures } from "../media/transfer";
import { OperatorError } from "../operatorError";
import { freeBytes } from "./disk";

const TAKEN_AT = "backupTakenAt";

// Not the server's own file name: a backup must go through `restore`, so that devices notice it.
export const backupFileIn = (folder: string) => path.join(folder, "backup.db");
export const storeIn = (folder: string) => createDiskStore(mediaFolder(folder));

export const describePictures = ({ copied = 0, missing = 0 }) =>
  `Pictures copied: ${copied}.` +
  (missing > 0
    ? ` Not found: ${missing}; their owners' devices can send them again.`
    : "");

/** Writes the database as it is at one instant into a SQLite file, whichever kind it is. */
export function snapshot(config: Config, file: string): Promise<void> {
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

/** When a backup was made. Those of release 0.1.0 do not say, so there the file's time stands in. */
export const takenAt = async (
  backup: Database,
  folder: string,
): Promise<string> =>
  (await readSetting(backup, TAKEN_AT)) ??
  (await stat(backupFileIn(folder))).mtime.toISOString();

/** A picture's file never changes, so backups share it by a hard link where the disk allows. */
async function linkFrom(
  previous: string,
  folder: string,
  key: string,
): Promise<boolean> {
  const file = path.join(mediaFolder(folder), key);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  return link(path.join(mediaFolder(previous), key), file).then(
    () => true,
    () => false,
  );
}

interface BackupRequest {
  config: Config;
  folder: string;
  /** An earlier backup on the same disk. */
  previous?: string;
}

async function write(
  { config, folder, previous }: BackupRequest,
  takenAt: string,
) {
  /** The backups may be on the server's own disk. */
  function requireRoom(bytes: number): void {
    if (freeBytes(folder) - bytes < config.diskReserveMb * MEGABYTE)
      throw new OperatorError(
        `${folder} has no room for a backup beside the reserve of ${config.diskReserveMb} MB (DISK_RESERVE_MB).`,
      );
  }
  const target: MediaStore = {
    ...storeIn(folder),
    async put(key, bytes) {
      requireRoom(bytes.length);
      await storeIn(folder).put(key, bytes);
    },
  };
  const store = await openStore(config);
  if (!config.databaseUrl)
    requireRoom((await stat(sqliteFile(config.dataDir))).size);

  // It gets its real name last, so a backup that was cut short cannot pass for a whole one.
  const partial = `${backupFileIn(folder)}.partial`;
  await snapshot(config, partial);
  // A copy from PostgreSQL has no size that is known beforehand.
  requireRoom(0);
  const pictures = await closing(openSqlite(partial), async (copy) => {
    await writeSetting(copy, TAKEN_AT, takenAt);
    return copyPictures(
      copy,
      store,
      target,
      async (key) => previous !== undefined && linkFrom(previous, folder, key),
    );
  });
  if (pictures.missing > 0 && pictures.copied === 0)
    throw new OperatorError(
      `No backup was made: none of the ${pictures.missing} pictures was found. Give it DATA_DIR and the S3 settings as the server has them.`,
    );
  // `vacuum into` does not flush its file; appending nothing does.
  await writeFile(partial, "", { flag: "a", flush: true });
  await rename(partial, backupFileIn(folder));
  return pictures;
}

export async function backUp(request: BackupRequest): Promise<string> {
  const { config, folder } = request;
  if (existsSync(folder) && readdirSync(folder).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  await withExistingData(config, async () => {});
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  try {
    const pictures = await write(request, new Date().toISOString());
    return `Backed up to ${folder}. ${describePictures(pictures)}`;
  } catch (error) {
    for (const name of readdirSync(folder))
      await rm(path.join(folder, name), {
        recursive: true,
        force: true,
        maxRetries: 3,
      });
    throw error;
  }
}
