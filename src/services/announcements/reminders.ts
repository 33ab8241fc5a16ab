import { activityReminders } from "@/core/announcements/activities";
import { postPath } from "@/core/announcements/links";
import type { PlannedNotification } from "@/core/notifications";
import { t } from "@/src/i18n";
import { formatEventClock } from "@/src/lib/eventTime";
import { dotted } from "@/src/lib/format";
import type { Session } from "../session/session";
import { readInbox } from "./inbox";

/** The reminders before each activity that the person is going to. Muting does not stop them. */
export function planActivityReminders(session: Session): PlannedNotification[] {
  const { going = [] } = readInbox(session) ?? {};
  return going.flatMap((activity) =>
    activityReminders(activity.eventAt).map(({ lead, at }) => ({
      id: `activity:${activity.id}:${lead}`,
      at,
      title: t(`announcements.reminder.${lead}`, { title: activity.title }),
      body: dotted(formatEventClock(activity), activity.place),
      path: postPath(activity),
    })),
  );
}
