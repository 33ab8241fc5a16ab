import assert from "node:assert/strict";
import type { Version } from "@/core/sync/versions";

interface Entry {
  device: number;
  /** The number that the write left in its record, or null for a deletion. */
  mark: number | null;
  vehicleId?: string | null;
  clockWasRight: boolean;
  /** A later write was made by a device that had seen this one. */
  replaced?: boolean;
}

/** Where each kind of record carries the number of the write that made it. */
export const MARKS = {
  vehicle: (mark) => ({ color: `${mark}` }),
  odometerReading: (mark) => ({ km: mark }),
  service: (mark) => ({ odometer: mark }),
  expense: (mark) => ({ amountIdr: mark }),
  budget: (mark) => ({ limitIdr: mark }),
  trip: (mark) => ({ movingS: mark }),
};

function markOf(version?: Version) {
  if (!version?.content) return null;
  const [field] = Object.keys(MARKS[version.entity](0));
  return Number(JSON.parse(version.content)[field]);
}

/** What people saved, in the order in which they really did. It knows nothing of stamps. */
export function createLedger() {
  const writes = new Map<string, Entry[]>();
  const wasDeleted = (id) => writes.get(id)?.some(({ mark }) => mark === null);

  return {
    note(id: string, entry: Entry, madeOn?: Version) {
      const earlier = writes.get(id) ?? [];
      const seen = markOf(madeOn);
      for (const each of earlier) {
        if (each.device === entry.device || (seen && each.mark === seen))
          each.replaced = true;
      }
      writes.set(id, [...earlier, entry]);
    },

    /**
     * With right clocks the last write must stand. With a wrong one, any write may that no
     * later one replaced. A record may also have gone with a vehicle that someone deleted.
     */
    check(versions: Version[]) {
      const byId = new Map(versions.map((version) => [version.id, version]));
      for (const [id, entries] of writes) {
        const version = byId.get(id);
        assert(version, `${id} vanished`);
        const mark = markOf(version);
        const allowed = entries.every((entry) => entry.clockWasRight)
          ? entries.slice(-1)
          : entries.filter((entry) => !entry.replaced);
        assert(
          allowed.some(
            (entry) =>
              entry.mark === mark ||
              (mark === null && wasDeleted(entry.vehicleId)),
          ),
          `${version.entity} ended as ${mark} after ${JSON.stringify(entries)}`,
        );
        if (version.vehicleId)
          assert(byId.get(version.vehicleId).content, `${id} has no vehicle`);
      }
    },
  };
}
