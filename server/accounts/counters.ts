import { sql } from "kysely";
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
