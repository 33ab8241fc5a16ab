import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { freeBytes, keepsNoLocalData } from "../operations/disk";
import { megabytes, printable } from "./text";

const LISTED = 20;

async function totals({ db, config }: Context): Promise<string[]> {
  const size = config.databaseUrl
    ? sql<number>`pg_database_size(current_database())`
    : sql<number>`(select page_count * page_size from pragma_page_count(), pragma_page_size())`;
  const { pictures, database } = await db
    .selectFrom("media")
    .select((eb) => [
      eb.fn.sum<number | null>("bytes").as("pictures"),
      size.as("database"),
    ])
    .executeTakeFirstOrThrow();
  const free = keepsNoLocalData(config)
    ? []
    : [`Free on disk: ${megabytes(freeBytes(config.dataDir))}`];
  return [
    `Database: ${megabytes(database)}`,
    `Pictures: ${megabytes(pictures)}`,
    ...free,
  ];
}

async function largestAccounts(db: Database): Promise<string[]> {
  const sizes = db
    .selectFrom("users")
    .leftJoin("syncHeads", "syncHeads.ownerId", "users.id")
    .select([
      "email",
      sql<number>`coalesce("size", 0)`.as("records"),
      sql<number>`(select coalesce(sum("bytes"), 0) from "media" where "media"."ownerId" = "users"."id")`.as(
        "pictures",
      ),
    ])
    .where("deletedAt", "is", null);
  const accounts = await db
    .selectFrom(sizes.as("sizes"))
    .selectAll()
    .orderBy(sql`"records" + "pictures"`, "desc")
    .limit(LISTED)
    .execute();
  return accounts.map(
    ({ email, records, pictures }) =>
      `  ${printable(email)}: pictures ${megabytes(pictures)}, records ${megabytes(records)}`,
  );
}

async function describeCommunities(
  db: Database,
  deleted: boolean,
): Promise<string[]> {
  const count = (table: string, column: string) =>
    sql<number>`(select count(${sql.id(table, column)}) from ${sql.table(table)} where "communityId" = "communities"."id")`;
  const communities = await db
    .selectFrom("communities")
    .leftJoin("users", "users.id", "founderId")
    .select([
      "communities.id",
      "name",
      "email",
      "communities.deletedAt",
      count("memberships", "id").as("members"),
      count("memberships", "userId").as("joined"),
      count("announcements", "id").as("posts"),
    ])
    .where("communities.deletedAt", deleted ? "is not" : "is", null)
    .orderBy("members", "desc")
    .$if(!deleted, (query) => query.limit(LISTED))
    .execute();
  return communities.map(
    ({ id, name, email, deletedAt, members, joined, posts }) =>
      `  ${id} ${printable(name)}: members ${members}, with an account ${joined}, posts ${posts}` +
      (email ? `, founded by ${printable(email)}` : "") +
      (deletedAt ? `, deleted ${deletedAt}` : ""),
  );
}

export async function describeUsage(context: Context): Promise<string> {
  const { db } = context;
  const lists = Object.entries({
    "Largest accounts:": await largestAccounts(db),
    "Largest communities:": await describeCommunities(db, false),
    "Deleted communities that can still be restored:":
      await describeCommunities(db, true),
  }).flatMap(([heading, lines]) =>
    lines.length > 0 ? ["", heading, ...lines] : [],
  );
  return [...(await totals(context)), ...lists].join("\n");
}
