import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Warehouse from "lucide-react-native/icons/warehouse";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VehicleCard } from "@/src/components/garage/VehicleCard";
import { SyncIndicator } from "@/src/components/sync/SyncIndicator";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded, LoadingState } from "@/src/components/ui/States";
import { useGarage, type GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useSyncStatus } from "@/src/services/sync/status";

const SCREENFUL = 4;
const FIRST_PAINT_MS = 150;
const SMALL_GARAGE = 3;

function Vehicles({ vehicles }: { vehicles: GarageVehicle[] }) {
  const distance = useDistance();
  // What is in sight is drawn first. A garage is too short to repay a virtualised list.
  const [shown, setShown] = useState(SCREENFUL);
  // Not a deferred value, which each page of a long sync would put off again.
  useEffect(() => {
    const timer = setTimeout(setShown, FIRST_PAINT_MS, Infinity);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="gap-2.5">
      {vehicles.slice(0, shown).map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          distance={distance}
          roomy={vehicles.length <= SMALL_GARAGE}
        />
      ))}
    </View>
  );
}

export default function GarageScreen() {
  const { t } = useTranslation();
  const garage = useGarage();
  const arriving = useSyncStatus(
    ({ progress, failure }) => progress !== undefined && !failure,
  );
  const count = garage.data?.length;
  const add = {
    icon: Plus,
    label: t("garage.addVehicle"),
    onPress: () => router.push("/vehicle/new"),
  };
  return (
    <Screen
      tab
      title={t("common.tabs.index")}
      subtitle={count ? t("garage.vehicles", { count }) : undefined}
      actions={
        count || arriving ? <IconButton variant="primary" {...add} /> : null
      }
    >
      <SyncIndicator />
      <Loaded query={garage}>
        {(vehicles) =>
          vehicles.length > 0 ? (
            <Vehicles vehicles={vehicles} />
          ) : arriving ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Warehouse}
              tone="success"
              title={t("garage.empty")}
              hint={t("garage.emptyHint")}
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
