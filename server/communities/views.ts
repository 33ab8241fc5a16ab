import { sql } from "kysely";
import { z } from "zod";
import { askedFields } from "@/core/communities/clubFields";
import type { Community, Listing } from "@/core/communities/community";
import { isAdmin } from "@/core/communities/status";
import { DAY_MS } from "@/core/dates";
import { text } from "@/core/fields";
import { Problem } from "@/core/problems";
import type { Page } from "@/core/route";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import {
  communityToday,
  findMembership,
  notDeleted,
  visibleTo,
} from "./access";
import { localDates } from "./localDates";
import { membershipView, removedFieldsOf, toSettings } from "./rows";
import { matchesSearch } from "./search";
import { viewStatusOnly } from "./statusOnly";
import type { CommunityRow, MembershipRow } from "./tables";

const PAGE = 30;
/** How long a rejection or a removal stays in a person's list, so that they learn of it. */
const NOTICE_MS = 30 * DAY_MS;

/** Counts active members, or with `"userId"` those who have an account. */
const activeMembers = (now: number, counted = sql`*`) =>
  // Two ranges of the status index; with `or` in one count, every entry would be tested.
  sql<number>`(select count(${counted}) from "memberships" where "communityId" = "communities"."id" and "status" = 'active' and "validUntil" is null)
    + (select count(${counted}) from "memberships" where "communityId" = "communities"."id" and "status" = 'active' and "validUntil" >= ${communityToday(localDates(now))})`;

/** Anyone can import thousands of rows, so outsiders are told only of people who have joined. */
const joinedMembers = (now: number) => activeMembers(now, sql.ref("userId"));

const memberCount = (userId: string, now: number) =>
  sql<number>`case when exists (select 1 from "memberships" where "userId" = ${userId} and "communityId" = "communities"."id" and "status" || '' = 'active')
    then ${activeMembers(now)} else ${joinedMembers(now)} end`.as(
    "memberCount",
  );

const waitingCount =
  sql<number>`(select count(*) from "memberships" where "communityId" = "communities"."id" and "requestedAt" is not null)`.as(
    "waitingCount",
  );

const visibleCommunities = (db: Database, userId: string, now: number) =>
  db
    .selectFrom("communities")
    .selectAll()
    .select([memberCount(userId, now), waitingCount])
    .where(visibleTo(userId));

function toCommunity(
  row: CommunityRow & { memberCount: number; waitingCount: number },
  own: MembershipRow | undefined,
  now: number,
): Community {
  const { form, ...settings } = toSettings(row);
  const admin = isAdmin(own);
  return {
    ...settings,
    form: admin ? form : { ...form, questions: askedFields(form.questions) },
    removedFields: admin ? removedFieldsOf(row) : undefined,
    memberCount: row.memberCount,
    waitingCount: admin ? row.waitingCount : 0,
    membership: own ? membershipView(row, now, "self")(own) : null,
  };
}

export async function viewCommunity(
  db: Database,
  communityId: string,
  userId: string,
  now: number,
): Promise<Community> {
  const row = await visibleCommunities(db, userId, now)
    .where("id", "=", communityId)
    .executeTakeFirst();
  const own = await findMembership(db, communityId, userId);
  if (row) return toCommunity(row, own, now);
  const [ended] = await viewStatusOnly(db, own ? [own] : [], now);
  if (!ended) throw new Problem("notFound");
  return ended;
}

/** Two queries, however many there are. */
export async function viewOwnCommunities(
  db: Database,
  userId: string,
  now: number,
): Promise<Community[]> {
  const memberships = await db
    .selectFrom("memberships")
    .selectAll()
    .where("userId", "=", userId)
    .where((eb) =>
      eb.or([
        eb("status", "in", ["pending", "active", "suspended"]),
        eb.and([
          eb("status", "in", ["rejected", "removed", "banned"]),
          eb("updatedAt", ">", new Date(now - NOTICE_MS).toISOString()),
        ]),
      ]),
    )
    .execute();
  if (memberships.length === 0) return [];
  const own = new Map(
    memberships.map((membership) => [membership.communityId, membership]),
  );
  const rows = await visibleCommunities(db, userId, now)
    .where("id", "in", [...own.keys()])
    .orderBy("sortName")
    .orderBy("id")
    .execute();
  const hidden = memberships.filter(
    (each) => !rows.some(({ id }) => id === each.communityId),
  );
  return [
    ...rows.map((row) => toCommunity(row, own.get(row.id), now)),
    ...(await viewStatusOnly(db, hidden, now)),
  ];
}

const sortKey = z.tuple([text(200), text(36)]);

export async function viewListed(
  db: Database,
  { q, cursor }: { q?: string; cursor?: string },
  now: number,
): Promise<Page<Listing>> {
  let query = db
    .selectFrom("communities")
    .selectAll()
    .select(joinedMembers(now).as("memberCount"))
    .where("listed", "=", 1)
    .where(notDeleted)
    .orderBy("sortName")
    .orderBy("id")
    .limit(PAGE + 1);
  if (q) query = query.where(matchesSearch(q));
  const after = readCursor(cursor, sortKey);
  if (after)
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple("sortName", "id"), ">", tuple(...after)),
    );
  const rows = (await query.execute()).map((row) => ({
    ...row,
    cardEnabled: row.cardEnabled === 1,
  }));
  return toPage(rows, PAGE, (row) => [row.sortName, row.id]);
}

export const soleAdminships = (db: Database, userId: string) =>
  db
    .selectFrom("memberships as own")
    .innerJoin("communities", "communities.id", "own.communityId")
    .select(["communities.id", "communities.name"])
    .where("own.userId", "=", userId)
    .where("own.role", "=", "admin")
    .where(notDeleted)
    .where(
      sql<boolean>`not exists (select 1 from "memberships" where "communityId" = "own"."communityId" and "role" = 'admin' and "userId" <> "own"."userId")`,
    )
    .orderBy("communities.sortName")
    .execute();
