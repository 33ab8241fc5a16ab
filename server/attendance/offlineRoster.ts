import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { getPortraits, getRosterChanges } from "@/core/attendance/routes";
import type { RosterMember } from "@/core/attendance/schemas";
import { searchTextOf } from "@/core/attendance/search";
import { holderOf, printedSerialOf } from "@/core/cards/serial";
import { acceptsPrinted } from "@/core/cards/validity";
import { detailsOnCards } from "../cards/details";
import { lastVoided } from "../cards/print/records";
import { requireAdmin } from "../communities/access";
import { membershipView } from "../communities/rows";
import type { CommunityRow } from "../communities/tables";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { readPortrait } from "../media/portrait";
import { changesOf, inPart } from "./parts";

const portraitUrl = sql<
  string | null
>`coalesce("memberships"."photoUrl", "users"."avatarUrl")`.as("portraitUrl");

/** Active, expired and suspended members. Applicants and former members stay on the server. */
const currentMembers = (db: Database, communityId: string) =>
  db
    .selectFrom("memberships")
    .leftJoin("users", "users.id", "memberships.userId")
    .where("memberships.communityId", "=", communityId)
    // As an expression, so that the index by id is used and not the one by status.
    .where(sql`"memberships"."status" || ''`, "in", ["active", "suspended"]);

const membersIn = prepared(
  (db, { communityId, part }: { communityId: string; part: string }) =>
    currentMembers(db, communityId)
      .selectAll("memberships")
      .select([portraitUrl, lastVoided])
      .where(inPart("memberships.id", part)),
);

const cardsMovedTo = prepared((db, { part }: { part: string }) =>
  db
    .selectFrom("printedCards")
    .select(["membershipId", "printedFor", "printedAt"])
    .where(inPart("membershipId", part))
    .whereRef("membershipId", "<>", "printedFor"),
);

function partReader({ db, now }: Context, community: CommunityRow) {
  const view = membershipView(community, now(), "admin");
  const detailsOf = detailsOnCards(community);
  return async (part: string): Promise<RosterMember[]> => {
    const rows = await membersIn(db, { communityId: community.id, part });
    const moved = await cardsMovedTo(db, { part });
    return rows.map((row) => {
      const serials = moved
        .filter((card) => card.membershipId === row.id)
        .map((card) => printedSerialOf(card.printedFor, card.printedAt));
      return {
        ...view(row),
        holder: holderOf(row.id),
        portraitUrl: row.portraitUrl,
        cardDetails: detailsOf(row),
        search: searchTextOf(row),
        printedVoidUpTo: row.lastVoided ?? undefined,
        printedSerials: serials.length > 0 ? serials : undefined,
      };
    });
  };
}

export function offlineRosterRoutes(
  app: FastifyInstance,
  context: Context,
): void {
  const { db, now } = context;

  serve(app, getRosterChanges, async ({ params, body, caller }) => {
    const asOf = new Date(now()).toISOString();
    const { community } = await requireAdmin(db, params.id, caller.userId);
    const roster = {
      stamps: currentMembers(db, community.id).select([
        "memberships.id",
        sql<string>`"memberships"."updatedAt" || coalesce("users"."avatarUrl", '')`.as(
          "stamp",
        ),
      ]),
      shared: community.form + community.removedFields + community.cardDetails,
      read: partReader(context, community),
    };
    return {
      ...(await changesOf(db, roster, body.versions)),
      asOf,
      timeZone: community.timeZone,
      acceptsPrinted: acceptsPrinted(community),
      cardColor: community.cardColor,
    };
  });

  serve(app, getPortraits, async ({ params, body, caller }) => {
    await requireAdmin(db, params.id, caller.userId);
    const rows = await currentMembers(db, params.id)
      .select(portraitUrl)
      .where("memberships.id", "in", body.membershipIds)
      .execute();
    const portraits: Record<string, string> = {};
    for (const url of rows.flatMap((row) => row.portraitUrl ?? [])) {
      const portrait = await readPortrait(context, url);
      if (portrait) portraits[url] = portrait.toString("base64");
    }
    return { portraits };
  });
}
