import type { Database } from "../database/types";

/**
 * Call when a member passes from one row of `memberships` to another, while both exist, so that
 * their printed cards and their attendance follow them.
 */
export async function moveCardsAndCheckIns(
  trx: Database,
  fromId: string,
  toId: string,
): Promise<void> {
  if (fromId === toId) return;
  await trx
    .deleteFrom("checkIns")
    .where("membershipId", "=", fromId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("checkIns as same")
          .select("same.at")
          .where("same.membershipId", "=", toId)
          .whereRef("same.announcementId", "=", "checkIns.announcementId")
          .whereRef("same.at", "=", "checkIns.at"),
      ),
    )
    .execute();
  for (const table of [
    "checkIns",
    "printedCards",
    "mergedMemberships",
  ] as const) {
    await trx
      .updateTable(table)
      .set({ membershipId: toId })
      .where("membershipId", "=", fromId)
      .execute();
  }
  await trx
    .insertInto("mergedMemberships")
    .values({ formerId: fromId, membershipId: toId })
    .onConflict((conflict) =>
      conflict.column("formerId").doUpdateSet({ membershipId: toId }),
    )
    .execute();
}

/** What a membership had before a merge. Small enough to keep with the merge's record. */
export interface HeldCardsAndCheckIns {
  /** In seconds. */
  takenAt: number;
  cards: { printedFor: string; printedAt: number }[];
  checkIns: { announcementId: string; at: number }[];
}

export const cardsAndCheckInsOf = async (
  trx: Database,
  membershipId: string,
  now: number,
): Promise<HeldCardsAndCheckIns> => ({
  takenAt: Math.floor(now / 1000),
  cards: await trx
    .selectFrom("printedCards")
    .select(["printedFor", "printedAt"])
    .where("membershipId", "=", membershipId)
    .execute(),
  checkIns: await trx
    .selectFrom("checkIns")
    .select(["announcementId", "at"])
    .where("membershipId", "=", membershipId)
    .execute(),
});

/**
 * Undoes a merge: the entry gets back what it had, and the cards printed since, which show its number.
 * Without `held`, it had nothing. Call while both rows exist.
 */
export async function returnCardsAndCheckIns(
  trx: Database,
  holderId: string,
  entryId: string,
  held: HeldCardsAndCheckIns = { takenAt: 0, cards: [], checkIns: [] },
): Promise<void> {
  await trx
    .updateTable("printedCards")
    .set({ membershipId: entryId })
    .where("membershipId", "=", holderId)
    .where((eb) =>
      eb.or([
        eb("printedAt", ">=", held.takenAt),
        ...held.cards.map((card) => eb.and(card)),
      ]),
    )
    .execute();
  for (const checkIn of held.checkIns) {
    await trx
      .updateTable("checkIns")
      .set({ membershipId: entryId })
      .where((eb) => eb.and({ ...checkIn, membershipId: holderId }))
      .execute();
  }
  await trx
    .deleteFrom("mergedMemberships")
    .where("formerId", "=", entryId)
    .execute();
}
