import type { Sheet } from "@/core/roster/sheet";

const ZIP = "504b0304";
const OLD_EXCEL = "d0cf11e0";

/**
 * Goes by the content, since files that came through a chat app often have the wrong name. Each
 * reader is large, so only the one that is needed is loaded.
 */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString("hex", 0, 4);
  if (signature !== ZIP && signature !== OLD_EXCEL)
    return [(await import("./textFile")).readCsv(bytes)];
  return (await import("./workbook")).readWorkbook(bytes, signature === ZIP);
}
