import type { FastifyInstance } from "fastify";
import * as routes from "@/core/communities/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { requireAdmin, requireMembershipAccess, todayIn } from "./access";
import { dissolveCommunity } from "./deletion";
import { changeMembership } from "./edits";
import { followCode, inviteOf, replaceCode } from "./invites";
import { join } from "./joining";
import { foundCommunity } from "./lifecycle";
import { withMatches } from "./matches";
import { countByStatus } from "./memberFilters";
import { pageOfMembers, selectionOf } from "./members";
import { membershipView } from "./rows";
import { changeSettings } from "./settings";
import { addMember, deleteUnclaimed } from "./unclaimed";
import {
  soleAdminships,
  viewCommunity,
  viewListed,
  viewOwnCommunities,
} from "./views";

export function communityRoutes(app: FastifyInstance, context: Context): void {
  const { db, now } = context;

  serve(app, routes.createCommunity, async ({ caller: { userId }, body }) =>
    viewCommunity(
      db,
      await foundCommunity(context, userId, body),
      userId,
      now(),
    ),
  );

  serve(app, routes.discoverCommunities, ({ query }) =>
    viewListed(db, query, now()),
  );

  serve(app, routes.listMyCommunities, async ({ caller }) => ({
    items: await viewOwnCommunities(db, caller.userId, now()),
    nextCursor: null,
  }));

  serve(app, routes.listSoleAdminships, async ({ caller }) => ({
    items: await soleAdminships(db, caller.userId),
    nextCursor: null,
  }));

  serve(app, routes.getCommunity, ({ caller, params }) =>
    viewCommunity(db, params.id, caller.userId, now()),
  );

  serve(app, routes.updateCommunity, async ({ caller, params, body }) => {
    await changeSettings(context, params.id, caller.userId, () => body);
    return viewCommunity(db, params.id, caller.userId, now());
  });

  serve(app, routes.deleteCommunity, ({ caller, params, query }) =>
    dissolveCommunity(context, params.id, caller.userId, query.confirm),
  );

  serve(app, routes.getInvite, async ({ caller, params }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    return inviteOf(context, community.inviteCode);
  });

  serve(app, routes.replaceInvite, async ({ caller, params, body }) =>
    inviteOf(
      context,
      await replaceCode(context, params.id, caller.userId, body.requestId),
    ),
  );

  serve(app, routes.followInvite, async ({ caller: { userId }, params }) =>
    viewCommunity(
      db,
      await followCode(context, params.code, userId),
      userId,
      now(),
    ),
  );
}

export function membershipRoutes(app: FastifyInstance, context: Context): void {
  const { db, now } = context;

  serve(app, routes.joinCommunity, ({ caller, params, body }) =>
    join(context, params.id, caller.userId, body),
  );

  serve(app, routes.listMembers, async ({ caller, params, query }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    const page = await pageOfMembers(db, community, query, now());
    return {
      ...page,
      items: await withMatches(db, community, page.items, now()),
    };
  });

  serve(app, routes.selectMembers, async ({ caller, params, body }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    return selectionOf(db, community, body, now());
  });

  serve(app, routes.addMember, ({ caller, params, body }) =>
    addMember(context, params.id, caller.userId, body),
  );

  serve(app, routes.deleteEntries, ({ caller, params, body }) =>
    deleteUnclaimed(context, params.id, caller.userId, body.ids),
  );

  serve(app, routes.countMembers, async ({ caller, params }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    return countByStatus(db, params.id, todayIn(community, now()));
  });

  serve(app, routes.getMembership, async ({ caller, params }) => {
    const { community, membership } = await requireMembershipAccess(
      db,
      params.id,
      caller.userId,
      "either",
    );
    const viewer = membership.userId === caller.userId ? "self" : "admin";
    const view = membershipView(community, now(), viewer)(membership);
    if (viewer === "self") return view;
    return (await withMatches(db, community, [view], now()))[0];
  });

  serve(app, routes.editMembership, ({ caller, params, body }) =>
    changeMembership(
      context,
      params.id,
      { userId: caller.userId, as: "admin" },
      body,
    ),
  );

  serve(app, routes.editOwnDetails, ({ caller, params, body }) =>
    changeMembership(
      context,
      params.id,
      { userId: caller.userId, as: "self" },
      body,
    ),
  );
}
