import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { vehicleLabel } from "@/core/garage/vehicle";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import { ServiceRow } from "@/src/components/garage/ServiceRow";
import { ShareHistory } from "@/src/components/garage/ShareHistory";
import { IconButton } from "@/src/components/ui/Button";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useServices } from "@/src/hooks/garage/useHistory";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";

function ServiceHistory({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const distance = useDistance();
  const services = useServices(vehicle.id);
  const add = () => router.push(`/service/new?vehicleId=${vehicle.id}`);
  return (
    <Screen
      layout="fill"
      title={t("garage.history.title")}
      subtitle={vehicleLabel(vehicle)}
      actions={
        <>
          {!!services.items?.length && (
            <ShareHistory vehicle={vehicle} shape="round" />
          )}
          <IconButton
            variant="primary"
            icon={Plus}
            label={t("garage.logService")}
            onPress={add}
          />
        </>
      }
    >
      <List
        {...services}
        keyOf={({ id }) => id}
        renderItem={(service) => (
          <ServiceRow service={service} distance={distance} />
        )}
        empty={
          <EmptyState
            icon={Wrench}
            title={t("garage.history.empty")}
            hint={t("garage.history.emptyHint")}
            action={{ label: t("garage.logService"), onPress: add }}
          />
        }
      />
    </Screen>
  );
}

export default function ServicesScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.history.title")}>
      {(vehicle) => <ServiceHistory vehicle={vehicle} />}
    </WithVehicle>
  );
}
