import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ServiceForm } from "@/src/components/garage/forms/ServiceForm";
import { Found, WithVehicle } from "@/src/components/garage/Found";
import { useService } from "@/src/hooks/garage/useHistory";

export default function EditServiceScreen() {
  const { t } = useTranslation();
  const query = useService(useLocalSearchParams<{ id: string }>().id);
  const title = t("garage.editService");
  return (
    <Found title={title} query={query}>
      {(service) => (
        <WithVehicle title={title} vehicleId={service.vehicleId}>
          {(vehicle) => <ServiceForm vehicle={vehicle} service={service} />}
        </WithVehicle>
      )}
    </Found>
  );
}
