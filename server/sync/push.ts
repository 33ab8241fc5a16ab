import { sql } from "kysely";
import type { PushAnswer } from "@/core/sync/routes";
import type { Context } from "../context";
import { batches } from "../database/batches";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { claimMedia, holdClaimedMedia } from "../media/holders";
import { cursorOf } from "./cursor";
import { isIncoming, type Incoming, type Refused } from "./incoming";
import { mergePush, type Account } from "./merge";
import type { SyncRecord, SyncTables } from "./tables";

interface Push {
  ownerId: string;
  changes: (Incoming | Refused)[];
  since?: string;
}

export const RECORD_HOLDER = "record";

const CHANGING = [
  "seq",
  "vehicleId",
  "updatedAt",
  "size",
  "plate",
  "km",
  "hasMedia",
  "restamped",
] as const;

const KNOWN = ["ownerId", "id", "entity", ...CHANGING] as const;

/** The usual push is a row or two, for which prepared statements beat building a bulk one. */
const FEW = 4;

type Lookup = "id" | "plate" | "vehicleId";

const selectWhere = (
  db: Database,
  ownerId: string,
  column: Lookup,
  values: string[],
) =>
  db
    .selectFrom("syncRecords")
    .select(KNOWN)
    .where("ownerId", "=", ownerId)
    .where(column, "in", values);

const selectPair = prepared(
  (db, key: { ownerId: string; first: string; second: string }) =>
    selectWhere(db, key.ownerId, "id", [key.first, key.second]),
);

const selectStart = prepared(
  (db, key: { ownerId: string; id: string; length: number }) =>
    db
      .selectFrom("syncRecords")
      .select(sql<string>`substr(content, 1, ${key.length})`.as("start"))
      .where("ownerId", "=", key.ownerId)
      .where("id", "=", key.id),
);

/** Loads all that merging will look at. Content, which can be megabytes, is left empty. */
async function loadAccount(
  trx: Database,
  head: SyncTables["syncHeads"],
  changes: Incoming[],
): Promise<Account> {
  const records = new Map<string, SyncRecord>();
  const { ownerId } = head;
  async function load(column: Lookup, values: (string | null)[]) {
    const wanted = [...new Set(values)].filter((value) => value !== null);
    for (const batch of batches(wanted)) {
      const [first = "", second = first] = batch;
      const rows = await (column === "id" && batch.length <= 2
        ? selectPair(trx, { ownerId, first, second })
        : selectWhere(trx, ownerId, column, batch).execute());
      for (const row of rows)
        records.set(row.id, { ...row, content: row.size > 0 ? "" : null });
    }
  }

  await load(
    "id",
    changes.flatMap(({ id, vehicleId }) => [id, vehicleId]),
  );
  const vehicles = changes.filter(({ entity }) => entity === "vehicle");
  await load(
    "plate",
    vehicles.map(({ plate }) => plate),
  );
  await load(
    "vehicleId",
    vehicles.map(({ id, content }) => (content === null ? id : null)),
  );

  // Only a tie compares content, and one character more than the other side decides it.
  for (const { id, updatedAt, content } of changes) {
    const stored = records.get(id);
    if (stored?.updatedAt !== updatedAt || !content || stored.content === null)
      continue;
    const length = Math.max(content.length, stored.content.length) + 1;
    const [row] = await selectStart(trx, { ownerId, id, length });
    stored.content = row?.start ?? "";
  }

  const urls = changes.flatMap((change) => change.urls);
  return {
    ...head,
    records,
    foreignUrls: await claimMedia(trx, urls, head.ownerId),
    written: new Map(),
    pictures: new Map(),
  };
}

const excluded = <Column extends string>(columns: readonly Column[]) =>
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

const lockHead = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .insertInto("syncHeads")
    .values({ ownerId, seq: 0, size: 0 })
    .onConflict((conflict) =>
      conflict.column("ownerId").doUpdateSet(excluded(["ownerId"])),
    )
    .returning([
      "ownerId",
      "seq",
      "size",
      sql<string>`(select value from "syncEpoch")`.as("epoch"),
    ]),
);

const saveHead = prepared((db, head: SyncTables["syncHeads"]) =>
  db
    .updateTable("syncHeads")
    .set({ seq: head.seq, size: head.size })
    .where("ownerId", "=", head.ownerId),
);

async function saveAccount(trx: Database, account: Account): Promise<void> {
  const { ownerId, written, pictures } = account;
  const rows = [...written.values()];
  if (rows.length <= FEW) for (const row of rows) await upsertOne(trx, row);
  else
    for (const batch of batches(rows))
      await upsertRecords(trx, batch).execute();
  await saveHead(trx, account);
  await holdClaimedMedia(
    trx,
    { kind: RECORD_HOLDER },
    [...pictures].map(([id, urls]) => ({ id: `${ownerId}/${id}`, urls })),
  );
}

export async function commitPush(
  { db, bus, now }: Context,
  { ownerId, changes, since }: Push,
): Promise<PushAnswer> {
  let changed = false;
  const answer = await db.transaction().execute(async (trx) => {
    const [head] = await lockHead(trx, { ownerId });
    if (!head) throw new Error("The owner's counter could not be locked.");
    const account = await loadAccount(trx, head, changes.filter(isIncoming));
    const time = now();
    const { results, verbatim } = mergePush(account, changes, time);
    changed = account.written.size > 0;
    if (changed) await saveAccount(trx, account);
    const current = verbatim && since === cursorOf(head.epoch, head.seq);
    return {
      results,
      serverTime: new Date(time).toISOString(),
      cursor: current ? cursorOf(head.epoch, account.seq) : undefined,
    };
  });
  if (changed)
    bus.publish({
      audience: { users: [ownerId] },
      event: { type: "sync.changed" },
    });
  return answer;
}
