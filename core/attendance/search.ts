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

/** Adds a member to a list in order of name, which keeps only as many as can be shown. */
function keepFirst(list: RosterMember[], member: RosterMember) {
  const last = list[MAX_RESULTS - 1];
  if (last && byName(member, last) > 0) return;
  const at = list.findIndex((other) => byName(member, other) < 0);
  list.splice(at < 0 ? list.length : at, 0, member);
  list.splice(MAX_RESULTS);
}

function hasWords(search: string, words: string[]) {
  for (const word of words) {
    const at = search.indexOf(word);
    if (at < 0 || at >= search.indexOf("|")) return false;
  }
  return true;
}

/** All members' texts in one string, which is far quicker to search than each in turn. */
export function indexForSearch(members: RosterMember[]) {
  const lines = members.map(({ search }) => search);
  let end = 0;
  return {
    members,
    text: lines.join("\n"),
    lineEnds: lines.map((line) => (end += line.length + 1)),
  };
}
export type SearchIndex = ReturnType<typeof indexForSearch>;

function membersWith({ members, text, lineEnds }: SearchIndex, word: string) {
  let at = text.indexOf(word);
  if (at < 0) return [];
  return members.filter((_, line) => {
    const end = lineEnds[line] ?? 0;
    if (at < 0 || at >= end) return false;
    at = text.indexOf(word, end);
    return true;
  });
}

/** The best matches: the holder of that very number, then names that start so, then the rest. */
export function searchRoster(
  index: SearchIndex,
  query: string,
): RosterMember[] {
  const folded = fold(query);
  const words = folded.split(" ").sort((a, b) => b.length - a.length);
  if (!words[0]) return [];
  const exact = membersWith(index, `|${numberKey(query)}|`).sort(byName);
  const starting: RosterMember[] = [];
  const others: RosterMember[] = [];
  for (const member of membersWith(index, words[0])) {
    if (hasWords(member.search, words))
      keepFirst(member.search.startsWith(folded) ? starting : others, member);
  }
  return [...new Set([...exact, ...starting, ...others])].slice(0, MAX_RESULTS);
}
