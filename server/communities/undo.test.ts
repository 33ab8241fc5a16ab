import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { listHistory, undoRequest } from "@/core/communities/actionRoutes";
import { editMembership } from "@/core/communities/routes";
import { DAY_MS } from "@/core/dates";
import { actOnAll, reread, revocationsIn, undoIn } from "./testing/approval";
import { act, clubServer, codeOf } from "./testing/club";
import { seedCrowd, seedMember } from "./testing/fixtures";

const site = clubServer();

test.each([
  ["approve", "applicant"],
  ["reject", "applicant"],
  ["renew", "member"],
  ["suspend", "member"],
  ["ban", "member"],
  ["remove", "secondAdmin"],
] as const)(
  "undoing %s leaves the %s as they were, also after a late retry",
  async (action, who) => {
    const club = await site.found({ termMonths: 12 });
    const { membership } = await club[who]();
    const before = await reread(club, membership);
    const options = { requestId: randomUUID(), reason: "A slip" };
    await act(club.admin, action, membership, options);
    expect((await undoIn(club, options.requestId)).counts).toMatchObject({
      done: 1,
      repeated: 0,
    });
    expect((await undoIn(club, options.requestId)).counts).toMatchObject({
      done: 1,
      repeated: 1,
    });
    await act(club.admin, action, membership, options);

    expect(await reread(club, membership)).toEqual({
      ...before,
      updatedAt: expect.any(String),
    });
    expect((await club.history()).slice(0, 2)).toMatchObject([
      { action: "undo", details: { undid: action }, undo: null },
      { action, undo: null, undoneAt: expect.any(String) },
    ]);
    expect(await revocationsIn(site.server, club)).toHaveLength(
      action === "reject" ? 0 : 1,
    );
  },
);

test("undone approvals give their numbers and entries back", async () => {
  const club = await site.found();
  const applicants = [];
  for (let index = 0; index < 40; index++) {
    const details = {
      name: `Rider ${index}`,
      phone: `+62812000001${index + 10}`,
    };
    if (index % 2)
      await seedMember(site.server, club.params.id, null, {
        ...details,
        memberNo: `A-${index}`,
      });
    applicants.push((await club.applicant(details)).membership);
  }
  const requestId = randomUUID();
  const first = await actOnAll(club, "approve", applicants, { requestId });
  expect((await undoIn(club, requestId)).counts.done).toBe(40);
  expect(await club.list({ status: "unclaimed" })).toHaveLength(20);

  const second = await actOnAll(club, "approve", applicants);
  expect(second.items.map(({ memberNo }) => memberNo)).toEqual(
    first.items.map(({ memberNo }) => memberNo),
  );
  expect(second.items.slice(-2)).toMatchObject([
    { memberNo: "0021" },
    { memberNo: "A-39" },
  ]);
});

test("one undo covers a selection sent in parts, less those who have changed since", async () => {
  const club = await site.found({ termMonths: 12 });
  const { db } = site.server.context;
  await seedCrowd(site.server, club.params.id, 600);
  const dates = () =>
    db
      .selectFrom("memberships")
      .select(["id", "validUntil"])
      .where("communityId", "=", club.params.id)
      .orderBy("id")
      .execute();
  const before = await dates();
  const options = { requestId: randomUUID(), brief: true };
  const part = await actOnAll(club, "renew", before.slice(0, 400), options);
  expect([part.items.length, part.counts.done]).toEqual([50, 400]);
  await actOnAll(club, "renew", before.slice(400), options);
  expect((await club.history())[0]?.undo).toEqual({
    requestId: options.requestId,
    count: 601,
  });

  await club.admin.call(editMembership, {
    params: before[0]!,
    body: { name: "Renamed" },
  });
  // As an import does, with no History entry about the member.
  await db
    .updateTable("memberships")
    .set({ validUntil: "2040-01-01" })
    .where("id", "=", before[1]!.id)
    .execute();
  const renewed = await dates();
  expect((await undoIn(club, options.requestId)).counts).toMatchObject({
    done: 599,
    changed: 2,
  });
  expect(await dates()).toEqual([...renewed.slice(0, 2), ...before.slice(2)]);
});

test("another admin undoes one of many from History", async () => {
  const club = await site.found();
  const second = await club.secondAdmin();
  const members = [
    (await club.member()).membership,
    (await club.member()).membership,
  ];
  await actOnAll(club, "remove", members);
  const [{ undo, membershipId }] = (await club.history()) as [
    Awaited<ReturnType<typeof club.history>>[0],
  ];
  await second.call(undoRequest, {
    params: club.params,
    body: { ...undo!, membershipId: membershipId! },
  });
  expect([
    await reread(club, members[0]!),
    await reread(club, members[1]!),
  ]).toMatchObject([{ status: "removed" }, { status: "active" }]);
});

test("a rejection cannot be undone once the person has applied again, nor by another community", async () => {
  const [club, other] = [await site.found(), await site.found()];
  const applicant = await club.applicant();
  const requestId = randomUUID();
  await act(club.admin, "reject", applicant.membership, { requestId });
  expect(await codeOf(undoIn(other, requestId))).toBe("tooLateToUndo");
  await act(club.admin, "reject", await club.apply(applicant));
  expect(await codeOf(undoIn(club, requestId))).toBe("tooLateToUndo");
  expect((await club.history()).map(({ undo }) => !!undo)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test("History offers no undo after a week", async () => {
  const club = await site.found();
  await club.member();
  site.server.setTime(site.server.context.now() + 8 * DAY_MS);
  const admin = await site.server.signIn(club.admin.user.email);
  const { items } = await admin.call(listHistory, { params: club.params });
  expect(items[0]).toMatchObject({ action: "approve", undo: null });
});
