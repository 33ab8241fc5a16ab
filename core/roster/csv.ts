import Papa from "papaparse";
import { Problem } from "@/core/problems";
import { bestTable, HEADER_SEARCH_ROWS } from "./columns";
import { MAX_SHEET_ROWS, type Sheet } from "./fields";

const SEPARATORS = [",", ";", "\t", "|"];

const parse = (text: string, delimiter: string, preview: number) =>
  Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });

/**
 * Takes the separator under which the titles make most sense. Counting separators would be
 * misled by title rows, and by the commas in "Budi Santoso, S.T.".
 */
export function parseCsv(content: string): Sheet {
  const text = content.replace(/\r\n?/g, "\n");
  const [best] = SEPARATORS.map((separator) => {
    const grid = parse(text, separator, HEADER_SEARCH_ROWS).data;
    const { known } = bestTable([{ name: null, grid }]);
    return { separator, known, cells: grid.flat().length };
  }).sort((a, b) => b.known - a.known || b.cells - a.cells);
  const separator = best?.separator ?? ",";

  const { data, errors } = parse(
    // A quote opens a field only as its first character.
    text.replaceAll(`${separator} "`, `${separator}"`),
    separator,
    MAX_SHEET_ROWS + 1,
  );
  // An unclosed quote swallows the rows after it.
  const [error] = errors;
  if (error) throw new Problem("rosterBadQuote", { row: (error.row ?? 0) + 1 });
  return { name: null, grid: data };
}
