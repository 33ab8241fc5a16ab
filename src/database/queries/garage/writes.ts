import { and, eq, max, ne } from "drizzle-orm";
import { componentKey } from "@/core/garage/components";
import {
  DOCUMENTS,
  dateAfterPaying,
  type DocumentKind,
} from "@/core/garage/documents";
import { Problem } from "@/core/problems";
import { normalisePlate, type RecordInput } from "@/core/records";
import { ruleId, SETTINGS_ID } from "@/core/sync/ids";
import type { Database } from "../../client";
import { readRecord, writeRecords, type Write } from "../../records";
import { odometerReadings, serviceItems, vehicles } from "../../schema";
import { readSettings, type Settings } from "../settings";
import { checkOdometer } from "./odometerCheck";

type Reading = Omit<RecordInput<"odometerReading">, "source">;

export type RuleInput = Omit<RecordInput<"reminderRule">, "id">;

export const saveVehicle = (
  vehicle: RecordInput<"vehicle">,
  firstReading?: Omit<Reading, "vehicleId">,
) =>
  writeRecords(async (tx) => {
    const plate = normalisePlate(vehicle.plate);
    const [twin] = await tx
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(and(eq(vehicles.plate, plate), ne(vehicles.id, vehicle.id)));
    if (twin) throw new Problem("plateTaken", { plate });
    const writes: Write[] = [{ entity: "vehicle", row: vehicle }];
    if (firstReading)
      writes.push({
        entity: "odometerReading",
        row: { ...firstReading, vehicleId: vehicle.id },
      });
    return writes;
  });

/** Moves the date on from `due`, the one that was shown, so a double tap pays once. */
export const markPaid = (
  vehicleId: string,
  kind: DocumentKind,
  due: string,
  today: string,
) =>
  writeRecords(async (tx) => {
    const vehicle = await readRecord("vehicle", vehicleId, tx);
    if (!vehicle) throw new Problem("notFound");
    const row = {
      ...vehicle,
      [DOCUMENTS[kind].field]: dateAfterPaying(kind, due, today),
    };
    return [{ entity: "vehicle", row }];
  });

export const saveReading = (reading: Reading) =>
  writeRecords(async (tx) => {
    await checkOdometer({ ...reading, source: "manual" }, tx);
    return [{ entity: "odometerReading", row: reading }];
  });

/**
 * `reminders` are the intervals set beside the items. They get no baseline of their own,
 * so they follow this service when it is moved or deleted.
 */
export const saveService = (
  service: RecordInput<"service">,
  reminders: Pick<
    RuleInput,
    "component" | "intervalKm" | "intervalMonths" | "inspection"
  >[] = [],
) =>
  writeRecords(async (tx) => {
    const { vehicleId } = service;
    await checkOdometer(
      { ...service, km: service.odometer, source: "service" },
      tx,
    );
    const writes: Write[] = [{ entity: "service", row: service }];
    for (const { intervalKm, intervalMonths, ...made } of reminders) {
      const id = ruleId(vehicleId, made.component);
      const rule = (await readRecord("reminderRule", id, tx)) ?? {
        ...made,
        id,
        vehicleId,
      };
      writes.push({
        entity: "reminderRule",
        row: { ...rule, intervalKm, intervalMonths },
      });
    }
    return writes;
  });

/** With no service to count from, what is missing of the baseline is taken as now. */
async function withBaseline(
  tx: Database,
  rule: RuleInput,
  today: string,
): Promise<RuleInput> {
  const [done] = await tx
    .select({ date: serviceItems.date })
    .from(serviceItems)
    .where(
      and(
        eq(serviceItems.vehicleId, rule.vehicleId),
        eq(serviceItems.componentKey, componentKey(rule.component)),
        rule.inspection ? undefined : ne(serviceItems.action, "inspect"),
      ),
    )
    .limit(1);
  if (done) return rule;
  const [odometer] = await tx
    .select({ km: max(odometerReadings.km) })
    .from(odometerReadings)
    .where(eq(odometerReadings.vehicleId, rule.vehicleId));
  return {
    ...rule,
    lastDoneDate: rule.lastDoneDate ?? (rule.intervalMonths ? today : null),
    lastDoneKm:
      rule.lastDoneKm ?? (rule.intervalKm ? (odometer?.km ?? 0) : null),
  };
}

/** A rule's id comes from its component, so renaming one replaces `editedId`. */
export const saveRule = (rule: RuleInput, today: string, editedId?: string) =>
  writeRecords(async (tx) => {
    const id = ruleId(rule.vehicleId, rule.component);
    const row = { ...(await withBaseline(tx, rule, today)), id };
    const writes: Write[] = [{ entity: "reminderRule", row }];
    if (id === editedId) return writes;
    if (await readRecord("reminderRule", id, tx))
      throw new Problem("ruleExists");
    if (editedId) writes.push({ entity: "reminderRule", deleteId: editedId });
    return writes;
  });

export const saveSettings = (changes: Partial<Settings>) =>
  writeRecords(async (tx) => [
    {
      entity: "settings",
      row: { ...(await readSettings(tx)), ...changes, id: SETTINGS_ID },
    },
  ]);
