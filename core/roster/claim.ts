import { isShorter, type StoredStatus } from "@/core/communities/status";
import type { ProblemCode } from "@/core/problems";

/** The part of a membership that a claim moves. */
export interface ClaimedValues {
  status: StoredStatus;
  memberNo: string | null;
  validUntil: string | null;
  name: string;
  phone: string | null;
  plate: string | null;
}

export const claimedValuesOf = (row: ClaimedValues): ClaimedValues => ({
  status: row.status,
  memberNo: row.memberNo,
  validUntil: row.validUntil,
  name: row.name,
  phone: row.phone,
  plate: row.plate,
});

/** The imported entry, and the claimer's own membership, as they were before the claim. */
export interface ClaimSnapshot {
  entry: ClaimedValues;
  own: ClaimedValues;
}

export const isClaimable = (entry: {
  userId: string | null;
  status: string;
}): boolean =>
  entry.userId === null && ["active", "expired"].includes(entry.status);

/**
 * Why a person with this membership of their own may not claim an entry. A code is an admin's
 * fresh consent, so it can bring back someone who was removed; an address in a list cannot.
 */
export function claimRefusal(
  own: { status: StoredStatus; hasClaim: boolean } | undefined,
  by: "email" | "code",
): ProblemCode | undefined {
  if (!own) return undefined;
  if (own.status === "banned" || own.status === "suspended")
    return "claimBarred";
  if (own.status === "removed" && by === "email") return "claimBarred";
  return own.hasClaim ? "claimedAnother" : undefined;
}

/** The roster's details win, so that importing it again changes nothing. So does the longer validity. */
export function afterClaim({ entry, own }: ClaimSnapshot): ClaimedValues {
  const joined = own.status === "active";
  return {
    ...entry,
    phone: entry.phone ?? own.phone,
    plate: entry.plate ?? own.plate,
    validUntil:
      joined && isShorter(entry.validUntil, own.validUntil)
        ? own.validUntil
        : entry.validUntil,
  };
}

/** Parts the two again. What has happened to the person since, such as a ban, stays with them. */
export function afterUndo(
  { entry, own }: ClaimSnapshot,
  current: ClaimedValues,
): ClaimSnapshot {
  const joined = own.status === "active";
  const needsNumber = current.status === "suspended" && !joined;
  return {
    // A renewal since the claim was the entry's, unless the person had a term of their own.
    entry: joined ? entry : { ...entry, validUntil: current.validUntil },
    own: {
      ...own,
      status:
        current.status === "active"
          ? own.status
          : needsNumber
            ? "removed"
            : current.status,
    },
  };
}
