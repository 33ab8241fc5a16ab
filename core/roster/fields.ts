export const ROSTER_FIELDS = [
  "memberNo",
  "name",
  "email",
  "phone",
  "plate",
  "validUntil",
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

/** What each column of a file holds, in order. Null is a column that is not read. */
export type ColumnMap = (RosterField | null)[];

/** A sheet's cells as text. Empty rows are kept, so that an index gives the row's number. */
export type Grid = string[][];

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  grid: Grid;
}

export const MAX_ROSTER_MB = 5;

export const MAX_UNPACKED_MB = 40;
export const MAX_ROSTER_ROWS = 25_000;
export const MAX_ROSTER_COLUMNS = 100;
/** Counts empty rows too: a spreadsheet saves those that merely have a border. */
export const MAX_SHEET_ROWS = 4 * MAX_ROSTER_ROWS;

/** Whether rows can be told apart by what the columns hold. */
export const hasKeyColumn = (columns: ColumnMap): boolean =>
  columns.some(
    (each) => each === "memberNo" || each === "email" || each === "phone",
  );
