import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";
import { canHaveCode, isClaimable } from "@/core/roster/claim";
import {
  getClaimProgress,
  getClaimState,
  issueClaimCode,
  issueClaimCodes,
  listUnclaimed,
  undoClaim,
  voidClaimCode,
} from "@/core/roster/routes";
import {
  lockMembership,
  requireAdmin,
  requireMembershipAccess,
  requireOtherAdmin,
} from "../communities/access";
import { publishMemberships } from "../communities/events";
import { writeHistory } from "../communities/history";
import { pageOfMembers } from "../communities/members";
import { findClaim, splitEntry } from "../communities/merge";
import { membershipView } from "../communities/rows";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { issueAllCodes } from "./allCodes";
import { claimable, codeExpiries, issueCodes } from "./codes";

/** What an admin does with claims and their codes. */
export function codeRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  serve(app, listUnclaimed, async ({ params, query, caller }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    const page = await pageOfMembers(
      db,
      community,
      { ...query, status: "unclaimed" },
      now(),
    );
    const entries = page.items.filter(isClaimable);
    const expiries = await codeExpiries(
      db,
      entries.map(({ id }) => id),
      now(),
    );
    return {
      ...page,
      items: entries.map((entry) => ({
        ...entry,
        codeExpiresAt: expiries.get(entry.id) ?? null,
      })),
    };
  });

  serve(app, getClaimProgress, async ({ params, caller }) => {
    await requireAdmin(db, params.id, caller.userId);
    const { unclaimed, withCode } = await claimable(db, params.id, now())
      .select(({ fn }) => [
        fn.countAll<number>().as("unclaimed"),
        fn.count<number>("codeHash").as("withCode"),
      ])
      .executeTakeFirstOrThrow();
    const { claimed } = await db
      .selectFrom("memberships")
      .innerJoin("claims", "claims.membershipId", "memberships.id")
      .select(({ fn }) => fn.countAll<number>().as("claimed"))
      .where("communityId", "=", params.id)
      .executeTakeFirstOrThrow();
    return { claimed, unclaimed, withoutCode: unclaimed - withCode };
  });

  serve(app, getClaimState, async ({ params: { id }, caller }) => {
    const { membership } = await requireMembershipAccess(
      db,
      id,
      caller.userId,
      "admin",
    );
    const codeExpiresAt = (await codeExpiries(db, [id], now())).get(id) ?? null;
    const claim = await findClaim(db, id);
    if (!claim) return { codeExpiresAt, claim: null };
    const byEmail = claim.importedEmail === membership.email;
    const by = claim.codeHash ? "code" : byEmail ? "email" : "admin";
    return { codeExpiresAt, claim: { by, at: claim.claimedAt } } as const;
  });

  serve(app, issueClaimCode, ({ params: { id }, caller: { userId } }) =>
    db.transaction().execute(async (trx) => {
      const { community, membership } = await lockMembership(
        trx,
        id,
        userId,
        "admin",
      );
      if (!canHaveCode(membership)) throw new Problem("notClaimable");
      await requireOtherAdmin(trx, community, membership);
      const [issued] = await issueCodes(trx, context, [membership], userId);
      await writeHistory(
        trx,
        {
          communityId: community.id,
          actorId: userId,
          action: membership.userId ? "move-code" : "claim-code",
          membershipId: id,
        },
        now(),
      );
      return issued;
    }),
  );

  serve(app, voidClaimCode, async ({ params: { id }, caller }) => {
    await requireMembershipAccess(db, id, caller.userId, "admin");
    await db.deleteFrom("claimCodes").where("membershipId", "=", id).execute();
  });

  serve(app, issueClaimCodes, async ({ params, body, caller, reply }) => {
    const json = await issueAllCodes(context, params.id, caller.userId, body);
    await reply.type("application/json; charset=utf-8").send(json);
  });

  serve(app, undoClaim, async ({ params, caller: { userId } }) => {
    const { community, entry, own } = await db
      .transaction()
      .execute(async (trx) => {
        const { community, membership } = await lockMembership(
          trx,
          params.id,
          userId,
          "admin",
        );
        const split = await splitEntry(trx, community, membership, now());
        await trx
          .deleteFrom("claimCodes")
          .where("membershipId", "=", membership.id)
          .execute();
        await writeHistory(
          trx,
          {
            communityId: community.id,
            actorId: userId,
            action: "undo-claim",
            membershipId: split.entry.id,
          },
          now(),
        );
        return { community, ...split };
      });
    publishMemberships(bus, community.id, [own, entry]);
    return membershipView(community, now(), "admin")(entry);
  });
}
