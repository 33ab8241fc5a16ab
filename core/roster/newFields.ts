import {
  MAX_FIELD_LABEL,
  MAX_OPTION,
  MAX_OPTIONS,
  optionKey,
  type ClubField,
} from "@/core/communities/clubFields";
import { monthFirstTest, readDate } from "./dates";
import { REGION } from "./lines";
import { plainWords } from "./text";

const USUALLY_A_CHOICE = /\b(darah|goldar|blood|kelamin|gender|ukuran|size)\b/;
/** Remarks repeat too, but the next one will be new. */
export const REMARKS = /\b(ket|keterangan|catatan|notes?|remarks?)\b/;
const MAX_GUESSED_OPTIONS = 20;
const MIN_ROWS_AN_OPTION = 5;

/** By its key, each value's most frequent spelling. */
export function spellings(values: string[]): Map<string, string> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const best = new Map<string, string>();
  for (const [value] of [...counts].sort((a, b) => b[1] - a[1])) {
    const key = optionKey(value);
    if (!best.has(key)) best.set(key, value);
  }
  return best;
}

function kindOf(title: string, values: string[], today: string) {
  const distinct = [...new Set(values)];
  if (distinct.length === 0) return "text";
  // One cell that is no date keeps the whole column as text, so that nothing is lost.
  if (
    distinct.every((value) => readDate(value, today)) &&
    !distinct.some(monthFirstTest(distinct))
  )
    return "date";

  const words = plainWords(title);
  const fits = (value: string) =>
    value.length <= MAX_OPTION && !value.includes("\n");
  if (REMARKS.test(words) || !distinct.every(fits)) return "text";
  const most =
    REGION.test(words) || USUALLY_A_CHOICE.test(words)
      ? MAX_OPTIONS
      : distinct.some((value) => /\d/.test(value))
        ? 0
        : Math.min(MAX_GUESSED_OPTIONS, values.length / MIN_ROWS_AN_OPTION);
  return most > 0 && new Set(distinct.map(optionKey)).size <= most
    ? "choice"
    : "text";
}

/** The field that a column becomes. Only admins see it, and a choice gets its options from the rows. */
export const newField = (
  id: string,
  title: string,
  values: string[],
  today: string,
): ClubField => ({
  id,
  label: labelFrom(title),
  kind: kindOf(title, values, today),
  required: false,
  adminOnly: true,
});

export const labelFrom = (title: string): string =>
  title
    .slice(0, MAX_FIELD_LABEL)
    .replace(/[\p{Cc}\p{Cs}]/gu, "?")
    .trim();

/** The club's fields after an import: the new ones added, and each choice with the values that it is given. */
export function fieldsAfter(
  before: ClubField[],
  used: ClubField[],
  written: Record<string, string>[],
): ClubField[] {
  return [...new Set([...before, ...used])].map((field) => {
    if (field.kind !== "choice") return field;
    const added = new Set(written.flatMap((values) => values[field.id] ?? []));
    const options = [
      ...new Set([...(field.options ?? []), ...[...added].sort()]),
    ];
    return options.length > 0
      ? { ...field, options }
      : { ...field, kind: "text" };
  });
}
