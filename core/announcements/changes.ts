import { isOver } from "./activities";
import type { Announcement, Previous } from "./schemas";

/** What members plan their day by. */
export type Schedule = Pick<
  Announcement,
  "eventAt" | "endsAt" | "place" | "cancelled"
>;

/** In a shorter word, one letter makes another place: Gate A, Blok M. */
const LONG_WORD = /^\p{L}{5,}$/u;

const wordsOf = (place: string): string[] =>
  place.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** One letter added, dropped or replaced, or two swapped. */
function isOneSlipApart(one: string, other: string): boolean {
  const at = [...one, ""].findIndex((letter, index) => letter !== other[index]);
  const [a, b] = [one.slice(at), other.slice(at)];
  return (
    a.slice(1) === b ||
    a === b.slice(1) ||
    a.slice(1) === b.slice(1) ||
    a === b.charAt(1) + b.charAt(0) + b.slice(2)
  );
}

/** Whether two spellings seem to name one place. An admin can overrule it either way. */
export function isSamePlace(one: string | null, other: string | null): boolean {
  const [before, after] = [wordsOf(one ?? ""), wordsOf(other ?? "")];
  if (before.length !== after.length) return false;
  const changed = before
    .map((word, index) => [word, after[index] ?? ""] as const)
    .filter(([old, now]) => old !== now);
  return changed.every(
    (pair) =>
      pair.every((word) => LONG_WORD.test(word)) && isOneSlipApart(...pair),
  );
}

/** The earlier values of whatever differs, or undefined if members need not hear of it. */
export function changeBetween(
  before: Schedule,
  after: Schedule,
  now: number,
): Previous | undefined {
  if (before.cancelled && after.cancelled) return undefined;
  if (isOver(before, now) && isOver(after, now)) return undefined;
  const { eventAt, endsAt, place, cancelled } = before;
  const moved = eventAt !== after.eventAt || endsAt !== after.endsAt;
  const previous = {
    ...(moved && { time: { eventAt, endsAt } }),
    ...(place !== after.place && { place }),
    ...(cancelled !== after.cancelled && { cancelled }),
  };
  return Object.keys(previous).length > 0 ? previous : undefined;
}
