import { z } from "zod";

/** The card's QR has little room, so a number is short and takes one byte a character. */
export const MAX_MEMBER_NO = 24;
const PRINTABLE_ASCII = /^[ -~]*$/;

const numberText = (max: number) =>
  z.string().trim().max(max).regex(PRINTABLE_ASCII, "badMemberNo");

export const memberNo = numberText(MAX_MEMBER_NO).min(1);
/** In a form, where empty means the next one. */
export const optionalMemberNo = numberText(MAX_MEMBER_NO).transform(
  (number) => number || undefined,
);
export const statedMemberNo = numberText(MAX_MEMBER_NO);
export const numberPrefix = numberText(12);
export const MAX_NEXT_NUMBER = 999_999_999;

export interface NumberFormat {
  numberPrefix: string;
  numberDigits: number;
}

export const formatMemberNo = (format: NumberFormat, serial: number): string =>
  format.numberPrefix + String(serial).padStart(format.numberDigits, "0");

/**
 * Numbers are kept as typed, and compared by this key, which ignores letter case, punctuation and
 * leading zeros. Each run of digits follows its length, so that keys sort 9 before 10.
 */
export function numberKey(number: string): string {
  const parts = number.toUpperCase().match(/[A-Z]+|\d+/g);
  if (!parts) return number;
  return parts
    .map((part) => {
      if (!/^\d/.test(part)) return part;
      const digits = part.replace(/^0+(?=\d)/, "");
      return String(digits.length).padStart(2, "0") + digits;
    })
    .join("");
}

/** The place of a number in the club's own series, or undefined if it is of another form. */
export function serialOf(
  format: NumberFormat,
  number: string,
): number | undefined {
  const digits = /\d+$/.exec(number)?.[0] ?? "";
  // A prefix may itself end in digits, such as a year.
  const ofPrefix = /\d*$/.exec(format.numberPrefix)?.[0] ?? "";
  const serial = Number(digits.slice(ofPrefix.length));
  return serial <= MAX_NEXT_NUMBER &&
    numberKey(formatMemberNo(format, serial)) === numberKey(number)
    ? serial
    : undefined;
}

/** Bare digits get the club's prefix and zeros. Any other number stays as typed. */
export const inClubFormat = (format: NumberFormat, typed: string): string =>
  /^\d{1,9}$/.test(typed)
    ? formatMemberNo(format, serialOf(format, typed) ?? Number(typed))
    : typed;
