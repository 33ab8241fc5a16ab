import chardet from "chardet";
import iconv from "iconv-lite";
import { Problem } from "@/core/problems";
import { parseCsv } from "@/core/roster/csv";
import {
  MAX_ROSTER_ROWS,
  MAX_SHEET_ROWS,
  type Sheet,
} from "@/core/roster/fields";
import { readXlsx } from "./workbook";

const ZIP = Buffer.from("PK\x03\x04");
/** A PDF, a picture or an old xls, as against text with a stray control character. */
const BINARY = /^%PDF|^(?:[^\0-\b]{0,200}[\0-\b]){4}/;
/** What spreadsheets in Indonesia save. Left free, the library takes some name lists for Baltic. */
const ENCODINGS = /^(UTF-|windows-1252$|ISO-8859-1$)/;

const SAMPLE_BYTES = 32_768;

/** Encodings differ only past ASCII, and judging a whole file took a third of the time to read it. */
function aroundFirstAccent(bytes: Buffer): Buffer {
  const at = bytes.findIndex((byte) => byte > 0x7f);
  return bytes.subarray(Math.max(0, at - SAMPLE_BYTES), at + SAMPLE_BYTES);
}

function readCsv(bytes: Buffer): Sheet {
  const likeliest = chardet
    .analyse(aroundFirstAccent(bytes))
    .find(({ name }) => ENCODINGS.test(name));
  const text = iconv.decode(bytes, likeliest?.name ?? "windows-1252");
  if (BINARY.test(text)) throw new Problem("rosterUnreadable");
  const sheet = parseCsv(text);
  if (sheet.grid.length > MAX_SHEET_ROWS)
    throw new Problem("rosterTooManyRows", { max: MAX_ROSTER_ROWS });
  return sheet;
}

/** Goes by the content, since files that came through a chat app often have the wrong name. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  return ZIP.equals(bytes.subarray(0, ZIP.length))
    ? readXlsx(bytes)
    : [readCsv(bytes)];
}
