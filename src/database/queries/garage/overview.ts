import { getTableColumns, sql, type SQL } from "drizzle-orm";
import {
  USAGE_WINDOW_DAYS,
  usageBetween,
  type Reading,
  type Usage,
} from "@/core/garage/odometer";
import type { DatedService, TrackedRule } from "@/core/garage/reminders";
import { database } from "../../client";
import { reminderRules, vehicles } from "../../schema";

export type VehicleRow = typeof vehicles.$inferSelect;

export interface Vehicle extends VehicleRow {
  /** The highest reading, in km. */
  currentOdometer: number;
  /** The last day on which the odometer showed that. */
  readOn: string | null;
  usage: Usage | null;
}

// Each subquery is one step along an index, so the cost does not grow with the history.
// Their columns are spelled out because Drizzle drops table names in a one-table select.

const asReading = <Value extends Reading = Reading>(query: SQL) =>
  query.mapWith((json: string): Value | null => JSON.parse(json));

const readingWhere = (rest: SQL) => sql`(
  select json_object('date', date, 'km', km) from odometerReadings
  where vehicleId = vehicles.id ${rest} limit 1)`;

const HIGHEST_FIRST = sql`order by km desc, date desc`;
const NEWEST_FIRST = sql`order by date desc, km desc`;

/** In the order in which they were added, sold ones too. */
export async function readVehicles(db = database()): Promise<Vehicle[]> {
  const rows = await db
    .select({
      ...getTableColumns(vehicles),
      highest: asReading(readingWhere(HIGHEST_FIRST)),
      usageStart: asReading(sql`coalesce(
        ${readingWhere(sql`and date <= date(
          ${readingWhere(HIGHEST_FIRST)} ->> 'date',
          ${`-${USAGE_WINDOW_DAYS} days`}) ${NEWEST_FIRST}`)},
        ${readingWhere(sql`order by date, km`)})`),
    })
    .from(vehicles)
    .orderBy(vehicles.createdAt, vehicles.id);
  return rows.map(({ highest, usageStart, ...vehicle }) => ({
    ...vehicle,
    currentOdometer: highest?.km ?? 0,
    readOn: highest?.date ?? null,
    usage: usageBetween(usageStart, highest),
  }));
}

const START_DAY = sql`coalesce(reminderRules.lastDoneDate, reminderRules.addedOn)`;

const kmWhere = (rest: SQL) => sql`(
  select km from odometerReadings
  where vehicleId = reminderRules.vehicleId ${rest} limit 1)`;

/** Every vehicle's rules. */
export const readRules = (db = database()): Promise<TrackedRule[]> =>
  db
    .select({
      ...getTableColumns(reminderRules),
      undated: sql`(
        select content ->> 'addedOn' is null from records
        where records.id = reminderRules.id)`.mapWith(Boolean),
      lastService: asReading<DatedService>(sql`(
        select json_object('date', item.date, 'km', item.odometer,
          'updatedAt', (select updatedAt from services where services.id = item.serviceId))
        from serviceItems item
        where item.vehicleId = reminderRules.vehicleId
          and item.componentKey = reminderRules.componentKey
          and (item.action <> 'inspect' or reminderRules.inspection)
        order by item.date desc, item.odometer desc limit 1)`),
      startKm: sql<number | null>`coalesce(
        ${kmWhere(sql`and date = ${START_DAY} order by km`)},
        ${kmWhere(sql`and date < ${START_DAY} ${NEWEST_FIRST}`)},
        ${kmWhere(sql`order by date, km`)})`,
    })
    .from(reminderRules)
    .orderBy(reminderRules.component);
