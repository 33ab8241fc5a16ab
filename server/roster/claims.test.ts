import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";
import { deleteMe, getMe } from "@/core/accounts/routes";
import { getAnnouncement, setGoing } from "@/core/announcements/routes";
import { listHistory, membershipAction } from "@/core/communities/actionRoutes";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { getCommunity, joinCommunity } from "@/core/communities/routes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import * as routes from "@/core/roster/routes";
import { postActivity } from "../attendance/testing/gate";
import { seedMember } from "../communities/testing/fixtures";
import {
  createTestServer,
  type Person,
  type TestServer,
} from "../testing/server";
import { createClub } from "./testing/roster";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterEach(() => server.setTime(Date.now()));
afterAll(() => server.close());

/** A club that has imported Sukarni by her address, and Budi by his phone alone. */
async function importedClub(settings = {}) {
  const club = await createClub(server, settings);
  const sukarni = await server.signIn();
  const file = `memberNo,name,email,phone,validUntil
007,Sukarni,${sukarni.user.email},,2090-03-31
013,Budi,,081200000003,2090-12-31`;
  await club.import(file);
  const codeFor = async (memberNo: string) => {
    const { id } = await club.entry(memberNo);
    return (await club.admin.call(routes.issueClaimCode, { params: { id } }))
      .code;
  };
  const undo = (id: string) =>
    club.admin.call(routes.undoClaim, { params: { id } });
  return { ...club, sukarni, file, codeFor, undo };
}

const redeem = (person: Person, code: string, more = {}) =>
  person.call(routes.redeemClaimCode, { body: { code, ...more } });
const offersOf = async (person: Person) =>
  (await person.call(routes.listClaimOffers)).items;
const ownIn = async (club: { params: { id: string } }, person: Person) =>
  (await person.call(getCommunity, club)).membership;
const refusal = (answer: Promise<unknown>) =>
  answer.then(
    () => "accepted",
    (error) => error.code,
  );

describe("by e-mail", () => {
  test("an import only offers; accepting admits, also to an invite-only community", async () => {
    const club = await importedClub({ listed: false });
    expect(await refusal(ownIn(club, club.sukarni))).toBe("notFound");
    expect(await offersOf(club.sukarni)).toMatchObject([
      { communityId: club.id, communityName: "Vario Riders", memberNo: "007" },
    ]);

    const accept = () =>
      club.sukarni.call(routes.acceptClaimOffer, { ...club, body: undefined });
    const membership = await accept();
    expect(membership).toMatchObject({
      status: "active",
      role: "member",
      memberNo: "007",
      validUntil: "2090-03-31",
    });
    expect(await accept()).toEqual(membership);
    expect(await offersOf(club.sukarni)).toEqual([]);
  });

  test("joining claims the entry, with no approval", async () => {
    const club = await importedClub();
    const joined = await club.sukarni.call(joinCommunity, {
      params: club.params,
      body: { name: "Karni" },
    });
    expect(joined).toMatchObject({ status: "active", memberNo: "007" });
    expect(await club.entries()).toHaveLength(2);
  });

  test("a declined offer does not come back with the next import", async () => {
    const club = await importedClub();
    await club.sukarni.call(routes.declineClaimOffer, club);
    await club.import(club.file);
    expect(await offersOf(club.sukarni)).toEqual([]);
  });

  test("a waiting application gives way to the claim", async () => {
    const club = await importedClub();
    await seedMember(server, club.id, club.sukarni, { status: "pending" });
    await club.sukarni.call(routes.acceptClaimOffer, {
      ...club,
      body: undefined,
    });
    expect(await club.entries()).toMatchObject([
      { memberNo: "007", status: "active", requestedAt: null },
      { memberNo: "013" },
    ]);
  });

  test.each(["banned", "removed"] as const)(
    "one who is %s gets no way back",
    async (status) => {
      const club = await importedClub();
      await seedMember(server, club.id, club.sukarni, { status });
      expect(await offersOf(club.sukarni)).toEqual([]);
      expect(
        await refusal(
          club.sukarni.call(routes.acceptClaimOffer, {
            ...club,
            body: undefined,
          }),
        ),
      ).toBe("claimBarred");
    },
  );

  test("a banned entry bars its address, also for one who applied before", async () => {
    const club = await importedClub({ joinMode: "open" });
    await seedMember(server, club.id, club.sukarni, { status: "withdrawn" });
    await club.admin.call(membershipAction("ban"), {
      params: { id: (await club.entry("007")).id },
      body: {},
    });
    expect(
      await refusal(
        club.sukarni.call(joinCommunity, {
          params: club.params,
          body: { name: "Sukarni" },
        }),
      ),
    ).toBe("banned");
  });
});

describe("by code", () => {
  test("it is stored hashed, forgives typing, and works for one person", async () => {
    const club = await importedClub();
    const code = await club.codeFor("013");
    const stored = await server.context.db
      .selectFrom("claimCodes")
      .selectAll()
      .execute();
    expect(JSON.stringify(stored).replaceAll("-", "")).not.toContain(
      code.replaceAll("-", ""),
    );

    const budi = await server.signIn();
    const typed = code.toLowerCase().replaceAll("-", " ").replaceAll("0", "o");
    expect(
      await budi.call(routes.previewClaimCode, { body: { code: typed } }),
    ).toMatchObject({ name: "Budi" });
    expect(await ownIn(club, budi)).toBeNull();

    const membership = await redeem(
      budi,
      `Hi! https://example.com/claim/${code}`,
    );
    expect(membership).toMatchObject({
      memberNo: "013",
      status: "active",
      role: "member",
    });
    expect(await redeem(budi, code)).toEqual(membership);
    expect(await refusal(redeem(await server.signIn(), code))).toBe(
      "claimCodeWrong",
    );
    expect(await refusal(redeem(budi, await club.codeFor("007")))).toBe(
      "claimedAnother",
    );
  });

  test("of five people with one code, one gets the entry", async () => {
    const club = await importedClub();
    const code = await club.codeFor("013");
    const people = await Promise.all(
      [1, 2, 3, 4, 5].map(() => server.signIn()),
    );
    const outcomes = await Promise.all(
      people.map((each) => refusal(redeem(each, code))),
    );
    expect(outcomes.sort()).toEqual([
      "accepted",
      ...Array(4).fill("claimCodeWrong"),
    ]);
  });

  test("it stops working when replaced, when expired, and when its entry is removed", async () => {
    const club = await importedClub();
    const [replaced, current] = [
      await club.codeFor("013"),
      await club.codeFor("013"),
    ];
    const ofRemoved = await club.codeFor("007");
    const { id } = await club.entry("007");
    await club.admin.call(membershipAction("remove"), {
      params: { id },
      body: {},
    });
    for (const code of [replaced, ofRemoved])
      expect(await refusal(redeem(await server.signIn(), code))).toBe(
        "claimCodeWrong",
      );

    server.setTime(Date.now() + 31 * DAY_MS);
    expect(await refusal(redeem(await server.signIn(), current))).toBe(
      "claimCodeWrong",
    );
  });

  test("five wrong tries an hour are allowed, however many come at once", async () => {
    const code = await (await importedClub()).codeFor("013");
    const guesser = await server.signIn();
    const outcomes = await Promise.all(
      Array.from({ length: 9 }, (_, at) =>
        refusal(redeem(guesser, `AAAA-AAAA-AAA${at}`)),
      ),
    );
    expect(outcomes.filter((each) => each === "claimCodeWrong")).toHaveLength(
      5,
    );
    expect(await refusal(redeem(guesser, code))).toBe("claimTooManyTries");

    server.setTime(Date.now() + HOUR_MS + 1000);
    expect(
      await refusal(redeem(await server.signIn(guesser.user.email), code)),
    ).toBe("accepted");
  });

  test("codes in bulk spare those that are out, and a retry covers the same people", async () => {
    const club = await importedClub();
    const sent = await club.codeFor("007");
    const issue = async (body: object) =>
      (
        await club.admin.call(routes.issueClaimCodes, {
          params: club.params,
          body,
        })
      ).items;
    const requestId = crypto.randomUUID();
    await issue({ requestId });
    const retried = await issue({ requestId });
    expect(retried).toMatchObject([
      { memberNo: "013", phone: "+6281200000003" },
    ]);
    expect(await issue({})).toEqual([]);

    await redeem(club.sukarni, sent);
    expect(await club.admin.call(routes.getClaimProgress, club)).toEqual({
      claimed: 1,
      unclaimed: 1,
      withoutCode: 0,
    });
    expect(
      (await club.admin.call(routes.listUnclaimed, club)).items,
    ).toMatchObject([
      { memberNo: "013", codeExpiresAt: retried[0]?.codeExpiresAt },
    ]);
    expect(await issue({ replace: true })).toHaveLength(1);
  });

  test("importing again keeps a claim made from another address", async () => {
    const club = await importedClub();
    await redeem(await server.signIn(), await club.codeFor("007"));
    const before = await club.entries();
    await club.import(club.file);
    await club.import(`name,email\nSukarni,${club.sukarni.user.email}`);
    expect(await club.entries()).toEqual(before);
  });

  test("deleting the account takes the claim's record with it", async () => {
    const club = await importedClub();
    const { id } = await club.sukarni.call(routes.acceptClaimOffer, {
      ...club,
      body: undefined,
    });
    await club.sukarni.call(deleteMe);
    const claims = server.context.db.selectFrom("claims").selectAll();
    expect(await claims.where("membershipId", "=", id).execute()).toEqual([]);
  });
});

test("a member who opens another's link is told who they are, and must confirm", async () => {
  const club = await importedClub();
  const code = await club.codeFor("013");
  const { own } = await club.admin.call(routes.previewClaimCode, {
    body: { code },
  });
  expect(own).toEqual({ name: club.adminMembership.name, memberNo: "0001" });
  await expect(redeem(club.admin, code)).rejects.toMatchObject({
    code: "claimNeedsConfirming",
    params: { memberNo: "0001" },
  });
  expect(await redeem(await server.signIn(), code)).toMatchObject({
    name: "Budi",
  });
});

test("a removed member who opens their link again learns their true status", async () => {
  const club = await importedClub({ listed: false });
  const [code, budi] = [await club.codeFor("013"), await server.signIn()];
  const { id } = await redeem(budi, code);
  await club.admin.call(membershipAction("remove"), {
    params: { id },
    body: {},
  });
  expect(
    await budi.call(routes.previewClaimCode, { body: { code } }),
  ).toMatchObject({ kind: "claimed", status: "removed", admins: [] });
  expect(await redeem(budi, code)).toMatchObject({ status: "removed" });
});

test("an offer says who is behind it, and counts only people who have joined", async () => {
  const club = await importedClub({ city: "Bogor" });
  expect(await offersOf(club.sukarni)).toMatchObject([
    { admins: [club.adminMembership.name], joinedCount: 1, city: "Bogor" },
  ]);
});

test("an account with no name takes the roster's", async () => {
  const code = await (await importedClub()).codeFor("013");
  const nameless = await server.signIn("nameless@example.com", "");
  await redeem(nameless, code);
  expect(await nameless.call(getMe)).toMatchObject({ displayName: "Budi" });
});

describe("in a club that requires a phone number, a shirt size and its rules", () => {
  const settings = {
    rules: "Wear a helmet.",
    form: {
      ...DEFAULT_SETTINGS.form,
      phone: "required",
      mustAcceptRules: true,
      questions: [
        { id: "size", label: "Size", kind: "text", required: true },
        {
          id: "note",
          label: "Note",
          kind: "text",
          required: true,
          adminOnly: true,
        },
      ],
    },
  };
  const given = {
    acceptsRules: true,
    answers: [{ questionId: "size", value: "L" }],
  };

  test("joining keeps a new phone number and the acceptance", async () => {
    const club = await importedClub(settings);
    await club.import("memberNo,phone\n007,081200000001");
    const joined = await club.sukarni.call(joinCommunity, {
      params: club.params,
      body: { name: "Karni", phone: "081200000009", ...given },
    });
    expect(joined).toMatchObject({
      memberNo: "007",
      phone: "+6281200000009",
      rulesAcceptedAt: expect.any(String),
    });
  });

  test("a claim asks for what the entry lacks, and nothing else", async () => {
    const club = await importedClub(settings);
    const [code, budi] = [await club.codeFor("013"), await server.signIn()];
    const { missing } = await budi.call(routes.previewClaimCode, {
      body: { code },
    });
    expect(missing).toMatchObject({
      details: [],
      form: { questions: [{ id: "size" }] },
      rules: settings.rules,
    });
    expect((await offersOf(club.sukarni))[0]?.missing?.details).toEqual([
      "phone",
    ]);

    expect(await refusal(redeem(budi, code))).toBe("required");
    expect(await redeem(budi, code, given)).toMatchObject({
      phone: "+6281200000003",
      answers: [{ value: "L" }],
      rulesAcceptedAt: expect.any(String),
    });
  });
});

test.each(["ban", "demote", "leave"] as const)(
  "the codes of an admin are void after a %s",
  async (action) => {
    const club = await importedClub();
    const other = await server.signIn();
    const { id } = await seedMember(server, club.id, other, { role: "admin" });
    const { items } = await other.call(routes.issueClaimCodes, {
      params: club.params,
      body: {},
    });
    await (action === "leave" ? other : club.admin).call(
      membershipAction(action),
      { params: { id }, body: {} },
    );
    expect(await refusal(redeem(await server.signIn(), items[0]!.code))).toBe(
      "claimCodeWrong",
    );
    expect(await club.admin.call(routes.getClaimProgress, club)).toMatchObject({
      unclaimed: 2,
      withoutCode: 2,
    });
  },
);

describe("moving to a new account", () => {
  async function clubWithMover(values = {}) {
    const club = await importedClub();
    const [old, fresh] = [await server.signIn(), await server.signIn()];
    const { id } = await seedMember(server, club.id, old, {
      memberNo: "042",
      validUntil: "2090-01-31",
      ...values,
    });
    return { club, old, fresh, id, code: await club.codeFor("042") };
  }

  test("keeps number, dates and history, revokes the cards and leaves the role behind", async () => {
    const { club, old, fresh, id, code } = await clubWithMover({
      role: "admin",
    });
    await old.send(routes.exportRoster, club);
    expect(await redeem(old, code)).toMatchObject({ role: "admin" });
    expect(await redeem(fresh, code)).toMatchObject({
      id,
      userId: fresh.user.id,
      email: fresh.user.email,
      name: old.user.displayName,
      memberNo: "042",
      validUntil: "2090-01-31",
      role: "member",
    });
    expect(await ownIn(club, old)).toBeNull();
    expect(await refusal(redeem(old, code))).toBe("claimCodeWrong");
    const revocations = server.context.db
      .selectFrom("cardRevocations")
      .selectAll();
    expect(
      await revocations.where("communityId", "=", club.id).execute(),
    ).toHaveLength(1);

    await old.call(deleteMe);
    const { items } = await club.admin.call(listHistory, club);
    expect(items.slice(0, 3)).toMatchObject([
      { action: "move", membershipId: id },
      { action: "export", actorName: old.user.displayName },
      { action: "move-code", membershipId: id },
    ]);
  });

  test("keeps the activities that the person is going to", async () => {
    const { club, old, fresh, code } = await clubWithMover();
    const params = { id: (await postActivity(club.admin, club.id)).id };
    await old.call(setGoing, { params, body: { going: true } });
    await redeem(fresh, code);
    expect(await fresh.call(getAnnouncement, { params })).toMatchObject({
      going: true,
      goingCount: 1,
    });
  });

  test("takes the place of the new account's application, and a suspension moves too", async () => {
    const { club, fresh, code } = await clubWithMover({ status: "suspended" });
    await seedMember(server, club.id, fresh, { status: "pending" });
    expect(await redeem(fresh, code)).toMatchObject({
      memberNo: "042",
      status: "suspended",
      requestedAt: null,
    });
    expect(await club.entries()).toHaveLength(3);
  });

  test("can be called off, and never takes a club's only admin", async () => {
    const { club, fresh, id, code } = await clubWithMover();
    await club.admin.call(routes.voidClaimCode, { params: { id } });
    expect(await refusal(redeem(fresh, code))).toBe("claimCodeWrong");
    expect(
      await refusal(
        club.admin.call(routes.issueClaimCode, {
          params: club.adminMembership,
        }),
      ),
    ).toBe("lastAdmin");
  });
});

describe("undoing", () => {
  test("takes the entry back whole, voids the card and lets the right person claim", async () => {
    const club = await importedClub();
    const wrong = await server.signIn();
    const code = await club.codeFor("007");
    const { id } = await redeem(wrong, code);

    expect(await club.undo(id)).toMatchObject({
      userId: null,
      memberNo: "007",
      email: club.sukarni.user.email,
      validUntil: "2090-03-31",
    });
    expect(await ownIn(club, wrong)).toMatchObject({
      status: "withdrawn",
      memberNo: null,
      name: wrong.user.displayName,
    });
    const revocations = server.context.db
      .selectFrom("cardRevocations")
      .selectAll();
    expect(
      await revocations.where("communityId", "=", club.id).execute(),
    ).toHaveLength(1);
    expect(await refusal(club.undo(id))).toBe("notClaimed");
    expect(await refusal(redeem(wrong, code))).toBe("claimCodeWrong");

    expect((await club.import(club.file)).counts.ignored).toBe(2);
    expect(
      await club.sukarni.call(routes.acceptClaimOffer, {
        ...club,
        body: undefined,
      }),
    ).toMatchObject({ memberNo: "007" });
  });

  test("a claim by e-mail is not offered again", async () => {
    const club = await importedClub();
    await club.undo(
      (
        await club.sukarni.call(routes.acceptClaimOffer, {
          ...club,
          body: undefined,
        })
      ).id,
    );
    const joined = await club.sukarni.call(joinCommunity, {
      params: club.params,
      body: { name: "Karni" },
    });
    expect(joined).toMatchObject({ status: "pending", memberNo: null });
  });

  test("one who had joined already gets the old number, and their own back", async () => {
    const club = await importedClub();
    const { memberNo } = club.adminMembership;
    const merged = await redeem(club.admin, await club.codeFor("013"), {
      confirm: true,
    });
    expect(merged).toMatchObject({
      memberNo: "013",
      role: "admin",
      validUntil: null,
    });
    expect(await club.entries()).toHaveLength(1);
    expect((await club.import(club.file)).counts.added).toBe(0);

    expect(await club.undo(merged.id)).toMatchObject({
      memberNo: "013",
      validUntil: "2090-12-31",
    });
    expect(await ownIn(club, club.admin)).toMatchObject({
      memberNo,
      role: "admin",
      phone: null,
    });
  });

  test("a ban stays with the person, not with the entry", async () => {
    const club = await importedClub();
    const wrong = await server.signIn();
    const { id } = await redeem(wrong, await club.codeFor("013"));
    await club.admin.call(membershipAction("ban"), {
      params: { id },
      body: {},
    });
    expect(await club.undo(id)).toMatchObject({ status: "active" });
    expect(await refusal(redeem(wrong, await club.codeFor("013")))).toBe(
      "claimBarred",
    );
  });
});
