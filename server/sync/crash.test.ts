import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { membershipAction } from "@/core/communities/actionRoutes";
import { uploadMedia } from "@/core/media/routes";
import { isProblem } from "@/core/problems";
import { pullChanges, pushChanges } from "@/core/sync/routes";
import { anExpense, aTrip, aVehicle } from "@/core/sync/testing/samples";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { openDatabase } from "../database/open";
import { multipart, plainPicture } from "../media/testing/pictures";
import { createPostgresDatabase, postgresUrl } from "../testing/database";
import { spawnServer } from "../testing/process";
import { createTestServer } from "../testing/server";

// Each round starts a server and its worker.
const ROUNDS = 15;
const APPROVALS_A_ROUND = 15;

const stamped = (rows) =>
  Object.entries(rows).map(([entity, row]) => ({
    entity,
    row: { ...row, updatedAt: new Date().toISOString() },
  }));

test(
  "kill -9 during pushes, approvals and uploads loses nothing acknowledged and leaves nothing half-done",
  { timeout: 600_000 },
  async () => {
    const dataDir = mkdtempSync(path.join(tmpdir(), "garasi-crash-"));
    const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
    const env = {
      DATA_DIR: dataDir,
      ...(postgres && { DATABASE_URL: postgres.url }),
    };
    const open = () => openDatabase({ dataDir, databaseUrl: postgres?.url });
    let server = await spawnServer(env);
    let db = await open();
    onTestFinished(async () => {
      await server.kill("SIGKILL");
      await db.destroy();
      await postgres?.drop();
      rmSync(dataDir, { recursive: true });
    });

    const ana = await server.signIn();
    const { club, queue } = await db.transaction().execute(async (trx) => {
      const seeding = { context: { db: trx, now: Date.now } };
      const club = await seedCommunity(seeding, ana);
      const queue = [];
      while (queue.length < ROUNDS * APPROVALS_A_ROUND)
        queue.push(
          await seedMember(seeding, club.id, null, { status: "pending" }),
        );
      return { club, queue };
    });
    await db.destroy();

    const picture = await plainPicture(400, 300).jpeg().toBuffer();
    const pushes = [];
    const numbers = new Map();
    const uploads = new Map();
    const work = {
      async push(call) {
        const vehicle = aVehicle();
        const receiptUrl = `/media/${randomUUID()}`;
        const changes = stamped({
          vehicle,
          expense: anExpense(vehicle.id, { receiptUrl }),
          trip: aTrip(vehicle.id, {}, 50),
        });
        const push = {
          ids: changes.map(({ row }) => row.id),
          acknowledged: false,
        };
        pushes.push(push);
        await call(pushChanges, { body: { changes } });
        push.acknowledged = true;
      },
      async approve(call, count) {
        if (count >= APPROVALS_A_ROUND) return pause(5);
        const { id } = queue.pop();
        const { memberNo } = await call(membershipAction("approve"), {
          params: { id },
          body: {},
        });
        numbers.set(id, memberNo);
      },
      async upload(call) {
        const id = randomUUID();
        uploads.set(id, false);
        await call(uploadMedia, { body: multipart(picture, { id }) });
        uploads.set(id, true);
      },
    };

    for (let round = 0; round < ROUNDS; round++) {
      const { call } = server.client(ana.accessToken);
      const steps = Object.values(work);
      // One of each first, so that the kill meets a server that is at work.
      await Promise.all(steps.map((step) => step(call, 0)));
      let killed = false;
      const loops = steps.map(async (step) => {
        try {
          for (let count = 1; !killed; count++) await step(call, count);
        } catch (error) {
          if (!killed || isProblem(error)) throw error;
        }
      });
      await pause(2 + (50 * round) / ROUNDS);
      killed = true;
      await Promise.all([server.kill("SIGKILL"), ...loops]);
      server = await spawnServer(env);
    }

    const { call, headers } = server.client(ana.accessToken);
    const stored = new Set();
    for (let page; !page || page.more;) {
      page = await call(pullChanges, { query: { since: page?.cursor } });
      for (const { row } of page.changes) stored.add(row.id);
    }
    for (const { ids, acknowledged } of pushes)
      expect(acknowledged ? [3] : [0, 3]).toContain(
        ids.filter((id) => stored.has(id)).length,
      );
    expect(pushes.some(({ acknowledged }) => !acknowledged)).toBe(true);

    db = await open();
    const all = (table) => db.selectFrom(table).selectAll().execute();
    expect(await all("mediaHolders")).toHaveLength(stored.size / 3);

    const members = (await all("memberships")).filter(
      ({ id }) => id !== club.adminMembership.id,
    );
    const approved = members.filter(({ status }) => status === "active");
    const given = new Map(approved.map(({ id, memberNo }) => [id, memberNo]));
    for (const [id, memberNo] of numbers) expect(given.get(id)).toBe(memberNo);
    expect(members.filter(({ memberNo }) => memberNo)).toEqual(approved);
    expect(new Set(given.values()).size).toBe(approved.length);
    expect(await all("communityHistory")).toHaveLength(approved.length);

    for (const [id, acknowledged] of uploads) {
      const response = await fetch(`${server.origin}/media/${id}`, { headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      expect(acknowledged ? [200] : [200, 404]).toContain(response.status);
      if (response.ok)
        expect(await sharp(bytes).raw().toBuffer()).toHaveLength(400 * 300 * 3);
    }
  },
);

test.skipIf(postgresUrl)(
  "a full disk is named, saves nothing, and passes once there is room",
  async () => {
    const server = await createTestServer({ LOG_LEVEL: "silent" });
    onTestFinished(() => server.close());
    const { db } = server.context;
    const ana = await server.signIn();
    const body = {
      changes: stamped({ vehicle: aVehicle(), trip: aTrip(null, {}, 5000) }),
    };
    await sql`pragma max_page_count = 1`.execute(db);
    await expect(ana.call(pushChanges, { body })).rejects.toMatchObject({
      code: "serverDiskFull",
    });
    expect((await ana.call(pullChanges)).changes).toEqual([]);
    await sql`pragma max_page_count = 100000`.execute(db);
    await ana.call(pushChanges, { body });
    expect((await ana.call(pullChanges)).changes).toHaveLength(2);
  },
);
