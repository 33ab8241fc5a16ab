import { afterAll, beforeEach, expect, test, vi } from "vitest";
import {
  getMe,
  getServerInfo,
  requestCode,
  verifyCode,
} from "@/core/accounts/routes";
import { DAY_MS, MINUTE_MS } from "@/core/dates";
import { createTestServer } from "../testing/server";

const server = await createTestServer({ RATE_LIMIT: "" });
const terminal = vi.spyOn(console, "log").mockImplementation(() => {});
afterAll(() => server.close());
beforeEach(() => server.setTime(Date.now()));

const HOME = "192.0.2.1";
const STRANGER = "198.51.100.1";
const post = (route, payload, remoteAddress = HOME) =>
  server.app.inject({
    method: "POST",
    url: route.path,
    payload,
    remoteAddress,
  });
const wait = (ms) => server.setTime(server.context.now() + ms);
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function ask(email, from = HOME) {
  expect((await post(requestCode, { email }, from)).statusCode).toBe(204);
  return terminal.mock.lastCall![0].slice(-6);
}
async function attempt(email, code, from = HOME) {
  const response = await post(verifyCode, { email, code }, from);
  return response.statusCode === 200 ? "signedIn" : response.json().code;
}

test("a code from the terminal signs in, whatever the case and outer spaces of the address", async () => {
  const known = await server.signIn("ana@example.com");
  expect(await server.anonymous.call(getServerInfo)).toMatchObject({
    codeDelivery: "terminal",
  });
  const code = await ask(" Ana@Example.com ");
  expect(terminal).toHaveBeenLastCalledWith(
    `Sign-in code for ana@example.com: ${code}`,
  );
  const { accessToken } = await server.anonymous.call(verifyCode, {
    body: {
      email: "ANA@example.com",
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    },
  });
  expect(await server.client(accessToken).call(getMe)).toEqual(known.user);
});

test("a code works once, for its own address, for ten minutes", async () => {
  const email = "once@example.com";
  const code = await ask(email);
  expect(await attempt("other@example.com", code)).toBe("wrongCode");
  wait(9 * MINUTE_MS);
  const both = await Promise.all([
    attempt(email, code),
    attempt(email, code, STRANGER),
  ]);
  expect(both.sort()).toEqual(["signedIn", "wrongCode"]);

  const late = await ask(email);
  wait(11 * MINUTE_MS);
  expect(await attempt(email, late)).toBe("wrongCode");
});

test("asking stores neither code nor address, and makes no account", async () => {
  const code = await ask("hidden@example.com");
  const { db } = server.context;
  const stored = JSON.stringify([
    await db
      .selectFrom("signInCodes")
      .select(["addressHash", "networkHash", "codeHash"])
      .execute(),
    await db.selectFrom("counters").select("key").execute(),
    await db.selectFrom("users").select("email").execute(),
  ]);
  for (const secret of [code, "hidden@", HOME])
    expect(stored).not.toContain(secret);
});

test("five wrong tries are all there are, sent at once or across resends", async () => {
  const email = "guess@example.com";
  const wrong = otherThan(await ask(email));
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => attempt(email, wrong)),
  );
  expect(answers.filter((answer) => answer === "wrongCode")).toHaveLength(5);
  expect(await attempt(email, await ask(email))).toBe("tooManyTries");
  wait(11 * MINUTE_MS);
  expect(await attempt(email, await ask(email))).toBe("signedIn");
});

test("a stranger who keeps asking and guessing neither cancels the owner's code nor locks them out", async () => {
  const email = "target@example.com";
  let guesses = 0;
  let code;
  for (let round = 0; round < 16; round++) {
    wait(11 * MINUTE_MS);
    if (round === 0 || round === 15) code = await ask(email);
    for (let i = 0; i < 11; i++) {
      await post(requestCode, { email }, STRANGER);
      if ((await attempt(email, otherThan(code), STRANGER)) === "wrongCode")
        guesses++;
    }
    if (round === 0 || round === 15)
      expect(await attempt(email, code)).toBe("signedIn");
  }
  expect(guesses).toBe(20);
});

test("guesses from many networks meet the address's daily cap", async () => {
  const email = "crowd@example.com";
  const answers = [];
  for (let i = 0; i < 105; i++)
    answers.push(await attempt(email, "000000", `203.0.113.${i}`));
  expect(answers.indexOf("tooManyTries")).toBe(100);
  wait(DAY_MS);
  expect(await attempt(email, await ask(email))).toBe("signedIn");
});

test("a mailbox cannot be flooded", async () => {
  const email = "flood@example.com";
  for (let i = 0; i < 10; i++) await ask(email);
  expect((await post(requestCode, { email })).json()).toMatchObject({
    code: "tooManyCodes",
    params: { minutes: 10 },
  });
});

test("300 members on one Wi-Fi all sign in within the default limits, each after a typo", async () => {
  for (let member = 0; member < 300; member++) {
    const email = `member${member}@example.com`;
    const code = await ask(email, "192.0.2.77");
    expect(await attempt(email, otherThan(code), "192.0.2.77")).toBe(
      "wrongCode",
    );
    expect(await attempt(email, code, "192.0.2.77")).toBe("signedIn");
  }
});

test("the addresses of one IPv6 subscriber share their tries", async () => {
  for (let i = 1; i <= 5; i++)
    await attempt("six@example.com", "000000", `2001:db8::${i}`);
  expect(await attempt("six@example.com", "000000", "2001:db8::6")).toBe(
    "tooManyTries",
  );
  expect(await attempt("six@example.com", "000000", "2001:db8:1::1")).toBe(
    "wrongCode",
  );
});

test("a network is limited by its unused codes, so signing in makes room and a stranger stops", async () => {
  const network = "192.0.2.88";
  const many = (count, each) =>
    Promise.all(Array.from({ length: count }, (_, i) => each(i)));
  const sent = async (email) =>
    (await post(requestCode, { email }, network)).statusCode === 204;

  await ask("resend@example.com", network);
  const code = await ask("resend@example.com", network);
  const answers = await many(520, (i) => sent(`victim${i}@example.com`));
  expect(answers.filter(Boolean)).toHaveLength(498);

  // Both of her codes come off the count, and so does each later member's.
  expect(await attempt("resend@example.com", code, network)).toBe("signedIn");
  for (let i = 0; i < 10; i++) {
    const email = `late${i}@example.com`;
    expect(await attempt(email, await ask(email, network), network)).toBe(
      "signedIn",
    );
  }
  expect(
    (await many(5, (i) => sent(`more${i}@example.com`))).filter(Boolean),
  ).toHaveLength(2);

  wait(61 * MINUTE_MS);
  await many(500, (i) => sent(`second${i}@example.com`));
  wait(61 * MINUTE_MS);
  expect(await sent("third@example.com")).toBe(false);
});
