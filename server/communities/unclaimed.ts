import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Membership } from "@/core/communities/membership";
import { inClubFormat } from "@/core/communities/numbers";
import type { NewMember } from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { lockAsAdmin } from "./access";
import { grantTerm } from "./applications";
import { applyEdit } from "./edits";
import { publishMemberships } from "./events";
import { writeHistory } from "./history";
import { insertBlank, updateMembership } from "./membershipWrites";
import { deleteMemberPictures } from "./pictures";
import { membershipView } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

async function insertEntry(
  trx: Database,
  community: CommunityRow,
  actorId: string,
  { id = randomUUID(), name, memberNo, validUntil }: NewMember,
  now: number,
): Promise<MembershipRow> {
  const communityId = community.id;
  const blank = await insertBlank(trx, { id, communityId, name }, now);
  const given = { memberNo, validUntil };
  const term = await grantTerm(trx, community, blank, given, now);
  await writeHistory(
    trx,
    {
      communityId,
      membershipId: id,
      actorId,
      action: "add",
      details: term,
    },
    now,
  );
  return updateMembership(trx, blank, { ...term, status: "active" }, now);
}

/** Adds a member who has no account yet. Sending the same `id` again corrects that entry. */
export async function addMember(
  { db, bus, now }: Context,
  communityId: string,
  actorId: string,
  { id = randomUUID(), ...typed }: NewMember,
): Promise<Membership> {
  const { community, after } = await db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, actorId);
    const member = typed.memberNo
      ? { ...typed, memberNo: inClubFormat(community, typed.memberNo) }
      : typed;
    const earlier = await trx
      .selectFrom("memberships")
      .selectAll()
      .where("id", "=", id.toLowerCase())
      .executeTakeFirst();
    if (earlier && (earlier.communityId !== communityId || earlier.userId))
      throw new Problem("invalid", { field: "id" });
    const entry =
      earlier ??
      (await insertEntry(
        trx,
        community,
        actorId,
        { ...member, id: id.toLowerCase() },
        now(),
      ));
    const editor = { userId: actorId, as: "admin" } as const;
    return {
      community,
      ...(await applyEdit(trx, community, entry, editor, member, now())),
    };
  });
  publishMemberships(bus, communityId, [after]);
  return membershipView(community, now(), "admin")(after);
}

const ROWS_A_TURN = 250;

/** Deletes those of these entries that nobody has claimed, which frees their numbers. */
export async function deleteUnclaimed(
  { db, bus, now }: Context,
  communityId: string,
  actorId: string,
  ids: string[],
): Promise<{ deleted: number; kept: number }> {
  const deleted: Pick<MembershipRow, "id" | "userId">[] = [];
  let kept = 0;
  await db.transaction().execute(async (trx) => {
    await lockAsAdmin(trx, communityId, actorId);
    for (const batch of batches([...new Set(ids)], ROWS_A_TURN)) {
      const rows = await trx
        .selectFrom("memberships")
        .select(["id", "userId", "communityId"])
        .where("id", "in", batch)
        .execute();
      const found = rows.filter((row) => row.communityId === communityId);
      const unclaimed = found.filter(({ userId }) => userId === null);
      kept += found.length - unclaimed.length;
      if (unclaimed.length === 0) continue;
      const going = unclaimed.map(({ id }) => id);
      await deleteMemberPictures(trx, going);
      await trx.deleteFrom("memberships").where("id", "in", going).execute();
      deleted.push(...unclaimed);
      await nextTurn();
    }
    const details = { count: deleted.length };
    if (deleted.length > 0)
      await writeHistory(
        trx,
        { communityId, actorId, action: "delete-entries", details },
        now(),
      );
  });
  publishMemberships(bus, communityId, deleted);
  return { deleted: deleted.length, kept };
}
