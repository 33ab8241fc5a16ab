import { addDays } from "../dates";
import type { Language } from "../problems";
import type { RecordOf, Settings } from "../records";
import type { VehicleReading } from "../sync/derived";
import { componentKey } from "./components";
import { kmThreshold, vehicleNotices, type DueNotice } from "./notices";
import { USAGE_WINDOW_DAYS, usageBetween, type Reading } from "./odometer";
import { remindersOf, type DatedService, type TrackedRule } from "./reminders";

export interface OwnerRecords {
  settings: Settings;
  vehicles: RecordOf<"vehicle">[];
  rules: Omit<TrackedRule, "lastService" | "startKm">[];
  services: (RecordOf<"service"> & { updatedAt: number })[];
  /** Those that follow from services, expenses and trips too. */
  readings: VehicleReading[];
}

const byDate = (a: Reading, b: Reading) =>
  a.date === b.date ? a.km - b.km : a.date < b.date ? -1 : 1;

/** The newest service of each component, under `KEY`, and counting inspections, under `KEY?`. */
function lastServices(services: OwnerRecords["services"]) {
  const last = new Map<string, DatedService>();
  const done = services.map((each) => ({ ...each, km: each.odometer }));
  for (const service of done.sort(byDate))
    for (const { component, action } of service.items) {
      const key = componentKey(component);
      last.set(`${key}?`, service);
      if (action !== "inspect") last.set(key, service);
    }
  return last;
}

/**
 * Every notice of an owner, past ones too. A device finds the same readings and services
 * through its indexes, and then applies the same rules.
 */
export function dueNotices(
  records: OwnerRecords,
  today: string,
  language: Language,
): DueNotice[] {
  const { settings } = records;
  return records.vehicles.flatMap((record) => {
    const own = <Row extends { vehicleId: string }>(rows: Row[]) =>
      rows.filter(({ vehicleId }) => vehicleId === record.id);
    const readings = own(records.readings).sort(byDate);
    const rising = [...readings].sort((a, b) => a.km - b.km);
    const highest = rising.at(-1);
    const windowStart = addDays(highest?.date ?? today, -USAGE_WINDOW_DAYS);
    const earlier =
      readings.findLast(({ date }) => date <= windowStart) ?? readings[0];
    const vehicle = {
      ...record,
      currentOdometer: highest?.km ?? 0,
      usage: usageBetween(earlier ?? null, highest ?? null),
    };

    const services = lastServices(own(records.services));
    const rules = own(records.rules).map((rule) => {
      const key = componentKey(rule.component) + (rule.inspection ? "?" : "");
      const day = rule.lastDoneDate ?? rule.addedOn;
      const start =
        readings.find(({ date }) => date === day) ??
        readings.findLast(({ date }) => date < day) ??
        readings[0];
      return {
        ...rule,
        lastService: services.get(key) ?? null,
        startKm: start?.km ?? null,
      };
    });
    const reminders = remindersOf(vehicle, rules, today, settings).map(
      (reminder) => {
        const threshold = kmThreshold(reminder) ?? Infinity;
        const reached = rising.find(({ km }) => km >= threshold);
        return { ...reminder, reachedOn: reached?.date };
      },
    );
    return vehicleNotices(
      { ...vehicle, reminders },
      settings.leadDays,
      language,
    );
  });
}
