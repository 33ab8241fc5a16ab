import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { attendanceRefusal } from "@/core/announcements/activities";
import {
  getCalendarFile,
  listAttendees,
  setGoing,
} from "@/core/announcements/routes";
import { isAdmin } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import { requireMember, withAccess } from "../communities/access";
import { localDates } from "../communities/localDates";
import type { Context } from "../context";
import { readCursor, toPage } from "../database/paging";
import { serve } from "../http/serve";
import { calendarFile } from "./calendar";
import { readPost, requirePostRow } from "./reading";

const PAGE_SIZE = 50;

const attendeeCursor = z.tuple([z.iso.datetime(), z.uuid()]);

export function activityRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now, config } = context;

  serve(app, setGoing, async ({ params: { id }, body, caller: { userId } }) => {
    const post = await readPost(context, id, userId);
    const refusal = attendanceRefusal(post, now());
    if (refusal) throw new Problem(refusal);
    if (post.going === body.going) return post;

    const answer = {
      going: Number(body.going),
      answeredAt: new Date(now()).toISOString(),
    };
    await db.transaction().execute(async (trx) => {
      // The row lock keeps an admin from deleting the post under this insert.
      await trx
        .updateTable("announcements")
        .set((eb) => ({ version: eb.ref("version") }))
        .where("id", "=", id)
        .returning("id")
        .executeTakeFirstOrThrow(() => new Problem("notFound"));
      await trx
        .insertInto("attendances")
        .values({ announcementId: id, userId, ...answer })
        .onConflict((conflict) =>
          conflict.columns(["announcementId", "userId"]).doUpdateSet(answer),
        )
        .execute();
    });
    // Not to every member: 2,000 answers would be four million frames.
    const { communityId } = post;
    const event = { type: "announcement.answered", communityId, id } as const;
    bus.publish({ audience: { users: [userId] }, event });
    bus.publish({ audience: { adminsOf: communityId }, event });
    return readPost(context, id, userId);
  });

  serve(app, listAttendees, async ({ params, query, caller }) => {
    const { communityId } = await requirePostRow(db, params.id);
    const { membership } = await requireMember(
      db,
      communityId,
      caller.userId,
      now(),
    );
    const [answeredAt, id] = readCursor(query.cursor, attendeeCursor) ?? [
      "",
      "",
    ];
    const rows = await db
      .selectFrom("attendances")
      // A cross join keeps SQLite from starting at the community's members.
      .crossJoin("memberships")
      .innerJoin("communities", "communities.id", "memberships.communityId")
      .whereRef("memberships.userId", "=", "attendances.userId")
      .where(withAccess(localDates(now())))
      .select([
        "memberships.id as membershipId",
        "memberships.name",
        "memberNo",
        "photoUrl",
        "answeredAt",
        "attendances.userId",
      ])
      .where("announcementId", "=", params.id)
      .where("memberships.communityId", "=", communityId)
      .where("going", "=", 1)
      .where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple("answeredAt", "attendances.userId"),
          ">",
          tuple(answeredAt, id),
        ),
      )
      .orderBy("answeredAt")
      .orderBy("attendances.userId")
      .limit(PAGE_SIZE + 1)
      .execute();
    const shown = isAdmin(membership)
      ? rows
      : rows.map((row) => ({ ...row, photoUrl: null }));
    return toPage(shown, PAGE_SIZE, (row) => [row.answeredAt, row.userId]);
  });

  serve(app, getCalendarFile, async ({ params, caller, reply }) => {
    const post = await requirePostRow(db, params.id);
    await requireMember(db, post.communityId, caller.userId, now());
    const file = calendarFile(post, config.publicUrl);
    await reply
      .type("text/calendar; charset=utf-8")
      .header("content-disposition", 'attachment; filename="activity.ics"')
      .send(file);
  });
}
