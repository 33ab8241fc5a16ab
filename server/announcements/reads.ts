import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { edition, lastWriter } from "./view";

interface Read {
  announcementId: string;
  edition: number;
}

/** It waits for a change that is being committed, and then leaves the new edition's count alone. */
const addToCount = prepared((db, read: Read & { change: number }) =>
  db
    .updateTable("announcements")
    .set((eb) => ({ readCount: eb("readCount", "+", read.change) }))
    .where("id", "=", read.announcementId)
    .where(edition, "=", read.edition),
);

/** Each post once and in one order, so that two readers cannot block each other. */
const inOrder = (reads: Read[]) =>
  [...new Map(reads.map((read) => [read.announcementId, read])).values()].sort(
    (a, b) => (a.announcementId < b.announcementId ? -1 : 1),
  );

async function count(trx: Database, reads: Read[], change: 1 | -1) {
  for (const read of inOrder(reads)) await addToCount(trx, { ...read, change });
}

/** Passes over posts that were read before, the person's own, and other communities'. */
export async function recordReads(
  trx: Database,
  { userId, communityId }: { userId: string; communityId: string },
  { ids, positions }: { ids: string[]; positions: number[] },
): Promise<void> {
  const posts = trx
    .selectFrom("announcements")
    .select(["id as announcementId", edition.as("edition")])
    .where(lastWriter, "!=", userId);
  const byPosition = posts
    .where("communityId", "=", communityId)
    .where("position", "in", positions);
  const byId = posts
    .where("id", "in", ids)
    // Hidden from the planner, which would otherwise walk the community's whole feed.
    .where(sql`"communityId" || ''`, "=", communityId);
  const reads = inOrder([
    ...(positions.length > 0 ? await byPosition.execute() : []),
    ...(ids.length > 0 ? await byId.execute() : []),
  ]);
  if (reads.length === 0) return;
  const added = await trx
    .insertInto("announcementReads")
    .values(reads.map((read) => ({ ...read, userId })))
    .onConflict((conflict) =>
      conflict
        .columns(["announcementId", "userId"])
        .doUpdateSet((eb) => ({ edition: eb.ref("excluded.edition") }))
        .whereRef("announcementReads.edition", "<", "excluded.edition"),
    )
    .returning(["announcementId", "edition"])
    .execute();
  await count(trx, added, 1);
}

export async function forgetReads(
  trx: Database,
  userId: string,
): Promise<void> {
  const removed = await trx
    .deleteFrom("announcementReads")
    .where("userId", "=", userId)
    .returning(["announcementId", "edition"])
    .execute();
  await count(trx, removed, -1);
}
