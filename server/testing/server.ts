import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startSession } from "../accounts/sessions";
import { findOrCreateUser } from "../accounts/users";
import { readConfig } from "../config";
import { openPostgres, openSqlite } from "../database/open";
import { localClient } from "../http/localClient";
import type { BusMessage } from "../realtime/bus";
import { createServer } from "../start";
import { inProcess } from "../work/inProcess";
import { createPostgresDatabase, postgresUrl } from "./database";

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type Person = Awaited<ReturnType<TestServer["signIn"]>>;

/**
 * The real app on a database of its own: PostgreSQL if `TEST_DATABASE_URL` is set, else SQLite.
 * With a `DATA_DIR`, it keeps its data where the settings say, and leaves it there.
 */
export async function createTestServer(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), "garasi-test-"));
  const postgres =
    postgresUrl && !env.DATA_DIR ? await createPostgresDatabase() : undefined;
  const openOwn = () =>
    postgres ? openPostgres(postgres.url) : openSqlite(":memory:");

  let clockOffset = 0;
  const config = readConfig({
    DATA_DIR: dataDir,
    LOG_LEVEL: "error",
    RATE_LIMIT: "1000000",
    ...env,
  });
  const { app, context, close } = await createServer(config, {
    db: env.DATA_DIR ? undefined : openOwn(),
    now: () => Date.now() + clockOffset,
    createRunner: () => inProcess,
  });
  const published: BusMessage[] = [];
  context.bus.subscribe((message) => published.push(message));

  const client = (accessToken?: string) => localClient(app, accessToken);

  let people = 0;
  return {
    app,
    context,
    published,
    client,
    anonymous: client(),
    /** Signs in on a new device. The same address again is the same person. */
    async signIn(
      email = `person${++people}@example.com`,
      displayName = email.split("@")[0],
    ) {
      const signedIn = await startSession(
        context,
        await findOrCreateUser(context, email, displayName),
      );
      return { ...signedIn, ...client(signedIn.accessToken) };
    },
    /** Access tokens age with this clock, so sign in again after a long jump. */
    setTime(instant: string | number) {
      clockOffset = new Date(instant).getTime() - Date.now();
    },
    /** Runs every feature's jobs once, as the schedule would. */
    async runJobs() {
      for (const { jobs = [] } of context.features) {
        for (const job of jobs) await job.run(context);
      }
    },
    async close() {
      await close();
      await postgres?.drop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
