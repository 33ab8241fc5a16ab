import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { BudgetForm } from "@/src/components/costs/BudgetForm";
import { RecordLoader } from "@/src/components/garage/RecordLoader";
import { useBudget } from "@/src/hooks/costs/useCosts";

export default function EditBudget() {
  const { t } = useTranslation();
  const query = useBudget(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("costs.editBudget")} query={query}>
      {(budget) => <BudgetForm start={budget} />}
    </RecordLoader>
  );
}
