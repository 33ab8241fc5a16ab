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
import type { Context } from "../context";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { giveWay } from "../work/giveWay";
import { lockAsAdmin, membershipsById, requireAdmin } from "./access";
import { updateMemberships } from "./membershipWrites";
import { reholdPictures } from "./pictures";
import {
  fieldsOf,
  fieldValuesOf,
  removedFieldsOf,
  storedFieldsOf,
} from "./rows";
import type { CommunityRow } from "./tables";

const MAX_REMOVED_FIELDS = 60;
const ROWS_A_TURN = 100;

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

/** The members whose value in a field would change, in batches. */
async function findAffected(
  db: Database,
  communityId: string,
  { id: fieldId, kind }: ClubField,
  convert: Conversion,
) {
  const holders = await havingValue(db, communityId, fieldId)
    .select(["id", fieldValue(fieldId).$notNull().as("value")])
    .execute();
  // Who may see a picture follows from its field, so those are all held anew.
  const changing = new Set(
    [...new Set(holders.map(({ value }) => value))].filter(
      (value) => kind === "photo" || convert(value)[fieldId] !== value,
    ),
  );
  return batches(
    holders.filter(({ value }) => changing.has(value)).map(({ id }) => id),
    ROWS_A_TURN,
  );
}

async function convertMembers(
  trx: Database,
  community: CommunityRow,
  ids: string[],
  { id: fieldId, kind }: ClubField,
  convert: Conversion,
  now: number,
): Promise<void> {
  const rows = await membershipsById(trx, ids);
  const changes = [...rows.values()].flatMap((before) => {
    const { [fieldId]: value, ...others } = fieldValuesOf(before);
    if (value === undefined) return [];
    const answers = JSON.stringify({ ...others, ...convert(value) });
    return { before, changes: { answers } };
  });
  const after = await updateMemberships(trx, changes, now);
  if (kind === "photo") await reholdPictures(trx, community, after);
}

/** Converts every member's value in a field, in one transaction. */
async function convertValues(
  trx: Database,
  community: CommunityRow,
  field: ClubField,
  convert: Conversion,
  now: number,
): Promise<void> {
  for (const ids of await findAffected(trx, community.id, field, convert)) {
    await convertMembers(trx, community, ids, field, convert, now);
    await nextTurn();
  }
}

/**
 * Converts values in many short transactions, so that the one which changes the field finds little
 * left to do. It is for conversions that can be repeated, and stops if another admin changes the fields.
 */
async function convertAhead(
  { db, now }: Context,
  community: CommunityRow,
  actorId: string,
  field: ClubField,
  convert: Conversion,
): Promise<void> {
  for (const ids of await findAffected(db, community.id, field, convert)) {
    await giveWay();
    const converted = await db.transaction().execute(async (trx) => {
      const { form, removedFields } = (
        await lockAsAdmin(trx, community.id, actorId)
      ).community;
      if (form !== community.form || removedFields !== community.removedFields)
        return false;
      await convertMembers(trx, community, ids, field, convert, now());
      return true;
    });
    if (!converted) return;
  }
}

/** Call before `eraseValues`. */
export async function eraseAhead(
  context: Context,
  communityId: string,
  actorId: string,
  fieldId: string,
): Promise<void> {
  const { community } = await requireAdmin(context.db, communityId, actorId);
  const field = removedFieldsOf(community).find(({ id }) => id === fieldId);
  if (field) await convertAhead(context, community, actorId, field, () => ({}));
}

/** Call before a field is saved. Choices that swap names are left to `followFieldChanges`. */
export async function renameAhead(
  context: Context,
  communityId: string,
  actorId: string,
  after: ClubField,
  renames: Rename[],
): Promise<void> {
  const { community } = await requireAdmin(context.db, communityId, actorId);
  const before = fieldsOf(community).find(({ id }) => id === after.id);
  if (!before || before.kind === "photo" || after.kind !== "choice") return;
  const choiceOf = choiceAfter(after, renames);
  const repeatable = renames.every(
    ({ from }) => choiceOf(choiceOf(from)) === choiceOf(from),
  );
  if (repeatable && touchesValues(before, after))
    await convertAhead(context, community, actorId, before, (value) => ({
      [after.id]: choiceOf(value),
    }));
}

function choiceAfter(field: ClubField, renames: Rename[]) {
  const renamed = new Map(renames.map(({ from, to }) => [from, to]));
  return (value: string) =>
    findOption(field, renamed.get(value) ?? value) ?? value;
}

/** A value that the changed field cannot hold goes to `spareId`. One whose choice is gone stays as it is. */
function conversionOf(
  before: ClubField,
  after: ClubField,
  spareId: string,
  renames: Rename[],
): Conversion {
  const choiceOf = choiceAfter(after, renames);
  return (value) => {
    if ((before.kind === "photo") !== (after.kind === "photo"))
      return { [spareId]: value };
    if (after.kind !== "choice")
      return { [valueFault(after, value) ? spareId : after.id]: value };
    return { [after.id]: choiceOf(value) };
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
