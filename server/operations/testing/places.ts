import path from "node:path";
import { onTestFinished } from "vitest";
import { createPostgresDatabase, postgresUrl } from "../../testing/database";
import { scratchFolder } from "../../testing/folders";
import { createTestServer } from "../../testing/server";

/** The settings of a server that has no data yet. */
export async function emptyPlace(kind = postgresUrl ? "PostgreSQL" : "SQLite") {
  const DATA_DIR = path.join(scratchFolder(), "data");
  if (kind === "SQLite") return { DATA_DIR };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: url };
}

export async function serve(place) {
  const server = await createTestServer(place);
  let closed;
  const close = () => (closed ??= server.close());
  onTestFinished(close);
  return { ...server, close };
}
