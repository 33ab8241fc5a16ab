import { isAdmitted } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import { lockMembership } from "../communities/access";
import { publishMemberships } from "../communities/events";
import { writeHistory } from "../communities/history";
import type { Context } from "../context";
import type { Caller } from "../http/serve";
import { cardHoldersOf } from "./holders";
import { revokeCards } from "./revoke";

/**
 * The lost phone is still signed in and would simply fetch the new card. So only the device
 * that asks, and those that sign in afterwards, get one.
 */
export async function reissue(
  { db, bus, now }: Context,
  caller: Caller,
  membershipId: string,
): Promise<void> {
  const member = await db.transaction().execute(async (trx) => {
    const { membership } = await lockMembership(
      trx,
      membershipId,
      caller.userId,
      "either",
    );
    const own = await cardHoldersOf(trx, caller)
      .where("memberships.id", "=", membershipId)
      .executeTakeFirst();
    if (own && !isAdmitted(own)) throw new Problem("membersOnly");
    if (own?.signedInBeforeReissue) {
      throw new Problem("cardReissuedElsewhere");
    }

    const at = now();
    const values = { at, trustedSessionId: own ? caller.sessionId : null };
    await trx
      .insertInto("cardReissues")
      .values({ membershipId, ...values })
      .onConflict((key) => key.column("membershipId").doUpdateSet(values))
      .execute();
    await revokeCards(trx, { membershipIds: [membershipId] }, at);
    await writeHistory(
      trx,
      {
        communityId: membership.communityId,
        actorId: caller.userId,
        action: "reissue-card",
        membershipId,
      },
      at,
    );
    return membership;
  });
  publishMemberships(bus, member.communityId, [member]);
}
