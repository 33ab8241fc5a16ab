import { readFileSync } from "node:fs";
import { afterAll, expect, test } from "vitest";
import { getMe, verifyCode } from "@/core/accounts/routes";
import { listAnnouncements } from "@/core/announcements/routes";
import { listMyCommunities } from "@/core/communities/routes";
import { listStories } from "@/core/stories/routes";
import { pullChanges } from "@/core/sync/routes";
import { localClient } from "../http/localClient";
import { buildProgram } from "../testing/process";
import { startDemo } from "./start";

const demo = await startDemo({
  PORT: "0",
  HOST: "localhost",
  DATABASE_URL: "not used",
});
afterAll(demo.close);

const signIn = (code) =>
  localClient(demo.app).call(verifyCode, {
    body: { email: "owner@example.com", code },
  });

test("listens on loopback in memory, whatever the settings", () => {
  expect(demo.context.config).toMatchObject({
    host: "127.0.0.1",
    databaseUrl: undefined,
  });
});

test("the fixed code and the fixed token are the same person, and another code is refused", async () => {
  const { user } = await signIn("000000");
  expect(await localClient(demo.app, "demo-owner").call(getMe)).toEqual(user);
  await expect(signIn("123456")).rejects.toMatchObject({ code: "wrongCode" });
});

test("the owner has a garage, trips, Stories and a club whose admin has work waiting", async () => {
  const [owner, admin] = ["demo-owner", "demo-admin"].map((token) =>
    localClient(demo.app, token),
  );
  const { changes } = await owner.call(pullChanges);
  expect(changes.map(({ entity }) => entity)).toEqual(
    expect.arrayContaining([
      "vehicle",
      "service",
      "reminderRule",
      "expense",
      "budget",
      "trip",
    ]),
  );
  expect((await owner.call(listStories)).items).toHaveLength(3);

  const [club] = (await admin.call(listMyCommunities)).items;
  expect(club).toMatchObject({
    name: expect.stringContaining("sample"),
    memberCount: 21,
    waitingCount: 3,
  });
  expect(
    (await owner.call(listAnnouncements, { params: { id: club.id } })).items,
  ).not.toEqual([]);
});

test("the real program holds none of it", async () => {
  const program = readFileSync(await buildProgram(), "utf8");
  expect(program).toContain("// server/start.ts");
  expect(program).not.toContain("// server/demo/");
});
