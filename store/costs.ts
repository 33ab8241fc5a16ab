import { create } from "zustand";
import { includes, lastMonths, type MonthRange } from "@/core/costs/months";
import { localDate, monthOf } from "@/core/dates";

interface CostsView {
  /** Null is all vehicles. */
  vehicleId: string | null;
  /** Null follows the current month. */
  range: MonthRange | null;
}

export const useCostsView = create<CostsView>(() => ({
  vehicleId: null,
  range: null,
}));

/**
 * Moves the Costs tab no more than is needed to show what was just saved. A range shows the
 * budgets of only one of its months, so a budget needs its month `alone`.
 */
export const revealInCosts = (
  vehicleId: string,
  month: string,
  { alone = false } = {},
): void =>
  useCostsView.setState((view) => {
    const range =
      view.range && !alone && includes(view.range, month)
        ? view.range
        : lastMonths(month, 1);
    const isThisMonth =
      range.from === range.to && month === monthOf(localDate(Date.now()));
    return {
      vehicleId: view.vehicleId && vehicleId,
      range: isThisMonth ? null : range,
    };
  });
