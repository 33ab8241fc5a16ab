import { mkdirSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { deleteMe, refreshSession } from "@/core/accounts/routes";
import { DAY_MS } from "@/core/dates";
import {
  dismissRestoreNotice,
  getRestoreNotice,
} from "@/core/operations/routes";
import { runCommand } from "../cli";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { uploadPicture } from "../media/testing/pictures";
import { scratchFolder } from "../testing/folders";
import { backUpNightly, lastNightlyBackup } from "./nightlyBackup";
import { emptyPlace, serve } from "./testing/places";

async function serveWithBackups(settings = {}) {
  const BACKUP_DIR = scratchFolder();
  const server = await serve({
    ...(await emptyPlace()),
    BACKUP_DIR,
    ...settings,
  });
  return { server, BACKUP_DIR };
}

test("backs up once a night, shares pictures between nights, and prunes its own at 30 days", async () => {
  const { server, BACKUP_DIR } = await serveWithBackups();
  await uploadPicture(server, await server.signIn());
  mkdirSync(path.join(BACKUP_DIR, "2001-01-01"));
  async function night(days) {
    server.setTime(Date.parse("2031-03-01T02:05:00+07:00") + days * DAY_MS);
    await Promise.all([1, 2].map(() => backUpNightly(server.context)));
    return readdirSync(BACKUP_DIR).map((name) =>
      name.replace("nightly-2031-", ""),
    );
  }

  expect(await night(0)).toEqual(["2001-01-01", "03-01"]);
  expect(await night(0.9)).toEqual(["2001-01-01", "03-01"]);
  expect(await night(29)).toEqual(["2001-01-01", "03-01", "03-30"]);
  expect(await night(30)).toEqual(["2001-01-01", "03-30", "03-31"]);
  const last = lastNightlyBackup(BACKUP_DIR)!;
  const picture = readdirSync(last, { recursive: true }).find((name) =>
    String(name).endsWith(".jpg"),
  );
  expect(statSync(path.join(last, String(picture))).nlink).toBe(2);
  expect(await night(100)).toEqual(["2001-01-01", "06-09"]);
});

test("a backup never takes the disk's reserve", async () => {
  const { server, BACKUP_DIR } = await serveWithBackups({
    DISK_RESERVE_MB: "1000000000",
  });
  await server.signIn();
  await expect(backUpNightly(server.context)).rejects.toThrow("has no room");
  expect(lastNightlyBackup(BACKUP_DIR)).toBeUndefined();
});

test("a restore leaves out accounts deleted since, and tells each admin its date", async () => {
  const { server, BACKUP_DIR } = await serveWithBackups();
  const [ana, budi, citra] = await Promise.all(
    [1, 2, 3].map(() => server.signIn()),
  );
  const kept = await seedCommunity(server, ana);
  const handedOver = await seedCommunity(server, budi, { name: "Vespa Bogor" });
  const successor = await seedMember(server, handedOver.id, citra);
  const before = new Date().toISOString();
  await backUpNightly(server.context);
  const after = new Date().toISOString();

  await expect(ana.call(deleteMe)).rejects.toMatchObject({ code: "lastAdmin" });
  await server.context.db
    .updateTable("memberships")
    .set({ role: "admin" })
    .where("id", "=", successor.id)
    .execute();
  await budi.call(deleteMe);

  const fresh = await emptyPlace();
  const report = await runCommand(
    ["restore", lastNightlyBackup(BACKUP_DIR)!],
    fresh,
  );
  expect(report).toContain("left out: 1.");
  expect(report).toContain("Vespa Bogor has no admin");
  const restored = await serve(fresh);
  const refresh = ({ refreshToken }) =>
    restored.anonymous.call(refreshSession, { body: { refreshToken } });
  await expect(refresh(budi)).rejects.toMatchObject({ code: "accountDeleted" });

  const admin = restored.client((await refresh(ana)).accessToken);
  const params = { id: kept.id };
  const { restoredTo } = await admin.call(getRestoreNotice, { params });
  expect([after, restoredTo, before].sort()).toEqual([
    before,
    restoredTo,
    after,
  ]);
  await admin.call(dismissRestoreNotice, { params });
  expect(await admin.call(getRestoreNotice, { params })).toEqual({
    restoredTo: null,
  });
});
