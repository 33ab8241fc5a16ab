import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import {
  checkCardForPage,
  getPrintedCard,
  MAX_PRINTED_CARDS,
  printCards,
  reissueCard,
  voidPrintedCard,
} from "@/core/cards/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import {
  editMembership,
  editOwnDetails,
  updateCommunity,
} from "@/core/communities/routes";
import { undoClaim } from "@/core/roster/routes";
import {
  cardsAndCheckInsOf,
  moveCardsAndCheckIns,
  returnCardsAndCheckIns,
} from "../../attendance/move";
import { adminPhone } from "../../attendance/testing/gate";
import { seedMember } from "../../communities/testing/fixtures";
import { uploadPicture } from "../../media/testing/pictures";
import { createTestServer } from "../../testing/server";
import { seedClub } from "../testing/holder";
import { cutOutCards, hasPoppler, readQrIn, textOfPdf } from "../testing/pdf";

let server, work;
beforeAll(async () => {
  server = await createTestServer({
    PUBLIC_URL: `http://${"a".repeat(50)}.${"b".repeat(34)}.example`,
  });
  work = vi.spyOn(server.context.work, "run");
});
afterAll(() => server.close());

const chapter = {
  id: "chapter",
  label: "Chapter",
  kind: "text",
  required: false,
};

async function printingClub(values = {}, settings = {}) {
  const club = await seedClub(server, values, {
    printedCards: true,
    form: { ...DEFAULT_SETTINGS.form, questions: [chapter] },
    ...settings,
  });
  const { admin, community, membership } = club;
  const params = { id: community.id };
  const request = (membershipIds) =>
    admin.send(printCards, { params, body: { membershipIds } });
  const sync = adminPhone(server, admin, community.id);
  return {
    ...club,
    request,
    sync,
    configure: (body) => admin.call(updateCommunity, { params, body }),
    onMember: (route, body?) =>
      admin.call(route, { params: { id: membership.id }, body }),
    async print(id = membership.id) {
      expect((await request([id])).statusCode).toBe(200);
      return work.mock.lastCall[1].cards[0].link;
    },
    /** The live verdict, which an admin's phone must share once it has synced. */
    async kindOf(link) {
      server.setTime(server.context.now() + 3000);
      const { kind } = await club.online(link);
      expect((await (await sync()).scan(link)).kind).toBe(
        kind === "valid" ? "validAsOf" : kind,
      );
      return kind;
    },
  };
}

test.runIf(hasPoppler)(
  "every card of a PDF is read at 200 dpi, and names its member",
  async () => {
    const club = await printingClub(
      { name: "Sukarni" },
      { cardColor: "#facc15", cardDetails: ["chapter", "plate"] },
    );
    await club.member.call(editOwnDetails, {
      params: { id: club.membership.id },
      body: {
        photoUrl: await uploadPicture(server, club.member),
        plate: "b 1 a",
      },
    });
    const long =
      "Ráden Ayu Désirée Añindyaswári Kusumaningtyás Purnámasári Nguyễn Łukasiewicz, ST";
    const members = [club.membership];
    for (const name of [long, "W".repeat(80), "Budi 🏍️", ..."ABCDEFG"]) {
      members.push(await seedMember(server, club.community.id, null, { name }));
    }
    const { headers, rawPayload: pdf } = await club.request(
      members.map(({ id }) => id).reverse(),
    );
    expect(headers["content-type"]).toBe("application/pdf");
    const text = textOfPdf(pdf).replace(/\s+/g, " ");
    for (const part of [long, "B1A", "Vario Riders", "0012"])
      expect(text).toContain(part);

    const cards = [...(await cutOutCards(pdf)), ...(await cutOutCards(pdf, 2))];
    for (const [index, { name, memberNo }] of members.entries()) {
      expect(await club.online(await readQrIn(cards[index]))).toMatchObject({
        kind: "valid",
        printed: true,
        member: { name, memberNo },
      });
    }
    expect(await readQrIn(cards[members.length])).toBeUndefined();
  },
  60_000,
);

test("a printed card follows its member's standing with no reprint", async () => {
  const { print, kindOf, onMember, configure } = await printingClub();
  const link = await print();
  expect(await kindOf(link)).toBe("valid");
  for (const [change, kind] of [
    [() => onMember(editMembership, { validUntil: "2020-01-01" }), "expired"],
    [() => onMember(membershipAction("renew"), { months: 12 }), "valid"],
    [() => onMember(membershipAction("suspend"), {}), "revoked"],
    [() => onMember(membershipAction("restore"), {}), "valid"],
    [() => onMember(reissueCard), "valid"],
    [() => configure({ timeZone: "Asia/Makassar" }), "valid"],
    [() => configure({ printedCards: false }), "revoked"],
    [() => configure({ printedCards: true }), "valid"],
    [() => onMember(membershipAction("remove"), {}), "revoked"],
  ]) {
    await change();
    expect(await kindOf(link)).toBe(kind);
  }
});

test("a lost one is voided alone, and the next print replaces it", async () => {
  const { print, kindOf, onMember, community, card } = await printingClub();
  const lost = await print();
  expect(await print()).toBe(lost);
  const another = await print(community.adminMembership.id);
  await onMember(voidPrintedCard);
  await onMember(voidPrintedCard);
  expect(await onMember(getPrintedCard)).toEqual({
    printedAt: null,
    voidedAt: expect.any(String),
  });

  const next = await print();
  expect(await kindOf(lost)).toBe("revoked");
  for (const link of [next, another, card.show()])
    expect(await kindOf(link)).toBe("valid");
});

test("one that a restored server has no record of is still valid, and can be voided", async () => {
  const { print, kindOf, onMember, membership } = await printingClub();
  const link = await print();
  await server.context.db
    .deleteFrom("printedCards")
    .where("membershipId", "=", membership.id)
    .execute();
  expect(await kindOf(link)).toBe("valid");
  await onMember(voidPrintedCard);
  expect(await kindOf(link)).toBe("revoked");
});

test("a phone without the member in its roster says that it must connect", async () => {
  const { print, syncChecker, sync, community } = await printingClub();
  const mustConnect = { kind: "mustSync", printed: true };
  expect(await (await syncChecker())(await print())).toEqual(mustConnect);
  const { scan } = await sync();
  const newcomer = await seedMember(server, community.id, null);
  expect(await scan(await print(newcomer.id))).toEqual(mustConnect);
});

test("the card of a deleted account names nobody", async () => {
  const { print, online, member, kindOf } = await printingClub();
  const link = await print();
  await member.call(deleteMe);
  expect(await online(link)).toEqual({ kind: "revoked", printed: true });
  expect(await kindOf(link)).toBe("revoked");
});

test("the card of an unclaimed entry follows it into a merge, and back out", async () => {
  const { print, online, sync, community, admin } = await printingClub();
  const entry = await seedMember(server, community.id, null, { name: "Agus" });
  const link = await print(entry.id);
  async function expectCardOfAgus() {
    const member = { name: "Agus", memberNo: entry.memberNo };
    expect(await online(link)).toMatchObject({ kind: "valid", member });
    expect(await (await sync()).scan(link)).toMatchObject({
      kind: "validAsOf",
      member,
    });
  }
  await expectCardOfAgus();

  const { id } = await seedMember(server, community.id, await server.signIn(), {
    status: "pending",
  });
  const merged = await admin.call(membershipAction("approve"), {
    params: { id },
    body: { asMembershipId: entry.id },
  });
  await expectCardOfAgus();
  await admin.call(undoClaim, { params: { id: merged.id } });
  await expectCardOfAgus();
});

test("cards that were voided after a merge stay void when it is undone", async () => {
  const { print, online, community, admin, membership } = await printingClub();
  const { db, now } = server.context;
  const entry = await seedMember(server, community.id, null);
  const links = [await print(entry.id)];
  server.setTime(now() + 5000);
  links.push(await print());
  server.setTime(now() + 5000);
  const held = await cardsAndCheckInsOf(db, entry.id, now());
  await moveCardsAndCheckIns(db, entry.id, membership.id);
  await admin.call(voidPrintedCard, { params: { id: membership.id } });
  await returnCardsAndCheckIns(db, membership.id, entry.id, held);
  for (const link of links) expect((await online(link)).kind).toBe("revoked");
});

test("the club's colour and details are on the card and on verdicts, but not on a revoked one", async () => {
  const club = await printingClub(
    { plate: "F1101AS" },
    { cardColor: "#1d4ed8", cardDetails: ["chapter", "plate"] },
  );
  await club.onMember(editMembership, {
    answers: [{ questionId: "chapter", value: "<Bogor>" }],
  });
  const details = [
    { label: { en: "Chapter", id: "Chapter" }, value: "<Bogor>" },
    { label: { en: "Plate", id: "Nopol" }, value: "F1101AS" },
  ];
  expect(await club.member.takeCard()).toMatchObject({
    details,
    colors: { background: "#1d4ed8", text: "#ffffff" },
  });
  const code = await club.print();
  const { scan } = await club.sync();
  for (const link of [code, club.card.show()]) {
    for (const { member } of [await club.online(link), await scan(link)]) {
      expect(member).toMatchObject({ details, color: "#1d4ed8" });
    }
  }
  const { body: page } = await server.anonymous.send(checkCardForPage, {
    body: { code },
  });
  expect(page).toContain("Printed card: compare the photo");
  expect(page).toContain("&lt;Bogor&gt;");

  await club.onMember(voidPrintedCard);
  expect(JSON.stringify(await club.online(code))).not.toMatch(/Bogor|F1101AS/);
});

test("it prints only for members of a club that has turned printing on, up to a limit", async () => {
  const { request, community, membership, configure } = await printingClub();
  const codeFor = async (ids) => (await request(ids)).json().code;
  const applicant = await seedMember(server, community.id, null, {
    status: "pending",
  });
  const { membership: outsider } = await seedClub(server);
  expect(await codeFor([membership.id, applicant.id])).toBe("noCardToPrint");
  expect(await codeFor([membership.id, outsider.id])).toBe("notFound");
  expect(
    await codeFor(
      Array.from({ length: MAX_PRINTED_CARDS + 1 }, () => randomUUID()),
    ),
  ).toBe("tooMany");
  await configure({ printedCards: false });
  expect(await codeFor([membership.id])).toBe("printedCardsOff");
});
