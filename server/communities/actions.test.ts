import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { actOnMembers } from "@/core/communities/actionRoutes";
import * as routes from "@/core/communities/routes";
import { adminIds } from "./access";
import { actOnAll, revocationsIn } from "./testing/approval";
import { act, clubServer, codeOf } from "./testing/club";
import { seedMember } from "./testing/fixtures";

const site = clubServer();

describe("approval", () => {
  test("gives the next number and the term, and tells the member and the admins", async () => {
    const club = await site.found({
      numberPrefix: "VR-",
      numberDigits: 3,
      nextNumber: 41,
      termMonths: 12,
    });
    const { membership, user } = await club.member();
    expect(membership).toMatchObject({
      status: "active",
      memberNo: "VR-042",
      validUntil: "2028-01-10",
      requestedAt: null,
    });
    const event = {
      type: "membership.updated",
      communityId: club.community.id,
      membershipId: membership.id,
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
      ...pending.map((membership) => act(club.admin, "approve", membership)),
      second.call(actOnMembers, {
        params: club.params,
        body: { action: "approve", ids: ids.toReversed() },
      }),
      ...pending.map((membership) => act(second, "approve", membership)),
    ]);
    const numbers = await Promise.all(
      ids.map(async (id) => {
        const membership = await second.call(routes.getMembership, {
          params: { id },
        });
        return Number(membership.memberNo);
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
      const { membership, call } = await club.applicant();
      const [approval, rejection] = await Promise.all([
        codeOf(act(club.admin, "approve", membership)),
        codeOf(act(second, "reject", membership)),
      ]);
      expect([approval, rejection].sort()).toEqual(["membershipChanged", "ok"]);
      const { status } = await call(routes.getMembership, {
        params: membership,
      });
      expect(status).toBe(approval === "ok" ? "active" : "rejected");
    }
  });

  test("an admin who comes second with another number is told", async () => {
    const club = await site.found();
    const { membership } = await club.member();
    const late = act(club.admin, "approve", membership, { memberNo: "77" });
    expect(await codeOf(late)).toBe("membershipChanged");
  });

  test("a bulk action reports those whom it could not reach, and leaves other communities alone", async () => {
    const [club, other] = [await site.found(), await site.found()];
    const [first, gone, foreign] = [
      await club.applicant(),
      await club.applicant(),
      await other.applicant(),
    ];
    await act(gone, "withdraw", gone.membership);
    const answer = await club.admin.call(actOnMembers, {
      params: club.params,
      body: {
        action: "reject",
        reason: "Full",
        ids: [first, gone, foreign].map(({ membership }) => membership.id),
      },
    });
    expect(answer).toMatchObject({
      items: [{ id: first.membership.id, status: "rejected", reason: "Full" }],
      skipped: [{ id: gone.membership.id, status: "withdrawn" }],
    });
    expect(await other.list({ status: "pending" })).toHaveLength(1);
  });
});

describe("numbers", () => {
  test("one set by hand is skipped when its turn comes", async () => {
    const club = await site.found();
    await club.member({ memberNo: "0002" });
    expect((await club.member()).membership.memberNo).toBe("0003");
  });

  test("one that someone has is refused, in any spelling", async () => {
    const club = await site.found();
    await club.member({ memberNo: "jkt-7" });
    const { membership } = await club.applicant();
    const taking = act(club.admin, "approve", membership, {
      memberNo: "JKT 007",
    });
    expect(await codeOf(taking)).toBe("memberNoTaken");
    expect(await club.list({ status: "pending" })).toHaveLength(1);
  });

  test("a founder who brings a number leaves the first one free", async () => {
    const club = await site.found({ memberNo: "0250" });
    expect(club.admin.membership.memberNo).toBe("0250");
    expect((await club.member()).membership.memberNo).toBe("0001");
  });
});

describe("admins", () => {
  test.each(["remove", "demote", "suspend", "ban"] as const)(
    "when two %s each other at once, one remains",
    async (action) => {
      const club = await site.found();
      const second = await club.secondAdmin();
      const codes = await Promise.all([
        codeOf(act(club.admin, action, second.membership)),
        codeOf(act(second, action, club.admin.membership)),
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
      admins.map((admin) => codeOf(act(admin, "leave", admin.membership))),
    );
    expect(codes.sort()).toEqual(["lastAdmin", "ok"]);
  });

  test.each(["leave", "demote", "suspend", "remove", "ban"] as const)(
    "the only one cannot %s",
    async (action) => {
      const { admin } = await site.found();
      expect(await codeOf(act(admin, action, admin.membership))).toBe(
        "lastAdmin",
      );
    },
  );

  test("removing everyone leaves the admin who does it", async () => {
    const club = await site.found();
    const second = await club.secondAdmin();
    expect(
      await actOnAll(club, "remove", [
        club.admin.membership,
        second.membership,
      ]),
    ).toMatchObject({
      items: [{ id: second.membership.id, role: "member" }],
      skipped: [{ role: "admin", why: "self" }],
    });
  });

  test("one whose validity has run out still runs the community", async () => {
    const club = await site.found();
    const own = await club.admin.call(routes.editMembership, {
      params: club.admin.membership,
      body: { validUntil: "2026-01-01" },
    });
    expect(own.status).toBe("expired");
    expect((await club.member()).membership.status).toBe("active");
  });
});

test("a late retry of a suspension does not undo the restoring", async () => {
  const club = await site.found();
  const { membership } = await club.member();
  const options = { requestId: randomUUID() };
  await act(club.admin, "suspend", membership, options);
  await act(club.admin, "restore", membership);
  expect((await act(club.admin, "suspend", membership, options)).status).toBe(
    "active",
  );
});

test.each(["suspend", "remove", "ban", "leave"] as const)(
  "%s revokes the member's cards",
  async (action) => {
    const club = await site.found();
    const member = await club.member();
    await act(
      action === "leave" ? member : club.admin,
      action,
      member.membership,
    );
    expect(await revocationsIn(site.server, club)).toHaveLength(1);
  },
);

test("the history says who did what to whom, newest first", async () => {
  const club = await site.found();
  const { membership } = await club.member();
  await act(club.admin, "suspend", membership, { reason: "Dues" });
  await act(club.admin, "suspend", membership, { reason: "Dues" });
  const actorName = club.admin.membership.name;
  expect(await club.history()).toMatchObject([
    {
      action: "suspend",
      actorName,
      memberName: membership.name,
      details: { reason: "Dues" },
    },
    { action: "approve", actorName, details: { memberNo: "0002" } },
    { action: "apply", actorName: membership.name },
    { action: "create", actorName, memberName: null },
  ]);
});
