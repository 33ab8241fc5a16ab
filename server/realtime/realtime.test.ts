import { once } from "node:events";
import { connect } from "node:net";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { signOut } from "@/core/accounts/routes";
import { CLOSE, HEARTBEAT_MS } from "@/core/realtime/protocol";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { createTestServer } from "../testing/server";
import { SOCKET_LIMITS } from "./limits";
import { connectAs, openSocket, socketUrl } from "./testing/sockets";

const server = await createTestServer();
const url = await socketUrl(server);
const { bus, db } = server.context;
const limits = { ...SOCKET_LIMITS };

afterEach(() => {
  vi.useRealTimers();
  Object.assign(SOCKET_LIMITS, limits);
});
afterAll(() => server.close());

describe("signing in", () => {
  test("takes the token from the first frame or from the header", async () => {
    const person = await server.signIn();
    const byFrame = await connectAs(url, person);
    const byHeader = await openSocket(url, { headers: person.headers });
    await byHeader.next("ready");

    const event = { type: "sync.changed" } as const;
    bus.publish({ audience: { users: [person.user.id] }, event });
    expect(await byFrame.next("sync.changed")).toEqual(event);
    expect(await byHeader.next("sync.changed")).toEqual(event);
  });

  test("refuses a wrong token", async () => {
    const client = await openSocket(url);
    client.send({ type: "hello", token: "wrong" });
    expect(await client.closed).toBe(CLOSE.unauthorized);
  });

  test("ignores a token in the URL, tells that socket nothing and closes it", async () => {
    const person = await server.signIn();
    const listening = await connectAs(url, person);
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    const client = await openSocket(`${url}?token=${person.accessToken}`);
    bus.publish({
      audience: { everyone: true },
      event: { type: "story.created", id: "1" },
    });
    await listening.next("story.created");
    expect(await client.events()).toEqual([]);

    vi.advanceTimersByTime(SOCKET_LIMITS.helloMs);
    expect(await client.closed).toBe(CLOSE.noHello);
  });

  test("signing out closes that device's socket and leaves the other's", async () => {
    const phone = await server.signIn("two-devices@example.com");
    const laptop = await server.signIn("two-devices@example.com");
    const ended = await connectAs(url, phone);
    const kept = await connectAs(url, laptop);
    await phone.call(signOut);
    expect(await ended.closed).toBe(CLOSE.unauthorized);
    expect(await kept.events()).toEqual([]);
  });
});

describe("audiences", () => {
  test("are decided when each event is sent", async () => {
    const admin = await server.signIn();
    const person = await server.signIn();
    const { id: communityId } = await seedCommunity(server, admin);
    const entry = await seedMember(server, communityId, person, {
      status: "pending",
    });
    const adminSocket = await connectAs(url, admin);
    const socket = await connectAs(url, person);
    const event = { type: "community.updated", communityId } as const;

    async function hears(audience, change) {
      await db
        .updateTable("memberships")
        .set(change)
        .where("id", "=", entry.id)
        .execute();
      bus.publish({ audience, event });
      await adminSocket.next("community.updated");
      return (await socket.events()).length === 1;
    }

    const members = { membersOf: communityId };
    const admins = { adminsOf: communityId };
    expect(await hears(members, { status: "pending" })).toBe(false);
    expect(await hears(members, { status: "active" })).toBe(true);
    expect(await hears(admins, { role: "member" })).toBe(false);
    expect(await hears(admins, { role: "admin" })).toBe(true);
    expect(
      await hears(members, { role: "member", validUntil: "2001-01-01" }),
    ).toBe(false);
    expect(await hears(members, { status: "removed", validUntil: null })).toBe(
      false,
    );
  });

  test("a gap in the bus makes every client connect again", async () => {
    const client = await connectAs(url, await server.signIn());
    bus.publish({ gap: true });
    expect(await client.closed).toBe(CLOSE.restart);
  });
});

describe("limits", () => {
  test.each([
    ["text that is not JSON", "{", CLOSE.badFrame],
    ["an unknown frame", '{"type":"subscribe"}', CLOSE.badFrame],
    ["a second hello", '{"type":"hello","token":"x"}', CLOSE.badFrame],
    ["a frame that is too large", "x".repeat(limits.frameBytes + 1), 1009],
  ])("%s closes the socket", async (_, frame, code) => {
    const client = await connectAs(url, await server.signIn());
    client.socket.send(frame);
    expect(await client.closed).toBe(code);
  });

  test("too many frames close the socket", async () => {
    const client = await connectAs(url, await server.signIn());
    for (let sent = 0; sent < SOCKET_LIMITS.framesPerHeartbeat; sent++)
      client.send({ type: "ping" });
    expect(await client.closed).toBe(CLOSE.overLimit);
  });

  test("an account's sockets are capped, and a closed one makes room", async () => {
    SOCKET_LIMITS.perAccount = 2;
    const person = await server.signIn();
    const first = await connectAs(url, person);
    await connectAs(url, person);
    await expect(connectAs(url, person)).rejects.toThrow(`${CLOSE.overLimit}`);
    first.socket.close();
    await vi.waitFor(() => connectAs(url, person));
  });

  test("a full process turns sockets away", async () => {
    SOCKET_LIMITS.perProcess = 0;
    expect(await (await openSocket(url)).closed).toBe(CLOSE.overLimit);
  });

  test("a silent client is dropped, and one that answers is kept", async () => {
    const person = await server.signIn();
    vi.useFakeTimers({ toFake: ["setInterval"] });
    const { headers } = person;
    const silent = await openSocket(url, { headers, autoPong: false });
    const alive = await connectAs(url, person);

    vi.advanceTimersByTime(HEARTBEAT_MS);
    await alive.events();
    vi.advanceTimersByTime(HEARTBEAT_MS);
    expect(await silent.closed).toBe(1006);
    expect(await alive.events()).toEqual([]);
  });

  test("an upgrade to another path does not keep its connection", async () => {
    SOCKET_LIMITS.refusedMs = 50;
    const raw = connect(Number(new URL(url).port), "127.0.0.1");
    raw.write(
      "GET /me HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    );
    const [answer] = await once(raw, "data");
    expect(String(answer)).toMatch(/^HTTP\/1.1 401/);
    await once(raw, "close");
  });
});
