import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EXPENSE_CATEGORIES } from "@/core/records";
import { ExpenseForm } from "@/src/components/costs/ExpenseForm";
import { WithFirstVehicle } from "@/src/components/costs/WithFirstVehicle";
import type { ExpenseStart } from "@/src/hooks/costs/useExpenseForm";
import { useToday } from "@/src/hooks/useToday";

export default function NewExpense() {
  const { t } = useTranslation();
  const wanted = useLocalSearchParams<{
    vehicleId?: string;
    category?: string;
  }>();
  const date = useToday();
  const category =
    EXPENSE_CATEGORIES.find((each) => each === wanted.category) ?? "fuel";
  const [saved, setSaved] = useState<ExpenseStart[]>([]);
  return (
    <WithFirstVehicle title={t("costs.addExpense")} wanted={wanted.vehicleId}>
      {(vehicleId) => (
        <ExpenseForm
          key={saved.length}
          start={saved.at(-1) ?? { vehicleId, date, category }}
          onAnother={(next) => setSaved([...saved, next])}
        />
      )}
    </WithFirstVehicle>
  );
}
