import { useTranslation } from "react-i18next";
import { Chips, type Option } from "@/src/components/ui/Choice";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { dotted } from "@/src/lib/format";
import { VEHICLE_ICONS } from "./icons";

interface VehiclePickerProps {
  value: string | null;
  onChange: (vehicleId: string | null) => void;
  /** Adds a first choice whose value is null, such as "All vehicles". */
  noneLabel?: string;
  label?: string;
  /** Otherwise a sold vehicle is listed only while it is the chosen one. */
  soldToo?: boolean;
}

/** One line of chips. In a form, put it inside a `Field`. */
export function VehiclePicker({
  noneLabel,
  label,
  soldToo,
  ...choice
}: VehiclePickerProps) {
  const { t } = useTranslation();
  const { data } = useVehicles({ soldToo: true });
  const vehicles = data
    ?.filter(({ id, soldOn }) => soldToo || !soldOn || id === choice.value)
    .sort((a, b) => Number(!!a.soldOn) - Number(!!b.soldOn));
  const options: Option<string | null>[] = [
    ...(noneLabel ? [{ value: null, label: noneLabel }] : []),
    ...(vehicles ?? []).map(({ id, model, plate, type, soldOn }) => ({
      value: id,
      label: dotted(model, plate, soldOn && t("garage.sale.sold")),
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
