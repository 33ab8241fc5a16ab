import { effectiveStatus } from "@/core/communities/status";
import { csvLines, toCsv } from "@/core/csv";
import type { Language } from "@/core/problems";
import { exportRow, exportTitles } from "@/core/roster/exportFormat";
import { lockAsAdmin, todayIn } from "../communities/access";
import { writeHistory } from "../communities/history";
import { fieldsOf } from "../communities/rows";
import type { Context } from "../context";
import { pagesOfEntries } from "./entries";

/** Every member and former member, with every field. */
export async function exportCsv(
  { db, now }: Context,
  communityId: string,
  actorId: string,
  language?: Language,
): Promise<Buffer> {
  const { community } = await db.transaction().execute(async (trx) => {
    const access = await lockAsAdmin(trx, communityId, actorId);
    await writeHistory(trx, { communityId, actorId, action: "export" }, now());
    return access;
  });
  const today = todayIn(community, now());
  const fields = fieldsOf(community);
  const parts = [Buffer.from(toCsv([exportTitles(fields, language)]))];
  for await (const page of pagesOfEntries(db, communityId)) {
    const rows = page.map((entry) =>
      exportRow(
        { ...entry, status: effectiveStatus(entry, today) },
        fields,
        language,
      ),
    );
    parts.push(Buffer.from(csvLines(rows)));
  }
  return Buffer.concat(parts);
}
