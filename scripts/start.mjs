import "./build.mjs";
import { run } from "./shell.mjs";

await run("node", ["dist/server/main.mjs", ...process.argv.slice(2)]);
