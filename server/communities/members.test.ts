import { beforeAll, describe, expect, test } from "vitest";
import * as routes from "@/core/communities/routes";
import { clubServer, codeOf } from "./testing/club";
import { seedMember } from "./testing/fixtures";

const site = clubServer();

describe("the member list", () => {
  let club: Awaited<ReturnType<typeof site.found>>;
  beforeAll(async () => {
    club = await site.found();
    await club.admin.call(routes.editMembership, {
      params: club.admin.membership,
      body: { name: "Admin" },
    });
    for (const values of [
      { name: "I Gusti Déwa", memberNo: "007", validUntil: "2027-02-09" },
      { name: "Siti Nur'aini", plate: "B1234XYZ", validUntil: "2027-01-09" },
      { name: "budi", phone: "+6281200070001", validUntil: "2027-02-10" },
      { name: "Wenda", status: "suspended" as const },
      { name: "Yohanes", status: "left" as const },
    ])
      await seedMember(site.server, club.params.id, null, values);
    await club.applicant({ name: "Zahra" });
  });
  const names = async (query: Parameters<typeof club.list>[0]) =>
    (await club.list(query)).map(({ name }) => name);

  test.each([
    ["DEWA gusti", ["I Gusti Déwa"]],
    ["nuraini", ["Siti Nur'aini"]],
    ["Nur’aini", ["Siti Nur'aini"]],
    ["b 1234 xyz", ["Siti Nur'aini"]],
    ["0812-0007-0001", ["budi"]],
    ["+62 812 0007", ["budi"]],
    ["007", ["I Gusti Déwa", "budi"]],
    ["%", []],
    ["b_di", []],
  ])("finds %s", async (q, expected) => {
    expect(await names({ q })).toEqual(expected);
  });

  test.each([
    ["active", ["Admin", "budi", "I Gusti Déwa"]],
    ["expiring", ["I Gusti Déwa"]],
    ["expired", ["Siti Nur'aini"]],
    ["suspended", ["Wenda"]],
    ["former", ["Yohanes"]],
    ["pending", ["Zahra"]],
    ["admins", ["Admin"]],
    ["unclaimed", ["budi", "I Gusti Déwa", "Siti Nur'aini", "Wenda"]],
  ] as const)("filters by %s", async (status, expected) => {
    expect(await names({ status })).toEqual(expected);
  });

  test("agrees with the counts, of which only admins see the queue's", async () => {
    const { params } = club;
    expect(await club.admin.call(routes.countMembers, { params })).toEqual({
      active: 3,
      expiring: 1,
      expired: 1,
      suspended: 1,
    });
    const stranger = await site.server.signIn();
    expect([
      await club.admin.call(routes.getCommunity, { params }),
      await stranger.call(routes.getCommunity, { params }),
    ]).toMatchObject([
      { memberCount: 3, waitingCount: 1 },
      { memberCount: 3, waitingCount: 0, membership: null },
    ]);
  });
});

test("pages show everyone once, namesakes included", async () => {
  const { admin, params } = await site.found();
  for (let count = 0; count < 60; count++)
    await seedMember(site.server, params.id, null, { name: "Budi" });
  const page = (cursor?: string) =>
    admin.call(routes.listMembers, { params, query: { cursor } });
  const first = await page();
  const last = await page(first.nextCursor!);
  expect(last.nextCursor).toBeNull();
  const ids = [...first.items, ...last.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([61, 61]);
  expect(await codeOf(page("nonsense"))).toBe("invalid");
});

test("members change their contact details, but not what the card vouches for", async () => {
  const club = await site.found();
  const member = await club.member();
  const membership = await member.call(routes.editOwnDetails, {
    params: member.membership,
    body: { phone: "0812 0000 0009", name: "Another", memberNo: "1" } as never,
  });
  expect(membership).toMatchObject({
    name: member.membership.name,
    memberNo: "0002",
  });
  expect(await club.list({ q: "081200000009" })).toEqual([membership]);
});

test("a membership expires at midnight where the community is", async () => {
  const club = await site.found({ timeZone: "Asia/Makassar" });
  const member = await club.member({ validUntil: "2027-03-31" });
  async function standingAt(instant: string) {
    site.server.setTime(instant);
    const { call } = await site.server.signIn(member.user.email);
    const seen = await call(routes.getCommunity, { params: club.params });
    return [seen.membership?.status, seen.memberCount];
  }
  expect(await standingAt("2027-03-31T15:59:00Z")).toEqual(["active", 2]);
  expect(await standingAt("2027-03-31T16:00:00Z")).toEqual(["expired", 1]);
});
