import { sql } from "kysely";
import type { PushAnswer } from "@/core/sync/routes";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import { cursorOf } from "./cursor";
import { isIncoming, type Incoming, type Refused } from "./incoming";
import { mergePush } from "./merge";
import {
  deletedVehicles,
  deleteRecordsOf,
  excluded,
  loadAccount,
  saveWritten,
} from "./store";
import type { SyncTables } from "./tables";

interface Push {
  ownerId: string;
  changes: (Incoming | Refused)[];
  since?: string;
}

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
    const mergedUpTo = account.seq;
    changed = account.written.size > 0;
    if (changed) {
      const deleted = deletedVehicles([...account.written.values()]);
      await saveWritten(trx, account);
      await deleteRecordsOf(trx, account, deleted);
      await saveHead(trx, account);
    }
    const current =
      verbatim &&
      account.seq === mergedUpTo &&
      since === cursorOf(head.epoch, head.seq);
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
