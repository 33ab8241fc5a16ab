import type { FastifyInstance } from "fastify";
import { sql, type SqlBool } from "kysely";
import { z } from "zod";
import { listNonReaders } from "@/core/announcements/routes";
import { text } from "@/core/fields";
import { accessQuery, requireAdmin } from "../communities/access";
import { localDates } from "../communities/localDates";
import type { Context } from "../context";
import { readCursor, toPage } from "../database/paging";
import { serve } from "../http/serve";
import { requirePostRow } from "./reading";
import { isRead, ownRead, saidGoing } from "./view";

const PAGE_SIZE = 50;

const cursorSchema = z.tuple([z.boolean(), text(400), z.uuid()]);
type Cursor = z.infer<typeof cursorSchema>;

export function nonReaderRoutes(
  app: FastifyInstance,
  { db, now }: Context,
): void {
  /** Either those going or the rest, by name. Members with no account are among the rest. */
  async function group(postId: string, [going, sortName, id]: Cursor) {
    const rows = await accessQuery(db, localDates(now()))
      .innerJoin(
        "announcements",
        "announcements.communityId",
        "memberships.communityId",
      )
      .leftJoin("announcementReads", (join) => join.on(ownRead))
      .select([
        "memberships.id as membershipId",
        "memberships.name",
        "memberships.sortName",
        "memberships.userId",
        "memberNo",
        "photoUrl",
        "phone",
      ])
      .where("announcements.id", "=", postId)
      .where(sql<SqlBool>`("memberships"."userId" is null or not ${isRead})`)
      .where((eb) => (going ? saidGoing : eb.not(saidGoing)))
      .where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple("memberships.sortName", "memberships.id"),
          ">",
          tuple(sortName, id),
        ),
      )
      .orderBy("memberships.sortName")
      .orderBy("memberships.id")
      .limit(PAGE_SIZE + 1)
      .execute();
    return rows.map((row) => ({ ...row, going, hasAccount: !!row.userId }));
  }

  serve(app, listNonReaders, async ({ params: { id }, query, caller }) => {
    const { communityId, kind } = await requirePostRow(db, id);
    await requireAdmin(db, communityId, caller.userId);
    const cursor = readCursor(query.cursor, cursorSchema) ?? [
      kind === "activity",
      "",
      "",
    ];
    const rows = await group(id, cursor);
    if (cursor[0] && rows.length <= PAGE_SIZE)
      rows.push(...(await group(id, [false, "", ""])));
    return toPage(rows, PAGE_SIZE, (row) => [
      row.going,
      row.sortName,
      row.membershipId,
    ]);
  });
}
