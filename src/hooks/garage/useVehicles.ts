import { useQuery } from "@tanstack/react-query";
import type { Vehicle } from "@/src/database/queries/garage/overview";
import { garageQueries } from "@/src/services/garageQueries";
import { useWatched } from "../useWatched";

export type { Vehicle };

const unsold = (vehicles: Vehicle[]) =>
  vehicles.filter(({ soldOn }) => !soldOn);

/** The garage in the order of adding, each vehicle with its current odometer. */
export const useVehicles = ({ soldToo = false } = {}) =>
  useQuery({
    ...garageQueries.vehicles,
    select: soldToo ? undefined : unsold,
    subscribed: useWatched(),
  });
