import { randomUUID } from "node:crypto";
import { numberKey } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import { afterUndo, type ClaimSnapshot } from "@/core/roster/claim";
import { requireOtherAdmin } from "../communities/access";
import { updateMembership } from "../communities/membershipWrites";
import { writeHistory } from "../communities/history";
import { searchColumns } from "../communities/search";
import type { CommunityRow, MembershipRow } from "../communities/tables";
import type { Database } from "../database/types";
import { findClaim, refuseOffer } from "./claims";

/**
 * Makes the imported entry anew and answers with it. The claimer keeps the row, with their
 * pictures, answers and history, but not the entry's number or details. Needs the lock.
 */
export async function undoClaimOf(
  trx: Database,
  community: CommunityRow,
  holder: MembershipRow,
  actorId: string,
  now: number,
): Promise<MembershipRow> {
  const claim = await findClaim(trx, holder.id);
  if (!claim || !holder.userId) throw new Problem("notClaimed");
  const communityId = community.id;
  const { entry, own } = afterUndo(
    JSON.parse(claim.snapshot) as ClaimSnapshot,
    holder,
  );

  const stays = own.status === "active";
  if (!stays) await requireOtherAdmin(trx, community, holder);
  await updateMembership(
    trx,
    holder,
    { ...own, role: stays ? holder.role : "member", renewal: null },
    now,
  );
  await trx
    .deleteFrom("claims")
    .where("membershipId", "=", holder.id)
    .execute();

  const at = new Date(now).toISOString();
  const restored = await trx
    .insertInto("memberships")
    .values({
      ...entry,
      ...searchColumns(entry),
      id: randomUUID(),
      communityId,
      email: claim.importedEmail,
      createdAt: at,
      updatedAt: at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx
    .updateTable("memberNumbers")
    .set({ membershipId: restored.id })
    .where("communityId", "=", communityId)
    .where("numberKey", "=", numberKey(entry.memberNo ?? ""))
    .execute();
  await refuseOffer(trx, restored.id, holder.userId);
  await writeHistory(
    trx,
    { communityId, actorId, action: "undo-claim", membershipId: restored.id },
    now,
  );
  return restored;
}
