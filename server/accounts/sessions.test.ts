import { afterAll, beforeEach, describe, expect, test } from "vitest";
import {
  getMe,
  listDevices,
  refreshSession,
  signOut,
  signOutDevice,
} from "@/core/accounts/routes";
import { DAY_MS, MINUTE_MS } from "@/core/dates";
import { createTestServer } from "../testing/server";
import { findCaller } from "./sessions";

const server = await createTestServer();
afterAll(() => server.close());
beforeEach(() => server.setTime(Date.now()));

const refresh = ({ refreshToken }) =>
  server.anonymous.call(refreshSession, { body: { refreshToken } });
const statusWith = async ({ accessToken }) =>
  (await server.client(accessToken).send(getMe)).statusCode;
const sessionOf = async ({ accessToken }) =>
  (await findCaller(server.context, accessToken))!.sessionId;

describe("tokens", () => {
  test("an access token lapses after 15 minutes, and a refresh replaces it", async () => {
    const ana = await server.signIn();
    server.setTime(Date.now() + 14 * MINUTE_MS);
    expect(await statusWith(ana)).toBe(200);
    server.setTime(Date.now() + 16 * MINUTE_MS);
    expect(await statusWith(ana)).toBe(401);
    const renewed = await refresh(ana);
    expect(renewed.user).toEqual(ana.user);
    expect(renewed.refreshToken).not.toBe(ana.refreshToken);
    expect(await statusWith(renewed)).toBe(200);
  });

  test.each([0, 1, 2])(
    "of three answers to one refresh, number %i may be the only one that arrives",
    async (arrives) => {
      const ana = await server.signIn();
      const answers = await Promise.all([
        refresh(ana),
        refresh(ana),
        refresh(ana),
      ]);
      expect(await statusWith(await refresh(answers[arrives]!))).toBe(200);
    },
  );

  test("reusing a token after its successor ends that session and no other", async () => {
    const phone = await server.signIn("reuse@example.com");
    const laptop = await server.signIn("reuse@example.com");
    const sessionId = await sessionOf(phone);
    const newest = await refresh(await refresh(phone));

    await expect(refresh(phone)).rejects.toMatchObject({
      code: "deviceSignedOut",
    });
    await expect(refresh(newest)).rejects.toMatchObject({
      code: "deviceSignedOut",
    });
    expect(await statusWith(newest)).toBe(401);
    expect(server.published).toContainEqual({ endedSessions: [sessionId] });
    expect(await statusWith(laptop)).toBe(200);
  });

  test("two holders of one token cannot both go on", async () => {
    const ana = await server.signIn();
    const [hers, copied] = [await refresh(ana), await refresh(ana)];
    await refresh(hers);
    await expect(refresh(copied)).rejects.toMatchObject({
      code: "deviceSignedOut",
    });
  });

  test("a session lasts through months offline, and lapses after a year unused", async () => {
    const [used, unused] = [await server.signIn(), await server.signIn()];
    server.setTime(Date.now() + 300 * DAY_MS);
    const renewed = await refresh(used);
    server.setTime(Date.now() + 366 * DAY_MS);
    expect(await statusWith(await refresh(renewed))).toBe(200);
    await expect(refresh(unused)).rejects.toMatchObject({
      code: "unauthorized",
    });
  });

  test("neither kind of token does the other's job, and neither is stored", async () => {
    const { accessToken, refreshToken } = await server.signIn();
    expect(await statusWith({ accessToken: refreshToken })).toBe(401);
    await expect(refresh({ refreshToken: accessToken })).rejects.toMatchObject({
      code: "unauthorized",
    });
    const { db } = server.context;
    const stored = JSON.stringify([
      await db.selectFrom("sessions").selectAll().execute(),
      await db.selectFrom("accessTokens").selectAll().execute(),
    ]);
    for (const part of [accessToken, ...refreshToken.split(".")])
      expect(stored).not.toContain(part);
  });
});

describe("devices", () => {
  test("signing out takes effect at once", async () => {
    const ana = await server.signIn();
    await ana.call(signOut);
    expect(await statusWith(ana)).toBe(401);
    await expect(refresh(ana)).rejects.toMatchObject({
      code: "deviceSignedOut",
    });
  });

  test("a person lists their devices and signs one out; nobody else can", async () => {
    const phone = await server.signIn("devices@example.com");
    const laptop = await server.signIn("devices@example.com");
    const stranger = await server.signIn();
    const { items } = await laptop.call(listDevices);
    expect(items.map((device) => device.current)).toEqual([true, false]);
    const params = { id: items.find((device) => !device.current)!.id };

    expect((await stranger.send(signOutDevice, { params })).statusCode).toBe(
      404,
    );
    expect(await statusWith(phone)).toBe(200);

    await laptop.call(signOutDevice, { params });
    expect(await statusWith(phone)).toBe(401);
    expect(server.published).toContainEqual({ endedSessions: [params.id] });
    expect((await laptop.call(listDevices)).items).toMatchObject([
      { current: true },
    ]);
  });
});
