import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { NewCommunity } from "@/core/communities/community";
import type { NewMember } from "@/core/communities/requests";
import * as routes from "@/core/communities/routes";
import { act, clubServer, codeOf } from "./testing/club";

const site = clubServer();

async function found(settings?: Partial<NewCommunity>) {
  const club = await site.found(settings);
  const { admin, params } = club;
  return {
    ...club,
    add: (body: Partial<NewMember> = {}) =>
      admin.call(routes.addMember, { params, body: { name: "Agus", ...body } }),
    remove: (...members: { id: string }[]) =>
      admin.call(routes.deleteEntries, {
        params,
        body: { ids: members.map(({ id }) => id) },
      }),
  };
}

test("a member added by hand gets the next number and one term, and a retry only corrects them", async () => {
  const club = await found({ numberPrefix: "VR-", termMonths: 12 });
  const id = randomUUID();
  await club.add({ id });
  await club.add({ id, phone: "0812-0000-0001", plate: "f 1 aa / f 2 aa" });
  expect(await club.list({ status: "unclaimed" })).toMatchObject([
    {
      id,
      status: "active",
      memberNo: "VR-0002",
      validUntil: "2028-01-10",
      phone: "+6281200000001",
      plate: "F1AA, F2AA",
    },
  ]);
  expect(await club.history()).toMatchObject([
    { action: "add", memberName: "Agus" },
    { action: "create" },
  ]);
  expect((await club.add({ memberNo: "40" })).memberNo).toBe("VR-0040");

  expect(await codeOf(club.add({ phone: "0812" }))).toBe("badPhone");
  expect(await codeOf(club.add({ id: club.admin.membership.id }))).toBe(
    "invalid",
  );
  expect(await codeOf((await found()).add({ id }))).toBe("invalid");
  expect((await club.add()).memberNo).toBe("VR-0003");
});

test("a number is held in any spelling while someone has it, a former member included", async () => {
  const club = await found();
  const agus = await club.add({ memberNo: "VR-010" });
  await act(club.admin, "remove", agus);
  expect(await codeOf(club.add({ memberNo: "vr 10" }))).toBe("memberNoTaken");

  await club.admin.call(routes.editMembership, {
    params: agus,
    body: { memberNo: "2" },
  });
  expect(await codeOf(club.add({ memberNo: "vr 10" }))).toBe("ok");
  expect((await club.add()).memberNo).toBe("0003");
});

test("deleting takes only this club's unclaimed entries, and frees their numbers", async () => {
  const [club, other] = [await found(), await found()];
  const [entry, foreign] = [await club.add(), await other.add()];
  const { membership } = await club.member();
  expect(await club.remove(entry, entry, membership, foreign)).toEqual({
    deleted: 1,
    kept: 1,
  });
  expect(await club.remove(entry)).toEqual({ deleted: 0, kept: 0 });
  expect((await club.history())[0]).toMatchObject({
    action: "delete-entries",
    details: { count: 1 },
  });
  expect([(await club.list()).length, (await other.list()).length]).toEqual([
    2, 2,
  ]);
  expect(await codeOf(club.add({ memberNo: entry.memberNo! }))).toBe("ok");
});

test("Discover counts only people who have joined", async () => {
  const club = await found({ name: "Klub Besar" });
  await club.add();
  await club.member();
  const { items } = await club.admin.call(routes.discoverCommunities, {
    query: { q: "besar" },
  });
  expect(items).toMatchObject([{ memberCount: 2 }]);
});

test("someone on the roster who joins keeps their entry, with what they have just filled in", async () => {
  const club = await found({
    rules: "Wear a helmet.",
    form: {
      mustAcceptRules: true,
      vehicle: "required",
      questions: ["chapter", "blood"].map((id) => ({
        id,
        label: id,
        kind: "text",
        required: true,
      })),
    },
  });
  const person = await site.server.signIn();
  const { id } = await club.add({
    email: person.user.email,
    phone: "0812 0000 0001",
    plate: "F 1 AA",
    answers: [{ questionId: "chapter", value: "Bogor" }],
  });
  const application = {
    phone: "0812 0000 0002",
    plate: "",
    acceptsRules: true,
  };
  expect(await codeOf(club.apply(person, application))).toBe("required");
  const answers = [{ questionId: "blood", value: "O" }];
  expect(await club.apply(person, { ...application, answers })).toMatchObject({
    id,
    status: "active",
    name: "Agus",
    phone: "+6281200000002",
    plate: "F1AA",
    rulesAcceptedAt: expect.any(String),
    answers: [{ value: "Bogor" }, { value: "O" }],
  });
});
