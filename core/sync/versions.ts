import type { Entity } from "../records";

/** One state of one record, in the form in which devices and the server keep it. */
export interface Version {
  id: string;
  entity: Entity;
  /** The vehicle whose deletion takes this record along. */
  vehicleId: string | null;
  /** Milliseconds since 1970, by the server's clock. */
  updatedAt: number;
  /** `FieldStamps` as JSON, or null where all fields were written at `updatedAt`. */
  fieldStamps: string | null;
  /** The record as JSON without its stamps, or null once it is deleted. */
  content: string | null;
}

type Stamped = Pick<Version, "updatedAt" | "content">;

/** The later stamp wins. On a tie a deletion wins, and then the greater text. */
export function supersedes(next: Stamped, current: Stamped): boolean {
  if (next.updatedAt !== current.updatedAt)
    return next.updatedAt > current.updatedAt;
  if (current.content === null) return false;
  return next.content === null || next.content > current.content;
}

/** An edit always beats the version that it was made on, whatever the clock says. */
export const nextStamp = (now: number, previous = 0): number =>
  Math.max(Math.floor(now), previous + 1);

/** Ten minutes. A stamp further ahead of the server than this comes from a wrong clock. */
export const MAX_STAMP_LEAD_MS = 600_000;

export const versionOf = (
  entity: Entity,
  record: { id: string; vehicleId?: string | null },
  updatedAt: number,
): Version => ({
  id: record.id,
  entity,
  vehicleId: record.vehicleId ?? null,
  updatedAt,
  fieldStamps: null,
  content: JSON.stringify(record),
});

export const tombstoneOf = (
  { id, entity }: Pick<Version, "id" | "entity">,
  updatedAt: number,
): Version => ({
  id,
  entity,
  vehicleId: null,
  updatedAt,
  fieldStamps: null,
  content: null,
});
