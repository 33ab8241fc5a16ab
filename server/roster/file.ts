import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { Problem } from "@/core/problems";
import { parseCsv } from "@/core/roster/csv";
import {
  MAX_ROSTER_ROWS,
  MAX_SHEET_ROWS,
  type Sheet,
} from "@/core/roster/fields";
import { readXlsx } from "./workbook";

const ZIP = Buffer.from("PK\x03\x04");
/** What spreadsheets in Indonesia save. */
const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];

function readCsv(bytes: Buffer): Sheet {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    // The only accent may be in the last row.
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  if (!encoding) throw new Problem("rosterUnreadable");
  const sheet = parseCsv(iconv.decode(bytes, encoding));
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
