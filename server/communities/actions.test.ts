import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import * as routes from "@/core/communities/routes";
import { adminIds } from "./access";
import { act, clubServer, codeOf } from "./testing/club";
import { seedMember } from "./testing/fixtures";

const site = clubServer();

const revocations = (communityId: string) =>
  site.server.context.db
    .selectFrom("cardRevocations")
    .selectAll()
    .where("communityId", "=", communityId)
    .execute();

describe("approval", () => {
  test("gives the next number and the term, and tells the member and the admins", async () => {
    const club = await site.found({
      numberPrefix: "VR-",
      numberDigits: 3,
      nextNumber: 41,
      termMonths: 12,
    });
    const { entry, user } = await club.member();
    expect(entry).toMatchObject({
      status: "active",
      memberNo: "VR-042",
      validUntil: "2028-01-10",
      requestedAt: null,
    });
    const event = {
      type: "membership.updated",
      communityId: club.community.id,
      membershipId: entry.id,
    };
    expect(site.server.published.slice(-2)).toEqual([
      { audience: { users: [user.id] }, event },
      { audience: { adminsOf: club.community.id }, event },
    ]);
  });

  test("two admins approving 50 at once give 50 numbers, each once", async () => {
    const club = await site.found();
    const second = await club.secondAdmin();
    const pending = [];
    for (let count = 0; count < 50; count++)
      pending.push(
        await seedMember(site.server, club.params.id, null, {
          status: "pending",
        }),
      );
    const ids = pending.map(({ id }) => id);
    await Promise.all([
      ...pending.map((entry) => act(club.admin, "approve", entry)),
      second.call(routes.actOnMembers, {
        params: club.params,
        body: { action: "approve", ids: ids.toReversed() },
      }),
      ...pending.map((entry) => act(second, "approve", entry)),
    ]);
    const numbers = await Promise.all(
      ids.map(async (id) => {
        const entry = await second.call(routes.getMembership, {
          params: { id },
        });
        return Number(entry.memberNo);
      }),
    );
    expect(numbers.toSorted((a, b) => a - b)).toEqual(
      ids.map((_, index) => index + 3),
    );
  });

  test("of an approval and a rejection at once, one wins and the other is told", async () => {
    const club = await site.found();
    const second = await club.secondAdmin();
    for (let round = 0; round < 5; round++) {
      const { entry, call } = await club.applicant();
      const [approval, rejection] = await Promise.all([
        codeOf(act(club.admin, "approve", entry)),
        codeOf(act(second, "reject", entry)),
      ]);
      expect([approval, rejection].sort()).toEqual(["membershipChanged", "ok"]);
      const { status } = await call(routes.getMembership, { params: entry });
      expect(status).toBe(approval === "ok" ? "active" : "rejected");
    }
  });

  test("an admin who comes second with another number is told", async () => {
    const club = await site.found();
    const { entry } = await club.member();
    const late = act(club.admin, "approve", entry, { memberNo: "77" });
    expect(await codeOf(late)).toBe("membershipChanged");
  });

  test("a bulk action reports those whom it could not reach, and leaves other communities alone", async () => {
    const [club, other] = [await site.found(), await site.found()];
    const [first, gone, foreign] = [
      await club.applicant(),
      await club.applicant(),
      await other.applicant(),
    ];
    await act(gone, "withdraw", gone.entry);
    const answer = await club.admin.call(routes.actOnMembers, {
      params: club.params,
      body: {
        action: "reject",
        reason: "Full",
        ids: [first, gone, foreign].map(({ entry }) => entry.id),
      },
    });
    expect(answer).toMatchObject({
      items: [{ id: first.entry.id, status: "rejected", reason: "Full" }],
      skipped: [{ id: gone.entry.id, status: "withdrawn" }],
    });
    expect(await other.list({ status: "pending" })).toHaveLength(1);
  });
});

describe("numbers", () => {
  test("one set by hand is skipped when its turn comes", async () => {
    const club = await site.found();
    await club.member({ memberNo: "0002" });
    expect((await club.member()).entry.memberNo).toBe("0003");
  });

  test("never pass to another person, in any letter case", async () => {
    const club = await site.found();
    const first = await club.member({ memberNo: "jkt-7" });
    const renumber = (memberNo: string) =>
      club.admin.call(routes.editMembership, {
        params: first.entry,
        body: { memberNo },
      });
    await renumber("8");
    const { entry } = await club.applicant();
    const taking = act(club.admin, "approve", entry, { memberNo: "JKT-7" });
    expect(await codeOf(taking)).toBe("memberNoTaken");
    expect(await club.list({ status: "pending" })).toHaveLength(1);
    expect((await renumber("jkt-7")).memberNo).toBe("jkt-7");
  });

  test("a founder who brings a number leaves the first one free", async () => {
    const club = await site.found({ memberNo: "0250" });
    expect(club.admin.entry.memberNo).toBe("0250");
    expect((await club.member()).entry.memberNo).toBe("0001");
  });
});

describe("renewal", () => {
  test.each([
    ["2028-02-29", "2029-02-28"],
    ["2026-03-31", "2028-01-10"],
  ])("takes %s to %s and revokes no card", async (validUntil, renewed) => {
    const club = await site.found({ termMonths: 12 });
    const { entry } = await club.member({ validUntil });
    expect(await act(club.admin, "renew", entry)).toMatchObject({
      status: "active",
      validUntil: renewed,
    });
    expect(await revocations(club.params.id)).toEqual([]);
  });

  test("a retry adds no second term, but a new request does", async () => {
    const club = await site.found({ termMonths: 12 });
    const { entry } = await club.member();
    const renew = async (requestId?: string) =>
      (await act(club.admin, "renew", entry, { requestId })).validUntil;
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
      ids: [entry.id, entry.id],
      months: 6,
      requestId: randomUUID(),
    };
    const many = () =>
      club.admin.call(routes.actOnMembers, { params: club.params, body });
    await many();
    expect((await many()).items).toMatchObject([{ validUntil: "2030-07-10" }]);
  });

  test("a request joins the queue, and two approvals add one term", async () => {
    const club = await site.found({ termMonths: 12 });
    const second = await club.secondAdmin();
    const member = await club.member({ validUntil: "2027-01-20" });
    await act(member, "request-renewal", member.entry);
    expect(await club.list({ status: "waiting" })).toMatchObject([
      { id: member.entry.id, status: "active", renewal: "requested" },
    ]);
    const answers = await Promise.all(
      [club.admin, second].map((admin) => act(admin, "approve", member.entry)),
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
    await act(member, "request-renewal", member.entry);
    expect(
      await act(club.admin, "reject", member.entry, { reason: "Dues unpaid" }),
    ).toMatchObject({
      status: "active",
      validUntil: "2028-01-10",
      renewal: "declined",
      reason: "Dues unpaid",
    });
    expect(await codeOf(act(club.admin, "approve", member.entry))).toBe(
      "membershipChanged",
    );
  });
});

describe("admins", () => {
  test.each(["remove", "demote", "suspend", "ban"] as const)(
    "when two %s each other at once, one remains",
    async (action) => {
      const club = await site.found();
      const second = await club.secondAdmin();
      const codes = await Promise.all([
        codeOf(act(club.admin, action, second.entry)),
        codeOf(act(second, action, club.admin.entry)),
      ]);
      expect(codes.sort()).toEqual(["adminsOnly", "ok"]);
      expect(
        await adminIds(site.server.context.db, club.params.id),
      ).toHaveLength(1);
    },
  );

  test("when two leave at once, one remains", async () => {
    const club = await site.found();
    const admins = [club.admin, await club.secondAdmin()];
    const codes = await Promise.all(
      admins.map((admin) => codeOf(act(admin, "leave", admin.entry))),
    );
    expect(codes.sort()).toEqual(["lastAdmin", "ok"]);
  });

  test.each(["leave", "demote", "suspend", "remove", "ban"] as const)(
    "the only one cannot %s",
    async (action) => {
      const { admin } = await site.found();
      expect(await codeOf(act(admin, action, admin.entry))).toBe("lastAdmin");
    },
  );

  test("one whose validity has run out still runs the community", async () => {
    const club = await site.found();
    const own = await club.admin.call(routes.editMembership, {
      params: club.admin.entry,
      body: { validUntil: "2026-01-01" },
    });
    expect(own.status).toBe("expired");
    expect((await club.member()).entry.status).toBe("active");
  });
});

test("a late retry of a suspension does not undo the restoring", async () => {
  const club = await site.found();
  const { entry } = await club.member();
  const options = { requestId: randomUUID() };
  await act(club.admin, "suspend", entry, options);
  await act(club.admin, "restore", entry);
  expect((await act(club.admin, "suspend", entry, options)).status).toBe(
    "active",
  );
});

test.each(["suspend", "remove", "ban", "leave"] as const)(
  "%s revokes the member's cards",
  async (action) => {
    const club = await site.found();
    const member = await club.member();
    await act(action === "leave" ? member : club.admin, action, member.entry);
    expect(await revocations(club.params.id)).toHaveLength(1);
  },
);

test("the history says who did what to whom, newest first", async () => {
  const club = await site.found();
  const { entry } = await club.member();
  await act(club.admin, "suspend", entry, { reason: "Dues" });
  await act(club.admin, "suspend", entry, { reason: "Dues" });
  const actorName = club.admin.entry.name;
  expect(await club.history()).toMatchObject([
    {
      action: "suspend",
      actorName,
      memberName: entry.name,
      details: { reason: "Dues" },
    },
    { action: "approve", actorName, details: { memberNo: "0002" } },
    { action: "apply", actorName: entry.name },
    { action: "create", actorName, memberName: null },
  ]);
});
