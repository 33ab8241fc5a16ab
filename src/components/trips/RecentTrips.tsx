import { useTranslation } from "react-i18next";
import { useRecentTrips } from "@/src/hooks/trips/useTrips";
import { Section } from "../ui/Section";
import { Loaded } from "../ui/States";
import { Text } from "../ui/Text";
import { TripRow } from "./TripRow";

export function RecentTrips({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t("trips.title")}>
      <Loaded query={useRecentTrips(vehicleId)}>
        {(trips) =>
          trips.length === 0 ? (
            <Text tone="secondary">{t("trips.empty")}</Text>
          ) : (
            trips.map((trip) => <TripRow key={trip.id} trip={trip} />)
          )
        }
      </Loaded>
    </Section>
  );
}
