import { eq, getTableColumns, sql } from "drizzle-orm";
import { vehicleLabel } from "@/core/garage/vehicle";
import { Problem } from "@/core/problems";
import type { Entity } from "@/core/records";
import { mergeVersions } from "@/core/sync/merge";
import { tombstoneOf, type Version } from "@/core/sync/versions";
import { among } from "./bulk";
import type { Database } from "./connection";
import { dequeue, NO_PROBLEM, retryAfterVehicles } from "./outbox";
import { outbox, records } from "./schema";
import { storeVersions } from "./store";

// What the server's answers and versions do to the changes that are queued here.

async function readQueued(tx: Database, versions: Version[]) {
  const ids = versions.map(({ id }) => id);
  // The cross join and the plus start the search from the outbox, which is nearly always empty.
  const rows = await tx
    .select({
      ours: getTableColumns(records),
      isEdit: sql`${outbox.baseContent} is not null`.mapWith(Boolean),
      deletedWithVehicle: outbox.deletedWithVehicle,
    })
    .from(outbox)
    .crossJoin(records)
    .where(
      sql`${records.id} = ${outbox.id} and ${among(sql`+${outbox.id}`, ids)}`,
    );
  return new Map(rows.map((row) => [row.ours.id, row]));
}

/** A rejected change gets another try on the new version. */
const rebase = (tx: Database, base: Version) =>
  tx
    .update(outbox)
    .set({
      baseUpdatedAt: base.updatedAt,
      baseContent: base.content,
      baseFieldStamps: base.fieldStamps,
      ...NO_PROBLEM,
    })
    .where(eq(outbox.id, base.id));

const reject = (tx: Database, id: string, { code, params }: Problem) =>
  tx
    .update(outbox)
    .set({ problem: code, problemParams: params })
    .where(eq(outbox.id, id));

export interface Verdict {
  sent: Version;
  outcome: "applied" | "superseded" | Problem;
}

/** A verdict is about the version that was sent. A record edited since then stays queued. */
export async function settle(tx: Database, verdicts: Verdict[]): Promise<void> {
  const queued = await readQueued(
    tx,
    verdicts.map(({ sent }) => sent),
  );
  const done: Version[] = [];
  for (const { sent, outcome } of verdicts) {
    const entry = queued.get(sent.id);
    if (entry?.ours.updatedAt !== sent.updatedAt) {
      if (outcome === "applied") await rebase(tx, sent);
    } else if (typeof outcome === "string") done.push(sent);
    else if (outcome.code === "vehicleDeleted" && entry.deletedWithVehicle)
      await storeVersions(tx, [tombstoneOf(sent, sent.updatedAt)]);
    else await reject(tx, sent.id, outcome);
  }
  await dequeue(tx, done);
  await retryAfterVehicles(tx, done);
}

/** The server's version replaces ours. Our queued edits are laid over it, and stay queued. */
export async function applyPulled(
  tx: Database,
  pulled: Version[],
): Promise<Entity[]> {
  if (pulled.length === 0) return [];
  const queued = await readQueued(tx, pulled);
  const stored: Version[] = [];
  const done: Version[] = [];
  for (const theirs of pulled) {
    const { ours, isEdit } = queued.get(theirs.id) ?? {};
    const merged = ours ? mergeVersions(theirs, ours) : theirs;
    if (merged !== ours) stored.push(merged);
    if (!ours) continue;
    const lostVehicle =
      ours.entity === "vehicle" &&
      merged.content === null &&
      (isEdit || ours.updatedAt > theirs.updatedAt) &&
      ours.content;
    if (merged === theirs && !lostVehicle) done.push(theirs);
    else await rebase(tx, theirs);
    if (lostVehicle) {
      const vehicle = vehicleLabel(JSON.parse(lostVehicle));
      await reject(
        tx,
        ours.id,
        new Problem("editedAfterDeletion", { vehicle }),
      );
    }
  }
  await dequeue(tx, done);
  await retryAfterVehicles(tx, pulled);
  return storeVersions(tx, stored);
}
