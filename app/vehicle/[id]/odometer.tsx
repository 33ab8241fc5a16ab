import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { memo } from "react";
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
import { useGarage } from "@/src/hooks/garage/useGarage";
import { useReadings } from "@/src/hooks/garage/useHistory";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { dotted, formatDate } from "@/src/lib/format";

/** Reads the vehicle by itself, so that a new odometer does not draw the list a second time. */
function LogHeader({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const distance = useDistance();
  const { data: garage } = useGarage();
  const vehicle = garage?.find(({ id }) => id === vehicleId);
  if (!vehicle) return null;
  const [next] = vehicle.reminders;
  return (
    <>
      <NewReading vehicle={vehicle} />
      {next && (
        <Card onPress={() => router.push(`/vehicle/${vehicleId}/maintenance`)}>
          <ReminderProgress reminder={next} distance={distance} />
        </Card>
      )}
      <Section title={t("garage.log.readings")} />
    </>
  );
}

const OdometerLog = memo(function OdometerLog({
  vehicleId,
  label,
}: {
  vehicleId: string;
  label: string;
}) {
  const { t } = useTranslation();
  const distance = useDistance();
  const readings = useReadings(vehicleId);
  return (
    <Screen layout="fill" title={t("garage.log.title")} subtitle={label}>
      <List
        {...readings}
        header={<LogHeader vehicleId={vehicleId} />}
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
});

export default function OdometerScreen() {
  const { t } = useTranslation();
  return (
    <WithVehicle title={t("garage.log.title")}>
      {(vehicle) => (
        <OdometerLog vehicleId={vehicle.id} label={vehicleLabel(vehicle)} />
      )}
    </WithVehicle>
  );
}
