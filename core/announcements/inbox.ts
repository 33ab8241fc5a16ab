import { isShorter, type MembershipState } from "../communities/status";
import { addDays, instantInZone, type TimeZone } from "../dates";
import type { Inbox, UnreadPost } from "./schemas";

/** The instant at which an active membership stops giving access, if it ever does. */
export const accessEndsAt = ({
  role,
  validUntil,
  timeZone,
}: Omit<MembershipState, "status"> & { timeZone: TimeZone }): string | null =>
  role === "admin" || validUntil === null || validUntil >= "9999"
    ? null
    : new Date(
        instantInZone(addDays(validUntil, 1), "00:00", timeZone),
      ).toISOString();

/** An inbox kept on a device, less the communities whose validity has run out since. */
export function withoutExpired(inbox: Inbox, now: number): Inbox {
  const communities = inbox.communities.filter(
    (each) => each.accessEndsAt === null || Date.parse(each.accessEndsAt) > now,
  );
  const ids = new Set(communities.map(({ communityId }) => communityId));
  const going = inbox.going.filter(({ communityId }) => ids.has(communityId));
  return { ...inbox, communities, going };
}

const lastPosition = (inbox: Inbox, id: string): number =>
  inbox.communities.find(({ communityId }) => communityId === id)
    ?.lastPosition ?? 0;

/** The unread posts made between two looks at the inbox, oldest first. A later one waits for the next look. */
export const postsBetween = (
  before: Inbox,
  after: Inbox,
  unread: UnreadPost[],
): UnreadPost[] =>
  unread
    .filter(
      ({ communityId, position }) =>
        position > lastPosition(before, communityId) &&
        position <= lastPosition(after, communityId),
    )
    .reverse();

type Decided = Pick<
  Inbox["standings"][number],
  "status" | "validUntil" | "renewal"
>;

export type Decision =
  | "approved"
  | "rejected"
  | "suspended"
  | "restored"
  | "removed"
  | "renewed"
  | "renewalDeclined";

export function decisionOn(
  before: Decided | undefined,
  after: Decided & { open: boolean },
): Decision | null {
  if (before?.status === "active" && after.status === "active") {
    if (isShorter(before.validUntil, after.validUntil)) return "renewed";
    return before.renewal !== "declined" && after.renewal === "declined"
      ? "renewalDeclined"
      : null;
  }
  if (before?.status === after.status) return null;
  switch (after.status) {
    case "active":
      if (before?.status === "suspended") return "restored";
      // Joining an open community needs no decision.
      return after.open && before?.status !== "pending" ? null : "approved";
    case "rejected":
    case "suspended":
      return after.status;
    case "removed":
    case "banned":
      return before?.status === "banned" || before?.status === "removed"
        ? null
        : "removed";
    default:
      return null;
  }
}

/** What admins decided about a person between two looks at the inbox. */
export const decisionsBetween = (before: Inbox, after: Inbox) =>
  after.standings.flatMap((membership) => {
    const decision = decisionOn(
      before.standings.find(
        (old) => old.communityId === membership.communityId,
      ),
      membership,
    );
    return decision ? [{ ...membership, decision }] : [];
  });
