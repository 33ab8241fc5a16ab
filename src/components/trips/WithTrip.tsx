import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordOf } from "@/core/records";
import { useSettingsQuery } from "@/src/hooks/garage/useSettings";
import { useTrip } from "@/src/hooks/trips/useTrips";
import { RecordLoader } from "../garage/RecordLoader";

/** Gives a screen under `/trip/[id]` its trip, once the units are known too. */
export function WithTrip({
  children,
}: {
  children: (trip: RecordOf<"trip">) => ReactNode;
}) {
  const { t } = useTranslation();
  const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
  const settings = useSettingsQuery();
  return (
    <RecordLoader
      title={t("trips.trip")}
      query={{ ...trip, data: settings.data && trip.data }}
    >
      {children}
    </RecordLoader>
  );
}
