import { buildWeb } from "./bundle.mjs";
import { install, root, run } from "./shell.mjs";

await install();
await buildWeb();
const { build } = await import("esbuild");
await build({
  absWorkingDir: root,
  entryPoints: ["server/demo/main.ts"],
  outfile: "dist/demo/main.mjs",
  bundle: true,
  format: "esm",
  platform: "node",
  packages: "external",
});
await run("node", ["dist/demo/main.mjs"], { WEB_DIR: "dist/web" });
