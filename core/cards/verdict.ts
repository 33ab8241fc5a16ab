import { isAdmitted, type Status } from "../communities/status";
import { verify } from "./ed25519";
import { keyIdOf, type Code, type PhoneCode, type PrintedCode } from "./layout";
import type { Verdict, VerdictMember } from "./schemas";
import {
  isInGap,
  revokedUpTo,
  serialOf,
  type RestoreGap,
  type Revocations,
} from "./serial";
import { CODE_TOLERANCE_MS, hasExpired } from "./validity";

/** What every checker knows. */
export interface VerificationData {
  keys: string[];
  revocations: Revocations;
  restoreGaps?: RestoreGap[];
  /** When a phone last fetched these. Null on the server, whose knowledge is current. */
  asOf: string | null;
}

/** The present state of the membership that a code names. */
export interface MemberRecord {
  member: VerdictMember;
  status: Status;
  utcOffsetHours: number;
  /** Cards printed up to this second are void. Infinity while the club accepts no printed cards. */
  printedVoidUpTo: number;
}

/** What the server, or an admin's offline roster, found for a code. */
export interface Lookup {
  record: MemberRecord | undefined;
  /** Null on the server. */
  asOf: string | null;
}

export interface Checker {
  /** Null on a phone that has never synced. */
  verificationData: VerificationData | null;
  /** Left out on a phone that keeps no roster. */
  lookup?: Lookup;
  /** Left out where any community's card will do, as on the check page. */
  communityId?: string;
  now: number;
}

/** Whether the lookup is newer than a card, and so would have found its member. */
const covers = (lookup: Lookup, issuedAt: number) =>
  lookup.asOf === null || (issuedAt + 1) * 1000 <= Date.parse(lookup.asOf);

const revoked = ({
  name,
  memberNo,
  validUntil,
  communityName,
}: VerdictMember): Verdict => ({
  kind: "revoked",
  member: { name, memberNo, validUntil, communityName },
});

function judgeMember(
  { member, status, utcOffsetHours }: Omit<MemberRecord, "printedVoidUpTo">,
  asOf: string | null,
  now: number,
): Verdict {
  if (!isAdmitted({ status })) return revoked(member);
  if (hasExpired({ ...member, utcOffsetHours }, now))
    return { kind: "expired", member };
  return asOf === null
    ? { kind: "valid", member }
    : { kind: "validAsOf", member, asOf };
}

function judgePhoneCode(
  { claims, shownAt }: PhoneCode,
  { revocations, restoreGaps = [], asOf }: VerificationData,
  { lookup, now }: Checker,
): Verdict {
  // Before anything that names the person: an old screenshot must tell nothing.
  if (Math.abs(now - shownAt) > CODE_TOLERANCE_MS) return { kind: "stale" };

  const { name, memberNo, validUntil, utcOffsetHours, issuedAt } = claims;
  const member = { name, memberNo, validUntil };
  const serial = serialOf(claims.holder, claims.deviceKey);
  if (
    issuedAt <= revokedUpTo(revocations, serial) ||
    restoreGaps.some((gap) => isInGap(gap, serial, issuedAt))
  ) {
    return revoked(member);
  }
  if (!lookup || !covers(lookup, issuedAt)) {
    const shown = { ...lookup?.record?.member, ...member };
    return judgeMember(
      { member: shown, status: "active", utcOffsetHours },
      asOf,
      now,
    );
  }
  if (lookup.record) return judgeMember(lookup.record, asOf, now);
  // The server has a record of every card that it issued and has not revoked.
  return asOf === null ? { kind: "notACard" } : revoked(member);
}

function judgePrintedCode(
  { claims }: PrintedCode,
  { lookup, now }: Checker,
): Verdict {
  if (!lookup) return { kind: "mustSync" };
  const { record, asOf } = lookup;
  if (!record)
    return { kind: covers(lookup, claims.printedAt) ? "revoked" : "mustSync" };
  return claims.printedAt <= record.printedVoidUpTo
    ? revoked(record.member)
    : judgeMember(record, asOf, now);
}

async function isAuthentic(code: Code, serverKey: string): Promise<boolean> {
  const [byServer, byDevice] = await Promise.all([
    verify(code.byServer, serverKey),
    code.printed || verify(code.byDevice, code.claims.deviceKey),
  ]);
  return byServer && byDevice;
}

/** The one judge of a scanned code: on a phone, on the server and for the check page. */
export async function judge(
  code: Code | null,
  checker: Checker,
): Promise<Verdict> {
  const { verificationData: data, communityId } = checker;
  if (!code) return { kind: "notACard" };
  if (!data) return { kind: "mustSync" };

  const key = data.keys.find((key) => keyIdOf(key) === code.claims.keyId);
  if (!key) return { kind: data.asOf === null ? "notACard" : "mustSync" };
  if (!(await isAuthentic(code, key))) return { kind: "notACard" };
  if (communityId !== undefined && code.claims.communityId !== communityId) {
    return { kind: "otherCommunity" };
  }
  return code.printed
    ? { ...judgePrintedCode(code, checker), printed: true }
    : judgePhoneCode(code, data, checker);
}
