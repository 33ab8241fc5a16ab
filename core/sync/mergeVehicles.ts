import { MAX_PHOTOS } from "../fields";
import type { RecordOf } from "../records";

type Vehicle = RecordOf<"vehicle">;

/** The kept vehicle's details win. Its twin fills the blanks and adds its photos. */
export function mergedVehicle(kept: Vehicle, twin: Vehicle): Vehicle {
  const filled = Object.entries(kept).filter(
    ([, value]) => value != null && value !== "",
  );
  const photoUrls = [...new Set([...kept.photoUrls, ...twin.photoUrls])];
  return {
    ...twin,
    ...Object.fromEntries(filled),
    photoUrls: photoUrls.slice(0, MAX_PHOTOS),
  };
}
