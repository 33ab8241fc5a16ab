import { mkdirSync } from "node:fs";
import path from "node:path";
import { buildApp } from "./app";
import { readConfig } from "./config";
import { migrate } from "./database/migrate";
import { openPostgres, openSqlite } from "./database/open";
import { createLocalBus } from "./realtime/bus";

async function main(): Promise<void> {
  const config = readConfig(process.env);
  mkdirSync(config.dataDir, { recursive: true });
  const db = config.databaseUrl
    ? openPostgres(config.databaseUrl)
    : openSqlite(path.join(config.dataDir, "garasi.db"));
  await migrate(db);
  const app = await buildApp({
    config,
    db,
    bus: createLocalBus(),
    now: Date.now,
  });
  await app.listen({ port: config.port, host: config.host });
  console.log(`Garasi is running at ${config.publicUrl}`);
}

void main();
