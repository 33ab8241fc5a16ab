import { read, SSF, utils, type CellObject, type WorkSheet } from "@e965/xlsx";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { addDays } from "@/core/dates";
import { MEGABYTE } from "@/core/media/limits";
import { isProblem, Problem } from "@/core/problems";
import { MAX_ROSTER_COLUMNS, MAX_UNPACKED_MB } from "@/core/roster/fields";
import { requireRowLimit, type Sheet } from "@/core/roster/sheet";
import { cached, tidyCell } from "@/core/roster/text";

/** Deflate packs at most about 1,000 to 1, so one step can't overshoot the limit by much. */
const STEP_BYTES = 8192;

/**
 * The archive without its pictures, and uncompressed. The reader would unpack any size, outside the
 * heap and its limit. Bytes are counted as they come, since the declared sizes may be false.
 */
function unpackWithinLimit(bytes: Buffer): Buffer {
  const parts: Record<string, Uint8Array> = {};
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, last) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_MB * MEGABYTE)
        throw new Problem("rosterWorkbookTooLarge", { max: MAX_UNPACKED_MB });
      chunks.push(chunk);
      if (last) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES)
    archive.push(
      bytes.subarray(at, at + STEP_BYTES),
      at + STEP_BYTES >= bytes.length,
    );
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  return Buffer.from(buffer, byteOffset, length);
}

/** The library declares its number formats without types. */
const formats = SSF as {
  is_date: (format: string) => boolean;
};

function kindOfFormat(format: string) {
  const codes = format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, "");
  // These show a long phone number as 6.28E+12.
  if (/^(General|@)$|E\+/i.test(codes)) return "plain";
  if (!formats.is_date(format)) return "shown";
  return /d/i.test(codes) ? "day" : /y/i.test(codes) ? "month" : "shown";
}

/** A year that was typed into a column of dates is no day of 1905. */
const isYearOrZero = (value: number) =>
  value < 1 || (value > 1900 && value < 2100);

/** Reads cells as they are shown, except that dates get one form whatever their format. */
function cellReader(from1904: boolean) {
  const kindOf = cached(kindOfFormat);
  const dateOf = cached((days) =>
    addDays(from1904 ? "1904-01-01" : "1899-12-30", parseInt(days, 10)),
  );
  return (cell: CellObject | undefined): string => {
    if (cell?.t === "e") return utils.format_cell(cell) || "#VALUE!";
    const { v: value = "", z: format = "General" } = cell ?? {};
    if (typeof value !== "number") return tidyCell(String(value));
    const kind = kindOf(String(format));
    if (kind === "shown")
      return tidyCell(utils.format_cell({ t: "n", v: value, z: format }));
    if (kind === "plain" || isYearOrZero(value)) return String(value);
    // "Des-27" is kept as 1 December, but means the whole month.
    return dateOf(String(value)).slice(0, kind === "month" ? 7 : undefined);
  };
}

type Cells = (CellObject | undefined)[];

/** A cell that is merged over several rows holds for each of them. */
function fillMergedRows(rows: Map<number, Cells>, sheet: WorkSheet): void {
  let filled = 0;
  for (const { s: start, e: end } of sheet["!merges"] ?? []) {
    const cell = rows.get(start.r)?.[start.c];
    const last = Math.min(end.r, start.r + rows.size);
    for (let at = start.r + 1; cell && at <= last; at++) {
      // Only ranges that overlap, which no spreadsheet writes, can cover more.
      if (++filled > rows.size * MAX_ROSTER_COLUMNS)
        throw new Problem("rosterUnreadable");
      const row = rows.get(at);
      if (row) row[start.c] = cell;
    }
  }
}

function readSheet(
  sheet: WorkSheet | undefined,
  textOf: ReturnType<typeof cellReader>,
): Omit<Sheet, "name"> {
  if (!sheet || sheet["!type"] === "chart") return { lines: [] };
  // The list is sparse, so a far-off cell costs no more than a near one.
  const rows = new Map(
    Object.entries<Cells>(sheet["!data"] ?? {}).map(([at, cells]) => [
      Number(at),
      cells,
    ]),
  );
  fillMergedRows(rows, sheet);
  const read: Omit<Sheet, "name"> = { lines: [] };
  for (const [at, row] of rows) {
    const cells = Array.from(row.slice(0, MAX_ROSTER_COLUMNS), textOf);
    read.tooWide ||= row.length > MAX_ROSTER_COLUMNS;
    if (cells.some(Boolean))
      requireRowLimit(read.lines.push({ number: at + 1, cells }));
  }
  return read;
}

export function readWorkbook(bytes: Buffer, zipped: boolean): Sheet[] {
  try {
    const { SheetNames, Sheets, Workbook } = read(
      zipped ? unpackWithinLimit(bytes) : bytes,
      {
        dense: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        cellFormula: false,
      },
    );
    const textOf = cellReader(!!Workbook?.WBProps?.date1904);
    return SheetNames.map((name, at) => ({
      name,
      hidden: !!Workbook?.Sheets?.[at]?.Hidden,
      ...readSheet(Sheets[name], textOf),
    }));
  } catch (cause) {
    throw isProblem(cause)
      ? cause
      : new Problem("rosterUnreadable", {}, { cause });
  }
}
