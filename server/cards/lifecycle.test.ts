import { afterAll, beforeAll, expect, test } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import { checkCard, reissueCard } from "@/core/cards/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import {
  deleteCommunity,
  editMembership,
  updateCommunity,
} from "@/core/communities/routes";
import { DAY_MS } from "@/core/dates";
import { createTestServer } from "../testing/server";
import { phoneOf, seedClub } from "./testing/holder";

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

const validUntil = "2099-03-31";
const act =
  (action, who = "admin", body = {}) =>
  (club) =>
    club[who].call(membershipAction(action), {
      params: { id: club.membership.id },
      body,
    });
const edit = (body) => (club) =>
  club.admin.call(editMembership, { params: { id: club.membership.id }, body });
const configure = (body) => (club) =>
  club.admin.call(updateCommunity, { params: { id: club.community.id }, body });

test.each([
  ["suspension", act("suspend"), "suspended"],
  ["removal", act("remove"), "notMember"],
  ["a ban", act("ban"), "notMember"],
  ["leaving", act("leave", "member"), "notMember"],
  ["turning cards off", configure({ cardEnabled: false }), "cardsOff"],
])("%s revokes the card and gives no other", async (_, change, reason) => {
  const club = await seedClub(server, { validUntil });
  await change(club);
  expect((await club.online(club.card.show())).kind).toBe("revoked");
  expect((await (await club.syncChecker())(club.card.show())).kind).toBe(
    "revoked",
  );
  expect(await club.member.savedCards()).toMatchObject({
    cards: [],
    withheld: { [club.community.id]: reason },
  });
});

test.each([
  ["a new name", edit({ name: "Sari" }), { name: "Sari" }, "revoked"],
  ["a new number", edit({ memberNo: "77" }), { memberNo: "77" }, "revoked"],
  [
    "a shorter validity",
    edit({ validUntil: "2098-01-01" }),
    { validUntil: "2098-01-01" },
    "revoked",
  ],
  [
    "a time zone further east",
    configure({ timeZone: "Asia/Jayapura" }),
    { utcOffsetHours: 9 },
    "revoked",
  ],
  [
    "renewal",
    act("renew", "admin", { months: 12 }),
    { validUntil: "2100-03-31" },
    "valid",
  ],
])("%s gives a new card", async (_, change, values, oldVerdict) => {
  const club = await seedClub(server, { validUntil });
  await change(club);
  const next = await club.member.takeCard();
  expect(next).toMatchObject(values);
  expect((await club.online(next.show())).kind).toBe("valid");
  expect((await club.online(club.card.show())).kind).toBe(oldVerdict);
});

test("a card from before a suspension stays revoked after it ends", async () => {
  const club = await seedClub(server);
  await act("suspend")(club);
  await act("restore")(club);
  const next = await club.member.takeCard();
  expect((await club.online(next.show())).kind).toBe("valid");
  expect((await club.online(club.card.show())).kind).toBe("revoked");
});

test("the cards of a deleted community are revoked", async () => {
  const { admin, community, card } = await seedClub(server);
  await admin.call(deleteCommunity, {
    params: { id: community.id },
    query: { confirm: community.name },
  });
  const body = { code: card.show() };
  expect((await server.anonymous.call(checkCard, { body })).kind).toBe(
    "revoked",
  );
});

test("the card of a deleted account is revoked for good, and no row names the person", async () => {
  const { member, membership, online } = await seedClub(server);
  await member.call(reissueCard, { params: { id: membership.id } });
  const card = await member.takeCard();
  await member.call(deleteMe);
  expect((await online(card.show())).kind).toBe("revoked");

  server.setTime(server.context.now() + 31 * DAY_MS);
  await server.runJobs();
  expect((await online(card.show())).kind).toBe("revoked");
  for (const table of ["cards", "cardReissues", "cardRevocations"]) {
    const rows = await server.context.db
      .selectFrom(table)
      .selectAll()
      .execute();
    expect(JSON.stringify(rows)).not.toContain(membership.id);
  }
});

test("in Makassar a card valid until 31 March is valid at 23:59 and expired at 00:00", async () => {
  server.setTime("2031-03-31T15:59:00Z");
  const club = await seedClub(server, { validUntil: "2031-03-31" });
  await configure({ timeZone: "Asia/Makassar" })(club);
  const card = await club.member.takeCard();
  expect((await club.online(card.show())).kind).toBe("valid");

  server.setTime("2031-03-31T16:00:00Z");
  expect((await club.online(card.show())).kind).toBe("expired");
  expect((await club.member.savedCards()).withheld[club.community.id]).toBe(
    "expired",
  );
});

test("a card that is issued while its member is removed ends up revoked", async () => {
  for (let round = 0; round < 8; round++) {
    const club = await seedClub(server);
    const tablet = phoneOf(server, await server.signIn(club.member.user.email));
    const [card] = await Promise.all([tablet.takeCard(), act("remove")(club)]);
    const shown = card.credential ? card : club.card;
    expect((await club.online(shown.show())).kind).toBe("revoked");
  }
});
