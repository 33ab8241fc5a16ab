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
export const numberPrefix = numberText(12);
export const MAX_NEXT_NUMBER = 999_999_999;

export interface NumberFormat {
  numberPrefix: string;
  numberDigits: number;
}

export const formatMemberNo = (format: NumberFormat, serial: number): string =>
  format.numberPrefix + String(serial).padStart(format.numberDigits, "0");

/** Numbers are kept as typed, but two that differ only in letter case are the same number. */
export const numberKey = (number: string): string => number.toUpperCase();
