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
} from "@/core/roster/routes";
import { lockUser } from "../accounts/users";
import { lockCommunity, todayIn } from "../communities/access";
import { publishMemberships } from "../communities/events";
import { toMembership } from "../communities/rows";
import type { MembershipRow } from "../communities/tables";
import type { Context } from "../context";
import { readCursor, toPage } from "../database/paging";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import {
  claimEntry,
  findOffer,
  offersTo,
  refuseOffer,
  standingOf,
} from "./claims";
import { findClaimedWith, findEntryByCode, tryCode } from "./codes";

const OFFERS_A_PAGE = 20;

/** What an imported member does to claim their entry. */
export function memberRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  /** `find` runs under the lock. It answers with the person's own membership on a retry. */
  async function claim(
    communityId: string,
    userId: string,
    codeHash: string | null,
    find: (trx: Database) => Promise<MembershipRow | undefined>,
  ) {
    const { community, row } = await db.transaction().execute(async (trx) => {
      const person = await lockUser(trx, userId);
      const community = await lockCommunity(trx, communityId);
      const entry = await find(trx);
      if (!entry) throw new Problem(codeHash ? "claimCodeWrong" : "notFound");
      const row = entry.userId
        ? entry
        : await claimEntry(trx, entry, person, codeHash, now());
      return { community, row };
    });
    publishMemberships(bus, communityId, [row]);
    return toMembership(row, todayIn(community, now()));
  }

  serve(app, listClaimOffers, async ({ query, caller }) => {
    const after = readCursor(query.cursor, z.uuid()) ?? "";
    const rows = await offersTo(db, caller.userId)
      .innerJoin("communities", "communities.id", "memberships.communityId")
      .selectAll("memberships")
      .select("communities.name as communityName")
      .where("memberships.id", ">", after)
      .orderBy("memberships.id")
      .limit(OFFERS_A_PAGE + 1)
      .execute();
    const { items, nextCursor } = toPage(rows, OFFERS_A_PAGE, (row) => row.id);
    const standings = await Promise.all(
      items.map((row) => standingOf(db, row.communityId, caller.userId)),
    );
    return {
      items: items.filter((_, at) => !claimRefusal(standings[at], "email")),
      nextCursor,
    };
  });

  serve(app, acceptClaimOffer, ({ params, caller: { userId } }) =>
    claim(params.id, userId, null, async (trx) => {
      const own = await standingOf(trx, params.id, userId);
      return own?.hasClaim ? own : findOffer(trx, params.id, userId);
    }),
  );

  serve(app, declineClaimOffer, async ({ params, caller }) => {
    const offer = await findOffer(db, params.id, caller.userId);
    if (offer) await refuseOffer(db, offer.id, caller.userId);
  });

  serve(app, previewClaimCode, async ({ body, caller }) => {
    const { entry } = await tryCode(context, caller.userId, body.code);
    const { name } = await db
      .selectFrom("communities")
      .select("name")
      .where("id", "=", entry.communityId)
      .executeTakeFirstOrThrow();
    return { ...entry, communityName: name };
  });

  serve(app, redeemClaimCode, async ({ body, caller: { userId } }) => {
    const { entry, codeHash } = await tryCode(context, userId, body.code);
    return claim(
      entry.communityId,
      userId,
      codeHash,
      async (trx) =>
        (await findEntryByCode(trx, codeHash, now())) ??
        findClaimedWith(trx, codeHash, userId),
    );
  });
}
