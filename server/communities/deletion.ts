import { namesCommunity } from "@/core/communities/community";
import { Problem } from "@/core/problems";
import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import { lockAsAdmin } from "./access";
import { deleteLogo, deleteMemberPictures } from "./pictures";

export async function dissolveCommunity(
  context: Context,
  communityId: string,
  userId: string,
  confirmation: string,
): Promise<void> {
  const memberships = await context.db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, userId);
    if (!namesCommunity(confirmation, community.name))
      throw new Problem("confirmationMismatch", { field: "confirm" });

    const people = await trx
      .selectFrom("memberships")
      .select(["id", "userId"])
      .where("communityId", "=", communityId)
      .execute();
    await revokeCards(trx, { communityId }, context.now());
    for (const feature of context.features)
      await feature.eraseCommunity?.(trx, communityId, context);
    await deleteLogo(trx, communityId);
    await deleteMemberPictures(
      trx,
      people.map(({ id }) => id),
    );
    // At once, or each membership's cascade would look its own rows up.
    await trx
      .deleteFrom("communityHistory")
      .where("communityId", "=", communityId)
      .execute();
    await trx.deleteFrom("communities").where("id", "=", communityId).execute();
    return people;
  });
  // By name, since nobody is a member any more.
  context.bus.publish({
    audience: {
      users: memberships.flatMap((membership) => membership.userId ?? []),
    },
    event: { type: "community.updated", communityId },
  });
}
