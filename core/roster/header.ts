import type { RosterField } from "./fields";
import { countFilled, type Line } from "./sheet";
import { oneLine, plainWords } from "./text";
import { ABOUT_SOMETHING_ELSE, guessColumns } from "./titles";

export interface Header {
  /** The one or two lines of titles; none where a file has no titles. */
  lines: Line[];
  titles: string[];
  guesses: (RosterField | null)[];
}

export const HEADER_SEARCH_ROWS = 50;

/** Years are left out, since they are also the titles of columns of dues. */
const DATA = /\S@[^\s@]+\.|\d{3}[ .-]?\d{3}|^(?!20\d\d$)\d+$|^\S+[-/.]\d{3}$/;

const holdsData = (cells: string[]) => cells.some((cell) => DATA.test(cell));

const mentionsName = (cells: string[]) =>
  cells.some((cell) => /nam[ae]/i.test(cell));

function headerOf(line: Line): Header {
  const titles = line.cells.map(oneLine);
  return { lines: [line], titles, guesses: guessColumns(titles) };
}

/** A line of titles further down a sheet, such as those that a printed list repeats. */
export function laterHeader(line: Line): Header | undefined {
  if (!mentionsName(line.cells) || holdsData(line.cells)) return undefined;
  const header = headerOf(line);
  return countFilled(header.guesses) > 1 ? header : undefined;
}

/** Joins a title that spans several columns to each of the titles under it. */
function joinRows(upper: Line, lower: Line, groups: string[]): Header {
  const width = Math.max(upper.cells.length, lower.cells.length);
  const titles = Array.from({ length: width }, (_, at) =>
    oneLine([...new Set([groups[at], lower.cells[at]])].join(" ").trim()),
  );
  const guesses = guessColumns(titles, lower.cells);
  return { lines: [upper, lower], titles, guesses };
}

const areAdjacent = (upper: Line, lower: Line) =>
  lower.number === upper.number + 1;

/** "Masa Berlaku" over "Mulai" and "Sampai", beside titles that take up both rows. */
function withSubtitles(upper?: Line, lower?: Line): Header | undefined {
  if (!upper || !lower || !areAdjacent(upper, lower)) return undefined;
  const spansColumns = lower.cells.some((cell, at) => cell && !upper.cells[at]);
  const spansRows = guessColumns(upper.cells).some(
    (field, at) =>
      field && (lower.cells[at] || upper.cells[at]) === upper.cells[at],
  );
  const hasFigures = lower.cells.some((cell) =>
    /[\d@]/.test(cell.replace(/^20\d\d$/, "")),
  );
  if (!spansColumns || !spansRows || hasFigures) return undefined;
  let group = "";
  const width = Math.max(upper.cells.length, lower.cells.length);
  const groups = Array.from({ length: width }, (_, at) => {
    group = upper.cells[at] || (lower.cells[at] ? group : "");
    return group;
  });
  return joinRows(upper, lower, groups);
}

const MAX_GROUP_WORDS = 3;

/** A full row of titles, with a word such as "SIM" over two of them that changes what they mean. */
function withGroups(upper: Line | undefined, lower: Line): Header | undefined {
  if (!upper || !areAdjacent(upper, lower)) return undefined;
  const groups = lower.cells.map((_, at) => {
    const group = upper.cells[at] || upper.cells[at - 1] || "";
    const words = plainWords(group);
    const matters = ABOUT_SOMETHING_ELSE.test(words) || /berlaku$/.test(words);
    return at > 1 && matters && words.split(" ").length <= MAX_GROUP_WORDS
      ? group
      : "";
  });
  return groups.some(Boolean) ? joinRows(upper, lower, groups) : undefined;
}

/** The titles near the top of a sheet that look most like a roster's. */
export function findHeader(lines: Line[]): Header {
  const top = lines.slice(0, HEADER_SEARCH_ROWS);
  const scores = top.map(({ cells }) => {
    if (holdsData(cells) && !mentionsName(cells)) return 0;
    const known = countFilled(guessColumns(cells));
    // One known word among data, such as a status of "Anggota", makes no header.
    return known > (holdsData(cells) ? 2 : 0) ? known : 0;
  });
  const at = scores.indexOf(Math.max(1, ...scores));
  const best = top[at];
  if (best)
    return (
      withSubtitles(best, top[at + 1]) ??
      withSubtitles(top[at - 1], best) ??
      withGroups(top[at - 1], best) ??
      headerOf(best)
    );

  // Titles that we don't know are still titles, and the admin says what they hold.
  const widest = Math.max(...top.map(({ cells }) => countFilled(cells)));
  const first = top.find(({ cells }) => countFilled(cells) > widest / 2);
  return first && !holdsData(first.cells)
    ? headerOf(first)
    : { lines: [], titles: [], guesses: [] };
}
