import { z } from "zod";
import { instant } from "@/core/fields";
import { reservedPlate } from "@/core/garage/vehicle";
import { Problem } from "@/core/problems";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import {
  ENTITIES,
  isEntity,
  MAX_TRIP_POINTS,
  recordSchemas,
  type Entity,
  type RecordOf,
} from "@/core/records";
import { readingOfExpense, readingOfTrip } from "@/core/sync/derived";
import { change as changeSchema } from "@/core/sync/routes";
import { MAX_FIELD_STAMPS, restamp } from "@/core/sync/stamps";
import { tombstoneOf, versionOf, type Version } from "@/core/sync/versions";
import type { Change } from "@/core/sync/wire";
import type { SyncRecord } from "./tables";

type Row = Change["row"];
type Pushed = Omit<Change, "fieldStamps"> & { fieldStamps?: object };

/** What the server keeps of a record beside its content, to look it up by. */
type Indexed = Pick<SyncRecord, "plate" | "km" | "tripReading"> & {
  urls: string[];
};

/** A pushed change that is well formed. */
export interface Incoming extends Version, Indexed {
  /** Whether it is merged field by field, or replaces the row. */
  byField: boolean;
}

export interface Refused {
  id: string;
  problem: Problem;
}

export const NOT_INDEXED: Indexed = {
  plate: null,
  km: null,
  tripReading: null,
  urls: [],
};

const receiptOf = ({ receiptUrl }: { receiptUrl?: string | null }) =>
  receiptUrl ? [receiptUrl] : [];

export function tripReadingText(trip: RecordOf<"trip">): string | null {
  const reading = readingOfTrip(trip);
  return reading && JSON.stringify(reading);
}

const INDEXES: { [E in Entity]?: (record: RecordOf<E>) => Partial<Indexed> } = {
  vehicle: (vehicle) => ({
    plate: reservedPlate(vehicle),
    urls: vehicle.photoUrls,
  }),
  odometerReading: ({ km }) => ({ km }),
  service: (service) => ({ km: service.odometer, urls: receiptOf(service) }),
  expense: (expense) => ({
    km: readingOfExpense(expense)?.km ?? null,
    urls: receiptOf(expense),
  }),
  trip: (trip) => ({
    tripReading: tripReadingText(trip),
    urls: trip.photoUrls,
  }),
};

const stamps = z.compile(
  z.object({ updatedAt: instant, deletedAt: instant.nullish() }),
);

const compiled = Object.fromEntries(
  ENTITIES.map((entity) => [entity, z.compile(recordSchemas[entity])]),
) as unknown as { [E in Entity]: z.ZodType<RecordOf<E>> };

const SLICE = 100;
const listProbes = new Map<string, z.ZodType>();

/** Checks long lists a slice at a time, since zod would describe each of a million faults. */
function probeLists(entity: Entity, row: Row): void {
  const shape: Record<string, z.ZodType> = recordSchemas[entity].shape;
  for (const [field, schema] of Object.entries(shape)) {
    const list = row[field];
    if (!Array.isArray(list) || list.length <= SLICE) continue;
    if (list.length > MAX_TRIP_POINTS)
      throw new Problem("tooMany", { field, max: MAX_TRIP_POINTS });
    const alone =
      listProbes.get(entity + field) ??
      z.compile(z.object({ [field]: schema }));
    listProbes.set(entity + field, alone);
    for (let start = 0; start < list.length; start += SLICE)
      parseOrRefuse(alone, { [field]: list.slice(start, start + SLICE) });
  }
}

/** Checks a live record. Throws a `Problem`. */
export function parseRecord<E extends Entity>(
  entity: E,
  row: Row,
  updatedAt: number,
): Version & Indexed {
  probeLists(entity, row);
  const schema: z.ZodType<RecordOf<E>> = compiled[entity];
  const record = parseOrRefuse(schema, row);
  return Object.assign(
    versionOf(entity, record as RecordOf<Entity>, updatedAt),
    NOT_INDEXED,
    INDEXES[entity]?.(record),
  );
}

function parseChange({ entity, row, fieldStamps }: Pushed): Incoming {
  if (!isEntity(entity)) throw new Problem("invalid", { field: "entity" });
  const { updatedAt, deletedAt } = parseOrRefuse(stamps, row);
  const stamp = Math.max(0, Date.parse(updatedAt));
  const byField = fieldStamps !== undefined;
  if (deletedAt) {
    const id = parseOrRefuse(recordSchemas[entity].shape.id, row.id);
    return { ...tombstoneOf({ id, entity }, stamp), ...NOT_INDEXED, byField };
  }
  const change = Object.assign(parseRecord(entity, row, stamp), { byField });
  const count = Object.keys(fieldStamps ?? {}).length;
  if (count === 0) return change;
  if (count > MAX_FIELD_STAMPS)
    throw new Problem("tooMany", {
      field: "fieldStamps",
      max: MAX_FIELD_STAMPS,
    });
  change.fieldStamps = JSON.stringify(
    parseOrRefuse(changeSchema.shape.fieldStamps, fieldStamps),
  );
  return restamp(change, stamp);
}

/** Turns the `Problem` that `read` throws into the refusal of one row. */
export function orRefused<Result>(
  id: string,
  read: () => Result,
): Result | Refused {
  try {
    return read();
  } catch (error) {
    if (error instanceof Problem) return { id, problem: error };
    throw error;
  }
}

export const readChange = (change: Pushed): Incoming | Refused =>
  orRefused(change.row.id, () => parseChange(change));

export const isIncoming = (change: Incoming | Refused): change is Incoming =>
  !("problem" in change);
