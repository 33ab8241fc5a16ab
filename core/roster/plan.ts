import type { ClubField } from "@/core/communities/clubFields";
import { mapDetails, TEXT_DETAIL_KEYS } from "@/core/communities/details";
import type { NumberFormat } from "@/core/communities/numbers";
import { addDays } from "@/core/dates";
import type { Fault } from "./cells";
import {
  changesOf,
  statedEnd,
  statusFor,
  statusLock,
  valuesAfter,
  type Change,
} from "./changes";
import { matchRows, type Details, type Entry, type Match } from "./match";
import { giveNumbers, refuseHeldNumbers, twinNumbers } from "./numbering";
import { isTicked, type ImportOptions } from "./options";
import { mergeRepeats, placeOf } from "./repeats";
import type { IgnoreReason } from "./reportSchema";
import type { Row } from "./rows";
import { isFormer } from "./statusWords";

export type Step = { row: Row } & (
  | { outcome: "added"; details: Details; emptyDate: boolean }
  | {
      outcome: "updated";
      entry: Entry;
      /** With those that were not ticked, which `values` leaves out. */
      changes: Change[];
      values: Partial<Details>;
      reason?: IgnoreReason;
    }
  | {
      outcome: "ignored";
      reason: IgnoreReason;
      entry?: Entry;
      changes?: Change[];
      notKept?: string[];
    }
  | { outcome: "bad"; faults: Fault[] }
);

export interface Terms extends NumberFormat {
  nextNumber: number;
  today: string;
  /** The last day of a term that starts today; null in a lifetime club. */
  termUntil: string | null;
}

interface Reading {
  rows: Row[];
  /** The club's fields that the rows fill. */
  fields: ClubField[];
}

type Choices = Pick<ImportOptions, "emptyDates" | "confirm">;

const bad = (row: Row, ...faults: Fault[]): Step => ({
  row,
  outcome: "bad",
  faults,
});

/** Decides what each row does. Carrying the plan out and planning again gives no change. */
export function planImport(
  { rows, fields }: Reading,
  entries: Entry[],
  terms: Terms,
  { emptyDates = "term", confirm }: Choices,
) {
  const { termUntil } = terms;
  const yesterday = addDays(terms.today, -1);
  const ends = new Map([
    ["term", termUntil],
    ["expired", yesterday],
    ["lifetime", null],
  ]);
  const chosenEnd = ends.has(emptyDates) ? ends.get(emptyDates) : emptyDates;

  function addition(row: Row): Step {
    const { values, answers } = row;
    const { memberNo = null, name } = values;
    if (!name)
      return bad(row, { code: "rowNoName", params: {}, field: "name" });
    const status = statusFor(row.meaning);
    let end = statedEnd(row, yesterday);
    if (end === undefined && row.exported) end = null;
    // With no date, a former member would come back for life.
    if (end === undefined && isFormer(status)) end = termUntil && yesterday;
    const details = {
      ...mapDetails(TEXT_DETAIL_KEYS, (key) => values[key] ?? null),
      memberNo,
      name,
      status,
      validUntil: (end === undefined ? chosenEnd : end) ?? null,
      answers,
    };
    return { row, outcome: "added", details, emptyDate: end === undefined };
  }

  function update(row: Row, match: Match): Step {
    const { entry } = match;
    const lock = statusLock(entry);
    const agrees = row.meaning
      ? statusFor(row.meaning) === entry.status
      : !isFormer(entry.status);
    const note = agrees ? undefined : (lock ?? "formerMember");
    if (lock === "formerMember" && entry.status !== "suspended")
      return { row, outcome: "ignored", entry, reason: note ?? "unchanged" };

    const changes = changesOf(row, match, yesterday, termUntil);
    const ticked = confirm && isTicked(confirm, row.id);
    const applied = changes.filter(({ needsTick }) => ticked || !needsTick);
    const values = valuesAfter(entry, applied);
    const reason =
      applied.length < changes.length
        ? "notConfirmed"
        : values.status
          ? undefined
          : note;
    return applied.length > 0
      ? { row, outcome: "updated", entry, changes, values, reason }
      : {
          row,
          outcome: "ignored",
          entry,
          changes,
          reason: reason ?? "unchanged",
        };
  }

  const members = rows.filter(({ meaning }) => meaning !== "skip");
  const repeats = mergeRepeats(members, fields, twinNumbers(entries));
  // Bad rows are matched too, so that a relative's row is not taken for their entry.
  const matches = matchRows(
    members.filter((row) => !repeats.has(row)),
    entries,
  );

  function decide(row: Row): Step {
    const { memberNo, email, phone } = row.values;
    if (row.meaning === "skip")
      return { row, outcome: "ignored", reason: "noMember" };
    if (row.faults.length > 0) return bad(row, ...row.faults);
    if (!memberNo && !email && !phone)
      return bad(row, { code: "rowNoKey", params: {} });
    const repeat = repeats.get(row);
    if (repeat) return { row, outcome: "ignored", ...repeat };
    const match = matches.get(row);
    if (match?.takenBy)
      return bad(row, {
        code: "rowRepeats",
        params: { row: placeOf(match.takenBy, row) },
      });
    return match ? update(row, match) : addition(row);
  }

  const steps = refuseHeldNumbers(rows.map(decide), entries);
  return { steps, ...giveNumbers(steps, entries, terms) };
}

export type Plan = ReturnType<typeof planImport>;
