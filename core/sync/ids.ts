import { v5 } from "uuid";
import { componentKey } from "../garage/components";

// What is unique by nature takes its id from its nature, so that two devices
// which create it apart end up with one record.

export const budgetId = (
  vehicleId: string,
  month: string,
  category: string,
): string => v5(`budget/${month}/${category}`, vehicleId);

export const ruleId = (vehicleId: string, component: string): string =>
  v5(`rule/${componentKey(component)}`, vehicleId);

export const SETTINGS_ID = "00000000-0000-4000-8000-000000000001";
