import { Problem } from "@/core/problems";
import { MAX_ROSTER_COLUMNS, MAX_ROSTER_ROWS } from "./fields";

/** A row that holds something, as tidy text. */
export interface Line {
  /** As the spreadsheet counts. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  hidden?: boolean;
  /** Set where cells were cut off, which matters only if the sheet is imported. */
  tooWide?: boolean;
  lines: Line[];
}

export const countFilled = (cells: (string | null)[]): number =>
  cells.filter(Boolean).length;

/** Titles, headings and totals do not count towards the limit of rows, up to this many. */
const MAX_OTHER_LINES = 1000;

export function requireRowLimit(count: number, spare = MAX_OTHER_LINES): void {
  if (count > MAX_ROSTER_ROWS + spare)
    throw new Problem("rosterTooManyRows", { max: MAX_ROSTER_ROWS });
}

export const tooManyColumns = () =>
  new Problem("rosterTooManyColumns", { max: MAX_ROSTER_COLUMNS });
