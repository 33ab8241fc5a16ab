import type { Compilable, CompiledQuery } from "kysely";
import type { Database } from "./types";

const PLACEHOLDER = "\0";

const placeholders = new Proxy(
  {},
  { get: (_, name) => PLACEHOLDER + String(name) },
);

/**
 * A query that is built once and run often. On SQLite, building one costs more than running it.
 * `build` receives stand-ins for the values: it may pass them to the query, and do nothing else with them.
 */
export function prepared<
  Values extends Record<keyof Values, string | number | null>,
  Row,
>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const dialect = db.introspection.constructor;
    let query = byDialect.get(dialect);
    if (!query) {
      query = build(db, placeholders as Values).compile();
      byDialect.set(dialect, query);
    }
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === "string" && parameter.startsWith(PLACEHOLDER)
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
