import { z } from "zod";
import { instant } from "@/core/fields";
import { Problem } from "@/core/problems";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import {
  ENTITIES,
  MAX_TRIP_POINTS,
  recordSchemas,
  type Entity,
} from "@/core/records";
import { tombstoneOf, versionOf, type Version } from "@/core/sync/versions";
import type { Change } from "@/core/sync/wire";

type Row = Change["row"];

/** A pushed change that is well formed. */
export interface Incoming extends Version {
  plate: string | null;
  km: number | null;
  urls: string[];
}

export interface Refused {
  id: string;
  problem: Problem;
}

interface Indexed {
  id: string;
  plate?: string;
  km?: number;
  odometer?: number | null;
  photoUrls?: string[];
  receiptUrl?: string | null;
}

const stamps = z.compile(
  z.object({ updatedAt: instant, deletedAt: instant.nullish() }),
);

const compiled = new Map<string, z.ZodType<Indexed>>(
  ENTITIES.map((entity) => [entity, z.compile(recordSchemas[entity])]),
);

const SLICE = 100;

/** Checks long lists a slice at a time, since zod would describe each of a million faults. */
function probeLists(shape: Record<string, z.ZodType>, row: Row): void {
  for (const [field, schema] of Object.entries(shape)) {
    const list = row[field];
    if (!Array.isArray(list) || list.length <= SLICE) continue;
    if (list.length > MAX_TRIP_POINTS)
      throw new Problem("tooMany", { field, max: MAX_TRIP_POINTS });
    const alone = z.object({ [field]: schema });
    for (let start = 0; start < list.length; start += SLICE)
      parseOrRefuse(alone, { [field]: list.slice(start, start + SLICE) });
  }
}

function parseChange(name: string, row: Row): Incoming {
  const entity = name as Entity;
  const whole = compiled.get(entity);
  if (!whole) throw new Problem("invalid", { field: "entity" });
  const schema = recordSchemas[entity];
  const { updatedAt, deletedAt } = parseOrRefuse(stamps, row);
  const stamp = Math.max(0, Date.parse(updatedAt));
  if (deletedAt) {
    const id = parseOrRefuse(schema.shape.id, row.id);
    const tombstone = tombstoneOf({ id, entity }, stamp);
    return { ...tombstone, plate: null, km: null, urls: [] };
  }
  probeLists(schema.shape, row);
  const record = parseOrRefuse(whole, row);
  return {
    ...versionOf(entity, record, stamp),
    plate: record.plate ?? null,
    km: (entity === "service" ? record.odometer : record.km) ?? null,
    urls: record.photoUrls ?? (record.receiptUrl ? [record.receiptUrl] : []),
  };
}

export function readChange(change: {
  entity: string;
  row: Row;
}): Incoming | Refused {
  try {
    return parseChange(change.entity, change.row);
  } catch (error) {
    if (error instanceof Problem) return { id: change.row.id, problem: error };
    throw error;
  }
}

export const isIncoming = (change: Incoming | Refused): change is Incoming =>
  !("problem" in change);
