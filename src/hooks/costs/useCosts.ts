import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { budgetMonth, type MonthRange } from "@/core/costs/months";
import {
  listBudgets,
  listExpenses,
  readBudget,
  readExpense,
  readExtent,
  readSummary,
  type ListedExpense,
} from "@/src/database/queries/costs";
import { localQuery } from "@/src/services/queryClient";
import { currentSession } from "@/store/currentSession";
import { useLocalPages, useLocalQuery } from "../useLocalQuery";
import { useWatched } from "../useWatched";

const SPENDING = ["expense", "service", "vehicle"] as const;
const RECENT = 5;

/** One read for all above the list, so that a change of range draws it once. */
function overviewQuery(
  vehicleId: string | null,
  range: MonthRange,
  thisMonth: string,
) {
  const month = budgetMonth(range, thisMonth);
  return {
    ...localQuery(["costs", vehicleId, range, month], [...SPENDING, "budget"]),
    async queryFn() {
      const [summary, budgets] = await Promise.all([
        readSummary(vehicleId, range),
        listBudgets(vehicleId, month),
      ]);
      return { ...summary, vehicleId, month, budgets };
    },
  };
}

type View = Parameters<typeof overviewQuery>;

export const readAhead = (...view: View): Promise<void> =>
  currentSession().queries.prefetchQuery(overviewQuery(...view));

export const useCostsOverview = (...view: View) =>
  useQuery({
    ...overviewQuery(...view),
    placeholderData: keepPreviousData,
    subscribed: useWatched(),
  });

export type CostsOverview = NonNullable<
  ReturnType<typeof useCostsOverview>["data"]
>;

export const useExpenses = (vehicleId: string | null, range: MonthRange) =>
  useLocalPages<ListedExpense>(
    ["expenses", vehicleId, range],
    SPENDING,
    (after, limit) => listExpenses({ vehicleId, range }, after, limit),
    { keepPrevious: true },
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
