import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { unzipSync } from "fflate";
import { onTestFinished } from "vitest";
import { closing } from "../database/existing";
import { copyDatabase, describeTables } from "../database/copy";
import { migrate, schemaVersion } from "../database/migrate";
import { openPostgres, openSqlite, sqliteFile } from "../database/open";
import { createPostgresDatabase, postgresUrl } from "./database";
import { scratchFolder } from "./folders";
import { createTestServer } from "./server";

/**
 * Unpacks what release 0.1.0 wrote through its own routes: a data folder, a backup of it, and
 * `facts`, which holds ids, tokens, cards, a roster export and the answers that it gave.
 *
 * The community has an `admin`, a `member` with a garage and a Story, an `applicant`, a `former`
 * and a `banned` member, a `claimer` who claimed an entry by address, and one who `merged` a
 * membership with an entry by code. Three entries are unclaimed. One question was deleted after
 * it had been answered.
 */
export function unpackReleased() {
  const folder = scratchFolder();
  const zip = readFileSync(new URL("written-by-0.1.0.zip", import.meta.url));
  for (const [name, bytes] of Object.entries(unzipSync(zip))) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, bytes);
  }
  return {
    dataDir: path.join(folder, "data"),
    backupDir: path.join(folder, "backup"),
    facts: JSON.parse(readFileSync(path.join(folder, "facts.json"), "utf8")),
  };
}

/** The same rows under the same old schema, so that the migrations run on PostgreSQL too. */
async function copyToPostgres(dataDir: string) {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  await closing(openSqlite(sqliteFile(dataDir)), (from) =>
    closing(openPostgres(url), async (to) => {
      await migrate(to, await schemaVersion(from));
      await copyDatabase(from, to, await describeTables(from));
    }),
  );
  return url;
}

/** Today's server on that data, at the time when it was written. It closes with the test. */
export async function startOnReleasedData(env: Record<string, string> = {}) {
  const { dataDir, facts } = unpackReleased();
  const server = await createTestServer({
    DATA_DIR: dataDir,
    DATABASE_URL: postgresUrl ? await copyToPostgres(dataDir) : "",
    ...env,
  });
  onTestFinished(server.close);
  server.setTime(facts.writtenAt);
  return { server, facts };
}
