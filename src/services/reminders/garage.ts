import { localDate, localInstant } from "@/core/dates";
import { REMINDER_HOUR, type PlannedNotification } from "@/core/notifications";
import { readDeviceNotices } from "@/src/database/queries/garage/notices";
import { currentLanguage } from "@/src/i18n";
import type { Session } from "../session/session";

export async function planGarageReminders(
  session: Session,
  now: number,
): Promise<PlannedNotification[]> {
  const { db } = await session.database.open();
  const notices = await readDeviceNotices(
    db,
    localDate(now),
    currentLanguage(),
  );
  return notices.map(({ date, ...notice }) => ({
    ...notice,
    at: localInstant(date, REMINDER_HOUR),
  }));
}
