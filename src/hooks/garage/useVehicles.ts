import { useQuery } from "@tanstack/react-query";
import type { Vehicle } from "@/src/database/queries/garage/overview";
import { garageQueries } from "@/src/services/garageQueries";
import { useWatched } from "../useWatched";

export type { Vehicle };

/** The garage in the order of adding, each vehicle with its current odometer. */
export const useVehicles = () =>
  useQuery({ ...garageQueries.vehicles, subscribed: useWatched() });
