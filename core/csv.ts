import Papa from "papaparse";

/** What a spreadsheet would run as a formula, with any apostrophes that guard against it. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Numbers stay figures, negative ones too. Null is an empty cell. */
export type CsvCell = string | number | null;

/** Rows with their line ends, for a file that is written in parts. No text in them can run as a formula. */
export const csvLines = (rows: CsvCell[][]): string =>
  rows.length === 0
    ? ""
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** A whole file, or the start of one. The mark makes a spreadsheet open it as UTF-8. */
export const toCsv = (rows: CsvCell[][]): string =>
  Papa.BYTE_ORDER_MARK + csvLines(rows);

/** Takes off the apostrophe that `csvLines` puts before a formula. */
export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
