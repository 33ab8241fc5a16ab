import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import type { Person } from "../testing/server";
import { actOnAll, reread, undoIn } from "./testing/approval";
import { act, clubServer, codeOf } from "./testing/club";

const site = clubServer();
const DUES = {
  joinIdr: 0,
  renewIdr: 100_000,
  instructions: "BCA 0000000001",
  proof: "required" as const,
};
const upload = (person: Person) => uploadPicture(site.server, person);
const sees = (person: Person, url: string) =>
  canSeePicture(site.server, person, url);
const remove = ({ headers }: Person, url: string) =>
  site.server.app.inject({ method: "DELETE", url, headers });

test("the proof of a renewal is required, waits in the queue, and stays with the approval", async () => {
  const club = await site.found({ termMonths: 12, dues: DUES });
  const [member, fellow] = [await club.member(), await club.member()];
  expect(await codeOf(act(member, "request-renewal", member.membership))).toBe(
    "proofRequired",
  );
  const foreign = act(member, "request-renewal", member.membership, {
    proofUrl: await upload(fellow),
  });
  expect(await codeOf(foreign)).toBe("foreignMedia");

  const proofs = [await upload(member), await upload(member)];
  for (const proofUrl of proofs) {
    await act(member, "request-renewal", member.membership, { proofUrl });
    expect(await club.list({ status: "waiting" })).toMatchObject([
      { proofUrl },
    ]);
    expect(
      (await actOnAll(club, "approve", [member.membership])).items,
    ).toMatchObject([{ proofUrl: null }]);
    expect((await club.history())[0]).toMatchObject({
      action: "approve",
      details: { proofUrl },
    });
    await remove(member, proofUrl);
  }
  for (const proofUrl of proofs)
    expect([
      await sees(club.admin, proofUrl),
      await sees(fellow, proofUrl),
    ]).toEqual([true, false]);

  await remove(member, "/me");
  expect(await sees(club.admin, proofs[0]!)).toBe(false);
  expect(JSON.stringify(await club.history())).not.toContain("/media/");
});

test("an applicant shows the joining fee, unless they say that they are a member already", async () => {
  const club = await site.found({ dues: { ...DUES, joinIdr: 150_000 } });
  expect(await codeOf(club.applicant())).toBe("proofRequired");
  expect(await codeOf(club.applicant({ statedMemberNo: "7" }))).toBe("ok");

  const person = await site.server.signIn();
  const proofUrl = await upload(person);
  const requestId = randomUUID();
  await act(club.admin, "reject", await club.apply(person, { proofUrl }), {
    requestId,
  });
  expect((await undoIn(club, requestId)).items).toMatchObject([
    { status: "pending", proofUrl },
  ]);
});

test("withdrawing erases an applicant's pictures, answers and details", async () => {
  const questions = [
    { id: "stnk", label: "STNK", kind: "photo" as const, required: true },
    { id: "why", label: "Why?", kind: "text" as const, required: true },
  ];
  const club = await site.found({
    form: { ...DEFAULT_SETTINGS.form, questions },
  });
  const person = await site.server.signIn();
  const [photoUrl, proofUrl, stnk] = [
    await upload(person),
    await upload(person),
    await upload(person),
  ];
  const membership = await club.apply(person, {
    photoUrl,
    proofUrl,
    phone: "081200000001",
    answers: [
      { questionId: "stnk", value: stnk },
      { questionId: "why", value: "Touring" },
    ],
  });
  await act(person, "withdraw", membership);
  expect(await reread(club, membership)).toMatchObject({
    photoUrl: null,
    proofUrl: null,
    phone: null,
    answers: [],
  });
  for (const url of [photoUrl, proofUrl, stnk])
    expect([await sees(club.admin, url), await sees(person, url)]).toEqual([
      false,
      false,
    ]);
  expect(await club.list({ q: "touring" })).toEqual([]);
});
