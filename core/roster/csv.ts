import Papa from "papaparse";
import { Problem } from "@/core/problems";
import { MAX_ROSTER_COLUMNS } from "./fields";
import { findHeader, HEADER_SEARCH_ROWS } from "./header";
import { countFilled, requireRowLimit, type Sheet } from "./sheet";
import { tidyCell } from "./text";

const SEPARATORS = [",", ";", "\t", "|"];

function parse(text: string, delimiter: string, preview = 0) {
  const sheet: Sheet = { name: null, lines: [] };
  let number = 0;
  let badQuoteRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview,
    step({ data, errors }) {
      number++;
      if (errors.length > 0) badQuoteRow ??= number;
      const cells = data.slice(0, MAX_ROSTER_COLUMNS).map(tidyCell);
      sheet.tooWide ||= data.some((cell, at) => at >= cells.length && cell);
      if (cells.some(Boolean))
        requireRowLimit(sheet.lines.push({ number, cells }));
    },
  });
  return { sheet, badQuoteRow };
}

const SAMPLE_LENGTH = 100_000;

/**
 * Takes the separator under which the titles make most sense. Counting separators would be
 * misled by title rows, and by the commas in "Budi Santoso, S.T.".
 */
export function parseCsv(content: string): Sheet {
  const text = content.replace(/\r\n?/g, "\n");
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = SEPARATORS.filter((each) => sample.includes(each))
    .map((separator) => {
      const { lines } = parse(sample, separator, HEADER_SEARCH_ROWS).sheet;
      const known = countFilled(findHeader(lines).guesses);
      const cells = lines.flatMap((line) => line.cells).length;
      return { separator, known, cells };
    })
    .sort((a, b) => b.known - a.known || b.cells - a.cells);
  const separator = best?.separator ?? ",";

  const { sheet, badQuoteRow } = parse(
    // A quote opens a field only as its first character.
    text.replaceAll(`${separator} "`, `${separator}"`),
    separator,
  );
  // An unclosed quote swallows the rows after it.
  if (badQuoteRow) throw new Problem("rosterBadQuote", { row: badQuoteRow });
  return sheet;
}
