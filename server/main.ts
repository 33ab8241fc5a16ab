#!/usr/bin/env node
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { runCommand } from "./cli";
import { exitWith } from "./operatorError";

// The build puts the web app in dist/web, beside this program's dist/server.
const webDir = fileURLToPath(new URL("../web", import.meta.url));

runCommand(process.argv.slice(2), process.env, {
  WEB_DIR: existsSync(webDir) ? webDir : undefined,
}).then((output) => output && console.log(output), exitWith);
