import { addDays, addMonths } from "@/core/dates";
import { wordsOf } from "./text";

const MONTHS = [
  "januari january",
  "februari february pebruari",
  "maret march",
  "april",
  "mei may",
  "juni june",
  "juli july",
  "agustus august agt ags agst",
  "september",
  "oktober october",
  "november nopember",
  "desember december",
].map((names) => names.split(" "));

const LIFETIME =
  /^(|seumur hidup|selamanya|permanen|permanent|tetap|life ?time|life|forever|tanpa batas|no expiry)$/;
const WEEKDAY =
  /^(senin|selasa|rabu|kamis|jum'?at|sabtu|minggu|(mon|tues|wednes|thurs|fri|satur|sun)day),? /i;
const TIME_OF_DAY = /[ T]\d{1,2}[:.]\d\d([:.]\d\d(\.\d+)?)?( ?[AP]M|Z)?$/i;
const SPREADSHEET_DAY_ZERO = "1899-12-30";

function monthNumber(part: string): number {
  if (/^\d+$/.test(part)) return Number(part);
  if (part.length < 3) return 0;
  return MONTHS.findIndex((all) => all.some((n) => n.startsWith(part))) + 1;
}

function dateOf(year: string, month: string, day: string): string | undefined {
  const date = [year.length === 2 ? `20${year}` : year, monthNumber(month), day]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  const time = /^(19|2\d|99)\d\d-\d\d-\d\d$/.test(date) && Date.parse(date);
  // 31 April parses, as 1 May.
  return time && new Date(time).toISOString().startsWith(date)
    ? date
    : undefined;
}

function partsOf(cell: string): string[] {
  const text = cell.replace(WEEKDAY, "");
  const withoutTime = text.replace(TIME_OF_DAY, "");
  return wordsOf(withoutTime.replace(/(\d)(st|nd|rd|th)\b/i, "$1"));
}

/** The last valid day, null for life, or undefined if it can't be read. Day comes before month. */
export function readValidity(cell: string): string | null | undefined {
  if (/^\d{5}([.,]0+)?$/.test(cell))
    return /^[2-7]/.test(cell)
      ? addDays(SPREADSHEET_DAY_ZERO, parseInt(cell, 10))
      : undefined;
  const parts = partsOf(cell);
  if (LIFETIME.test(parts.join(" ")))
    return parts.length > 0 || /^-*$/.test(cell) ? null : undefined;

  const [first = "", second = "", third = ""] = parts;
  if (parts.length === 2 && /^\d{4}$/.test(second)) {
    const start = dateOf(second, first, "1");
    return start && addDays(addMonths(start, 1), -1);
  }
  if (parts.length !== 3) return undefined;
  if (/^\d{4}$/.test(first)) return dateOf(first, second, third);
  return /^\d/.test(first)
    ? dateOf(third, second, first)
    : dateOf(third, first, second);
}

const IN_FIGURES = /^(\d\d?)\W(\d\d?)\W\d\d/;

/**
 * A test for the dates that would be misread because their column puts the month first. It
 * does so if some date can only be month-first and none can only be day-first.
 */
export function monthFirstTest(column: string[]): (cell: string) => boolean {
  const figures = (cell: string) => {
    const [, first = 0, second = 0] = IN_FIGURES.exec(cell) ?? [];
    return { first: Number(first), second: Number(second) };
  };
  const all = column.map(figures);
  const monthFirst =
    all.some(({ second }) => second > 12) &&
    !all.some(({ first }) => first > 12);
  return (cell) => {
    const { first, second } = figures(cell);
    return first <= 12 && (second > 12 || (monthFirst && first !== second));
  };
}
