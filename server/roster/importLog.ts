import { sql } from "kysely";
import type { HistoryDetails } from "@/core/communities/history";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import { ROSTER_QUOTA_MB } from "@/core/roster/fields";
import { writeHistory } from "../communities/history";
import type { Database } from "../database/types";
import type { Written } from "./planTask";

/** One import, over all its tries. */
export interface ImportRun {
  communityId: string;
  actorId: string;
  requestId: string;
}

async function total(
  db: Database,
  column: "bytes" | "batches",
  by: "userId" | "communityId",
  id: string,
) {
  const { sum } = await db
    .selectFrom("rosterImports")
    .select(({ fn }) => fn.sum<number | null>(column).as("sum"))
    .where(by, "=", id)
    .executeTakeFirstOrThrow();
  return Number(sum);
}

/** It changes whenever any import writes to the community. */
export const importVersion = (db: Database, communityId: string) =>
  total(db, "batches", "communityId", communityId);

export async function requireQuota(
  db: Database,
  userId: string,
  bytes: number,
): Promise<void> {
  const used = await total(db, "bytes", "userId", userId);
  if (bytes > 0 && used + bytes > ROSTER_QUOTA_MB * MEGABYTE)
    throw new Problem("rosterQuota", { max: ROSTER_QUOTA_MB });
}

const findHistory = (db: Database, run: ImportRun) =>
  db
    .selectFrom("communityHistory")
    .select(["id", "details"])
    .where((eb) => eb.and({ ...run, action: "import" }))
    .executeTakeFirst();

function countsIn(line: { details: string } | undefined): Written {
  const details = JSON.parse(line?.details ?? "{}") as HistoryDetails;
  return { added: details.added ?? 0, updated: details.updated ?? 0 };
}

export const writtenSoFar = async (db: Database, run: ImportRun) =>
  countsIn(await findHistory(db, run));

/** Adds a batch to the account's quota and to the import's one line of History. Needs the lock. */
export async function logBatch(
  trx: Database,
  run: ImportRun,
  { added, updated, bytes }: Written & { bytes: number },
  now: number,
): Promise<void> {
  const { communityId, actorId: userId } = run;
  await trx
    .insertInto("rosterImports")
    .values({ communityId, userId, bytes: Math.max(0, bytes), batches: 1 })
    .onConflict((conflict) =>
      conflict.columns(["communityId", "userId"]).doUpdateSet({
        bytes: sql`"rosterImports"."bytes" + excluded."bytes"`,
        batches: sql`"rosterImports"."batches" + 1`,
      }),
    )
    .execute();

  const line = await findHistory(trx, run);
  const before = countsIn(line);
  const details = {
    added: before.added + added,
    updated: before.updated + updated,
  };
  if (!line)
    await writeHistory(trx, { ...run, action: "import", details }, now);
  else
    await trx
      .updateTable("communityHistory")
      .set({ details: JSON.stringify(details) })
      .where("communityId", "=", communityId)
      .where("id", "=", line.id)
      .execute();
}
