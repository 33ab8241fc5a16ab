import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import {
  changeAnnouncement,
  createAnnouncement,
  deleteAnnouncement,
} from "@/core/announcements/routes";
import { writeHistory } from "../communities/history";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { readPost } from "./reading";
import {
  changePost,
  createPost,
  deletePost,
  type Write,
  type Written,
} from "./writes";

const ACTIONS = {
  "announcement.created": "post",
  "announcement.updated": "edit-post",
  "announcement.deleted": "delete-post",
} as const;

export function postingRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  /** Answers whether anything changed. */
  async function act(
    type: keyof typeof ACTIONS,
    actorId: string,
    work: (write: Write) => Promise<Written>,
  ): Promise<boolean> {
    const written = await db.transaction().execute(async (trx) => {
      const changed = await work({ trx, context, userId: actorId, now: now() });
      if (!changed) return undefined;
      const { communityId, title } = changed.post;
      await writeHistory(
        trx,
        { communityId, actorId, action: ACTIONS[type], details: { title } },
        now(),
      );
      return changed;
    });
    if (!written) return false;
    const { communityId, id } = written.post;
    const event = { type, communityId, id, revisions: written.feed.revisions };
    bus.publish({ audience: { membersOf: communityId }, event });
    return true;
  }

  serve(app, createAnnouncement, async ({ params, body, caller }) => {
    const { id = randomUUID(), pinned, email } = body;
    const created = await act("announcement.created", caller.userId, (write) =>
      createPost(write, params.id, { ...body, id }),
    );
    // The answer to an earlier try was lost, and the admin may have moved these switches since.
    if (!created)
      await act("announcement.updated", caller.userId, (write) =>
        changePost(write, id, { pinned, email }),
      );
    return readPost(context, id, caller.userId);
  });

  serve(app, changeAnnouncement, async ({ params, body, caller }) => {
    await act("announcement.updated", caller.userId, (write) =>
      changePost(write, params.id, body),
    );
    return readPost(context, params.id, caller.userId);
  });

  serve(app, deleteAnnouncement, async ({ params, caller }) => {
    await act("announcement.deleted", caller.userId, (write) =>
      deletePost(write, params.id),
    );
  });
}
