import type { FastifyInstance } from "fastify";
import {
  actOnMembers,
  listHistory,
  membershipAction,
} from "@/core/communities/actionRoutes";
import { ACTIONS } from "@/core/communities/machine";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { requireAdmin } from "./access";
import { actOnMany, actOnOne } from "./actions";
import { pageOfHistory } from "./history";

export function actionRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  for (const action of ACTIONS)
    serve(app, membershipAction(action), ({ caller, params, body }) =>
      actOnOne(context, params.id, caller.userId, action, body),
    );

  serve(app, actOnMembers, ({ caller, params, body }) =>
    actOnMany(context, params.id, caller.userId, body),
  );

  serve(app, listHistory, async ({ caller, params, query }) => {
    await requireAdmin(db, params.id, caller.userId);
    return pageOfHistory(db, params.id, query);
  });
}
