import type { FastifyInstance } from "fastify";
import { getMe, updateMe } from "@/core/accounts/routes";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { readUser } from "./users";

export function profileRoutes(app: FastifyInstance, { db }: Context): void {
  serve(app, getMe, ({ caller }) => readUser(db, caller.userId));

  serve(app, updateMe, ({ caller: { userId }, body }) =>
    db.transaction().execute(async (trx) => {
      if (body.displayName !== undefined) {
        await trx
          .updateTable("users")
          .set({ displayName: body.displayName })
          .where("id", "=", userId)
          .execute();
      }
      return readUser(trx, userId);
    }),
  );
}
