import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { vehicleName } from "@/core/garage/vehicle";
import { Button } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { dotted, formatDate } from "@/src/lib/format";
import { VEHICLE_ICONS } from "./icons";

/** One line under the Garage, which opens the list of sold vehicles. */
export function SoldVehicles({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View className="gap-2.5">
      <Button
        variant="ghost"
        shape="pill"
        aria-expanded={open}
        label={t("garage.sale.list", { count: vehicles.length })}
        onPress={() => setOpen(!open)}
      />
      {open &&
        vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon={VEHICLE_ICONS[vehicle.type]}
            title={vehicleName(vehicle)}
            meta={dotted(
              vehicle.plate,
              vehicle.soldOn &&
                `${t("garage.sale.sold")} ${formatDate(vehicle.soldOn)}`,
            )}
            onPress={() => router.push(`/vehicle/${vehicle.id}`)}
          />
        ))}
    </View>
  );
}
