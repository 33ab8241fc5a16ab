import { sql, type RawBuilder, type SqlBool } from "kysely";
import type { Membership } from "@/core/communities/membership";
import { numberKey } from "@/core/communities/numbers";
import type { MemberFilter } from "@/core/communities/routes";
import { expiringUntil } from "@/core/communities/status";
import type { Page } from "@/core/route";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { todayIn } from "./access";
import { membershipView } from "./rows";
import type { CommunityRow } from "./tables";
import { searchPatterns } from "./search";
import { sortKey } from "./views";

const PAGE = 50;

// As an expression it cannot use the status index, which for a page would mean sorting every match.
const UNINDEXED_STATUS = sql`("status" || '')`;

function condition(
  filter: MemberFilter,
  today: string,
  status = UNINDEXED_STATUS,
): RawBuilder<SqlBool> {
  switch (filter) {
    case "waiting":
      return sql`"requestedAt" is not null`;
    case "pending":
      return sql`"requestedAt" is not null and ${status} = 'pending'`;
    case "active":
      return sql`${status} = 'active' and ("validUntil" is null or "validUntil" >= ${today})`;
    case "expiring":
      return sql`${status} = 'active' and "validUntil" between ${today} and ${expiringUntil(today)}`;
    case "expired":
      return sql`${status} = 'active' and "validUntil" < ${today}`;
    case "current":
      return sql`${status} in ('active', 'suspended')`;
    case "former":
      return sql`${status} in ('left', 'removed', 'rejected', 'withdrawn')`;
    case "admins":
      return sql`"role" = 'admin'`;
    case "unclaimed":
      return sql`${status} in ('active', 'suspended') and coalesce("userId", '') = ''`;
    default:
      return sql`"status" = ${filter}`;
  }
}

export async function pageOfMembers(
  db: Database,
  community: CommunityRow,
  { status, q, cursor }: { status?: MemberFilter; q?: string; cursor?: string },
  now: number,
): Promise<Page<Membership>> {
  const communityId = community.id;
  const today = todayIn(community, now);
  const order =
    status === "waiting" || status === "pending" ? "requestedAt" : "sortName";
  const after = readCursor(cursor, sortKey);
  const filtered = db
    .selectFrom("memberships")
    .where("communityId", "=", communityId)
    .where(status ? condition(status, today) : sql<SqlBool>`true`);

  // "007" is also a part of many phone numbers, so the holder of that very number goes first.
  const holder = q
    ? await filtered
        .selectAll()
        .where("numberKey", "=", numberKey(q))
        .executeTakeFirst()
    : undefined;

  let ids = filtered
    .select("id")
    .orderBy(order)
    .orderBy("id")
    .limit(PAGE + 1);
  if (holder) ids = ids.where("id", "<>", holder.id);
  for (const pattern of q ? searchPatterns(q) : [])
    ids = ids.where("search", "like", pattern);
  if (after)
    ids = ids.where(({ eb, refTuple, tuple }) =>
      eb(refTuple(order, "id"), ">", tuple(...after)),
    );
  const rows = await db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "in", ids)
    .orderBy(order)
    .orderBy("id")
    .execute();

  const page = toPage(rows, PAGE, (row) => [row[order], row.id]);
  if (holder && !after) page.items.unshift(holder);
  return {
    ...page,
    items: page.items.map(membershipView(community, now, "admin")),
  };
}

export function countByStatus(
  db: Database,
  communityId: string,
  today: string,
) {
  const count = <Filter extends MemberFilter>(filter: Filter) =>
    sql<number>`(select count(*) from "memberships" where "communityId" = ${communityId} and ${condition(filter, today, sql.ref("status"))})`.as(
      filter,
    );
  return db
    .selectNoFrom([
      count("active"),
      count("expiring"),
      count("expired"),
      count("suspended"),
    ])
    .executeTakeFirstOrThrow();
}
