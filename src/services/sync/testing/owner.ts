import { randomUUID } from "node:crypto";
import { v5 } from "uuid";
import { budgetId } from "@/core/sync/ids";
import {
  anExpense,
  aService,
  aTrip,
  aVehicle,
} from "@/core/sync/testing/samples";
import { discardRejected } from "@/src/database/attention";
import type { TestDevice } from "./device";
import { createLedger, keysOf, MARKED_FIELDS } from "./ledger";

const item = (id) => ({ id, component: "Oil", action: "replace", costIdr: 1 });

const NEW_RECORDS = {
  vehicle: () => aVehicle(),
  odometerReading: (vehicleId) => ({ vehicleId, date: "2026-03-01" }),
  service: (vehicleId) => aService(vehicleId, { items: [item(v5.URL)] }),
  expense: anExpense,
  budget: (vehicleId) => ({ vehicleId, month: "2026-03", category: "all" }),
  trip: aTrip,
};

const recordOn = (device: TestDevice, id: string) =>
  JSON.parse(
    device.rows("records").find((row) => row.id === id)?.content ?? null,
  );

/** A person who saves and deletes at random on their devices. The ledger notes what they did. */
export function createOwner(devices: TestDevice[], dice, tick: () => number) {
  const { below, chance, pick, newId } = dice;
  const ledger = createLedger();
  const openForms = new Map<TestDevice, { id: string }>();
  let marks = 0;

  async function act(device: TestDevice, id: string, write, entry) {
    const clockWasRight = tick() === device.now();
    const madeOn = recordOn(device, id);
    await device.write(write);
    ledger.note(id, {
      ...entry,
      mark: marks,
      device: devices.indexOf(device),
      vehicleId: recordOn(device, id)?.vehicleId,
      clockWasRight,
      madeOn,
    });
  }

  const knownFields = (device: TestDevice, entity) =>
    Object.keys(MARKED_FIELDS[entity]).filter((name) =>
      device.knows(entity, name),
    );
  const marked = (entity, names: string[]) =>
    Object.fromEntries(
      names.map((name) => [name, MARKED_FIELDS[entity][name](marks)]),
    );
  const somePlate = () => `B${below(6)}`;

  function create(device: TestDevice, vehicleId?: string) {
    const kinds = Object.keys(NEW_RECORDS).filter((kind) => device.knows(kind));
    const entity = vehicleId ? pick(kinds) : "vehicle";
    const id =
      entity === "budget" ? budgetId(vehicleId, "2026-03", "all") : newId();
    const fields = knownFields(device, entity);
    const row = {
      ...NEW_RECORDS[entity](vehicleId),
      ...marked(entity, fields),
      plate: somePlate(),
      id,
    };
    return act(device, id, { entity, row }, { fields });
  }

  const remove = (device: TestDevice, entity, id: string) =>
    act(device, id, { entity, deleteId: id }, { deleted: true });

  function changeList(entity, row) {
    const name = entity === "service" ? "items" : "photoUrls";
    const keys = keysOf(row);
    if (keys.length > 1 && chance(50)) {
      row[name] = row[name].slice(0, -1);
      return { removed: keys.at(-1) };
    }
    const entry = name === "items" ? item(newId()) : `/media/${randomUUID()}`;
    row[name] = [...row[name], entry];
    return { added: keysOf(row).at(-1) };
  }

  /** Saves a whole form with one change in it. The form may have been open for a while. */
  function change(device: TestDevice, entity, shown, vehicleId: string) {
    const row = { ...shown };
    if (chance(20) && entity !== "budget")
      Object.assign(
        row,
        entity === "vehicle" ? { plate: somePlate() } : { vehicleId },
      );
    const entry =
      (row.items || row.photoUrls) && chance(35)
        ? changeList(entity, row)
        : { fields: [pick(knownFields(device, entity))] };
    Object.assign(row, marked(entity, entry.fields ?? []));
    return act(device, row.id, { entity, row, shown }, entry);
  }

  return {
    ledger,

    edit(device: TestDevice) {
      marks++;
      const vehicleIds = device.rows("vehicles").map(({ id }) => id);
      const visible = device
        .rows("records")
        .filter(
          ({ id, entity, content, vehicleId }) =>
            content &&
            device.knows(entity) &&
            vehicleIds.includes(vehicleId ?? id),
        );
      if (visible.length === 0 || chance(20))
        return create(device, pick(vehicleIds));

      const open = openForms.get(device);
      openForms.delete(device);
      const { id, entity, content } =
        visible.find((row) => row.id === open?.id) ?? pick(visible);
      const other = pick(visible.filter((row) => row.id !== id));
      if (other && chance(40)) openForms.set(device, JSON.parse(other.content));
      if (chance(entity === "vehicle" ? 6 : 12))
        return remove(device, entity, id);
      const shown = open?.id === id ? open : JSON.parse(content);
      return change(device, entity, shown, pick(vehicleIds));
    },

    /** Settles all that needs attention on a device. */
    async resolve(device: TestDevice) {
      for (const { id, problem } of device.rows("outbox")) {
        const { entity } = device.rows("records").find((row) => row.id === id);
        const fields = { plate: `D${++marks}` };
        if (problem === "plateConflict")
          await act(device, id, { entity, editId: id, fields }, {});
        else if (
          problem === "vehicleDeleted" ||
          (problem === "vehicleInUse" && chance(50))
        )
          await remove(device, entity, id);
        else if (
          problem === "vehicleInUse" ||
          problem === "editedAfterDeletion"
        )
          await discardRejected(id, device.connection);
      }
    },
  };
}
