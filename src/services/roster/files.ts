import { localDate } from "@/core/dates";
import { MEGABYTE } from "@/core/media/limits";
import { MAX_ROSTER_MB } from "@/core/roster/fields";
import { exportRoster } from "@/core/roster/routes";
import { routeUrl } from "@/core/route";
import { currentLanguage } from "@/src/i18n";
import { pickDocument } from "@/src/platform/pickDocument";
import { shareFile } from "@/src/platform/share";
import { currentSession } from "@/store/currentSession";
import { download } from "../api/download";

export const pickRoster = () =>
  pickDocument({
    // Android and Windows give a CSV file any of the first four.
    types: [
      "text/csv",
      "text/comma-separated-values",
      "application/csv",
      "application/vnd.ms-excel",
      "text/tab-separated-values",
      "text/plain",
      "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
      "application/vnd.oasis.opendocument.spreadsheet",
    ],
    maxBytes: MAX_ROSTER_MB * MEGABYTE,
  });

export const shareCsv = (
  title: string,
  content: string | Uint8Array<ArrayBuffer>,
) =>
  shareFile({
    name: `${title} ${localDate(Date.now())}.csv`,
    type: "text/csv",
    content,
  });

export async function shareRoster(id: string, title: string): Promise<void> {
  const path = routeUrl(exportRoster, {
    params: { id },
    query: { language: currentLanguage() },
  });
  // As bytes: reading it as text would drop the mark by which Excel knows the encoding.
  await shareCsv(title, await download(currentSession(), path, "text/csv"));
}
