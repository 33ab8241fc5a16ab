import { sql } from "kysely";
import { EVERY_CARD, holderOf } from "@/core/cards/serial";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import type { CardsTables } from "./tables";

type Revocation = CardsTables["cardRevocations"];

export type CardTarget =
  | { membershipIds: string[] }
  | { communityId: string }
  | { sessionIds: string[] };

async function record(trx: Database, revocations: Revocation[]) {
  if (revocations.length === 0) return;
  // PostgreSQL refuses to upsert one key twice in a statement, so keep the latest of each.
  const latest = new Map(
    revocations
      .toSorted((a, b) => a.upTo - b.upTo)
      .map((row) => [row.communityId + row.prefix, row]),
  );
  await trx
    .insertInto("cardRevocations")
    .values([...latest.values()])
    .onConflict((conflict) =>
      conflict.columns(["communityId", "prefix"]).doUpdateSet({
        upTo: sql`case when excluded."upTo" > "cardRevocations"."upTo"
          then excluded."upTo" else "cardRevocations"."upTo" end`,
      }),
    )
    .execute();
}

const withdraw = (
  trx: Database,
  column: "membershipId" | "communityId" | "sessionId",
  ids: string[],
) =>
  trx
    .deleteFrom("cards")
    .where(column, "in", ids)
    .returning(["communityId", "membershipId", "serial", "issuedAt"])
    .execute();

async function revokeCommunity(trx: Database, id: string, second: number) {
  const cards = await withdraw(trx, "communityId", [id]);
  const narrower = await trx
    .deleteFrom("cardRevocations")
    .where("communityId", "=", id)
    .returning("upTo")
    .execute();
  const upTo = [
    ...cards.map((card) => card.issuedAt),
    ...narrower.map((revocation) => revocation.upTo),
  ].reduce((a, b) => Math.max(a, b), second);
  await record(trx, [{ communityId: id, prefix: EVERY_CARD, upTo }]);
}

async function revokeMemberships(trx: Database, ids: string[], second: number) {
  const cards = await withdraw(trx, "membershipId", ids);
  const memberships = await trx
    .selectFrom("memberships")
    .select(["id as membershipId", "communityId"])
    .where("id", "in", ids)
    .execute();
  await record(
    trx,
    [...memberships.map((row) => ({ ...row, issuedAt: second })), ...cards].map(
      ({ communityId, membershipId, issuedAt }) => ({
        communityId,
        prefix: holderOf(membershipId),
        upTo: Math.max(second, issuedAt),
      }),
    ),
  );
}

async function revokeSessions(trx: Database, ids: string[], second: number) {
  const cards = await withdraw(trx, "sessionId", ids);
  await record(
    trx,
    cards.map(({ communityId, serial, issuedAt }) => ({
      communityId,
      prefix: serial,
      upTo: Math.max(second, issuedAt),
    })),
  );
}

/**
 * Voids every card issued so far to the target. Call it in the transaction that makes the
 * cards say too much, after updating a membership's row and before deleting it.
 */
export async function revokeCards(
  trx: Database,
  target: CardTarget,
  now: number,
): Promise<void> {
  const second = Math.floor(now / 1000);
  if ("communityId" in target) {
    return revokeCommunity(trx, target.communityId, second);
  }
  const [ids, revoke] =
    "membershipIds" in target
      ? [target.membershipIds, revokeMemberships]
      : [target.sessionIds, revokeSessions];
  for (const batch of batches(ids)) await revoke(trx, batch, second);
}
