import type { MonthRange } from "@/core/costs/months";
import {
  listBudgets,
  listExpenses,
  readBudget,
  readExpense,
  readExtent,
  readSummary,
  type ListedExpense,
} from "@/src/database/queries/costs";
import { useLocalPages, useLocalQuery } from "../useLocalQuery";

const SPENDING = ["expense", "service", "vehicle"] as const;
const STEADY = { keepPrevious: true };
const RECENT = 5;

/** One read for all above the list, so that a change of range draws it once. */
export const useCostsOverview = (
  vehicleId: string | null,
  range: MonthRange,
  month: string,
) =>
  useLocalQuery(
    ["costs", vehicleId, range, month],
    [...SPENDING, "budget"],
    async () => {
      const [summary, budgets] = await Promise.all([
        readSummary(vehicleId, range),
        listBudgets(vehicleId, month),
      ]);
      return { ...summary, vehicleId, month, budgets };
    },
    STEADY,
  );

export type CostsOverview = NonNullable<
  ReturnType<typeof useCostsOverview>["data"]
>;

export const useExpenses = (vehicleId: string | null, range: MonthRange) =>
  useLocalPages<ListedExpense>(
    ["expenses", vehicleId, range],
    SPENDING,
    (after, limit) => listExpenses({ vehicleId, range }, after, limit),
    STEADY,
  );

export const useRecentExpenses = (vehicleId: string) =>
  useLocalQuery(["recentExpenses", vehicleId], SPENDING, () =>
    listExpenses({ vehicleId }, null, RECENT),
  );

export const useExpenseExtent = (vehicleId: string | null) =>
  useLocalQuery(["expenseExtent", vehicleId], SPENDING, () =>
    readExtent(vehicleId),
  );

export const useExpense = (id: string) =>
  useLocalQuery(["expense", id], SPENDING, () => readExpense(id));

export const useBudget = (id: string) =>
  useLocalQuery(["budget", id], ["budget", "vehicle"], () => readBudget(id));
