import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import Warehouse from "lucide-react-native/icons/warehouse";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SoldVehicles } from "@/src/components/garage/SoldVehicles";
import { VehicleCard } from "@/src/components/garage/VehicleCard";
import { CardShortcuts } from "@/src/components/install/CardShortcuts";
import { SyncIndicator } from "@/src/components/sync/SyncIndicator";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded, LoadingState } from "@/src/components/ui/States";
import { useGarage, type GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useSyncNow } from "@/src/hooks/sync/useSyncNow";
import { formatError } from "@/src/lib/format";
import { useSyncStatus } from "@/store/syncStatus";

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
  // An empty Garage says nothing until the first sync has brought its vehicles.
  const arriving = useSyncStatus(({ progress }) => progress !== undefined);
  const failure = useSyncStatus((status) => status.failure);
  const vehicles = garage.data?.filter(({ soldOn }) => !soldOn) ?? [];
  const sold = garage.data?.filter(({ soldOn }) => soldOn) ?? [];
  const count = vehicles.length;
  const retry = useSyncNow();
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
      <CardShortcuts />
      <SyncIndicator />
      <Loaded query={garage}>
        {() =>
          count > 0 ? (
            <Vehicles vehicles={vehicles} />
          ) : arriving && failure ? (
            <EmptyState
              icon={CloudOff}
              title={t("garage.notLoaded")}
              hint={formatError(failure)}
              action={{ label: t("common.retry"), onPress: retry.run }}
            />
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
      {sold.length > 0 && <SoldVehicles vehicles={sold} />}
    </Screen>
  );
}
