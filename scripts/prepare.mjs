// npm runs this after every install in the checkout, before `npm pack`, and in the clone that it
// makes of a git URL. Only the last two need the built program.
import { spawnSync } from "node:child_process";
import { existsSync, realpathSync } from "node:fs";
import path from "node:path";
import { noteInstalled, root } from "./shell.mjs";

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? root;
const isPacked = command === "pack" || command === "publish";
const isInstalledElsewhere = realpathSync(project) !== root;
const hasTools = existsSync(path.join(root, "node_modules", "expo"));

// These describe the npm that is running, and would mislead the one that the build starts.
const OUTER_SETTINGS =
  /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json)$/i;

if (process.argv[2] === "bundle") {
  const { buildServer, buildWeb } = await import("./bundle.mjs");
  await buildWeb();
  await buildServer();
} else if (isPacked || isInstalledElsewhere) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !OUTER_SETTINGS.test(name)),
  );
  // In its clone, npm has installed the build's tools already.
  const args = hasTools
    ? [import.meta.filename, "bundle"]
    : ["scripts/build.mjs"];
  // Standard output belongs to `npm pack`, which prints the file's name there.
  const { status } = spawnSync(process.execPath, args, {
    cwd: root,
    env,
    stdio: ["ignore", process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
} else if (hasTools) await noteInstalled();
