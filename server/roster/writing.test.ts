import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { listHistory, membershipAction } from "@/core/communities/actionRoutes";
import { MEGABYTE } from "@/core/media/limits";
import { ROSTER_QUOTA_MB } from "@/core/roster/fields";
import { issueClaimCodes } from "@/core/roster/routes";
import { seedMember } from "../communities/testing/fixtures";
import { createTestServer, type TestServer } from "../testing/server";
import { createClub } from "./testing/roster";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer({ LOG_LEVEL: "silent" });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

/** Without numbers, so that only their phones keep them from being added twice. */
const manyRows = (count: number) =>
  [
    "Nama,HP,Chapter",
    ...Array.from(
      { length: count },
      (_, at) => `Ana,0812${10_000_000 + at},Bogor`,
    ),
  ].join("\n");

/** Runs something between the next plan and its writing. */
function afterPlanning(meanwhile: () => Promise<unknown>) {
  const { work } = server.context;
  const run = work.run.bind(work);
  vi.spyOn(work, "run").mockImplementationOnce(async (...task) => {
    const planned = await run(...task);
    await meanwhile();
    return planned;
  });
}

test("a retry after a lost answer gives the true counts", async () => {
  const club = await createClub(server);
  const query = { requestId: crypto.randomUUID() };
  const { counts } = await club.import(manyRows(3), query);
  expect(counts.added).toBe(3);
  expect((await club.import(manyRows(3), query)).counts).toEqual(counts);
});

test("a retry finishes an import that failed half way", async () => {
  const club = await createClub(server);
  const [file, query] = [manyRows(1200), { requestId: crypto.randomUUID() }];
  vi.spyOn(server.context.bus, "publish").mockImplementationOnce(() => {
    throw new Error("Stopped after the first batch");
  });
  await expect(club.import(file, query)).rejects.toMatchObject({
    code: "unexpected",
  });
  expect(await club.entries()).toHaveLength(200);

  expect((await club.import(file, query)).counts).toEqual({
    added: 1200,
    updated: 0,
    ignored: 0,
    bad: 0,
  });
  const numbers = (await club.entries()).map(({ memberNo }) => memberNo);
  expect([numbers.length, new Set(numbers).size]).toEqual([1200, 1200]);
  expect(await club.fields()).toHaveLength(1);
  expect((await club.admin.call(listHistory, club)).items).toMatchObject([
    { action: "import", details: { added: 1200 } },
    { action: "create" },
  ]);
});

test("two large imports at once add each member once", async () => {
  const club = await createClub(server);
  await Promise.allSettled([
    club.import(manyRows(1200)),
    club.import(manyRows(1200)),
  ]);
  expect(await club.entries()).toHaveLength(1200);
});

test("codes for many entries come once each", async () => {
  const club = await createClub(server);
  await club.import(manyRows(400));
  const { items } = await club.admin.call(issueClaimCodes, {
    ...club,
    body: {},
  });
  expect(new Set(items.map(({ id }) => id)).size).toBe(400);
  const history = await club.admin.call(listHistory, club);
  expect(history.items[0]).toMatchObject({
    action: "claim-code",
    details: { added: 400 },
  });
});

test("a number that someone takes during an import is not given twice", async () => {
  const club = await createClub(server);
  afterPlanning(() => seedMember(server, club.id, null));
  await club.import(manyRows(1));
  expect(await club.entries()).toMatchObject([
    { memberNo: "0002" },
    { memberNo: "0003", name: "Ana" },
  ]);
});

test("ticks do not cover a renewal that came after the preview", async () => {
  const club = await createClub(server, { termMonths: 12 });
  const { id } = await seedMember(server, club.id, null, {
    memberNo: "007",
    validUntil: "2090-12-31",
  });
  const file = "NRA,Berlaku\n007,2089";
  const { digest } = await club.import(file, { dryRun: "true" });
  afterPlanning(() =>
    club.admin.call(membershipAction("renew"), { params: { id }, body: {} }),
  );
  await expect(
    club.import(file, { confirm: "all", digest }),
  ).rejects.toMatchObject({ code: "rosterChanged" });
  expect((await club.entry("007")).validUntil).toBe("2091-12-31");
});

test("imports count towards their account's quota", async () => {
  const club = await createClub(server);
  await club.import(manyRows(1));
  await server.context.db
    .updateTable("rosterImports")
    .set({ bytes: ROSTER_QUOTA_MB * MEGABYTE - 2500 })
    .where("communityId", "=", club.id)
    .execute();
  await club.import(manyRows(10));
  await expect(club.import(manyRows(20))).rejects.toMatchObject({
    code: "rosterQuota",
  });
  expect(await club.entries()).toHaveLength(10);
});
