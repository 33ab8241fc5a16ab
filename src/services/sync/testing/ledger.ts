import assert from "node:assert/strict";
import type { Version } from "@/core/sync/versions";

/** The fields that carry the number of the write that last changed them. */
export const MARKED_FIELDS = {
  vehicle: { color: String, engineNo: String, vin: String },
  odometerReading: { km: Number },
  service: { odometer: Number, workshop: String },
  expense: { amountIdr: Number, odometer: Number, note: String },
  budget: { limitIdr: Number },
  trip: { movingS: Number, title: String },
};

interface Entry {
  /** Counts up through the history. */
  mark: number;
  device: number;
  clockWasRight: boolean;
  /** The record on that device just before. */
  madeOn?: Record<string, unknown>;
  vehicleId?: string | null;
  deleted?: boolean;
  fields?: string[];
  /** The keys of items or photos. */
  added?: string;
  removed?: string;
}

export const keysOf = (record): string[] =>
  record.items?.map(({ id }) => id) ?? record.photoUrls ?? [];

const clocksWereRight = (entries: Entry[]) =>
  entries.every((entry) => entry.clockWasRight);

/** With right clocks the last write of a field must stand. Otherwise, any that no later one replaced. */
function checkField(record, field: string, entries: Entry[]) {
  const writes = entries.filter(({ fields }) => fields?.includes(field));
  const wasReplaced = (write: Entry) =>
    writes.some(
      (later) =>
        later.mark > write.mark &&
        (clocksWereRight(entries) ||
          later.device === write.device ||
          Number(later.madeOn?.[field]) === write.mark),
    );
  const allowed = writes.filter((write) => !wasReplaced(write));
  assert(
    writes.length === 0 ||
      allowed.some(({ mark }) => mark === Number(record[field])),
    `${field} ended as ${record[field]} after ${JSON.stringify(entries)}`,
  );
}

function checkList(record, entries: Entry[]) {
  for (const { added } of entries) {
    if (!added) continue;
    const wasRemoved = entries.some(({ removed }) => removed === added);
    assert.equal(keysOf(record).includes(added), !wasRemoved, added);
  }
}

/** What people saved, in the order in which they really did. It knows nothing of stamps. */
export function createLedger() {
  const writes = new Map<string, Entry[]>();

  /** Whether someone deleted it, or its vehicle, after all that was written in that vehicle. */
  function mayBeGone(entity: string, entries: Entry[]) {
    if (entries.at(-1).deleted) return true;
    if (entries.some(({ deleted }) => deleted))
      if (entity === "vehicle" || !clocksWereRight(entries)) return true;
    const everything = [...writes.values()].flat();
    return entries.some(({ vehicleId }) => {
      const last = entries.findLast((entry) => entry.vehicleId === vehicleId);
      return writes
        .get(vehicleId)
        ?.some(
          ({ deleted, mark }) =>
            deleted && (mark > last.mark || !clocksWereRight(everything)),
        );
    });
  }

  return {
    note: (id: string, entry: Entry) =>
      writes.set(id, [...(writes.get(id) ?? []), entry]),

    check(versions: Version[]) {
      const byId = new Map(versions.map((version) => [version.id, version]));
      for (const [id, entries] of writes) {
        const version = byId.get(id);
        const story = `${version?.entity} after ${JSON.stringify(entries)}`;
        assert(version, `${id} vanished`);
        const { entity, content, vehicleId } = version;
        if (!content) {
          assert(mayBeGone(entity, entries), `Lost: ${story}`);
          continue;
        }
        if (vehicleId) assert(byId.get(vehicleId).content, `Orphan: ${story}`);
        if (entity !== "vehicle" && clocksWereRight(entries))
          assert(!entries.at(-1).deleted, `Came back: ${story}`);

        // A record that outlives a deletion is the copy of the device that saved it again.
        const metDeletion = entries
          .flatMap((entry) => [entry, ...(writes.get(entry.vehicleId) ?? [])])
          .some(({ deleted }) => deleted);
        if (metDeletion) continue;
        const record = JSON.parse(content);
        for (const field of Object.keys(MARKED_FIELDS[entity]))
          checkField(record, field, entries);
        checkList(record, entries);
      }
    },
  };
}
