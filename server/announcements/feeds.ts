import type { Database } from "../database/types";

export interface FeedUpdate {
  lastPosition: number;
  /** Before and after. */
  revisions: [number, number];
}

/** Marks a community's feed as changed, and takes `added` new positions. */
export async function touchFeed(
  trx: Database,
  communityId: string,
  added: 0 | 1,
  now: number,
): Promise<FeedUpdate> {
  const { lastPosition, revision: before } = await trx
    .insertInto("boards")
    .values({ communityId, lastPosition: added, revision: 0 })
    .onConflict((conflict) =>
      conflict.column("communityId").doUpdateSet((eb) => ({
        lastPosition: eb("boards.lastPosition", "+", added),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  // A time, not a count: after a restore, a count would reach a value that devices have seen.
  const revision = Math.max(now, before + 1);
  await trx
    .updateTable("boards")
    .set({ revision })
    .where("communityId", "=", communityId)
    .execute();
  return { lastPosition, revisions: [before, revision] };
}
