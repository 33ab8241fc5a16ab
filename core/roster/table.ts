import { Problem } from "@/core/problems";
import { hasKeyColumn, MAX_ROSTER_COLUMNS, type RosterField } from "./fields";
import { findHeader, laterHeader, type Header } from "./header";
import {
  countFilled,
  requireRowLimit,
  tooManyColumns,
  type Line,
  type Sheet,
} from "./sheet";
import { remark } from "./statusWords";
import { plainWords } from "./text";
import { isRowCountTitle } from "./titles";

/** Its cells are in the order of the table's columns. */
export interface TableLine extends Line {
  /** The row's number, after the sheet's position if there are several: `14` or `2:14`. */
  id: string;
  sheet: string | null;
  place: "aboveTitles" | "titles" | "belowTitles";
  /** In a CSV file, more cells than titles mean that a value was split. */
  extraCells: boolean;
}

/** One or more sheets as one list of rows. Columns with the same title are one column. */
export interface Table {
  columns: { title: string; guess: RosterField | null }[];
  lines: TableLine[];
}

/** The sheets that are named, or else the one whose titles look most like a roster's. */
export function chooseSheets(sheets: Sheet[], names: string[] | undefined) {
  const missing = names?.find((name) => sheets.every((s) => s.name !== name));
  if (missing) throw new Problem("rosterNoSuchSheet", { sheet: missing });

  const ranked = sheets
    .map((sheet) => {
      const { guesses } = findHeader(sheet.lines);
      const isRoster =
        !sheet.hidden && hasKeyColumn(guesses) && guesses.includes("name");
      const isCurrent = isRoster && !remark(sheet.name ?? "");
      return { sheet, isRoster, isCurrent, known: countFilled(guesses) };
    })
    .sort(
      (a, b) =>
        Number(b.isRoster) - Number(a.isRoster) ||
        Number(b.isCurrent) - Number(a.isCurrent) ||
        b.known - a.known ||
        Math.sign(b.sheet.lines.length) - Math.sign(a.sheet.lines.length),
    );
  const chosen = sheets.filter((sheet) =>
    names ? names.includes(sheet.name ?? "") : sheet === ranked[0]?.sheet,
  );
  const otherRosters = ranked.flatMap(({ sheet, isRoster }) =>
    isRoster && !chosen.includes(sheet) ? (sheet.name ?? []) : [],
  );
  return { chosen, otherRosters };
}

/** Whether a later line of titles starts a list whose columns are in another order. */
const movesColumns = (later: Header, { guesses }: Header) =>
  later.guesses.some(
    (guess, at) => guess && guesses[at] && guess !== guesses[at],
  );

/** Whether the titles of the number and the name both come twice, as on a list printed in two halves. */
function isSideBySide({ titles, guesses }: Header): boolean {
  const repeats = (title?: string) =>
    !!title && titles.indexOf(title) !== titles.lastIndexOf(title);
  return (
    repeats(titles[guesses.indexOf("name")]) &&
    repeats(titles[guesses.indexOf("memberNo")] ?? titles.find(isRowCountTitle))
  );
}

export function readTable(sheets: Sheet[]): Table {
  const table: Table = { columns: [], lines: [] };
  const positions = new Map<string, number>();

  /** Where each of a sheet's columns is in the table. */
  function place({ titles, guesses }: Header, width: number): number[] {
    const seen: string[] = [];
    return Array.from({ length: width }, (_, at) => {
      const [title, guess] = [titles[at] ?? "", guesses[at] ?? null];
      const words = guess ?? (plainWords(title) || `#${at}`);
      const key = `${words} ${seen.filter((each) => each === words).length}`;
      seen.push(words);
      const position =
        positions.get(key) ?? table.columns.push({ title, guess }) - 1;
      if (position >= MAX_ROSTER_COLUMNS) throw tooManyColumns();
      positions.set(key, position);
      return position;
    });
  }

  for (const [index, { name, lines, tooWide }] of sheets.entries()) {
    if (tooWide) throw tooManyColumns();
    const first = findHeader(lines);
    if (isSideBySide(first)) throw new Problem("rosterSideBySide");
    const top = first.lines[0]?.number ?? 0;
    const width = lines.reduce((w, { cells }) => Math.max(w, cells.length), 0);
    let header = first;
    let order = place(header, width);
    for (const line of lines) {
      if (first.lines.includes(line)) continue;
      const { number } = line;
      const later = number > top ? laterHeader(line) : undefined;
      if (later && movesColumns(later, header)) {
        header = later;
        order = place(header, width);
      }
      const inOrder = order.every((position, at) => position === at);
      const count = table.lines.push({
        id: sheets.length > 1 ? `${index + 1}:${number}` : String(number),
        number,
        sheet: name,
        cells: inOrder
          ? line.cells
          : table.columns.map((_, at) => line.cells[order.indexOf(at)] ?? ""),
        place: later ? "titles" : number < top ? "aboveTitles" : "belowTitles",
        extraCells:
          name === null &&
          top > 0 &&
          line.cells.slice(header.titles.length).some(Boolean),
      });
      requireRowLimit(count);
    }
  }
  return table;
}
