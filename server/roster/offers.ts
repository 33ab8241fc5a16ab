import { sql } from "kysely";
import { effectiveStatus } from "@/core/communities/status";
import { missingFrom, wouldReplace } from "@/core/roster/claim";
import type { ClaimOffer } from "@/core/roster/routes";
import { findMembership, notDeleted, todayIn } from "../communities/access";
import { findClaim } from "../communities/merge";
import { fieldValuesOf, toSettings } from "../communities/rows";
import type { MembershipRow } from "../communities/tables";
import type { Database } from "../database/types";

/** A person's own membership, and whether it already holds a claimed entry. */
export async function findOwn(
  db: Database,
  communityId: string,
  userId: string,
) {
  const own = await findMembership(db, communityId, userId);
  return own && { ...own, hasClaim: !!(await findClaim(db, own.id)) };
}

/** The unclaimed entries that carry a person's verified address, less those that they refused. */
export const offersTo = (db: Database, userId: string) =>
  db
    .selectFrom("users")
    .innerJoin("memberships", "memberships.email", "users.email")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .selectAll("memberships")
    .where("users.id", "=", userId)
    .where("memberships.status", "=", "active")
    .where(notDeleted)
    // Not `is null`, which SQLite would answer by walking every unclaimed entry.
    .where((eb) =>
      eb(eb.fn.coalesce("memberships.userId", eb.val("")), "=", ""),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("claimRefusals")
            .select("claimRefusals.userId")
            .whereRef("claimRefusals.membershipId", "=", "memberships.id")
            .where("claimRefusals.userId", "=", userId),
        ),
      ),
    )
    .orderBy("memberships.id");

export const OFFERS_A_PAGE = 20;

/** One community's offers: several where a family shares the address, unless one is chosen. */
export const findOffers = (
  db: Database,
  communityId: string,
  userId: string,
  chosenId?: string,
) =>
  offersTo(db, userId)
    .where("memberships.communityId", "=", communityId)
    .$if(!!chosenId, (query) =>
      query.where("memberships.id", "=", chosenId ?? ""),
    )
    .limit(OFFERS_A_PAGE)
    .execute();

const MAX_ADMINS_NAMED = 3;

/** Anyone can found a club of any name and list any address, so an offer says who is behind it. */
async function whoIsBehind(db: Database, communityId: string) {
  const members = db
    .selectFrom("memberships")
    .where("communityId", "=", communityId);
  const admins = await members
    .select("name")
    // A literal, or the partial index is not used.
    .where("role", "=", sql.lit("admin" as const))
    .orderBy("createdAt")
    .limit(MAX_ADMINS_NAMED)
    .execute();
  const { joinedCount } = await members
    .select(({ fn }) => fn.count<number>("userId").as("joinedCount"))
    .where("status", "=", "active")
    .executeTakeFirstOrThrow();
  return { admins: admins.map(({ name }) => name), joinedCount };
}

/** All that a person needs to know before they claim an entry. */
export async function describeOffer(
  db: Database,
  entry: MembershipRow,
  own: MembershipRow | undefined,
  now: number,
): Promise<ClaimOffer> {
  const community = await db
    .selectFrom("communities")
    .selectAll()
    .where("id", "=", entry.communityId)
    .executeTakeFirstOrThrow();
  const claimed = entry.id === own?.id;
  const offer: ClaimOffer = {
    ...entry,
    membershipId: entry.id,
    status: effectiveStatus(entry, todayIn(community, now)),
    kind: claimed ? "claimed" : entry.userId ? "move" : "entry",
    communityName: community.name,
    city: community.city,
    communityCreatedAt: community.createdAt,
    admins: [],
    joinedCount: 0,
    own: null,
    missing: null,
  };
  // Someone who has been removed since learns their status, and no more of the community.
  if (claimed) return offer;
  return {
    ...offer,
    ...(await whoIsBehind(db, community.id)),
    own: own && wouldReplace(own) ? own : null,
    missing: missingFrom(
      toSettings(community),
      [entry, own ?? entry].map((row) => ({
        ...row,
        answers: fieldValuesOf(row),
      })),
    ),
  };
}
