import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Fastify from "fastify";
import { afterAll, describe, expect, test, vi } from "vitest";
import { getMe, getServerInfo } from "@/core/accounts/routes";
import { MINUTE_MS } from "@/core/dates";
import { createTestServer } from "../testing/server";
import { sendError } from "./errors";
import { MAX_NESTING } from "./json";
import { logSerializers } from "./logging";

const webDir = mkdtempSync(path.join(tmpdir(), "garasi-web-"));
writeFileSync(
  path.join(webDir, "index.html"),
  '<script src="/app.js"></script><script>alert(1)</script>',
);
const server = await createTestServer({
  RATE_LIMIT: "5",
  WEB_DIR: webDir,
  SENTRY_DSN: "https://key@crashes.example.org/1",
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

const nextMinute = () => vi.setSystemTime(Date.now() + MINUTE_MS + 1000);
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const passed = (responses) =>
  responses.filter(({ statusCode }) => statusCode !== 429).length;

describe("rate limits", () => {
  test("an account's devices share one limit, which touches nobody else and lifts after a minute", async () => {
    const devices = [
      await server.signIn("ana@example.com"),
      await server.signIn("ana@example.com"),
    ];
    expect(
      passed(await times(8, (index) => devices[index % 2].send(getMe))),
    ).toBe(5);
    const refused = await devices[0].send(getMe);
    expect(refused.json().code).toBe("rateLimited");
    expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
    expect((await (await server.signIn()).send(getMe)).statusCode).toBe(200);
    nextMinute();
    expect((await devices[0].send(getMe)).statusCode).toBe(200);
  });

  test("looking at pictures does not use up the rest", async () => {
    const { headers, send, user } = await server.signIn();
    expect(
      passed(
        await times(8, () =>
          server.app.inject({ url: `/media/${user.id}`, headers }),
        ),
      ),
    ).toBe(5);
    expect((await send(getMe)).statusCode).toBe(200);
  });

  test("requests with no valid token count against their network, but the app's files do not", async () => {
    const stranger = server.client("no-such-token");
    expect(
      passed(
        await times(60, (index) =>
          stranger.send(index % 2 ? getMe : getServerInfo),
        ),
      ),
    ).toBe(50);
    const elsewhere = await server.app.inject({
      url: getServerInfo.path,
      remoteAddress: "192.0.2.9",
    });
    expect(elsewhere.statusCode).toBe(200);
    expect((await server.app.inject("/")).statusCode).toBe(200);
    expect((await (await server.signIn()).send(getMe)).statusCode).toBe(200);
    nextMinute();
  });
});

describe("bodies", () => {
  const patchMe = async (payload) =>
    server.app.inject({
      method: "PATCH",
      url: "/me",
      headers: {
        ...(await server.signIn()).headers,
        "content-type": "application/json",
      },
      payload,
    });
  const nested = (depth) =>
    `{"unknown":${"[".repeat(depth - 1)}${"]".repeat(depth - 1)}}`;

  test("too large or too deep is refused with its cause", async () => {
    expect((await patchMe(nested(MAX_NESTING))).statusCode).toBe(200);
    expect((await patchMe(nested(MAX_NESTING + 1))).json().code).toBe(
      "tooDeep",
    );
    expect(
      (
        await patchMe(JSON.stringify({ displayName: "a".repeat(1 << 20) }))
      ).json().code,
    ).toBe("tooLarge");
  });

  test("a flood of tiny values is refused before it is parsed", async () => {
    const flood = JSON.stringify({ unknown: Array(100_000).fill({}) });
    expect((await patchMe(flood)).json().code).toBe("tooManyValues");
  });

  test("a body for an unknown path is refused unread, and counts against its network", async () => {
    const responses = await times(60, () =>
      server.app.inject({
        method: "POST",
        url: "/nowhere",
        remoteAddress: "192.0.2.77",
        headers: { "content-type": "application/json" },
        payload: "{not JSON",
      }),
    );
    expect(responses[0].json().code).toBe("notFound");
    expect(passed(responses)).toBe(50);
  });

  test("brackets inside text are text", async () => {
    const displayName = `\\"${"[".repeat(40)}\\`;
    expect(
      (
        await patchMe(JSON.stringify({ displayName, x: "{".repeat(40) }))
      ).json(),
    ).toMatchObject({ displayName });
  });

  test("no body is an empty one, and a prototype cannot be set", async () => {
    expect((await patchMe("")).statusCode).toBe(200);
    expect(
      (await patchMe('{"__proto__":{"displayName":"x"}}')).statusCode,
    ).toBe(400);
  });
});

describe("headers", () => {
  test.each(["/", "/settings", "/c"])(
    "the page %s may reach only this server and the crash reporter",
    async (url) => {
      const { statusCode, headers } = await server.app.inject({
        url,
        headers: { accept: "text/html" },
      });
      expect(statusCode).toBe(200);
      expect(headers).toMatchObject({
        "x-content-type-options": "nosniff",
        "x-frame-options": "DENY",
        "referrer-policy": "no-referrer",
      });
      const policy = String(headers["content-security-policy"]).split(";");
      expect(policy).toContain("default-src 'self'");
      expect(policy).toContain(
        "connect-src 'self' blob: data: https://crashes.example.org",
      );
      expect(policy).toContain(
        "script-src 'self' 'wasm-unsafe-eval' 'sha256-bhHHL3z2vDgxUt0W3dWQOrprscmda2Y5pLsLg4GF+pI='",
      );
    },
  );

  test("a person's data is not cached on the way", async () => {
    const { headers } = await (await server.signIn()).send(getMe);
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
    });
  });
});

test("a logged failure names its route and cause, and none of the data", async () => {
  const lines = [];
  const app = Fastify({
    logger: {
      serializers: logSerializers,
      stream: { write: (line) => lines.push(line) },
    },
  });
  app.setErrorHandler(sendError);
  app.post("/invites/:code", () => {
    throw Object.assign(new Error("violates a constraint"), {
      code: "23502",
      detail: "Failing row contains (-6.2088, 106.8456)",
    });
  });
  await app.inject({
    method: "POST",
    url: "/invites/SECRET?q=SECRET",
    headers: { authorization: "Bearer SECRET" },
    payload: { refreshToken: "SECRET" },
  });
  expect(lines.join()).toMatch(
    /\/invites\/:code.*violates a constraint.*23502/s,
  );
  expect(lines.join()).not.toMatch(/SECRET|106\.8456/);
});
