import { sql, type Kysely } from "kysely";
import { MIGRATION_TABLES } from "./migrate";
import type { Database } from "./types";

// Few, since one row can be a trip of several megabytes.
const PAGE_ROWS = 100;

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

export interface TableShape {
  name: string;
  key: string[];
}

/** Every table with its primary key, parents before their children, as a SQLite database knows them. */
export async function describeTables(sqlite: Database): Promise<TableShape[]> {
  const names = async (query: ReturnType<typeof sql<{ name: string }>>) =>
    (await query.execute(sqlite)).rows.map((row) => row.name);
  const shapes: TableShape[] = [];
  const visited = new Set(MIGRATION_TABLES);

  async function visit(name: string): Promise<void> {
    if (visited.has(name)) return;
    visited.add(name);
    const parents = await names(
      sql`select "table" as name from pragma_foreign_key_list(${name})`,
    );
    for (const parent of parents) await visit(parent);
    const key = await names(
      sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`,
    );
    if (key.length === 0) throw new Error(`${name} has no primary key`);
    shapes.push({ name, key });
  }

  for (const { name } of await sqlite.introspection.getTables()) {
    await visit(name);
  }
  return shapes;
}

async function copyTable(
  from: AnyTables,
  to: AnyTables,
  { name, key }: TableShape,
): Promise<void> {
  const columns = sql.join(key.map((column) => sql.id(column)));
  const firstPage = from
    .selectFrom(name)
    .selectAll()
    .orderBy(columns)
    .limit(PAGE_ROWS);
  for (let page = firstPage; ;) {
    const rows = await page.execute();
    const last = rows.at(-1);
    if (!last) return;
    await to.insertInto(name).values(rows).execute();
    const after = sql.join(key.map((column) => last[column]));
    page = firstPage.where(sql<boolean>`(${columns}) > (${after})`);
  }
}

/** Replaces the contents of `to` in one transaction. Both have the same schema, in either dialect. */
export function copyDatabase(
  from: Database,
  to: Database,
  tables: TableShape[],
): Promise<void> {
  const source = from as unknown as AnyTables;
  return (to as unknown as AnyTables).transaction().execute(async (trx) => {
    for (const { name } of tables.toReversed()) {
      await trx.deleteFrom(name).execute();
    }
    for (const table of tables) await copyTable(source, trx, table);
  });
}
