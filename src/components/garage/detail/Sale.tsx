import Handshake from "lucide-react-native/icons/handshake";
import { useTranslation } from "react-i18next";
import { vehicleLabel } from "@/core/garage/vehicle";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { editVehicle } from "@/src/database/queries/garage/writes";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { useAction } from "@/src/hooks/useAction";
import { useToday } from "@/src/hooks/useToday";
import { formatDate } from "@/src/lib/format";
import { goBack } from "@/src/lib/navigation";
import { confirm } from "@/store/feedback";

export function MarkAsSold({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const soldOn = useToday();
  const sell = useAction(() => editVehicle(vehicle.id, { soldOn }), {
    onSuccess: () => goBack(),
  });
  async function ask() {
    const sure = await confirm({
      title: vehicleLabel(vehicle),
      message: t("garage.sale.message"),
      confirmLabel: t("garage.sale.mark"),
    });
    if (sure) sell.run();
  }
  return (
    <Button
      variant="secondary"
      icon={Handshake}
      label={t("garage.sale.mark")}
      busy={sell.busy}
      onPress={ask}
    />
  );
}

export function SoldNotice({ id, soldOn }: { id: string; soldOn: string }) {
  const { t } = useTranslation();
  const undo = useAction(() => editVehicle(id, { soldOn: null }));
  return (
    <Banner
      icon={Handshake}
      message={t("garage.sale.notice", { date: formatDate(soldOn) })}
      action={{ label: t("garage.sale.undo"), onPress: undo.run }}
    />
  );
}
