import type { FastifyInstance } from "fastify";
import { sql, type SqlBool } from "kysely";
import { accessEndsAt } from "@/core/announcements/inbox";
import {
  getInbox,
  listUnreadPosts,
  markRead,
  setMuted,
} from "@/core/announcements/routes";
import { notDeleted, requireMember } from "../communities/access";
import { localDates, type LocalDates } from "../communities/localDates";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { recordReads } from "./reads";
import { previousOf, scheduleOf } from "./tables";
import { isUpcoming, upcomingBounds, type UpcomingBounds } from "./upcoming";
import { feedsOf, isNew, ownRead, postsOf, saidGoing } from "./view";

const UNREAD_POSTS = 20;

const unreadByCommunity = prepared(
  (db, values: { userId: string } & LocalDates) =>
    feedsOf(db, values.userId, values)
      .leftJoin("boards", "boards.communityId", "memberships.communityId")
      .select([
        "memberships.communityId",
        "role",
        "validUntil",
        "timeZone",
        "muted",
        "lastPosition",
        "revision",
        sql<number>`(select count(*) from "announcements" left join "announcementReads" on ${ownRead}
        where "announcements"."communityId" = "memberships"."communityId" and ${isNew})`.as(
          "unread",
        ),
      ])
      .orderBy("memberships.communityId"),
);

const membershipsOf = prepared((db, values: { userId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "communityId")
    .select([
      "communityId",
      "communities.name",
      "joinMode",
      "status",
      "renewal",
      "validUntil",
    ])
    .where("userId", "=", values.userId)
    .where(notDeleted)
    .where("status", "not in", ["left", "withdrawn"]),
);

const activitiesGoingTo = prepared(
  (db, values: { userId: string } & UpcomingBounds & LocalDates) =>
    postsOf(db, values.userId, values)
      .innerJoin("attendances", (join) =>
        join
          .onRef("attendances.announcementId", "=", "announcements.id")
          .onRef("attendances.userId", "=", "memberships.userId"),
      )
      .select([
        "announcements.id",
        "announcements.communityId",
        "title",
        "eventAt",
        "place",
        "timeZone",
      ])
      .where("going", "=", 1)
      .where(isUpcoming(values))
      .where("cancelledAt", "is", null)
      .orderBy("eventAt")
      .$narrowType<{ eventAt: string }>(),
);

const unreadPosts = prepared((db, values: { userId: string } & LocalDates) =>
  postsOf(db, values.userId, values)
    .select([
      "announcements.id",
      "announcements.communityId",
      "position",
      "title",
      "eventAt",
      "endsAt",
      "place",
      "timeZone",
      "cancelledAt",
      "previous",
    ])
    .where(isNew)
    .where(
      sql<SqlBool>`(coalesce("muted", 0) = 0 or ("changedAt" is not null and ${saidGoing}))`,
    )
    .orderBy("announcements.createdAt", "desc")
    .orderBy("position", "desc")
    .limit(sql.lit(UNREAD_POSTS)),
);

interface Reader {
  userId: string;
  communityId: string;
}

async function clearThrough(trx: Database, reader: Reader, through: number) {
  const feed = await trx
    .selectFrom("boards")
    .select("lastPosition")
    .where("communityId", "=", reader.communityId)
    .executeTakeFirst();
  // Posts that are yet to be written cannot be cleared.
  const clearedThrough = Math.min(through, feed?.lastPosition ?? 0);
  await trx
    .insertInto("boardReaders")
    .values({ ...reader, clearedThrough })
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "communityId"])
        .doUpdateSet({ clearedThrough })
        .where("boardReaders.clearedThrough", "<", clearedThrough),
    )
    .execute();
}

export function inboxRoutes(
  app: FastifyInstance,
  { db, bus, now }: Context,
): void {
  const tellOwnDevices = ({ userId, communityId }: Reader) =>
    bus.publish({
      audience: { users: [userId] },
      event: { type: "announcement.read", communityId },
    });

  serve(app, getInbox, async ({ caller: { userId } }) => {
    const communities = await unreadByCommunity(db, {
      userId,
      ...localDates(now()),
    });
    const standings = await membershipsOf(db, { userId });
    return {
      communities: communities.map((row) => ({
        ...row,
        accessEndsAt: accessEndsAt(row),
        muted: row.muted === 1,
        lastPosition: row.lastPosition ?? 0,
        revision: row.revision ?? 0,
      })),
      standings: standings.map((row) => ({
        ...row,
        open: row.joinMode === "open",
      })),
      going: await activitiesGoingTo(db, {
        userId,
        ...upcomingBounds(now()),
        ...localDates(now()),
      }),
    };
  });

  serve(app, listUnreadPosts, async ({ caller: { userId } }) => {
    const rows = await unreadPosts(db, { userId, ...localDates(now()) });
    return {
      items: rows.map((row) => ({
        ...row,
        ...scheduleOf(row),
        previous: previousOf(row),
      })),
    };
  });

  serve(app, markRead, async ({ params, body, caller: { userId } }) => {
    const reader = { userId, communityId: params.id };
    await requireMember(db, params.id, userId, now());
    if (body.ids.length + body.positions.length > 0)
      await db.transaction().execute((trx) => recordReads(trx, reader, body));
    if (body.through) await clearThrough(db, reader, body.through);
    tellOwnDevices(reader);
  });

  serve(app, setMuted, async ({ params, body, caller: { userId } }) => {
    const reader = { userId, communityId: params.id };
    const muted = Number(body.muted);
    await requireMember(db, params.id, userId, now());
    await db
      .insertInto("boardReaders")
      .values({ ...reader, muted })
      .onConflict((conflict) =>
        conflict.columns(["userId", "communityId"]).doUpdateSet({ muted }),
      )
      .execute();
    tellOwnDevices(reader);
  });
}
