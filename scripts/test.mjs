import { install, run } from "./shell.mjs";

await install();
await run("vitest", ["run"]);
await run("jest");
