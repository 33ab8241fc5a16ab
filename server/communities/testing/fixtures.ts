import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, type Settings } from "@/core/communities/community";
import type { Context } from "../../context";
import { allocateNumber, reserveNumber } from "../numbers";
import { newInviteCode, settingsColumns } from "../rows";
import { searchColumns } from "../search";
import type { MembershipRow } from "../tables";

type Server = { context: Pick<Context, "db" | "now"> };
type Someone = { user: { id: string; email: string; displayName: string } };

/** Writes a community with `admin` as its first member, past the routes and their limits. */
export async function seedCommunity(
  server: Server,
  admin: Someone,
  settings: Partial<Settings> = {},
) {
  const { db, now } = server.context;
  const community = await db
    .insertInto("communities")
    .values({
      ...settingsColumns({
        ...DEFAULT_SETTINGS,
        name: "Vario Riders",
        ...settings,
      }),
      id: randomUUID(),
      inviteCode: newInviteCode(),
      createdAt: new Date(now()).toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const adminMembership = await seedMember(server, community.id, admin, {
    role: "admin",
  });
  return { ...community, adminMembership };
}

/**
 * Writes a membership: active, lifetime and with the next number unless `values` say otherwise.
 * With no person it is an imported entry. For an expired one, give a past `validUntil`.
 */
export async function seedMember(
  { context: { db, now } }: Server,
  communityId: string,
  person: Someone | null,
  values: Partial<MembershipRow> = {},
): Promise<MembershipRow> {
  const at = new Date(now()).toISOString();
  const row = await db
    .insertInto("memberships")
    .values({
      id: randomUUID(),
      communityId,
      userId: person?.user.id,
      name: person?.user.displayName ?? "Imported member",
      email: person?.user.email,
      status: "active",
      requestedAt: values.status === "pending" ? at : null,
      sortName: "",
      search: "",
      createdAt: at,
      updatedAt: at,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.memberNo) await reserveNumber(db, communityId, row.id, row.memberNo);
  else if (!["pending", "rejected", "withdrawn"].includes(row.status))
    row.memberNo = await allocateNumber(db, communityId, row.id);
  return db
    .updateTable("memberships")
    .set({ memberNo: row.memberNo, ...searchColumns(row) })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
