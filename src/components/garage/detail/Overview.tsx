import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import Receipt from "lucide-react-native/icons/receipt-text";
import Route from "lucide-react-native/icons/route";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { dotted, formatDate } from "@/src/lib/format";
import { Plate } from "../Plate";

/** The odometer, and the four things that one comes to log. */
export function Overview({ vehicle }: { vehicle: GarageVehicle }) {
  const { t } = useTranslation();
  const { format } = useDistance();
  const { id, readOn, soldOn, usage } = vehicle;
  const links = [
    {
      icon: Gauge,
      label: t("garage.odometer"),
      open: () => router.push(`/vehicle/${id}/odometer`),
    },
    {
      icon: Wrench,
      label: t("garage.service"),
      open: () => router.push(`/service/new?vehicleId=${id}`),
    },
    {
      icon: Receipt,
      label: t("garage.expense"),
      open: () => router.push(`/expense/new?vehicleId=${id}`),
    },
    {
      icon: Route,
      label: t("garage.trip"),
      open: () => router.dismissTo(`/trips?vehicleId=${id}`),
    },
  ];
  return (
    <View className="gap-2.5">
      <Card className="gap-1">
        <Plate plate={vehicle.plate} />
        <Text
          figure
          variant={vehicle.currentOdometer < 1_000_000 ? "hero" : "title"}
        >
          {format(vehicle.currentOdometer)}
        </Text>
        <Text variant="meta">
          {readOn
            ? dotted(
                t("garage.readOn", { date: formatDate(readOn) }),
                !soldOn &&
                  usage &&
                  t("garage.perWeek", { distance: format(usage.kmPerDay * 7) }),
              )
            : t("garage.log.empty")}
        </Text>
      </Card>
      {!soldOn && (
        <View className="flex-row flex-wrap gap-2">
          {links.map(({ icon, label, open }) => (
            <Card
              key={label}
              onPress={open}
              className="min-w-16 grow items-center gap-1.5 px-1 py-3"
            >
              <Icon icon={icon} color="success" />
              <Text className="font-semibold text-xs">{label}</Text>
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}
