import { sql, type SqlBool } from "kysely";
import { hasAccess, isAdmin } from "@/core/communities/status";
import { dateInZone, TIME_ZONES } from "@/core/dates";
import { Problem } from "@/core/problems";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { localDates, type LocalDates } from "./localDates";
import type { CommunityRow, MembershipRow } from "./tables";

export interface Access {
  community: CommunityRow;
  membership: MembershipRow;
}

export const todayIn = (
  { timeZone }: Pick<CommunityRow, "timeZone">,
  now: number,
): string => dateInZone(now, timeZone);

/** Today's date where the community is, in a query that has `communities`. */
export const communityToday = (dates: LocalDates) =>
  sql<string>`case "communities"."timeZone" ${sql.join(
    TIME_ZONES.map((zone) => sql`when ${sql.lit(zone)} then ${dates[zone]}`),
    sql` `,
  )} end`;

/** Hides a deleted community, in a query that has `communities`. */
export const notDeleted = sql<SqlBool>`"communities"."deletedAt" is null`;

/** `hasAccess`, in a query that has `memberships` and `communities`. */
export const withAccess = (dates: LocalDates) =>
  sql<SqlBool>`(${notDeleted} and "memberships"."status" = 'active' and ("memberships"."role" = 'admin' or "memberships"."validUntil" is null or "memberships"."validUntil" >= ${communityToday(dates)}))`;

/** Memberships that may read what is for members only, joined to their communities. */
export const accessQuery = (db: Database, dates: LocalDates) =>
  db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .where(withAccess(dates));

type PersonIn = { communityId: string; userId: string };

const membershipOf = prepared((db, { communityId, userId }: PersonIn) =>
  db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .where("communityId", "=", communityId),
);

export const findMembership = async (
  db: Database,
  communityId: string,
  userId: string,
): Promise<MembershipRow | undefined> =>
  (await membershipOf(db, { communityId, userId }))[0];

/** Whether a person may know that the community exists, in a query that has `communities`. */
export const visibleTo = (userId: string) =>
  sql<SqlBool>`${notDeleted} and ("communities"."listed" = 1
    or exists (select 1 from "memberships" as "own" where "own"."communityId" = "communities"."id" and "own"."userId" = ${userId} and "own"."status" in ('pending', 'active', 'suspended', 'rejected'))
    or exists (select 1 from "invitees" where "invitees"."communityId" = "communities"."id" and "invitees"."userId" = ${userId}))`;

const visibleCommunity = prepared((db, { communityId, userId }: PersonIn) =>
  db
    .selectFrom("communities")
    .selectAll()
    .where("id", "=", communityId)
    .where(visibleTo(userId)),
);

export const findVisible = async (
  db: Database,
  communityId: string,
  userId: string,
): Promise<CommunityRow | undefined> =>
  (await visibleCommunity(db, { communityId, userId }))[0];

/** To those without an invite, an invite-only community answers as one that does not exist. */
export async function requireVisible(
  db: Database,
  communityId: string,
  userId: string,
): Promise<{ community: CommunityRow; membership?: MembershipRow }> {
  const community = await findVisible(db, communityId, userId);
  if (!community) throw new Problem("notFound");
  return {
    community,
    membership: await findMembership(db, communityId, userId),
  };
}

/** Passes active members, and admins whatever their validity. */
export async function requireMember(
  db: Database,
  communityId: string,
  userId: string,
  now: number,
): Promise<Access> {
  const { community, membership } = await requireVisible(
    db,
    communityId,
    userId,
  );
  if (!membership || !hasAccess(membership, todayIn(community, now)))
    throw new Problem("membersOnly");
  return { community, membership };
}

export async function requireAdmin(
  db: Database,
  communityId: string,
  userId: string,
): Promise<Access> {
  const { community, membership } = await requireVisible(
    db,
    communityId,
    userId,
  );
  if (!membership || !isAdmin(membership)) throw new Problem("adminsOnly");
  return { community, membership };
}

const lockIfThere = (trx: Database, communityId: string) =>
  trx
    .updateTable("communities")
    .set((eb) => ({ nextNumber: eb.ref("nextNumber") }))
    .where("id", "=", communityId)
    .returningAll()
    .executeTakeFirst();

/**
 * Every transaction that changes a community or its memberships starts here, and reads only
 * afterwards. They then run one at a time, in every process.
 */
export async function lockCommunity(
  trx: Database,
  communityId: string,
): Promise<CommunityRow> {
  const community = await lockIfThere(trx, communityId);
  if (!community || community.deletedAt) throw new Problem("notFound");
  return community;
}

/** Those in which a person has a membership. It includes deleted ones that are still kept. */
export async function lockCommunitiesOf(
  trx: Database,
  userId: string,
): Promise<CommunityRow[]> {
  const memberships = await trx
    .selectFrom("memberships")
    .select("communityId")
    .where("userId", "=", userId)
    // One order of locks, so that two accounts closing at once cannot block each other.
    .orderBy("communityId")
    .execute();
  const locked: CommunityRow[] = [];
  for (const { communityId } of memberships) {
    const community = await lockIfThere(trx, communityId);
    if (community) locked.push(community);
  }
  return locked;
}

/** The check follows the lock, so an admin who was removed a moment ago cannot act. */
export async function lockAsAdmin(
  trx: Database,
  communityId: string,
  userId: string,
): Promise<Access> {
  await lockCommunity(trx, communityId);
  return requireAdmin(trx, communityId, userId);
}

export async function membershipsById(
  db: Database,
  ids: string[],
): Promise<Map<string, MembershipRow>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "in", ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function requireMembership(db: Database, membershipId: string) {
  const membership = await db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "=", membershipId)
    .executeTakeFirst();
  if (!membership) throw new Problem("notFound");
  return membership;
}

/** A membership, for its own person, for an admin of its community, or for either. */
export async function requireMembershipAccess(
  db: Database,
  membershipId: string,
  userId: string,
  who: "self" | "admin" | "either",
): Promise<{ community: CommunityRow; membership: MembershipRow }> {
  const membership = await requireMembership(db, membershipId);
  if (who !== "admin" && membership.userId === userId) {
    const community = await db
      .selectFrom("communities")
      .selectAll()
      .where("id", "=", membership.communityId)
      .where(notDeleted)
      .executeTakeFirst();
    if (!community) throw new Problem("notFound");
    return { community, membership };
  }
  if (who === "self") throw new Problem("forbidden");
  const { community } = await requireAdmin(db, membership.communityId, userId);
  return { community, membership };
}

/** `requireMembershipAccess` under the community's lock. */
export async function lockMembership(
  trx: Database,
  membershipId: string,
  userId: string,
  who: "self" | "admin" | "either",
) {
  const { communityId } = await requireMembership(trx, membershipId);
  await lockCommunity(trx, communityId);
  return requireMembershipAccess(trx, membershipId, userId, who);
}

export async function isMember(
  db: Database,
  communityId: string,
  userId: string,
  now: number,
): Promise<boolean> {
  const found = await accessQuery(db, localDates(now))
    .select("memberships.id")
    .where("memberships.userId", "=", userId)
    .where("memberships.communityId", "=", communityId)
    .executeTakeFirst();
  return found !== undefined;
}

/** The user ids of those whom `requireMember` passes. */
export async function activeMemberIds(
  db: Database,
  communityId: string,
  now: number,
): Promise<string[]> {
  const rows = await accessQuery(db, localDates(now))
    .select("memberships.userId")
    .where("memberships.communityId", "=", communityId)
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}

export async function adminIds(
  db: Database,
  communityId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("memberships")
    .select("userId")
    .where("communityId", "=", communityId)
    // A literal, or the partial index is not used.
    .where("role", "=", sql.lit("admin" as const))
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}

/** Refuses if this entry is the only admin. Call it under the lock, before the entry loses the role. */
export async function requireOtherAdmin(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
): Promise<void> {
  if (community.deletedAt) return;
  if (isAdmin(membership) && (await adminIds(trx, community.id)).length < 2)
    throw new Problem("lastAdmin", { community: community.name });
}
