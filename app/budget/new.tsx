import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { monthOf } from "@/core/dates";
import { month as monthSchema } from "@/core/records";
import { BudgetForm } from "@/src/components/costs/BudgetForm";
import { WithFirstVehicle } from "@/src/components/costs/WithFirstVehicle";
import { useToday } from "@/src/hooks/useToday";

export default function NewBudget() {
  const { t } = useTranslation();
  const wanted = useLocalSearchParams<{ vehicleId?: string; month?: string }>();
  const month = monthSchema.catch(monthOf(useToday())).parse(wanted.month);
  return (
    <WithFirstVehicle title={t("costs.addBudget")} wanted={wanted.vehicleId}>
      {(vehicleId) => <BudgetForm start={{ vehicleId, month }} />}
    </WithFirstVehicle>
  );
}
