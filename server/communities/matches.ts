import { sql, type SqlBool } from "kysely";
import {
  clearMatchOf,
  matcher,
  MAX_MATCHES,
  serialDigits,
  spellingsOf,
  type Applicant,
  type Entry,
  type Matched,
} from "@/core/communities/matching";
import type { Membership } from "@/core/communities/membership";
import {
  numberKey,
  serialOf,
  type NumberFormat,
} from "@/core/communities/numbers";
import { platesIn } from "@/core/communities/plates";
import { effectiveStatus } from "@/core/communities/status";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { todayIn } from "./access";
import { formatInUse } from "./numbers";
import { sortNameOf } from "./searchColumns";
import type { CommunityRow } from "./tables";

const ENTRY = [
  "id",
  "userId",
  "status",
  "name",
  "memberNo",
  "validUntil",
  "email",
  "phone",
  "plate",
] as const;
/** Bounds the work where a sheet gave everyone the same phone number or plate. */
const MAX_FOUND = 500;

// Not `is null`, which SQLite would answer by walking every unclaimed entry.
const UNCLAIMED = sql<SqlBool>`coalesce("userId", '') = ''`;

const membersOf = (db: Database, communityId: string) =>
  db.selectFrom("memberships").where("communityId", "=", communityId);

/** Quicker than `platesIn`, for thousands of rows that are stored in its form already. */
const hasPlate = (stored: string | null, plates: Set<string>) =>
  !!stored?.split(", ").some((plate) => plates.has(plate));

/** The stored values of `plate` that hold any of these: each plate itself, and the lists that it is in. */
async function plateValues(
  db: Database,
  communityId: string,
  plates: Set<string>,
) {
  if (plates.size === 0) return [];
  const lists = await membersOf(db, communityId)
    .select("plate")
    // A literal, or the partial index is not used.
    .where("plate", "like", sql.lit("%,%"))
    .$narrowType<{ plate: string }>()
    .execute();
  return [
    ...plates,
    ...lists.map(({ plate }) => plate).filter((list) => hasPlate(list, plates)),
  ];
}

/** Every entry that shares a number, address, phone or plate with one of the applicants, and a few namesakes of each. */
async function findEntries(
  db: Database,
  community: CommunityRow,
  format: NumberFormat,
  applicants: Applicant[],
) {
  const plates = new Set(applicants.flatMap(({ plate }) => platesIn(plate)));
  const lookups = [
    [
      "numberKey",
      applicants.flatMap(({ statedMemberNo: stated }) =>
        stated ? spellingsOf(format, stated).map(numberKey) : [],
      ),
    ],
    ["email", applicants.flatMap(({ email }) => email ?? [])],
    ["phone", applicants.flatMap(({ phone }) => phone ?? [])],
    ["plate", await plateValues(db, community.id, plates)],
  ] as const;

  const found: Entry[] = [];
  for (const [column, values] of lookups) {
    if (values.length === 0) continue;
    const rows = await membersOf(db, community.id)
      .select(ENTRY)
      .where(column, "in", [...new Set(values)])
      .where(
        sql<SqlBool>`("memberNo" is not null or "status" = 'banned' or ${UNCLAIMED})`,
      )
      .limit(MAX_FOUND)
      .execute();
    found.push(...rows);
  }

  const columns = sql.raw(ENTRY.map((column) => `"${column}"`).join());
  const names = new Set(applicants.map(({ name }) => sortNameOf(name)));
  // Ten to a statement, which keeps it short enough for SQLite's driver to cache.
  for (const batch of batches([...names], 10)) {
    const namesakes = batch.map(
      (name) => sql`select * from (select ${columns} from "memberships"
        where "communityId" = ${community.id} and "sortName" = ${name} and ${UNCLAIMED} limit ${sql.lit(MAX_MATCHES)}) as "namesakes"`,
    );
    const { rows } =
      await sql<Entry>`${sql.join(namesakes, sql` union all `)}`.execute(db);
    found.push(...rows);
  }
  const byId = new Map(found.map((entry) => [entry.id, entry]));
  return [...byId.values()].filter(({ status }) => status !== "pending");
}

/** The applicants who share a number, address, phone or plate with any of these entries. */
async function findRivals(
  db: Database,
  community: CommunityRow,
  entries: Entry[],
) {
  const unclaimed = entries.filter(({ userId }) => userId === null);
  if (unclaimed.length === 0) return [];
  const serials = new Set(
    unclaimed.flatMap(({ memberNo }) => [
      serialDigits(memberNo),
      String(serialOf(community, memberNo ?? "")),
    ]),
  );
  const emails = new Set(unclaimed.map(({ email }) => email));
  const phones = new Set(unclaimed.map(({ phone }) => phone));
  const plates = new Set(unclaimed.flatMap(({ plate }) => platesIn(plate)));
  const waiting = await membersOf(db, community.id)
    .select(["id", "name", "email", "phone", "plate", "statedMemberNo"])
    .where("status", "=", "pending")
    .execute();
  return waiting.filter(
    ({ statedMemberNo, email, phone, plate }) =>
      (statedMemberNo !== null && serials.has(serialDigits(statedMemberNo))) ||
      (email !== null && emails.has(email)) ||
      (phone !== null && phones.has(phone)) ||
      hasPlate(plate, plates),
  );
}

/** What each applicant matches, by their membership's id. For up to a page of them. */
export async function findMatches(
  db: Database,
  community: CommunityRow,
  applicants: (Applicant & Pick<Membership, "userId" | "memberNo">)[],
  now: number,
): Promise<Map<string, Matched>> {
  if (applicants.length === 0) return new Map();
  const today = todayIn(community, now);
  const format = await formatInUse(db, community);
  const entries = (await findEntries(db, community, format, applicants)).map(
    (entry) => ({
      ...entry,
      status: effectiveStatus(entry, today),
    }),
  );
  if (entries.length === 0)
    return new Map(applicants.map(({ id }) => [id, { matches: [] }]));

  const match = matcher(
    format,
    entries,
    await findRivals(db, community, entries),
  );
  const results = applicants.map((applicant) => ({
    applicant,
    matched: match(applicant),
  }));
  const clearIds = results.flatMap(
    ({ matched }) => clearMatchOf(matched)?.membershipId ?? [],
  );
  const refusals =
    clearIds.length === 0
      ? []
      : await db
          .selectFrom("claimRefusals")
          .selectAll()
          .where("membershipId", "in", clearIds)
          .execute();
  for (const { applicant, matched } of results) {
    const clear = clearMatchOf(matched);
    const refused = refusals.some(
      ({ membershipId, userId }) =>
        membershipId === clear?.membershipId && userId === applicant.userId,
    );
    // An admin has separated these two before, or the applicant would give up a number of their own.
    if (clear && (refused || applicant.memberNo)) clear.kind = "doubtful";
  }
  return new Map(
    results.map(({ applicant, matched }) => [applicant.id, matched]),
  );
}

/** Adds their matches to the pending ones. Only for an answer that goes to an admin. */
export async function withMatches(
  db: Database,
  community: CommunityRow,
  memberships: Membership[],
  now: number,
): Promise<Membership[]> {
  const pending = memberships.filter(({ status }) => status === "pending");
  const matched = await findMatches(db, community, pending, now);
  return memberships.map((each) => ({ ...each, ...matched.get(each.id) }));
}

export const hasUnclaimedEntries = async (
  db: Database,
  communityId: string,
): Promise<boolean> =>
  !!(await membersOf(db, communityId)
    .select("id")
    .where("userId", "is", null)
    .limit(1)
    .executeTakeFirst());
