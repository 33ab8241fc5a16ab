import { strToU8, Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbook, { type CellValue } from "read-excel-file/universal";
import { MEGABYTE } from "@/core/media/limits";
import { isProblem, Problem } from "@/core/problems";
import {
  MAX_ROSTER_ROWS,
  MAX_SHEET_ROWS,
  MAX_UNPACKED_MB,
  type Sheet,
} from "@/core/roster/fields";

/** Deflate packs at most about 1,000 to 1, so one step can't overshoot the limit by much. */
const STEP_BYTES = 8192;
const MAX_CELLS = 5_000_000;

/** Counts the bytes as they come, since the sizes that an archive declares may be false. */
function unpackXml(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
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
      if (last) parts.set(file.name, Buffer.concat(chunks).toString());
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES)
    archive.push(
      bytes.subarray(at, at + STEP_BYTES),
      at + STEP_BYTES >= bytes.length,
    );
  return parts;
}

const ADDRESS = /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*(["'])([^<>]*?)\1/g;

/** The reader fills the whole rectangle, so one far-off cell in a tiny file would take all memory. */
function refuseSprawl(parts: Iterable<string>): void {
  let cells = 0;
  for (const xml of parts) {
    if (!xml.includes("sheetData")) continue;
    let rows = 0;
    let columns = 0;
    for (const [, , address = ""] of xml.matchAll(ADDRESS)) {
      const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (letters === undefined) throw new Problem("rosterUnreadable");
      rows = Math.max(rows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, c) => sum * 26 + c.charCodeAt(0) - 64, 0),
      );
    }
    cells += rows * Math.max(columns, 1);
    if (rows > MAX_SHEET_ROWS || cells > MAX_CELLS)
      throw new Problem("rosterTooManyRows", { max: MAX_ROSTER_ROWS });
  }
}

/** By cell style, how a number format such as `000` or `"VOC-"0000` shows a whole number. */
function paddedFormats(styles: string) {
  const formats = new Map<string, { prefix: string; digits: number }>();
  const idOf = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1] ?? "";
  for (const [tag] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    const [, prefix = "", zeros] =
      /formatCode="(?:&quot;([\w ./-]+)&quot;)?(0{2,20})"/.exec(tag) ?? [];
    if (zeros) formats.set(idOf(tag), { prefix, digits: zeros.length });
  }
  const cellStyles = styles.slice(styles.indexOf("<cellXfs"));
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) =>
    formats.get(idOf(tag)),
  );
}

/**
 * Turns into text the cells that the reader would otherwise change: it reads `#N/A` as empty,
 * which would mean a lifetime membership, and a 7 that is shown as 007 as 7.
 */
function asShown(xml: string, formats: ReturnType<typeof paddedFormats>) {
  const withErrors = xml.replaceAll(' t="e"', ' t="str"');
  if (!formats.some(Boolean)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?>(?:<f\b[^<>]*>(?:[^<]*<\/f>)?)?<v>(\d+)(?:\.0)?<\/v>/g,
    (cell, address: string, style: string, value: string) => {
      const format = formats[Number(style)];
      return format
        ? `<c ${address} t="str"><v>${format.prefix}${value.padStart(format.digits, "0")}</v>`
        : cell;
    },
  );
}

const cellText = (cell: CellValue | null) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackXml(bytes);
    refuseSprawl(parts.values());
    const formats = paddedFormats(parts.get("xl/styles.xml") ?? "");
    const files = [...parts].map(
      ([name, xml]) => [name, strToU8(asShown(xml, formats))] as const,
    );
    const sheets = await readWorkbook(
      zipSync(Object.fromEntries(files), { level: 0 }),
    );
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((row) => row.map(cellText)),
    }));
  } catch (cause) {
    throw isProblem(cause)
      ? cause
      : new Problem("rosterUnreadable", {}, { cause });
  }
}
