import { addDays, localInstant } from "../dates";
import { REMINDER_HOUR, type PlannedNotification } from "../notifications";
import {
  DOCUMENT_FLAG_DAYS,
  DOCUMENT_KINDS,
  DOCUMENTS,
  type DocumentDates,
  type DocumentKind,
} from "./documents";
import type { Usage } from "./odometer";
import {
  DUE_SOON_KM,
  estimateDate,
  statusOf,
  type Reminder,
} from "./reminders";

export interface WatchedReminder extends Reminder {
  /** The date of the first reading that reached `kmThreshold`. */
  reachedOn?: string;
}

export interface WatchedVehicle extends DocumentDates {
  id: string;
  title: string;
  usage: Usage | null;
  reminders: WatchedReminder[];
}

export type ServiceNotice =
  | { kind: "inDays"; days: number }
  | { kind: "today" | "near" | "passed" | "likelyNear" | "likelyDue" };

export interface NoticeWords {
  document(kind: DocumentKind, daysLeft: number): string;
  service(component: string, notice: ServiceNotice): string;
}

/** The odometer value at which a reminder took its present status by distance, if it has one. */
export function kmThreshold({ dueKm, kmLeft }: Reminder): number | null {
  const status = statusOf(kmLeft, DUE_SOON_KM);
  if (dueKm === null || status === "ok") return null;
  return status === "overdue" ? dueKm + 1 : dueKm - DUE_SOON_KM;
}

/** By date; where two fall on one day, the later entry is the more urgent and stays. */
function occasionsOf(
  { dueDate, dueKm, kmLeft, estimatedDate, reachedOn }: WatchedReminder,
  usage: Usage | null,
  leadDays: number,
): Map<string, ServiceNotice> {
  const occasions = new Map<string, ServiceNotice>();
  const byKm = statusOf(kmLeft, DUE_SOON_KM);
  if (estimatedDate && dueKm !== null) {
    const near = byKm === "ok" && estimateDate(usage, dueKm - DUE_SOON_KM);
    if (near) occasions.set(near, { kind: "likelyNear" });
    occasions.set(estimatedDate, { kind: "likelyDue" });
  }
  if (dueDate && byKm !== "overdue") {
    occasions.set(addDays(dueDate, -leadDays), {
      kind: "inDays",
      days: leadDays,
    });
    occasions.set(dueDate, { kind: "today" });
  }
  // The app shows it at once; the morning after is when one can act on it.
  if (reachedOn)
    occasions.set(addDays(reachedOn, 1), {
      kind: byKm === "overdue" ? "passed" : "near",
    });
  return occasions;
}

/** Every notification of a vehicle, past ones too. Services that share a morning share one. */
export function planVehicleNotifications(
  vehicle: WatchedVehicle,
  leadDays: number,
  words: NoticeWords,
): PlannedNotification[] {
  const { id, title } = vehicle;

  const documents = DOCUMENT_KINDS.flatMap((kind) => {
    const date = vehicle[DOCUMENTS[kind].field];
    if (!date) return [];
    return Object.values(DOCUMENT_FLAG_DAYS).map((days) => ({
      id: `${kind}:${id}:${date}:${days}`,
      at: localInstant(addDays(date, -days), REMINDER_HOUR),
      title,
      body: words.document(kind, days),
      path: `/vehicle/${id}`,
    }));
  });

  const lines = new Map<string, string[]>();
  for (const reminder of vehicle.reminders)
    for (const [date, notice] of occasionsOf(reminder, vehicle.usage, leadDays))
      lines.set(date, [
        ...(lines.get(date) ?? []),
        words.service(reminder.rule.component, notice),
      ]);
  const services = [...lines].map(([date, body]) => ({
    id: `service:${id}:${date}`,
    at: localInstant(date, REMINDER_HOUR),
    title,
    body: body.sort().join("\n"),
    path: `/vehicle/${id}/maintenance`,
  }));

  return [...documents, ...services];
}
