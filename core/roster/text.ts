import { MAX_ANSWER } from "@/core/communities/clubFields";
import { unescapeFormula } from "@/core/csv";

const UNTIDY = /[^ -~]|^ | $| {2}/;

/** Text as it was meant, without what word processors and chat apps add. Line breaks stay. */
export const tidyText = (text: string): string =>
  UNTIDY.test(text)
    ? text
        .replace(
          /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g,
          "",
        )
        .normalize("NFC")
        .replace(/[\u2018\u2019]/g, "'")
        .replace(/[\u2010-\u2015]/g, "-")
        .replace(/\s+/g, (space) => (space.includes("\n") ? "\n" : " "))
        .trim()
    : text;

/** Twice what any field can hold, so a cell that is cut here is still refused as too long. */
const MAX_CELL_LENGTH = 2 * MAX_ANSWER;

/** Also takes off the guard that our own export puts on. */
export const tidyCell = (cell: string): string =>
  tidyText(unescapeFormula(cell)).slice(0, MAX_CELL_LENGTH);

export const oneLine = (text: string): string => text.replaceAll("\n", " ");

/** Empty, or the dash that people type to say so. */
export const isBlank = (cell: string): boolean => /^-*$/.test(cell);

const MAX_SHOWN_LENGTH = 80;

/** As much of a cell as a preview or a message shows. */
export const excerpt = (text: string): string =>
  text.length > MAX_SHOWN_LENGTH
    ? `${[...text.slice(0, MAX_SHOWN_LENGTH)].slice(0, -1).join("")}…`
    : text;

/** Lower-case words without accents or punctuation, for comparing titles and names. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize("NFKD")
    .replace(/[\p{M}']/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const plainWords = (text: string): string => wordsOf(text).join(" ");

/** Remembers answers, for columns in which a few values repeat. */
export function cached<Value>(read: (cell: string) => Value) {
  const known = new Map<string, Value>();
  return (cell: string): Value => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell) as Value;
  };
}

/** "Ny. Agus" is the wife of Agus. */
const isRelativeWord = (word: string) =>
  /^(ny|nyonya|ibu|bu|istri|suami|anak|jr|junior)$/.test(word);

/** `alike`: one name is the other, with a title or a family name added. */
export function compareNames(given: string | undefined, held: string) {
  if (given === undefined || given === held) return "same";
  const [a, b] = [wordsOf(given), wordsOf(held)];
  if (a.join("") === b.join("")) return "same";
  if (a.some(isRelativeWord) !== b.some(isRelativeWord)) return "other";
  return a.every((word) => b.includes(word)) ||
    b.every((word) => a.includes(word))
    ? "alike"
    : "other";
}
