import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { Problem } from "@/core/problems";
import { claimRefusal } from "@/core/roster/claim";
import {
  acceptClaimOffer,
  declineClaimOffer,
  listClaimOffers,
  previewClaimCode,
  redeemClaimCode,
  type ClaimDetails,
  type ClaimOffer,
} from "@/core/roster/routes";
import { lockUser } from "../accounts/users";
import { lockCommunity } from "../communities/access";
import { completeDetails } from "../communities/details";
import { publishMemberships } from "../communities/events";
import { membershipView } from "../communities/rows";
import type { MembershipRow } from "../communities/tables";
import type { Context } from "../context";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { claimEntry } from "./claims";
import { findByCodeFor, tryCode } from "./codes";
import {
  describeOffer,
  findOffers,
  findOwn,
  OFFERS_A_PAGE,
  offersTo,
} from "./offers";

/** What an imported member does to claim their entry. */
export function memberRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  /** `find` runs under the lock. It answers with the person's own membership on a retry. */
  async function claim(
    communityId: string,
    userId: string,
    codeHash: string | null,
    sent: ClaimDetails,
    find: (trx: Database) => Promise<MembershipRow | undefined>,
  ) {
    const { community, entry, row } = await db
      .transaction()
      .execute(async (trx) => {
        const person = await lockUser(trx, userId);
        const community = await lockCommunity(trx, communityId);
        const entry = await find(trx);
        if (!entry) throw new Problem(codeHash ? "claimCodeWrong" : "notFound");
        if (entry.userId === userId) return { community, entry, row: entry };
        const claimed = await claimEntry(trx, community, entry, person, {
          codeHash,
          confirm: sent.confirm,
          now: now(),
        });
        const row = await completeDetails(
          trx,
          community,
          claimed,
          sent,
          userId,
          now(),
        );
        return { community, entry, row };
      });
    const moved = entry.userId && entry.userId !== userId;
    publishMemberships(bus, communityId, moved ? [entry, row] : [row]);
    return membershipView(community, now(), "self")(row);
  }

  serve(app, listClaimOffers, async ({ query, caller: { userId } }) => {
    const rows = await offersTo(db, userId)
      .where("memberships.id", ">", readCursor(query.cursor, z.uuid()) ?? "")
      .limit(OFFERS_A_PAGE + 1)
      .execute();
    const page = toPage(rows, OFFERS_A_PAGE, (row) => row.id);
    const items: ClaimOffer[] = [];
    for (const entry of page.items) {
      const own = await findOwn(db, entry.communityId, userId);
      if (!claimRefusal(own, "email"))
        items.push(await describeOffer(db, entry, own, now()));
    }
    return { ...page, items };
  });

  serve(app, acceptClaimOffer, ({ params: { id }, body, caller: { userId } }) =>
    claim(id, userId, null, body ?? {}, async (trx) => {
      const own = await findOwn(trx, id, userId);
      const chosenId = body?.membershipId;
      const [entry, another] = await findOffers(trx, id, userId, chosenId);
      if (own?.hasClaim && !(chosenId && entry)) return own;
      if (another) throw new Problem("claimChooseEntry");
      return entry;
    }),
  );

  serve(app, declineClaimOffer, async ({ params, caller: { userId } }) => {
    const offers = await findOffers(db, params.id, userId);
    if (offers.length === 0) return;
    await db
      .insertInto("claimRefusals")
      .values(offers.map(({ id }) => ({ membershipId: id, userId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

  serve(app, previewClaimCode, async ({ body, caller: { userId } }) => {
    const { entry } = await tryCode(context, userId, body.code);
    const own = await findOwn(db, entry.communityId, userId);
    return describeOffer(db, entry, own, now());
  });

  serve(app, redeemClaimCode, async ({ body, caller: { userId } }) => {
    const { entry, codeHash } = await tryCode(context, userId, body.code);
    return claim(entry.communityId, userId, codeHash, body, (trx) =>
      findByCodeFor(trx, codeHash, userId, now()),
    );
  });
}
