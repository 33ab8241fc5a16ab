import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";

export interface Count {
  count: number;
  resetsAt: number;
}

/** Adds to a count that every process shares. It starts again once its window has passed. */
export function addToCounter(
  db: Database,
  { key, windowMs }: { key: string; windowMs: number },
  amount: number,
  now: number,
): Promise<Count> {
  const resetsAt = now + windowMs;
  const passed = sql`counters."resetsAt" <= ${now}`;
  return db
    .insertInto("counters")
    .values({ key, count: amount, resetsAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        count: sql`excluded.count + case when ${passed} then 0 else counters.count end`,
        resetsAt: sql`case when ${passed} then excluded."resetsAt" else counters."resetsAt" end`,
      }),
    )
    .returning(["count", "resetsAt"])
    .executeTakeFirstOrThrow();
}

/** Takes back what was added. The window may have started again since, so it stops at zero. */
export async function takeFromCounter(
  db: Database,
  key: string,
  amount: number,
): Promise<void> {
  await db
    .updateTable("counters")
    .set({
      count: sql`case when count > ${amount} then count - ${amount} else 0 end`,
    })
    .where("key", "=", key)
    .execute();
}

const liveCounter = prepared((db, values: { key: string; now: number }) =>
  db
    .selectFrom("counters")
    .select(["count", "resetsAt"])
    .where("key", "=", values.key)
    .where("resetsAt", ">", values.now),
);

/** Undefined where nothing was counted in the present window. */
export const readCounter = async (
  db: Database,
  key: string,
  now: number,
): Promise<Count | undefined> => (await liveCounter(db, { key, now }))[0];
