import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { Problem } from "@/core/problems";
import { parseCsv } from "@/core/roster/csv";
import type { Sheet } from "@/core/roster/sheet";

/** What spreadsheets in Indonesia save. */
const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];

export function readCsv(bytes: Buffer): Sheet {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    // The only accent may be in the last row.
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  if (!encoding) throw new Problem("rosterUnreadable");
  return parseCsv(iconv.decode(bytes, encoding));
}
