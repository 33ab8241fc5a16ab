import { sql, type RawBuilder, type SqlBool } from "kysely";
import { findOption, type ClubField } from "@/core/communities/clubFields";
import type { MemberFilter, StatusFilter } from "@/core/communities/memberList";
import { numberKey } from "@/core/communities/numbers";
import { expiringUntil } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";
import { fieldValue } from "./fields";
import { storedFieldsOf } from "./rows";
import { matchesSearch, mayContain } from "./search";
import type { CommunityRow } from "./tables";

// As an expression it cannot use the status index, which for a page would mean sorting every match.
const UNINDEXED_STATUS = sql`coalesce("status", '')`;

function hasStatus(
  filter: StatusFilter,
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

export function requireField(
  community: CommunityRow,
  fieldId: string,
): ClubField {
  const field = storedFieldsOf(community).find(({ id }) => id === fieldId);
  if (!field) throw new Problem("notFound");
  return field;
}

/** The memberships that pass a filter. SQLite tries the tests in this order, so those that leave the fewest go first. */
export function filteredMembers(
  db: Database,
  community: CommunityRow,
  { q, status, field: fieldId, value }: MemberFilter,
  today: string,
) {
  const field = fieldId ? requireField(community, fieldId) : undefined;
  const wanted = field && value && (findOption(field, value) ?? value);
  let query = db
    .selectFrom("memberships")
    .where("communityId", "=", community.id);
  if (q)
    query = query.where((eb) =>
      eb.or([matchesSearch(q), eb("numberKey", "=", numberKey(q))]),
    );
  // This needs only the list's index, so few rows are read for the field itself.
  if (wanted) query = query.where(mayContain(wanted));
  if (status) query = query.where(hasStatus(status, today));
  if (!field) return query;
  return wanted
    ? query.where(fieldValue(field.id), "=", wanted)
    : query.where(fieldValue(field.id), "is", null);
}

export function countByStatus(
  db: Database,
  communityId: string,
  today: string,
) {
  const count = <Filter extends StatusFilter>(filter: Filter) =>
    sql<number>`(select count(*) from "memberships" where "communityId" = ${communityId} and ${hasStatus(filter, today, sql.ref("status"))})`.as(
      filter,
    );
  return db
    .selectNoFrom([
      count("active"),
      count("expiring"),
      count("expired"),
      count("suspended"),
      count("unclaimed"),
    ])
    .executeTakeFirstOrThrow();
}
