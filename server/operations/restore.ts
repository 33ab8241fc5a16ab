import { existsSync, mkdirSync, mkdtempSync } from "node:fs";
import { chmod, copyFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { prepareRestoredAccounts } from "../accounts/restore";
import { prepareRestoredCards } from "../cards/restore";
import type { Config } from "../config";
import { copyDatabase, describeTables } from "../database/copy";
import { closing, requireStopped } from "../database/existing";
import { migrate } from "../database/migrate";
import { movedMarker, openDatabase, openSqlite } from "../database/open";
import type { Database } from "../database/types";
import { mediaFolder, openStore } from "../media/stores";
import type { MediaStore } from "../media/stores/store";
import { copyPictures } from "../media/transfer";
import { OperatorError } from "../operatorError";
import { openContext } from "../start";
import { startEpoch } from "../sync/cursor";
import {
  backupFileIn,
  describePictures,
  snapshot,
  storeIn,
  takenAt,
} from "./backup";
import { deletedAccountsIn } from "./deletedAccounts";
import { removeAccount } from "./removal";
import { addRestoreNotices } from "./restoreNotices";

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
    await write(backupFileIn(scratch));
    return await closing(openSqlite(backupFileIn(scratch)), async (copy) => {
      await migrate(copy);
      return work(copy);
    });
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** Deletes again the accounts that were deleted after the backup. Answers with how many there were. */
async function repeatDeletions(
  config: Config,
  copy: Database,
  folder: string,
): Promise<number> {
  const places = [path.dirname(folder), config.backupDir ?? []].flat();
  const deleted = new Set(
    (await Promise.all(places.map(deletedAccountsIn))).flat(),
  );
  const accounts = await copy
    .selectFrom("users")
    .select("id")
    .where("deletedAt", "is", null)
    .execute();
  const ids = accounts.map(({ id }) => id).filter((id) => deleted.has(id));
  // The copy is SQLite whatever the server uses, and is closed by its owner.
  const { context } = await openContext(
    { ...config, databaseUrl: undefined },
    { db: copy },
  );
  for (const id of ids) await removeAccount(context, id);
  return ids.length;
}

export async function restore(config: Config, folder: string): Promise<string> {
  if (!existsSync(backupFileIn(folder))) {
    throw new OperatorError(`${folder} does not hold a finished backup.`);
  }
  return withWorkingCopy(
    config,
    async (file) => {
      await copyFile(backupFileIn(folder), file);
      await chmod(file, 0o600);
    },
    async (copy) => {
      await startEpoch(copy);
      await prepareRestoredAccounts(copy, Date.now());
      await prepareRestoredCards(copy, Date.now());
      // What waited then has been sent since.
      await copy.deleteFrom("mailOutbox").execute();
      const deleted = await repeatDeletions(config, copy, folder);
      const restoredTo = await takenAt(copy, folder);
      await addRestoreNotices(copy, restoredTo);
      const pictures = await fill(config, copy, storeIn(folder));
      return `Restored from ${folder}, as of ${restoredTo}. ${describePictures(pictures ?? {})} Accounts deleted since, and left out: ${deleted}.`;
    },
  );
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
  await writeFile(movedMarker(config.dataDir), "");
  return [
    "Moved to PostgreSQL. Start the server with these settings from now on.",
    pictures ? describePictures(pictures) : "The pictures stay where they are.",
  ].join(" ");
}
