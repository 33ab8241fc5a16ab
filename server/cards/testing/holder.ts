import { randomBytes } from "node:crypto";
import { cardLink, publicKeyOf, readCode } from "@/core/cards/format";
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
  const wallet = () => person.call(issueCards, { body });
  return {
    ...person,
    secret,
    wallet,
    /** Fetches the person's one card, and keeps showing it whatever happens later. */
    async takeCard() {
      const [card] = (await wallet()).cards as [Card];
      return {
        ...card,
        show: () => cardLink(card, secret, server.context.now()),
      };
    },
  };
}

/** A community with cards on, its admin, and one member who holds a card. */
export async function seedClub(server: TestServer, values = {}) {
  const admin = await server.signIn();
  const community = await seedCommunity(server, admin, { cardEnabled: true });
  const member = phoneOf(server, await server.signIn());
  const membership = await seedMember(server, community.id, member, values);
  const online = (code: string) =>
    server.anonymous.call(checkCard, {
      body: { code, communityId: community.id },
    });
  /** Syncs the admin's phone, and answers with the scanner that it has from then on. */
  async function syncChecker() {
    const trust = await admin.call(getVerificationData, {
      params: { id: community.id },
    });
    return (code: string) =>
      judge(readCode(code), {
        trust,
        communityId: community.id,
        now: server.context.now(),
      });
  }
  const card = await member.takeCard();
  return { admin, community, member, membership, card, online, syncChecker };
}
