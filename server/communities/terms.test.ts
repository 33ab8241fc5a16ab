import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { actOnMembers } from "@/core/communities/actionRoutes";
import { editMembership } from "@/core/communities/routes";
import { actOnAll, revocationsIn } from "./testing/approval";
import { act, clubServer, codeOf } from "./testing/club";

const site = clubServer();

describe("renewal", () => {
  test.each([
    ["2028-02-29", "2029-02-28"],
    ["2026-03-31", "2028-01-10"],
  ])("takes %s to %s and revokes no card", async (validUntil, renewed) => {
    const club = await site.found({ termMonths: 12 });
    const { membership } = await club.member({ validUntil });
    expect(await act(club.admin, "renew", membership)).toMatchObject({
      status: "active",
      validUntil: renewed,
    });
    expect(await revocationsIn(site.server, club)).toEqual([]);
  });

  test("a retry adds no second term, but a new request does", async () => {
    const club = await site.found({ termMonths: 12 });
    const { membership } = await club.member();
    const renew = async (requestId?: string) =>
      (await act(club.admin, "renew", membership, { requestId })).validUntil;
    expect([await renew(), await renew()]).toEqual([
      "2029-01-10",
      "2029-01-10",
    ]);
    const requestId = randomUUID();
    expect(await Promise.all([renew(requestId), renew(requestId)])).toEqual([
      "2030-01-10",
      "2030-01-10",
    ]);

    const body = {
      action: "renew" as const,
      ids: [membership.id, membership.id],
      months: 6,
      requestId: randomUUID(),
    };
    const many = () =>
      club.admin.call(actOnMembers, { params: club.params, body });
    await many();
    expect((await many()).items).toMatchObject([{ validUntil: "2030-07-10" }]);
  });

  test("a request joins the queue, and two approvals add one term", async () => {
    const club = await site.found({ termMonths: 12 });
    const second = await club.secondAdmin();
    const member = await club.member({ validUntil: "2027-01-20" });
    await act(member, "request-renewal", member.membership);
    expect(await club.list({ status: "waiting" })).toMatchObject([
      { id: member.membership.id, status: "active", renewal: "requested" },
    ]);
    const answers = await Promise.all(
      [club.admin, second].map((admin) =>
        act(admin, "approve", member.membership),
      ),
    );
    expect(answers.map((each) => each.validUntil)).toEqual([
      "2028-01-20",
      "2028-01-20",
    ]);
    expect(await club.list({ status: "waiting" })).toEqual([]);
  });

  test("declining a request leaves the membership as it was", async () => {
    const club = await site.found({ termMonths: 12 });
    const member = await club.member();
    await act(member, "request-renewal", member.membership);
    expect(
      await act(club.admin, "reject", member.membership, {
        reason: "Dues unpaid",
      }),
    ).toMatchObject({
      status: "active",
      validUntil: "2028-01-10",
      renewal: "declined",
      reason: "Dues unpaid",
    });
    expect(await codeOf(act(club.admin, "approve", member.membership))).toBe(
      "membershipChanged",
    );
  });
});

test("renewing many until a date shortens nobody, and says who kept more", async () => {
  const club = await site.found({ termMonths: 12 });
  const members = [];
  for (const validUntil of ["2027-12-31", "2030-12-31", null])
    members.push((await club.member({ validUntil })).membership);
  expect(
    await actOnAll(club, "renew", members, { validUntil: "2028-12-31" }),
  ).toMatchObject({
    items: [{ validUntil: "2028-12-31" }],
    skipped: [
      { validUntil: "2030-12-31", why: "keptLonger" },
      { validUntil: null, why: "keptLonger" },
    ],
    counts: { done: 1, keptLonger: 2 },
  });
  expect(await revocationsIn(site.server, club)).toEqual([]);
});

test("a second try with another length answers with the date that was saved", async () => {
  const club = await site.found({ termMonths: 12 });
  const { membership } = await club.member();
  const requestId = randomUUID();
  await act(club.admin, "renew", membership, { requestId, months: 12 });
  expect(
    await actOnAll(club, "renew", [membership], { requestId, months: 24 }),
  ).toMatchObject({
    items: [{ validUntil: "2029-01-10" }],
    counts: { done: 1, repeated: 1 },
  });
});

test("in a club with a year, founder, joiners, and early and late payers all end on its day", async () => {
  const club = await site.found({ termEnd: "12-31" });
  const early = await club.member();
  const late = await club.member({ validUntil: "2026-12-31" });
  expect([
    club.admin.membership.validUntil,
    early.membership.validUntil,
    (await act(club.admin, "renew", early.membership)).validUntil,
    (await act(club.admin, "renew", late.membership)).validUntil,
  ]).toEqual(["2027-12-31", "2027-12-31", "2028-12-31", "2027-12-31"]);

  const open = await site.found({
    joinMode: "open",
    termEnd: "02-28",
    lateJoinMonths: 2,
  });
  expect((await open.applicant()).membership.validUntil).toBe("2028-02-28");
});

test("a lifetime member who leaves and comes back is one again", async () => {
  const club = await site.found({ termMonths: 12 });
  const member = await club.member({ validUntil: null });
  await act(member, "leave", member.membership);
  const back = await act(club.admin, "approve", await club.apply(member), {
    months: 12,
  });
  expect(back).toMatchObject({
    memberNo: "0002",
    validUntil: null,
    endedAt: null,
  });
});

test("an applicant who was only given a number gets a term", async () => {
  const club = await site.found({ termMonths: 12 });
  const { membership } = await club.applicant();
  await club.admin.call(editMembership, {
    params: membership,
    body: { memberNo: "77" },
  });
  expect(await act(club.admin, "approve", membership)).toMatchObject({
    memberNo: "77",
    validUntil: "2028-01-10",
  });
});

test("a later date clears a declined request", async () => {
  const club = await site.found({ termMonths: 12 });
  const member = await club.member();
  await act(member, "request-renewal", member.membership);
  await act(club.admin, "reject", member.membership, { reason: "Unpaid" });
  expect(
    await club.admin.call(editMembership, {
      params: member.membership,
      body: { validUntil: "2029-01-10" },
    }),
  ).toMatchObject({ renewal: null, reason: null });
});
