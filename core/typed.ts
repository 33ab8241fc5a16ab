import { z } from "zod";
import { calendarDate } from "./fields";
import { isProblem, Problem, type ProblemCode } from "./problems";
import { MAX_AMOUNT_IDR, MAX_KM, type Units } from "./records";
import { fromUnits } from "./units";

const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN = /^(\d+)(?:[.,](\d+))?$/;

const tidy = (typed: string) =>
  typed.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

const isNegative = (text: string) => /^[-−] ?(rp|\d)/.test(text);

/** Reads digits grouped the Indonesian or the English way. */
function wholeNumber(
  text: string,
  unreadable: ProblemCode,
  fractional: ProblemCode,
): number {
  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const whole = grouped?.[1] ?? plain?.[1];
  if (whole === undefined) throw new Problem(unreadable);
  const fraction = grouped ? grouped[3] : plain?.[2];
  if (fraction !== undefined) {
    if (/[1-9]/.test(fraction)) throw new Problem(fractional);
    // "150.00" is as likely 150.000 with a digit missing as it is 150.
    if (whole.length <= 3 || fraction.length > 2)
      throw new Problem("numberAmbiguous");
  }
  return Number(whole.replace(/\D/g, ""));
}

/** "1,5" with six zeros is 1500000. Done on the digits, since 1.1 * 1e6 is not whole. */
function scaled(text: string, zeros: number): number {
  // "1.500rb" is 1,500 to some and 1,500,000 to others.
  if (GROUPED.test(text)) throw new Problem("numberAmbiguous");
  const [, whole, fraction = ""] = PLAIN.exec(text) ?? [];
  if (whole === undefined) throw new Problem("amountUnreadable");
  if (fraction.length > zeros) throw new Problem("amountNotWhole");
  return Number(whole + fraction.padEnd(zeros, "0"));
}

/** Whole rupiah from "150.000", "Rp. 150.000,-", "150rb" or "1,5jt". Throws a `Problem`. */
export function parseAmount(typed: string, { allowZero = false } = {}): number {
  const text = tidy(typed)
    .replace(/^(rp|idr)\.? ?/, "")
    .replace(/ ?([.,] ?-+|rupiah|idr)$/, "");
  if (isNegative(text)) throw new Problem("amountTooLow");
  const [, digits, suffix] = /^(.*?) ?(rb|ribu|k|jt|juta)$/.exec(text) ?? [];
  const amount =
    digits !== undefined && suffix
      ? scaled(digits, suffix.startsWith("j") ? 6 : 3)
      : wholeNumber(text, "amountUnreadable", "amountNotWhole");
  if (amount === 0 && !allowZero) throw new Problem("amountTooLow");
  if (amount > MAX_AMOUNT_IDR) throw new Problem("amountTooHigh");
  return amount;
}

type KnownKm = Parameters<typeof fromUnits>[2];

/**
 * Whole km from "12.600" or "12,600 km". A typed unit wins over `units`.
 * For `knownKm`, see `fromUnits`. Throws a `Problem`.
 */
export function parseKm(
  typed: string,
  units: Units = "km",
  knownKm: KnownKm = [],
): number {
  const [, text = "", unit] =
    /^(.*?) ?(km|mi|mil|miles?)?$/.exec(tidy(typed)) ?? [];
  if (isNegative(text)) throw new Problem("kmOutOfRange");
  const km = fromUnits(
    wholeNumber(text, "kmUnreadable", "kmNotWhole"),
    unit ? (unit === "km" ? "km" : "mi") : units,
    knownKm,
  );
  if (km > MAX_KM) throw new Problem("kmOutOfRange");
  return km;
}

/** A form field's schema, from its text to what `parse` makes of it. */
const typedField = <Value>(parse: (text: string) => Value) =>
  z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch (error) {
      if (!isProblem(error)) throw error;
      const message = text.trim() ? error.code : "required";
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }
  });

export const typedAmount = typedField(parseAmount);

/** What a part of a service cost. Left empty, it was free. */
export const typedCost = typedField((text) =>
  text.trim() ? parseAmount(text, { allowZero: true }) : 0,
);

export const typedKm = (units: Units, ...knownKm: NonNullable<KnownKm>) =>
  typedField((text) => parseKm(text, units, knownKm));

export const optionalTypedKm = (
  units: Units,
  ...knownKm: NonNullable<KnownKm>
) => typedField((text) => (text.trim() ? parseKm(text, units, knownKm) : null));

const YEARS_AHEAD = 10;

/** Refuses a slip in the year, such as 0027 or 2207. */
export const typedDate = (today: string) =>
  calendarDate.refine(
    (date) =>
      parseInt(date) >= 1900 && parseInt(date) <= parseInt(today) + YEARS_AHEAD,
    "unlikelyYear",
  );
