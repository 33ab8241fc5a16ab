import { readFile } from "node:fs/promises";
import { parseArgs, parseEnv } from "node:util";
import { readConfig, requireKnownSettings } from "../config";
import { explained, OperatorError } from "../operatorError";
import { commands } from "./commands";

const USAGE = [
  "Usage: garasi [COMMAND] [--settings FILE]",
  "",
  ...Object.entries(commands).map(
    ([name, { takes = [], summary }]) =>
      `  ${[name, ...takes].join(" ").padEnd(34)}${summary}`,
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
  const { takes = [] } = command;
  if (rest.length !== takes.length || rest.includes(""))
    throw new OperatorError(`Usage: garasi ${[name, ...takes].join(" ")}`);

  const { settings } = values;
  const fromFile = settings
    ? await explained("Cannot read the settings", async () =>
        parseEnv(new TextDecoder().decode(await readFile(settings))),
      )
    : {};
  requireKnownSettings(Object.keys(fromFile));
  const config = readConfig({ ...defaults, ...fromFile, ...env });
  return command.run(config, ...rest);
}
