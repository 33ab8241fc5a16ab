import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ExpenseForm } from "@/src/components/costs/ExpenseForm";
import { WithSaved } from "@/src/components/costs/FormGates";
import { useExpense } from "@/src/hooks/costs/useCosts";

export default function EditExpense() {
  const { t } = useTranslation();
  const query = useExpense(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithSaved title={t("costs.editExpense")} query={query}>
      {(expense) =>
        expense.serviceId ? (
          <Redirect href={`/service/${expense.serviceId}`} />
        ) : (
          <ExpenseForm start={expense} />
        )
      }
    </WithSaved>
  );
}
