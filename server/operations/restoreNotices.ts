import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import {
  dismissRestoreNotice,
  getRestoreNotice,
} from "@/core/operations/routes";
import { requireAdmin } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { serve } from "../http/serve";

/** Admins must repeat what they did after that instant, so each of them is told. */
export async function addRestoreNotices(
  db: Database,
  restoredTo: string,
): Promise<void> {
  await db.deleteFrom("restoreNotices").execute();
  await db
    .insertInto("restoreNotices")
    .columns(["communityId", "userId", "restoredTo"])
    .expression(
      db
        .selectFrom("memberships")
        .select(["communityId", "userId", sql.val(restoredTo).as("restoredTo")])
        .where("role", "=", "admin"),
    )
    .execute();
}

export function restoreNoticeRoutes(
  app: FastifyInstance,
  { db }: Context,
): void {
  serve(app, getRestoreNotice, async ({ caller, params }) => {
    await requireAdmin(db, params.id, caller.userId);
    const notice = await db
      .selectFrom("restoreNotices")
      .select("restoredTo")
      .where("communityId", "=", params.id)
      .where("userId", "=", caller.userId)
      .executeTakeFirst();
    return notice ?? { restoredTo: null };
  });

  serve(app, dismissRestoreNotice, async ({ caller, params }) => {
    await requireAdmin(db, params.id, caller.userId);
    await db
      .deleteFrom("restoreNotices")
      .where("communityId", "=", params.id)
      .where("userId", "=", caller.userId)
      .execute();
  });
}
