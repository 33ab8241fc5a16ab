import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ServiceForm } from "@/src/components/garage/forms/ServiceForm";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import type { NextService } from "@/src/hooks/garage/useServiceForm";

export default function NewServiceScreen() {
  const { t } = useTranslation();
  const { vehicleId, ruleId } = useLocalSearchParams<{
    vehicleId: string;
    ruleId?: string;
  }>();
  const [saved, setSaved] = useState<NextService[]>([]);
  const dueId = saved.length === 0 && ruleId;
  return (
    <WithVehicle title={t("garage.logService")} vehicleId={vehicleId}>
      {(vehicle) => (
        <ServiceForm
          key={saved.length}
          vehicle={vehicle}
          after={saved.at(-1)}
          onAnother={(next) => setSaved([...saved, next])}
          due={vehicle.reminders.find(({ rule }) => rule.id === dueId)?.rule}
        />
      )}
    </WithVehicle>
  );
}
