import { TripDetail } from "@/src/components/trips/TripDetail";
import { WithTrip } from "@/src/components/trips/WithTrip";

export default function TripScreen() {
  return <WithTrip>{(trip) => <TripDetail trip={trip} />}</WithTrip>;
}
