import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ExpenseForm } from "@/src/components/costs/ExpenseForm";
import { RecordLoader } from "@/src/components/garage/RecordLoader";
import { useExpense } from "@/src/hooks/costs/useCosts";
import { useSettingsQuery } from "@/src/hooks/garage/useSettings";

export default function EditExpense() {
  const { t } = useTranslation();
  const query = useExpense(useLocalSearchParams<{ id: string }>().id);
  // The odometer is first shown in the saved units.
  const settings = useSettingsQuery();
  const title = t("costs.editExpense");
  return (
    <RecordLoader title={title} query={query}>
      {(expense) =>
        expense.serviceId ? (
          <Redirect href={`/service/${expense.serviceId}`} />
        ) : (
          <RecordLoader title={title} query={settings}>
            {() => <ExpenseForm start={expense} />}
          </RecordLoader>
        )
      }
    </RecordLoader>
  );
}
