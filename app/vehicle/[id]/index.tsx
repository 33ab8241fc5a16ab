import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { vehicleName } from "@/core/garage/vehicle";
import { RecentExpenses } from "@/src/components/costs/RecentExpenses";
import { Documents } from "@/src/components/garage/detail/Documents";
import { Overview } from "@/src/components/garage/detail/Overview";
import { MarkAsSold, SoldNotice } from "@/src/components/garage/detail/Sale";
import {
  Details,
  MaintenanceStatus,
  RecentServices,
} from "@/src/components/garage/detail/Sections";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { PhotoCarousel } from "@/src/components/media/PhotoCarousel";
import { RecentTrips } from "@/src/components/trips/RecentTrips";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { dotted } from "@/src/lib/format";

function VehicleDetail({ vehicle }: { vehicle: GarageVehicle }) {
  const { t } = useTranslation();
  const { soldOn } = vehicle;
  // What lies below the first screenful is drawn after it.
  const settled = useDeferredValue(true, false);
  return (
    <Screen
      title={vehicleName(vehicle)}
      subtitle={dotted(vehicle.plate, String(vehicle.year), vehicle.color)}
      actions={
        <IconButton
          icon={Pencil}
          label={t("garage.editVehicle")}
          onPress={() => router.push(`/vehicle/${vehicle.id}/edit`)}
        />
      }
    >
      {soldOn && <SoldNotice id={vehicle.id} soldOn={soldOn} />}
      <PhotoCarousel urls={vehicle.photoUrls} />
      <Overview vehicle={vehicle} />
      {!soldOn && (
        <>
          {(vehicle.status || vehicle.documents.length > 0) && (
            <NotificationPrompt />
          )}
          <MaintenanceStatus vehicle={vehicle} />
          <Documents vehicle={vehicle} />
        </>
      )}
      {settled && (
        <>
          <RecentServices vehicle={vehicle} />
          <RecentExpenses vehicleId={vehicle.id} />
          <RecentTrips vehicleId={vehicle.id} />
          <Details vehicle={vehicle} />
          {!soldOn && <MarkAsSold vehicle={vehicle} />}
        </>
      )}
    </Screen>
  );
}

export default function VehicleScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.vehicle")}>
      {(vehicle) => <VehicleDetail vehicle={vehicle} />}
    </WithVehicle>
  );
}
