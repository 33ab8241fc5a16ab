import "./build.mjs";
import { run } from "./shell.mjs";

await run("playwright", ["test", ...process.argv.slice(2)]);
