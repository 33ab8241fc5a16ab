import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from "kysely";
import { HOUR_MS } from "@/core/dates";
import type { Database } from "../database/types";

class Slot<Name> {
  constructor(readonly name: Name) {}
}

export type Slots<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

/**
 * Building a long query costs more than running it, so this builds one once an hour and fills
 * its slots on each call. `now` may serve only for calendar dates, which change on the hour.
 */
export function prepared<Values>() {
  return <Row>(
    build: (db: Database, slot: Slots<Values>, now: number) => Compilable<Row>,
  ) => {
    const built = new WeakMap<
      Database,
      { hour: number; query: CompiledQuery<Row> }
    >();
    const slot: Slots<Values> = (name) => sql`${new Slot(name)}`;

    return async (db: Database, values: Values, now: number) => {
      const hour = Math.floor(now / HOUR_MS);
      let entry = built.get(db);
      if (entry?.hour !== hour) {
        entry = { hour, query: build(db, slot, now).compile() };
        built.set(db, entry);
      }
      const parameters = entry.query.parameters.map((each) =>
        each instanceof Slot ? values[each.name as keyof Values] : each,
      );
      const { rows } = await db.executeQuery<Row>({
        ...entry.query,
        parameters,
      });
      return rows;
    };
  };
}
