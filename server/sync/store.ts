import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { barePlate } from "@/core/garage/vehicle";
import { Problem } from "@/core/problems";
import { needsMerging } from "@/core/sync/merge";
import { MAX_PUSH_BYTES } from "@/core/sync/routes";
import { batches } from "../database/batches";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { claimMedia, holdClaimedMedia } from "../media/holders";
import { asTombstone, write, type Account } from "./account";
import type { Incoming } from "./incoming";
import type { SyncRecord, SyncTables } from "./tables";

export const RECORD_HOLDER = "record";

const CHANGING = [
  "seq",
  "vehicleId",
  "updatedAt",
  "fieldStamps",
  "size",
  "plate",
  "km",
  "tripReading",
  "hasMedia",
  "restamped",
] as const;

const KNOWN = ["ownerId", "id", "entity", ...CHANGING] as const;

/** The usual push is a row or two, for which prepared statements beat building a bulk one. */
const FEW = 4;

/** Other requests get the thread after this many rows. */
const ROWS_AT_ONCE = 250;

/** A trip's content, which can be megabytes, is left empty. */
const selectWhere = (
  db: Database,
  ownerId: string,
  column: "id" | "plate" | "vehicleId",
  values: string[],
) =>
  db
    .selectFrom("syncRecords")
    .select(KNOWN)
    .select(
      sql<
        string | null
      >`case when entity = 'trip' and size > 0 then '' else content end`.as(
        "content",
      ),
    )
    .where("ownerId", "=", ownerId)
    .where(column, "in", values);

const selectPair = prepared(
  (db, key: { ownerId: string; first: string; second: string }) =>
    selectWhere(db, key.ownerId, "id", [key.first, key.second]),
);

/** Fills in the trips that a change ties with, is merged into, or would give another reading. */
async function loadTrips(
  trx: Database,
  records: Account["records"],
  changes: Incoming[],
): Promise<void> {
  let loaded = 0;
  for (const change of changes) {
    const stored = records.get(change.id);
    if (stored?.content !== "" || !change.content) continue;
    const compared = change.byField
      ? needsMerging(stored, change)
      : stored.updatedAt === change.updatedAt ||
        stored.tripReading !== change.tripReading;
    if (!compared) continue;
    if (loaded > MAX_PUSH_BYTES) throw new Problem("tooLarge");
    loaded += stored.size;
    const { content } = await trx
      .selectFrom("syncRecords")
      .select("content")
      .where("ownerId", "=", stored.ownerId)
      .where("id", "=", stored.id)
      .executeTakeFirstOrThrow();
    stored.content = content;
  }
}

async function lastUseOf(trx: Database, ownerId: string, vehicleIds: string[]) {
  const rows = vehicleIds.length
    ? await trx
        .selectFrom("syncRecords")
        .select((eb) => ["vehicleId", eb.fn.max("updatedAt").as("stamp")])
        .where("ownerId", "=", ownerId)
        .where("vehicleId", "in", vehicleIds)
        .groupBy("vehicleId")
        .execute()
    : [];
  return new Map(rows.map(({ vehicleId, stamp }) => [vehicleId, stamp]));
}

export const deletedVehicles = (
  versions: Pick<SyncRecord, "id" | "entity" | "content">[],
): string[] =>
  versions
    .filter(({ entity, content }) => entity === "vehicle" && content === null)
    .map(({ id }) => id);

/** Loads all that merging will look at. */
export async function loadAccount(
  trx: Database,
  head: SyncTables["syncHeads"],
  changes: Incoming[],
): Promise<Account> {
  const records = new Map<string, SyncRecord>();
  const { ownerId } = head;
  async function load(column: "id" | "plate", values: (string | null)[]) {
    const wanted = [...new Set(values)].filter((value) => value !== null);
    for (const batch of batches(wanted)) {
      const [first = "", second = first] = batch;
      const rows = await (column === "id" && batch.length <= 2
        ? selectPair(trx, { ownerId, first, second })
        : selectWhere(trx, ownerId, column, batch).execute());
      for (const row of rows) records.set(row.id, row);
    }
  }

  await load(
    "id",
    changes.flatMap(({ id, vehicleId }) => [id, vehicleId]),
  );
  // A merged record may stay with the vehicle that it has here.
  await load(
    "id",
    [...records.values()]
      .map(({ vehicleId }) => vehicleId)
      .filter((id) => id && !records.has(id)),
  );
  // A merged vehicle may take its plate from either side, also from one that was sold.
  await load(
    "plate",
    changes
      .filter(({ entity }) => entity === "vehicle")
      .flatMap((change) => [change, records.get(change.id)])
      .map((side) => barePlate(JSON.parse(side?.content || "{}").plate ?? "")),
  );
  await loadTrips(trx, records, changes);

  const urls = changes.flatMap((change) => change.urls);
  return {
    ...head,
    records,
    lastUsed: await lastUseOf(trx, ownerId, deletedVehicles(changes)),
    foreignUrls: await claimMedia(trx, urls, ownerId),
    written: new Map(),
    pictures: new Map(),
  };
}

export const excluded = <Column extends string>(columns: readonly Column[]) =>
  Object.fromEntries(
    columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );

const upsertRecords = (db: Database, rows: SyncRecord[]) =>
  db
    .insertInto("syncRecords")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["ownerId", "id"])
        .doUpdateSet(excluded([...CHANGING, "content"])),
    );

const upsertOne = prepared((db, row: SyncRecord) => {
  const values = [...KNOWN, "content" as const].map((name) => [
    name,
    row[name],
  ]);
  return upsertRecords(db, [Object.fromEntries(values)]);
});

/** Saves what has been written to the account, and forgets it. */
export async function saveWritten(trx: Database, account: Account) {
  const { ownerId, records, written, pictures } = account;
  const rows = [...written.values()];
  if (rows.length <= FEW) for (const row of rows) await upsertOne(trx, row);
  else
    for (const batch of batches(rows, ROWS_AT_ONCE)) {
      await setImmediate();
      await upsertRecords(trx, batch).execute();
    }
  await holdClaimedMedia(
    trx,
    { kind: RECORD_HOLDER },
    [...pictures].map(([id, urls]) => ({ id: `${ownerId}/${id}`, urls })),
  );
  for (const map of [records, written, pictures]) map.clear();
}

/** Turns the records of deleted vehicles into tombstones. */
export async function deleteRecordsOf(
  trx: Database,
  account: Account,
  vehicleIds: string[],
): Promise<void> {
  for (let after = ""; vehicleIds.length > 0;) {
    const page = await selectWhere(
      trx,
      account.ownerId,
      "vehicleId",
      vehicleIds,
    )
      .where("id", ">", after)
      .orderBy("id")
      .limit(ROWS_AT_ONCE)
      .execute();
    if (page.length === 0) return;
    for (const record of page) {
      account.records.set(record.id, record);
      write(account, asTombstone(record));
      after = record.id;
    }
    await saveWritten(trx, account);
  }
}
