import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import type { ProblemCode, ProblemParams } from "@/core/problems";
import type { Entity, RecordOf, ServiceItem, Units } from "@/core/records";
import type { ReadingSource } from "@/core/sync/derived";

/** The newest known version of every record, tombstones included. This is what syncs. */
export const records = sqliteTable(
  "records",
  {
    id: text().primaryKey(),
    entity: text().$type<Entity>().notNull(),
    vehicleId: text(),
    updatedAt: integer().notNull(),
    content: text(),
    fieldStamps: text(),
  },
  (table) => [index("recordsByVehicle").on(table.vehicleId)],
);

/** Records whose version here the server has not acknowledged. */
export const outbox = sqliteTable("outbox", {
  id: text().primaryKey(),
  /** The server's version, if it has one, to go back to when this one is discarded. */
  baseUpdatedAt: integer(),
  baseContent: text(),
  baseFieldStamps: text(),
  /** Its vehicle was deleted on this device, so nobody needs to be told if it goes too. */
  deletedWithVehicle: integer({ mode: "boolean" }),
  /** Why the server rejected it. It is not sent again until this is cleared. */
  problem: text().$type<ProblemCode>(),
  problemParams: text({ mode: "json" }).$type<ProblemParams>(),
});

// The tables from here to `settings` are what screens read. They hold live records only,
// follow `records` in the same transaction, and are written by project.ts alone.

const identity = () => ({
  id: text().primaryKey(),
  /** Milliseconds. It orders the records of one day. */
  updatedAt: integer().notNull(),
});
const ofVehicle = () => ({ ...identity(), vehicleId: text().notNull() });
const photoUrls = () => text({ mode: "json" }).$type<string[]>().notNull();

export const vehicles = sqliteTable("vehicles", {
  ...identity(),
  type: text().$type<RecordOf<"vehicle">["type"]>().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  year: integer().notNull(),
  plate: text().notNull(),
  color: text(),
  vin: text(),
  engineNo: text(),
  fuel: text().$type<RecordOf<"vehicle">["fuel"]>().notNull(),
  taxDueDate: text(),
  stnkExpiryDate: text(),
  photoUrls: photoUrls(),
  createdAt: text(),
  soldOn: text(),
});

/** A reading from a service, an expense or a trip has the id of that record. */
export const odometerReadings = sqliteTable(
  "odometerReadings",
  {
    ...ofVehicle(),
    date: text().notNull(),
    km: integer().notNull(),
    source: text().$type<ReadingSource>().notNull(),
  },
  (table) => [
    index("readingsByDate").on(table.vehicleId, table.date, table.km),
    index("readingsByKm").on(table.vehicleId, table.km),
  ],
);

export const services = sqliteTable(
  "services",
  {
    ...ofVehicle(),
    date: text().notNull(),
    odometer: integer().notNull(),
    workshop: text(),
    notes: text(),
    receiptUrl: text(),
    items: text({ mode: "json" }).$type<ServiceItem[]>().notNull(),
    totalIdr: integer().notNull(),
  },
  (table) => [
    index("servicesByDate").on(table.vehicleId, table.date, table.odometer),
  ],
);

/** The items again, a row each, so that SQL can find when a component was last done. */
export const serviceItems = sqliteTable(
  "serviceItems",
  {
    serviceId: text().notNull(),
    position: integer().notNull(),
    vehicleId: text().notNull(),
    date: text().notNull(),
    odometer: integer().notNull(),
    componentKey: text().notNull(),
    action: text().$type<ServiceItem["action"]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.position] }),
    index("itemsByComponent").on(
      table.vehicleId,
      table.componentKey,
      table.date,
      table.odometer,
      table.action,
    ),
  ],
);

export const reminderRules = sqliteTable("reminderRules", {
  ...ofVehicle(),
  component: text().notNull(),
  componentKey: text().notNull(),
  intervalKm: integer(),
  intervalMonths: integer(),
  lastDoneDate: text(),
  lastDoneKm: integer(),
  inspection: integer({ mode: "boolean" }).notNull(),
  addedOn: text().notNull().default(""),
});

/** The expense of a service has that service's id, in `id` and in `serviceId`. */
export const expenses = sqliteTable(
  "expenses",
  {
    ...ofVehicle(),
    date: text().notNull(),
    month: text().notNull(),
    category: text().$type<RecordOf<"expense">["category"]>().notNull(),
    amountIdr: integer().notNull(),
    odometer: integer(),
    note: text(),
    receiptUrl: text(),
    serviceId: text(),
    addsReading: integer({ mode: "boolean" }),
  },
  // Sums come from the first two, and never touch the table.
  ({ vehicleId, date, updatedAt, month, category, amountIdr }) => [
    index("expensesByMonth").on(month, category, amountIdr),
    index("expensesByVehicle").on(
      vehicleId,
      date,
      updatedAt,
      month,
      category,
      amountIdr,
    ),
    index("expensesByDate").on(date, updatedAt),
  ],
);

export const budgets = sqliteTable(
  "budgets",
  {
    ...ofVehicle(),
    month: text().notNull(),
    category: text().$type<RecordOf<"budget">["category"]>().notNull(),
    limitIdr: integer().notNull(),
  },
  (table) => [index("budgetsByMonth").on(table.month, table.vehicleId)],
);

/** Without points and breaks: `readRecord("trip", id)` has those. */
export const trips = sqliteTable(
  "trips",
  {
    ...identity(),
    vehicleId: text(),
    title: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    movingS: integer().notNull(),
    startOdometer: integer(),
    carriedM: integer(),
    date: text(),
    notes: text(),
    photoUrls: photoUrls(),
  },
  (table) => [
    index("tripsByStart").on(table.startedAt),
    index("tripsByVehicle").on(table.vehicleId, table.startedAt),
  ],
);

export const settings = sqliteTable("settings", {
  ...identity(),
  leadDays: integer().notNull(),
  units: text().$type<Units>().notNull(),
});

// The rest never leaves this device as rows.

export const cache = sqliteTable("cache", {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Pictures that wait to be uploaded. */
export const mediaUploads = sqliteTable("mediaUploads", {
  id: text().primaryKey(),
  queuedAt: integer().notNull(),
  /** The server's refusal, as JSON. */
  problem: text(),
});

/** The trip being recorded: one row at most. */
export const recording = sqliteTable("recording", {
  id: text().primaryKey(),
  vehicleId: text(),
  startOdometer: integer(),
  state: text({ enum: ["recording", "paused"] }).notNull(),
  tracker: text().notNull(),
});

export const recordingPoints = sqliteTable("recordingPoints", {
  seq: integer().primaryKey(),
  lat: real().notNull(),
  lng: real().notNull(),
  t: integer().notNull(),
  startsSegment: integer({ mode: "boolean" }).notNull(),
});
