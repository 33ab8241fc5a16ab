import { randomUUID } from "node:crypto";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { createPostgresDatabase, postgresUrl } from "../testing/database";
import { createPostgresBus } from "./postgresBus";

async function setUp() {
  const { url, drop } = await createPostgresDatabase();
  const admin = new pg.Client(url);
  await admin.connect();
  onTestFinished(() => admin.end().then(drop));
  async function join(beatMs = 60_000) {
    const bus = await createPostgresBus(url, { beatMs });
    const heard = [];
    bus.subscribe((message) => heard.push(message));
    onTestFinished(bus.close);
    return { ...bus, heard };
  }
  return { admin, join };
}

const ended = (...endedSessions) => ({ endedSessions });
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const onPostgres = test.runIf(postgresUrl);

onPostgres(
  "every process hears each message once and in order, however long",
  async () => {
    const { join } = await setUp();
    const [a, b] = [await join(), await join()];
    const long = ended(...Array.from({ length: 2000 }, () => randomUUID()));
    const messages = [ended("é ✓"), ended("é ✓"), long, ended("last")];
    messages.forEach(a.publish);
    await eventually(() => expect(b.heard).toEqual(messages));
    expect(a.heard).toEqual(messages);
  },
);

onPostgres(
  "after one loses its connection, both report a gap and go on",
  async () => {
    const { admin, join } = await setUp();
    const [a, b] = [await join(), await join()];
    await admin.query(`select pg_terminate_backend(max(pid)) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
    await eventually(() =>
      expect([a.heard, b.heard]).toEqual([[{ gap: true }], [{ gap: true }]]),
    );
    b.publish(ended("again"));
    await eventually(() => expect(a.heard.at(-1)).toEqual(ended("again")));
  },
);

onPostgres("a process that falls silent leaves a gap", async () => {
  const { join } = await setUp();
  const watcher = await join(20);
  await join();
  await eventually(() => expect(watcher.heard).toEqual([{ gap: true }]));
});
