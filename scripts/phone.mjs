import "./build.mjs";
import { networkInterfaces } from "node:os";
import { run } from "./shell.mjs";

const port = process.env.PORT ?? "3000";
const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);

// Invite links and card codes carry the public address, so it has to be one that phones reach.
const PUBLIC_URL =
  process.env.PUBLIC_URL ?? `http://${lan?.address ?? "localhost"}:${port}`;

await Promise.race([
  run("node", ["dist/server/main.mjs"], {
    HOST: process.env.HOST ?? "0.0.0.0",
    PUBLIC_URL,
  }),
  run("expo", ["start", ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
  }),
]);

// When either ends, this stops the other.
process.exit();
