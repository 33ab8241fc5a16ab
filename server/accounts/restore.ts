import type { User } from "@/core/accounts/user";
import type { Database } from "../database/types";

const GAP = "restoreGap";

/** Call on a database that was just restored from a backup, so that devices can go on where they were. */
export async function prepareRestoredAccounts(
  db: Database,
  now: number,
): Promise<void> {
  // Devices have rotated their tokens since the backup, which must not look like theft.
  await db.updateTable("sessions").set({ refreshHashes: "[]" }).execute();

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
  await db
    .insertInto("secrets")
    .values({ name: GAP, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/**
 * A device keeps its records under the person's id, so an account that a restore lost gets its
 * id back and the device uploads them again. An account that was deleted never does.
 */
export async function lostAccountId(
  db: Database,
  former: Pick<User, "id" | "createdAt"> | undefined,
): Promise<string | undefined> {
  if (!former) return undefined;
  const gap = await db
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", GAP)
    .executeTakeFirst();
  if (!gap) return undefined;
  const [from, until] = JSON.parse(gap.value) as [string, string];
  if (former.createdAt <= from || former.createdAt > until) return undefined;
  const taken = await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", former.id)
    .executeTakeFirst();
  return taken ? undefined : former.id;
}
