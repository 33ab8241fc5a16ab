import { DAY_MS } from "@/core/dates";
import {
  addToCounter,
  readCounter,
  takeFromCounter,
} from "../accounts/counters";
import type { Config } from "../config";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { PRIORITY } from "./outbox";
import { countWaiting } from "./status";

/** The day starts with its first message. */
const COUNTER = { key: "mail sent", windowMs: DAY_MS };

/** The rest is kept free, so that a long mailing cannot hold up a cancelled ride. */
const BULK_SHARE = 0.8;

const bulkLimit = (config: Config) =>
  Math.ceil(config.mailDailyLimit * BULK_SHARE);

export const sentToday = async (db: Database, now: number): Promise<number> =>
  (await readCounter(db, COUNTER.key, now))?.count ?? 0;

/** Counts one message, under a lock that all processes share. Answers with the count before it. */
export const reserveOne = async (trx: Database, now: number): Promise<number> =>
  (await addToCounter(trx, COUNTER, 1, now)).count - 1;

export const releaseOne = (trx: Database) =>
  takeFromCounter(trx, COUNTER.key, 1);

/** The last priority that may still be sent once `sent` messages have left today. */
export function lastOpenPriority(config: Config, sent: number): number {
  if (sent < bulkLimit(config)) return PRIORITY.bulk;
  return sent < config.mailDailyLimit ? PRIORITY.personal : PRIORITY.account;
}

/** How `count` more bulk messages would leave, behind those that wait. */
export async function forecastBulk(context: Context, count: number) {
  const { config, db, now } = context;
  const limit = bulkLimit(config);
  const today = await readCounter(db, COUNTER.key, now());
  const room =
    Math.max(0, limit - (today?.count ?? 0)) - (await countWaiting(context));
  const atOnce = Math.min(count, Math.max(0, room));
  if (atOnce === count) return { atOnce, finishesAt: null };
  const nextDay = today?.resetsAt ?? now() + DAY_MS;
  const moreDays = Math.ceil((count - room) / limit) - 1;
  return {
    atOnce,
    finishesAt: new Date(nextDay + moreDays * DAY_MS).toISOString(),
  };
}
