import { useTranslation } from "react-i18next";
import { vehicleLabel } from "@/core/garage/vehicle";
import { moveToVehicle, type Rejection } from "@/src/database/attention";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { useAction } from "@/src/hooks/useAction";
import { VEHICLE_ICONS } from "../garage/icons";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface MoveSheetProps {
  rejection: Rejection;
  onClose: () => void;
}

/** Gives a record whose vehicle was deleted to another. */
export function MoveSheet({ rejection, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const vehicles = useVehicles({ soldToo: true }).data;
  const move = useAction(
    (vehicleId: string | null) => moveToVehicle(rejection.id, vehicleId),
    { onSuccess: onClose },
  );
  return (
    <Sheet open title={t("sync.moveTitle")} onClose={onClose}>
      {vehicles?.length === 0 && (
        <Text tone="secondary">{t("sync.noVehicle")}</Text>
      )}
      {vehicles?.map((vehicle) => (
        <Row
          key={vehicle.id}
          icon={VEHICLE_ICONS[vehicle.type]}
          title={vehicleLabel(vehicle)}
          onPress={() => move.run(vehicle.id)}
        />
      ))}
      {rejection.entity === "trip" && (
        <Row title={t("trips.noVehicle")} onPress={() => move.run(null)} />
      )}
    </Sheet>
  );
}
