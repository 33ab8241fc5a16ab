import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { findMembership, lockCommunitiesOf, requireOtherAdmin } from "./access";
import { publishMemberships } from "./events";
import { deleteMemberPictures } from "./pictures";

/** Takes a person out of every community. Their numbers stay taken. */
export async function closeAccount(
  trx: Database,
  userId: string,
  { bus, now }: Context,
): Promise<void> {
  for (const community of await lockCommunitiesOf(trx, userId)) {
    const membership = await findMembership(trx, community.id, userId);
    if (!membership) continue;
    await requireOtherAdmin(trx, community, membership);
    if (membership.memberNo)
      await revokeCards(trx, { membershipIds: [membership.id] }, now());
    await deleteMemberPictures(trx, [membership.id]);
    await trx
      .deleteFrom("memberships")
      .where("id", "=", membership.id)
      .execute();
    publishMemberships(bus, community.id, [
      { id: membership.id, userId: null },
    ]);
  }
}

export async function eraseAccount(
  trx: Database,
  userId: string,
  context: Context,
): Promise<void> {
  // A request that was under way when the account closed may have left an entry since.
  await closeAccount(trx, userId, context);
  await trx.deleteFrom("invitees").where("userId", "=", userId).execute();
  await trx
    .updateTable("communityHistory")
    .set({ actorId: null, requestId: null })
    .where("actorId", "=", userId)
    .execute();
  await trx
    .updateTable("communities")
    .set({ founderId: null })
    .where("founderId", "=", userId)
    .execute();
}
