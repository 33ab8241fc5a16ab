const WARNING_PERCENT = 80;

export interface BudgetUse {
  state: "ok" | "warning" | "over";
  percent: number;
}

/** The percentage is rounded so that it never contradicts the state: one rupiah over is 101%. */
export function budgetUse(spentIdr: number, limitIdr: number): BudgetUse {
  const percent = Math.floor((spentIdr * 100) / limitIdr);
  if (spentIdr > limitIdr)
    return { state: "over", percent: Math.max(percent, 101) };
  return { state: percent >= WARNING_PERCENT ? "warning" : "ok", percent };
}
