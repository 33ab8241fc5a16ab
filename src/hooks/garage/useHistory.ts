import {
  readReading,
  readReadings,
  readService,
  readServices,
  type ReadingRow,
  type ServiceRow,
} from "@/src/database/queries/garage/history";
import { useLocalPages, useLocalQuery } from "../useLocalQuery";

export type { ReadingRow, ServiceRow };

export const useReadings = (vehicleId: string) =>
  useLocalPages<ReadingRow>(
    ["readings", vehicleId],
    ["odometerReading", "service", "trip"],
    (after, limit) => readReadings(vehicleId, after, limit),
  );

export const useReading = (id: string) =>
  useLocalQuery(["reading", id], ["odometerReading"], () => readReading(id));

export const useServices = (vehicleId: string) =>
  useLocalPages<ServiceRow>(
    ["services", vehicleId],
    ["service"],
    (after, limit) => readServices(vehicleId, after, limit),
  );

export const useLatestServices = (vehicleId: string) =>
  useLocalQuery(["latestServices", vehicleId], ["service"], () =>
    readServices(vehicleId, null, 3),
  );

export const useService = (id: string) =>
  useLocalQuery(["service", id], ["service"], () => readService(id));
