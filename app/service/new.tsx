import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ServiceForm } from "@/src/components/garage/forms/ServiceForm";
import { WithVehicle } from "@/src/components/garage/RecordLoader";

export default function NewServiceScreen() {
  const { t } = useTranslation();
  const { vehicleId, ruleId } = useLocalSearchParams<{
    vehicleId: string;
    ruleId?: string;
  }>();
  return (
    <WithVehicle title={t("garage.logService")} vehicleId={vehicleId}>
      {(vehicle) => (
        <ServiceForm
          vehicle={vehicle}
          due={vehicle.reminders.find(({ rule }) => rule.id === ruleId)?.rule}
        />
      )}
    </WithVehicle>
  );
}
