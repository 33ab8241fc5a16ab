import { sql } from "kysely";
import type { Database } from "../../database/types";

/** The second up to which a member's printed cards are void, in a query that has `memberships`. */
export const lastVoided = sql<
  number | null
>`(select max("voidedAt") from "printedCards"
  where "printedCards"."membershipId" = "memberships"."id")`.as("lastVoided");

export interface PrintedCard {
  printedFor: string;
  printedAt: number;
}

interface PrintedState {
  lastVoided: number;
  /** The newest card that is not void. */
  card?: PrintedCard;
}

export async function printedStatesOf(
  db: Database,
  membershipIds: string[],
): Promise<(membershipId: string) => PrintedState> {
  const rows = await db
    .selectFrom("printedCards")
    .selectAll()
    .where("membershipId", "in", membershipIds)
    .orderBy("printedAt", "desc")
    .execute();
  return (membershipId) => {
    const own = rows.filter((row) => row.membershipId === membershipId);
    const lastVoided = Math.max(0, ...own.map((row) => row.voidedAt ?? 0));
    return { lastVoided, card: own.find((row) => row.printedAt > lastVoided) };
  };
}

/** Each member's present card, or a new one where there is none. Needs the community's lock. */
export async function withPrintedCards<Member extends { id: string }>(
  trx: Database,
  members: Member[],
  now: number,
): Promise<(Member & PrintedCard)[]> {
  const stateOf = await printedStatesOf(
    trx,
    members.map(({ id }) => id),
  );
  const printed = members.map((member) => {
    const { card, lastVoided } = stateOf(member.id);
    return {
      ...member,
      printedFor: card?.printedFor ?? member.id,
      printedAt:
        card?.printedAt ?? Math.max(Math.floor(now / 1000), lastVoided + 1),
    };
  });
  await trx
    .insertInto("printedCards")
    .values(
      printed.map(({ id, printedFor, printedAt }) => ({
        membershipId: id,
        printedFor,
        printedAt,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return printed;
}

/** Also voids cards of which a restored server has no record. Needs the community's lock. */
export async function voidPrintedCards(
  trx: Database,
  membershipId: string,
  now: number,
): Promise<void> {
  for (const { printedAt } of await withPrintedCards(
    trx,
    [{ id: membershipId }],
    now,
  )) {
    await trx
      .updateTable("printedCards")
      .set({ voidedAt: Math.max(Math.floor(now / 1000), printedAt) })
      // Each card, since undoing a merge parts them again.
      .where("membershipId", "=", membershipId)
      .where("voidedAt", "is", null)
      .execute();
  }
}
