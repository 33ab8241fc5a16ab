import {
  sql,
  type ColumnDefinitionBuilder,
  type Generated,
  type Migration,
  type Selectable,
} from "kysely";
import type { Schedule } from "@/core/announcements/changes";
import type { PostKind, Previous } from "@/core/announcements/schemas";
import { partOf, required } from "../database/columns";

export interface AnnouncementsTables {
  /** One row a community, from its first post on. */
  boards: { communityId: string; lastPosition: number; revision: number };
  announcements: {
    id: string;
    communityId: string;
    /** Given under the community's lock, so it follows the order of commits. */
    position: number;
    authorId: string | null;
    kind: PostKind;
    title: string;
    body: string;
    posterUrl: string | null;
    eventAt: string | null;
    endsAt: string | null;
    place: string | null;
    createdAt: string;
    editedAt: string | null;
    pinnedAt: string | null;
    cancelledAt: string | null;
    changedAt: string | null;
    changedBy: string | null;
    /** JSON of `Previous`. */
    previous: string | null;
    /** Counts edits and cancellations, so that a calendar takes the newer file. */
    version: Generated<number>;
    /** The reads of its present edition, which are too many to count for each page. */
    readCount: Generated<number>;
  };
  announcementReads: {
    announcementId: string;
    userId: string;
    /** The post's `edition` when it was last read. */
    edition: Generated<number>;
  };
  attendances: {
    announcementId: string;
    userId: string;
    going: number;
    answeredAt: string;
  };
  boardReaders: {
    userId: string;
    communityId: string;
    /** Posts up to this position no longer count as unread. */
    clearedThrough: Generated<number>;
    muted: Generated<number>;
  };
}

export type PostRow = Selectable<AnnouncementsTables["announcements"]>;

export const scheduleOf = ({
  eventAt,
  endsAt,
  place,
  cancelledAt,
}: Pick<
  PostRow,
  "eventAt" | "endsAt" | "place" | "cancelledAt"
>): Schedule => ({
  eventAt,
  endsAt,
  place,
  cancelled: cancelledAt !== null,
});

export const previousOf = ({
  previous,
}: Pick<PostRow, "previous">): Previous | null =>
  previous ? JSON.parse(previous) : null;

const fromZero = (column: ColumnDefinitionBuilder) =>
  column.notNull().defaultTo(0);

export const announcementsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("boards")
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("lastPosition", "integer", required)
      .addColumn("revision", "bigint", required)
      .addPrimaryKeyConstraint("boards_key", ["communityId"])
      .execute();

    await schema
      .createTable("announcements")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("position", "integer", required)
      .addColumn("authorId", "text", (column) =>
        column.references("users.id").onDelete("set null"),
      )
      .addColumn("kind", "text", required)
      .addColumn("title", "text", required)
      .addColumn("posterUrl", "text")
      .addColumn("eventAt", "text")
      .addColumn("place", "text")
      .addColumn("createdAt", "text", required)
      .addColumn("editedAt", "text")
      .addColumn("pinnedAt", "text")
      .addColumn("cancelledAt", "text")
      .addColumn("version", "integer", fromZero)
      .addColumn("readCount", "integer", fromZero)
      .addColumn("body", "text", required)
      .addUniqueConstraint("announcements_feed", ["communityId", "position"])
      .execute();

    await schema
      .createTable("announcementReads")
      .addColumn("announcementId", "text", partOf("announcements"))
      .addColumn("userId", "text", partOf("users"))
      .addPrimaryKeyConstraint("announcementReads_key", [
        "announcementId",
        "userId",
      ])
      .execute();

    await schema
      .createTable("attendances")
      .addColumn("announcementId", "text", partOf("announcements"))
      .addColumn("userId", "text", partOf("users"))
      .addColumn("going", "integer", required)
      .addColumn("answeredAt", "text", required)
      .addPrimaryKeyConstraint("attendances_key", ["announcementId", "userId"])
      .execute();

    await schema
      .createTable("boardReaders")
      .addColumn("userId", "text", partOf("users"))
      .addColumn("communityId", "text", partOf("communities"))
      .addColumn("clearedThrough", "integer", fromZero)
      .addColumn("muted", "integer", fromZero)
      .addPrimaryKeyConstraint("boardReaders_key", ["userId", "communityId"])
      .execute();

    for (const [name, table, columns, onlyWith] of [
      ["pinned", "announcements", ["communityId", "pinnedAt"], "pinnedAt"],
      [
        "dated",
        "announcements",
        ["communityId", "eventAt", "position"],
        "eventAt",
      ],
      ["author", "announcements", ["authorId"]],
      ["user", "announcementReads", ["userId"]],
      [
        "going",
        "attendances",
        ["announcementId", "going", "answeredAt", "userId"],
      ],
      ["user", "attendances", ["userId"]],
      ["community", "boardReaders", ["communityId"]],
    ] as const) {
      const index = schema
        .createIndex(`${table}_${name}`)
        .on(table)
        .columns([...columns]);
      await (
        onlyWith ? index.where(sql.ref(onlyWith), "is not", null) : index
      ).execute();
    }
  },
};
