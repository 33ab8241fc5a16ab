import type { RestoreGap } from "@/core/cards/serial";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";

/** A card that follows a revocation is dated after it, which can be a few seconds ahead of the clock. */
const MARGIN_SECONDS = 60;

/**
 * Call on a database that was just restored from a backup. It revokes the cards that were issued
 * since the backup, whose numbers the server will give out again. Earlier cards stay valid.
 */
export async function prepareRestoredCards(
  db: Database,
  now: number,
): Promise<void> {
  const until = Math.floor(now / 1000) + MARGIN_SECONDS;
  const communities = await db.selectFrom("communities").select("id").execute();
  for (const { id: communityId } of communities) {
    const cards = await db
      .selectFrom("cards")
      .select(["serial", "issuedAt"])
      .where("communityId", "=", communityId)
      .orderBy("issuedAt", "desc")
      .execute();
    const since = cards[0] ? cards[0].issuedAt - 2 * MARGIN_SECONDS : 0;
    const kept = cards
      .filter((card) => card.issuedAt >= since)
      .map((card) => [card.serial, card.issuedAt]);
    const gap = { since, kept: JSON.stringify(Object.fromEntries(kept)) };
    await db
      .insertInto("cardRestoreGaps")
      .values({ communityId, until, ...gap })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

const gapsOf = prepared((db, { communityId }: { communityId: string }) =>
  db
    .selectFrom("cardRestoreGaps")
    .select(["since", "until", "kept"])
    .where("communityId", "=", communityId)
    .orderBy("until"),
);

export async function restoreGapsOf(
  db: Database,
  communityId: string,
): Promise<RestoreGap[]> {
  const gaps = await gapsOf(db, { communityId });
  return gaps.map((gap) => ({ ...gap, kept: JSON.parse(gap.kept) }));
}
