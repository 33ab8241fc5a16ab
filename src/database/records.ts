import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import { Problem } from "@/core/problems";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import {
  recordSchemas,
  type Entity,
  type RecordInput,
  type RecordOf,
} from "@/core/records";
import { editVersion } from "@/core/sync/edit";
import {
  nextStamp,
  tombstoneOf,
  versionOf,
  type Version,
} from "@/core/sync/versions";
import { among } from "./bulk";
import { announceChanges } from "./changes";
import { connection, database } from "./client";
import type { Connection, Database } from "./connection";
import { enqueue } from "./outbox";
import { outbox, records } from "./schema";
import { deletedVehiclesOf, storeVersions } from "./store";

interface Saving<E extends Entity> {
  entity: E;
  /**
   * The values that the person started from: the record as their form showed it, or a new
   * record's defaults. Only what differs from these can replace another device's edit.
   */
  shown?: object;
}

export type Write =
  | {
      [E in Entity]: Saving<E> &
        (
          | { row: RecordInput<E> }
          | { editId: string; fields: Partial<RecordInput<E>> }
        );
    }[Entity]
  | { entity: Entity; deleteId: string };

const idOf = (write: Write) =>
  "row" in write
    ? write.row.id
    : "editId" in write
      ? write.editId
      : write.deleteId;

function parseFields(entity: Entity, fields: object) {
  const shape: Record<string, z.ZodType> = recordSchemas[entity].shape;
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) =>
      shape[name] ? [[name, parseOrRefuse(shape[name], value)]] : [],
    ),
  );
}

/** The latest stamp that this device has seen on a vehicle or any of its records. */
async function lastUseOf(tx: Database, vehicleId: string): Promise<number> {
  const [[stamp] = []] = await tx.values<[number | null]>(sql`
    select max(stamp) from (
      select updatedAt as stamp from ${records} where vehicleId = ${vehicleId}
      union all select baseUpdatedAt from ${outbox} where id = ${vehicleId})`);
  return stamp ?? 0;
}

async function versionAfter(
  tx: Database,
  write: Write,
  current: Version | undefined,
  now: number,
): Promise<Version> {
  const { entity } = write;
  if (current && current.entity !== entity) throw new Problem("idInUse");
  const stamp = nextStamp(now, current?.updatedAt);
  if ("deleteId" in write) {
    const id = write.deleteId;
    const usedAt = entity === "vehicle" ? await lastUseOf(tx, id) : 0;
    return tombstoneOf({ id, entity }, nextStamp(stamp, usedAt));
  }

  const { shown } = write;
  if ("editId" in write) {
    if (!current?.content) throw new Problem("notFound");
    const fields = parseFields(entity, write.fields);
    return editVersion(current, { fields, shown }, stamp);
  }

  const fields = parseOrRefuse(recordSchemas[entity], write.row);
  if (current?.content) return editVersion(current, { fields, shown }, stamp);
  if (current && entity === "vehicle") throw new Problem("notFound");
  const created = versionOf(entity, fields, stamp);
  if (!shown) return created;
  // Defaults get the earliest stamp possible, so that they yield to what was set elsewhere.
  const fieldStamps = JSON.stringify({ "*": nextStamp(0, current?.updatedAt) });
  return editVersion({ ...created, fieldStamps }, { fields, shown }, stamp);
}

/** Stamps the writes and stores them together with their outbox entries. */
export async function applyWrites(
  tx: Database,
  writes: Write[],
  now: number,
): Promise<Entity[]> {
  const rows = await tx
    .select()
    .from(records)
    .where(among(records.id, writes.map(idOf)));
  const before = new Map<string, Version>(rows.map((row) => [row.id, row]));
  const after = new Map(before);
  for (const write of writes) {
    const id = idOf(write);
    after.set(id, await versionAfter(tx, write, after.get(id), now));
  }
  const versions = [...after.values()].filter(
    (version) => version !== before.get(version.id),
  );
  const deletedVehicles = await deletedVehiclesOf(tx, versions);
  if (deletedVehicles.size > 0) throw new Problem("notFound");
  await enqueue(tx, versions);
  return storeVersions(tx, versions, { before, deletedVehicles });
}

/**
 * Makes all the writes or none. Given a function, it runs that inside the transaction
 * first, so that a check, or a change to another table, commits with them.
 */
export async function writeRecords(
  writes: Write[] | ((tx: Database) => Promise<Write[]>),
  { transaction, now }: Connection = connection(),
): Promise<void> {
  const changed = await transaction(async (tx) =>
    applyWrites(tx, Array.isArray(writes) ? writes : await writes(tx), now()),
  );
  announceChanges(changed, "local");
}

/** Creates the record, or saves what was changed in it. */
export const saveRecord = <E extends Entity>(
  entity: E,
  row: RecordInput<E>,
  shown?: object,
) => writeRecords([{ entity, row, shown } as Write]);

/** Changes some fields of a record. */
export const editRecord = <E extends Entity>(
  entity: E,
  editId: string,
  fields: Partial<RecordInput<E>>,
  shown?: object,
) => writeRecords([{ entity, editId, fields, shown } as Write]);

export const deleteRecord = (entity: Entity, id: string) =>
  writeRecords([{ entity, deleteId: id }]);

/** The whole record as it syncs: a trip comes with its points. */
export async function readRecord<E extends Entity>(
  entity: E,
  id: string,
  db = database(),
): Promise<RecordOf<E> | null> {
  const found = await db
    .select()
    .from(records)
    .where(and(eq(records.id, id), eq(records.entity, entity)));
  const content = found[0]?.content;
  return content && (await deletedVehiclesOf(db, found)).size === 0
    ? (JSON.parse(content) as RecordOf<E>)
    : null;
}
