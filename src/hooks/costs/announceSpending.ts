import { budgetUse } from "@/core/costs/budget";
import { monthOf } from "@/core/dates";
import type { RecordOf } from "@/core/records";
import { listBudgets } from "@/src/database/queries/costs";
import { t } from "@/src/i18n";
import { formatIdr } from "@/src/lib/format";
import { revealInCosts } from "@/store/costs";
import { showToast } from "@/store/feedback";

/** Says that an expense was saved, with a warning if a budget that it counts in is nearly or wholly spent. */
export async function announceSpending(
  saved: string,
  expense: Pick<RecordOf<"expense">, "vehicleId" | "date" | "category">,
): Promise<void> {
  const month = monthOf(expense.date);
  revealInCosts(expense.vehicleId, month);
  const [worst] = (await listBudgets(expense.vehicleId, month))
    .filter(
      ({ category }) => category === "all" || category === expense.category,
    )
    .map((budget) => ({
      ...budget,
      ...budgetUse(budget.spentIdr, budget.limitIdr),
    }))
    .sort((a, b) => b.percent - a.percent);
  if (!worst || worst.state === "ok") return showToast({ message: saved });
  const warning = t(`costs.budgetState.${worst.state}`, {
    budget: t(`costs.categories.${worst.category}`),
    percent: worst.percent,
    amount: formatIdr(worst.spentIdr - worst.limitIdr),
  });
  showToast({
    tone: worst.state === "over" ? "danger" : "warning",
    message: `${saved}. ${warning}`,
  });
}
