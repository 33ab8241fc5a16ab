import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/src/components/ui/Button";
import { Toggle } from "@/src/components/ui/Choice";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { readServices } from "@/src/database/queries/garage/history";
import { useDistance } from "@/src/hooks/garage/useSettings";
import type { Vehicle } from "@/src/hooks/garage/useVehicles";
import { useAction } from "@/src/hooks/useAction";
import { useToday } from "@/src/hooks/useToday";
import { shareFile } from "@/src/platform/share";
import { historyPage } from "@/src/services/garage/historyPage";

const NO_LIMIT = -1;

function HistorySheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { format: formatKm } = useDistance();
  const [withCosts, setWithCosts] = useState(false);
  const share = useAction(
    async () => {
      const all = await readServices(vehicle.id, null, NO_LIMIT);
      await shareFile({
        name: `${t("garage.history.title")} ${vehicle.plate}.html`,
        type: "text/html",
        content: historyPage(vehicle, all, { withCosts, today, formatKm }),
      });
    },
    { onSuccess: onClose },
  );
  return (
    <Sheet open title={t("garage.history.share")} onClose={onClose}>
      <Text tone="secondary">{t("garage.history.shareHint")}</Text>
      <Toggle
        label={t("garage.history.withCosts")}
        value={withCosts}
        onChange={setWithCosts}
      />
      <Button
        icon={Share2}
        label={t("common.share")}
        busy={share.busy}
        onPress={share.run}
      />
    </Sheet>
  );
}

export function ShareHistory({
  vehicle,
  shape,
}: Pick<ButtonProps, "shape"> & { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        shape={shape}
        icon={Share2}
        label={t("garage.history.share")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <HistorySheet vehicle={vehicle} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
