import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import Wrench from "lucide-react-native/icons/wrench";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { vehicleName } from "@/core/garage/vehicle";
import { Photo } from "@/src/components/media/Photo";
import { Badge } from "@/src/components/ui/Badge";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconTile } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { dotted } from "@/src/lib/format";
import { VEHICLE_ICONS } from "./icons";
import { Plate } from "./Plate";
import { ReminderProgress } from "./ReminderProgress";
import { DOCUMENT_TONES, documentWords, STATUS_TONES } from "./words";

interface VehicleCardProps {
  vehicle: GarageVehicle;
  distance: Distance;
  /** A small garage has room to show each photo at full width. */
  roomy: boolean;
}

function Badges({
  documents,
  status,
}: Pick<GarageVehicle, "documents" | "status">) {
  const { t } = useTranslation();
  const flagged = documents.filter(({ level }) => level !== "valid");
  const service = status === "ok" ? null : status;
  if (flagged.length === 0 && !service) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {flagged.map(({ kind, level, daysLeft }) => (
        <Badge
          key={kind}
          tone={DOCUMENT_TONES[level]}
          label={dotted(t(`garage.badge.${kind}`), documentWords(daysLeft))}
        />
      ))}
      {service && (
        <Badge
          tone={STATUS_TONES[service]}
          label={t(`garage.badge.${service}`)}
        />
      )}
    </View>
  );
}

export const VehicleCard = memo(function VehicleCard({
  vehicle,
  distance,
  roomy,
}: VehicleCardProps) {
  const { t } = useTranslation();
  const { id, plate } = vehicle;
  const [photo] = vehicle.photoUrls;
  const [next] = vehicle.reminders;
  const cover = roomy && !!photo;
  const icon = VEHICLE_ICONS[vehicle.type];
  const shortcuts = [
    {
      icon: Gauge,
      label: t("garage.odometer"),
      path: `/vehicle/${id}/odometer`,
    },
    {
      icon: Wrench,
      label: t("garage.service"),
      path: `/service/new?vehicleId=${id}`,
    },
  ];
  return (
    <Card className="gap-0 p-0">
      <Touchable
        role="button"
        className="active:bg-pressed"
        onPress={() => router.push(`/vehicle/${id}`)}
      >
        {cover && (
          <Photo url={photo} icon={icon} className="aspect-[2/1] w-full" />
        )}
        <View className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            {!photo && <IconTile large icon={icon} tone="success" />}
            {photo && !cover && (
              <Photo
                thumb
                url={photo}
                icon={icon}
                className="h-16 w-16 rounded-lg"
              />
            )}
            <View className="flex-1 gap-1.5">
              <Text variant="strong" numberOfLines={2}>
                {vehicleName(vehicle)}
              </Text>
              <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                <View>
                  <Plate plate={plate} />
                </View>
                <Text figure variant={cover ? "heading" : "subheading"}>
                  {distance.format(vehicle.currentOdometer)}
                </Text>
              </View>
            </View>
          </View>
          <Badges documents={vehicle.documents} status={vehicle.status} />
          {next && <ReminderProgress reminder={next} distance={distance} />}
        </View>
      </Touchable>
      <View className="flex-row border-t border-divider">
        {shortcuts.map(({ path, ...shortcut }) => (
          <Button
            key={path}
            variant="ghost"
            shape="pill"
            className="flex-1"
            aria-label={`${shortcut.label}, ${plate}`}
            onPress={() => router.push(path)}
            {...shortcut}
          />
        ))}
      </View>
    </Card>
  );
});
