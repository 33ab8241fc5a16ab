import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { vehicleLabel } from "@/core/garage/vehicle";
import { NewReading } from "@/src/components/garage/forms/ReadingForms";
import { READING_ICONS, readingPath } from "@/src/components/garage/readings";
import { WithVehicle } from "@/src/components/garage/RecordLoader";
import { ReminderProgress } from "@/src/components/garage/ReminderProgress";
import { Card } from "@/src/components/ui/Card";
import { List } from "@/src/components/ui/List";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { EmptyState } from "@/src/components/ui/States";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useReadings, type ReadingRow } from "@/src/hooks/garage/useHistory";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { dotted, formatDate } from "@/src/lib/format";

function OdometerLog({ vehicle }: { vehicle: GarageVehicle }) {
  const { t } = useTranslation();
  const distance = useDistance();
  const readings = useReadings(vehicle.id);
  const [next] = vehicle.reminders;
  return (
    <Screen
      layout="fill"
      title={t("garage.log.title")}
      subtitle={vehicleLabel(vehicle)}
    >
      <List
        {...readings}
        header={
          <>
            <NewReading vehicle={vehicle} />
            {next && (
              <Card
                onPress={() =>
                  router.push(`/vehicle/${vehicle.id}/maintenance`)
                }
              >
                <ReminderProgress reminder={next} distance={distance} />
              </Card>
            )}
            <Section title={t("garage.log.readings")} />
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(reading) => (
          <Row
            icon={READING_ICONS[reading.source]}
            title={distance.format(reading.km)}
            meta={dotted(
              formatDate(reading.date),
              t(`garage.source.${reading.source}`),
            )}
            onPress={() => router.push(readingPath(reading))}
          />
        )}
        empty={
          <EmptyState
            icon={Gauge}
            title={t("garage.log.empty")}
            hint={t("garage.log.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

export default function OdometerScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.log.title")}>
      {(vehicle) => <OdometerLog vehicle={vehicle} />}
    </WithVehicle>
  );
}
