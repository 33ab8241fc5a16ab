import { ROSTER_FIELDS } from "@/core/roster/fields";
import type { Entry } from "@/core/roster/match";
import { isFormer } from "@/core/roster/statusWords";
import { listedValues } from "../communities/claimSnapshot";
import { fieldValuesOf } from "../communities/rows";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { giveWay } from "../work/giveWay";

const ENDINGS = ["leave", "suspend", "remove", "ban", "unban"] as const;

/** Those of these memberships that a person ended in the app. An import leaves no such History. */
async function endedInApp(db: Database, ids: string[]) {
  if (ids.length === 0) return new Set();
  const rows = await db
    .selectFrom("communityHistory")
    .select(["membershipId", "action"])
    .where("membershipId", "in", ids)
    .where("action", "in", [...ENDINGS, "approve", "restore", "join"])
    .where("undoneAt", "is", null)
    .orderBy("id")
    .execute();
  const last = new Map(rows.map((row) => [row.membershipId, row.action]));
  return new Set(
    ids.filter((id) => ENDINGS.some((action) => action === last.get(id))),
  );
}

/**
 * A community's members and former members in the order of their numbers, a page at a time. Other
 * requests run between pages. The ids are read first, so that a change meanwhile skips nobody.
 */
export async function* pagesOfEntries(
  db: Database,
  communityId: string,
): AsyncGenerator<Entry[]> {
  const all = await db
    .selectFrom("memberships")
    .select(["id", "numberKey"])
    .where("communityId", "=", communityId)
    .orderBy("numberKey")
    .orderBy("id")
    .execute();
  const ids = [
    ...all.filter(({ numberKey }) => numberKey),
    ...all.filter(({ numberKey }) => !numberKey),
  ].map(({ id }) => id);

  for (const page of batches(ids, 250)) {
    await giveWay();
    const rows = await db
      .selectFrom("memberships")
      .leftJoin("claims", "claims.membershipId", "memberships.id")
      .select([...ROSTER_FIELDS, "id", "userId", "role", "answers"])
      .select([
        "importedEmail",
        "snapshot",
        "automaticNumber",
        "automaticDate",
        "updatedAt",
      ])
      .where("id", "in", page)
      .execute();
    const ended = await endedInApp(
      db,
      rows.flatMap(({ id, status }) => (status === "active" ? [] : id)),
    );
    const byId = new Map(rows.map((row) => [row.id, row]));
    yield (
      page
        .flatMap((id) => byId.get(id) ?? [])
        // Applicants are not on the roster: nobody has checked what they typed.
        .filter(({ memberNo, status }) => memberNo || isFormer(status))
        .map(({ snapshot, ...row }) => ({
          ...row,
          listed: snapshot ? listedValues({ snapshot }) : undefined,
          answers: fieldValuesOf(row),
          automaticNumber: row.automaticNumber === 1,
          automaticDate: row.automaticDate === 1,
          endedInApp: ended.has(row.id),
        }))
    );
  }
}
