import { setImmediate as nextTurn } from "node:timers/promises";
import type { Attendee } from "@/core/attendance/schemas";
import { csvLines, toCsv } from "@/core/csv";
import { ZONES, type TimeZone } from "@/core/dates";
import { batches } from "../database/batches";

const yesOrNo = (fact: unknown) => (fact ? "yes" : "no");

/** In order of arrival, then those who did not come, by name. */
const orderOf = ({ cameAt, name }: Attendee) => cameAt ?? `~${name}`;

/** Times are the community's, written as a spreadsheet reads them. */
export async function* attendanceCsv(
  attendees: Attendee[],
  timeZone: TimeZone,
) {
  const { label, offsetMs } = ZONES[timeZone];
  const localTime = (instant: string) =>
    new Date(Date.parse(instant) + offsetMs)
      .toISOString()
      .slice(0, 16)
      .replace("T", " ");

  yield toCsv([["memberNo", "name", "came", `cameAt (${label})`, "saidGoing"]]);
  const sorted = attendees.toSorted((a, b) =>
    orderOf(a) < orderOf(b) ? -1 : 1,
  );
  for (const batch of batches(sorted)) {
    yield csvLines(
      batch.map(({ memberNo, name, cameAt, going }) => [
        memberNo,
        name,
        yesOrNo(cameAt),
        cameAt && localTime(cameAt),
        yesOrNo(going),
      ]),
    );
    await nextTurn();
  }
}
