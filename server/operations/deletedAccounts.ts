import { existsSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Config } from "../config";

/** An empty file for each, named by the account's id, beside the backups that may still hold it. */
const listIn = (backupDir: string) => path.join(backupDir, "deleted-accounts");

export async function noteDeletedAccount(
  { backupDir }: Config,
  userId: string,
): Promise<void> {
  if (!backupDir) return;
  try {
    await mkdir(listIn(backupDir), { recursive: true, mode: 0o700 });
    await writeFile(path.join(listIn(backupDir), userId), "", { flush: true });
  } catch (error) {
    // A person may delete their account while the backup disk is away.
    console.error(
      `Deleted account ${userId} is not noted in BACKUP_DIR. ${error}`,
    );
  }
}

export const deletedAccountsIn = async (
  backupDir: string,
): Promise<string[]> =>
  existsSync(listIn(backupDir)) ? readdir(listIn(backupDir)) : [];
