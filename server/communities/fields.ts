import { randomBytes } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import {
  findOption,
  MAX_OPTIONS,
  valueFault,
  type ClubField,
  type FieldValues,
} from "@/core/communities/clubFields";
import type { Rename } from "@/core/communities/fieldRoutes";
import { Problem } from "@/core/problems";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { updateMemberships } from "./membershipWrites";
import { reholdPictures } from "./pictures";
import { fieldValuesOf, removedFieldsOf, storedFieldsOf } from "./rows";
import type { CommunityRow } from "./tables";

const MAX_REMOVED_FIELDS = 60;
const ROWS_A_TURN = 200;

/** Longer than any field's id. */
const PLAIN_KEY = "k".repeat(41);

/** A member's value in a field, or null, in a query that has `memberships`. */
export function fieldValue(fieldId: string) {
  const answers = sql.ref("memberships.answers");
  // SQLite would read an id such as `$a` or `[0]` as a path, so that key is renamed first.
  const [json, key] = /^[\w-]+$/.test(fieldId)
    ? [answers, fieldId]
    : [
        sql`replace(${answers}, ${`${JSON.stringify(fieldId)}:`}, ${`"${PLAIN_KEY}":`})`,
        PLAIN_KEY,
      ];
  return sql<string | null>`(jsonb(${json}) ->> cast(${key} as text))`;
}

const havingValue = (db: Database, communityId: string, fieldId: string) =>
  db
    .selectFrom("memberships")
    .where("communityId", "=", communityId)
    .where(fieldValue(fieldId), "is not", null);

export async function countValues(
  db: Database,
  community: CommunityRow,
  fieldId: string,
) {
  const field = storedFieldsOf(community).find(({ id }) => id === fieldId);
  if (!field) throw new Problem("notFound");
  const rows = await havingValue(db, community.id, fieldId)
    .select([
      fieldValue(fieldId).$notNull().as("value"),
      sql<number>`count(*)`.as("count"),
      sql<number>`cast(sum(count(*)) over () as integer)`.as("filled"),
    ])
    .groupBy("value")
    .orderBy("count", "desc")
    .orderBy("value")
    .limit(MAX_OPTIONS)
    .execute();
  return {
    filled: rows[0]?.filled ?? 0,
    values: field.kind === "photo" ? [] : rows,
  };
}

/** What one value of a field turns into: the same, another, one in another field, or nothing. */
type Conversion = (value: string) => FieldValues;

/** Converts every member's value in a field, letting other requests in between. */
async function convertValues(
  trx: Database,
  community: CommunityRow,
  { id: fieldId, kind }: ClubField,
  convert: Conversion,
  now: number,
): Promise<void> {
  const holders = await havingValue(trx, community.id, fieldId)
    .select(["id", fieldValue(fieldId).$notNull().as("value")])
    .execute();
  const converted = new Map(
    [...new Set(holders.map(({ value }) => value))].map((value) => [
      value,
      convert(value),
    ]),
  );
  // Who may see a picture follows from its field, so those are all held anew.
  const affected = holders.filter(
    ({ value }) =>
      kind === "photo" || converted.get(value)?.[fieldId] !== value,
  );
  for (const batch of batches(affected, ROWS_A_TURN)) {
    const rows = await trx
      .selectFrom("memberships")
      .selectAll()
      .where(
        "id",
        "in",
        batch.map(({ id }) => id),
      )
      .execute();
    const changes = rows.map((before) => {
      const { [fieldId]: value = "", ...others } = fieldValuesOf(before);
      const answers = JSON.stringify({ ...others, ...converted.get(value) });
      return { before, changes: { answers } };
    });
    const after = await updateMemberships(trx, changes, now);
    if (kind === "photo") await reholdPictures(trx, community, after);
    await nextTurn();
  }
}

/** A value that the changed field cannot hold goes to `spareId`. One whose choice is gone stays as it is. */
function conversionOf(
  before: ClubField,
  after: ClubField,
  spareId: string,
  renames: Rename[],
): Conversion {
  const renamed = new Map(renames.map(({ from, to }) => [from, to]));
  return (value) => {
    if ((before.kind === "photo") !== (after.kind === "photo"))
      return { [spareId]: value };
    if (after.kind !== "choice")
      return { [valueFault(after, value) ? spareId : after.id]: value };
    return {
      [after.id]: findOption(after, renamed.get(value) ?? value) ?? value,
    };
  };
}

const touchesValues = (before: ClubField, after: ClubField) =>
  before.kind !== after.kind ||
  JSON.stringify(before.options) !== JSON.stringify(after.options) ||
  (before.kind === "photo" && !before.adminOnly !== !after.adminOnly);

async function saveRemovedFields(
  trx: Database,
  communityId: string,
  fields: ClubField[],
) {
  await trx
    .updateTable("communities")
    .set({ removedFields: JSON.stringify(fields) })
    .where("id", "=", communityId)
    .execute();
}

/**
 * Makes members' values follow a change of the club's fields to `next`, and loses none: a field
 * that is left out is kept among the removed ones while anyone has a value in it. Needs the lock.
 */
export async function followFieldChanges(
  trx: Database,
  community: CommunityRow,
  next: ClubField[],
  renames: ReadonlyMap<string, Rename[]>,
  now: number,
): Promise<void> {
  const stored = storedFieldsOf(community);
  const removed = stored.filter(({ id }) => !next.some((at) => at.id === id));
  const conversions = new Map<ClubField, Conversion>();
  for (const after of next) {
    const before = stored.find(({ id }) => id === after.id);
    const renamed = renames.get(after.id) ?? [];
    if (!before || (!touchesValues(before, after) && !renamed.length)) continue;
    const spareId = randomBytes(4).toString("hex");
    if (before.kind !== after.kind) {
      const adminOnly = before.adminOnly || after.adminOnly;
      removed.push({ ...before, id: spareId, adminOnly });
    }
    conversions.set(before, conversionOf(before, after, spareId, renamed));
  }

  const changed = {
    ...community,
    form: JSON.stringify({ questions: next }),
    removedFields: JSON.stringify(removed),
  };
  for (const [field, convert] of conversions)
    await convertValues(trx, changed, field, convert, now);

  const inUse: ClubField[] = [];
  const wasRemoved = new Set(removedFieldsOf(community).map(({ id }) => id));
  for (const field of removed) {
    const used =
      wasRemoved.has(field.id) ||
      (await havingValue(trx, community.id, field.id)
        .select("id")
        .limit(1)
        .executeTakeFirst());
    if (used) inUse.push(field);
    await nextTurn();
  }
  if (inUse.length > Math.max(MAX_REMOVED_FIELDS, wasRemoved.size))
    throw new Problem("tooManyRemovedFields", { max: MAX_REMOVED_FIELDS });
  await saveRemovedFields(trx, community.id, inUse);
}

/** Deletes a removed field and its values for good. Needs the lock. */
export async function eraseValues(
  trx: Database,
  community: CommunityRow,
  field: ClubField,
  now: number,
): Promise<void> {
  await convertValues(trx, community, field, () => ({}), now);
  await saveRemovedFields(
    trx,
    community.id,
    removedFieldsOf(community).filter(({ id }) => id !== field.id),
  );
}
