import { sql, type SqlBool } from "kysely";
import type { Entity } from "@/core/records";
import type { PullPage } from "@/core/sync/routes";
import { changeText } from "@/core/sync/wire";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import { cursorOf, PAGE_STEPS, parseCursor } from "./cursor";
import type { SyncRecord } from "./tables";

const SENT = [
  "id",
  "entity",
  "updatedAt",
  "fieldStamps",
  "content",
  "seq",
] as const;
type Sent = Pick<SyncRecord, (typeof SENT)[number]>;

/** Enough of a vehicle's newest readings and services for its odometer and its status. */
const GARAGE_HISTORY = 15;

const selectHead = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom("syncEpoch")
    .leftJoin("syncHeads", (join) => join.on("ownerId", "=", ownerId))
    .select(["value as epoch", "seq"]),
);

const selectPage = prepared(
  (db, { ownerId, from }: { ownerId: string; from: number }) => {
    const after = db
      .selectFrom("syncRecords")
      .where("ownerId", "=", ownerId)
      .where("seq", ">", from);
    const first = after.select((eb) => eb.fn.min("seq").as("first"));
    return after
      .select(SENT)
      .where("seq", "<", sql<number>`${first} + ${sql.lit(PAGE_STEPS)}`)
      .orderBy("seq");
  },
);

const selectBasics = prepared((db, { ownerId }: { ownerId: string }) =>
  db
    .selectFrom("syncRecords")
    .select(SENT)
    .where("ownerId", "=", ownerId)
    // Word for word as in the partial index, or it is not used.
    .where(sql<SqlBool>`entity in ('vehicle', 'settings', 'reminderRule')`)
    .where("size", ">", 0)
    .orderBy("entity", "desc")
    .limit(PAGE_STEPS / 2),
);

const selectHighest = prepared(
  (db, key: { ownerId: string; vehicleId: string; entity: Entity }) =>
    db
      .selectFrom("syncRecords")
      .select(SENT)
      .where("ownerId", "=", key.ownerId)
      .where("vehicleId", "=", key.vehicleId)
      .where("entity", "=", key.entity)
      .where("km", "is not", null)
      .orderBy("km", "desc")
      .limit(GARAGE_HISTORY),
);

async function readHead({ db, now }: Context, ownerId: string) {
  const [head] = await selectHead(db, { ownerId });
  return { epoch: head?.epoch ?? "", seq: head?.seq ?? 0, time: now() };
}

/** Built as text around the stored JSON, which was checked when it came. */
function pageText(
  rows: Sent[],
  head: Awaited<ReturnType<typeof readHead>>,
  reached: number,
  reset = false,
): string {
  const rest: Omit<PullPage, "changes"> = {
    cursor: cursorOf(head.epoch, reached),
    more: reached < head.seq,
    remaining: Math.max(0, head.seq - reached),
    reset,
    serverTime: new Date(head.time).toISOString(),
  };
  return `{"changes":[${rows.map(changeText).join()}],${JSON.stringify(rest).slice(1)}`;
}

export async function changesPage(
  context: Context,
  ownerId: string,
  since?: string,
): Promise<string> {
  const cursor = parseCursor(since);
  const head = await readHead(context, ownerId);
  // A cursor from the future also gives away files that were copied back by hand.
  const reset =
    cursor !== undefined &&
    (cursor.epoch !== head.epoch || cursor.seq > head.seq);
  const from = cursor && !reset ? cursor.seq : 0;
  if (from === head.seq) return pageText([], head, from, reset);
  const rows = await selectPage(context.db, { ownerId, from });
  return pageText(rows, head, rows.at(-1)?.seq ?? head.seq, reset);
}

export async function garagePage(
  context: Context,
  ownerId: string,
): Promise<string> {
  const { db } = context;
  const head = await readHead(context, ownerId);
  const basics = await selectBasics(db, { ownerId });
  const lists: Sent[][] = [];
  for (const { id } of basics.filter((row) => row.entity === "vehicle"))
    for (const entity of ["odometerReading", "service", "expense"] as const)
      lists.push(await selectHighest(db, { ownerId, vehicleId: id, entity }));
  // In a fleet, each vehicle gets fewer.
  const share = Math.ceil(PAGE_STEPS / 2 / lists.length);
  const history = lists.flatMap((list) => list.slice(0, share));
  return pageText([...basics, ...history], head, 0);
}
