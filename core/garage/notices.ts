import { addDays } from "../dates";
import type { Language } from "../problems";
import type { RecordOf } from "../records";
import { componentLabel } from "./components";
import {
  DOCUMENT_FLAG_DAYS,
  DOCUMENT_KINDS,
  DOCUMENTS,
  type DocumentDates,
} from "./documents";
import { NOTICE_WORDS, type NoticeWords } from "./noticeWords";
import type { Usage } from "./odometer";
import {
  DUE_SOON_KM,
  estimateDate,
  statusOf,
  type Reminder,
} from "./reminders";
import { vehicleLabel } from "./vehicle";

export interface WatchedReminder extends Reminder {
  /** The date of the first reading that reached `kmThreshold`. */
  reachedOn?: string;
}

export interface WatchedVehicle
  extends
    DocumentDates,
    Pick<RecordOf<"vehicle">, "id" | "make" | "model" | "plate"> {
  usage: Usage | null;
  reminders: WatchedReminder[];
}

export interface DueNotice {
  /** The same for the same occasion, however often it is worked out. */
  id: string;
  /** The day on which to tell the owner. */
  date: string;
  title: string;
  body: string;
  /** The screen that it is about. */
  path: string;
}

/** The odometer value at which a reminder took its present status by distance, if it has one. */
export function kmThreshold({ dueKm, kmLeft }: Reminder): number | null {
  const status = statusOf(kmLeft, DUE_SOON_KM);
  if (dueKm === null || status === "ok") return null;
  return status === "overdue" ? dueKm + 1 : dueKm - DUE_SOON_KM;
}

/** What to say, by date. Where two fall on one day, the later entry is the more urgent and stays. */
function occasionsOf(
  { dueDate, dueKm, kmLeft, estimatedDate, reachedOn }: WatchedReminder,
  usage: Usage | null,
  leadDays: number,
  words: NoticeWords,
): Map<string, string> {
  const occasions = new Map<string, string>();
  const byKm = statusOf(kmLeft, DUE_SOON_KM);
  if (estimatedDate && dueKm !== null) {
    const near = byKm === "ok" && estimateDate(usage, dueKm - DUE_SOON_KM);
    if (near) occasions.set(near, words.likelyNear);
    occasions.set(estimatedDate, words.likelyDue);
  }
  if (dueDate && byKm !== "overdue")
    for (const days of [leadDays, 0])
      occasions.set(addDays(dueDate, -days), words.dueIn(days));
  // The app shows it at once; the morning after is when one can act on it.
  if (reachedOn)
    occasions.set(
      addDays(reachedOn, 1),
      byKm === "overdue" ? words.passed : words.near,
    );
  return occasions;
}

/** Every notice of a vehicle, past ones too. Services that share a day share one. */
export function vehicleNotices(
  vehicle: WatchedVehicle,
  leadDays: number,
  language: Language,
): DueNotice[] {
  if (vehicle.soldOn) return [];
  const { id, usage } = vehicle;
  const title = vehicleLabel(vehicle);
  const words = NOTICE_WORDS[language];

  const documents = DOCUMENT_KINDS.flatMap((kind) => {
    const date = vehicle[DOCUMENTS[kind].field];
    if (!date) return [];
    return Object.values(DOCUMENT_FLAG_DAYS).map((days) => ({
      id: `${kind}:${id}:${date}:${days}`,
      date: addDays(date, -days),
      title,
      body: words[kind](days),
      path: `/vehicle/${id}`,
    }));
  });

  const lines = new Map<string, string[]>();
  for (const reminder of vehicle.reminders) {
    const component = componentLabel(reminder.rule.component, language);
    for (const [date, state] of occasionsOf(reminder, usage, leadDays, words))
      lines.set(date, [...(lines.get(date) ?? []), `${component}: ${state}`]);
  }
  const services = [...lines].map(([date, body]) => ({
    id: `service:${id}:${date}`,
    date,
    title,
    body: body.sort().join("\n"),
    path: `/vehicle/${id}/maintenance`,
  }));

  return [...documents, ...services];
}
