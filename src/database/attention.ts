import { and, eq, isNotNull, ne, sql } from "drizzle-orm";
import { reservedPlate } from "@/core/garage/vehicle";
import { Problem } from "@/core/problems";
import type { Entity, RecordOf } from "@/core/records";
import { budgetId, ruleId } from "@/core/sync/ids";
import { mergedVehicle } from "@/core/sync/mergeVehicles";
import type { Version } from "@/core/sync/versions";
import { announceChanges } from "./changes";
import { connection, database } from "./client";
import type { Connection, Database } from "./connection";
import {
  baseOf,
  dequeue,
  hasNoRejectedVehicle,
  retryAfterVehicles,
} from "./outbox";
import { applyWrites, readRecord, writeRecords, type Write } from "./records";
import { outbox, records, vehicles } from "./schema";
import { storeVersions } from "./store";

type Described = {
  [E in Entity]: { entity: E; record: RecordOf<E> | null };
}[Entity];

export type Rejection = Described & {
  id: string;
  problem: Problem;
  /** Whether the server has an earlier version to go back to. */
  isEdit: boolean;
  isDeletion: boolean;
  /** How many of a vehicle's records wait with it. */
  waiting: number;
};

/** A trip comes without its points, and a deletion with the record that it would delete. */
export async function listRejections(db = database()): Promise<Rejection[]> {
  const rows = await db
    .select({
      id: outbox.id,
      code: outbox.problem,
      params: outbox.problemParams,
      isEdit: sql`${outbox.baseContent} is not null`.mapWith(Boolean),
      isDeletion: sql`${records.content} is null`.mapWith(Boolean),
      entity: records.entity,
      content: sql<
        string | null
      >`json_remove(coalesce(${records.content}, ${outbox.baseContent}), '$.points', '$.breaks')`,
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
    const [ours] = await tx.select().from(records).where(eq(records.id, id));
    if (!entry || !ours) return [];
    if (entry.baseUpdatedAt === null && ours.content)
      return applyWrites(tx, [{ entity: ours.entity, deleteId: id }], now());
    const base = baseOf(ours, entry);
    await dequeue(tx, [base]);
    await retryAfterVehicles(tx, [base]);
    return storeVersions(tx, [base]);
  });
  announceChanges(changed, "local");
}

async function otherWithPlate(tx: Database, id: string, plate: string) {
  const others = await tx.select().from(vehicles).where(ne(vehicles.id, id));
  const other = others.find(
    (each) => reservedPlate(each) === reservedPlate({ plate }),
  );
  return other ? readRecord("vehicle", other.id, tx) : null;
}

async function requireVehicle(tx: Database, id: string) {
  const vehicle = await readRecord("vehicle", id, tx);
  if (!vehicle) throw new Problem("notFound");
  return vehicle;
}

export const changePlate = (id: string, plate: string) =>
  writeRecords(async (tx) => {
    if (await otherWithPlate(tx, id, plate))
      throw new Problem("plateConflict", { plate });
    return [{ entity: "vehicle", editId: id, fields: { plate } }];
  });

/** Budgets and rules take their ids from their vehicle. Where it has the same one, its own stays. */
function moved(
  { id, entity, content }: Version,
  vehicleId: string | null,
): Write[] {
  const row = { ...JSON.parse(content ?? "{}"), vehicleId };
  if (entity === "budget")
    row.id = budgetId(row.vehicleId, row.month, row.category);
  if (entity === "reminderRule") row.id = ruleId(row.vehicleId, row.component);
  return (
    row.id === id
      ? [{ entity, editId: id, fields: { vehicleId } }]
      : [
          { entity, row, shown: row },
          { entity, deleteId: id },
        ]
  ) as Write[];
}

/** Keeps a record whose vehicle is gone. Only a trip can do without one. */
export const moveToVehicle = (
  id: string,
  vehicleId: string | null,
  via?: Connection,
) =>
  writeRecords(async (tx) => {
    const found = await tx.select().from(records).where(eq(records.id, id));
    return found.flatMap((record) => moved(record, vehicleId));
  }, via);

/** Moves all of a vehicle's records to the other one with its plate, and deletes it. */
export const mergeIntoTwin = (id: string, via?: Connection) =>
  writeRecords(async (tx) => {
    const twin = await requireVehicle(tx, id);
    const kept = await otherWithPlate(tx, id, twin.plate);
    if (!kept) throw new Problem("notFound");
    const children = tx.select().from(records).where(eq(records.vehicleId, id));
    return [
      { entity: "vehicle", row: mergedVehicle(kept, twin) },
      { entity: "vehicle", deleteId: id },
      ...(await children).flatMap((child) => moved(child, kept.id)),
    ];
  }, via);
