import { csvLines, toCsv, type CsvCell } from "@/core/csv";
import { mediaIdOf } from "@/core/media/urls";

/** One file of the zip. Its content is read only when its turn comes. */
export interface ExportFile {
  name: string;
  content: () => AsyncIterable<string | Buffer>;
}

const ROWS_A_PART = 200;

export const picturePath = (url: string) => `pictures/${mediaIdOf(url)}.jpg`;

export const pictures = (...urls: (string | null | undefined)[]): string =>
  urls.flatMap((url) => (url ? picturePath(url) : [])).join(" ");

/** A CSV file. `cells` gives the values that are not a row's own fields; a list makes several lines. */
export function sheet<Row extends object>(
  name: string,
  rows: () => AsyncIterable<Row> | Promise<Row[]>,
  cells: (row: NoInfer<Row>) => object | object[],
  header: string,
): ExportFile {
  const columns = header.split(",");
  return {
    name: `${name}.csv`,
    async *content() {
      yield toCsv([columns]);
      const lines: CsvCell[][] = [];
      for await (const row of await rows()) {
        for (const extra of [cells(row)].flat()) {
          const line = Object.assign({}, row, extra) as Record<string, CsvCell>;
          lines.push(columns.map((column) => line[column] ?? null));
        }
        if (lines.length >= ROWS_A_PART) yield csvLines(lines.splice(0));
      }
      yield csvLines(lines);
    },
  };
}
