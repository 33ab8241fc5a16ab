import { DEFAULT_SETTINGS, type Community } from "@/core/communities/community";
import type { Database } from "../database/types";
import { notDeleted } from "./access";
import { membershipView } from "./rows";
import type { MembershipRow } from "./tables";

/**
 * For memberships of invite-only communities that their person can no longer see. Someone who was
 * removed or banned learns that, with the reason and the community's name, and nothing else.
 */
export async function viewStatusOnly(
  db: Database,
  memberships: MembershipRow[],
  now: number,
): Promise<Community[]> {
  const ended = memberships.filter(
    ({ status }) => status === "removed" || status === "banned",
  );
  if (ended.length === 0) return [];
  const communities = await db
    .selectFrom("communities")
    .selectAll()
    .where(
      "id",
      "in",
      ended.map(({ communityId }) => communityId),
    )
    .where(notDeleted)
    .execute();
  return communities.flatMap((community) =>
    ended
      .filter(({ communityId }) => communityId === community.id)
      .map((own) => ({
        ...DEFAULT_SETTINGS,
        id: community.id,
        name: community.name,
        listed: false,
        cardEnabled: false,
        createdAt: own.createdAt,
        memberCount: 0,
        waitingCount: 0,
        statusOnly: true,
        membership: {
          ...membershipView(community, now, "self")(own),
          answers: [],
        },
      })),
  );
}
