import { getTableColumns, sql, type SQL } from "drizzle-orm";
import {
  USAGE_WINDOW_DAYS,
  usageBetween,
  type Reading,
  type Usage,
} from "@/core/garage/odometer";
import { database } from "../../client";
import { reminderRules, vehicles } from "../../schema";

export type VehicleRow = typeof vehicles.$inferSelect;
export type RuleRow = typeof reminderRules.$inferSelect;

export interface Vehicle extends VehicleRow {
  /** The highest reading, in km. */
  currentOdometer: number;
  lastReading: Reading | null;
  usage: Usage | null;
}

export interface RuleWithService extends RuleRow {
  lastService: Reading | null;
}

// Each subquery is one step along an index, so the cost does not grow with the history.
// Their columns are spelled out because Drizzle drops table names in a one-table select.

const asReading = (query: SQL) =>
  query.mapWith((json: string): Reading | null => JSON.parse(json));

const readingWhere = (rest: SQL) => sql`(
  select json_object('date', date, 'km', km) from odometerReadings
  where vehicleId = vehicles.id ${rest} limit 1)`;

const NEWEST_FIRST = sql`order by date desc, km desc`;

/** In the order in which they were added. */
export async function readVehicles(): Promise<Vehicle[]> {
  const rows = await database()
    .select({
      ...getTableColumns(vehicles),
      currentOdometer: sql<number>`coalesce(
        (select max(km) from odometerReadings where vehicleId = vehicles.id), 0)`,
      lastReading: asReading(readingWhere(NEWEST_FIRST)),
      usageStart: asReading(sql`coalesce(
        ${readingWhere(sql`and date <= date(
          (select max(date) from odometerReadings where vehicleId = vehicles.id),
          ${`-${USAGE_WINDOW_DAYS} days`}) ${NEWEST_FIRST}`)},
        ${readingWhere(sql`order by date, km`)})`),
    })
    .from(vehicles)
    .orderBy(vehicles.createdAt, vehicles.id);
  return rows.map(({ usageStart, ...vehicle }) => ({
    ...vehicle,
    usage: usageBetween(usageStart, vehicle.lastReading),
  }));
}

/** Every vehicle's rules, each with the newest service that resets it. */
export const readRules = (): Promise<RuleWithService[]> =>
  database()
    .select({
      ...getTableColumns(reminderRules),
      lastService: asReading(sql`(
        select json_object('date', item.date, 'km', item.odometer) from serviceItems item
        where item.vehicleId = reminderRules.vehicleId
          and item.componentKey = reminderRules.componentKey
          and (item.action <> 'inspect' or reminderRules.inspection)
        order by item.date desc, item.odometer desc limit 1)`),
    })
    .from(reminderRules)
    .orderBy(reminderRules.component);
