import {
  formatMemberNo,
  MAX_NEXT_NUMBER,
  numberKey,
  serialOf,
} from "@/core/communities/numbers";
import { indexBy, keyOfNumber, type Entry } from "./match";
import type { Step, Terms } from "./plan";
import { isFormer } from "./statusWords";

/** The keys of numbers that two entries have, such as 7 and 007. */
export function twinNumbers(entries: Entry[]): Set<string> {
  const seen = new Set<string>();
  const twins = new Set<string>();
  for (const key of entries.flatMap((entry) => keyOfNumber(entry) ?? []))
    (seen.has(key) ? twins : seen).add(key);
  return twins;
}

/** The key of the number that a step gives to someone who did not have it. */
export function wantedNumber(step: Step): string | undefined {
  if (step.outcome === "added") return keyOfNumber(step.details);
  if (step.outcome !== "updated") return undefined;
  const key = keyOfNumber(step.values);
  return key === keyOfNumber(step.entry) ? undefined : key;
}

/** The same whether or not the row is ticked, so that a tick never makes a bad row. */
function askedNumber(step: Step): string | undefined {
  if (!("entry" in step) || !step.entry) return wantedNumber(step);
  const change = step.changes?.find(({ field }) => field === "memberNo");
  const key = keyOfNumber({ memberNo: change?.to });
  return key === keyOfNumber(step.entry) ? undefined : key;
}

/** The entry that a step moves off its number. One that needs a tick might stay, so it does not count. */
const renumbered = (step: Step) =>
  step.outcome === "updated" &&
  wantedNumber(step) &&
  step.changes.some(
    ({ field, needsTick }) => field === "memberNo" && !needsTick,
  )
    ? step.entry
    : undefined;

/** Makes bad rows of those that ask for a number which someone else keeps. */
export function refuseHeldNumbers(steps: Step[], entries: Entry[]): Step[] {
  const wanting = indexBy(steps, (step) => [askedNumber(step)]);
  const moving = new Set(steps.map(renumbered));
  const staying = entries.filter(
    (entry) => !entry.automaticNumber && !moving.has(entry),
  );
  const refused = new Map<Step, Entry>();
  // The list grows: a member whose own row is refused keeps their number after all.
  for (const holder of staying)
    for (const step of wanting(keyOfNumber(holder))) {
      const stays = !refused.has(step) && renumbered(step);
      if (stays && !stays.automaticNumber) staying.push(stays);
      refused.set(step, holder);
    }
  return steps.map((step) => {
    const holder = refused.get(step);
    if (!holder) return step;
    const params = { memberNo: holder.memberNo ?? "", name: holder.name };
    return {
      row: step.row,
      outcome: "bad",
      faults: [{ code: "rowNumberTaken", params, field: "memberNo" }],
    };
  });
}

/** The figure in a number, by which the community's count goes on. */
function figureOf(memberNo: string, terms: Terms): number {
  const figure =
    serialOf(terms, memberNo) ??
    Number(/^\D*(\d+)\D*$/.exec(memberNo)?.[1] ?? -1);
  return figure < MAX_NEXT_NUMBER ? figure : -1;
}

/**
 * Moves the count past the highest imported number, then numbers the members who have none. A
 * founder whose automatic number the file gives to someone else is `displaced` to the next.
 */
export function giveNumbers(steps: Step[], entries: Entry[], terms: Terms) {
  const taken = new Set(entries.map(keyOfNumber));
  let { nextNumber } = terms;
  // Bad rows count too: their numbers must still be free once they have been mended.
  for (const { row } of steps) {
    const { memberNo } = row.values;
    if (!memberNo || taken.has(numberKey(memberNo))) continue;
    taken.add(numberKey(memberNo));
    nextNumber = Math.max(nextNumber, figureOf(memberNo, terms) + 1);
  }
  function next(): string {
    for (;;) {
      const candidate = formatMemberNo(terms, nextNumber++);
      if (!taken.has(numberKey(candidate))) return candidate;
    }
  }

  const wanted = new Set(steps.map(wantedNumber));
  const moved = new Set<Entry>();
  for (const step of steps)
    if (step.outcome === "added") {
      if (!isFormer(step.details.status)) step.details.memberNo ??= next();
    } else if (step.outcome === "updated") {
      const { entry, values } = step;
      if (wantedNumber(step)) moved.add(entry);
      if (!entry.memberNo && values.status && !isFormer(values.status))
        values.memberNo ??= next();
    }
  const displaced = entries
    .filter((entry) => entry.automaticNumber && !moved.has(entry))
    .filter((entry) => entry.memberNo && wanted.has(keyOfNumber(entry)))
    .map((entry) => ({ entry, memberNo: next() }));
  return { nextNumber, displaced };
}
