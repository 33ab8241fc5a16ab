import { and, eq, sql } from "drizzle-orm";
import { Problem } from "@/core/problems";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import {
  recordSchemas,
  type Entity,
  type RecordInput,
  type RecordOf,
} from "@/core/records";
import { nextStamp, tombstoneOf, versionOf } from "@/core/sync/versions";
import { among } from "./bulk";
import { announceChanges } from "./changes";
import { connection, database } from "./client";
import type { Connection, Database } from "./connection";
import { outbox, records } from "./schema";
import { deletedVehiclesOf, readHeads, storeVersions } from "./store";

export type Write =
  | { [E in Entity]: { entity: E; row: RecordInput<E> } }[Entity]
  | { entity: Entity; deleteId: string };

const idOf = (write: Write) => ("row" in write ? write.row.id : write.deleteId);

/** Stamps the writes and stores them together with their outbox entries. */
export async function applyWrites(
  tx: Database,
  writes: Write[],
  now: number,
): Promise<Entity[]> {
  const latest = new Map(writes.map((write) => [idOf(write), write]));
  const ids = [...latest.keys()];
  const heads = await readHeads(tx, ids);
  const versions = [...latest].map(([id, write]) => {
    const { entity } = write;
    const head = heads.get(id);
    if (head && head.entity !== entity) throw new Problem("idInUse");
    const stamp = nextStamp(now, head?.updatedAt);
    return "row" in write
      ? versionOf(
          entity,
          parseOrRefuse(recordSchemas[entity], write.row),
          stamp,
        )
      : tombstoneOf({ id, entity }, stamp);
  });

  // A record with no entry yet is as the server has it, which makes it the base.
  await tx.run(sql`
    insert or ignore into ${outbox} (id, baseUpdatedAt, baseContent)
    select value, updatedAt, content
    from json_each(${JSON.stringify(ids)}) left join ${records} on ${records.id} = value`);
  await tx
    .update(outbox)
    .set({ problem: null, problemParams: null })
    .where(among(outbox.id, ids));
  // Records that waited for a rejected vehicle follow it again.
  if (versions.some(({ entity }) => entity === "vehicle"))
    await tx
      .update(outbox)
      .set({ problem: null, problemParams: null })
      .where(eq(outbox.problem, "vehicleMissing"));
  const changed = await storeVersions(tx, versions);
  if ((await deletedVehiclesOf(tx, versions)).size > 0)
    throw new Problem("notFound");
  return changed;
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

/** Creates or replaces the whole record. */
export const saveRecord = <E extends Entity>(entity: E, row: RecordInput<E>) =>
  writeRecords([{ entity, row } as Write]);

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
