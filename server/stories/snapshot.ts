import type { RecordOf } from "@/core/records";
import { publicRoute } from "@/core/stories/publicRoute";

export type TripSnapshot = ReturnType<typeof snapshotTrip>;

/** What a Story keeps of a stored trip, which can be megabytes of JSON. */
export function snapshotTrip(json: Uint8Array) {
  const trip: RecordOf<"trip"> = JSON.parse(new TextDecoder().decode(json));
  const { title, distanceM, durationS, photoUrls } = trip;
  const route = JSON.stringify(publicRoute(trip));
  return { title, distanceM, durationS, photoUrls, route };
}
