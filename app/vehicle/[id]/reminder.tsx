import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RuleForm } from "@/src/components/garage/forms/RuleForm";
import { WithVehicle } from "@/src/components/garage/RecordLoader";

export default function ReminderScreen() {
  const { t } = useTranslation();
  const { ruleId } = useLocalSearchParams<{ ruleId?: string }>();
  return (
    <WithVehicle title={t("garage.maintenance")}>
      {(vehicle) => (
        <RuleForm
          vehicle={vehicle}
          rule={vehicle.reminders.find(({ rule }) => rule.id === ruleId)?.rule}
        />
      )}
    </WithVehicle>
  );
}
