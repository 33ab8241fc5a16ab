import { sql, type Expression } from "kysely";
import { z } from "zod";
import {
  itemsOfList,
  MAX_PASTED_NUMBERS,
  numbersWithin,
  type MemberFilter,
  type MemberOrder,
} from "@/core/communities/memberList";
import type { Membership } from "@/core/communities/membership";
import { inClubFormat, numberKey } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import type { Page } from "@/core/route";
import { batches } from "../database/batches";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { membershipsById, todayIn } from "./access";
import { fieldValue } from "./fields";
import { filteredMembers, requireField } from "./memberFilters";
import { formatInUse, holdersOf } from "./numbers";
import { membershipView } from "./rows";
import { searchRank } from "./search";
import type { CommunityRow } from "./tables";

const PAGE = 50;

/** What a list is ordered by, ending with the id. None of them is ever null. */
function sortKeys(
  community: CommunityRow,
  { status, sort, sortField, order }: MemberFilter & MemberOrder,
  today: string,
): Expression<string>[] {
  const id = sql.ref<string>("id");
  const byName = [sql.ref<string>("sortName"), id];
  // Short, since a cursor carries it. Empty cells come last in both directions.
  const cell = (value: Expression<string | null>) => [
    sql<string>`coalesce('1' || lower(substr(${value}, 1, 32)), ${sql.lit(order === "desc" ? "0" : "2")})`,
    ...byName,
  ];
  if (sortField) return cell(fieldValue(requireField(community, sortField).id));
  switch (sort) {
    case undefined:
      return status === "waiting" || status === "pending"
        ? [sql.ref("requestedAt"), id]
        : byName;
    case "name":
      return byName;
    case "status":
      return [
        sql`case when "status" = 'active' and "validUntil" < ${today} then 'expired' else "status" end`,
        ...byName,
      ];
    case "validUntil":
      return [sql`coalesce("validUntil", 'lifetime')`, ...byName];
    case "joined":
      return [
        sql`case when "userId" is null then 'no' else 'yes' end`,
        ...byName,
      ];
    default:
      return cell(sql.ref(sort === "memberNo" ? "numberKey" : sort));
  }
}

/** The ids of everyone who passes the filter, in order. */
function orderedMembers(
  db: Database,
  community: CommunityRow,
  options: MemberFilter & MemberOrder,
  now: number,
) {
  const { q, order = "asc" } = options;
  const today = todayIn(community, now);
  const keys = sortKeys(community, options, today);
  let members = filteredMembers(db, community, options, today).select("id");
  const rank = q && searchRank(q, order);
  if (rank) keys.unshift(rank);
  for (const key of keys) members = members.orderBy(key, order);
  return { members, keys };
}

async function rowsInOrder(db: Database, ids: string[]) {
  const byId = await membershipsById(db, ids);
  return ids.flatMap((id) => byId.get(id) ?? []);
}

const cursorKey = z.array(z.string().regex(/^[^\0]*$/));

export async function pageOfMembers(
  db: Database,
  community: CommunityRow,
  options: MemberFilter & MemberOrder & { cursor?: string },
  now: number,
): Promise<Page<Membership>> {
  const { members, keys } = orderedMembers(db, community, options, now);
  let query = members
    .select(keys.map((key, index) => sql<string>`${key}`.as(`key${index}`)))
    .limit(PAGE + 1);
  const after = readCursor(options.cursor, cursorKey.length(keys.length));
  if (after)
    query = query.where(
      sql`(${sql.join(keys)})`,
      options.order === "desc" ? "<" : ">",
      sql`(${sql.join(after)})`,
    );
  const { items, nextCursor } = toPage(await query.execute(), PAGE, (row) =>
    keys.map((_, index) => row[`key${index}`]),
  );
  const rows = await rowsInOrder(
    db,
    items.map(({ id }) => id),
  );
  return {
    items: rows.map(membershipView(community, now, "admin")),
    nextCursor,
  };
}

/** Who has the numbers in a pasted list, and the items that name nobody. `7` also finds `VR-007`. */
async function findByNumbers(
  db: Database,
  community: CommunityRow,
  pasted: string,
) {
  const items = itemsOfList(pasted);
  const typed = new Set([...items, ...items.flatMap(numbersWithin)]);
  if (typed.size > MAX_PASTED_NUMBERS)
    throw new Problem("tooMany", { max: MAX_PASTED_NUMBERS, field: "numbers" });
  const format = await formatInUse(db, community);
  const spellings = new Set(
    [...typed].flatMap((number) => [number, inClubFormat(format, number)]),
  );
  const byKey = new Map<string | null, string>();
  const byNumber = new Map<string | null, string>();
  for (const batch of batches([...spellings]))
    for (const holder of await holdersOf(db, community.id, batch)
      .select(["id", "memberNo", "numberKey"])
      .execute()) {
      byKey.set(holder.numberKey, holder.id);
      byNumber.set(holder.memberNo, holder.id);
    }
  const holderOf = (number: string) =>
    byNumber.get(number) ??
    byKey.get(numberKey(number)) ??
    byKey.get(numberKey(inClubFormat(format, number)));

  const ids = new Set<string>();
  const notFound: string[] = [];
  for (const item of items) {
    const within = holderOf(item) ? [] : numbersWithin(item);
    for (const number of within.length > 0 ? within : [item]) {
      const id = holderOf(number);
      if (id) ids.add(id);
      else notFound.push(within.length > 1 ? number : item);
    }
  }
  return { ids: [...ids], notFound };
}

async function findByFilter(
  db: Database,
  community: CommunityRow,
  filter: MemberFilter,
  now: number,
) {
  const rows = await orderedMembers(
    db,
    community,
    filter,
    now,
  ).members.execute();
  return { ids: rows.map(({ id }) => id), notFound: [] };
}

export async function selectionOf(
  db: Database,
  community: CommunityRow,
  { numbers, ...filter }: MemberFilter & { numbers?: string },
  now: number,
) {
  const found = await (numbers === undefined
    ? findByFilter(db, community, filter, now)
    : findByNumbers(db, community, numbers));
  const first = await rowsInOrder(db, found.ids.slice(0, PAGE));
  return {
    ...found,
    items: first.map(membershipView(community, now, "admin")),
  };
}
