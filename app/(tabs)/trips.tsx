import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Recorder } from "@/src/components/trips/Recorder";
import { TripRow } from "@/src/components/trips/TripRow";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { EmptyState } from "@/src/components/ui/States";
import { useTrips } from "@/src/hooks/trips/useTrips";

export default function TripsScreen() {
  const { t } = useTranslation();
  const trips = useTrips();
  return (
    <Screen
      tab
      title={t("trips.title")}
      subtitle={t("trips.subtitle")}
      layout="fill"
    >
      <List
        {...trips}
        keyOf={({ id }) => id}
        renderItem={(trip) => <TripRow trip={trip} />}
        header={
          <>
            {!trips.query.error && <Recorder />}
            {!!trips.items?.length && <Section title={t("trips.saved")} />}
          </>
        }
        empty={
          <EmptyState
            icon={Route}
            title={t("trips.empty")}
            hint={t("trips.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
