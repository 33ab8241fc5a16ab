import { toCsv } from "@/core/csv";
import { issueClaimCodes } from "@/core/roster/routes";
import type { RouteInput } from "@/core/route";
import { t } from "@/src/i18n";
import { api } from "../api/client";
import { shareCsv } from "./files";
import { invitation } from "./invitation";

const TIMEOUT_MS = 120_000;

/** Makes many claim codes and hands them over as a spreadsheet, fit for a mail merge. */
export async function shareCodeSheet(
  input: RouteInput<typeof issueClaimCodes>,
  community: string,
) {
  const { items } = await api(issueClaimCodes, input, {
    timeoutMs: TIMEOUT_MS,
  });
  const csv = toCsv([
    ["memberNo", "name", "phone", "email", "code", "link", "whatsApp"],
    ...items.map((item) =>
      [
        item.memberNo,
        item.name,
        item.phone,
        item.email,
        item.code,
        item.link,
        invitation(item, community).whatsApp,
      ].map((cell) => cell ?? ""),
    ),
  ]);
  await shareCsv(`${community} ${t("roster.bulkName")}`, csv);
}
