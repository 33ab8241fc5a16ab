import type { ColumnDefinitionBuilder, Migration } from "kysely";
import { partOf, required } from "../database/columns";

export interface StoriesTables {
  stories: {
    id: string;
    authorId: string;
    tripId: string;
    title: string;
    caption: string;
    photoUrls: string;
    /** Null for a public Story. */
    communityId: string | null;
    route: string;
    distanceM: number;
    durationS: number;
    createdAt: number;
  };
  storyLikes: { storyId: string; userId: string };
  storyReports: {
    storyId: string;
    userId: string;
    reason: string;
    createdAt: number;
  };
  hiddenAuthors: { userId: string; authorId: string };
}

const person = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("users.id");
const story = partOf("stories");

export const storiesMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("stories")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("authorId", "text", person)
      .addColumn("communityId", "text", (column) =>
        column.references("communities.id").onDelete("cascade"),
      )
      .addColumn("createdAt", "bigint", required)
      .addColumn("tripId", "text", required)
      .addColumn("title", "text", required)
      .addColumn("caption", "text", required)
      .addColumn("photoUrls", "text", required)
      .addColumn("distanceM", "integer", required)
      .addColumn("durationS", "integer", required)
      .addColumn("route", "text", required)
      .execute();
    await schema
      .createTable("storyLikes")
      .addColumn("storyId", "text", story)
      .addColumn("userId", "text", person)
      .addPrimaryKeyConstraint("storyLikesKey", ["storyId", "userId"])
      .execute();
    await schema
      .createTable("storyReports")
      .addColumn("storyId", "text", story)
      .addColumn("userId", "text", person)
      .addColumn("reason", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addPrimaryKeyConstraint("storyReportsKey", ["storyId", "userId"])
      .execute();
    await schema
      .createTable("hiddenAuthors")
      .addColumn("userId", "text", person)
      .addColumn("authorId", "text", person)
      .addPrimaryKeyConstraint("hiddenAuthorsKey", ["userId", "authorId"])
      .execute();
    await schema
      .createIndex("storiesByTime")
      .on("stories")
      .columns(["createdAt", "id"])
      .execute();
    await schema
      .createIndex("storiesByAuthor")
      .on("stories")
      .columns(["authorId", "createdAt"])
      .execute();
    await schema
      .createIndex("storiesByCommunity")
      .on("stories")
      .column("communityId")
      .execute();
    await schema
      .createIndex("storyLikesByUser")
      .on("storyLikes")
      .column("userId")
      .execute();
  },
};
