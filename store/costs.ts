import { create } from "zustand";
import { includes, lastMonths, type MonthRange } from "@/core/costs/months";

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

/** Moves the Costs tab no more than is needed to show what was just saved. */
export const revealInCosts = (vehicleId: string, month: string): void =>
  useCostsView.setState((view) => ({
    vehicleId: view.vehicleId && vehicleId,
    range:
      view.range && includes(view.range, month)
        ? view.range
        : lastMonths(month, 1),
  }));
