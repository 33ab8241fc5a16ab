import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { User } from "@/core/accounts/user";
import { changesOf } from "@/core/communities/changes";
import { DETAIL_KEYS } from "@/core/communities/details";
import { isWaiting } from "@/core/communities/machine";
import { isShorter, outdatesCards } from "@/core/communities/status";
import { revokeCards } from "../cards/revoke";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { searchColumns } from "./searchColumns";
import type { MembershipRow } from "./tables";

export const changedFields = <Values extends object>(
  before: Values,
  changes: Partial<Values>,
): string[] => Object.keys(changesOf(before, changes));

/** A new row. It counts as withdrawn until `updateMembership` gives it a status. */
export function insertBlank(
  trx: Database,
  values: Pick<MembershipRow, "id" | "communityId" | "name"> &
    Partial<Pick<MembershipRow, "userId" | "email">>,
  now: number,
): Promise<MembershipRow> {
  const at = new Date(now).toISOString();
  return trx
    .insertInto("memberships")
    .values({
      ...values,
      status: "withdrawn",
      sortName: "",
      search: "",
      createdAt: at,
      updatedAt: at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A person's first membership of a community. */
export const insertMembership = (
  trx: Database,
  communityId: string,
  {
    id: userId,
    email,
    displayName,
  }: Pick<User, "id" | "email" | "displayName">,
  now: number,
) =>
  insertBlank(
    trx,
    {
      id: randomUUID(),
      communityId,
      userId,
      email,
      name: displayName || "Admin",
    },
    now,
  );

export interface MembershipChange {
  before: MembershipRow;
  changes: Partial<MembershipRow>;
}

const SEARCHED = ["name", "memberNo", "answers", ...DETAIL_KEYS] as const;

const isCurrent = ({ status }: MembershipRow) =>
  status === "active" || status === "suspended";

/** The columns that differ after a change, those that follow from it included. */
function columnsAfter({ before, changes }: MembershipChange, at: string) {
  const given = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const explicit: Partial<MembershipRow> = Object.fromEntries(given);
  const after = { ...before, ...explicit };
  const waiting = isWaiting(after);
  const extended = isShorter(before.validUntil, after.validUntil);
  const reindex =
    !before.search || SEARCHED.some((key) => after[key] !== before[key]);
  const columns = changesOf(before, {
    ...(after.memberNo !== before.memberNo && { automaticNumber: 0 }),
    ...(after.validUntil !== before.validUntil && { automaticDate: 0 }),
    ...(extended &&
      after.renewal === "declined" && { renewal: null, reason: null }),
    ...(isCurrent(before) !== isCurrent(after) && {
      endedAt: isCurrent(after) ? null : at,
    }),
    ...(!waiting && { proofUrl: null }),
    requestedAt: waiting ? (before.requestedAt ?? at) : null,
    ...explicit,
    ...(reindex && searchColumns(after)),
  });
  return { ...columns, updatedAt: at };
}

type Write = { id: string; columns: Partial<MembershipRow> };

/** One statement for rows that change the same columns. Both databases name a list's columns `column1`, `column2` and so on. */
function writeColumns(trx: Database, writes: Write[]) {
  const assignments = Object.entries(writes[0]?.columns ?? {}).map(
    ([name, value], index) =>
      sql`${sql.id(name)} = cast(${sql.id("new", `column${index + 2}`)} as ${sql.raw(typeof value === "number" ? "integer" : "text")})`,
  );
  const rows = writes.map(
    ({ id, columns }) => sql`(${sql.join([id, ...Object.values(columns)])})`,
  );
  return sql`update "memberships" set ${sql.join(assignments)}
    from (values ${sql.join(rows)}) as "new" where "memberships"."id" = "new"."column1"`.execute(
    trx,
  );
}

/** Changes memberships under the community's lock, with all that follows: search, queue and cards. */
export async function updateMemberships(
  trx: Database,
  changes: MembershipChange[],
  now: number,
): Promise<MembershipRow[]> {
  const at = new Date(now).toISOString();
  const byColumns = new Map<string, Write[]>();
  const outdated: string[] = [];
  const rows = changes.map((change) => {
    const { before } = change;
    const columns = columnsAfter(change, at);
    const after = { ...before, ...columns };
    const names = Object.keys(columns).join();
    if (!byColumns.has(names)) byColumns.set(names, []);
    byColumns.get(names)?.push({ id: before.id, columns });
    if (before.userId && outdatesCards(before, after)) outdated.push(before.id);
    return after;
  });
  for (const writes of byColumns.values())
    for (const batch of batches(writes, 500)) await writeColumns(trx, batch);
  await revokeCards(trx, { membershipIds: outdated }, now);
  return rows;
}

export async function updateMembership(
  trx: Database,
  before: MembershipRow,
  changes: Partial<MembershipRow>,
  now: number,
): Promise<MembershipRow> {
  const [after = before] = await updateMemberships(
    trx,
    [{ before, changes }],
    now,
  );
  return after;
}
