import type { Compilable } from "kysely";
import { HOUR_MS } from "@/core/dates";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";

/**
 * A `prepared` query that checks access, which depends on each community's date. Dates change on
 * the hour, so it is built again each hour. `build` may use `now` for dates and nothing finer.
 */
export function hourly<
  Values extends Record<keyof Values, string | number>,
  Row,
>(build: (db: Database, values: Values, now: number) => Compilable<Row>) {
  let current: { hour: number; run: ReturnType<typeof prepared<Values, Row>> };
  return (db: Database, values: Values, now: number): Promise<Row[]> => {
    const hour = Math.floor(now / HOUR_MS);
    if (current?.hour !== hour)
      current = { hour, run: prepared((on, slots) => build(on, slots, now)) };
    return current.run(db, values);
  };
}
