import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { CostsOverview } from "@/src/hooks/costs/useCosts";
import { Section } from "../ui/Section";
import { Budgets } from "./Budgets";
import { CategoryChart } from "./CategoryChart";
import { MonthChart } from "./MonthChart";
import { Total } from "./Total";

interface FiguresProps {
  overview: CostsOverview;
  plateOf: (vehicleId: string) => string | undefined;
  onStep: (direction: -1 | 1) => void;
}

/** All between the period and the list. Drawn only when its figures change, not with the list. */
export const Figures = memo(function Figures({
  overview,
  plateOf,
  onStep,
}: FiguresProps) {
  const { t } = useTranslation();
  const { byMonth, byCategory, totalIdr, month, vehicleId, budgets, count } =
    overview;
  return (
    <>
      <Total summary={overview} onStep={onStep} />
      <MonthChart months={byMonth} />
      <CategoryChart byCategory={byCategory} totalIdr={totalIdr} />
      <Budgets
        month={month}
        vehicleId={vehicleId}
        budgets={budgets}
        plateOf={plateOf}
      />
      {count > 0 && <Section title={t("costs.expenses")} />}
    </>
  );
});
