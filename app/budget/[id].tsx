import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { BudgetForm } from "@/src/components/costs/BudgetForm";
import { WithSaved } from "@/src/components/costs/FormGates";
import { useBudget } from "@/src/hooks/costs/useCosts";

export default function EditBudget() {
  const { t } = useTranslation();
  const query = useBudget(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithSaved title={t("costs.editBudget")} query={query}>
      {(budget) => <BudgetForm start={budget} />}
    </WithSaved>
  );
}
