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
  /^(seumur hidup|selamanya|permanen|permanent|tetap|life ?time|life|forever|tanpa batas|no expiry)$/;
const WEEKDAY =
  /^(senin|selasa|rabu|kamis|jum'?at|sabtu|minggu|(mon|tues|wednes|thurs|fri|satur|sun)day),? /i;
const TIME_OF_DAY =
  /(?<=\d)[ T]\d{1,2}[:.]\d\d([:.]\d\d(\.\d+)?)?( ?[AP]M|Z|[+-]\d\d:?\d\d| WI(B|TA?))?$/i;
const UNTIL =
  /\b(s[./]? ?d|sampai( dengan)?|hingga|berlaku|akhir|tahun|thn|valid|until|thru|to|exp)\b\.?/gi;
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
  const time = /^(19|2\d|99)\d\d-\d\d-\d\d$/.test(date)
    ? Date.parse(date)
    : NaN;
  // 31 April parses, as 1 May.
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date)
    ? date
    : undefined;
}

const partsOf = (cell: string): string[] =>
  wordsOf(
    cell
      .replace(WEEKDAY, "")
      .replace(TIME_OF_DAY, "")
      .replace(/(\d)(st|nd|rd|th)\b/gi, "$1")
      .replace(/\d+/g, " $& "),
  );

function fullDate(parts: string[]): string | undefined {
  const [first = "", second = "", third = ""] = parts;
  if (parts.length !== 3) return undefined;
  if (/^\d{4}$/.test(first)) return dateOf(first, second, third);
  return /^\d/.test(first)
    ? dateOf(third, second, first)
    : dateOf(third, first, second);
}

const isYear = (part: string) => /^20\d\d$/.test(part);

/** The last day of a year, of a month, or a day itself. */
function lastDay(parts: string[]): string | undefined {
  const [first = "", second = ""] = parts;
  if (parts.length === 1) return isYear(first) ? `${first}-12-31` : undefined;
  if (parts.length !== 2) return fullDate(parts);
  const start = isYear(first)
    ? dateOf(first, second, "1")
    : // "12/27" could as well be a day and a month.
      (isYear(second) || /^\D/.test(first)) && dateOf(second, first, "1");
  return start ? addDays(addMonths(start, 1), -1) : undefined;
}

/** Of "1/1/2027 - 31/12/2027", "1 Jan - 31 Des 2027" or "2026/2027". */
function endOfPeriod(parts: string[]): string | undefined {
  const half = Math.floor(parts.length / 2);
  const [from, to] = [parts.slice(0, half), parts.slice(half)];
  const start = lastDay(parts.length === 5 ? [...from, ...to.slice(2)] : from);
  const end = lastDay(to);
  return parts.length !== 3 && start && end && start <= end ? end : undefined;
}

/** The last valid day, null for life, or undefined if it can't be read. Day comes before month. */
export function readValidity(cell: string): string | null | undefined {
  if (/^[2-7]\d{4}([.,]0+)?$/.test(cell))
    return addDays(SPREADSHEET_DAY_ZERO, parseInt(cell, 10));
  const text = cell
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(UNTIL, "-");
  // A period with a start and no end.
  if (text.endsWith("-")) return undefined;
  const parts = partsOf(text);
  if (LIFETIME.test(parts.join(" "))) return null;
  return lastDay(parts) ?? endOfPeriod(parts);
}

const FUTURE_YEARS = 15;

/** A day, month and year, such as a birthday. A two-digit year far ahead is last century's. */
export function readDate(cell: string, today: string): string | undefined {
  const date = fullDate(partsOf(cell));
  if (!date || /\d{4}/.test(cell)) return date;
  return parseInt(date, 10) > parseInt(today, 10) + FUTURE_YEARS
    ? `19${date.slice(2)}`
    : date;
}

const LAST_IN_FIGURES = /^(?:.*[^\d/.:])?(\d\d?)[/.-](\d\d?)[/.-]\d\d/;

/**
 * A test for the dates that would be misread because their column puts the month first. It
 * does so if some date can only be month-first and none can only be day-first.
 */
export function monthFirstTest(column: string[]): (cell: string) => boolean {
  const figures = (cell: string) => {
    const [, first = 0, second = 0] =
      LAST_IN_FIGURES.exec(cell.replace(TIME_OF_DAY, "")) ?? [];
    return { first: Number(first), second: Number(second) };
  };
  const all = [...new Set(column)].map(figures);
  const monthFirst =
    all.some(({ second }) => second > 12) &&
    !all.some(({ first }) => first > 12);
  return (cell) => {
    const { first, second } = figures(cell);
    return first <= 12 && (second > 12 || (monthFirst && first !== second));
  };
}
