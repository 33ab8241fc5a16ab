import { afterAll, expect, test, vi } from "vitest";
import {
  changeEmail,
  getMe,
  refreshSession,
  requestCode,
  requestEmailChange,
  updateMe,
  verifyCode,
} from "@/core/accounts/routes";
import { joinCommunity } from "@/core/communities/routes";
import { issueClaimCode, redeemClaimCode } from "@/core/roster/routes";
import { findMembership } from "../communities/access";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { freshEmail } from "../testing/process";
import { startOnReleasedData } from "../testing/released";
import { createTestServer } from "../testing/server";
import { closeEverywhere } from "./deletion";

const server = await createTestServer();
const terminal = vi.spyOn(console, "log").mockImplementation(() => {});
afterAll(() => server.close());

async function codeFor(person, email, route = requestEmailChange) {
  await person.call(route, { body: { email } });
  return terminal.mock.lastCall[0].slice(-6);
}
const change = (person, email, code) =>
  person.call(changeEmail, { body: { email, code } });
const move = async (person, email) =>
  change(person, email, await codeFor(person, email));
const accountEvent = ({ user }) => ({
  audience: { users: [user.id] },
  event: { type: "account.updated" },
});
const join = (person, { id }, name = "Budi") =>
  person.call(joinCommunity, { params: { id }, body: { name } });

test("a new name is announced to the person's devices", async () => {
  const ana = await server.signIn();
  await ana.call(updateMe, { body: { displayName: "Ana Wijaya" } });
  expect(server.published).toContainEqual(accountEvent(ana));
});

test("an account takes its name from its first application or claim, and keeps one that it has", async () => {
  const admin = await server.signIn();
  const community = await seedCommunity(server, admin);
  const nameOf = async (person) => (await person.call(getMe)).displayName;

  const named = await server.signIn(freshEmail(), "Bud");
  const applicant = await server.signIn(freshEmail(), "");
  for (const person of [named, applicant]) await join(person, community);
  expect(await nameOf(named)).toBe("Bud");
  expect(await nameOf(applicant)).toBe("Budi");

  const claimer = await server.signIn(freshEmail(), "");
  const { id } = await seedMember(server, community.id, null, { name: "Agus" });
  const { code } = await admin.call(issueClaimCode, {
    params: { id },
    body: {},
  });
  await claimer.call(redeemClaimCode, { body: { code } });
  expect(await nameOf(claimer)).toBe("Agus");
});

test("a new address keeps the account, its devices and its memberships, and frees the old one", async () => {
  const ana = await server.signIn();
  const laptop = await server.signIn(ana.user.email);
  const community = await seedCommunity(server, ana);
  const email = freshEmail();
  const moved = { ...ana.user, email };

  const code = await codeFor(ana, ` ${email.toUpperCase()} `);
  expect(await ana.call(getMe)).toEqual(ana.user);
  expect(await change(ana, email, code)).toEqual(moved);
  expect(await change(ana, email, code), "a retry").toEqual(moved);

  expect(await laptop.call(getMe)).toEqual(moved);
  expect(server.published).toContainEqual(accountEvent(ana));
  expect(
    await findMembership(server.context.db, community.id, ana.user.id),
  ).toMatchObject({ email, role: "admin" });
  expect((await server.signIn(email)).user.id).toBe(ana.user.id);
  expect((await server.signIn(ana.user.email)).user.id).not.toBe(ana.user.id);
});

test("the code works only for the account that asked, and only to change the address", async () => {
  const [ana, budi] = [await server.signIn(), await server.signIn()];
  const email = freshEmail();
  const wrong = { code: "wrongCode" };
  const code = await codeFor(ana, email);
  await expect(change(budi, email, code)).rejects.toMatchObject(wrong);
  await expect(change(ana, freshEmail(), code)).rejects.toMatchObject(wrong);
  await expect(
    server.anonymous.call(verifyCode, { body: { email, code } }),
  ).rejects.toMatchObject(wrong);

  const signInCode = await codeFor(server.anonymous, email, requestCode);
  await expect(change(budi, email, signInCode)).rejects.toMatchObject(wrong);
  expect((await change(ana, email, code)).email).toBe(email);
});

test("an address that has an account is refused, but only to someone who has its code", async () => {
  const [ana, budi] = [await server.signIn(), await server.signIn()];
  await expect(codeFor(ana, ana.user.email)).rejects.toMatchObject({
    code: "emailUnchanged",
  });
  await expect(change(ana, budi.user.email, "000000")).rejects.toMatchObject({
    code: "wrongCode",
  });
  await expect(move(ana, budi.user.email)).rejects.toMatchObject({
    code: "emailTaken",
  });
  expect(await ana.call(getMe)).toEqual(ana.user);
});

test("a banned person gains nothing by moving, at either address", async () => {
  const community = await seedCommunity(server, await server.signIn());
  const eko = await server.signIn();
  await seedMember(server, community.id, eko, { status: "banned" });
  await move(eko, freshEmail());

  for (const person of [eko, await server.signIn(eko.user.email)])
    await expect(join(person, community)).rejects.toMatchObject({
      code: "banned",
    });
});

test("a device that signed in under 0.1.0 is told when its account is deleted", async () => {
  const { server, facts } = await startOnReleasedData();
  const { id, refreshToken } = facts.people.member;
  await closeEverywhere(server.context, id);
  await expect(
    server.anonymous.call(refreshSession, { body: { refreshToken } }),
  ).rejects.toMatchObject({ code: "accountDeleted" });
});
