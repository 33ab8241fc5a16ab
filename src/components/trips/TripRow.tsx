import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import type { TripRow as Trip } from "@/src/database/queries/trips";
import { useTripFigures } from "@/src/hooks/trips/useTripFigures";
import { dotted, formatDate } from "@/src/lib/format";
import { Row } from "../ui/Row";

export function TripRow({ trip }: { trip: Trip }) {
  const { length, span } = useTripFigures();
  return (
    <Row
      icon={Route}
      title={trip.title}
      meta={dotted(formatDate(trip.startedAt), span(trip.durationS))}
      trailing={length(trip.distanceM)}
      onPress={() => router.push(`/trip/${trip.id}`)}
    />
  );
}
