import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useCostsView } from "@/store/costs";
import { VehiclePicker } from "../garage/VehiclePicker";

export const VehicleFilter = memo(function VehicleFilter({
  value,
}: {
  value: string | null;
}) {
  const { t } = useTranslation();
  return (
    <VehiclePicker
      soldToo
      value={value}
      noneLabel={t("costs.allVehicles")}
      onChange={(vehicleId) => useCostsView.setState({ vehicleId })}
    />
  );
});
