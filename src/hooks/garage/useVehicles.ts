import {
  readVehicles,
  type Vehicle,
} from "@/src/database/queries/garage/overview";
import { useLocalQuery } from "../useLocalQuery";

export type { Vehicle };

/** The garage in the order of adding, each vehicle with its current odometer. */
export const useVehicles = () =>
  useLocalQuery(
    ["vehicles"],
    ["vehicle", "odometerReading", "service", "trip"],
    readVehicles,
  );
