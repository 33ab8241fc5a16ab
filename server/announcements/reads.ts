import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";

const addToCount = prepared((db, post: { id: string; change: number }) =>
  db
    .updateTable("announcements")
    .set((eb) => ({ readCount: eb("readCount", "+", post.change) }))
    .where("id", "=", post.id),
);

/** One at a time and in one order, so that two readers cannot block each other. */
async function count(
  trx: Database,
  reads: { announcementId: string }[],
  change: 1 | -1,
): Promise<void> {
  for (const id of reads.map((read) => read.announcementId).sort())
    await addToCount(trx, { id, change });
}

/** Passes over posts that were read before, the person's own, and other communities'. */
export async function recordReads(
  trx: Database,
  { userId, communityId }: { userId: string; communityId: string },
  ids: string[],
): Promise<void> {
  const added = await trx
    .insertInto("announcementReads")
    .columns(["announcementId", "userId"])
    .expression((eb) =>
      eb
        .selectFrom("announcements")
        .select(["id", eb.cast(eb.val(userId), "text").as("userId")])
        .where("id", "in", ids)
        // Hidden from the planner, which would otherwise walk the community's whole feed.
        .where(sql`"communityId" || ''`, "=", communityId)
        .where(
          (post) => post.fn.coalesce("authorId", post.val("")),
          "!=",
          userId,
        )
        .orderBy("id"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning("announcementId")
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
    .returning("announcementId")
    .execute();
  await count(trx, removed, -1);
}
