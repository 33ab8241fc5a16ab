import { MAX_ANSWER, type ClubField } from "@/core/communities/clubFields";
import { TEXT_DETAIL_KEYS } from "@/core/communities/details";
import { DETAIL_SCHEMAS } from "@/core/communities/detailSchemas";
import { numberKey } from "@/core/communities/numbers";
import type { Row } from "./rows";
import { isFormer } from "./statusWords";
import { plainWords } from "./text";

export interface Repeat {
  reason: "repeated" | "merged";
  /** Values of a second vehicle for which the member's fields have no room. */
  notKept: string[];
}

const PERSONAL = [
  "validUntil",
  ...TEXT_DETAIL_KEYS.filter((key) => key !== "plate" && key !== "vehicle"),
] as const;

const clash = (a: unknown, b: unknown) =>
  a !== undefined && b !== undefined && a !== b;

const nameOf = ({ values: { name } }: Row) => name && plainWords(name);

const listOf = (held = "", given = "") =>
  [...new Set([...held.split(", "), given])].filter(Boolean).join(", ");

/** Adds a later row of the same member to their first, unless the two disagree. */
function merge(first: Row, row: Row, fields: ClubField[]): Repeat | undefined {
  const [held, given] = [first.values, row.values];
  const clashing = fields.filter(({ id }) =>
    clash(first.answers[id], row.answers[id]),
  );
  const plate = DETAIL_SCHEMAS.plates.safeParse(
    listOf(held.plate, given.plate),
  );
  const vehicle = DETAIL_SCHEMAS.text.safeParse(
    held.vehicle === given.vehicle
      ? (held.vehicle ?? "")
      : listOf(held.vehicle, given.vehicle),
  );
  // A row for a second vehicle, or in the list of those who left, has values of its own.
  const mayDiffer =
    clash(held.plate, given.plate) || isFormer(first.meaning ?? row.meaning);
  if (
    clash(nameOf(first), nameOf(row)) ||
    clash(first.meaning, row.meaning) ||
    PERSONAL.some((key) => clash(held[key], given[key])) ||
    (clashing.length > 0 && !mayDiffer) ||
    !plate.success ||
    !vehicle.success
  )
    return undefined;

  const same =
    JSON.stringify([held, first.answers]) ===
    JSON.stringify([given, row.answers]);
  first.values = {
    ...given,
    ...held,
    ...(plate.data && { plate: plate.data }),
    ...(vehicle.data && { vehicle: vehicle.data }),
  };
  first.answers = { ...row.answers, ...first.answers };
  if (first.meaning === undefined) first.meaning = row.meaning;
  const notKept: string[] = [];
  for (const { id, kind, label } of clashing) {
    const both = listOf(first.answers[id], row.answers[id]);
    if (kind === "text" && both.length <= MAX_ANSWER) first.answers[id] = both;
    else notKept.push(`${label}: ${row.answers[id]}`);
  }
  return { reason: same ? "repeated" : "merged", notKept };
}

function contradict(row: Row, other: Row): void {
  const { memberNo = "" } = row.values;
  row.faults.push({
    code: memberNo ? "rowNumberTwice" : "rowRepeats",
    params: { row: placeOf(other, row), memberNo },
  });
}

/**
 * Finds the rows that are about the same member as an earlier one, as in a sheet with a row for
 * each vehicle. They are merged into that row, or get a fault if they contradict it.
 * `twins` has the keys of numbers, such as 7 and 007, that the club gave to two people.
 */
export function mergeRepeats(
  rows: Row[],
  fields: ClubField[],
  twins: Set<string>,
): Map<Row, Repeat> {
  const repeats = new Map<Row, Repeat>();
  const firstWith = new Map<string, Row>();
  // Rows with a number go first, so that one without joins them wherever it stands.
  for (const row of [
    ...rows.filter(({ values }) => values.memberNo),
    ...rows.filter(({ values }) => !values.memberNo),
  ]) {
    const { memberNo, email, phone } = row.values;
    const key = memberNo && numberKey(memberNo);
    const number = key ? [twins.has(key) ? `=${memberNo}` : key] : [];
    const person = [email, phone].flatMap((contact) =>
      contact ? `${contact} ${nameOf(row)}` : [],
    );
    const first = (memberNo ? number : person)
      .map((identity) => firstWith.get(identity))
      .find(Boolean);
    if (!first) {
      for (const identity of [...number, ...person])
        if (!firstWith.has(identity)) firstWith.set(identity, row);
      continue;
    }
    if (row.faults.length > 0) continue;
    const repeat = merge(first, row, fields);
    if (repeat) {
      repeats.set(row, repeat);
      continue;
    }
    contradict(row, first);
    // Leaving out only the later row would make a former member active.
    if (
      isFormer(row.meaning) &&
      !isFormer(first.meaning) &&
      nameOf(row) === nameOf(first) &&
      first.faults.length === 0
    )
      contradict(first, row);
  }
  return repeats;
}

/** How one row's fault names another row. */
export const placeOf = (other: Row, from: Row): string | number =>
  other.sheet === from.sheet
    ? other.number
    : `${other.number} (${other.sheet})`;
