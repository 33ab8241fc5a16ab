import { and, between, desc, eq, max, min, sql, type SQL } from "drizzle-orm";
import {
  chartRange,
  includes,
  monthsIn,
  type MonthRange,
} from "@/core/costs/months";
import { monthOf } from "@/core/dates";
import { database } from "../client";
import { budgets, expenses, services } from "../schema";

/** A null vehicle is all of them. */
export interface CostsFilter {
  vehicleId: string | null;
  range?: MonthRange;
}

const matching = ({ vehicleId, range }: CostsFilter) =>
  and(
    vehicleId ? eq(expenses.vehicleId, vehicleId) : undefined,
    range && between(expenses.date, `${range.from}-01`, `${range.to}-31`),
  );

const totalIdr = sql<number>`sum(${expenses.amountIdr})`;

type Sum = [
  kind: "category" | "month",
  key: string,
  totalIdr: number,
  count: number,
];

/** One statement, so that a sync cannot come between the two charts. `charted` takes in `range`. */
async function readSums(
  vehicleId: string | null,
  range: MonthRange,
  charted: MonthRange,
) {
  // Each condition suits its index. That of all vehicles is in the order of the groups.
  const wanted = vehicleId
    ? matching({ vehicleId, range: charted })
    : between(expenses.month, charted.from, charted.to);
  const rows = await database().values<Sum>(sql`
    with sums as materialized (
      select month, category, ${totalIdr} as total, count(*) as count
      from ${expenses} where ${wanted} group by month, category)
    select 'category', category, sum(total), sum(count) from sums
    where month >= ${range.from} group by category
    union all
    select 'month', month, sum(total), sum(count) from sums group by month`);
  return rows.map(([kind, key, totalIdr, count]) => ({
    kind,
    key,
    totalIdr,
    count,
  }));
}

export async function readSummary(vehicleId: string | null, range: MonthRange) {
  const charted = chartRange(range);
  const sums = await readSums(vehicleId, range, charted);
  const byCategory = sums
    .filter(({ kind }) => kind === "category")
    .map((row) => ({ ...row, category: row.key as Expense["category"] }))
    .sort((a, b) => b.totalIdr - a.totalIdr);
  const totals = new Map(sums.map((row) => [row.key, row.totalIdr]));

  return {
    range,
    totalIdr: byCategory.reduce((sum, row) => sum + row.totalIdr, 0),
    count: byCategory.reduce((sum, row) => sum + row.count, 0),
    byCategory,
    byMonth: monthsIn(charted).map((each) => ({
      month: each,
      totalIdr: totals.get(each) ?? 0,
      inRange: includes(range, each),
    })),
  };
}
export type CostsSummary = Awaited<ReturnType<typeof readSummary>>;

/** From the first month that has an expense to the last, or null. */
export async function readExtent(
  vehicleId: string | null,
): Promise<MonthRange | null> {
  // Asked apart, each is one step along an index; together they would scan it.
  const end = (date: SQL) =>
    database().select({ date }).from(expenses).where(matching({ vehicleId }));
  const [[first, last] = []] = await database().values<(string | null)[]>(
    sql`select ${end(min(expenses.date))}, ${end(max(expenses.date))}`,
  );
  return first && last ? { from: monthOf(first), to: monthOf(last) } : null;
}

type Position = Pick<typeof expenses.$inferSelect, "date" | "updatedAt" | "id">;

/** Newest first. A service's expense comes with that service's items. */
export const listExpenses = (
  filter: CostsFilter,
  after: Position | null,
  limit: number,
) =>
  database()
    .select({
      id: expenses.id,
      updatedAt: expenses.updatedAt,
      vehicleId: expenses.vehicleId,
      date: expenses.date,
      category: expenses.category,
      amountIdr: expenses.amountIdr,
      note: expenses.note,
      serviceId: expenses.serviceId,
      items: services.items,
    })
    .from(expenses)
    .leftJoin(services, eq(services.id, expenses.serviceId))
    .where(
      and(
        matching(filter),
        after
          ? sql`(${expenses.date}, ${expenses.updatedAt}, ${expenses.id}) < (${after.date}, ${after.updatedAt}, ${after.id})`
          : undefined,
      ),
    )
    .orderBy(desc(expenses.date), desc(expenses.updatedAt), desc(expenses.id))
    .limit(limit);
export type ListedExpense = Awaited<ReturnType<typeof listExpenses>>[number];

export async function readExpense(id: string) {
  const [row] = await database()
    .select()
    .from(expenses)
    .where(eq(expenses.id, id));
  return row ?? null;
}
export type Expense = typeof expenses.$inferSelect;

export const listBudgets = (vehicleId: string | null, month: string) =>
  database()
    .select({
      id: budgets.id,
      vehicleId: budgets.vehicleId,
      category: budgets.category,
      limitIdr: budgets.limitIdr,
      spentIdr: sql<number>`coalesce(${totalIdr}, 0)`,
    })
    .from(budgets)
    .leftJoin(
      expenses,
      and(
        eq(expenses.vehicleId, budgets.vehicleId),
        matching({ vehicleId: null, range: { from: month, to: month } }),
        sql`${budgets.category} in ('all', ${expenses.category})`,
      ),
    )
    .where(
      and(
        eq(budgets.month, month),
        vehicleId ? eq(budgets.vehicleId, vehicleId) : undefined,
      ),
    )
    .groupBy(budgets.id)
    .orderBy(budgets.vehicleId, budgets.category);
export type ListedBudget = Awaited<ReturnType<typeof listBudgets>>[number];

export async function readBudget(id: string) {
  const [row] = await database()
    .select()
    .from(budgets)
    .where(eq(budgets.id, id));
  return row ?? null;
}
export type Budget = typeof budgets.$inferSelect;
