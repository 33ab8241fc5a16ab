import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { findMembership, lockCommunitiesOf, requireOtherAdmin } from "./access";
import { keepBan } from "./bans";
import { publishMemberships } from "./events";
import { detachHistory, writeHistoryEntries } from "./history";
import { deleteMemberPictures } from "./pictures";

/** Takes a person out of every community. History and bans stay, without their name or address. */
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
    await detachHistory(trx, membership.id);
    if (membership.memberNo || membership.status === "banned") {
      const details = {
        accountDeleted: true,
        memberNo: membership.memberNo ?? undefined,
      };
      const entryId = await writeHistoryEntries(
        trx,
        community.id,
        [{ action: "delete-account", actorId: null, details }],
        now(),
      );
      await keepBan(trx, membership, entryId);
    }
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
