import type { FastifyInstance } from "fastify";
import { cardColorsOf } from "@/core/cards/colors";
import {
  CHECK_PAGE_PATH,
  getPrintedCard,
  printCards,
  voidPrintedCard,
} from "@/core/cards/routes";
import { sign } from "@/core/cards/ed25519";
import { unsignedPrintedLink } from "@/core/cards/layout";
import { acceptsPrinted, mayHavePrintedCard } from "@/core/cards/validity";
import { Problem, type Language } from "@/core/problems";
import {
  lockAsAdmin,
  lockMembership,
  requireMembershipAccess,
} from "../../communities/access";
import { publishMemberships } from "../../communities/events";
import { writeHistory } from "../../communities/history";
import { updateMembership } from "../../communities/membershipWrites";
import type { Context } from "../../context";
import { serve } from "../../http/serve";
import { readPortrait } from "../../media/portrait";
import { detailsOnCards } from "../details";
import { signingKey } from "../keys";
import { printedStatesOf, voidPrintedCards, withPrintedCards } from "./records";
import type { CardSheets } from "./sheets";

/** Records the cards, and answers with their members in the order of their numbers. */
const recordPrinting = (
  { db, now }: Context,
  communityId: string,
  actorId: string,
  membershipIds: string[],
) =>
  db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, actorId);
    if (!acceptsPrinted(community)) throw new Problem("printedCardsOff");
    const members = await trx
      .selectFrom("memberships")
      .leftJoin("users", "users.id", "memberships.userId")
      .selectAll("memberships")
      .select("users.avatarUrl")
      .where("memberships.id", "in", membershipIds)
      .orderBy("numberKey")
      .execute();
    if (
      members.length < new Set(membershipIds).size ||
      members.some((member) => member.communityId !== communityId)
    ) {
      throw new Problem("notFound");
    }
    const outsider = members.find((member) => !mayHavePrintedCard(member));
    if (outsider) throw new Problem("noCardToPrint", { name: outsider.name });

    const subject =
      members.length === 1
        ? { membershipId: membershipIds[0] }
        : { details: { count: members.length } };
    await writeHistory(
      trx,
      { communityId, actorId, action: "print-cards", ...subject },
      now(),
    );
    return { community, members: await withPrintedCards(trx, members, now()) };
  });

async function toSheets(
  context: Context,
  { community, members }: Awaited<ReturnType<typeof recordPrinting>>,
  language: Language,
): Promise<CardSheets> {
  const { keyId, secretKey } = await signingKey(context.db);
  const checkUrl = context.config.publicUrl + CHECK_PAGE_PATH;
  const detailsOf = detailsOnCards(community);
  const cards: CardSheets["cards"] = [];
  for (const member of members) {
    const { printedFor: membershipId, printedAt } = member;
    const claims = {
      keyId,
      communityId: community.id,
      membershipId,
      printedAt,
    };
    const photoUrl = member.photoUrl ?? member.avatarUrl;
    cards.push({
      name: member.name,
      memberNo: member.memberNo ?? "",
      details: detailsOf(member) ?? [],
      photo: photoUrl ? await readPortrait(context, photoUrl) : null,
      link: await sign(unsignedPrintedLink(checkUrl, claims), secretKey),
    });
  }
  return {
    club: {
      name: community.name,
      logo: community.logoUrl
        ? await readPortrait(context, community.logoUrl)
        : null,
      colors: cardColorsOf(community.cardColor),
      language,
    },
    cards,
  };
}

const toInstant = (second: number | undefined) =>
  second ? new Date(second * 1000).toISOString() : null;

export function printRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now, work } = context;

  serve(
    app,
    printCards,
    async ({ params, body, caller: { userId }, reply }) => {
      const printing = await recordPrinting(
        context,
        params.id,
        userId,
        body.membershipIds,
      );
      const sheets = await toSheets(context, printing, body.language);
      const pdf = await work.run("printCards", sheets, userId);
      await reply
        .type("application/pdf")
        .header("content-disposition", 'attachment; filename="cards.pdf"')
        .header("cache-control", "no-store")
        .send(Buffer.from(pdf));
    },
  );

  serve(app, getPrintedCard, async ({ params: { id }, caller }) => {
    await requireMembershipAccess(db, id, caller.userId, "admin");
    const { card, lastVoided } = (await printedStatesOf(db, [id]))(id);
    return {
      printedAt: toInstant(card?.printedAt),
      voidedAt: toInstant(lastVoided),
    };
  });

  serve(
    app,
    voidPrintedCard,
    async ({ params: { id }, caller: { userId } }) => {
      const { communityId } = await db.transaction().execute(async (trx) => {
        const { membership } = await lockMembership(trx, id, userId, "admin");
        await voidPrintedCards(trx, id, now());
        await writeHistory(
          trx,
          {
            communityId: membership.communityId,
            actorId: userId,
            action: "void-printed-card",
            membershipId: id,
          },
          now(),
        );
        // Its new `updatedAt` is what sends the change to offline rosters.
        return updateMembership(trx, membership, {}, now());
      });
      publishMemberships(bus, communityId, [{ id, userId: null }]);
    },
  );
}
