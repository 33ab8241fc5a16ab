import { randomBytes } from "node:crypto";
import { cardLink, publicKeyOf } from "@/core/cards/format";
import { readCode } from "@/core/cards/layout";
import {
  checkCard,
  getVerificationData,
  issueCards,
} from "@/core/cards/routes";
import type { Card } from "@/core/cards/schemas";
import { judge } from "@/core/cards/verdict";
import { seedCommunity, seedMember } from "../../communities/testing/fixtures";
import type { Person, TestServer } from "../../testing/server";

/** A signed-in phone with a key of its own. */
export function phoneOf(
  server: TestServer,
  person: Person,
  secret = randomBytes(32).toString("hex"),
) {
  const body = { deviceKey: publicKeyOf(secret) };
  const savedCards = () => person.call(issueCards, { body });
  return {
    ...person,
    secret,
    savedCards,
    /** Fetches the person's one card, and keeps showing it whatever happens later. */
    async takeCard() {
      const [card] = (await savedCards()).cards as [Card];
      return {
        ...card,
        show: () => cardLink(card, secret, server.context.now()),
      };
    },
  };
}

/** Syncs a phone that keeps no roster, and answers with the scanner that it has from then on. */
export async function offlineChecker(
  server: TestServer,
  person: Person,
  communityId: string,
) {
  const verificationData = await person.call(getVerificationData, {
    params: { id: communityId },
  });
  return (code: string) =>
    judge(readCode(code), {
      verificationData,
      communityId,
      now: server.context.now(),
    });
}

/** A community with cards on, its admin, and one member who holds a card. */
export async function seedClub(server: TestServer, values = {}, settings = {}) {
  const admin = await server.signIn();
  const community = await seedCommunity(server, admin, {
    cardEnabled: true,
    ...settings,
  });
  const member = phoneOf(server, await server.signIn());
  const membership = await seedMember(server, community.id, member, values);
  const online = (code: string) =>
    server.anonymous.call(checkCard, {
      body: { code, communityId: community.id },
    });
  const syncChecker = () => offlineChecker(server, admin, community.id);
  const card = await member.takeCard();
  return { admin, community, member, membership, card, online, syncChecker };
}
