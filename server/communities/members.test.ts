import { beforeAll, describe, expect, test } from "vitest";
import { SORT_COLUMNS } from "@/core/communities/memberList";
import * as routes from "@/core/communities/routes";
import { clubServer, codeOf } from "./testing/club";
import { CROWD_FIELDS, seedCrowd, seedMember } from "./testing/fixtures";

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
      {
        name: "Siti Nur'aini",
        plate: "B1234XYZ, F77AB",
        validUntil: "2027-01-09",
      },
      { name: "budi", phone: "+6281200070001", validUntil: "2027-02-10" },
      {
        name: "Wenda",
        email: "papua.rider@gmail.example",
        status: "suspended" as const,
      },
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
    ["f 77 ab", ["Siti Nur'aini"]],
    ["0812-0007-0001", ["budi"]],
    ["+62 812 0007", ["budi"]],
    ["007", ["I Gusti Déwa", "budi"]],
    ["Papua.Rider@gmail.example", ["Wenda"]],
    ["mail", []],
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

  test.each([
    ["memberNo", "asc", "A S b W I"],
    ["memberNo", "desc", "I W b S A"],
    ["validUntil", "asc", "S I b A W"],
    ["status", "asc", "A b I S W"],
    ["joined", "asc", "b I S W A"],
    ["plate", "asc", "S A b I W"],
    ["plate", "desc", "S W I b A"],
  ] as const)("sorts by %s, %s", async (sort, order, initials) => {
    const sorted = await names({ status: "current", sort, order });
    expect(sorted.map((name) => name[0]).join(" ")).toBe(initials);
  });

  test("agrees with the counts, of which only admins see the queue's", async () => {
    const { params } = club;
    expect(await club.admin.call(routes.countMembers, { params })).toEqual({
      active: 3,
      expiring: 1,
      expired: 1,
      suspended: 1,
      unclaimed: 4,
    });
    const stranger = await site.server.signIn();
    expect([
      await club.admin.call(routes.getCommunity, { params }),
      await stranger.call(routes.getCommunity, { params }),
    ]).toMatchObject([
      { memberCount: 3, waitingCount: 1 },
      { memberCount: 1, waitingCount: 0, membership: null },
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

test("pages show everyone once in every order, and a selection covers the whole filter", async () => {
  const { admin, params } = await site.found({
    form: { questions: CROWD_FIELDS },
  });
  await seedCrowd(site.server, params.id, 110, CROWD_FIELDS);
  async function everyone(query: object) {
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await admin.call(routes.listMembers, {
        params,
        query: { ...query, cursor },
      });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return ids;
  }
  const all = (await everyone({})).sort();
  expect(new Set(all).size).toBe(111);
  for (const by of [
    ...SORT_COLUMNS.map((sort) => ({ sort })),
    { sortField: "chapter" },
  ])
    for (const order of ["asc", "desc"])
      expect((await everyone({ ...by, order })).sort()).toEqual(all);

  const body = { status: "unclaimed", q: "0812" } as const;
  const { ids, items } = await admin.call(routes.selectMembers, {
    params,
    body,
  });
  expect(ids).toEqual(await everyone(body));
  expect([ids.length, items.length]).toEqual([110, 50]);
});

test("the owner of the very plate comes first, even if banned", async () => {
  const club = await site.found();
  for (const values of [
    { name: "Abdul", plate: "B1234AB" },
    { name: "Bambang", plate: "AB1AB" },
    { name: "Zul", plate: "D9Z, B1A", status: "banned" as const },
  ])
    await seedMember(site.server, club.params.id, null, values);
  expect((await club.list({ q: "B 1 A" })).slice(0, 3)).toMatchObject([
    { name: "Zul" },
    { name: "Abdul" },
    { name: "Bambang" },
  ]);
});

test.each([
  ["VR-002\r\nvr 3\n\n4, 002;99", [2, 3, 4], ["99"]],
  ["2 3 77", [2, 3], ["77"]],
  [
    "Sudah bayar:\n1. VR-004 Agus\n2) 003\n3. Beni",
    [4, 3],
    ["Sudah bayar:", "3. Beni"],
  ],
  ["004\tAgus\nJKT 002\n002 Agus 3", [4], ["JKT 002", "002 Agus 3"]],
])(
  "the pasted list %j selects only those whom it clearly names",
  async (numbers, found, notFound) => {
    const { admin, params } = await site.found({
      numberPrefix: "VR-",
      numberDigits: 3,
    });
    for (let count = 0; count < 3; count++)
      await seedMember(site.server, params.id, null);
    expect(
      await admin.call(routes.selectMembers, { params, body: { numbers } }),
    ).toMatchObject({
      items: found.map((serial) => ({ memberNo: `VR-00${serial}` })),
      notFound,
    });
  },
);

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
