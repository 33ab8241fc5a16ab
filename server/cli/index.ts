import { readFile } from "node:fs/promises";
import { parseArgs, parseEnv } from "node:util";
import { readConfig } from "../config";
import { explained, OperatorError } from "../operatorError";
import { commands } from "./commands";

const USAGE = [
  "Usage: garasi [COMMAND] [--settings FILE]",
  "",
  ...Object.entries(commands).map(
    ([name, { argument = "", summary }]) =>
      `  ${`${name} ${argument}`.padEnd(24)}${summary}`,
  ),
  "",
  "Settings come from the environment, then from FILE's NAME=value lines.",
].join("\n");

/** Runs one command and answers with what to print. */
export async function runCommand(
  args: string[],
  env: Record<string, string | undefined>,
  defaults: Record<string, string | undefined> = {},
): Promise<string | void> {
  const { values, positionals } = await explained("Bad option", () =>
    parseArgs({
      args,
      allowPositionals: true,
      options: {
        help: { type: "boolean", short: "h" },
        settings: { type: "string" },
      },
    }),
  );
  const [name = "serve", ...rest] = positionals;
  if (values.help || name === "help") return USAGE;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command)
    throw new OperatorError(`There is no command "${name}".\n\n${USAGE}`);
  if (rest.length !== (command.argument ? 1 : 0) || rest[0] === "") {
    throw new OperatorError(
      `Usage: garasi ${name} ${command.argument ?? ""}`.trim(),
    );
  }

  const { settings } = values;
  const fromFile = settings
    ? await explained("Cannot read the settings", async () =>
        parseEnv(await readFile(settings, "utf8")),
      )
    : {};
  const config = readConfig({ ...defaults, ...fromFile, ...env });
  return command.run(config, rest[0] ?? "");
}
