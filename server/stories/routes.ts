import type { FastifyInstance } from "fastify";
import { randomUUID } from "node:crypto";
import { Problem } from "@/core/problems";
import * as routes from "@/core/stories/routes";
import type { Context } from "../context";
import { sendJson, serve } from "../http/serve";
import { takeDownStory } from "./moderation";
import { publishStory } from "./publish";
import { feedPage, readStory } from "./read";

export function storyRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  serve(app, routes.createStory, async ({ caller: { userId }, body }) => {
    const { id = randomUUID(), communityId } = body;
    if (await publishStory(context, userId, { ...body, id })) {
      bus.publish({
        audience: communityId ? { membersOf: communityId } : { everyone: true },
        event: { type: "story.created", id },
      });
    }
    return readStory(context, userId, id);
  });

  serve(app, routes.listStories, async ({ caller, query, reply }) =>
    sendJson(reply, await feedPage(context, caller.userId, query.cursor)),
  );

  serve(app, routes.getStory, ({ caller, params }) =>
    readStory(context, caller.userId, params.id),
  );

  serve(
    app,
    routes.deleteStory,
    async ({ caller: { userId }, params: { id } }) => {
      if ((await readStory(context, userId, id)).authorId !== userId)
        throw new Problem("forbidden");
      await takeDownStory(db, id);
    },
  );

  serve(
    app,
    routes.setLike,
    async ({ caller: { userId }, params: { id: storyId }, body }) => {
      await readStory(context, userId, storyId);
      await (
        body.liked
          ? db
              .insertInto("storyLikes")
              .values({ storyId, userId })
              .onConflict((conflict) => conflict.doNothing())
          : db
              .deleteFrom("storyLikes")
              .where("storyId", "=", storyId)
              .where("userId", "=", userId)
      ).execute();
      return readStory(context, userId, storyId);
    },
  );

  serve(
    app,
    routes.reportStory,
    async ({
      caller: { userId },
      params: { id: storyId },
      body: { reason },
    }) => {
      await readStory(context, userId, storyId);
      await db
        .insertInto("storyReports")
        .values({ storyId, userId, reason, createdAt: now() })
        .onConflict((conflict) =>
          conflict.columns(["storyId", "userId"]).doUpdateSet({ reason }),
        )
        .execute();
    },
  );

  serve(app, routes.hideAuthor, async ({ caller: { userId }, params }) => {
    const { authorId } = await readStory(context, userId, params.id);
    if (authorId === userId) throw new Problem("forbidden");
    await db
      .insertInto("hiddenAuthors")
      .values({ userId, authorId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

  serve(app, routes.unhideAuthor, async ({ caller, params }) => {
    await db
      .deleteFrom("hiddenAuthors")
      .where("userId", "=", caller.userId)
      .where("authorId", "=", params.id)
      .execute();
  });

  serve(app, routes.listHiddenAuthors, async ({ caller }) => ({
    items: await db
      .selectFrom("hiddenAuthors")
      .innerJoin("users", "users.id", "hiddenAuthors.authorId")
      .select(["users.id", "displayName", "avatarUrl"])
      .where("hiddenAuthors.userId", "=", caller.userId)
      .orderBy("displayName")
      .execute(),
  }));
}
