import { existsSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { addDays, dateInZone, HOUR_MS, MINUTE_MS } from "@/core/dates";
import { addToCounter } from "../accounts/counters";
import type { Context } from "../context";
import { backupFileIn } from "./backup";

export const BACKUP_DAYS = 30;
/** A day's backup is due from 02:00 WIB, when all of Indonesia is asleep. */
const DUE_AFTER_MS = 2 * HOUR_MS;
/** The job runs hourly, so one that failed is tried again at its next run. */
const ONE_TRY = { key: "nightly backup", windowMs: 50 * MINUTE_MS };

const folderFor = (backupDir: string, date: string) =>
  path.join(backupDir, `nightly-${date}`);
const isFinished = (folder: string) => existsSync(backupFileIn(folder));

/** Oldest first. Whatever else the operator keeps there is left alone. */
const nightlyFolders = (backupDir: string): string[] =>
  (existsSync(backupDir) ? readdirSync(backupDir) : [])
    .filter((name) => /^nightly-\d{4}-\d\d-\d\d$/.test(name))
    .sort()
    .map((name) => path.join(backupDir, name));

export const lastNightlyBackup = (backupDir: string): string | undefined =>
  nightlyFolders(backupDir).findLast(isFinished);

export async function backUpNightly({
  config,
  db,
  work,
  now,
}: Context): Promise<void> {
  const { backupDir } = config;
  if (!backupDir) return;
  const today = dateInZone(now() - DUE_AFTER_MS, "Asia/Jakarta");
  const folder = folderFor(backupDir, today);
  if (isFinished(folder)) return;
  // A server that has lost its data and starts empty must not push out the backups that hold it.
  if (!(await db.selectFrom("users").select("id").limit(1).executeTakeFirst()))
    return;
  // Of several processes, the first to count takes the turn.
  if ((await addToCounter(db, ONE_TRY, 1, now())).count > 1) return;

  // Before, to make room. The last good one stays until there is a newer.
  const previous = lastNightlyBackup(backupDir);
  const expired = folderFor(backupDir, addDays(today, -BACKUP_DAYS));
  for (const old of nightlyFolders(backupDir))
    if (old !== previous && (old <= expired || !isFinished(old)))
      await rm(old, { recursive: true });
  await work.runApart("backUp", { config, folder, previous });
  if (previous && previous <= expired) await rm(previous, { recursive: true });
}
