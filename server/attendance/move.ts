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
