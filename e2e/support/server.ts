import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { freePort, spawnServer } from "@/server/testing/process";

export { freePort, freshEmail } from "@/server/testing/process";

export type RunningServer = Awaited<ReturnType<typeof runServer>>;
export type Account = Awaited<ReturnType<RunningServer["signIn"]>>;

/** `TEST_PROGRAM` points the browser tests at an installed package's program instead. */
export const PROGRAM = process.env.TEST_PROGRAM ?? "dist/server/main.mjs";

/** The built server as a process of its own, on a new data folder. */
export async function runServer(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), "garasi-"));
  const server = await spawnServer(
    { PORT: String(await freePort()), DATA_DIR: dataDir, ...env },
    PROGRAM,
  );
  server.lines.on(
    "line",
    (line) => line.startsWith("{") && console.error(line),
  );

  async function stop() {
    await server.kill();
    rmSync(dataDir, { recursive: true });
  }

  return { ...server, dataDir, stop };
}
