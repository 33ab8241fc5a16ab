import { expect, test } from "vitest";
import { liftAddressBan, listHistory } from "@/core/communities/actionRoutes";
import * as routes from "@/core/communities/routes";
import { startOnReleasedData } from "../testing/released";
import type { Person } from "../testing/server";
import { rememberBans } from "./bans";
import { act, clubServer, codeOf } from "./testing/club";

const site = clubServer();

async function signUpAgain({ headers, user }: Person) {
  const answer = await site.server.app.inject({
    method: "DELETE",
    url: "/me",
    headers,
  });
  expect(answer.statusCode).toBe(204);
  return site.server.signIn(user.email);
}

test("a ban outlasts the account, History keeps it without the name, and it can be lifted there", async () => {
  const club = await site.found({ joinMode: "open" });
  const banned = await club.applicant({ name: "Joko Susilo" });
  await act(club.admin, "ban", banned.membership, { reason: "Racing" });
  const again = await signUpAgain(banned);
  expect(await codeOf(club.apply(again))).toBe("banned");
  expect(await codeOf((await site.found()).apply(again))).toBe("ok");

  const history = await club.history();
  expect(history.slice(0, 2)).toMatchObject([
    { action: "delete-account", banned: true, details: { memberNo: "0002" } },
    {
      action: "ban",
      memberName: null,
      details: { reason: "Racing", accountDeleted: true },
    },
  ]);
  const bans = await site.server.context.db
    .selectFrom("addressBans")
    .selectAll()
    .execute();
  expect(JSON.stringify([history, bans])).not.toMatch(/Joko|@example/);

  await club.admin.call(liftAddressBan, {
    params: { ...club.params, entryId: history[0]!.id },
  });
  expect((await club.apply(again)).status).toBe("active");
});

test("a suspended member's new account needs approval, even in an open community", async () => {
  const club = await site.found({ joinMode: "open" });
  const member = await club.applicant();
  await act(club.admin, "suspend", member.membership);
  expect((await club.apply(await signUpAgain(member))).status).toBe("pending");
});

test("an address that a banned person gave up is banned as long as they are", async () => {
  const club = await site.found();
  const { membership, user } = await club.member();
  await act(club.admin, "ban", membership);
  await rememberBans(site.server.context.db, user.id, "former@example.com");
  const second = await site.server.signIn("former@example.com");
  expect(await codeOf(club.apply(second))).toBe("banned");
  await act(club.admin, "unban", membership);
  expect(await codeOf(club.apply(second))).toBe("ok");
});

test("lifting the ban of a mere applicant does not call them removed", async () => {
  const club = await site.found();
  const statuses = [];
  for (const { membership } of [await club.applicant(), await club.member()]) {
    await act(club.admin, "ban", membership);
    statuses.push((await act(club.admin, "unban", membership)).status);
  }
  expect(statuses).toEqual(["withdrawn", "removed"]);
});

test.each([
  ["remove", "removed"],
  ["ban", "banned"],
] as const)(
  "after %s, an invite-only community shows the reason and nothing else",
  async (action, status) => {
    const club = await site.found({
      listed: false,
      description: "secret",
      city: "secret",
      rules: "secret",
      contacts: [{ name: "secret", phone: "081200000001", email: "" }],
    });
    const person = await site.server.signIn();
    await person.call(routes.followInvite, {
      params: await club.admin.call(routes.getInvite, { params: club.params }),
    });
    const membership = await act(
      club.admin,
      "approve",
      await club.apply(person),
    );
    await act(club.admin, action, membership, { reason: "Unpaid" });

    const seen = await person.call(routes.getCommunity, {
      params: club.params,
    });
    expect(seen).toMatchObject({
      statusOnly: true,
      memberCount: 0,
      membership: { status, reason: "Unpaid" },
    });
    expect(JSON.stringify(seen)).not.toContain("secret");
    expect((await person.call(routes.listMyCommunities)).items).toEqual([seen]);
    expect(await codeOf(club.apply(person))).toBe("notFound");
  },
);

test("in data of release 0.1.0, former members are known as such and History opens", async () => {
  const { server } = await startOnReleasedData();
  const rows = await server.context.db
    .selectFrom("memberships")
    .selectAll()
    .execute();
  expect(
    rows
      .filter(({ endedAt }) => endedAt)
      .map(({ status }) => status)
      .sort(),
  ).toEqual(["banned", "left"]);
  const founder = rows.find(({ role }) => role === "admin")!;
  const admin = await server.signIn(founder.email!);
  const applicant = rows.find(({ status }) => status === "pending")!;
  expect((await act(admin, "approve", applicant)).status).toBe("active");
  const { items } = await admin.call(listHistory, {
    params: { id: founder.communityId },
  });
  expect(items.filter(({ undo }) => undo)).toMatchObject([
    { membershipId: applicant.id },
  ]);
});
