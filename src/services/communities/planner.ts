import { expiryReminders } from "@/core/communities/reminders";
import { localInstant } from "@/core/dates";
import { REMINDER_HOUR, type PlannedNotification } from "@/core/notifications";
import { t } from "@/src/i18n";
import { formatDate } from "@/src/lib/format";
import type { Session } from "../session/session";
import { knownCommunities } from "./mine";

export function planExpiryReminders(session: Session): PlannedNotification[] {
  return knownCommunities(session).flatMap(({ id, name, membership }) =>
    expiryReminders(membership).map(({ date, daysLeft, validUntil }) => ({
      id: `membership:${id}:${daysLeft}`,
      at: localInstant(date, REMINDER_HOUR),
      title: t("communities.reminder.title", { name, days: daysLeft }),
      body: t("communities.reminder.body", { date: formatDate(validUntil) }),
      path: `/community/${id}`,
    })),
  );
}
