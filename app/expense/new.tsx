import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EXPENSE_CATEGORIES } from "@/core/records";
import { ExpenseForm } from "@/src/components/costs/ExpenseForm";
import { WithFirstVehicle } from "@/src/components/costs/WithFirstVehicle";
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
  return (
    <WithFirstVehicle title={t("costs.addExpense")} wanted={wanted.vehicleId}>
      {(vehicleId) => <ExpenseForm start={{ vehicleId, date, category }} />}
    </WithFirstVehicle>
  );
}
