import type { FastifyInstance } from "fastify";
import {
  actOnMembers,
  liftAddressBan,
  listHistory,
  listMatches,
  membershipAction,
  mergeMember,
  undoRequest,
} from "@/core/communities/actionRoutes";
import { ACTIONS } from "@/core/communities/machine";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { requireAdmin, requireMembershipAccess } from "./access";
import { actOnMany, actOnOne, mergeWithEntry } from "./actions";
import { liftBan } from "./bans";
import { pageOfHistory } from "./historyPage";
import { findMatches, hasUnclaimedEntries } from "./matches";
import { findClaim } from "./merge";
import { undo } from "./undo";

export function actionRoutes(app: FastifyInstance, context: Context): void {
  const { db, now } = context;

  for (const action of ACTIONS)
    serve(app, membershipAction(action), ({ caller, params, body }) =>
      actOnOne(context, params.id, caller.userId, action, body),
    );

  serve(app, actOnMembers, ({ caller, params, body }) =>
    actOnMany(context, params.id, caller.userId, body),
  );

  serve(app, undoRequest, ({ caller, params, body }) =>
    undo(context, params.id, caller.userId, body),
  );

  serve(app, listMatches, async ({ caller, params }) => {
    const { community, membership } = await requireMembershipAccess(
      db,
      params.id,
      caller.userId,
      "admin",
    );
    const canMerge =
      membership.userId !== null &&
      !(await findClaim(db, membership.id)) &&
      (await hasUnclaimedEntries(db, community.id));
    const matched = await findMatches(
      db,
      community,
      canMerge ? [membership] : [],
      now(),
    );
    return { canMerge, matches: matched.get(membership.id)?.matches ?? [] };
  });

  serve(app, mergeMember, ({ caller, params, body }) =>
    mergeWithEntry(context, params.id, caller.userId, body),
  );

  serve(app, liftAddressBan, ({ caller, params }) =>
    liftBan(context, params.id, caller.userId, params.entryId),
  );

  serve(app, listHistory, async ({ caller, params, query }) => {
    await requireAdmin(db, params.id, caller.userId);
    return pageOfHistory(db, params.id, query, now());
  });
}
