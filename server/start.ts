import { mkdirSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { buildApp } from "./app";
import type { Config } from "./config";
import type { Context } from "./context";
import { migrate } from "./database/migrate";
import { openPostgres, openSqlite } from "./database/open";
import type { Database } from "./database/types";
import { features } from "./features";
import { startJobs } from "./jobs";
import { openStore } from "./media/stores";
import { createLocalBus } from "./realtime/bus";

export interface ServerOptions {
  /** In place of the one that the settings name. The server migrates it, and closes it. */
  db?: Database;
  now?: () => number;
}

/** The whole server, neither listening nor running jobs. */
export async function createServer(
  config: Config,
  options: ServerOptions = {},
) {
  mkdirSync(config.dataDir, { recursive: true });
  const db =
    options.db ??
    (config.databaseUrl
      ? openPostgres(config.databaseUrl)
      : openSqlite(path.join(config.dataDir, "garasi.db")));
  await migrate(db);
  const context: Context = {
    config,
    db,
    bus: createLocalBus(),
    store: openStore(config),
    features,
    now: options.now ?? Date.now,
  };
  const app = await buildApp(context);
  return {
    app,
    context,
    async close(): Promise<void> {
      await app.close();
      await context.bus.close();
      await db.destroy();
    },
  };
}

/** Listens and runs the jobs. With port 0, `url` names the port that the system chose. */
export async function startServer(config: Config, options?: ServerOptions) {
  const { app, context, close } = await createServer(config, options);
  await app.listen({ port: config.port, host: config.host });
  const { port } = app.server.address() as AddressInfo;
  config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
  const stopJobs = startJobs(context, app.log);
  return {
    app,
    context,
    port,
    url: config.publicUrl,
    async close(): Promise<void> {
      await stopJobs();
      await close();
    },
  };
}
