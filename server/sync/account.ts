import { tombstoneOf, type Version } from "@/core/sync/versions";
import type { Candidate } from "./candidate";
import { stepsFor } from "./cursor";
import { NOT_INDEXED } from "./incoming";
import type { SyncRecord } from "./tables";

/** One owner's records, as far as a push concerns them. Merging changes it. */
export interface Account {
  ownerId: string;
  seq: number;
  size: number;
  records: Map<string, SyncRecord>;
  /** For each vehicle that the push deletes, the latest stamp among its records. */
  lastUsed: Map<string | null, number>;
  foreignUrls: Set<string>;
  /** What must be saved. */
  written: Map<string, SyncRecord>;
  /** The pictures of each record whose pictures may have changed. */
  pictures: Map<string, string[]>;
}

/** About 400 hours of recorded trips, beside any number of years of other records. */
export const MAX_ACCOUNT_SIZE = 100_000_000;
const ROW_OVERHEAD = 200;

/**
 * Trips stop short of the limit, so that they never crowd out the garage. Tombstones get room
 * beyond it, since discarding a refused record sends one.
 */
export const sizeLimitFor = ({ entity, content }: Version): number =>
  MAX_ACCOUNT_SIZE * (content === null ? 1.1 : entity === "trip" ? 0.8 : 1);

const sizeOf = ({ content, fieldStamps }: Version) =>
  (content?.length ?? 0) + (fieldStamps?.length ?? 0);

export const growth = (account: Account, version: Version): number =>
  sizeOf(version) - (account.records.get(version.id)?.size ?? -ROW_OVERHEAD);

export function write(account: Account, change: Candidate): void {
  const { id, urls } = change;
  const before = account.records.get(id);
  const size = sizeOf(change);
  account.size += growth(account, change);
  account.seq += stepsFor(size);
  const record: SyncRecord = {
    ownerId: account.ownerId,
    id,
    seq: account.seq,
    entity: change.entity,
    vehicleId: change.vehicleId,
    updatedAt: change.updatedAt,
    fieldStamps: change.fieldStamps,
    size,
    plate: change.plate,
    km: change.km,
    tripReading: change.tripReading,
    hasMedia: urls.length > 0 ? 1 : 0,
    restamped: change.restamped ?? before?.restamped ?? null,
    content: change.content,
  };
  account.records.set(id, record);
  account.written.set(id, record);
  if (record.hasMedia || before?.hasMedia) account.pictures.set(id, urls);
}

/**
 * For a record of a deleted vehicle. The tombstone keeps the record's own stamp, so it ends
 * exactly that version, and loses to an edit that had moved the record to another vehicle.
 */
export const asTombstone = (
  record: Version & { restamped?: string | null },
): Candidate => ({
  ...tombstoneOf(record, record.updatedAt),
  ...NOT_INDEXED,
  restamped: record.restamped ?? undefined,
  byField: false,
});
