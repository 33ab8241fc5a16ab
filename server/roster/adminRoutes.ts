import type { FastifyInstance } from "fastify";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import { isClaimable } from "@/core/roster/claim";
import { MAX_ROSTER_MB } from "@/core/roster/fields";
import {
  exportRoster,
  getClaimProgress,
  getClaimState,
  importRoster,
  issueClaimCode,
  issueClaimCodes,
  listUnclaimed,
  undoClaim,
} from "@/core/roster/routes";
import {
  lockAsAdmin,
  lockMembership,
  requireAdmin,
  requireMembershipAccess,
  todayIn,
} from "../communities/access";
import { publishMemberships } from "../communities/events";
import { writeHistory } from "../communities/history";
import { pageOfMembers } from "../communities/members";
import { toMembership } from "../communities/rows";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { readUpload } from "../http/upload";
import { findClaim } from "./claims";
import { claimable, codeExpiries, issueCodes } from "./codes";
import { exportCsv } from "./export";
import { undoClaimOf } from "./undo";

/** What an admin does with the roster and its claims. */
export function adminRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  serve(app, importRoster, async ({ params, query, caller, reply }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    const { bytes } = await readUpload(reply, MAX_ROSTER_MB * MEGABYTE);
    // The file readers take memory that a server which imports nothing can do without.
    const { importFile } = await import("./import");
    return importFile(context, community, caller.userId, bytes, query);
  });

  serve(app, exportRoster, async ({ params, caller, reply }) => {
    const csv = await exportCsv(context, params.id, caller.userId);
    await reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="roster.csv"')
      .header("cache-control", "no-store")
      .send(csv);
  });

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
    await requireMembershipAccess(db, id, caller.userId, "admin");
    const claim = await findClaim(db, id);
    const by = claim?.codeHash ? ("code" as const) : ("email" as const);
    return {
      codeExpiresAt: (await codeExpiries(db, [id], now())).get(id) ?? null,
      claim: claim ? { by, at: claim.claimedAt } : null,
    };
  });

  serve(app, issueClaimCode, ({ params: { id }, caller: { userId } }) =>
    db.transaction().execute(async (trx) => {
      const { membership: entry } = await lockMembership(
        trx,
        id,
        userId,
        "admin",
      );
      if (!isClaimable(entry)) throw new Problem("notClaimable");
      const [issued] = await issueCodes(trx, context, [entry]);
      await writeHistory(
        trx,
        {
          communityId: entry.communityId,
          actorId: userId,
          action: "claim-code",
          membershipId: id,
        },
        now(),
      );
      return issued;
    }),
  );

  serve(app, issueClaimCodes, ({ params, body, caller: { userId } }) =>
    db.transaction().execute(async (trx) => {
      await lockAsAdmin(trx, params.id, userId);
      const { replace, requestId } = body;
      const all = await claimable(trx, params.id, now())
        .select(["id", "name", "memberNo", "email", "phone"])
        .select(["codeHash", "requestId"])
        .orderBy("sortName")
        .execute();
      const entries = all.filter(
        (entry) => replace || !entry.codeHash || entry.requestId === requestId,
      );
      if (entries.length > 0)
        await writeHistory(
          trx,
          {
            communityId: params.id,
            actorId: userId,
            action: "claim-code",
            details: { added: entries.length },
          },
          now(),
        );
      return { items: await issueCodes(trx, context, entries, requestId) };
    }),
  );

  serve(app, undoClaim, async ({ params, caller: { userId } }) => {
    const { community, entry, restored } = await db
      .transaction()
      .execute(async (trx) => {
        const { community, membership: entry } = await lockMembership(
          trx,
          params.id,
          userId,
          "admin",
        );
        const restored = await undoClaimOf(
          trx,
          community,
          entry,
          userId,
          now(),
        );
        return { community, entry, restored };
      });
    publishMemberships(bus, community.id, [entry, restored]);
    return toMembership(restored, todayIn(community, now()));
  });
}
