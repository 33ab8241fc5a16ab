import { generateKeyPairSync } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import {
  addPasskey,
  listPasskeys,
  PASSKEY_REDIRECT,
  removePasskey,
  requestNewPasskey,
  showPasskeyPage,
  verifyPasskey,
} from "@/core/accounts/passkeys";
import { MINUTE_MS } from "@/core/dates";
import { createTestServer } from "../../testing/server";
import { createAuthenticator, pkce } from "../testing/authenticator";
import { passkeyOrigin } from "./attempts";

const server = await createTestServer();
afterAll(() => server.close());
beforeEach(() => server.setTime(Date.now()));

const signInWith = (body) => server.anonymous.call(verifyPasskey, { body });
const REFUSED = { code: "passkeyRefused" };

async function personWithPasskey() {
  const person = await server.signIn();
  const authenticator = createAuthenticator(server);
  return { person, authenticator, passkey: await authenticator.addTo(person) };
}

test("a passkey signs its owner in until they remove it", async () => {
  const { person, authenticator, passkey } = await personWithPasskey();
  const params = { id: passkey.id };
  const stranger = await server.signIn();
  expect((await stranger.send(removePasskey, { params })).statusCode).toBe(404);
  expect((await stranger.call(listPasskeys)).items).toEqual([]);

  expect((await signInWith(await authenticator.get())).user).toEqual(
    person.user,
  );
  expect((await person.call(listPasskeys)).items).toEqual([
    { ...passkey, lastUsedAt: expect.any(String) },
  ]);

  await person.call(removePasskey, { params });
  await expect(signInWith(await authenticator.get())).rejects.toMatchObject({
    code: "passkeyUnknown",
  });
});

test("an answer works once, for five minutes, and only with its verifier", async () => {
  const { authenticator } = await personWithPasskey();
  const answer = await authenticator.get();
  await expect(
    signInWith({ ...answer, codeVerifier: pkce().codeVerifier }),
  ).rejects.toMatchObject(REFUSED);
  const fresh = await authenticator.get();
  await expect(
    signInWith({ ...fresh, credential: answer.credential }),
  ).rejects.toMatchObject(REFUSED);
  await signInWith(answer);
  await expect(signInWith(answer)).rejects.toMatchObject(REFUSED);

  const late = await authenticator.get();
  server.setTime(Date.now() + 6 * MINUTE_MS);
  await expect(signInWith(late)).rejects.toMatchObject(REFUSED);
});

test.each([
  ["another site", { origin: "https://garasi.example.net" }],
  ["a device that was not unlocked", { unlocked: false }],
  [
    "another key",
    { key: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey },
  ],
])("an answer from %s is refused", async (_, fault) => {
  const { authenticator } = await personWithPasskey();
  await expect(
    signInWith(await authenticator.get(fault)),
  ).rejects.toMatchObject(REFUSED);
});

test("a passkey goes only to the account that asked for it, and to one account", async () => {
  const { person, authenticator } = await personWithPasskey();
  const other = await server.signIn();
  const body = await createAuthenticator(server).create(person);
  await expect(other.call(addPasskey, { body })).rejects.toMatchObject(REFUSED);
  await expect(authenticator.addTo(other)).rejects.toMatchObject({
    code: "passkeyExists",
  });
});

test("the page returns to exactly one address, and keeps a name as text", async () => {
  const person = await server.signIn("page@example.com", "</script><b>Ana");
  const { codeChallenge } = pkce();
  const { challenge } = await person.call(requestNewPasskey, {
    body: { codeChallenge },
  });
  const open = (redirect_uri) =>
    server.anonymous.send(showPasskeyPage, {
      query: {
        challenge,
        code_challenge: codeChallenge,
        state: "abc",
        redirect_uri,
      },
    });

  const page = await open(PASSKEY_REDIRECT);
  expect(page.body).toContain(`${PASSKEY_REDIRECT}?state=abc`);
  expect(page.body).not.toContain("<b>Ana");
  for (const other of [
    `${PASSKEY_REDIRECT}/`,
    `${PASSKEY_REDIRECT}.example.net`,
    "https://example.net",
  ]) {
    expect((await open(other)).statusCode).toBe(400);
  }
});

test.each([
  ["http://localhost:3000", true],
  ["https://garasi.example.org", true],
  ["http://garasi.example.org", false],
  ["http://192.168.1.5:3000", false],
  ["https://192.168.1.5", false],
])("passkeys offered at %s: %s", (publicUrl, offered) => {
  expect(passkeyOrigin({ ...server.context.config, publicUrl })).toBe(
    offered ? publicUrl : null,
  );
});
