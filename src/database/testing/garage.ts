import { randomUUID } from "node:crypto";
import { remindersOf } from "@/core/garage/reminders";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import { readingOfService } from "@/core/sync/derived";
import { aService, aVehicle } from "@/core/sync/testing/samples";
import { checkOdometer } from "../queries/garage/odometerCheck";
import { readRules, readVehicles } from "../queries/garage/overview";
import { saveRule } from "../queries/garage/ruleWrites";
import { saveService } from "../queries/garage/writes";
import { saveRecord } from "../records";

// One vehicle, and what its forms do on saving.

export const TODAY = "2027-03-10";
export const vehicle = aVehicle({ plate: "b 1234 xyz" });
export const vehicleId = vehicle.id;

export const aReading = (date, km, id = randomUUID()) => ({
  id,
  vehicleId,
  date,
  km,
});

export async function log(date, km, id?) {
  const reading = aReading(date, km, id);
  await checkOdometer({ ...reading, source: "manual" });
  await saveRecord("odometerReading", reading);
}

export const oilChange = (date, odometer, item = {}) =>
  aService(vehicleId, {
    date,
    odometer,
    items: [
      { component: "Oli mesin", action: "replace", costIdr: 60_000, ...item },
    ],
  });

export async function logService(service, rules = [], shown?) {
  await checkOdometer(readingOfService(service));
  const reminders = rules.map(
    ({ component, inspection = false, ...intervals }) => ({
      component,
      inspection,
      intervals,
    }),
  );
  await saveService(service, { today: TODAY, reminders, shown });
}

export const addOilRule = (fields) =>
  saveRule(
    { vehicleId, component: "Engine oil", intervalKm: 3000, ...fields },
    TODAY,
  );

export const current = async () =>
  (await readVehicles()).find(({ id }) => id === vehicleId);

/** The most urgent one. */
export const reminder = async () =>
  remindersOf(await current(), await readRules(), TODAY, DEFAULT_SETTINGS)[0];
