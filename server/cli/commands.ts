import { rotateCardKey } from "../cards/keys";
import type { Config } from "../config";
import { withExistingData } from "./data";
import { serveUntilStopped } from "./serve";

export interface Command {
  /** The name of its one argument, if it takes one. */
  argument?: string;
  summary: string;
  /** Answers with what to print. */
  run: (config: Config, argument: string) => Promise<string | void>;
}

export const commands: Record<string, Command> = {
  serve: {
    summary: "Serve the API and the web app (the default)",
    run: serveUntilStopped,
  },
  "rotate-card-key": {
    summary: "Sign new cards with the next key; issued ones stay valid",
    async run(config) {
      const { keyId } = await withExistingData(config, rotateCardKey);
      return `Cards are now signed with key ${keyId}. Make a new backup: older ones still sign with the retired key.`;
    },
  },
};
