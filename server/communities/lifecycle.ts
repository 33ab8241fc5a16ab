import { randomUUID } from "node:crypto";
import { changesOf } from "@/core/communities/changes";
import {
  DEFAULT_SETTINGS,
  MAX_FOUNDED,
  type NewCommunity,
  type Settings,
} from "@/core/communities/community";
import { inClubFormat } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import { lockUser } from "../accounts/users";
import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import { lockAsAdmin } from "./access";
import { grantTerm } from "./actions";
import {
  changedFields,
  insertMembership,
  updateMembership,
} from "./membershipWrites";
import { writeHistory } from "./history";
import { holdLogo } from "./pictures";
import { newInviteCode, settingsColumns, toSettings } from "./rows";

/** Answers with the new community's id. */
export async function foundCommunity(
  { db, now }: Context,
  userId: string,
  { id: wanted = randomUUID(), memberNo, ...chosen }: NewCommunity,
): Promise<string> {
  // A card carries the id as bytes, so a second spelling of it would issue another club's cards.
  const id = wanted.toLowerCase();
  await db.transaction().execute(async (trx) => {
    const founder = await lockUser(trx, userId);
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
        ...settingsColumns({ ...DEFAULT_SETTINGS, ...chosen }),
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

export async function changeSettings(
  { db, bus, now }: Context,
  communityId: string,
  userId: string,
  changes: Partial<Settings>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, userId);
    const before = toSettings(community);
    const fields = changedFields(before, changes);
    if (fields.length === 0) return;

    const after = { ...before, ...changes };
    await trx
      .updateTable("communities")
      // Setting the id, even to itself, would make SQLite visit every row that points to it.
      .set(changesOf(community, settingsColumns(after)))
      .where("id", "=", communityId)
      .execute();
    await holdLogo(trx, communityId, after.logoUrl, userId);
    const turnedOff = before.cardEnabled && !after.cardEnabled;
    if (turnedOff || fields.includes("timeZone"))
      await revokeCards(trx, { communityId }, now());
    await writeHistory(
      trx,
      { communityId, actorId: userId, action: "settings", details: { fields } },
      now(),
    );
  });
  bus.publish({
    audience: { membersOf: communityId },
    event: { type: "community.updated", communityId },
  });
}
