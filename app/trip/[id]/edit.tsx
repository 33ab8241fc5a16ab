import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { TripForm } from "@/src/components/trips/TripForm";
import { WithTrip } from "@/src/components/trips/WithTrip";
import { deleteRecord, editRecord } from "@/src/database/records";

export default function EditTripScreen() {
  const { t } = useTranslation();
  return (
    <WithTrip>
      {(trip) => (
        <TripForm
          title={t("trips.editTitle")}
          trip={trip}
          save={(details, shown) => editRecord("trip", trip.id, details, shown)}
          removal={{
            label: t("trips.delete"),
            question: {
              title: `${t("trips.delete")}?`,
              message: t("trips.deleteMessage"),
              confirmLabel: t("common.delete"),
              destructive: true,
            },
            remove: () => deleteRecord("trip", trip.id),
            after: () => router.dismissTo("/trips"),
          }}
        />
      )}
    </WithTrip>
  );
}
