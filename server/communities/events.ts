import type { Bus } from "../realtime/bus";
import type { MembershipRow } from "./tables";

/** Tells each person of their own entry, and the admins once. Call it after the commit. */
export function publishMemberships(
  bus: Bus,
  communityId: string,
  entries: Pick<MembershipRow, "id" | "userId">[],
): void {
  if (entries.length === 0) return;
  const event = {
    type: "membership.updated",
    communityId,
    ...(entries.length === 1 && { membershipId: entries[0]?.id }),
  } as const;
  for (const { id, userId } of entries)
    if (userId)
      bus.publish({
        audience: { users: [userId] },
        event: { ...event, membershipId: id },
      });
  bus.publish({ audience: { adminsOf: communityId }, event });
}
