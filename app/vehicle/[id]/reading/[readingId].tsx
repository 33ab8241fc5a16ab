import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EditReading } from "@/src/components/garage/forms/ReadingForms";
import {
  RecordLoader,
  WithVehicle,
} from "@/src/components/garage/RecordLoader";
import { useReading } from "@/src/hooks/garage/useHistory";

export default function EditReadingScreen() {
  const { t } = useTranslation();
  const query = useReading(
    useLocalSearchParams<{ readingId: string }>().readingId,
  );
  const title = t("garage.log.edit");
  return (
    <RecordLoader title={title} query={query}>
      {(reading) => (
        <WithVehicle title={title} vehicleId={reading.vehicleId}>
          {(vehicle) => <EditReading vehicle={vehicle} reading={reading} />}
        </WithVehicle>
      )}
    </RecordLoader>
  );
}
