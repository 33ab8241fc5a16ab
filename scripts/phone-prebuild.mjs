import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { root, run } from "./shell.mjs";

// Expo adds itself and React Native to `dependencies`, which here are the server's alone.
const file = path.join(root, "package.json");
const original = readFileSync(file);
process.on("exit", () => writeFileSync(file, original));

await run("expo", ["prebuild", "--no-install", ...process.argv.slice(2)]);
