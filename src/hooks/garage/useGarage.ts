import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { documentsOf, type DocumentState } from "@/core/garage/documents";
import {
  remindersOf,
  worstStatus,
  type Reminder,
  type Status,
} from "@/core/garage/reminders";
import { garageQueries } from "@/src/services/garageQueries";
import { useToday } from "../useToday";
import { useWatched } from "../useWatched";
import { useSettingsQuery } from "./useSettings";
import { useVehicles, type Vehicle } from "./useVehicles";

export interface GarageVehicle extends Vehicle {
  documents: DocumentState[];
  /** The most urgent first. */
  reminders: Reminder[];
  status: Status | null;
}

/** Every vehicle, sold ones too, with what is due on it today. All garage screens share this one answer. */
export function useGarage() {
  const vehicles = useVehicles({ soldToo: true });
  const rules = useQuery({ ...garageQueries.rules, subscribed: useWatched() });
  const settings = useSettingsQuery();
  const today = useToday();

  const data = useMemo(() => {
    if (!rules.data || !settings.data) return undefined;
    return vehicles.data?.map((vehicle): GarageVehicle => {
      const reminders = remindersOf(vehicle, rules.data, today, settings.data);
      return {
        ...vehicle,
        documents: documentsOf(vehicle, today),
        reminders,
        status: worstStatus(reminders.map(({ status }) => status)),
      };
    });
  }, [vehicles.data, rules.data, settings.data, today]);

  const parts = [vehicles, rules, settings];
  return {
    data,
    error: vehicles.error ?? rules.error ?? settings.error,
    isStale: parts.some((part) => part.isStale),
    dataUpdatedAt: 0,
    refetch: () => parts.forEach((part) => void part.refetch()),
  };
}
