import type { AddressInfo } from "node:net";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import { buildApp } from "./app";
import type { Config } from "./config";
import type { Context } from "./context";
import { migrate } from "./database/migrate";
import { openDatabase } from "./database/open";
import type { Database } from "./database/types";
import type { Feature } from "./feature";
import { features as allFeatures } from "./features";
import { startJobs } from "./jobs";
import { createMailer } from "./mail/mailer";
import { openStore } from "./media/stores";
import { explained } from "./operatorError";
import { createLocalBus } from "./realtime/bus";
import { createPostgresBus } from "./realtime/postgresBus";
import { createWorkQueue } from "./work/queue";
import type { TaskRunner } from "./work/tasks";
import { createWorkerProcess } from "./work/workerProcess";

const GRACE_MS = 8000;
/** A post makes every open app connect at once. Past the default of 511, they would wait for TCP to try again. */
const BACKLOG = 4096;

export interface ServerOptions {
  /** In place of the one that the settings name. The server migrates it, and closes it. */
  db?: Database;
  now?: () => number;
  features?: Feature[];
  createRunner?: () => TaskRunner;
}

/** Takes no new connections, and gives the requests under way time to finish. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** What routes, jobs and the operator's commands work with. */
export async function openContext(
  config: Config,
  options: ServerOptions = {},
  onLoss: (error: unknown) => void = () => {},
) {
  const store = await openStore(config);
  const db = options.db ?? (await openDatabase(config));
  await migrate(db);
  const bus = config.databaseUrl
    ? await createPostgresBus(config.databaseUrl, { onLoss })
    : createLocalBus();
  const { now = Date.now, features = allFeatures } = options;
  const mailer = createMailer(config, now);
  const work = createWorkQueue(options.createRunner ?? createWorkerProcess);
  const context: Context = {
    config,
    db,
    bus,
    store,
    mailer,
    work,
    features,
    now,
  };
  return {
    context,
    async close(): Promise<void> {
      await mailer.close();
      await work.close();
      await bus.close();
      await db.destroy();
    },
  };
}

/** The whole server, neither listening nor running jobs. */
export async function createServer(config: Config, options?: ServerOptions) {
  let log: FastifyBaseLogger | undefined;
  const { context, close } = await openContext(config, options, (err) =>
    log?.warn({ err }, "lost PostgreSQL, reconnecting"),
  );
  const app = await buildApp(context);
  log = app.log;
  return {
    app,
    context,
    async close(): Promise<void> {
      await drain(app);
      await close();
    },
  };
}

/** Listens and runs the jobs. With port 0, `url` names the port that the system chose. */
export async function startServer(config: Config, options?: ServerOptions) {
  const { app, context, close } = await createServer(config, options);
  await app.ready();
  await explained("Cannot listen (HOST, PORT)", () =>
    app.listen({ port: config.port, host: config.host, backlog: BACKLOG }),
  ).catch(async (error: unknown) => {
    await close();
    throw error;
  });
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
