import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import * as routes from "@/core/communities/routes";
import type { Person } from "../testing/server";
import { uploadPicture } from "../media/testing/pictures";
import { act, clubServer, codeOf } from "./testing/club";
import { seedMember } from "./testing/fixtures";

const site = clubServer();

test("an open community admits at once, and a double tap admits once", async () => {
  const club = await site.found({ joinMode: "open" });
  const person = await site.server.signIn();
  const [first, second] = await Promise.all([
    club.apply(person),
    club.apply(person),
  ]);
  expect(first).toMatchObject({ status: "active", memberNo: "0002" });
  expect(second).toEqual(first);
});

test("leaving, asking, withdrawing and asking again ends pending; approval returns the old number", async () => {
  const club = await site.found();
  const member = await club.member();
  const steps = [
    await act(member, "leave", member.membership),
    await club.apply(member),
    await act(member, "withdraw", member.membership),
    await club.apply(member),
  ];
  expect(steps.map(({ status }) => status)).toEqual([
    "left",
    "pending",
    "withdrawn",
    "pending",
  ]);
  await club.member();
  expect(await act(club.admin, "approve", member.membership)).toMatchObject({
    id: member.membership.id,
    memberNo: "0002",
  });
  expect(await club.list()).toHaveLength(3);
});

test("a rejected person reads the reason and may apply again; a banned one may not", async () => {
  const club = await site.found();
  const person = await club.applicant();
  await act(club.admin, "reject", person.membership, { reason: "No photo" });
  expect((await person.call(routes.listMyCommunities)).items).toMatchObject([
    { membership: { status: "rejected", reason: "No photo" } },
  ]);
  expect(await club.apply(person)).toMatchObject({
    status: "pending",
    reason: null,
  });
  await act(club.admin, "ban", person.membership);
  expect(await codeOf(club.apply(person))).toBe("banned");
  await act(club.admin, "unban", person.membership);
  expect((await club.apply(person)).status).toBe("pending");
});

test.each([
  ["active", "ok"],
  ["suspended", "suspended"],
  ["banned", "banned"],
] as const)(
  "joining with the address of an imported, %s entry: %s",
  async (status, code) => {
    const club = await site.found();
    const person = await site.server.signIn();
    const { email } = person.user;
    await seedMember(site.server, club.params.id, null, { email, status });
    expect(await codeOf(club.apply(person))).toBe(code);
    expect(await club.list({ q: "imported" })).toMatchObject([
      { status, userId: code === "ok" ? person.user.id : null },
    ]);
    expect(await club.list()).toHaveLength(2);
  },
);

test("leaving is no way round a suspension in an open community", async () => {
  const club = await site.found({ joinMode: "open" });
  const person = await club.applicant();
  await act(club.admin, "suspend", person.membership);
  await act(person, "leave", person.membership);
  expect((await club.apply(person)).status).toBe("pending");
  await act(person, "withdraw", person.membership);
  expect((await club.apply(person)).status).toBe("pending");
});

test("someone who comes back keeps the time that they had paid for", async () => {
  const club = await site.found({ termMonths: 12 });
  const member = await club.member({ validUntil: "2031-05-05" });
  await act(member, "leave", member.membership);
  await club.apply(member);
  const { validUntil } = await act(club.admin, "approve", member.membership);
  expect(validUntil).toBe("2031-05-05");
});

describe("an application", () => {
  const strict = {
    rules: "Wear a helmet.",
    form: {
      photo: "required",
      phone: "required",
      vehicle: "required",
      mustAcceptRules: true,
      questions: [
        { id: "why", label: "Why us?", kind: "text", required: false },
        { id: "dues", label: "Proof of dues", kind: "photo", required: true },
      ],
    } satisfies typeof DEFAULT_SETTINGS.form,
  };
  const complete = async (person: Person) => ({
    photoUrl: await uploadPicture(site.server, person),
    phone: "0812-0000-0001",
    plate: "b 1234 xyz",
    vehicle: "Honda Vario 125",
    acceptsRules: true,
    answers: [
      { questionId: "dues", value: await uploadPicture(site.server, person) },
    ],
  });

  test("reaches the admins as it was submitted, even after the questions change", async () => {
    const club = await site.found(strict);
    const person = await site.server.signIn();
    const details = await complete(person);
    await club.apply(person, details);
    await club.admin.call(routes.updateCommunity, {
      params: club.params,
      body: { form: DEFAULT_SETTINGS.form },
    });
    expect(await club.list({ status: "waiting" })).toMatchObject([
      {
        phone: "+6281200000001",
        plate: "B1234XYZ",
        photoUrl: details.photoUrl,
        email: person.user.email,
        rulesAcceptedAt: expect.any(String),
        answers: [{ label: "Proof of dues", value: details.answers[0]!.value }],
      },
    ]);
  });

  test.each([
    [{ photoUrl: null }, "required", "photoUrl"],
    [{ phone: " " }, "required", "phone"],
    [{ phone: "0812" }, "badPhone", "phone"],
    [{ plate: undefined }, "required", "plate"],
    [{ acceptsRules: false }, "rulesNotAccepted", "acceptsRules"],
    [{ answers: [] }, "required", "answers.1.value"],
    [
      { answers: [{ questionId: "dues", value: "https://example.com/a.jpg" }] },
      "invalid",
      "answers.1.value",
    ],
  ])("with %j is refused and leaves nothing", async (fault, code, field) => {
    const club = await site.found(strict);
    const person = await site.server.signIn();
    await expect(
      club.apply(person, { ...(await complete(person)), ...fault }),
    ).rejects.toMatchObject({ code, params: { field } });
    expect(await club.list()).toHaveLength(1);
  });

  test("cannot show another person's picture", async () => {
    const club = await site.found();
    const photoUrl = await uploadPicture(site.server, club.admin);
    expect(await codeOf(club.applicant({ photoUrl }))).toBe("foreignMedia");
  });

  test("cannot set its own status, role or number", async () => {
    const club = await site.found();
    const { membership } = await club.applicant({
      status: "active",
      role: "admin",
      memberNo: "9",
    } as never);
    expect(membership).toMatchObject({
      status: "pending",
      role: "member",
      memberNo: null,
    });
  });
});

describe("an invite-only community", () => {
  async function invited() {
    const club = await site.found({
      name: `Hidden ${randomUUID()}`,
      listed: false,
      joinMode: "open",
    });
    const { code, url } = await club.admin.call(routes.getInvite, {
      params: club.params,
    });
    const person = await site.server.signIn();
    const follow = (which = code) =>
      person.call(routes.followInvite, { params: { code: which } });
    return { club, code, url, person, follow };
  }

  test("is found and joined only through its link", async () => {
    const { club, code, url, person, follow } = await invited();
    expect(url).toMatch(new RegExp(`^http.+/invite/${code}$`));
    const query = { q: club.community.name };
    const found = await person.call(routes.discoverCommunities, { query });
    expect(found.items).toEqual([]);
    expect(await codeOf(club.apply(person))).toBe("notFound");
    expect((await follow()).id).toBe(club.params.id);
    expect((await club.apply(person)).status).toBe("active");
  });

  test("closes again to those who hold a replaced link", async () => {
    const { club, person, follow } = await invited();
    await follow();
    const request = { params: club.params, body: { requestId: randomUUID() } };
    const next = await club.admin.call(routes.replaceInvite, request);
    expect(await club.admin.call(routes.replaceInvite, request)).toEqual(next);
    expect(await codeOf(club.apply(person))).toBe("notFound");
    expect(await codeOf(follow())).toBe("inviteNotValid");
    expect(await codeOf(follow(next.code))).toBe("ok");
  });

  test("closes to a removed member", async () => {
    const { club, person, follow } = await invited();
    await follow();
    await act(club.admin, "remove", await club.apply(person));
    expect(await codeOf(club.apply(person))).toBe("notFound");
    expect((await person.call(routes.listMyCommunities)).items).toMatchObject([
      { statusOnly: true, membership: { status: "removed" } },
    ]);
  });
});
