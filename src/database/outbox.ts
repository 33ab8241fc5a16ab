import { and, eq, gt, inArray, isNotNull, isNull, sql } from "drizzle-orm";
import type { Problem } from "@/core/problems";
import type { Entity } from "@/core/records";
import { supersedes, type Version } from "@/core/sync/versions";
import { among } from "./bulk";
import type { Database, Reader } from "./connection";
import { outbox, records } from "./schema";
import { storeVersions } from "./store";

const ofRecord = eq(outbox.id, records.id);

/** Lookups start from the outbox, which is nearly always empty, never from `records`. */
const isQueued = sql`${records.id} in (select id from ${outbox})`;

/** The records of a rejected vehicle wait with it. */
export const hasNoRejectedVehicle = sql`coalesce(${records.vehicleId}, '') not in (select id from ${outbox} where problem is not null)`;

const isSendable = and(isNull(outbox.problem), hasNoRejectedVehicle);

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

async function queuedVersions(tx: Database, versions: Version[]) {
  const ids = versions.map(({ id }) => id);
  const rows = await tx
    .select()
    .from(records)
    .where(and(isQueued, among(sql`+${records.id}`, ids)));
  return new Map(rows.map((row) => [row.id, row]));
}

/** These wait for some vehicle to change, so they get another try whenever one does. */
export async function retryAfterVehicles(tx: Database, settled: Version[]) {
  if (!settled.some(({ entity }) => entity === "vehicle")) return;
  await tx
    .update(outbox)
    .set({ problem: null, problemParams: null })
    .where(inArray(outbox.problem, ["plateConflict", "vehicleMissing"]));
}

const rebase = (tx: Database, { id, updatedAt, content }: Version) =>
  tx
    .update(outbox)
    .set({ baseUpdatedAt: updatedAt, baseContent: content })
    .where(eq(outbox.id, id));

export interface Verdict {
  sent: Version;
  outcome: "applied" | "superseded" | Problem;
}

/** A verdict is about the version that was sent. A record edited since then stays queued. */
export async function settle(tx: Database, verdicts: Verdict[]): Promise<void> {
  const current = await queuedVersions(
    tx,
    verdicts.map(({ sent }) => sent),
  );
  const done: Version[] = [];
  for (const { sent, outcome } of verdicts) {
    if (current.get(sent.id)?.updatedAt !== sent.updatedAt) {
      if (outcome === "applied") await rebase(tx, sent);
    } else if (typeof outcome === "string") {
      done.push(sent);
    } else {
      await tx
        .update(outbox)
        .set({ problem: outcome.code, problemParams: outcome.params })
        .where(eq(outbox.id, sent.id));
    }
  }
  await dequeue(tx, done);
  await retryAfterVehicles(tx, done);
}

export async function dequeue(tx: Database, versions: { id: string }[]) {
  if (versions.length === 0) return;
  const ids = versions.map(({ id }) => id);
  await tx.delete(outbox).where(among(outbox.id, ids));
}

/** The server's version replaces ours, unless ours is still queued and beats it. */
export async function applyPulled(
  tx: Database,
  pulled: Version[],
): Promise<Entity[]> {
  if (pulled.length === 0) return [];
  const queued = await queuedVersions(tx, pulled);
  const taken: Version[] = [];
  for (const theirs of pulled) {
    const ours = queued.get(theirs.id);
    if (ours && supersedes(ours, theirs)) await rebase(tx, theirs);
    else taken.push(theirs);
  }
  await dequeue(
    tx,
    taken.filter(({ id }) => queued.has(id)),
  );
  await retryAfterVehicles(tx, pulled);
  return storeVersions(tx, taken);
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
    ahead.map((version) => ({ ...version, updatedAt: latest })),
  );
}

/** For a server that was restored. Pulling then dequeues whatever it still has. */
export async function queueEverything(tx: Database): Promise<void> {
  await tx.run(
    sql`insert or replace into ${outbox} (id) select id from ${records}`,
  );
}

export async function retryRejected(tx: Database): Promise<void> {
  await tx
    .update(outbox)
    .set({ problem: null, problemParams: null })
    .where(isNotNull(outbox.problem));
}
