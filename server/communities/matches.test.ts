import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  listHistory,
  listMatches,
  mergeMember,
} from "@/core/communities/actionRoutes";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import * as routes from "@/core/communities/routes";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { actOnAll, reread, revocationsIn, undoIn } from "./testing/approval";
import { act, clubServer, codeOf } from "./testing/club";
import { seedMember } from "./testing/fixtures";

const site = clubServer();
const AGUS = { name: "Agus Salim", phone: "0812-0000-0007" };

async function clubWithRoster(settings = {}) {
  const club = await site.found({ termMonths: 12, ...settings });
  const entry = (values: object) =>
    seedMember(site.server, club.params.id, null, {
      validUntil: "2027-06-30",
      ...values,
    });
  const agus = await entry({
    name: "Agus Salim",
    memberNo: "0007",
    phone: "+6281200000007",
    plate: "F1101AS, F2101AS",
    email: "old@example.com",
  });
  return { club, entry, agus };
}

test("admins see whom an applicant matches and why, and the applicant sees nothing", async () => {
  const { club, agus, entry } = await clubWithRoster();
  const rina = await entry({ name: "Rina Salim", plate: "F2101AS" });
  const applicant = await club.applicant({
    ...AGUS,
    statedMemberNo: "7",
    plate: "f 2101 as",
  });
  const matches = [
    {
      membershipId: agus.id,
      kind: "clear",
      reasons: ["number", "phone", "plate", "name"],
    },
    { membershipId: rina.id, kind: "doubtful", reasons: ["plate"] },
  ];
  expect(await club.list({ status: "waiting" })).toMatchObject([{ matches }]);
  expect(await reread(club, applicant.membership)).toMatchObject({ matches });

  const seen = JSON.stringify([
    applicant.membership,
    await applicant.call(routes.getMembership, {
      params: applicant.membership,
    }),
    await applicant.call(routes.listMyCommunities),
  ]);
  expect(seen).not.toMatch(new RegExp(`matches|duplicateOf|${agus.id}`));
});

test("approving as an entry gives its number, date and history, and keeps what the applicant sent", async () => {
  const questions = ["chapter", "shirt"].map((id) => ({
    id,
    label: id,
    kind: "text",
    required: false,
  }));
  const { club, agus } = await clubWithRoster({
    form: { ...DEFAULT_SETTINGS.form, questions },
  });
  await club.admin.call(routes.editMembership, {
    params: agus,
    body: { answers: [{ questionId: "chapter", value: "Bogor" }] },
  });
  const { membership, user } = await club.applicant({
    name: "Gus",
    phone: "0812 9999 9999",
    answers: [{ questionId: "shirt", value: "XL" }],
  });
  const approve = () =>
    act(club.admin, "approve", membership, { asMembershipId: agus.id });
  const admitted = await approve();
  expect(admitted).toMatchObject({
    status: "active",
    userId: user.id,
    email: user.email,
    name: "Agus Salim",
    memberNo: "0007",
    validUntil: "2027-06-30",
    phone: "+6281299999999",
    plate: "F1101AS, F2101AS",
    answers: [{ value: "Bogor" }, { value: "XL" }],
  });
  expect(await approve()).toEqual(admitted);
  expect(await club.list()).toHaveLength(2);
  const history = await club.admin.call(listHistory, {
    params: club.params,
    query: { membershipId: membership.id },
  });
  expect(history.items.map(({ action }) => action)).toEqual([
    "approve",
    "apply",
    "edit",
  ]);
});

test("two applicants cannot be given one entry, nor anyone that of another community", async () => {
  const [{ club, agus }, other] = [
    await clubWithRoster(),
    await clubWithRoster(),
  ];
  const applicants = [await club.applicant(), await club.applicant()];
  const approveAs = ({ id }: { id: string }) =>
    Promise.all(
      applicants.map(({ membership }) =>
        codeOf(act(club.admin, "approve", membership, { asMembershipId: id })),
      ),
    );
  expect(await approveAs(other.agus)).toEqual([
    "entryUnavailable",
    "entryUnavailable",
  ]);
  expect((await approveAs(agus)).sort()).toEqual(["entryUnavailable", "ok"]);
});

test("a plain approval uses a clear match, and asks about a doubtful one", async () => {
  const { club, entry } = await clubWithRoster();
  await entry({ name: "Dodi", memberNo: "0009" });
  const clear = await club.applicant(AGUS);
  expect((await act(club.admin, "approve", clear.membership)).memberNo).toBe(
    "0007",
  );

  const { membership } = await club.applicant({ statedMemberNo: "0009" });
  expect(await codeOf(act(club.admin, "approve", membership))).toBe(
    "unclearMatch",
  );
  expect(
    (await act(club.admin, "approve", membership, { asMembershipId: null }))
      .memberNo,
  ).toBe("0002");
});

test("approving many uses the clear matches and leaves the rest in the queue", async () => {
  const { club, entry } = await clubWithRoster();
  await entry({ name: "Dodi", memberNo: "0009" });
  await entry({ name: "Eko Putra", memberNo: "0010" });
  await entry({ name: "Joko", plate: "B9JK", status: "banned" });
  const applicants = [];
  for (const details of [
    AGUS,
    { name: "Newcomer" },
    { name: "Guesser", statedMemberNo: "9" },
    { name: "Eko Putra", statedMemberNo: "10" },
    { name: "Eko P.", statedMemberNo: "0010" },
    { name: "Jack", plate: "B 9 JK" },
    { name: "Second account", statedMemberNo: "0001" },
  ])
    applicants.push((await club.applicant(details)).membership);

  expect(await actOnAll(club, "approve", applicants)).toMatchObject({
    items: [{ memberNo: "0007" }, { name: "Newcomer", memberNo: "0003" }],
    counts: { done: 2, unclearMatch: 5 },
  });
  const left = await club.list({ status: "waiting" });
  expect(
    left.map(
      ({ matches, duplicateOf }) => matches?.[0]?.kind ?? duplicateOf?.memberNo,
    ),
  ).toEqual(["doubtful", "contested", "contested", "warning", "0001"]);
});

test("a banned member's new account is a warning, and cannot be given their entry", async () => {
  const club = await site.found();
  const first = await club.applicant(AGUS);
  await act(club.admin, "ban", first.membership);
  const { membership } = await club.applicant({ phone: AGUS.phone });
  expect((await reread(club, membership)).matches).toMatchObject([
    { kind: "warning", status: "banned", available: false },
  ]);
  const asBanned = act(club.admin, "approve", membership, {
    asMembershipId: first.membership.id,
  });
  expect(await codeOf(asBanned)).toBe("entryUnavailable");
});

test("an entry that had left, with no end date, comes back for one term", async () => {
  const { club, entry } = await clubWithRoster();
  const former = await entry({
    memberNo: "0020",
    status: "left",
    validUntil: null,
  });
  const { membership } = await club.member({ asMembershipId: former.id });
  expect(membership).toMatchObject({
    status: "active",
    memberNo: "0020",
    validUntil: "2028-01-10",
  });
});

test("an open community gives no second number, and a stated number waits whether it exists or not", async () => {
  const { club } = await clubWithRoster({ joinMode: "open" });
  const statuses = [];
  for (const details of [
    AGUS,
    { statedMemberNo: "7" },
    { statedMemberNo: "999" },
    {},
  ])
    statuses.push((await club.applicant(details)).membership.status);
  expect(statuses).toEqual(["pending", "pending", "pending", "active"]);
});

describe("a wrong match", () => {
  test("is undone whole, and is not used again without a look", async () => {
    const { club, agus } = await clubWithRoster();
    const photoUrl = await uploadPicture(site.server, club.admin);
    const entry = await club.admin.call(routes.editMembership, {
      params: agus,
      body: { photoUrl },
    });
    const fellow = await club.member();
    const applicant = await club.applicant(AGUS);
    const requestId = randomUUID();
    await act(club.admin, "approve", applicant.membership, {
      requestId,
      months: 12,
    });
    expect(await canSeePicture(site.server, applicant, photoUrl)).toBe(true);

    await undoIn(club, requestId);
    const updatedAt = expect.any(String);
    expect(await reread(club, agus)).toEqual({ ...entry, updatedAt });
    expect(await reread(club, applicant.membership)).toEqual({
      ...applicant.membership,
      updatedAt,
      matches: [
        expect.objectContaining({ membershipId: agus.id, kind: "doubtful" }),
      ],
    });
    expect(await revocationsIn(site.server, club)).toHaveLength(1);
    expect(await canSeePicture(site.server, applicant, photoUrl)).toBe(false);
    expect(await canSeePicture(site.server, fellow, photoUrl)).toBe(true);
  });

  test("of an admitted member gives both their numbers and dates back", async () => {
    const { club, agus } = await clubWithRoster();
    const { membership } = await club.applicant(AGUS);
    await act(club.admin, "approve", membership, { asMembershipId: null });
    const suggested = () =>
      club.admin.call(listMatches, { params: membership });
    expect(await suggested()).toMatchObject({
      canMerge: true,
      matches: [{ membershipId: agus.id }],
    });

    const body = { asMembershipId: agus.id, requestId: randomUUID() };
    const merge = () =>
      club.admin.call(mergeMember, { params: membership, body });
    await merge();
    expect(await merge()).toMatchObject({
      memberNo: "0007",
      validUntil: "2028-01-10",
    });
    expect(await club.list()).toHaveLength(2);
    expect(await suggested()).toEqual({ canMerge: false, matches: [] });

    await undoIn(club, body.requestId);
    expect(await reread(club, membership)).toMatchObject({
      status: "active",
      memberNo: "0002",
      validUntil: "2028-01-10",
    });
    expect(await reread(club, agus)).toMatchObject({
      userId: null,
      memberNo: "0007",
      validUntil: "2027-06-30",
    });
  });
});
