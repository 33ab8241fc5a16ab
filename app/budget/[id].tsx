import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { BudgetForm } from "@/src/components/costs/BudgetForm";
import { Found } from "@/src/components/garage/Found";
import { useBudget } from "@/src/hooks/costs/useCosts";

export default function EditBudget() {
  const { t } = useTranslation();
  const query = useBudget(useLocalSearchParams<{ id: string }>().id);
  return (
    <Found title={t("costs.editBudget")} query={query}>
      {(budget) => <BudgetForm start={budget} />}
    </Found>
  );
}
