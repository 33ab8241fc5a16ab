import { addDays, addMonths, daysBetween } from "../dates";
import type { RecordOf } from "../records";
import type { Reading, Usage } from "./odometer";

export const DUE_SOON_KM = 500;

/** Further off than this, a guess from recent usage says nothing. */
const MAX_ESTIMATE_DAYS = 5 * 365;

/** Mildest first. */
const STATUSES = ["ok", "dueSoon", "overdue"] as const;
export type Status = (typeof STATUSES)[number];

export type Rule = RecordOf<"reminderRule">;

export interface VehicleNow {
  today: string;
  currentKm: number;
  leadDays: number;
  usage: Usage | null;
}

export interface Reminder {
  rule: Rule;
  status: Status;
  lastDoneDate: string | null;
  lastDoneKm: number | null;
  dueDate: string | null;
  dueKm: number | null;
  /** Negative once passed. */
  daysLeft: number | null;
  kmLeft: number | null;
  /** When usage should reach `dueKm`, if that comes before `dueDate`. */
  estimatedDate: string | null;
  /** The share of the interval that is used, by whichever limit is nearer. */
  used: number;
}

/** Null for a vehicle with no rules, which is shown as "Not set". */
export const worstStatus = (statuses: readonly Status[]): Status | null =>
  STATUSES.findLast((status) => statuses.includes(status)) ?? null;

export const statusOf = (left: number | null, soon: number): Status =>
  left === null || left > soon ? "ok" : left < 0 ? "overdue" : "dueSoon";

/** The day on which the odometer should reach `km` at the vehicle's recent pace. */
export function estimateDate(usage: Usage | null, km: number): string | null {
  if (!usage) return null;
  const days = Math.ceil((km - usage.latest.km) / usage.kmPerDay);
  return days >= 0 && days <= MAX_ESTIMATE_DAYS
    ? addDays(usage.latest.date, days)
    : null;
}

const later = <Value extends string | number>(
  a: Value | null | undefined,
  b: Value | undefined,
): Value | null => (a == null || (b !== undefined && b > a) ? (b ?? null) : a);

/**
 * `lastService` is the newest service item of the rule's component that resets it: one
 * that was serviced or replaced, or also inspected if the rule is for an inspection.
 */
export function reminderOf(
  rule: Rule,
  lastService: Reading | null,
  { today, currentKm, leadDays, usage }: VehicleNow,
): Reminder {
  const { intervalKm, intervalMonths } = rule;
  const lastDoneDate = later(rule.lastDoneDate, lastService?.date);
  const lastDoneKm = later(rule.lastDoneKm, lastService?.km);
  const dueKm =
    intervalKm && lastDoneKm !== null ? lastDoneKm + intervalKm : null;
  const dueDate =
    intervalMonths && lastDoneDate
      ? addMonths(lastDoneDate, intervalMonths)
      : null;
  const kmLeft = dueKm === null ? null : dueKm - currentKm;
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);
  const estimate = dueKm === null ? null : estimateDate(usage, dueKm);

  return {
    rule,
    status:
      worstStatus([
        statusOf(kmLeft, DUE_SOON_KM),
        statusOf(daysLeft, leadDays),
      ]) ?? "ok",
    lastDoneDate,
    lastDoneKm,
    dueDate,
    dueKm,
    daysLeft,
    kmLeft,
    estimatedDate:
      estimate && (!dueDate || estimate < dueDate) ? estimate : null,
    used: Math.max(
      0,
      intervalKm && kmLeft !== null ? 1 - kmLeft / intervalKm : 0,
      lastDoneDate && dueDate
        ? daysBetween(lastDoneDate, today) / daysBetween(lastDoneDate, dueDate)
        : 0,
    ),
  };
}

/** One vehicle's reminders out of everyone's rules, the most urgent first. */
export const remindersOf = (
  vehicle: { id: string; currentOdometer: number; usage: Usage | null },
  rules: readonly (Rule & { lastService: Reading | null })[],
  today: string,
  leadDays: number,
): Reminder[] =>
  rules
    .filter(({ vehicleId }) => vehicleId === vehicle.id)
    .map((rule) =>
      reminderOf(rule, rule.lastService, {
        today,
        leadDays,
        currentKm: vehicle.currentOdometer,
        usage: vehicle.usage,
      }),
    )
    .sort(
      (a, b) =>
        STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status) ||
        b.used - a.used,
    );
