import { router } from "expo-router";
import Bike from "lucide-react-native/icons/motorbike";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/States";

export function NeedsVehicle({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Bike}
      title={title ?? t("costs.needsVehicle")}
      hint={t("costs.needsVehicleHint")}
      action={{
        label: t("costs.addVehicle"),
        onPress: () => router.push("/vehicle/new"),
      }}
    />
  );
}
