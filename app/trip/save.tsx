import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { localDate } from "@/core/dates";
import { elapsedMs } from "@/core/trips/tracker";
import { RecordLoader } from "@/src/components/garage/RecordLoader";
import { TripForm } from "@/src/components/trips/TripForm";
import { useFinishedRecording } from "@/src/hooks/trips/useFinishedRecording";
import { useTripFigures } from "@/src/hooks/trips/useTripFigures";
import { dotted, formatDate } from "@/src/lib/format";
import { discardTrip, saveTrip } from "@/src/services/tracking";

export default function SaveTripScreen() {
  const { t } = useTranslation();
  const { length, span } = useTripFigures();
  return (
    <RecordLoader title={t("trips.saveTitle")} query={useFinishedRecording()}>
      {({ id, tracker, vehicleId, startOdometer }) => (
        <TripForm
          title={t("trips.saveTitle")}
          subtitle={dotted(
            length(tracker.distanceM),
            span(elapsedMs(tracker, tracker.aliveAt) / 1000),
          )}
          trip={{
            id,
            date: localDate(tracker.aliveAt),
            endedAt: new Date(tracker.aliveAt).toISOString(),
            distanceM: tracker.distanceM,
            title: t("trips.defaultTitle", {
              date: formatDate(tracker.startedAt),
            }),
            vehicleId,
            startOdometer,
          }}
          save={(details) => saveTrip(details)}
          afterSave={() => router.replace(`/trip/${id}`)}
          removal={{
            label: t("trips.discardTrip"),
            question: {
              title: t("trips.discardTitle"),
              message: t("trips.discardMessage"),
              confirmLabel: t("common.discard"),
              destructive: true,
            },
            remove: discardTrip,
          }}
        />
      )}
    </RecordLoader>
  );
}
