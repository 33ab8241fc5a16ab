import { randomUUID } from "node:crypto";
import {
  DEFAULT_SETTINGS,
  MAX_FOUNDED,
  type NewCommunity,
} from "@/core/communities/community";
import { inClubFormat } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import { lockUser } from "../accounts/users";
import type { Context } from "../context";
import { grantTerm } from "./applications";
import { insertMembership, updateMembership } from "./membershipWrites";
import { writeHistory } from "./history";
import { holdLogo } from "./pictures";
import { newInviteCode, settingsColumns } from "./rows";
import { checkedSettings } from "./settings";

/** Answers with the new community's id. */
export async function foundCommunity(
  { db, now, config }: Context,
  userId: string,
  { id: wanted = randomUUID(), memberNo, ...chosen }: NewCommunity,
): Promise<string> {
  // A card carries the id as bytes, so a second spelling of it would issue another club's cards.
  const id = wanted.toLowerCase();
  await db.transaction().execute(async (trx) => {
    const founder = await lockUser(trx, userId);
    if (config.founders && !config.founders.includes(founder.email))
      throw new Problem("foundingNotAllowed");
    const founded = await trx
      .selectFrom("communities")
      .select("id")
      .where("founderId", "=", userId)
      .execute();
    if (founded.some((each) => each.id === id)) return;
    if (founded.length >= MAX_FOUNDED)
      throw new Problem("tooManyCommunities", { max: MAX_FOUNDED });

    const community = await trx
      .insertInto("communities")
      .values({
        ...settingsColumns(checkedSettings(DEFAULT_SETTINGS, chosen)),
        id,
        founderId: userId,
        inviteCode: newInviteCode(),
        createdAt: new Date(now()).toISOString(),
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!community) throw new Problem("invalid", { field: "id" });
    await holdLogo(trx, id, community.logoUrl, userId);

    const membership = await insertMembership(trx, id, founder, now());
    await updateMembership(
      trx,
      membership,
      {
        status: "active",
        role: "admin",
        ...(await grantTerm(
          trx,
          community,
          membership,
          { memberNo: memberNo && inClubFormat(community, memberNo) },
          now(),
        )),
        automaticNumber: Number(!memberNo),
        automaticDate: 1,
      },
      now(),
    );
    await writeHistory(
      trx,
      { communityId: id, actorId: userId, action: "create" },
      now(),
    );
  });
  return id;
}
