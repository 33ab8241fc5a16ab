import { addDays } from "../dates";

export const STORED_STATUSES = [
  "pending",
  "active",
  "rejected",
  "withdrawn",
  "left",
  "suspended",
  "removed",
  "banned",
] as const;
export type StoredStatus = (typeof STORED_STATUSES)[number];

/** `expired` is never stored: it follows from the date, so it takes effect offline too. */
export const STATUSES = [...STORED_STATUSES, "expired"] as const;
export type Status = (typeof STATUSES)[number];

export const ROLES = ["member", "admin"] as const;
export type Role = (typeof ROLES)[number];

export interface MembershipState {
  status: Status;
  role: Role;
  validUntil: string | null;
}

type Dated = Pick<MembershipState, "status" | "validUntil">;

/** Admitted and not since gone or suspended, whatever the date. */
export const isAdmitted = ({
  status,
}: Pick<MembershipState, "status">): boolean =>
  status === "active" || status === "expired";

/** `today` is the date in the community's time zone: `dateInZone(now, timeZone)`. */
export function effectiveStatus(membership: Dated, today: string): Status {
  if (!isAdmitted(membership)) return membership.status;
  return membership.validUntil !== null && membership.validUntil < today
    ? "expired"
    : "active";
}

/** An admin's powers outlast their validity, so that the calendar cannot orphan a community. */
export const isAdmin = (
  membership: Pick<MembershipState, "status" | "role"> | null | undefined,
): boolean => membership?.role === "admin" && isAdmitted(membership);

/** Whether someone may read what is for members only. */
export const hasAccess = (
  membership: MembershipState | null | undefined,
  today: string,
): boolean =>
  !!membership &&
  (isAdmin(membership) || effectiveStatus(membership, today) === "active");

export const EXPIRING_DAYS = 30;

export const expiringUntil = (today: string): string =>
  addDays(today, EXPIRING_DAYS);

export const isExpiringSoon = (membership: Dated, today: string): boolean =>
  effectiveStatus(membership, today) === "active" &&
  membership.validUntil !== null &&
  membership.validUntil <= expiringUntil(today);

export const isShorter = (next: string | null, current: string | null) =>
  next !== null && (current === null || next < current);

type CardFace = Dated & { name: string; memberNo: string | null };

/** Whether a change must revoke the member's cards. */
export const outdatesCards = (before: CardFace, after: CardFace): boolean =>
  isAdmitted(before) &&
  (!isAdmitted(after) ||
    after.name !== before.name ||
    after.memberNo !== before.memberNo ||
    isShorter(after.validUntil, before.validUntil));
