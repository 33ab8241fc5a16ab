import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { VEHICLE_ICONS } from "../garage/icons";
import { EmptyState } from "../ui/States";

export function NeedsVehicle({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={VEHICLE_ICONS.motorcycle}
      title={title ?? t("costs.needsVehicle")}
      hint={t("costs.needsVehicleHint")}
      action={{
        label: t("costs.addVehicle"),
        onPress: () => router.push("/vehicle/new"),
      }}
    />
  );
}
