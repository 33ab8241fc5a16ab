import { askedFields } from "@/core/communities/clubFields";
import { mapDetails, OWN_DETAIL_KEYS } from "@/core/communities/details";
import { proofAsked, type DuesPurpose } from "@/core/communities/dues";
import { grantedUntil } from "@/core/communities/term";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";
import { todayIn } from "./access";
import { erasePictures, holdProof, keepProofs } from "./approvalPictures";
import { requireNotBanned } from "./bans";
import { writeHistory } from "./history";
import { findMatches } from "./matches";
import { updateMembership } from "./membershipWrites";
import { allocateNumber, requireFreeNumber } from "./numbers";
import { fieldValuesOf, storedFieldsOf, toSettings } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

/** The number and the last valid day of someone who is admitted without an admin: a founder, or in an open community. */
export async function grantTerm(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
  { memberNo }: { memberNo?: string },
  now: number,
): Promise<{ memberNo: string; validUntil: string | null }> {
  if (memberNo)
    await requireFreeNumber(trx, community.id, membership.id, memberNo);
  return {
    memberNo:
      memberNo ??
      membership.memberNo ??
      (await allocateNumber(trx, community.id)),
    validUntil: grantedUntil(membership, community, todayIn(community, now)),
  };
}

/** Holds the picture of a transfer for the admins, and answers with the value of `proofUrl`. */
export async function takeProof(
  trx: Database,
  community: CommunityRow,
  { id, userId, statedMemberNo }: MembershipRow,
  purpose: DuesPurpose,
  given: string | null = null,
): Promise<string | null> {
  const asked = proofAsked(toSettings(community).dues, purpose, statedMemberNo);
  if (asked === "required" && !given)
    throw new Problem("proofRequired", { field: "proofUrl" });
  if (given && userId) await holdProof(trx, id, given, userId);
  return given;
}

/**
 * Whether an open community must leave this applicant to its admins. A stated number always
 * waits, right or wrong, so that trying numbers tells nobody which are in use.
 */
async function mayBeOnRoster(
  trx: Database,
  community: CommunityRow,
  applicant: MembershipRow,
  now: number,
) {
  if (applicant.memberNo) return false;
  if (applicant.statedMemberNo) return true;
  const matched = (await findMatches(trx, community, [applicant], now)).get(
    applicant.id,
  );
  return !!matched?.matches.length || !!matched?.duplicateOf;
}

/** Takes in an application that has just been saved as pending: it stays in the queue, or an open community admits it. */
export async function receiveApplication(
  trx: Database,
  community: CommunityRow,
  applicant: MembershipRow,
  givenProof: string | null | undefined,
  now: number,
): Promise<MembershipRow> {
  const address = await requireNotBanned(
    trx,
    community.id,
    applicant.email ?? "",
  );
  const proofUrl = await takeProof(
    trx,
    community,
    applicant,
    "join",
    givenProof,
  );
  const entry = {
    communityId: community.id,
    membershipId: applicant.id,
    actorId: applicant.userId,
  };
  const waits =
    community.joinMode !== "open" ||
    applicant.needsApproval ||
    address.needsApproval ||
    (await mayBeOnRoster(trx, community, applicant, now));
  if (waits) {
    await writeHistory(trx, { ...entry, action: "apply" }, now);
    return proofUrl
      ? updateMembership(trx, applicant, { proofUrl }, now)
      : applicant;
  }
  const term = await grantTerm(trx, community, applicant, {}, now);
  await keepProofs(trx, [{ id: applicant.id, proofUrl }]);
  await writeHistory(
    trx,
    {
      ...entry,
      action: "join",
      details: { ...term, proofUrl: proofUrl ?? undefined },
    },
    now,
  );
  return updateMembership(trx, applicant, { ...term, status: "active" }, now);
}

/** Deletes the pictures of a request that is being withdrawn, and answers with the columns to clear. */
export async function eraseApplication(
  trx: Database,
  community: CommunityRow,
  row: MembershipRow,
): Promise<Partial<MembershipRow>> {
  if (row.status !== "pending") {
    await erasePictures(trx, row.id, [row.proofUrl]);
    return {};
  }
  const values = fieldValuesOf(row);
  const asked = askedFields(storedFieldsOf(community));
  const pictures = asked
    .filter(({ kind }) => kind === "photo")
    .map(({ id }) => values[id]);
  await erasePictures(trx, row.id, [row.proofUrl, row.photoUrl, ...pictures]);
  for (const { id } of asked) delete values[id];
  return {
    // The club keeps a former member's contact details, as it did before they applied.
    ...(!row.memberNo && mapDetails(OWN_DETAIL_KEYS, () => null)),
    photoUrl: null,
    statedMemberNo: null,
    answers: JSON.stringify(values),
  };
}
