import { createAnnouncement } from "@/core/announcements/routes";
import { syncParts, type Parts } from "@/core/attendance/parts";
import { indexRoster, lookUp } from "@/core/attendance/roster";
import { getRosterChanges } from "@/core/attendance/routes";
import type { RosterMember } from "@/core/attendance/schemas";
import { readCode } from "@/core/cards/layout";
import { getVerificationData } from "@/core/cards/routes";
import { judge } from "@/core/cards/verdict";
import { HOUR_MS } from "@/core/dates";
import type { Person, TestServer } from "../../testing/server";

export const postActivity = (
  admin: Pick<Person, "call">,
  communityId: string,
  now = Date.now(),
  title = "Kopdar",
) =>
  admin.call(createAnnouncement, {
    params: { id: communityId },
    body: {
      kind: "activity",
      title,
      body: "",
      eventAt: new Date(now + HOUR_MS).toISOString(),
    },
  });

/** An admin's phone. Each call syncs it, and answers with what it then has offline. */
export function adminPhone(
  server: TestServer,
  admin: Pick<Person, "call">,
  id: string,
  parts: Parts<RosterMember> = {},
) {
  const params = { id };
  return async function sync() {
    let received = 0;
    const synced = await syncParts(parts, async (body) => {
      const answer = await admin.call(getRosterChanges, { params, body });
      received += indexRoster(answer.parts).members.length;
      return answer;
    });
    parts = synced.parts;
    const roster = { ...synced, ...indexRoster(parts) };
    const verificationData = await admin.call(getVerificationData, { params });
    function scan(link: string) {
      const code = readCode(link)!;
      return judge(code, {
        verificationData,
        lookup: lookUp(roster, code),
        communityId: id,
        now: server.context.now(),
      });
    }
    return { ...roster, received, scan };
  };
}
