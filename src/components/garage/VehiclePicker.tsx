import { useTranslation } from "react-i18next";
import { Chips, type Option } from "@/src/components/ui/Choice";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { VEHICLE_ICONS } from "./icons";

interface VehiclePickerProps {
  value: string | null;
  onChange: (vehicleId: string | null) => void;
  /** Adds a first choice whose value is null, such as "All vehicles". */
  noneLabel?: string;
  label?: string;
}

/** One line of chips. In a form, put it inside a `Field`. */
export function VehiclePicker({
  noneLabel,
  label,
  ...choice
}: VehiclePickerProps) {
  const { t } = useTranslation();
  const vehicles = useVehicles().data;
  const options: Option<string | null>[] = [
    ...(noneLabel ? [{ value: null, label: noneLabel }] : []),
    ...(vehicles ?? []).map(({ id, model, plate, type }) => ({
      value: id,
      label: `${model} · ${plate}`,
      icon: VEHICLE_ICONS[type],
    })),
  ];
  return (
    <Chips
      scroll
      label={label ?? t("garage.vehicle")}
      options={options}
      {...choice}
    />
  );
}
