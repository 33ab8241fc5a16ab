import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { deleteMe, signOut, updateMe } from "@/core/accounts/routes";
import { createAnnouncement, setGoing } from "@/core/announcements/routes";
import { itemsOf, syncParts } from "@/core/attendance/parts";
import {
  exportAttendance,
  getAttendanceChanges,
  getPortraits,
  listMemberAttendance,
  putCheckIns,
} from "@/core/attendance/routes";
import { holderOf } from "@/core/cards/serial";
import { membershipAction } from "@/core/communities/actionRoutes";
import { deleteCommunity, editMembership } from "@/core/communities/routes";
import { seedClub } from "../cards/testing/holder";
import { seedCrowd, seedMember } from "../communities/testing/fixtures";
import { uploadPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";
import { moveCardsAndCheckIns } from "./move";
import { adminPhone, postActivity } from "./testing/gate";

let server;
beforeAll(async () => {
  server = await createTestServer();
  server.setTime("2031-03-02T03:00:00Z");
});
afterAll(() => server.close());

const minute = (count) =>
  `2031-03-02T00:${String(count).padStart(2, "0")}:00.000Z`;

async function meet(values = {}) {
  const club = await seedClub(server, values);
  const { id } = await postActivity(
    club.admin,
    club.community.id,
    server.context.now(),
  );
  const params = { id };
  let parts = {};
  return {
    ...club,
    params,
    membershipId: club.membership.id,
    put: (...checkIns) =>
      club.admin.call(putCheckIns, { params, body: { checkIns } }),
    async list() {
      ({ parts } = await syncParts(parts, (body) =>
        club.admin.call(getAttendanceChanges, { params, body }),
      ));
      return itemsOf(parts);
    },
  };
}

describe("check-ins", () => {
  test("give one list in whatever order, and however often, the gates send them", async () => {
    const sent = [
      { at: minute(1) },
      { at: minute(1), undone: true },
      { at: minute(2) },
      { at: "2031-03-02T07:03:00+07:00" },
    ];
    const orders = fc.shuffledSubarray([...sent, ...sent], { minLength: 8 });
    for (const order of fc.sample(orders, { seed: 15, numRuns: 6 })) {
      const { put, list, membershipId } = await meet();
      const checkIns = order.map((checkIn) => ({ membershipId, ...checkIn }));
      await put(checkIns[0]);
      await list();
      await Promise.all([
        put(...checkIns.slice(1, 5)),
        put(...checkIns.slice(5)),
      ]);
      expect(await list()).toMatchObject([
        { membershipId, cameAt: minute(2), checkIns: [minute(2), minute(3)] },
      ]);
      expect(await put()).toEqual({ count: 1, ignored: 0 });
    }
  });

  test("from a clock that runs ahead count from now, and can be undone", async () => {
    const { put, list, membershipId } = await meet();
    const at = "2040-01-01T00:00:00.000Z";
    await put({ membershipId, at });
    expect(await list()).toMatchObject([
      { cameAt: expect.stringMatching(/^2031-03-02T03/), checkIns: [at] },
    ]);
    await put({ membershipId, at, undone: true });
    expect(await list()).toEqual([]);
  });

  test("that name no member of the club are ignored, and hold up no others", async () => {
    const { put, list, membershipId, community } = await meet();
    const { membership: outsider } = await seedClub(server);
    const applicant = await seedMember(server, community.id, null, {
      status: "pending",
    });
    const at = minute(1);
    const answer = await put(
      ...[outsider.id, applicant.id, randomUUID()].map((id) => ({
        membershipId: id,
        at,
      })),
      { holder: holderOf(outsider.id), at },
      { holder: holderOf(membershipId), at },
    );
    expect(answer).toEqual({ count: 1, ignored: 4 });
    expect(await list()).toMatchObject([{ membershipId }]);
  });

  test("by a card's holder count after that phone has signed out", async () => {
    const { put, member, membershipId } = await meet();
    await member.call(signOut);
    expect(
      await put({ holder: holderOf(membershipId), at: minute(1) }),
    ).toEqual({ count: 1, ignored: 0 });
  });

  test("follow a merged entry, also from a gate that was offline during the merge", async () => {
    const { put, list, membershipId, community } = await meet();
    const entry = await seedMember(server, community.id, null);
    await put(
      { membershipId: entry.id, at: minute(2) },
      { membershipId, at: minute(2) },
    );
    expect(await list()).toHaveLength(2);
    await moveCardsAndCheckIns(server.context.db, entry.id, membershipId);
    await server.context.db
      .deleteFrom("memberships")
      .where("id", "=", entry.id)
      .execute();
    await put({ membershipId: entry.id, at: minute(1) });
    expect(await list()).toMatchObject([
      { membershipId, checkIns: [minute(1), minute(2)] },
    ]);
  });

  test("are announced to other gates only when they change the list", async () => {
    const { put, membershipId, params } = await meet();
    let events = 0;
    server.context.bus.subscribe(({ event }) => {
      if (event?.type === "checkIns.changed" && event.id === params.id)
        events++;
    });
    const checkIn = { membershipId, at: minute(1) };
    const undo = { ...checkIn, undone: true };
    for (const each of [checkIn, checkIn, undo, undo, checkIn]) await put(each);
    await put();
    await expect.poll(() => events).toBe(2);
  });

  test("keep a member who is renumbered and removed before the gate has a signal, and end with the community", async () => {
    const { put, list, admin, community, membershipId, params } = await meet();
    const own = { id: membershipId };
    await admin.call(editMembership, {
      params: own,
      body: { memberNo: "0077" },
    });
    await admin.call(membershipAction("remove"), { params: own, body: {} });
    await put({ membershipId: membershipId.toUpperCase(), at: minute(1) });
    expect(await list()).toMatchObject([{ memberNo: "0077" }]);

    await admin.call(deleteCommunity, {
      params: { id: community.id },
      query: { confirm: community.name },
    });
    await expect(put()).rejects.toMatchObject({ code: "notFound" });
    expect((await admin.send(exportAttendance, { params })).statusCode).toBe(
      404,
    );
  });

  test("are for activities only", async () => {
    const { admin, community } = await meet();
    const { id } = await admin.call(createAnnouncement, {
      params: { id: community.id },
      body: { kind: "announcement", title: "Dues", body: "" },
    });
    await expect(
      admin.call(putCheckIns, { params: { id }, body: { checkIns: [] } }),
    ).rejects.toMatchObject({ code: "notAnActivity" });
  });

  test("export with the club's time, and with those who said that they would come", async () => {
    const { put, admin, member, community, params } = await meet({
      name: "Sari",
    });
    await member.call(setGoing, { params, body: { going: true } });
    const entry = await seedMember(server, community.id, null, {
      name: "=1+1",
    });
    await put(
      { membershipId: entry.id, at: minute(9) },
      { membershipId: entry.id, at: minute(5) },
    );
    const { body } = await admin.send(exportAttendance, { params });
    expect(body.trim().split("\r\n")).toEqual([
      "memberNo,name,came,cameAt (WIB),saidGoing",
      `0003,"'=1+1",yes,2031-03-02 07:05,no`,
      "0002,Sari,no,,yes",
    ]);
  });

  test("show on a member's page, the latest first, and go with their account", async () => {
    const { admin, member, community, membershipId, put, list } = await meet();
    await put(
      { membershipId, at: minute(0) },
      { membershipId, at: minute(59) },
    );
    for (let ride = 1; ride <= 11; ride++) {
      const { id } = await postActivity(
        admin,
        community.id,
        server.context.now(),
        `Ride ${ride}`,
      );
      const checkIns = [
        { membershipId, at: minute(ride), undone: ride === 11 },
      ];
      await admin.call(putCheckIns, { params: { id }, body: { checkIns } });
    }
    const params = { id: membershipId };
    const first = await member.call(listMemberAttendance, { params });
    expect([first.total, first.items[0].title]).toEqual([11, "Ride 10"]);
    expect(
      await admin.call(listMemberAttendance, {
        params,
        query: { cursor: first.nextCursor },
      }),
    ).toMatchObject({
      items: [{ title: "Kopdar", cameAt: minute(0) }],
      nextCursor: null,
    });

    expect(await list()).toHaveLength(1);
    await member.call(deleteMe);
    expect(await list()).toEqual([]);
  });
});

describe("an admin's offline roster", () => {
  test("is whole at first, and then gets only the parts that changed", async () => {
    const { admin, member, community, membership } = await seedClub(server);
    await seedCrowd(server, community.id, 1200);
    await seedMember(server, community.id, null, { status: "pending" });
    const sync = adminPhone(server, admin, community.id);
    const { members } = await sync();
    expect(members).toHaveLength(1202);
    expect((await sync()).received).toBe(0);

    await admin.call(editMembership, {
      params: { id: membership.id },
      body: { phone: "0812-0000-9999" },
    });
    const edited = await sync();
    expect(edited.received).toBeLessThan(30);
    expect(edited.byKey.get(membership.id).phone).toBe("+6281200009999");

    const { id } = members.find(({ userId }) => !userId);
    await admin.call(membershipAction("remove"), { params: { id }, body: {} });
    await member.call(deleteMe);
    expect((await sync()).members).toHaveLength(1200);
  });

  test("has the portrait of the account where the membership has none, and none of another club's", async () => {
    const { admin, member, community, membership } = await seedClub(server);
    const other = await seedClub(server);
    await other.member.call(updateMe, {
      body: { avatarUrl: await uploadPicture(server, other.member) },
    });
    const sync = adminPhone(server, admin, community.id);
    await sync();
    const avatarUrl = await uploadPicture(server, member);
    await member.call(updateMe, { body: { avatarUrl } });
    expect((await sync()).byKey.get(membership.id).portraitUrl).toBe(avatarUrl);
    const { portraits } = await admin.call(getPortraits, {
      params: { id: community.id },
      body: { membershipIds: [membership.id, other.membership.id] },
    });
    expect(portraits).toEqual({
      [avatarUrl]: expect.stringMatching(/^\/9j\//),
    });
  });

  test("knows of a renewal that the member's own phone has not fetched", async () => {
    server.setTime("2031-03-31T16:59:00Z");
    const { admin, community, membership, card, online, syncChecker } =
      await seedClub(server, { validUntil: "2031-03-31" });
    server.setTime("2031-03-31T17:01:00Z");
    await admin.call(membershipAction("renew"), {
      params: { id: membership.id },
      body: { months: 12 },
    });
    const { scan } = await adminPhone(server, admin, community.id)();
    expect((await online(card.show())).kind).toBe("valid");
    expect((await scan(card.show())).kind).toBe("validAsOf");
    expect((await (await syncChecker())(card.show())).kind).toBe("expired");
  });
});
