import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { LastDoneForm } from "@/src/components/garage/forms/LastDoneForm";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import { suggestionsFor } from "@/src/registry/intervals";

export default function LastDoneScreen() {
  const { t } = useTranslation();
  const { presets = "", geared } = useLocalSearchParams<{
    presets?: string;
    geared?: string;
  }>();
  return (
    <WithVehicle title={t("garage.lastDone.title")}>
      {(vehicle) => {
        const taken = suggestionsFor(vehicle, geared === "true").filter(
          ({ preset }) => presets.split(",").includes(preset),
        );
        return taken.length > 0 ? (
          <LastDoneForm vehicle={vehicle} taken={taken} />
        ) : (
          <Redirect href={`/vehicle/${vehicle.id}/maintenance`} />
        );
      }}
    </WithVehicle>
  );
}
