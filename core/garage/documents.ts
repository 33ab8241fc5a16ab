import { addMonths, daysBetween } from "../dates";
import type { RecordOf } from "../records";

/** The annual vehicle tax (PKB), and the registration certificate that lasts five years. */
export const DOCUMENTS = {
  tax: { field: "taxDueDate", months: 12 },
  stnk: { field: "stnkExpiryDate", months: 60 },
} as const;

export type DocumentKind = keyof typeof DOCUMENTS;
export const DOCUMENT_KINDS = ["tax", "stnk"] as const;

/** Days before the date at which a document is flagged, and its notification shown. */
export const DOCUMENT_FLAG_DAYS = { month: 30, week: 7, today: 0 } as const;

export type DocumentLevel =
  "valid" | keyof typeof DOCUMENT_FLAG_DAYS | "expired";

export interface DocumentState {
  kind: DocumentKind;
  date: string;
  daysLeft: number;
  level: DocumentLevel;
}

export type DocumentDates = Pick<
  RecordOf<"vehicle">,
  "taxDueDate" | "stnkExpiryDate" | "soldOn"
>;

function levelOf(daysLeft: number): DocumentLevel {
  if (daysLeft < 0) return "expired";
  if (daysLeft <= DOCUMENT_FLAG_DAYS.today) return "today";
  if (daysLeft <= DOCUMENT_FLAG_DAYS.week) return "week";
  return daysLeft <= DOCUMENT_FLAG_DAYS.month ? "month" : "valid";
}

/** The documents whose dates are known. Nothing is due on a sold vehicle. */
export const documentsOf = (
  vehicle: DocumentDates,
  today: string,
): DocumentState[] =>
  DOCUMENT_KINDS.flatMap((kind) => {
    const date = vehicle[DOCUMENTS[kind].field];
    if (!date || vehicle.soldOn) return [];
    const daysLeft = daysBetween(today, date);
    return { kind, date, daysLeft, level: levelOf(daysLeft) };
  });

/** Paying early or late keeps the anniversary. Years in arrears are settled together. */
export function dateAfterPaying(
  kind: DocumentKind,
  due: string,
  today: string,
): string {
  for (let periods = 1; ; periods++) {
    const next = addMonths(due, periods * DOCUMENTS[kind].months);
    if (next > today) return next;
  }
}
