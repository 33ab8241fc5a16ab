import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import {
  actOnMembers,
  mergeMember,
  undoRequest,
} from "@/core/communities/actionRoutes";
import type { Settings } from "@/core/communities/community";
import type { Application } from "@/core/communities/requests";
import * as routes from "@/core/communities/routes";
import { undoClaim } from "@/core/roster/routes";
import { act } from "../communities/testing/club";
import {
  createTestServer,
  type Person,
  type TestServer,
} from "../testing/server";
import { createClub } from "./testing/roster";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  server.setTime("2027-01-09T05:00:00Z");
});
afterAll(() => server.close());

async function foundClub(settings?: Partial<Settings>) {
  const club = await createClub(server, { termMonths: 12, ...settings });
  const { admin, params } = club;
  return {
    ...club,
    apply: async (body: Application, person?: Person) =>
      (person ?? (await server.signIn())).call(routes.joinCommunity, {
        params,
        body,
      }),
    read: ({ id }: { id: string }) =>
      admin.call(routes.getMembership, { params: { id } }),
    approveAll: (...members: { id: string }[]) =>
      admin.call(actOnMembers, {
        params,
        body: { action: "approve", ids: members.map(({ id }) => id) },
      }),
  };
}

const WAHYU = {
  name: "Wahyu Hidayat",
  phone: "081399990000",
  plate: "F 22 BB",
};

test.each([
  "NRA,Nama,HP,Nopol\n101,Wahyu Hidayat,081300000001,F 11 AA",
  "Nama,HP,Nopol\nWahyu Hidayat,081300000001,F 11 AA",
])(
  "importing %j again neither doubles a member nor undoes their new details",
  async (sheet) => {
    const club = await foundClub();
    await club.import(sheet);
    const [entry] = await club.entries();
    await act(club.admin, "approve", await club.apply(WAHYU), {
      asMembershipId: entry!.id,
    });

    expect((await club.import(sheet)).counts).toMatchObject({
      added: 0,
      updated: 0,
    });
    expect(await club.entries()).toMatchObject([
      { phone: "+6281399990000", plate: "F22BB, F11AA" },
    ]);
    for (const phone of ["81300000002", "81300000001"]) {
      await club.import(sheet.replace("81300000001", phone));
      expect(await club.entries()).toMatchObject([{ phone: `+62${phone}` }]);
    }
  },
);

test("a sheet without numbers corrects a phone number, and adds nobody", async () => {
  const club = await foundClub();
  await club.import("Nama,HP,Nopol\nWahyu Hidayat,081300000001,F 11 AA");
  await club.import("Nama,HP,Nopol\nWahyu Hidayat,081300000002,F 11 AA");
  expect(await club.entries()).toMatchObject([{ phone: "+6281300000002" }]);
});

test.each([
  ["Non-aktif", 12, "2028-01-09"],
  ["Keluar", 12, "2028-01-09"],
  ["Non-aktif", null, null],
])(
  "a wrong %s in a sheet without dates is corrected by a right one (term %s)",
  async (word, termMonths, validUntil) => {
    const club = await foundClub({ termMonths });
    await club.import(`NRA,Nama,Status\n101,Wahyu,${word}`);
    await club.import(
      "NRA,Nama,Status,Berlaku\n102,Yanti,Non-aktif,31/12/2025",
    );
    await club.import("NRA,Nama,Status\n101,Wahyu,Aktif\n102,Yanti,Aktif", {
      confirm: "all",
    });
    expect(await club.members()).toMatchObject([
      { status: "active", validUntil },
      { status: "expired", validUntil: "2025-12-31" },
    ]);
  },
);

async function mergedMember() {
  const club = await foundClub();
  const member = await act(
    club.admin,
    "approve",
    await club.apply({ name: "Wahyu" }),
  );
  await club.import("NRA,Nama,Berlaku\n101,Wahyu Hidayat,30/06/2027");
  const entry = await club.entry("101");
  const requestId = randomUUID();
  await club.admin.call(mergeMember, {
    params: { id: member.id },
    body: { asMembershipId: entry.id, requestId },
  });
  return { club, member, entry, requestId };
}

test("what an import adds after a merge goes to the entry when the merge is undone", async () => {
  const { club, member, entry, requestId } = await mergedMember();
  await club.import(
    "NRA,Nama,Berlaku,HP,Alamat\n101,Wahyu Hidayat,31/12/2029,081300000001,Jl. Riau 1",
  );
  await club.admin.call(undoRequest, {
    params: club.params,
    body: { requestId },
  });
  expect(await club.read(entry)).toMatchObject({
    validUntil: "2029-12-31",
    phone: "+6281300000001",
    answers: [{ value: "Jl. Riau 1" }],
  });
  expect(await club.read(member)).toMatchObject({
    memberNo: member.memberNo,
    validUntil: member.validUntil,
    phone: null,
    answers: [],
  });
});

test("a renewal and an edit of their own stay with a member who is separated from an entry", async () => {
  const { club, member, entry } = await mergedMember();
  await act(club.admin, "renew", member);
  await club.admin.call(routes.editMembership, {
    params: { id: member.id },
    body: { phone: WAHYU.phone },
  });
  await club.admin.call(undoClaim, { params: { id: member.id } });
  expect(await club.read(member)).toMatchObject({
    validUntil: "2029-01-09",
    phone: "+6281399990000",
  });
  expect(await club.read(entry)).toMatchObject({
    validUntil: "2027-06-30",
    phone: null,
  });
});

test("an open club does not admit the owner of an expelled entry's address", async () => {
  const club = await foundClub({ joinMode: "open" });
  const person = await server.signIn();
  await club.import(
    `NRA,Nama,Email,Status\n101,Dodi Irawan,${person.user.email},Dipecat`,
  );
  const applicant = await club.apply({ name: "Bang Dod" }, person);
  expect(await club.read(applicant)).toMatchObject({
    status: "pending",
    matches: [{ kind: "warning", reasons: ["email"] }],
  });
});

test("someone who applied before the import is matched by their address", async () => {
  const club = await foundClub();
  const person = await server.signIn();
  const applicant = await club.apply({ name: "Wahyu" }, person);
  await club.import(`NRA,Nama,Email\n101,Wahyu Hidayat,${person.user.email}`);
  await club.approveAll(applicant);
  expect(await club.entries()).toMatchObject([
    { id: applicant.id, memberNo: "101" },
  ]);
});

test("bare digits find an imported number whose prefix is not in the settings", async () => {
  const club = await foundClub();
  await club.import("NRA,Nama\nNR-0057,H. Wahyu Hidayat");
  const { id } = await club.entry("NR-0057");
  const applicant = await club.apply({ name: "Wahyu", statedMemberNo: "57" });
  expect((await club.read(applicant)).matches).toMatchObject([
    { membershipId: id },
  ]);
  expect(
    await club.admin.call(routes.selectMembers, {
      params: club.params,
      body: { numbers: "57" },
    }),
  ).toMatchObject({ ids: [id] });
});

test("a clear match is not joined by a member who merely has the same digits", async () => {
  const club = await foundClub();
  await club.import("NRA,Nama\nNR-0001,Wahyu Hidayat");
  const applicant = await club.apply({
    name: "Wahyu Hidayat",
    statedMemberNo: "1",
  });
  const { matches, duplicateOf } = await club.read(applicant);
  expect([matches?.[0]?.kind, duplicateOf]).toEqual(["clear", undefined]);
});

test("approving many gives no second number to someone who mistyped theirs", async () => {
  const club = await foundClub();
  await club.import("NRA,Nama\n157,H. Wahyu Hidayat");
  const applicant = await club.apply({ name: "Wahyu", statedMemberNo: "175" });
  expect((await club.approveAll(applicant)).counts).toMatchObject({
    done: 0,
    unclearMatch: 1,
  });
});

test("the second applicant for an entry still waits once the first has it", async () => {
  const club = await foundClub();
  await club.import("NRA,Nama,Nopol\n101,Wahyu Hidayat,F 11 AA");
  const details = { name: "Wahyu Hidayat", plate: "F 11 AA" };
  const [first, second] = [
    await club.apply(details),
    await club.apply(details),
  ];
  await act(club.admin, "approve", first, {
    asMembershipId: (await club.entry("101")).id,
  });
  expect((await club.approveAll(second)).counts).toMatchObject({
    done: 0,
    unclearMatch: 1,
  });
});

test("approving many gives one number to a person who applied from two accounts", async () => {
  const club = await foundClub();
  const result = await club.approveAll(
    await club.apply(WAHYU),
    await club.apply(WAHYU),
  );
  expect(result.counts).toMatchObject({ done: 1, unclearMatch: 1 });
});
