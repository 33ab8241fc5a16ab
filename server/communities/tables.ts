import { sql, type Generated, type Migration, type Selectable } from "kysely";
import type { MemberDetails } from "@/core/communities/details";
import type { HistoryAction } from "@/core/communities/history";
import type { Renewal } from "@/core/communities/machine";
import type { Role, StoredStatus } from "@/core/communities/status";
import type { TimeZone } from "@/core/dates";
import { partOf, required } from "../database/columns";

export interface CommunitiesTables {
  communities: {
    id: string;
    name: string;
    description: string;
    logoUrl: string | null;
    city: string;
    rules: string;
    timeZone: TimeZone;
    joinMode: "open" | "approval";
    listed: number;
    cardEnabled: number;
    numberPrefix: string;
    numberDigits: number;
    nextNumber: number;
    termMonths: number | null;
    /** JSON of an `ApplicationForm`. */
    form: string;
    /** JSON of the `ClubField[]` that were removed while members had values in them. */
    removedFields: Generated<string>;
    termEnd: string | null;
    lateJoinMonths: number;
    /** JSON of `Dues`. */
    dues: string;
    /** JSON of `Contact[]`. */
    contacts: string;
    printedCards: number;
    cardColor: string | null;
    /** JSON of a list of keys. */
    cardDetails: string;
    /** Set while a deleted community can still be brought back. Nobody may see it meanwhile. */
    deletedAt: string | null;
    inviteCode: string;
    sortName: string;
    search: string;
    founderId: string | null;
    createdAt: string;
  };
  /** One row a person and community, kept through leaving and joining again. */
  memberships: MemberDetails & {
    id: string;
    communityId: string;
    /** Null for an imported entry that nobody has claimed. */
    userId: string | null;
    /** `admin` only while the status is `active`. */
    role: Generated<Role>;
    status: StoredStatus;
    memberNo: string | null;
    validUntil: string | null;
    name: string;
    statedMemberNo: string | null;
    /** 1 while a founder has the number that founding gave them, which an import may replace. */
    automaticNumber: Generated<number>;
    /** The same for their last valid day, and for one that an import took from a status. */
    automaticDate: Generated<number>;
    /** JSON of `FieldValues`: read it with `fieldValuesOf`. */
    answers: Generated<string>;
    rulesAcceptedAt: string | null;
    reason: string | null;
    renewal: Renewal | null;
    /** Set exactly while the row is in the queue. */
    requestedAt: string | null;
    proofUrl: string | null;
    endedAt: string | null;
    /** 1 after leaving under suspension: even an open community then asks its admins. */
    needsApproval: Generated<number>;
    /** This, `search` and `numberKey` come from `searchColumns`. */
    sortName: string;
    search: string;
    /** Not unique, since numbers such as `7` and `007` could once be two people's. */
    numberKey: string | null;
    createdAt: string;
    updatedAt: string;
  };
  /** Who has followed the current invite link. */
  invitees: { communityId: string; userId: string };
  communityHistory: {
    communityId: string;
    /** Counts up within one community. */
    id: number;
    action: HistoryAction;
    actorId: string | null;
    membershipId: string | null;
    /** JSON of `HistoryDetails`. */
    details: string;
    requestId: string | null;
    /** JSON of what undoing the action needs. */
    undo: string | null;
    undoneAt: string | null;
    createdAt: string;
  };
}

export type CommunityRow = Selectable<CommunitiesTables["communities"]>;
export type MembershipRow = Selectable<CommunitiesTables["memberships"]>;

const ofCommunity = partOf("communities");

export const communitiesMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable("communities")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("name", "text", required)
      .addColumn("description", "text", required)
      .addColumn("logoUrl", "text")
      .addColumn("city", "text", required)
      .addColumn("rules", "text", required)
      .addColumn("timeZone", "text", required)
      .addColumn("joinMode", "text", required)
      .addColumn("listed", "integer", required)
      .addColumn("cardEnabled", "integer", required)
      .addColumn("numberPrefix", "text", required)
      .addColumn("numberDigits", "integer", required)
      .addColumn("nextNumber", "integer", required)
      .addColumn("termMonths", "integer")
      .addColumn("form", "text", required)
      .addColumn("inviteCode", "text", (column) => column.notNull().unique())
      .addColumn("sortName", "text", required)
      .addColumn("search", "text", required)
      .addColumn("founderId", "text", (column) =>
        column.references("users.id").onDelete("set null"),
      )
      .addColumn("createdAt", "text", required)
      .execute();

    await schema
      .createTable("memberships")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("communityId", "text", ofCommunity)
      .addColumn("userId", "text", (column) => column.references("users.id"))
      .addColumn("role", "text", (column) =>
        column.notNull().defaultTo("member"),
      )
      .addColumn("status", "text", required)
      .addColumn("memberNo", "text")
      .addColumn("validUntil", "text")
      .addColumn("name", "text", required)
      .addColumn("photoUrl", "text")
      .addColumn("email", "text")
      .addColumn("phone", "text")
      .addColumn("plate", "text")
      .addColumn("vehicle", "text")
      .addColumn("answers", "text", (column) =>
        column.notNull().defaultTo("[]"),
      )
      .addColumn("rulesAcceptedAt", "text")
      .addColumn("reason", "text")
      .addColumn("renewal", "text")
      .addColumn("requestedAt", "text")
      .addColumn("needsApproval", "integer", (column) =>
        column.notNull().defaultTo(0),
      )
      .addColumn("sortName", "text", required)
      .addColumn("search", "text", required)
      .addColumn("createdAt", "text", required)
      .addColumn("updatedAt", "text", required)
      .addUniqueConstraint("memberships_person", ["userId", "communityId"])
      .execute();

    await schema
      .createTable("memberNumbers")
      .addColumn("communityId", "text", ofCommunity)
      .addColumn("numberKey", "text", required)
      .addColumn("membershipId", "text", (column) =>
        column.references("memberships.id").onDelete("set null"),
      )
      .addPrimaryKeyConstraint("memberNumbers_key", [
        "communityId",
        "numberKey",
      ])
      .execute();

    await schema
      .createTable("invitees")
      .addColumn("communityId", "text", ofCommunity)
      .addColumn("userId", "text", (column) =>
        column.notNull().references("users.id").onDelete("cascade"),
      )
      .addPrimaryKeyConstraint("invitees_key", ["communityId", "userId"])
      .execute();

    await schema
      .createTable("communityHistory")
      .addColumn("communityId", "text", ofCommunity)
      .addColumn("id", "integer", required)
      .addColumn("action", "text", required)
      .addColumn("actorId", "text", (column) =>
        column.references("users.id").onDelete("set null"),
      )
      .addColumn("membershipId", "text", (column) =>
        column.references("memberships.id").onDelete("cascade"),
      )
      .addColumn("details", "text", required)
      .addColumn("requestId", "text")
      .addColumn("createdAt", "text", required)
      .addPrimaryKeyConstraint("communityHistory_key", ["communityId", "id"])
      .execute();

    const index = (table: string, name: string, columns: string[]) =>
      schema.createIndex(`${table}_${name}`).on(table).columns(columns);
    const where = (
      table: string,
      name: string,
      columns: string[],
      set: string,
    ) => index(table, name, columns).where(sql.ref(set), "is not", null);

    for (const each of [
      index("communities", "listed", ["listed", "sortName", "id"]),
      index("communities", "founder", ["founderId"]),
      // Holds all that a filter or a search reads, in list order, so that neither visits the table.
      index("memberships", "list", [
        "communityId",
        "sortName",
        "id",
        "status",
        "validUntil",
        "role",
        "search",
      ]),
      index("memberships", "status", [
        "communityId",
        "status",
        "validUntil",
        "role",
        "userId",
      ]),
      where(
        "memberships",
        "queue",
        ["communityId", "requestedAt", "id"],
        "requestedAt",
      ),
      index("memberships", "admins", ["communityId", "userId"]).where(
        sql.ref("role"),
        "=",
        "admin",
      ),
      index("memberships", "email", ["email", "communityId", "status"]),
      index("memberNumbers", "member", ["membershipId"]),
      index("communityHistory", "member", ["membershipId", "id"]),
      index("communityHistory", "actor", ["actorId", "requestId"]),
    ])
      await each.execute();
  },
};
