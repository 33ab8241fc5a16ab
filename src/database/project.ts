import { monthOf } from "@/core/dates";
import { componentKey } from "@/core/garage/components";
import { isEntity, type Entity, type RecordOf } from "@/core/records";
import {
  expenseOfService,
  readingOfExpense,
  readingOfService,
  readingOfTrip,
  serviceTotal,
  withAddedOn,
} from "@/core/sync/derived";
import type { Version } from "@/core/sync/versions";
import { among, putRows } from "./bulk";
import type { Database } from "./connection";
import * as schema from "./schema";

const TABLES = {
  vehicle: schema.vehicles,
  odometerReading: schema.odometerReadings,
  service: schema.services,
  reminderRule: schema.reminderRules,
  expense: schema.expenses,
  budget: schema.budgets,
  trip: schema.trips,
  settings: schema.settings,
};

/** The entities in whose tables a record also has a row, under its own id. */
const FOLLOWERS: Partial<Record<Entity, Entity[]>> = {
  service: ["expense", "odometerReading"],
  expense: ["odometerReading"],
  trip: ["odometerReading"],
};

type Key = Pick<Version, "id" | "entity">;

/** A kind of record from a newer build is kept, and shown nowhere. */
const shownIn = (entity: string) =>
  isEntity(entity) ? [entity, ...(FOLLOWERS[entity] ?? [])] : [];

export const entitiesShowing = (keys: Key[]): Entity[] => [
  ...new Set([...new Set(keys.map((key) => key.entity))].flatMap(shownIn)),
];

/** Takes records out of the tables that screens read. */
export async function hide(tx: Database, keys: Key[]): Promise<void> {
  for (const shown of entitiesShowing(keys)) {
    const ids = keys
      .filter(({ entity }) => shownIn(entity).includes(shown))
      .map(({ id }) => id);
    await tx.delete(TABLES[shown]).where(among(TABLES[shown].id, ids));
    if (shown === "service")
      await tx
        .delete(schema.serviceItems)
        .where(among(schema.serviceItems.serviceId, ids));
  }
}

/** Puts records, and what follows from them, into the tables that screens read. */
export async function show(
  tx: Database,
  versions: Pick<Version, "entity" | "content" | "updatedAt">[],
): Promise<void> {
  const all = <E extends Entity>(wanted: E) =>
    versions.flatMap(({ entity, content, updatedAt }) =>
      entity === wanted && content !== null
        ? { ...(JSON.parse(content) as RecordOf<E>), updatedAt }
        : [],
    );
  const following = <Source extends { updatedAt: number }, Row>(
    sources: Source[],
    derive: (source: Source) => Row | null,
  ) =>
    sources.flatMap((source) => {
      const row = derive(source);
      return row ? { ...row, updatedAt: source.updatedAt } : [];
    });
  const services = all("service");
  const expenses = all("expense");
  const trips = all("trip");

  await putRows(tx, schema.vehicles, all("vehicle"));
  await putRows(
    tx,
    schema.reminderRules,
    all("reminderRule").map((rule) => ({
      ...withAddedOn(rule),
      componentKey: componentKey(rule.component),
    })),
  );
  await putRows(tx, schema.budgets, all("budget"));
  await putRows(tx, schema.settings, all("settings"));
  await putRows(tx, schema.trips, trips);
  await putRows(
    tx,
    schema.services,
    services.map((service) => ({
      ...service,
      totalIdr: serviceTotal(service),
    })),
  );
  await putRows(
    tx,
    schema.serviceItems,
    services.flatMap(({ id, vehicleId, date, odometer, items }) =>
      items.map(({ component, action }, position) => ({
        componentKey: componentKey(component),
        action,
        serviceId: id,
        position,
        vehicleId,
        date,
        odometer,
      })),
    ),
  );
  await putRows(tx, schema.odometerReadings, [
    ...all("odometerReading"),
    ...following(services, readingOfService),
    ...following(expenses, readingOfExpense),
    ...following(trips, readingOfTrip),
  ]);
  await putRows(
    tx,
    schema.expenses,
    [
      ...expenses,
      ...following(services, expenseOfService).map((expense) => ({
        ...expense,
        serviceId: expense.id,
      })),
    ].map((expense) => ({ ...expense, month: monthOf(expense.date) })),
  );
}
