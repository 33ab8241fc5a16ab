import type { User } from "@/core/accounts/user";
import { readSetting, writeSetting } from "../database/secrets";
import type { Database } from "../database/types";

const GAP = "restoreGap";

/** Call on a database that was just restored from a backup, so that devices can go on where they were. */
export async function prepareRestoredAccounts(
  db: Database,
  now: number,
): Promise<void> {
  const newest = await db
    .selectFrom("users")
    .select("createdAt")
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  const value = JSON.stringify([
    newest?.createdAt ?? "",
    new Date(now).toISOString(),
  ]);
  await writeSetting(db, GAP, value);
}

/** From the newest account in the last backup that was restored, until that restore. */
async function lastGap(db: Database) {
  const [from = "", until = ""] = JSON.parse(
    (await readSetting(db, GAP)) ?? "[]",
  ) as string[];
  return { from, until };
}

export const wasRestoredAfter = async (
  db: Database,
  instant: number,
): Promise<boolean> =>
  (await lastGap(db)).until > new Date(instant).toISOString();

/**
 * A device keeps its records under the person's id, so an account that a restore lost gets its
 * id back and the device uploads them again. An account that was deleted never does.
 */
export async function lostAccountId(
  db: Database,
  former: Pick<User, "id" | "createdAt"> | undefined,
): Promise<string | undefined> {
  if (!former) return undefined;
  const { from, until } = await lastGap(db);
  if (former.createdAt <= from || former.createdAt > until) return undefined;
  const taken = await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", former.id)
    .executeTakeFirst();
  return taken ? undefined : former.id;
}
