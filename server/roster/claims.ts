import type { User } from "@/core/accounts/user";
import type { Application } from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import { chooseOffer, claimRefusal, wouldReplace } from "@/core/roster/claim";
import { adoptName, lockUser } from "../accounts/users";
import { moveAnswers } from "../announcements/moveAnswers";
import { revokeCards } from "../cards/revoke";
import { requireOtherAdmin } from "../communities/access";
import { writeHistory } from "../communities/history";
import { updateMembership } from "../communities/membershipWrites";
import { giveEntry } from "../communities/merge";
import { reholdPictures } from "../communities/pictures";
import type { CommunityRow, MembershipRow } from "../communities/tables";
import type { Database } from "../database/types";
import { findOffers, findOwn } from "./offers";

/** Takes a membership from its account, which loses its cards and any role, for another to claim. */
async function release(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
  toUserId: string,
  now: number,
): Promise<MembershipRow> {
  await requireOtherAdmin(trx, community, membership);
  await trx
    .deleteFrom("claims")
    .where("membershipId", "=", membership.id)
    .execute();
  // History finds an actor's name through their account.
  await trx
    .updateTable("communityHistory")
    .set({ actorId: toUserId })
    .where("actorId", "=", membership.userId)
    .where("communityId", "=", community.id)
    .execute();
  const changes = { userId: null, role: "member" } as const;
  const entry = await updateMembership(trx, membership, changes, now);
  await revokeCards(trx, { membershipIds: [membership.id] }, now);
  return entry;
}

interface ClaimOptions {
  /** Null for a claim by e-mail. */
  codeHash: string | null;
  /** The person has agreed to give up the number that they have. */
  confirm?: boolean;
  now: number;
}

/** Gives a person an unclaimed entry, or moves another account's membership to them. Needs the lock. */
export async function claimEntry(
  trx: Database,
  community: CommunityRow,
  found: MembershipRow,
  person: Pick<User, "id" | "email" | "displayName">,
  { codeHash, confirm, now }: ClaimOptions,
): Promise<MembershipRow> {
  const own = await findOwn(trx, community.id, person.id);
  const refusal = claimRefusal(own, codeHash ? "code" : "email");
  const params = { name: own?.name ?? "", memberNo: own?.memberNo ?? "" };
  if (refusal) throw new Problem(refusal, params);
  if (wouldReplace(own) && !confirm)
    throw new Problem("claimNeedsConfirming", params);

  await trx
    .deleteFrom("claimCodes")
    .where("membershipId", "=", found.id)
    .execute();
  const moved = found.userId !== null;
  const entry = moved
    ? await release(trx, community, found, person.id, now)
    : found;
  const membership = await giveEntry(trx, entry, person, { codeHash, now });
  // The old account uploaded the pictures, and may be deleted.
  if (moved) await reholdPictures(trx, community, [membership]);
  if (found.userId)
    await moveAnswers(trx, community.id, found.userId, person.id);
  await adoptName(trx, person.id, membership.name);
  await writeHistory(
    trx,
    {
      communityId: community.id,
      actorId: person.id,
      action: moved ? "move" : "claim",
      membershipId: membership.id,
    },
    now,
  );
  return membership;
}

/** Claims the entry that carries a joining person's address, if there is one that they may have. */
export async function claimOnJoin(
  trx: Database,
  community: CommunityRow,
  userId: string,
  now: number,
  application: Application,
): Promise<MembershipRow | undefined> {
  const offers = await findOffers(trx, community.id, userId);
  if (offers.length === 0) return undefined;
  const own = await findOwn(trx, community.id, userId);
  if (claimRefusal(own, "email") || wouldReplace(own)) return undefined;
  const entry = chooseOffer(offers, application);
  if (!entry) throw new Problem("claimChooseEntry");
  const person = await lockUser(trx, userId);
  return claimEntry(trx, community, entry, person, { codeHash: null, now });
}
