import { localDate } from "@/core/dates";
import { componentLabel } from "@/core/garage/components";
import {
  kmThreshold,
  planVehicleNotifications,
  type NoticeWords,
} from "@/core/garage/notices";
import { remindersOf } from "@/core/garage/reminders";
import { vehicleName } from "@/core/garage/vehicle";
import type { PlannedNotification } from "@/core/notifications";
import { dateOfReaching } from "@/src/database/queries/garage/history";
import {
  readRules,
  readVehicles,
} from "@/src/database/queries/garage/overview";
import { readSettings } from "@/src/database/queries/settings";
import { currentLanguage, t } from "@/src/i18n";

const words: NoticeWords = {
  document: (kind, count) =>
    count === 0
      ? t(`garage.notice.${kind}Today`)
      : t(`garage.notice.${kind}`, { count }),
  service(name, notice) {
    const component = componentLabel(name, currentLanguage());
    return notice.kind === "inDays"
      ? t("garage.notice.inDays", { component, count: notice.days })
      : t(`garage.notice.${notice.kind}`, { component });
  },
};

export async function planGarageReminders(
  now: number,
): Promise<PlannedNotification[]> {
  const [vehicles, rules, { leadDays }] = await Promise.all([
    readVehicles(),
    readRules(),
    readSettings(),
  ]);
  const plans = vehicles.map(async (vehicle) => {
    const reminders = await Promise.all(
      remindersOf(vehicle, rules, localDate(now), leadDays).map(
        async (reminder) => {
          const km = kmThreshold(reminder);
          return km === null
            ? reminder
            : { ...reminder, reachedOn: await dateOfReaching(vehicle.id, km) };
        },
      ),
    );
    const title = `${vehicleName(vehicle)} · ${vehicle.plate}`;
    return planVehicleNotifications(
      { ...vehicle, title, reminders },
      leadDays,
      words,
    );
  });
  return (await Promise.all(plans)).flat();
}
