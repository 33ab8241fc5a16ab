import path from "node:path";
import { listCardKeys, rotateCardKey, withdrawCardKey } from "../cards/keys";
import type { Config } from "../config";
import type { Context } from "../context";
import { withExistingData } from "../database/existing";
import { LATEST_MIGRATION } from "../database/migrate";
import { backUp } from "../operations/backup";
import { moveToPostgres, restore } from "../operations/restore";
import { OperatorError } from "../operatorError";
import { openContext, startServer } from "../start";
import { checkSettings } from "./check";
import {
  eraseCommunityOf,
  makeAdmin,
  removeAccountOf,
  removeCommunityOf,
  restoreCommunityOf,
  withMissingAdmins,
} from "./people";
import { describeReports, dismissReports, takeDown } from "./reports";
import { serveUntilStopped } from "./serve";
import { describeUsage } from "./usage";

export interface Command {
  /** The names of its arguments. */
  takes?: string[];
  summary: string;
  /** Answers with what to print. */
  run: (config: Config, ...values: string[]) => Promise<string | void>;
}

/** A command that works as the server's own routes do. It never migrates under a server that is running. */
const withContext =
  (
    work: (context: Context, ...values: string[]) => Promise<string>,
  ): Command["run"] =>
  async (config, ...values) => {
    const version = await withExistingData(config, async (_, found) => found);
    if (version < LATEST_MIGRATION)
      throw new OperatorError(
        "Start this version of the server once, so that it upgrades the data.",
      );
    const { context, close } = await openContext(config);
    return work(context, ...values).finally(close);
  };

export const commands: Record<string, Command> = {
  serve: {
    summary: "Serve the API and the web app (the default)",
    run: async (config) => serveUntilStopped(await startServer(config)),
  },
  check: {
    summary:
      "Try the address, proxy, mail, disk and backups, and say what to mend",
    run: checkSettings,
  },
  backup: {
    takes: ["FOLDER"],
    summary: "Copy the database, pictures and keys, also while serving",
    run: (config, folder) => backUp({ config, folder: path.resolve(folder) }),
  },
  restore: {
    takes: ["FOLDER"],
    summary: "Fill an empty server from a backup",
    async run(config, folder) {
      const outcome = await restore(config, path.resolve(folder));
      return withExistingData(config, (db) => withMissingAdmins(db, outcome));
    },
  },
  "move-to-postgres": {
    summary: "Copy the data in DATA_DIR to DATABASE_URL and the S3 store",
    run: moveToPostgres,
  },
  usage: {
    summary: "Show what takes the space, and the communities that were deleted",
    run: withContext(describeUsage),
  },
  "remove-account": {
    takes: ["ADDRESS"],
    summary: "Delete an account with all its records, for good",
    run: withContext(removeAccountOf),
  },
  "remove-community": {
    takes: ["COMMUNITY_ID"],
    summary: "Hide a community, to be erased after 14 days",
    run: withContext(removeCommunityOf),
  },
  "restore-community": {
    takes: ["COMMUNITY_ID"],
    summary: "Bring back a deleted community",
    run: withContext(restoreCommunityOf),
  },
  "erase-community": {
    takes: ["COMMUNITY_ID"],
    summary: "Erase a deleted community now, for good",
    run: withContext(eraseCommunityOf),
  },
  "make-admin": {
    takes: ["COMMUNITY_ID", "ADDRESS"],
    summary: "Make a member an admin of their community",
    run: withContext(makeAdmin),
  },
  "card-keys": {
    summary: "List the keys that cards are signed with",
    run: withContext(async ({ db }) =>
      (await listCardKeys(db))
        .map(({ keyId, state }) => `${keyId} ${state}`)
        .join("\n"),
    ),
  },
  "withdraw-card-key": {
    takes: ["KEY_ID"],
    summary: "Void every card of a key that has leaked",
    run: withContext(async ({ db }, leaked) => {
      const { keyId } = await withdrawCardKey(db, leaked);
      return `Key ${leaked} is withdrawn, and cards are signed with ${keyId}. Phones get new cards at their next contact. Cards printed with it must be printed again. Make a new backup.`;
    }),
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
    takes: ["STORY_ID"],
    summary: "Delete a Story with its photos and reports",
    run: (config, id) => withExistingData(config, (db) => takeDown(db, id)),
  },
  dismiss: {
    takes: ["STORY_ID"],
    summary: "Keep a Story and drop its reports",
    run: (config, id) =>
      withExistingData(config, (db) => dismissReports(db, id)),
  },
};
