import { buildServer, buildWeb } from "./bundle.mjs";
import { install, run } from "./shell.mjs";

await install();
await buildWeb();
await buildServer("server/demo/main.ts", "dist/demo");
await run("node", ["dist/demo/main.mjs"], { WEB_DIR: "dist/web" });
