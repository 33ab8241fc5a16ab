import dayjs from "dayjs";
import indonesian from "dayjs/locale/id";
import { describeProblem, isProblem, isProblemCode } from "@/core/problems";
import { currentLanguage } from "@/src/i18n";

// These follow the current language, unseen by React. The tabs start afresh when it changes.

const inLanguage = (value: string | number) =>
  dayjs(value).locale(currentLanguage() === "id" ? indonesian : "en");

export const formatDate = (value: string | number): string =>
  inLanguage(value).format("D MMM YYYY");

export const formatDateTime = (value: string | number): string =>
  inLanguage(value).format("D MMM YYYY, HH:mm");

/** Any other dayjs pattern, such as `MMMM YYYY`. */
export const formatAs = (value: string | number, pattern: string): string =>
  inLanguage(value).format(pattern);

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, decimals = 0): string {
  const key = currentLanguage() + decimals;
  // Making a formatter is slow, on Android above all.
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(currentLanguage(), {
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, format);
  return format.format(value);
}

export const formatIdr = (amount: number): string =>
  `Rp${formatNumber(amount)}`;

/** Short facts on one line, less those that are missing. */
export const dotted = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(" · ");

/** Words for anything thrown, or for a problem's code. */
export function formatError(error: unknown): string {
  if (isProblem(error))
    return describeProblem(error.code, error.params, currentLanguage());
  return describeProblem(
    isProblemCode(error) ? error : "unexpected",
    {},
    currentLanguage(),
  );
}
