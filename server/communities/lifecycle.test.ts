import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import { MAX_FOUNDED } from "@/core/communities/community";
import { listHistory } from "@/core/communities/actionRoutes";
import * as routes from "@/core/communities/routes";
import { adminIds } from "./access";
import { clubServer, codeOf } from "./testing/club";
import { viewOwnCommunities } from "./views";

const site = clubServer();

test("a retried creation makes one community, and an id cannot be taken over", async () => {
  const founder = await site.server.signIn();
  const body = { id: randomUUID(), name: "Once" };
  await Promise.all(
    [1, 2].map(() => founder.call(routes.createCommunity, { body })),
  );
  expect((await founder.call(routes.listMyCommunities)).items).toMatchObject([
    { name: "Once", memberCount: 1, membership: { role: "admin" } },
  ]);
  const other = await site.server.signIn();
  expect(await codeOf(other.call(routes.createCommunity, { body }))).toBe(
    "invalid",
  );
});

test("the limit on founding holds for requests made at once", async () => {
  const founder = await site.server.signIn();
  const codes = await Promise.all(
    Array.from({ length: MAX_FOUNDED + 2 }, () =>
      codeOf(founder.call(routes.createCommunity, { body: { name: "Many" } })),
    ),
  );
  expect(codes.filter((code) => code !== "ok")).toEqual([
    "tooManyCommunities",
    "tooManyCommunities",
  ]);
});

test("a founder's bare number takes the club's form, and only one that founding chose is automatic", async () => {
  async function founder(memberNo?: string) {
    const { admin } = await site.found({ numberPrefix: "VR-", memberNo });
    return site.server.context.db
      .selectFrom("memberships")
      .select(["memberNo", "automaticNumber", "automaticDate"])
      .where("id", "=", admin.membership.id)
      .executeTakeFirst();
  }
  expect([await founder("5"), await founder()]).toEqual([
    { memberNo: "VR-0005", automaticNumber: 0, automaticDate: 1 },
    { memberNo: "VR-0001", automaticNumber: 1, automaticDate: 1 },
  ]);
});

test("rules must exist to be accepted, and a contact's phone number must be one", async () => {
  const form = { mustAcceptRules: true };
  expect(await codeOf(site.found({ form }))).toBe("noRulesToAccept");
  const { admin, params } = await site.found({ form, rules: "Be kind." });
  const change = (body: object) =>
    admin.call(routes.updateCommunity, { params, body });
  expect(await codeOf(change({ rules: " " }))).toBe("noRulesToAccept");

  const contact = (phone: string) =>
    change({ contacts: [{ name: "Sari", phone }] });
  expect(await codeOf(contact("0812"))).toBe("badPhone");
  expect((await contact("0812 0000 0001")).contacts).toEqual([
    { name: "Sari", phone: "+6281200000001", email: "" },
  ]);
});

test("listed communities are found by name or city, without their invite code", async () => {
  const { community } = await site.found({
    name: "Véspa Klasik",
    city: "Solo",
  });
  const stranger = await site.server.signIn();
  const found = await stranger.call(routes.discoverCommunities, {
    query: { q: "solo vespa" },
  });
  expect(found.items).toMatchObject([{ id: community.id, memberCount: 1 }]);
  const seen = await stranger.call(routes.getCommunity, { params: community });
  expect(JSON.stringify([found, seen])).not.toContain("invite");
});

test("a person's list takes two queries however many communities it holds", async () => {
  const person = await site.server.signIn();
  for (let count = 0; count < 5; count++)
    await (await site.found({ joinMode: "open" })).apply(person);
  let queries = 0;
  const counting = site.server.context.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queries++;
      return result;
    },
  });
  const list = await viewOwnCommunities(counting, person.user.id, Date.now());
  expect([list.length, queries]).toEqual([5, 2]);
});

test("a change of settings touches only what was sent, and turning cards off revokes them", async () => {
  const club = await site.found({ city: "Solo", termMonths: 12 });
  const { params } = club;
  const changed = await club.admin.call(routes.updateCommunity, {
    params,
    body: { cardEnabled: false, city: "Solo" },
  });
  expect(changed).toEqual({ ...club.community, cardEnabled: false });
  expect((await club.history())[0]).toMatchObject({
    action: "settings",
    details: { fields: ["cardEnabled"] },
  });
  const revocations = await site.server.context.db
    .selectFrom("cardRevocations")
    .select("prefix")
    .where("communityId", "=", params.id)
    .execute();
  expect(revocations).toHaveLength(1);
});

test("deleting needs the name, and tells the applicants", async () => {
  const club = await site.found();
  const { admin, params } = club;
  const person = await site.server.signIn();
  await club.apply(person);

  const remove = (confirm: string) =>
    codeOf(admin.call(routes.deleteCommunity, { params, query: { confirm } }));
  expect(await remove("Vario")).toBe("confirmationMismatch");
  expect(await remove(" vario  riders")).toBe("ok");
  expect(site.server.published.at(-1)).toMatchObject({
    audience: { users: expect.arrayContaining([person.user.id]) },
  });
  expect((await person.call(routes.listMyCommunities)).items).toEqual([]);
});

describe("deleting an account", () => {
  test("waits until a sole admin has named a successor", async () => {
    const club = await site.found();
    const { admin, params } = club;
    expect((await admin.call(routes.listSoleAdminships)).items).toEqual([
      { id: params.id, name: "Vario Riders" },
    ]);
    expect(await codeOf(admin.call(deleteMe))).toBe("lastAdmin");
    const successor = await club.secondAdmin();
    expect((await admin.call(routes.listSoleAdminships)).items).toEqual([]);
    await admin.call(deleteMe);

    const members = await successor.call(routes.listMembers, { params });
    const history = await successor.call(listHistory, { params });
    expect(members.items).toHaveLength(1);
    expect(history.items[1]).toMatchObject({
      action: "promote",
      actorName: null,
    });
  });

  test("by two admins at once leaves one", async () => {
    const club = await site.found();
    const admins = [club.admin, await club.secondAdmin()];
    const codes = await Promise.all(
      admins.map(({ call }) => codeOf(call(deleteMe))),
    );
    expect(codes.sort()).toEqual(["lastAdmin", "ok"]);
    expect(await adminIds(site.server.context.db, club.params.id)).toHaveLength(
      1,
    );
  });

  test("does not pass its number to the next member", async () => {
    const club = await site.found();
    await (await club.member()).call(deleteMe);
    expect((await club.member()).membership.memberNo).toBe("0003");
  });
});
