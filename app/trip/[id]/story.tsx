import { StoryComposer } from "@/src/components/stories/StoryComposer";
import { WithTrip } from "@/src/components/trips/WithTrip";

export default function NewStoryScreen() {
  return <WithTrip>{(trip) => <StoryComposer trip={trip} />}</WithTrip>;
}
