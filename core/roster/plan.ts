import {
  formatMemberNo,
  MAX_NEXT_NUMBER,
  numberKey,
  type NumberFormat,
} from "@/core/communities/numbers";
import { isShorter } from "@/core/communities/status";
import { ROSTER_FIELDS, type RosterField } from "./fields";
import {
  matchRows,
  phoneAndName,
  withoutZeros,
  type Details,
  type Entry,
  type Roster,
} from "./match";
import type { IgnoreReason } from "./routes";
import type { Fault, Row, RowValues } from "./rows";
import { tidyText } from "./text";

export type Step = { row: Row } & (
  | { outcome: "added"; details: Details }
  | {
      outcome: "updated";
      entry: Entry;
      details: Details;
      changed: RosterField[];
      reason?: "notShortened";
    }
  | { outcome: "ignored"; entry?: Entry; reason: IgnoreReason }
  | { outcome: "bad"; faults: Fault[] }
);

export interface Terms extends NumberFormat {
  nextNumber: number;
  /** For new members, where the file has no validity column. */
  defaultValidity: string | null;
}

export interface Plan {
  steps: Step[];
  nextNumber: number;
}

const bad = (row: Row, ...faults: Fault[]): Step => ({
  row,
  outcome: "bad",
  faults,
});

function addition(row: Row, terms: Terms): Step {
  const { memberNo, name, email, phone, plate, validUntil } = row.values;
  if (!name) return bad(row, { code: "rowNoName", params: {}, field: "name" });
  return {
    row,
    outcome: "added",
    details: {
      memberNo: memberNo ?? null,
      name,
      email: email ?? null,
      phone: phone ?? null,
      plate: plate ?? null,
      validUntil: validUntil === undefined ? terms.defaultValidity : validUntil,
    },
  };
}

function changes(entry: Entry, values: RowValues, field: RosterField): boolean {
  const [held, given] = [entry[field], values[field]];
  if (given === undefined || given === held) return false;
  if (field === "validUntil") return !isShorter(given, held);
  if (field === "email" && entry.userId !== null) return false;
  if (held === null || given === null) return true;
  return field === "memberNo"
    ? withoutZeros(given) !== withoutZeros(held)
    : given !== tidyText(held);
}

function update(row: Row, entry: Entry): Step {
  if (entry.status !== "active" && entry.status !== "suspended")
    return { row, outcome: "ignored", entry, reason: "formerMember" };
  const { values } = row;
  const reason =
    values.validUntil && isShorter(values.validUntil, entry.validUntil)
      ? "notShortened"
      : undefined;
  const changed = ROSTER_FIELDS.filter((each) => changes(entry, values, each));
  if (changed.length === 0)
    return { row, outcome: "ignored", entry, reason: reason ?? "unchanged" };
  const details = { ...entry };
  for (const field of changed)
    Object.assign(details, { [field]: values[field] });
  return { row, outcome: "updated", entry, details, changed, reason };
}

/** What no two rows may share. */
function identitiesOf({ values }: Row, entry: Entry | undefined): string[] {
  const { memberNo, email } = values;
  const person = phoneAndName(values);
  return [
    entry && `entry ${entry.id}`,
    memberNo && `number ${numberKey(memberNo)}`,
    // What an entry has already may be shared: it was accepted before.
    email && email !== entry?.email && `email ${email}`,
    person && person !== (entry && phoneAndName(entry)) && `person ${person}`,
  ].filter((identity) => typeof identity === "string");
}

/** The figure in a number, by which the community's count goes on. */
function serialOf(memberNo: string, prefix: string): number {
  const key = numberKey(memberNo);
  const rest = key.startsWith(numberKey(prefix))
    ? key.slice(prefix.length)
    : key;
  const serial = Number(/^\D*(\d+)\D*$/.exec(rest)?.[1] ?? -1);
  return serial < MAX_NEXT_NUMBER ? serial : -1;
}

/** Moves the count past the highest imported number, then numbers the new members who have none. */
function giveNumbers(steps: Step[], roster: Roster, terms: Terms): number {
  const written = steps.flatMap((step) =>
    step.outcome === "added" ||
    (step.outcome === "updated" && step.changed.includes("memberNo"))
      ? [step.details]
      : [],
  );
  const taken = new Set(roster.numbers.keys());
  let next = terms.nextNumber;
  // Bad rows count too: their numbers must still be free once they have been mended.
  for (const { row, outcome } of steps) {
    const { memberNo } = row.values;
    if (!memberNo || outcome === "ignored" || taken.has(numberKey(memberNo)))
      continue;
    taken.add(numberKey(memberNo));
    next = Math.max(next, serialOf(memberNo, terms.numberPrefix) + 1);
  }
  for (const details of written)
    while (details.memberNo === null) {
      const candidate = formatMemberNo(terms, next++);
      if (!taken.has(numberKey(candidate))) details.memberNo = candidate;
    }
  return next;
}

/** Decides what each row does. Carrying the plan out and planning again gives no change. */
export function planImport(rows: Row[], roster: Roster, terms: Terms): Plan {
  const matches = matchRows(
    rows.filter(({ faults }) => faults.length === 0),
    roster,
  );
  const firstWith = new Map<string, Row>();

  function decide(row: Row): Step {
    const { memberNo, email, phone } = row.values;
    if (row.faults.length > 0) return bad(row, ...row.faults);
    if (!memberNo && !email && !phone)
      return bad(row, { code: "rowNoKey", params: {} });
    const match = matches.get(row);
    if (match && "code" in match) return bad(row, match);

    const identities = identitiesOf(row, match);
    const earlier = identities.map((each) => firstWith.get(each)).find(Boolean);
    if (earlier)
      return ROSTER_FIELDS.every((f) => earlier.values[f] === row.values[f])
        ? { row, outcome: "ignored", reason: "repeated" }
        : bad(row, { code: "rowRepeats", params: { row: earlier.number } });

    const step = match ? update(row, match) : addition(row, terms);
    if (step.outcome !== "bad")
      for (const identity of identities) firstWith.set(identity, row);
    return step;
  }

  const steps = rows.map(decide);
  return { steps, nextNumber: giveNumbers(steps, roster, terms) };
}
