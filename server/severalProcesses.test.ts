import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { getMe } from "@/core/accounts/routes";
import {
  createAnnouncement,
  listAnnouncements,
} from "@/core/announcements/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { createCommunity, joinCommunity } from "@/core/communities/routes";
import { uploadMedia } from "@/core/media/routes";
import { multipart, plainPicture } from "./media/testing/pictures";
import { connectAs } from "./realtime/testing/sockets";
import { spawnServer, type ServerProcess } from "./testing/process";
import {
  canRunPostgres,
  canRunS3,
  startPostgres,
  startS3,
} from "./testing/services";

const RATE_LIMIT = 200;
const GAP = 1012;
const eventually = (check) =>
  vi.waitFor(check, { timeout: 30_000, interval: 100 });

describe.runIf(canRunPostgres)("two processes on one PostgreSQL", () => {
  let postgres, s3, a: ServerProcess, b: ServerProcess;
  let DATA_DIR: string;

  // They start together on an empty database, so both try to migrate it.
  beforeAll(async () => {
    DATA_DIR = mkdtempSync(path.join(tmpdir(), "garasi-test-"));
    postgres = await startPostgres();
    if (canRunS3) s3 = await startS3();
    const settings = {
      ...s3?.settings,
      DATA_DIR,
      DATABASE_URL: postgres.url,
      RATE_LIMIT: String(RATE_LIMIT),
    };
    await Promise.allSettled([
      spawnServer(settings).then((server) => (a = server)),
      spawnServer(settings).then((server) => (b = server)),
    ]);
    if (!a || !b) throw new Error("A server did not start");
  });

  afterAll(async () => {
    await Promise.all([a?.kill("SIGKILL"), b?.kill("SIGKILL"), s3?.stop()]);
    await postgres?.stop();
    rmSync(DATA_DIR, { recursive: true });
  });

  const on = (server, person) => server.client(person.accessToken);
  const socketOn = (server, person) =>
    connectAs(`ws://127.0.0.1:${server.port}/ws`, person);

  async function club(joinMode = "open") {
    const admin = await a.signIn();
    const { id } = await admin.call(createCommunity, {
      body: {
        name: `Club of ${admin.email}`,
        description: "",
        joinMode,
        cardEnabled: true,
      },
    });
    const params = { id };
    return {
      admin,
      async join(server) {
        const person = await server.signIn();
        return {
          ...person,
          entry: await person.call(joinCommunity, {
            params,
            body: { name: "Budi" },
          }),
        };
      },
      post: (server, title) =>
        on(server, admin).call(createAnnouncement, {
          params,
          body: { kind: "announcement", title, body: "…" },
        }),
      async titles(server, person) {
        const all = [];
        let cursor;
        do {
          const page = await on(server, person).call(listAnnouncements, {
            params,
            query: { cursor },
          });
          all.push(...page.items.map((post) => post.title));
          cursor = page.nextCursor;
        } while (cursor);
        return all;
      },
    };
  }

  /** Posts from three writers, and strikes while they are at it. Answers with what was acknowledged. */
  async function postUntil(strike, post) {
    const acknowledged = [];
    let count = 0;
    let struck;
    async function write() {
      while (count < 150) {
        acknowledged.push((await post(a, `Post ${count++}`)).title);
        if (acknowledged.length >= 6) struck ??= strike();
      }
    }
    await Promise.allSettled([write(), write(), write()]);
    await struck;
    expect(acknowledged.length).toBeGreaterThanOrEqual(6);
    return acknowledged;
  }

  test("a post made on one reaches a socket on the other", async () => {
    const { join, post } = await club();
    const socket = await socketOn(b, await join(b));
    const { id } = await post(a, "Sunday ride");
    expect(await socket.next("announcement.created")).toMatchObject({ id });
  });

  test("a picture sent to one is served by the other", async () => {
    const ana = await a.signIn();
    const { url } = await ana.call(uploadMedia, {
      body: multipart(await plainPicture().jpeg().toBuffer()),
    });
    expect((await fetch(b.origin + url, { headers: ana.headers })).status).toBe(
      200,
    );
  });

  test("approvals on both at once give each member one number of their own", async () => {
    const { admin, join } = await club("approval");
    const applicants = [];
    for (let index = 0; index < 12; index++)
      applicants.push(await join(index % 2 ? a : b));
    const attempts = await Promise.allSettled(
      applicants.flatMap(({ entry }) =>
        [a, b].map((server) =>
          on(server, admin).call(membershipAction("approve"), {
            params: { id: entry.id },
            body: {},
          }),
        ),
      ),
    );
    const approved = attempts.flatMap((attempt) =>
      attempt.status === "fulfilled" ? [attempt.value] : [],
    );
    const distinct = (key) => new Set(approved.map(key)).size;
    expect(distinct((entry) => entry.memberNo)).toBe(12);
    expect(distinct((entry) => entry.id + entry.memberNo)).toBe(12);
  });

  test("an account's rate limit is shared", async () => {
    const ana = await a.signIn();
    const answers = await Promise.allSettled(
      Array.from({ length: RATE_LIMIT * 1.5 }, (_, index) =>
        on(index % 2 ? a : b, ana).call(getMe),
      ),
    );
    const refused = answers.filter((answer) => answer.status === "rejected");
    expect(new Set(refused.map(({ reason }) => reason.code))).toEqual(
      new Set(["rateLimited"]),
    );
    expect(answers.length - refused.length).toBeLessThanOrEqual(RATE_LIMIT);
    expect(answers.length - refused.length).toBeGreaterThan(RATE_LIMIT * 0.9);
  });

  test("when PostgreSQL crashes and returns, both carry on, nothing is lost and sockets are told to catch up", async () => {
    const { join, post, titles } = await club();
    const member = await join(b);
    const socket = await socketOn(b, member);
    const acknowledged = await postUntil(postgres.crash, post);
    expect((await fetch(`${a.origin}/health`)).ok).toBe(false);

    await postgres.start();
    expect(await socket.closed).toBe(GAP);
    expect(await titles(b, member)).toEqual(
      expect.arrayContaining(acknowledged),
    );
    // The other process may come back a moment later, which closes sockets once more.
    await eventually(async () => {
      const again = await socketOn(b, member);
      await post(a, "Back again");
      await again.next("announcement.created");
    });
  });

  test("when one is killed, the other has all that it acknowledged", async () => {
    const { join, post, titles } = await club();
    const member = await join(a);
    const socket = await socketOn(a, member);
    const acknowledged = await postUntil(() => a.kill("SIGKILL"), post);
    await socket.closed;

    const again = await socketOn(b, member);
    expect(await titles(b, member)).toEqual(
      expect.arrayContaining(acknowledged),
    );
    const { id } = await post(b, "Still here");
    await eventually(async () =>
      expect(await again.next("announcement.created")).toMatchObject({ id }),
    );
  });
});
