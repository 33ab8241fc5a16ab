import { useTranslation } from "react-i18next";
import { VehicleForm } from "@/src/components/garage/forms/VehicleForm";
import { WithVehicle } from "@/src/components/garage/RecordLoader";

export default function EditVehicleScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.editVehicle")}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </WithVehicle>
  );
}
