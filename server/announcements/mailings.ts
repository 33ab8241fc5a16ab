import type { FastifyInstance } from "fastify";
import { sql, type SqlBool } from "kysely";
import type { Schedule } from "@/core/announcements/changes";
import { getMailing, getMailReach } from "@/core/announcements/routes";
import { accessQuery, requireAdmin } from "../communities/access";
import { localDates } from "../communities/localDates";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { forecastBulk } from "../mail/dailyLimit";
import { PRIORITY, queueMail, sendsMail, UNDO_HOLD_MS } from "../mail/outbox";
import { wantsMail } from "../mail/preferences";
import { requirePostRow } from "./reading";
import type { PostRow } from "./tables";

const PAGE_SIZE = 500;

/** Members with an account who have neither muted the community nor turned this mail off. */
export const postRecipients = (
  db: Database,
  { communityId, authorId }: Pick<PostRow, "communityId" | "authorId">,
  now: number,
) =>
  accessQuery(db, localDates(now))
    .where("memberships.communityId", "=", communityId)
    .where("memberships.userId", "!=", authorId ?? "")
    .where(wantsMail("memberships.userId", "posts"))
    .where(
      sql<SqlBool>`not exists (select 1 from "boardReaders" where "muted" = 1
        and "boardReaders"."userId" = "memberships"."userId"
        and "boardReaders"."communityId" = "memberships"."communityId")`,
    );

/**
 * Writes one row, however large the community. A post is mailed only once, and not at all by a
 * server that sends no mail: the answer says whether this began it.
 */
export async function startMailing(
  trx: Database,
  { config }: Context,
  announcementId: string,
): Promise<boolean> {
  if (!sendsMail(config)) return false;
  const started = await trx
    .insertInto("mailings")
    .values({ announcementId, queuedThrough: "" })
    .onConflict((conflict) => conflict.doNothing())
    .returning("announcementId")
    .executeTakeFirst();
  return started !== undefined;
}

/** Answers whether more are left. */
const queuePage = (context: Context, id: string): Promise<boolean> =>
  context.db.transaction().execute(async (trx) => {
    const mailing = trx
      .updateTable("mailings")
      .where("announcementId", "=", id);
    // The row lock makes processes take turns.
    const locked = await mailing
      .set((eb) => ({ sent: eb.ref("sent") }))
      .returning("queuedThrough")
      .executeTakeFirst();
    if (!locked || locked.queuedThrough === null) return false;
    const post = await requirePostRow(trx, id);
    const page = await postRecipients(trx, post, context.now())
      .select("memberships.userId")
      .where("memberships.userId", ">", locked.queuedThrough)
      .orderBy("memberships.userId")
      .limit(PAGE_SIZE)
      .$narrowType<{ userId: string }>()
      .execute();
    await queueMail(
      trx,
      context,
      { kind: "posts", priority: PRIORITY.bulk },
      page.map(({ userId }) => ({ topic: id, userId })),
    );
    const queuedThrough = page[PAGE_SIZE - 1]?.userId ?? null;
    await mailing.set({ queuedThrough }).execute();
    return queuedThrough !== null;
  });

/** Puts the recipients of newly mailed posts in the outbox. */
export async function queueMailedPosts(context: Context): Promise<void> {
  if (!sendsMail(context.config)) return;
  const unfinished = await context.db
    .selectFrom("mailings")
    .select("announcementId")
    .where("queuedThrough", "is not", null)
    .execute();
  for (const { announcementId } of unfinished)
    while (await queuePage(context, announcementId));
}

/** An activity as those who are going last knew it. */
export type KnownActivity = Schedule & Pick<PostRow, "communityId" | "title">;

/** Muting does not hold this back: like the reminders, it follows from having said "Going". */
export async function mailThoseGoing(
  trx: Database,
  context: Context,
  known: KnownActivity & { id: string },
  actorId: string,
): Promise<void> {
  const { id, communityId, title, eventAt, endsAt, place, cancelled } = known;
  const data = { communityId, title, eventAt, endsAt, place, cancelled };
  const people = trx
    .selectFrom("attendances")
    .select("userId")
    .where("announcementId", "=", id)
    .where("going", "=", 1)
    .where("userId", "!=", actorId)
    .orderBy("userId");
  await queueMail(
    trx,
    context,
    {
      kind: "activityChanges",
      priority: PRIORITY.urgent,
      holdMs: UNDO_HOLD_MS,
    },
    { topic: id, data, people },
  );
}

const counted = sql<number>`count(*)`.as("count");

export function mailingRoutes(app: FastifyInstance, context: Context): void {
  const { config, db, now } = context;

  serve(app, getMailReach, async ({ params: { id }, caller: { userId } }) => {
    await requireAdmin(db, id, userId);
    if (!sendsMail(config))
      return { available: false, recipients: 0, atOnce: 0, finishesAt: null };
    const post = { communityId: id, authorId: userId };
    const { count } = await postRecipients(db, post, now())
      .select(counted)
      .executeTakeFirstOrThrow();
    const forecast = await forecastBulk(context, count);
    return { available: true, recipients: count, ...forecast };
  });

  serve(app, getMailing, async ({ params: { id }, caller }) => {
    const post = await requirePostRow(db, id);
    await requireAdmin(db, post.communityId, caller.userId);
    // One statement, so that a message which leaves meanwhile is counted once.
    const mailing = await db
      .selectFrom("mailings")
      .select([
        "sent",
        "failed",
        db
          .selectFrom("mailOutbox")
          .select(counted)
          .where("kind", "=", "posts")
          .where("topic", "=", id)
          .as("queued"),
        postRecipients(db, post, now())
          .select(counted)
          .where("memberships.userId", ">", sql.ref<string>("queuedThrough"))
          .as("unqueued"),
      ])
      .where("announcementId", "=", id)
      .executeTakeFirst();
    const { sent = 0, failed = 0, queued, unqueued } = mailing ?? {};
    return { sent, failed, waiting: (queued ?? 0) + (unqueued ?? 0) };
  });
}
