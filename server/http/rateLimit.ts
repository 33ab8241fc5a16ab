import { MINUTE_MS } from "@/core/dates";
import { addToCounter, type Count } from "../accounts/counters";
import { hashToken } from "../accounts/tokens";
import type { Context } from "../context";

/** A process takes this part of a limit at a time from the count that all processes share. */
const SHARE = 1 / 20;

interface Allowance {
  left: number;
  resetsAt: number;
  /** Whether the shared count has nothing more to give in this minute. */
  last: boolean;
  refill?: Promise<void>;
}

/**
 * Allows `limit` requests a minute for each key, in all processes together. A request only
 * counts down in memory; the database is asked once for each share, and never for a refusal.
 */
export function createRateLimit({ config, db, now }: Context, limit: number) {
  // The embedded database has one process, which can take the whole limit without asking.
  const share = config.databaseUrl ? Math.ceil(limit * SHARE) : limit;
  const allowances = new Map<string, Allowance>();
  let sweptAt = now();

  async function takeShare(key: string): Promise<Count> {
    return config.databaseUrl
      ? addToCounter(
          db,
          { key: hashToken(key), windowMs: MINUTE_MS },
          share,
          now(),
        )
      : { count: share, resetsAt: now() + MINUTE_MS };
  }

  async function refill(key: string, allowance: Allowance): Promise<void> {
    const { count, resetsAt } = await takeShare(key);
    allowance.left = Math.min(share, limit - (count - share));
    allowance.last = count >= limit;
    allowance.resetsAt = resetsAt;
  }

  function open(key: string, time: number): Allowance {
    if (time - sweptAt > MINUTE_MS) {
      sweptAt = time;
      for (const [other, { resetsAt }] of allowances) {
        if (resetsAt <= time) allowances.delete(other);
      }
    }
    const allowance = { left: 0, last: false, resetsAt: time + MINUTE_MS };
    allowances.set(key, allowance);
    return allowance;
  }

  /** Counts one request. Answers 0 if it may go on, or else the seconds to wait. */
  return async function spend(key: string): Promise<number> {
    const time = now();
    const known = allowances.get(key);
    const allowance = known && known.resetsAt > time ? known : open(key, time);
    while (allowance.left <= 0) {
      if (allowance.last) return Math.ceil((allowance.resetsAt - time) / 1000);
      allowance.refill ??= refill(key, allowance).finally(() => {
        allowance.refill = undefined;
      });
      await allowance.refill;
    }
    allowance.left--;
    return 0;
  };
}
