import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { vehicleLabel } from "@/core/garage/vehicle";
import type { RecordOf } from "@/core/records";
import { readingOfTrip } from "@/core/sync/derived";
import { segmentsOf, thin } from "@/core/trips/geometry";
import { averageKmh } from "@/core/trips/tracker";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import {
  formatDuration,
  useTripFigures,
} from "@/src/hooks/trips/useTripFigures";
import { useAction } from "@/src/hooks/useAction";
import { formatDateTime } from "@/src/lib/format";
import { shareText } from "@/src/platform/share";
import { showToast } from "@/store/feedback";
import { PhotoCarousel } from "../media/PhotoCarousel";
import { Button, IconButton } from "../ui/Button";
import { Card, Fact, Stat } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { RouteSketch } from "./RouteSketch";

const DRAWN_POINTS = 1500;

export function TripDetail({ trip }: { trip: RecordOf<"trip"> }) {
  const { t } = useTranslation();
  const { length, span, speed } = useTripFigures();
  const { format } = useDistance();
  const vehicle = useVehicles({ soldToo: true }).data?.find(
    ({ id }) => id === trip.vehicleId,
  );
  const segments = useMemo(() => thin(segmentsOf(trip), DRAWN_POINTS), [trip]);
  const reading = readingOfTrip(trip);
  const figures = {
    title: trip.title,
    distance: length(trip.distanceM),
    duration: span(trip.durationS),
  };
  const share = useAction(() => shareText(t("trips.shareText", figures)), {
    onSuccess: (outcome) =>
      outcome === "copied" && showToast({ message: t("trips.copied") }),
  });
  return (
    <Screen
      title={trip.title}
      subtitle={formatDateTime(trip.startedAt)}
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t("common.share")}
            onPress={share.run}
          />
          <IconButton
            icon={Pencil}
            label={t("trips.editTitle")}
            onPress={() => router.push(`/trip/${trip.id}/edit`)}
          />
        </>
      }
      footer={
        <Button
          icon={Images}
          label={t("trips.shareAsStory")}
          onPress={() => router.push(`/trip/${trip.id}/story`)}
        />
      }
    >
      <Card className="gap-0 p-0">
        <RouteSketch onMap segments={segments} />
        <View className="gap-3 p-4">
          <Text figure variant="hero" className="text-center">
            {figures.distance}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <Stat
              label={t("trips.duration")}
              value={formatDuration(trip.durationS)}
            />
            <Stat
              label={t("trips.moving")}
              value={formatDuration(trip.movingS)}
            />
            <Stat label={t("trips.average")} value={speed(averageKmh(trip))} />
          </View>
          <Fact
            label={t("trips.vehicle")}
            value={vehicle && vehicleLabel(vehicle)}
          />
          <Fact
            label={t("trips.startOdometer")}
            value={reading && format(trip.startOdometer ?? 0)}
          />
          <Fact
            label={t("trips.endOdometer")}
            value={reading && format(reading.km)}
          />
        </View>
      </Card>
      {trip.notes ? (
        <Section title={t("trips.notes")}>
          <Text selectable>{trip.notes}</Text>
        </Section>
      ) : null}
      <PhotoCarousel urls={trip.photoUrls} />
    </Screen>
  );
}
