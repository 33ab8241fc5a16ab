import { buildServer, buildWeb } from "./bundle.mjs";
import { install } from "./shell.mjs";

await install();
await buildWeb();
await buildServer();
