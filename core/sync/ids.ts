import { v5 } from "uuid";
import { componentKey } from "../garage/components";

// Deterministic ids, so that two devices create the same record.

export const budgetId = (
  vehicleId: string,
  month: string,
  category: string,
): string => v5(`budget/${month}/${category}`, vehicleId);

export const ruleId = (vehicleId: string, component: string): string =>
  v5(`rule/${componentKey(component)}`, vehicleId);

export const SETTINGS_ID = "00000000-0000-4000-8000-000000000001";

/** Gives an id to each item that came without one of its own. */
export const withItemIds = <Item extends { id?: string }>(
  serviceId: string,
  items: Item[],
): (Item & { id: string })[] =>
  items.map((item, at) => ({
    ...item,
    id:
      item.id && items.findIndex(({ id }) => id === item.id) === at
        ? item.id
        : v5(`item/${at}`, serviceId),
  }));
