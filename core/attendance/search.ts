import { numberKey } from "../communities/numbers";
import { fold } from "../communities/search";
import type { RosterMember } from "./schemas";

const MAX_RESULTS = 30;

const withoutSpaces = (text: string | null) =>
  fold(text ?? "").replaceAll(" ", "");

/**
 * What a gate finds a member by. The server makes it, since folding thousands of names would hold up a phone.
 * It holds the number twice more between bars, whole and by its last digits, for exact matches.
 */
export function searchTextOf({
  name,
  memberNo,
  plate,
}: Pick<RosterMember, "name" | "memberNo" | "plate">): string {
  const number = memberNo ?? "";
  const exact = [number, /\d+$/.exec(number)?.[0] ?? ""].map(numberKey);
  return `${fold(name)} ${withoutSpaces(number)} ${fold(plate ?? "")}|${exact.join("|")}|`;
}

export const byName = (a: RosterMember, b: RosterMember): number =>
  a.search < b.search ? -1 : 1;

/** The best matches: the holder of that very number, then names that start so, then the rest. */
export function searchRoster(
  members: RosterMember[],
  query: string,
): RosterMember[] {
  const folded = fold(query);
  if (!folded) return [];
  const words = folded.split(" ");
  const exact = `|${numberKey(query)}|`;
  const ranks: [RosterMember[], RosterMember[], RosterMember[]] = [[], [], []];
  for (const member of members) {
    const { search } = member;
    const has = (word: string) => {
      const at = search.indexOf(word);
      return at >= 0 && at < search.indexOf("|");
    };
    if (search.includes(exact)) ranks[0].push(member);
    else if (words.every(has))
      ranks[search.startsWith(folded) ? 1 : 2].push(member);
  }
  const results: RosterMember[] = [];
  for (const rank of ranks) {
    if (results.length === MAX_RESULTS) break;
    rank.sort(byName);
    results.push(...rank.slice(0, MAX_RESULTS - results.length));
  }
  return results;
}
