import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ServiceForm } from "@/src/components/garage/forms/ServiceForm";
import {
  RecordLoader,
  WithVehicle,
} from "@/src/components/garage/RecordLoader";
import { useService } from "@/src/hooks/garage/useHistory";

export default function EditServiceScreen() {
  const { t } = useTranslation();
  const query = useService(useLocalSearchParams<{ id: string }>().id);
  const title = t("garage.editService");
  return (
    <RecordLoader title={title} query={query}>
      {(service) => (
        <WithVehicle title={title} vehicleId={service.vehicleId}>
          {(vehicle) => <ServiceForm vehicle={vehicle} service={service} />}
        </WithVehicle>
      )}
    </RecordLoader>
  );
}
