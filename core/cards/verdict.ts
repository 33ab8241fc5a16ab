import { keyIdOf, type Code } from "./format";
import type { Verdict } from "./schemas";
import {
  isInGap,
  revokedUpTo,
  serialOf,
  type RestoreGap,
  type Revocations,
} from "./serial";
import { CODE_TOLERANCE_MS, hasExpired } from "./validity";

/** What a checker knows. */
export interface VerificationData {
  keys: string[];
  revocations: Revocations;
  restoreGaps?: RestoreGap[];
  /** When a phone last fetched these. Null on the server, whose knowledge is current. */
  asOf: string | null;
}

export interface Checker {
  /** Null on a phone that has never synced. */
  trust: VerificationData | null;
  /** Left out where any community's card will do, as on the check page. */
  communityId?: string;
  now: number;
}

/** The one judge of a scanned code: on a phone, on the server and for the check page. */
export function judge(
  code: Code | null,
  { trust, communityId, now }: Checker,
): Verdict {
  if (!code) return { kind: "notACard" };
  if (!trust) return { kind: "mustSync" };

  const { claims } = code;
  const key = trust.keys.find((key) => keyIdOf(key) === claims.keyId);
  if (!key) return { kind: trust.asOf === null ? "notACard" : "mustSync" };
  if (!code.isAuthentic(key)) return { kind: "notACard" };
  if (communityId !== undefined && claims.communityId !== communityId) {
    return { kind: "otherCommunity" };
  }
  // Before anything that names the person: an old screenshot must tell nothing.
  if (Math.abs(now - code.shownAt) > CODE_TOLERANCE_MS)
    return { kind: "stale" };

  const { name, memberNo, validUntil } = claims;
  const member = { name, memberNo, validUntil };
  const serial = serialOf(claims.holder, claims.deviceKey);
  if (
    claims.issuedAt <= revokedUpTo(trust.revocations, serial) ||
    trust.restoreGaps?.some((gap) => isInGap(gap, serial, claims.issuedAt))
  ) {
    return { kind: "revoked", member };
  }
  if (hasExpired(claims, now)) return { kind: "expired", member };
  return trust.asOf === null
    ? { kind: "valid", member }
    : { kind: "validAsOf", member, asOf: trust.asOf };
}
