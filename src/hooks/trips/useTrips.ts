import { readTrips, type TripRow } from "@/src/database/queries/trips";
import { readRecord } from "@/src/database/records";
import { useLocalPages, useLocalQuery } from "../useLocalQuery";

const READS = ["trip", "vehicle"] as const;

export const useTrips = () =>
  useLocalPages<TripRow>(["trips"], READS, (after, limit) =>
    readTrips(undefined, after, limit),
  );

export const useRecentTrips = (vehicleId: string) =>
  useLocalQuery(["trips", vehicleId], READS, () =>
    readTrips(vehicleId, null, 5),
  );

/** With its points. */
export const useTrip = (id: string) =>
  useLocalQuery(["trip", id], READS, () => readRecord("trip", id));
