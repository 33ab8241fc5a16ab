import { getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./connection";

// Lists travel as one JSON parameter: the statement is the same for any length, and
// thousands of values cross to SQLite as a single string.

export const among = (column: Column | SQL, values: string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Inserts the rows, replacing any with the same key. */
export async function putRows<Table extends SQLiteTable>(
  tx: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const lists = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) =>
      row[key] == null ? null : column.mapToDriverValue(row[key]),
    ),
  );
  const names = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
  const values = sql.raw(columns.map((_, at) => `value->>${at}`).join());
  await tx.run(
    sql`insert or replace into ${table} (${names}) select ${values} from json_each(${JSON.stringify(lists)})`,
  );
}
