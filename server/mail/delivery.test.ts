import { expect, onTestFinished, test, vi } from "vitest";
import { requestCode } from "@/core/accounts/routes";
import { createAnnouncement, getMailing } from "@/core/announcements/routes";
import { seedCommunity } from "../communities/testing/fixtures";
import { createPostgresDatabase, postgresUrl } from "../testing/database";
import { scratchFolder } from "../testing/folders";
import { spawnServer } from "../testing/process";
import { createTestServer } from "../testing/server";
import { seedAccounts } from "./testing/members";
import { startMailServer } from "./testing/smtp";

const MEMBERS = 120;
const until = (check) => vi.waitUntil(check, { timeout: 60_000, interval: 20 });

// With PostgreSQL, two processes share the work.
test("nothing is lost to a bad mail server or to kill -9, and only a message in flight repeats", async () => {
  const smtp = await startMailServer({ maxClients: 5 });
  const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
  const env = {
    DATA_DIR: scratchFolder(),
    SMTP_URL: smtp.url,
    LOG_LEVEL: "silent",
    ...(postgres && { DATABASE_URL: postgres.url }),
  };
  // It shares the database and runs no jobs.
  const seeder = await createTestServer(env);
  const { db } = seeder.context;
  const admin = await seeder.signIn();
  const community = await seedCommunity(seeder, admin);
  const [refused, removed, deferred, ...others] = await seedAccounts(
    db,
    community.id,
    MEMBERS,
  );

  const start = () =>
    Promise.all(
      (postgres ? [env, env] : [env]).map((each) => spawnServer(each)),
    );
  let processes = await start();
  const kill = () => Promise.all(processes.map((each) => each.kill("SIGKILL")));
  const asAdmin = () => processes[0].client(admin.accessToken);
  onTestFinished(async () => {
    await kill();
    await seeder.close();
    await smtp.down();
    await postgres?.drop();
  });

  const replies = {
    [refused.email]: 550,
    [removed.email]: 451,
    [deferred.email]: 451,
  };
  smtp.behaviour.delayMs = 30;
  smtp.behaviour.onRecipient = (to) => replies[to];
  // From the twentieth on, messages are kept but never confirmed.
  const unconfirmed = [];
  smtp.behaviour.beforeReply = async (to) => {
    if (smtp.received.length >= 20)
      await new Promise(() => unconfirmed.push(to));
  };
  const { id } = await asAdmin().call(createAnnouncement, {
    params: { id: community.id },
    body: { kind: "announcement", title: "Iuran", body: "", email: true },
  });
  await until(() => unconfirmed.length > 0);
  await kill();
  await smtp.down();
  smtp.behaviour.beforeReply = async () => {};
  const claimed = await db
    .selectFrom("mailOutbox")
    .innerJoin("users", "users.id", "userId")
    .select("email")
    .where("claimedUntil", ">", 0)
    .execute();
  expect(claimed.length).toBeLessThanOrEqual(3 * processes.length);

  await db
    .updateTable("memberships")
    .set({ status: "removed" })
    .where("id", "=", removed.id)
    .execute();
  delete replies[removed.email];
  delete replies[deferred.email];
  // As when the minute of the dead processes' claims has passed.
  await db
    .updateTable("mailOutbox")
    .set((eb) => ({ claimedUntil: eb("claimedUntil", "-", 60_000) }))
    .execute();

  processes = await start();
  await expect(
    processes[0]
      .client()
      .call(requestCode, { body: { email: "new@example.com" } }),
  ).rejects.toMatchObject({ code: "mailFailed" });
  await smtp.up();
  await until(() => smtp.received.length >= 50);
  await smtp.down();
  await smtp.up();

  const progress = () => asAdmin().call(getMailing, { params: { id } });
  await until(async () => (await progress()).waiting === 0);
  expect(await progress()).toEqual({
    sent: MEMBERS - 2,
    failed: 1,
    waiting: 0,
  });
  const arrived = smtp.received.map(({ to }) => to);
  expect(new Set(arrived)).toEqual(
    new Set([deferred, ...others].map(({ email }) => email)),
  );
  const repeats = arrived.filter((to, index) => arrived.indexOf(to) < index);
  expect(repeats).toEqual(expect.arrayContaining(unconfirmed));
  expect(claimed.map(({ email }) => email)).toEqual(
    expect.arrayContaining(repeats),
  );
  for (const to of repeats) {
    const [first, ...again] = (await smtp.mailTo(to)).map(
      ({ messageId }) => messageId,
    );
    expect(again).toEqual([first]);
  }
}, 150_000);
