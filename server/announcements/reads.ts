import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { lastWriter } from "./view";

const addToCount = prepared((db, post: { id: string; change: number }) =>
  db
    .updateTable("announcements")
    .set((eb) => ({ readCount: eb("readCount", "+", post.change) }))
    .where("id", "=", post.id)
    .returning(["id", "position"]),
);

/** One at a time and in one order, so that two readers cannot block each other. */
async function count(
  trx: Database,
  reads: { announcementId: string }[],
  change: 1 | -1,
) {
  const posts = [];
  for (const id of reads.map((read) => read.announcementId).sort())
    posts.push(...(await addToCount(trx, { id, change })));
  return posts;
}

/** Passes over posts that were read before, the person's own, and other communities'. */
export async function recordReads(
  trx: Database,
  { userId, communityId }: { userId: string; communityId: string },
  read: { ids: string[]; positions: number[] },
): Promise<void> {
  const placed =
    read.positions.length === 0
      ? []
      : await trx
          .selectFrom("announcements")
          .select("id")
          .where("communityId", "=", communityId)
          .where("position", "in", read.positions)
          .execute();
  const ids = [...read.ids, ...placed.map(({ id }) => id)];
  if (ids.length === 0) return;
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
        .where(lastWriter, "!=", userId)
        .orderBy("id"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning("announcementId")
    .execute();
  // Counting waits for a change that is being committed, and so finds it out.
  for (const { id, position } of await count(trx, added, 1))
    if (!read.ids.includes(id) && !read.positions.includes(position))
      await forgetReads(trx, userId, id);
}

/** All of a person's reads, or that of one post. */
export async function forgetReads(
  trx: Database,
  userId: string,
  postId?: string,
): Promise<void> {
  const removed = await trx
    .deleteFrom("announcementReads")
    .where((eb) => eb.and({ userId, announcementId: postId }))
    .returning("announcementId")
    .execute();
  await count(trx, removed, -1);
}
