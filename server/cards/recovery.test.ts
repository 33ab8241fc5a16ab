import { randomUUID } from "node:crypto";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { cardLink } from "@/core/cards/format";
import { claimsOf } from "@/core/cards/layout";
import { checkCard, getVerificationData } from "@/core/cards/routes";
import { holderOf } from "@/core/cards/serial";
import { CLAIMS, sampleLink } from "@/core/cards/testing/sample";
import { deleteCommunity } from "@/core/communities/routes";
import { adminPhone } from "../attendance/testing/gate";
import { runCommand } from "../cli";
import { seedMember } from "../communities/testing/fixtures";
import { scratchFolder } from "../testing/folders";
import { startOnReleasedData } from "../testing/released";
import { createTestServer } from "../testing/server";
import {
  listCardKeys,
  rotateCardKey,
  signingKey,
  withdrawCardKey,
} from "./keys";
import { offlineChecker, phoneOf, seedClub } from "./testing/holder";

async function start(env?) {
  const server = await createTestServer(env);
  onTestFinished(server.close);
  return server;
}
const liveKind = async (server, code) =>
  (await server.anonymous.call(checkCard, { body: { code } })).kind;

test("after a restore only one card with a number is valid, live and on phones that have synced", async () => {
  const [old, fresh] = [0, 1].map(() => ({
    DATA_DIR: path.join(scratchFolder(), "data"),
  }));
  const server = await start(old);
  const { admin, community, card } = await seedClub(server);
  async function join(at, name) {
    const person = phoneOf(at, await at.signIn(`${name}@example.com`));
    await seedMember(at, community.id, person);
    return person.takeCard();
  }
  const folder = scratchFolder();
  await runCommand(["backup", folder], old);
  const ani = await join(server, "ani");
  const before = await adminPhone(server, admin, community.id)();
  const params = { id: community.id };
  const { version } = await admin.call(getVerificationData, { params });

  await runCommand(["restore", folder], fresh);
  const restored = await start(fresh);
  const budi = await join(restored, "budi");
  expect(budi.memberNo).toBe(ani.memberNo);

  const checker = await restored.signIn(admin.user.email);
  expect(
    (await checker.call(getVerificationData, { params })).version,
  ).not.toBe(version);
  const roster = await adminPhone(
    restored,
    checker,
    community.id,
    before.parts,
  )();
  expect(roster.members.map(({ name }) => name)).not.toContain("ani");
  const codes = [card, ani, budi].map((each) => each.show());
  expect(
    await Promise.all(codes.map((code) => liveKind(restored, code))),
  ).toEqual(["valid", "revoked", "valid"]);
  for (const scan of [
    roster.scan,
    await offlineChecker(restored, checker, community.id),
  ]) {
    const verdicts = await Promise.all(codes.map(scan));
    expect(verdicts.map(({ kind }) => kind)).toEqual([
      "validAsOf",
      "revoked",
      "validAsOf",
    ]);
  }
});

async function clubWithLeakedKey() {
  const server = await start();
  const club = await seedClub(server);
  const { keyId, secretKey } = await signingKey(server.context.db);
  const signWithLeak = (claims = {}) =>
    sampleLink({
      serverSecret: secretKey,
      at: server.context.now(),
      claims: {
        ...claimsOf(club.card.credential),
        deviceKey: CLAIMS.deviceKey,
        issuedAt: 2 ** 32 - 1,
        ...claims,
      },
    });
  return { ...club, server, keyId, signWithLeak };
}

test("the live check accepts no card that was made with a leaked key", async () => {
  const { server, signWithLeak, admin, community } = await clubWithLeakedKey();
  for (const claims of [
    {},
    { holder: holderOf("nobody") },
    { communityId: randomUUID() },
  ]) {
    expect(await liveKind(server, signWithLeak(claims))).toBe("notACard");
  }
  await admin.call(deleteCommunity, {
    params: { id: community.id },
    query: { confirm: community.name },
  });
  expect(await liveKind(server, signWithLeak())).toBe("notACard");
});

test.each([0, 1])(
  "a key that is withdrawn after %i rotations is trusted by no phone that has synced",
  async (rotations) => {
    const { server, keyId, signWithLeak, member, community, syncChecker } =
      await clubWithLeakedKey();
    const { db } = server.context;
    if (rotations) await rotateCardKey(db);
    const version = async () =>
      (await member.savedCards()).checkable[community.id];
    const before = await version();
    expect((await (await syncChecker())(signWithLeak())).kind).toBe(
      "validAsOf",
    );

    await expect(withdrawCardKey(db, "00000000")).rejects.toThrow(
      "no card key",
    );
    await withdrawCardKey(db, keyId.toUpperCase());
    expect((await listCardKeys(db)).map(({ state }) => state)).toEqual([
      "withdrawn",
      "signing",
      "next",
    ]);
    expect(await version()).not.toBe(before);
    const scan = await syncChecker();
    expect((await scan(signWithLeak())).kind).toBe("mustSync");
    const next = (await member.takeCard()).show();
    expect(await liveKind(server, next)).toBe("valid");
    expect((await scan(next)).kind).toBe("validAsOf");
  },
);

test("cards that release 0.1.0 issued keep their verdicts", async () => {
  const { server, facts } = await startOnReleasedData();
  const admin = await server.signIn(facts.people.admin.email);
  const { scan } = await adminPhone(server, admin, facts.communityId)();
  const show = ({ card, deviceSecret, code }) =>
    code ?? cardLink(card, deviceSecret, server.context.now());
  expect(await liveKind(server, show(facts.card))).toBe("valid");
  expect((await scan(show(facts.card))).kind).toBe("validAsOf");
  expect(await liveKind(server, show(facts.revokedCard))).toBe("revoked");
  expect((await scan(show(facts.revokedCard))).kind).toBe("revoked");
});
