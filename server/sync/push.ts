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

/** Loads all that merging will look at. Content, which can be megabytes, is left empty. */
async function loadAccount(
  trx: Database,
  head: SyncTables["syncHeads"],
  changes: Incoming[],
): Promise<Account> {
  const records = new Map<string, SyncRecord>();
  const owned = trx
    .selectFrom("syncRecords")
    .where("ownerId", "=", head.ownerId);
  async function load(
    column: "id" | "plate" | "vehicleId",
    values: (string | null)[],
  ) {
    const wanted = [...new Set(values)].filter((value) => value !== null);
    for (const batch of batches(wanted)) {
      const rows = await owned
        .select(["ownerId", "id", "entity", ...CHANGING])
        .where(column, "in", batch)
        .execute();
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
    const { start } = await owned
      .select(sql<string>`substr(content, 1, ${length})`.as("start"))
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    stored.content = start;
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
  for (const batch of batches([...written.values()]))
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
