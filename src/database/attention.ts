import { and, eq, isNotNull, ne, sql } from "drizzle-orm";
import { Problem } from "@/core/problems";
import type { Entity, RecordOf } from "@/core/records";
import { budgetId, ruleId } from "@/core/sync/ids";
import { mergedVehicle } from "@/core/sync/mergeVehicles";
import { tombstoneOf, versionOf, type Version } from "@/core/sync/versions";
import { announceChanges } from "./changes";
import { connection, database } from "./client";
import type { Connection, Database } from "./connection";
import { dequeue, hasNoRejectedVehicle, retryAfterVehicles } from "./outbox";
import { applyWrites, readRecord, writeRecords, type Write } from "./records";
import { outbox, records, vehicles } from "./schema";
import { readHeads, storeVersions } from "./store";

type Described = {
  [E in Entity]: { entity: E; record: RecordOf<E> | null };
}[Entity];

export type Rejection = Described & {
  id: string;
  problem: Problem;
  /** Whether the server has an earlier version to go back to. */
  isEdit: boolean;
  /** How many of a vehicle's records wait with it. */
  waiting: number;
};

/** A trip comes without its points, and a deletion without a record. */
export async function listRejections(db = database()): Promise<Rejection[]> {
  const rows = await db
    .select({
      id: outbox.id,
      code: outbox.problem,
      params: outbox.problemParams,
      isEdit: sql`${outbox.baseContent} is not null`.mapWith(Boolean),
      entity: records.entity,
      content: sql<
        string | null
      >`json_remove(${records.content}, '$.points', '$.breaks')`,
      waiting: sql<number>`(
        select count(*) from records child join outbox queued on queued.id = child.id
        where child.vehicleId = ${outbox}.id)`,
    })
    .from(outbox)
    .innerJoin(records, eq(records.id, outbox.id))
    .where(and(isNotNull(outbox.problem), hasNoRejectedVehicle));
  return rows.map(({ code, params, content, ...row }) => ({
    ...row,
    problem: new Problem(code ?? "invalid", params ?? {}),
    record: content && JSON.parse(content),
  }));
}

/** Goes back to the server's version, or deletes a record that the server never had. */
export async function discardRejected(
  id: string,
  { transaction, now }: Connection = connection(),
): Promise<void> {
  const changed = await transaction(async (tx) => {
    const [entry] = await tx
      .select()
      .from(outbox)
      .where(and(eq(outbox.id, id), isNotNull(outbox.problem)));
    const head = (await readHeads(tx, [id])).get(id);
    if (!entry || !head) return [];
    const { entity } = head;
    const { baseContent, baseUpdatedAt } = entry;
    if (baseUpdatedAt === null && !head.deleted)
      return applyWrites(tx, [{ entity, deleteId: id }], now());
    const stamp = baseUpdatedAt ?? head.updatedAt;
    const base = baseContent
      ? versionOf(entity, JSON.parse(baseContent), stamp)
      : tombstoneOf(head, stamp);
    await dequeue(tx, [base]);
    await retryAfterVehicles(tx, [base]);
    return storeVersions(tx, [base]);
  });
  announceChanges(changed, "local");
}

async function otherWithPlate(tx: Database, id: string, plate: string) {
  const [other] = await tx
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(eq(vehicles.plate, plate), ne(vehicles.id, id)));
  return other ? readRecord("vehicle", other.id, tx) : null;
}

async function requireVehicle(tx: Database, id: string) {
  const vehicle = await readRecord("vehicle", id, tx);
  if (!vehicle) throw new Problem("notFound");
  return vehicle;
}

/** `plate` is already normalised. */
export const changePlate = (id: string, plate: string) =>
  writeRecords(async (tx) => {
    if (await otherWithPlate(tx, id, plate))
      throw new Problem("plateConflict", { plate });
    const row = { ...(await requireVehicle(tx, id)), plate };
    return [{ entity: "vehicle", row }];
  });

/** Budgets and rules take their ids from their vehicle. */
function moved({ entity, content }: Version, vehicleId: string): Write {
  const row = { ...JSON.parse(content ?? "{}"), vehicleId };
  if (entity === "budget")
    row.id = budgetId(vehicleId, row.month, row.category);
  if (entity === "reminderRule") row.id = ruleId(vehicleId, row.component);
  return { entity, row } as Write;
}

/** Moves all of a vehicle's records to the other one with its plate, and deletes it. */
export const mergeIntoTwin = (id: string, via?: Connection) =>
  writeRecords(async (tx) => {
    const twin = await requireVehicle(tx, id);
    const kept = await otherWithPlate(tx, id, twin.plate);
    if (!kept) throw new Problem("notFound");
    const writes: Write[] = [
      { entity: "vehicle", row: mergedVehicle(kept, twin) },
      { entity: "vehicle", deleteId: id },
    ];
    const children = tx.select().from(records).where(eq(records.vehicleId, id));
    for (const child of await children) {
      const write = moved(child, kept.id);
      // Where both have a budget or a rule for the same thing, the kept vehicle's stays.
      const taken =
        "row" in write &&
        write.row.id !== child.id &&
        (await readRecord(child.entity, write.row.id, tx));
      if (!taken) writes.push(write);
    }
    return writes;
  }, via);
