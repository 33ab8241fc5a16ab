import {
  kmThreshold,
  vehicleNotices,
  type DueNotice,
} from "@/core/garage/notices";
import { remindersOf } from "@/core/garage/reminders";
import type { Language } from "@/core/problems";
import type { Reader } from "../../client";
import { readSettings } from "../settings";
import { dateOfReaching } from "./history";
import { readRules, readVehicles } from "./overview";

/** Every notice of every vehicle, past ones too. */
export async function readDeviceNotices(
  db: Reader,
  today: string,
  language: Language,
): Promise<DueNotice[]> {
  const [vehicles, rules, settings] = await Promise.all([
    readVehicles(db),
    readRules(db),
    readSettings(db),
  ]);
  const notices = vehicles.map(async (vehicle) => {
    const reminders = await Promise.all(
      remindersOf(vehicle, rules, today, settings).map(async (reminder) => {
        const km = kmThreshold(reminder);
        return km === null
          ? reminder
          : {
              ...reminder,
              reachedOn: await dateOfReaching(vehicle.id, km, db),
            };
      }),
    );
    return vehicleNotices(
      { ...vehicle, reminders },
      settings.leadDays,
      language,
    );
  });
  return (await Promise.all(notices)).flat();
}
