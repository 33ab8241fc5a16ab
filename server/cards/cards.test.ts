import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { signOut } from "@/core/accounts/routes";
import { claimsOf } from "@/core/cards/layout";
import {
  checkCard,
  getCardKeys,
  getVerificationData,
  reissueCard,
} from "@/core/cards/routes";
import { createCommunity } from "@/core/communities/routes";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { createTestServer } from "../testing/server";
import { rotateCardKey } from "./keys";
import { revokeCards } from "./revoke";
import { phoneOf, seedClub } from "./testing/holder";

let server;
beforeAll(async () => {
  server = await createTestServer({ PUBLIC_URL: "http://garasi.example" });
});
afterAll(() => server.close());

const signInAgain = async (person, secret?) => {
  server.setTime(server.context.now() + 10);
  return phoneOf(server, await server.signIn(person.user.email), secret);
};
const revoke = (target) =>
  server.context.db
    .transaction()
    .execute((trx) => revokeCards(trx, target, server.context.now()));

describe("issuing", () => {
  test("an active member's card is valid online and offline", async () => {
    const values = { name: "Sari", memberNo: "007", validUntil: "2099-03-31" };
    const { card, online, syncChecker } = await seedClub(server, values);
    expect(card).toMatchObject({ ...values, utcOffsetHours: 7 });
    expect(card.show()).toMatch(/^http:\/\/garasi\.example\/c#[A-Z2-7]+$/);
    expect(await online(card.show())).toEqual({
      kind: "valid",
      member: { ...values, communityName: "Vario Riders" },
    });
    expect(await (await syncChecker())(card.show())).toMatchObject({
      kind: "validAsOf",
      member: values,
    });
  });

  test("a stranger cannot make a club's cards by founding its id in capitals", async () => {
    const { community } = await seedClub(server);
    const stranger = await server.signIn();
    await expect(
      stranger.call(createCommunity, {
        body: { id: community.id.toUpperCase(), name: "Copy" },
      }),
    ).rejects.toMatchObject({ code: "invalid" });
  });

  test("a club founded with an id in capitals can revoke its cards", async () => {
    const founder = phoneOf(server, await server.signIn());
    const { id } = await founder.call(createCommunity, {
      body: { id: randomUUID().toUpperCase(), name: "Club" },
    });
    const card = await founder.takeCard();
    await revoke({ communityId: id });
    expect(
      await founder.call(checkCard, { body: { code: card.show() } }),
    ).toMatchObject({ kind: "revoked" });
  });

  test("a long name is whole on the card and online, and short in the QR", async () => {
    const name = "É".repeat(60);
    const { card, online, syncChecker } = await seedClub(server, { name });
    expect(card.name).toBe(name);
    expect((await online(card.show())).member.name).toBe(name);
    expect((await (await syncChecker())(card.show())).member.name).toMatch(
      /^É{28}…$/,
    );
  });

  test("asking again, even twice at once, gives the same card", async () => {
    const { member } = await seedClub(server);
    const tablet = await signInAgain(member);
    const cards = await Promise.all([tablet.takeCard(), tablet.takeCard()]);
    server.setTime(server.context.now() + 5000);
    const { credential } = await tablet.takeCard();
    expect(cards).toMatchObject([{ credential }, { credential }]);
  });

  test.each([
    ["pending", { status: "pending" }, true],
    ["suspended", { status: "suspended" }, true],
    ["notMember", { status: "removed" }, true],
    ["expired", { validUntil: "2020-01-01" }, true],
    ["expired", { validUntil: "2020-01-01", role: "admin" }, true],
    ["cardsOff", {}, false],
  ])("no card, as %s, for %j", async (reason, values, cardEnabled) => {
    const admin = await server.signIn();
    const { id } = await seedCommunity(server, admin, { cardEnabled });
    const person = phoneOf(server, await server.signIn());
    await seedMember(server, id, person, values);
    expect(await person.savedCards()).toMatchObject({
      cards: [],
      withheld: { [id]: reason },
    });
  });
});

describe("devices", () => {
  test("each has its own card, and signing out revokes only that one", async () => {
    const { member, card, online, syncChecker } = await seedClub(server);
    const other = await (await signInAgain(member)).takeCard();
    expect(other.credential).not.toBe(card.credential);

    await member.call(signOut);
    expect((await online(card.show())).kind).toBe("revoked");
    expect((await online(other.show())).kind).toBe("valid");
    const offline = await syncChecker();
    expect((await offline(card.show())).kind).toBe("revoked");
    expect((await offline(other.show())).kind).toBe("validAsOf");
  });

  test("ending a device's earlier session leaves the card of its present one", async () => {
    const { member, online } = await seedClub(server);
    const card = await (await signInAgain(member, member.secret)).takeCard();
    await member.call(signOut);
    expect((await online(card.show())).kind).toBe("valid");
  });

  test("a new key on a device revokes the card of the old one", async () => {
    const { member, card, online } = await seedClub(server);
    const next = await phoneOf(server, member).takeCard();
    expect((await online(card.show())).kind).toBe("revoked");
    expect((await online(next.show())).kind).toBe("valid");
  });
});

describe("reissuing", () => {
  test("by the member: the lost phone gets no new card and cannot take it back", async () => {
    const club = await seedClub(server);
    const { member: lost, community, online } = club;
    const params = { id: club.membership.id };
    const phone = await signInAgain(lost);
    await phone.call(reissueCard, { params });

    expect((await online(club.card.show())).kind).toBe("revoked");
    expect((await online((await phone.takeCard()).show())).kind).toBe("valid");
    expect((await lost.savedCards()).withheld[community.id]).toBe("reissued");
    await expect(lost.call(reissueCard, { params })).rejects.toMatchObject({
      code: "cardReissuedElsewhere",
    });
  });

  test("by an admin: the member is told, and has a card after signing in again", async () => {
    const { admin, member, membership, card, online } = await seedClub(server);
    await admin.call(reissueCard, { params: { id: membership.id } });

    expect((await online(card.show())).kind).toBe("revoked");
    expect((await member.savedCards()).cards).toEqual([]);
    expect(server.published).toContainEqual({
      audience: { users: [member.user.id] },
      event: expect.objectContaining({ type: "membership.updated" }),
    });
    const next = await (await signInAgain(member, member.secret)).takeCard();
    expect((await online(next.show())).kind).toBe("valid");
  });

  test("not by another member", async () => {
    const { community, member, card, online } = await seedClub(server);
    const params = { id: community.adminMembership.id };
    await expect(member.call(reissueCard, { params })).rejects.toMatchObject({
      code: "adminsOnly",
    });
    expect((await online(card.show())).kind).toBe("valid");
  });
});

describe("revocations", () => {
  test("hold when cards are issued and revoked within one second, or the clock goes back", async () => {
    const { member, membership, community, online } = await seedClub(server);
    const targets = [
      { membershipIds: [membership.id] },
      { communityId: community.id },
    ];
    for (const target of [...targets, ...targets]) {
      const card = await member.takeCard();
      expect((await online(card.show())).kind).toBe("valid");
      server.setTime(server.context.now() - 2000);
      await revoke(target);
      expect((await online(card.show())).kind).toBe("revoked");
    }
  });

  test("have a version that changes only with them or with the keys", async () => {
    const { admin, member, membership, community } = await seedClub(server);
    const version = async () =>
      (await member.savedCards()).checkable[community.id];
    const trust = await admin.call(getVerificationData, {
      params: { id: community.id },
    });
    expect(await version()).toBe(trust.version);

    await revoke({ membershipIds: [membership.id] });
    const afterRevoking = await version();
    await rotateCardKey(server.context.db);
    expect(new Set([trust.version, afterRevoking, await version()]).size).toBe(
      3,
    );
  });
});

test("rotating the key keeps issued cards valid, and checkers know the new key beforehand", async () => {
  const { member, card, online, syncChecker } = await seedClub(server);
  const offline = await syncChecker();
  const before = await server.anonymous.call(getCardKeys);

  const { keyId } = await rotateCardKey(server.context.db);
  const next = await member.takeCard();
  expect(claimsOf(next.credential).keyId).toBe(keyId);
  expect(claimsOf(card.credential).keyId).not.toBe(keyId);
  for (const each of [card, next]) {
    expect((await online(each.show())).kind).toBe("valid");
    expect((await offline(each.show())).kind).toBe("validAsOf");
  }
  expect((await server.anonymous.call(getCardKeys)).keys).toEqual([
    ...before.keys,
    expect.any(String),
  ]);

  await rotateCardKey(server.context.db);
  expect((await offline((await member.takeCard()).show())).kind).toBe(
    "mustSync",
  );
});
