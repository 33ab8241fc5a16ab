import { localDate, localInstant } from "@/core/dates";
import { kmThreshold, vehicleNotices } from "@/core/garage/notices";
import { remindersOf } from "@/core/garage/reminders";
import { REMINDER_HOUR, type PlannedNotification } from "@/core/notifications";
import { dateOfReaching } from "@/src/database/queries/garage/history";
import {
  readRules,
  readVehicles,
} from "@/src/database/queries/garage/overview";
import { readSettings } from "@/src/database/queries/settings";
import { currentLanguage } from "@/src/i18n";

export async function planGarageReminders(
  now: number,
): Promise<PlannedNotification[]> {
  const [vehicles, rules, settings] = await Promise.all([
    readVehicles(),
    readRules(),
    readSettings(),
  ]);
  const notices = vehicles.map(async (vehicle) => {
    const reminders = await Promise.all(
      remindersOf(vehicle, rules, localDate(now), settings).map(
        async (reminder) => {
          const km = kmThreshold(reminder);
          return km === null
            ? reminder
            : { ...reminder, reachedOn: await dateOfReaching(vehicle.id, km) };
        },
      ),
    );
    return vehicleNotices(
      { ...vehicle, reminders },
      settings.leadDays,
      currentLanguage(),
    );
  });
  return (await Promise.all(notices)).flat().map(({ date, ...notice }) => ({
    ...notice,
    at: localInstant(date, REMINDER_HOUR),
  }));
}
