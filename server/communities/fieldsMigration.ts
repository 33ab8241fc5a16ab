import { randomUUID } from "node:crypto";
import { sql, type Migration } from "kysely";
import type { Answer, ClubField } from "@/core/communities/clubFields";
import type { Database } from "../database/types";
import { fieldsOf } from "./rows";
import { searchColumns } from "./searchColumns";

const NO_DUES = { joinIdr: 0, renewIdr: 0, instructions: "", proof: "off" };

/** Table, column and default. One with no default is text that may be null. */
const COLUMNS: [string, string, (string | number)?][] = [
  ["communities", "removedFields", "[]"],
  ["communities", "termEnd"],
  ["communities", "lateJoinMonths", 0],
  ["communities", "dues", JSON.stringify(NO_DUES)],
  ["communities", "contacts", "[]"],
  ["communities", "printedCards", 0],
  ["communities", "cardColor"],
  ["communities", "cardDetails", "[]"],
  ["communities", "deletedAt"],
  ["memberships", "statedMemberNo"],
  ["memberships", "numberKey"],
  ["memberships", "automaticNumber", 0],
  ["memberships", "automaticDate", 0],
];

/**
 * Answers were a list that carried each question's words, and become values by field id. One whose
 * question is gone, or is now of another kind, is kept under a removed field.
 */
async function convertMembers(
  db: Database,
  community: { id: string; form: string },
) {
  const fields = fieldsOf(community);
  const removed = new Map<string, ClubField>();
  function fieldIdOf({ questionId, label, kind }: Answer) {
    const field = fields.find(({ id }) => id === questionId);
    if (field?.kind === kind) return questionId;
    const key = `${kind} ${questionId}`;
    const taken =
      field ?? [...removed.values()].find(({ id }) => id === questionId);
    const kept = removed.get(key) ?? {
      id: taken ? randomUUID() : questionId,
      label,
      kind,
      required: false,
    };
    removed.set(key, kept);
    return kept.id;
  }

  const members = await db
    .selectFrom("memberships")
    .selectAll()
    .where("communityId", "=", community.id)
    .execute();
  for (const member of members) {
    const answers = JSON.stringify(
      Object.fromEntries(
        (JSON.parse(member.answers) as Answer[]).map((answer) => [
          fieldIdOf(answer),
          answer.value,
        ]),
      ),
    );
    const { search, numberKey } = searchColumns({ ...member, answers });
    await db
      .updateTable("memberships")
      .set({ answers, search, numberKey })
      .where("id", "=", member.id)
      .execute();
  }
  await db
    .updateTable("communities")
    .set({ removedFields: JSON.stringify([...removed.values()]) })
    .where("id", "=", community.id)
    .execute();
}

/** A founder's number or date is still the automatic one if History shows nothing that set it. */
const markAutomatic = (db: Database, flag: string, detail: string) =>
  sql`update "memberships" set ${sql.ref(flag)} = 1
    where exists (select 1 from "communities" where "id" = "memberships"."communityId" and "founderId" = "memberships"."userId")
    and not exists (select 1 from "communityHistory" where "membershipId" = "memberships"."id" and ("action" = 'claim' or "details" like ${`%"${detail}":%`}))`.execute(
    db,
  );

export const memberFieldsMigration: Migration = {
  async up(db: Database) {
    for (const [table, name, preset] of COLUMNS)
      await db.schema
        .alterTable(table)
        .addColumn(
          name,
          typeof preset === "number" ? "integer" : "text",
          (column) =>
            preset === undefined ? column : column.notNull().defaultTo(preset),
        )
        .execute();

    const communities = await db
      .selectFrom("communities")
      .select(["id", "form"])
      .execute();
    for (const community of communities) await convertMembers(db, community);
    await markAutomatic(db, "automaticNumber", "memberNo");
    await markAutomatic(db, "automaticDate", "validUntil");

    // It held every number ever given. One is now taken only while a membership has it.
    await db.schema.dropTable("memberNumbers").execute();
    await db.schema
      .createIndex("memberships_number")
      .on("memberships")
      .columns(["communityId", "numberKey", "id"])
      .execute();
    // Now also with what the member table sorts by.
    await db.schema.dropIndex("memberships_list").execute();
    await db.schema
      .createIndex("memberships_list")
      .on("memberships")
      .columns([
        "communityId",
        "sortName",
        "id",
        "status",
        "validUntil",
        "role",
        "userId",
        "numberKey",
        "search",
      ])
      .execute();
  },
};
