import { z } from "zod";
import { DEFAULT_SETTINGS } from "./defaultSettings";
import {
  calendarDate,
  id,
  instant,
  mediaUrl,
  photoUrls,
  requiredText,
  text,
} from "./fields";

export const VEHICLE_TYPES = ["car", "motorcycle"] as const;
export const FUELS = ["petrol", "diesel", "electric", "hybrid"] as const;
export const READING_SOURCES = ["manual", "service", "trip"] as const;
export const SERVICE_ACTIONS = ["service", "replace", "inspect"] as const;
export const EXPENSE_CATEGORIES = [
  "service",
  "parts",
  "fuel",
  "tax",
  "insurance",
  "parking",
  "toll",
  "wash",
  "other",
] as const;

export const MAX_KM = 2_000_000;
export const MAX_AMOUNT_IDR = 1_000_000_000;
export const MAX_TRIP_POINTS = 20_000;

export const normalisePlate = (plate: string): string =>
  plate.replace(/\s/g, "").toUpperCase();

export const km = z.int().min(0).max(MAX_KM);
export const amountIdr = z.int().min(1).max(MAX_AMOUNT_IDR);
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "badDate");

const vehicle = z.object({
  id,
  type: z.enum(VEHICLE_TYPES),
  make: requiredText(60),
  model: requiredText(80),
  year: z
    .int()
    .min(1900)
    .refine((year) => year <= new Date().getFullYear() + 1, "badYear"),
  plate: requiredText(20).overwrite(normalisePlate),
  color: text(40).nullish(),
  vin: text(40).nullish(),
  engineNo: text(40).nullish(),
  fuel: z.enum(FUELS),
  taxDueDate: calendarDate.nullish(),
  stnkExpiryDate: calendarDate.nullish(),
  photoUrls: photoUrls.default([]),
  createdAt: instant.optional(),
  soldOn: calendarDate.nullish(),
});

const odometerReading = z.object({
  id,
  vehicleId: id,
  date: calendarDate,
  km,
  source: z.enum(READING_SOURCES).default("manual"),
});

const serviceItem = z.object({
  id: id.optional(),
  component: requiredText(80),
  action: z.enum(SERVICE_ACTIONS),
  costIdr: z.int().min(0).max(MAX_AMOUNT_IDR),
});

const service = z.object({
  id,
  vehicleId: id,
  date: calendarDate,
  odometer: km,
  workshop: text(120).nullish(),
  notes: text(4000).nullish(),
  receiptUrl: mediaUrl.nullish(),
  items: z
    .array(serviceItem)
    .min(1)
    .max(50)
    .refine(
      (items) =>
        items.reduce((sum, item) => sum + item.costIdr, 0) <= MAX_AMOUNT_IDR,
      "amountTooHigh",
    ),
});

const reminderRule = z.object({
  id,
  vehicleId: id,
  component: requiredText(80),
  intervalKm: km.min(1).nullish(),
  intervalMonths: z.int().min(1).max(240).nullish(),
  /** The baseline as entered. The effective last-done also looks at services. */
  lastDoneDate: calendarDate.nullish(),
  lastDoneKm: km.nullish(),
  /** Made from an inspection, so that a later inspection resets it. */
  inspection: z.boolean().default(false),
  /** The day that it counts from until a service is known. */
  addedOn: calendarDate.nullish(),
  /** The service beside whose item it was set. */
  serviceId: id.nullish(),
});

const expense = z.object({
  id,
  vehicleId: id,
  date: calendarDate,
  category: z.enum(EXPENSE_CATEGORIES),
  amountIdr,
  odometer: km.nullish(),
  /** Whether `odometer` is also one of the vehicle's readings. */
  addsReading: z.boolean().nullish(),
  note: text(1000).nullish(),
  receiptUrl: mediaUrl.nullish(),
});

const budget = z.object({
  id,
  vehicleId: id,
  month,
  category: z.enum([...EXPENSE_CATEGORIES, "all"]),
  limitIdr: amountIdr,
});

const tripPoint = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Milliseconds since 1970. */
  t: z.int().min(0),
});

const wholeNumber = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const trip = z.object({
  id,
  vehicleId: id.nullish(),
  title: requiredText(120),
  startedAt: instant,
  endedAt: instant,
  distanceM: wholeNumber,
  durationS: wholeNumber,
  movingS: wholeNumber,
  points: z.array(tripPoint).max(MAX_TRIP_POINTS),
  /** Indexes of the points that begin a new segment, after a pause or a skipped jump. */
  breaks: z.array(wholeNumber).max(MAX_TRIP_POINTS).default([]),
  startOdometer: km.nullish(),
  /** What the trip before left over when its reading was rounded to `startOdometer`. */
  carriedM: z.int().min(-500).max(500).nullish(),
  /** The day on which it ended, where the phone was. Its reading carries this date. */
  date: calendarDate.nullish(),
  notes: text(4000).nullish(),
  photoUrls: photoUrls.default([]),
  state: z.literal("saved").default("saved"),
});

const settings = z.object({
  id: requiredText(36),
  leadDays: z.int().min(0).max(365).default(DEFAULT_SETTINGS.leadDays),
  units: z.enum(["km", "mi"]).default(DEFAULT_SETTINGS.units),
});

/** An owner's records as they sync, without their stamps. */
export const recordSchemas = {
  vehicle,
  odometerReading,
  service,
  reminderRule,
  expense,
  budget,
  trip,
  settings,
};

export type Entity = keyof typeof recordSchemas;
export const ENTITIES = Object.keys(recordSchemas) as [Entity, ...Entity[]];
export const isEntity = (name: string): name is Entity =>
  Object.hasOwn(recordSchemas, name);
export type RecordOf<E extends Entity> = z.output<(typeof recordSchemas)[E]>;
export type RecordInput<E extends Entity> = z.input<(typeof recordSchemas)[E]>;
export type ServiceItem = z.output<typeof serviceItem>;
export type TripPoint = z.output<typeof tripPoint>;
export type Units = RecordOf<"settings">["units"];
export type Settings = Omit<RecordOf<"settings">, "id">;
