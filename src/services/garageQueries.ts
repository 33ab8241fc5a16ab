import {
  readRules,
  readVehicles,
} from "@/src/database/queries/garage/overview";
import { readSettings } from "@/src/database/queries/settings";
import { localQuery } from "./queryClient";

/** What the Garage shows, and most other screens need. */
export const garageQueries = {
  vehicles: {
    ...localQuery(
      ["vehicles"],
      ["vehicle", "odometerReading", "service", "trip"],
    ),
    queryFn: () => readVehicles(),
  },
  rules: {
    ...localQuery(
      ["rules"],
      ["vehicle", "reminderRule", "service", "odometerReading"],
    ),
    queryFn: () => readRules(),
  },
  settings: {
    ...localQuery(["settings"], ["settings"]),
    queryFn: () => readSettings(),
  },
};
