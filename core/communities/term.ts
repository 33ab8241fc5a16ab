import { addDays, addMonths } from "../dates";
import {
  expiringUntil,
  isAdmitted,
  isShorter,
  type MembershipState,
} from "./status";

/** A community's settings for how long a membership lasts. With neither months nor a day, it is for life. */
export interface TermRules {
  termMonths: number | null;
  /** `MM-DD`, the day on which every term ends. */
  termEnd: string | null;
  /** A term that starts this close to `termEnd` also covers the next year. */
  lateJoinMonths: number;
}

type Held = Pick<MembershipState, "status" | "validUntil"> & {
  /** Set for someone who has been a member before. */
  endedAt?: string | null;
};

/** An admin's choice in place of the community's term. */
export interface TermChoice {
  months?: number;
  /** Null for lifetime. */
  validUntil?: string | null;
}

const LAST_YEAR = 9999;
const yearOf = (date: string) => Number.parseInt(date, 10);

/** 29 February falls on the 28th in other years. */
const dayIn = (year: number, monthDay: string) =>
  addMonths(`2000-${monthDay}`, (Math.min(year, LAST_YEAR) - 2000) * 12);

/** Like `addMonths`, but a month's last day leads to a month's last day. */
function monthsLater(date: string, months: number): string {
  if (!addDays(date, 1).endsWith("-01")) return addMonths(date, months);
  const month = Number(date.slice(5, 7));
  return addMonths(`${date.slice(0, 4)}-01-31`, month - 1 + months);
}

/** The end of a term that is to cover the days after `last`. */
function fixedDayAfter(
  last: string,
  termEnd: string,
  { termMonths, lateJoinMonths }: TermRules,
): string {
  const year = yearOf(last) + Number(dayIn(yearOf(last), termEnd) <= last);
  const late = last >= monthsLater(dayIn(year, termEnd), -lateJoinMonths);
  const years = Math.ceil((termMonths ?? 12) / 12);
  return dayIn(year + Number(late) + years - 1, termEnd);
}

/** The last day of a term that follows `current`, or that starts today if there is none or it has passed. */
export function termEndAfter(
  current: string | undefined,
  rules: TermRules,
  today: string,
): string | null {
  const running = current !== undefined && current >= today ? current : null;
  if (rules.termEnd)
    return fixedDayAfter(running ?? addDays(today, -1), rules.termEnd, rules);
  if (rules.termMonths === null) return null;
  const end = monthsLater(running ?? today, rules.termMonths);
  // Spreadsheets write "for ever" as 9999, and a year of five digits would sort as long past.
  return yearOf(end) > LAST_YEAR ? `${LAST_YEAR}-12-31` : end;
}

/** Whether to offer a member renewal. A club with a year collects its dues well before the day. */
export const isRenewalDue = (
  { validUntil }: Held,
  { termEnd }: TermRules,
  today: string,
): boolean =>
  validUntil !== null &&
  validUntil <= (termEnd ? addMonths(today, 3) : expiringUntil(today));

export const longerOf = (a: string | null, b: string | null) =>
  isShorter(a, b) ? b : a;

/** The last valid day after an approval or a renewal. Null is lifetime. A renewal never shortens. */
export function grantedUntil(
  membership: Held,
  rules: TermRules,
  today: string,
  { months, validUntil: chosen }: TermChoice = {},
): string | null {
  const term = months ? { ...rules, termMonths: months } : rules;
  const { validUntil, endedAt } = membership;
  if (isAdmitted(membership)) {
    if (validUntil === null) return null;
    const next =
      chosen === undefined ? termEndAfter(validUntil, term, today) : chosen;
    return longerOf(next, validUntil);
  }
  if (chosen !== undefined) return chosen;
  const fresh = termEndAfter(undefined, term, today);
  // Someone who comes back keeps the time that they had paid for.
  return validUntil !== null || endedAt ? longerOf(fresh, validUntil) : fresh;
}
