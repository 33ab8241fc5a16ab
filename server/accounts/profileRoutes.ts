import type { FastifyInstance } from "fastify";
import { deleteMe, getMe, updateMe } from "@/core/accounts/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { setHeldMedia } from "../media/holders";
import { closeEverywhere } from "./deletion";
import { AVATAR, lockUser, publishAccount, readUser } from "./users";

export function profileRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  serve(app, getMe, ({ caller }) => readUser(db, caller.userId));

  serve(app, updateMe, async ({ caller: { userId }, body }) => {
    const user = await db.transaction().execute(async (trx) => {
      await lockUser(trx, userId);
      if (body.avatarUrl !== undefined) {
        await setHeldMedia(
          trx,
          { kind: AVATAR, id: userId },
          [body.avatarUrl],
          userId,
        );
      }
      if (Object.keys(body).length > 0) {
        await trx
          .updateTable("users")
          .set(body)
          .where("id", "=", userId)
          .execute();
      }
      return readUser(trx, userId);
    });
    publishAccount(context.bus, userId);
    return user;
  });

  serve(app, deleteMe, ({ caller }) => closeEverywhere(context, caller.userId));
}
