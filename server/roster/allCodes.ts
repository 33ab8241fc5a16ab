import type { issueClaimCodes } from "@/core/roster/routes";
import type { RouteValues } from "@/core/route";
import { lockAsAdmin } from "../communities/access";
import { writeHistory } from "../communities/history";
import type { Context } from "../context";
import { giveWay } from "../work/giveWay";
import { claimable, CODE_COLUMNS, issueCodes } from "./codes";

const PAGE = 200;

/** Makes codes for a community's unclaimed entries, a short transaction at a time. Answers with JSON. */
export async function issueAllCodes(
  context: Context,
  communityId: string,
  actorId: string,
  { replace, requestId }: RouteValues<typeof issueClaimCodes>["body"],
): Promise<Buffer> {
  const { db, now } = context;
  const parts: Buffer[] = [];
  let after = { sortName: "", id: "" };
  let added = 0;
  for (let more = true; more; await giveWay())
    more = await db.transaction().execute(async (trx) => {
      await lockAsAdmin(trx, communityId, actorId);
      const page = await claimable(trx, communityId, now())
        .select([...CODE_COLUMNS, "sortName", "codeHash", "requestId"])
        .where(({ eb, refTuple, tuple }) =>
          eb(refTuple("sortName", "id"), ">", tuple(after.sortName, after.id)),
        )
        .orderBy("sortName")
        .orderBy("id")
        .limit(PAGE)
        .execute();
      const due = page.filter(
        (each) => replace || !each.codeHash || each.requestId === requestId,
      );
      const issued = await issueCodes(trx, context, due, actorId, requestId);
      if (issued.length > 0) {
        const items = JSON.stringify(issued).slice(1, -1);
        parts.push(Buffer.from(added > 0 ? `,${items}` : items));
      }
      added += issued.length;
      after = page.at(-1) ?? after;
      if (page.length < PAGE && added > 0)
        await writeHistory(
          trx,
          { communityId, actorId, action: "claim-code", details: { added } },
          now(),
        );
      return page.length === PAGE;
    });
  return Buffer.concat([
    Buffer.from('{"items":['),
    ...parts,
    Buffer.from("]}"),
  ]);
}
