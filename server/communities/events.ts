import type { Bus } from "../realtime/bus";
import type { MembershipRow } from "./tables";

/** Tells each person of their own entry, and the admins once. Call it after the commit. */
export function publishMemberships(
  bus: Bus,
  communityId: string,
  memberships: Pick<MembershipRow, "id" | "userId">[],
): void {
  if (memberships.length === 0) return;
  const event = {
    type: "membership.updated",
    communityId,
    ...(memberships.length === 1 && { membershipId: memberships[0]?.id }),
  } as const;
  for (const { id, userId } of memberships)
    if (userId)
      bus.publish({
        audience: { users: [userId] },
        event: { ...event, membershipId: id },
      });
  bus.publish({ audience: { adminsOf: communityId }, event });
}
