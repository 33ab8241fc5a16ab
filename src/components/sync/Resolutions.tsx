import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Rejection } from "@/src/database/attention";
import { useResolutions } from "@/src/hooks/sync/useAttention";
import { Button, type ButtonProps } from "../ui/Button";
import { MoveSheet } from "./MoveSheet";
import { PlateSheet } from "./PlateSheet";

const Pair = ({ lose, keep }: { lose: ButtonProps; keep: ButtonProps }) => (
  <View className="flex-row gap-2.5">
    <Button className="flex-1 px-2" variant="danger" {...lose} />
    <Button className="flex-1 px-2" {...keep} />
  </View>
);

/** What can be done about a rejected change, which depends on why it was rejected. */
export function Resolutions({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation();
  const actions = useResolutions(rejection);
  const [sheetOpen, setSheetOpen] = useState(false);
  const [open, close] = [() => setSheetOpen(true), () => setSheetOpen(false)];
  const discard = { label: t("common.discard"), onPress: actions.discard.run };
  const { code, params } = rejection.problem;

  switch (code) {
    case "plateConflict":
      return (
        <>
          <Button label={t("sync.merge")} onPress={actions.merge.run} />
          <Pair
            lose={discard}
            keep={{
              variant: "secondary",
              label: t("sync.changePlate"),
              onPress: open,
            }}
          />
          {sheetOpen && (
            <PlateSheet
              vehicleId={rejection.id}
              plate={String(params.plate)}
              onClose={close}
            />
          )}
        </>
      );
    case "vehicleDeleted":
      return (
        <>
          <Pair
            lose={discard}
            keep={{ label: t("sync.move"), onPress: open }}
          />
          {sheetOpen && <MoveSheet rejection={rejection} onClose={close} />}
        </>
      );
    case "vehicleInUse":
      return (
        <Pair
          lose={{
            label: t("common.delete"),
            onPress: actions.deleteAnyway.run,
          }}
          keep={{ label: t("sync.keepVehicle"), onPress: actions.withdraw.run }}
        />
      );
    case "editedAfterDeletion":
      return (
        <Button
          variant="secondary"
          label={t("sync.dismiss")}
          onPress={actions.withdraw.run}
        />
      );
    default:
      return (
        <Pair
          lose={discard}
          keep={{
            label: t("common.retry"),
            busy: actions.retry.busy,
            onPress: actions.retry.run,
          }}
        />
      );
  }
}
