import { and, eq, gt, inArray, isNull, ne, or, sql } from "drizzle-orm";
import { MAX_TRIP_POINTS } from "@/core/records";
import { editVersion } from "@/core/sync/edit";
import { restamp } from "@/core/sync/stamps";
import { tombstoneOf, versionOf, type Version } from "@/core/sync/versions";
import { segmentsOf, storedRoute } from "@/core/trips/geometry";
import { among } from "./bulk";
import type { Database, Reader } from "./connection";
import { outbox, records } from "./schema";
import { storeVersions } from "./store";

const ofRecord = eq(outbox.id, records.id);

/** Lookups start from the outbox, which is nearly always empty, never from `records`. */
const isQueued = sql`${records.id} in (select id from ${outbox})`;

/** The records of a rejected vehicle wait with it. Those of a deleted one are each decided on their own. */
export const hasNoRejectedVehicle = sql`coalesce(${records.vehicleId}, '') not in (select id from ${outbox} where problem <> 'editedAfterDeletion')`;

const isSendable = and(isNull(outbox.problem), hasNoRejectedVehicle);

function belongsTo(vehicles: Version[]) {
  const ids = vehicles.map(({ id }) => id);
  return sql`${outbox.id} in (select id from ${records} where ${among(records.vehicleId, ids)})`;
}

export const NO_PROBLEM = { problem: null, problemParams: null };

/** Call before the versions are stored: a record with no entry yet is as the server has it. */
export async function enqueue(tx: Database, versions: Version[]) {
  if (versions.length === 0) return;
  await tx.run(sql`
    insert into ${outbox} (id, baseUpdatedAt, baseContent, baseFieldStamps)
    select value, updatedAt, content, fieldStamps
    from json_each(${JSON.stringify(versions.map(({ id }) => id))})
    left join ${records} on ${records.id} = value where true
    on conflict (id) do update
    set problem = null, problemParams = null, deletedWithVehicle = null`);

  const vehicles = versions.filter(({ entity }) => entity === "vehicle");
  if (vehicles.length === 0) return;
  // Records that waited for a rejected vehicle follow it again.
  await tx
    .update(outbox)
    .set(NO_PROBLEM)
    .where(eq(outbox.problem, "vehicleMissing"));
  await tx
    .update(outbox)
    .set({ ...NO_PROBLEM, deletedWithVehicle: true })
    .where(belongsTo(vehicles.filter(({ content }) => !content)));
}

/** The server's version of a queued record, as this device last saw it. */
export function baseOf(
  queued: Version,
  entry: typeof outbox.$inferSelect,
): Version {
  const stamp = entry.baseUpdatedAt ?? queued.updatedAt;
  if (!entry.baseContent) return tombstoneOf(queued, stamp);
  const base = versionOf(queued.entity, JSON.parse(entry.baseContent), stamp);
  return { ...base, fieldStamps: entry.baseFieldStamps };
}

export async function countOutbox(db: Reader) {
  const [counts] = await db
    .select({
      all: sql<number>`count(*)`,
      sendable: sql<number>`count(*) filter (where ${isSendable})`,
      rejected: sql<number>`count(${outbox.problem}) filter (where ${hasNoRejectedVehicle})`,
    })
    .from(outbox)
    .leftJoin(records, ofRecord);
  return counts ?? { all: 0, sendable: 0, rejected: 0 };
}

export interface BatchLimits {
  rows: number;
  bytes: number;
}

/** Vehicles first, since the server needs them for the rest. One long trip goes alone. */
export async function nextBatch(
  tx: Database,
  limits: BatchLimits,
): Promise<Version[]> {
  const queue = await tx
    .select({
      id: outbox.id,
      bytes: sql<number>`coalesce(octet_length(${records.content}), 0)`,
    })
    .from(outbox)
    .leftJoin(records, ofRecord)
    .where(isSendable)
    .orderBy(sql`${records.entity} <> 'vehicle'`, sql`${outbox}.rowid`)
    .limit(limits.rows);
  let bytes = 0;
  const ids = queue
    .filter((entry, at) => (bytes += entry.bytes) <= limits.bytes || at === 0)
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  return tx.select().from(records).where(among(records.id, ids));
}

/** Changes that wait for some vehicle to change get another try whenever one does. */
export async function retryAfterVehicles(tx: Database, settled: Version[]) {
  const vehicles = settled.filter(({ entity }) => entity === "vehicle");
  if (vehicles.length === 0) return;
  await tx
    .update(outbox)
    .set(NO_PROBLEM)
    .where(
      or(
        inArray(outbox.problem, ["plateConflict", "vehicleMissing"]),
        and(
          eq(outbox.problem, "vehicleDeleted"),
          belongsTo(vehicles.filter(({ content }) => content)),
        ),
      ),
    );
}

export async function dequeue(tx: Database, versions: { id: string }[]) {
  if (versions.length === 0) return;
  const ids = versions.map(({ id }) => id);
  await tx.delete(outbox).where(among(outbox.id, ids));
}

/**
 * Brings back stamps that a wrong clock put in the future, before they are sent. They stop
 * at the latest that the server accepts, so they still beat what they were made on.
 */
export async function capStamps(tx: Database, latest: number) {
  const ahead = await tx
    .select()
    .from(records)
    .where(and(isQueued, gt(records.updatedAt, latest)));
  return storeVersions(
    tx,
    ahead.map((version) => restamp(version, latest)),
  );
}

/** Thins the queued trips that were saved with more points than the server takes. */
export async function thinLongTrips(tx: Database): Promise<void> {
  const points = sql`json_array_length(${records.content}, '$.points')`;
  const long = await tx
    .select()
    .from(records)
    .where(
      and(isQueued, eq(records.entity, "trip"), gt(points, MAX_TRIP_POINTS)),
    );
  const thinned = long.map((trip) => {
    const fields = storedRoute(segmentsOf(JSON.parse(trip.content ?? "{}")));
    return editVersion(trip, { fields }, trip.updatedAt + 1);
  });
  await storeVersions(tx, thinned);
}

/** For a server that was restored. Pulling then dequeues whatever it still has. */
export async function queueEverything(tx: Database): Promise<void> {
  await tx.run(sql`
    insert or replace into ${outbox} (id, deletedWithVehicle)
    select id, deletedWithVehicle from ${records} left join ${outbox} using (id)`);
}

/** An edit of a deleted vehicle is left as it is: it only waits to be read. */
export async function retryRejected(tx: Database): Promise<void> {
  await tx
    .update(outbox)
    .set(NO_PROBLEM)
    .where(ne(outbox.problem, "editedAfterDeletion"));
}
