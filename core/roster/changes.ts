import { TEXT_DETAIL_KEYS } from "@/core/communities/details";
import { numberKey } from "@/core/communities/numbers";
import { isShorter, type StoredStatus } from "@/core/communities/status";
import type { RosterField } from "./fields";
import type { Details, Entry, Match } from "./match";
import type { Meaning } from "./options";
import type { Row } from "./rows";
import { isFormer } from "./statusWords";
import { tidyText } from "./text";

export type Change = {
  from: string | null;
  to: string | null;
  /** It shortens, renames, ends or restores a membership, or the row may be someone else's. */
  needsTick: boolean;
} & ({ field: RosterField } | { field: "answers"; questionId: string });

export const statusFor = (meaning: Meaning | null | undefined): StoredStatus =>
  !meaning ||
  meaning === "lifetime" ||
  meaning === "expired" ||
  meaning === "skip"
    ? "active"
    : meaning;

/** The end date that a row states, by its date or its status. `held` is the member's present one. */
export function statedEnd(
  { values: { validUntil }, meaning }: Row,
  yesterday: string,
  held?: string | null,
): string | null | undefined {
  if (meaning === "lifetime") return null;
  if (meaning !== "expired") return validUntil;
  const past = [validUntil, held].find((date) => date && date <= yesterday);
  return past ?? yesterday;
}

/** Whether a row ends a membership without saying when, so that the import has to choose the day. */
export const endsUndated = ({ values, meaning }: Row): boolean =>
  values.validUntil === undefined &&
  (meaning === "expired" || isFormer(meaning));

function isNewNumber(given: string, { memberNo, automaticNumber }: Entry) {
  if (!memberNo || automaticNumber) return true;
  // A spreadsheet turns 007 into 7, but never 7 into 007.
  return (
    numberKey(given) !== numberKey(memberNo) || given.length > memberNo.length
  );
}

/** Why an import leaves this entry's status as it is, whatever the row says. */
export function statusLock(entry: Entry): "admin" | "formerMember" | undefined {
  if (entry.role === "admin") return "admin";
  const applying = ["pending", "rejected", "withdrawn"].includes(entry.status);
  return applying || entry.endedInApp ? "formerMember" : undefined;
}

/** What a row would change in its entry. An empty cell changes nothing, nor does one that the member has since replaced. */
export function changesOf(
  row: Row,
  { entry, sure }: Match,
  yesterday: string,
  termUntil: string | null,
): Change[] {
  const changes: Change[] = [];
  const differs = (from: string | null, to: string | null) =>
    to !== from && to !== (from && tidyText(from));
  function change(field: RosterField, to?: string | null, risky = false) {
    const from = entry[field];
    if (to !== undefined && differs(from, to))
      changes.push({ field, from, to, needsTick: risky || !sure });
  }

  const { values, meaning } = row;
  if (values.memberNo && isNewNumber(values.memberNo, entry))
    change("memberNo", values.memberNo);
  change("name", values.name, true);
  if (meaning && !statusLock(entry)) change("status", statusFor(meaning), true);
  const end = statedEnd(row, yesterday, entry.validUntil);
  const shortens = isShorter(end ?? null, entry.validUntil);
  change("validUntil", end, shortens && !entry.automaticDate);
  const endedByImport =
    entry.automaticDate &&
    !statusLock(entry) &&
    !isShorter(yesterday, entry.validUntil);
  if (end === undefined && meaning === "active" && endedByImport)
    change("validUntil", termUntil, true);
  for (const key of TEXT_DETAIL_KEYS)
    // A claimed entry shows the address that its person has proved.
    if (key === "email" ? !entry.userId : values[key] !== entry.listed?.[key])
      change(key, values[key]);

  for (const [questionId, to] of Object.entries(row.answers)) {
    const from = entry.answers[questionId] ?? null;
    if (differs(from, to) && to !== entry.listed?.answers[questionId])
      changes.push({
        field: "answers",
        questionId,
        from,
        to,
        needsTick: !sure,
      });
  }
  return changes;
}

/** The values that these changes set. */
export function valuesAfter(entry: Entry, changes: Change[]): Partial<Details> {
  const values: Partial<Details> = {};
  for (const change of changes)
    if (change.field === "answers") {
      values.answers ??= { ...entry.answers };
      values.answers[change.questionId] = change.to ?? "";
    } else Object.assign(values, { [change.field]: change.to });
  return values;
}
