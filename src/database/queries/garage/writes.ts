import {
  DOCUMENTS,
  dateAfterPaying,
  type DocumentKind,
} from "@/core/garage/documents";
import { reservedPlate } from "@/core/garage/vehicle";
import { Problem } from "@/core/problems";
import type { RecordInput, Settings } from "@/core/records";
import type { VehicleReading } from "@/core/sync/derived";
import { SETTINGS_ID } from "@/core/sync/ids";
import type { Database } from "../../client";
import { editRecord, writeRecords, type Write } from "../../records";
import { vehicles } from "../../schema";
import { readSettings } from "../settings";
import {
  rulesRenamedIn,
  rulesSetIn,
  storeAsShown,
  type ItemReminder,
} from "./ruleWrites";

type Vehicle = RecordInput<"vehicle">;
type Service = RecordInput<"service">;

/** Refuses a change that would give a vehicle the plate of another. */
async function requireFreePlate(
  tx: Database,
  change: Pick<Vehicle, "id"> & Partial<Pick<Vehicle, "plate" | "soldOn">>,
): Promise<void> {
  const all = await tx.select().from(vehicles);
  const before = all.find(({ id }) => id === change.id);
  const plate = reservedPlate({ plate: "", ...before, ...change });
  if (!plate || (before && plate === reservedPlate(before))) return;
  if (all.some((other) => reservedPlate(other) === plate))
    throw new Problem("plateTaken", { plate });
}

export const saveVehicle = (
  row: Vehicle,
  firstReading?: Omit<VehicleReading, "vehicleId">,
) =>
  writeRecords(async (tx) => {
    await requireFreePlate(tx, row);
    const writes: Write[] = [{ entity: "vehicle", row }];
    if (firstReading)
      writes.push({
        entity: "odometerReading",
        row: { ...firstReading, vehicleId: row.id },
      });
    return writes;
  });

export const editVehicle = (
  id: string,
  fields: Partial<Vehicle>,
  shown?: Pick<Vehicle, "plate">,
) =>
  writeRecords(async (tx) => {
    if (!shown || fields.plate !== shown.plate)
      await requireFreePlate(tx, { ...fields, id });
    return [{ entity: "vehicle", editId: id, fields, shown }];
  });

/** Moves the date on from `due`, the one that was shown, so a double tap pays once. */
export const markPaid = (
  vehicleId: string,
  kind: DocumentKind,
  due: string,
  today: string,
) =>
  editRecord("vehicle", vehicleId, {
    [DOCUMENTS[kind].field]: dateAfterPaying(kind, due, today),
  });

/** `reminders` are the intervals that were set beside the items. */
export const saveService = (
  row: Service,
  options: {
    today: string;
    reminders?: ItemReminder[];
    shown?: Pick<Service, "items">;
  },
) =>
  writeRecords(async (tx) => {
    const { today, reminders = [], shown } = options;
    const writes: Write[] = [{ entity: "service", row, shown }];
    for (const { offered } of reminders)
      writes.push(...(await storeAsShown(tx, offered)));
    return [
      ...writes,
      ...(await rulesRenamedIn(tx, row, shown?.items ?? [])),
      ...rulesSetIn(row, reminders, today),
    ];
  });

export const saveSettings = (changes: Partial<Settings>) =>
  writeRecords(async (tx) => {
    const shown = await readSettings(tx);
    const row = { ...shown, ...changes, id: SETTINGS_ID };
    return [{ entity: "settings", row, shown }];
  });
