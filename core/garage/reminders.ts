import { addDays, addMonths, daysBetween } from "../dates";
import type { RecordOf, Settings } from "../records";
import { fromUnits, toUnits } from "../units";
import type { Reading, Usage } from "./odometer";

export const DUE_SOON_KM = 500;

/** Further off than this, a guess from recent usage says nothing. */
const MAX_ESTIMATE_DAYS = 5 * 365;

/** Mildest first. */
const STATUSES = ["ok", "dueSoon", "overdue"] as const;
export type Status = (typeof STATUSES)[number];

export type Rule = RecordOf<"reminderRule">;

/** A service's day and odometer, and when its record was saved. */
export type DatedService = Reading & { updatedAt: number };

/** A rule with what the vehicle's history says about it. */
export interface TrackedRule extends Rule {
  addedOn: string;
  /** The record does not say when it was added, so `addedOn` is the day of `updatedAt`. */
  undated: boolean;
  updatedAt: number;
  /**
   * The newest service item of its component that resets it: one that was serviced or
   * replaced, or also inspected if the rule is for an inspection.
   */
  lastService: DatedService | null;
  /**
   * The odometer on `lastDoneDate`, or else on `addedOn`: that day's lowest reading, or the
   * last one before it, or the vehicle's first.
   */
  startKm: number | null;
}

export interface VehicleNow extends Settings {
  today: string;
  currentKm: number;
  usage: Usage | null;
}

export interface Reminder {
  rule: TrackedRule;
  status: Status;
  /** Null where it is not known. */
  lastDoneDate: string | null;
  lastDoneKm: number | null;
  /** What the intervals count from: the last-done values, or stand-ins for unknown ones. */
  fromDate: string;
  fromKm: number | null;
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

/**
 * Release 0.1.0, whose rules are undated, filled in the day and the odometer of saving as the
 * last-done of a rule with no service yet. Values that look so only start the count: they are not
 * shown as a service, and the real one takes over once it is logged.
 */
function withoutFilledIn(rule: TrackedRule, currentKm: number): TrackedRule {
  const { lastDoneDate: date, lastDoneKm: km, lastService, startKm } = rule;
  const { intervalKm, intervalMonths } = rule;
  if (
    !rule.undated ||
    (lastService && lastService.updatedAt <= rule.updatedAt) ||
    (intervalMonths && date == null) ||
    (intervalKm && km == null)
  )
    return rule;
  const isDayOfSaving =
    date && intervalMonths && [0, 1].includes(daysBetween(rule.addedOn, date));
  const isKmOfSaving =
    intervalKm &&
    km != null &&
    km >= (startKm ?? Infinity) &&
    (!date || isDayOfSaving || (lastService && lastService.date >= date));
  return {
    ...rule,
    ...(isDayOfSaving && { lastDoneDate: null, addedOn: date }),
    // It is above the odometer where that reading has been corrected since.
    ...(isKmOfSaving && {
      lastDoneKm: null,
      startKm: km > currentKm ? startKm : km,
    }),
  };
}

/** The later of what the owner entered and the last service. Halves of the two are never mixed. */
function lastDoneOf({ lastService, ...rule }: TrackedRule) {
  const date = rule.lastDoneDate ?? null;
  const km = rule.lastDoneKm ?? null;
  if (!lastService) return { date, km };
  const enteredIsLater =
    km !== null && km !== lastService.km
      ? km > lastService.km
      : date !== null && date > lastService.date;
  return enteredIsLater ? { date, km } : lastService;
}

export function reminderOf(
  rule: TrackedRule,
  { today, currentKm, leadDays, units, usage }: VehicleNow,
): Reminder {
  const { intervalKm, intervalMonths, addedOn, lastService } = rule;
  const lastDone = lastDoneOf(rule);
  const fromKm = lastDone.km ?? rule.startKm;
  const fromDate =
    lastDone.date ??
    (lastService && lastService.date > addedOn ? lastService.date : addedOn);
  // Sums are made of the figures as they are shown, so that they also add up in miles.
  const sum = (km: number, sign: 1 | -1, otherKm: number) =>
    fromUnits(toUnits(km, units) + sign * toUnits(otherKm, units), units);
  const dueKm =
    intervalKm && fromKm !== null ? sum(fromKm, 1, intervalKm) : null;
  const dueDate = intervalMonths ? addMonths(fromDate, intervalMonths) : null;
  const kmLeft = dueKm === null ? null : sum(dueKm, -1, currentKm);
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);
  const estimate = dueKm === null ? null : estimateDate(usage, dueKm);

  return {
    rule,
    status:
      worstStatus([
        statusOf(kmLeft, DUE_SOON_KM),
        statusOf(daysLeft, leadDays),
      ]) ?? "ok",
    lastDoneDate: lastDone.date,
    lastDoneKm: lastDone.km,
    fromDate,
    fromKm,
    dueDate,
    dueKm,
    daysLeft,
    kmLeft,
    estimatedDate:
      estimate && (!dueDate || estimate < dueDate) ? estimate : null,
    used: Math.max(
      0,
      intervalKm && kmLeft !== null ? 1 - kmLeft / intervalKm : 0,
      dueDate
        ? daysBetween(fromDate, today) / daysBetween(fromDate, dueDate)
        : 0,
    ),
  };
}

/** One vehicle's reminders out of everyone's rules, the most urgent first. A sold one has none. */
export const remindersOf = (
  vehicle: Pick<RecordOf<"vehicle">, "id" | "soldOn"> & {
    currentOdometer: number;
    usage: Usage | null;
  },
  rules: readonly TrackedRule[],
  today: string,
  settings: Settings,
): Reminder[] =>
  rules
    .filter(({ vehicleId }) => vehicleId === vehicle.id && !vehicle.soldOn)
    .map((rule) =>
      reminderOf(withoutFilledIn(rule, vehicle.currentOdometer), {
        ...settings,
        today,
        currentKm: vehicle.currentOdometer,
        usage: vehicle.usage,
      }),
    )
    .sort(
      (a, b) =>
        STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status) ||
        b.used - a.used,
    );
