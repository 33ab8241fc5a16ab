import path from "node:path";
import { rotateCardKey } from "../cards/keys";
import type { Config } from "../config";
import { startServer } from "../start";
import { backUp, moveToPostgres, restore } from "./backup";
import { withExistingData } from "./data";
import { describeReports, dismissReports, takeDown } from "./reports";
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
    run: async (config) => serveUntilStopped(await startServer(config)),
  },
  backup: {
    argument: "FOLDER",
    summary: "Copy the database, pictures and keys, also while serving",
    run: (config, folder) => backUp(config, path.resolve(folder)),
  },
  restore: {
    argument: "FOLDER",
    summary: "Fill an empty server from a backup",
    run: (config, folder) => restore(config, path.resolve(folder)),
  },
  "move-to-postgres": {
    summary: "Copy the data in DATA_DIR to DATABASE_URL and the S3 store",
    run: moveToPostgres,
  },
  "rotate-card-key": {
    summary: "Sign new cards with the next key; issued ones stay valid",
    async run(config) {
      const { keyId } = await withExistingData(config, rotateCardKey);
      return `Cards are now signed with key ${keyId}. Make a new backup: older ones still sign with the retired key.`;
    },
  },
  reports: {
    summary: "List the Stories that people have reported",
    run: (config) => withExistingData(config, describeReports),
  },
  "take-down": {
    argument: "STORY_ID",
    summary: "Delete a Story with its photos and reports",
    run: (config, id) => withExistingData(config, (db) => takeDown(db, id)),
  },
  dismiss: {
    argument: "STORY_ID",
    summary: "Keep a Story and drop its reports",
    run: (config, id) =>
      withExistingData(config, (db) => dismissReports(db, id)),
  },
};
