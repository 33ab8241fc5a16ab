import { isProblem, isProblemCode, Problem } from "@/core/problems";
import type { Route, RouteAnswer, RouteInput } from "@/core/route";
import {
  MAX_PUSH_CHANGES,
  pullChanges,
  pullGarage,
  pushChanges,
  type PullPage,
  type PushResult,
} from "@/core/sync/routes";
import { MAX_STAMP_LEAD_MS, type Version } from "@/core/sync/versions";
import { changeToPush, versionOfChange } from "@/core/sync/wire";
import { putCache, readCache } from "@/src/database/cache";
import { announceChanges } from "@/src/database/changes";
import type { Connection } from "@/src/database/connection";
import {
  capStamps,
  nextBatch,
  queueEverything,
  thinLongTrips,
} from "@/src/database/outbox";
import { applyPulled, settle, type Verdict } from "@/src/database/settle";
import { finishUpgrade } from "@/src/database/upgrade";

export interface SyncDeps {
  connection: Connection;
  call: <R extends Route>(
    route: R,
    input?: RouteInput<R>,
  ) => Promise<RouteAnswer<R>>;
  noteServerTime: (serverTime: string) => void;
  /** How much of a long pull is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const CURSOR = "sync/cursor";
// Under the megabyte that proxies allow by default, and quick enough on a poor signal.
const BATCH_BYTES = 700_000;

const latestStamp = (serverTime: string) =>
  Date.parse(serverTime) + MAX_STAMP_LEAD_MS;

/** A page and its cursor commit together, so a restart neither skips nor repeats. */
async function storePage(
  { connection }: SyncDeps,
  page: PullPage,
  since?: string,
) {
  const versions = page.changes.map(versionOfChange);
  const changed = await connection.transaction(async (tx) => {
    if (page.reset) await queueEverything(tx);
    const capped = await capStamps(tx, latestStamp(page.serverTime));
    const pulled = await applyPulled(tx, versions);
    if (page.cursor !== since) await putCache(tx, CURSOR, page.cursor);
    return [...new Set([...capped, ...pulled])];
  });
  announceChanges(changed, "sync");
}

/** Gives the last page. */
async function pull(deps: SyncDeps): Promise<PullPage> {
  async function fetchPage(since?: string) {
    const page = await (since
      ? deps.call(pullChanges, { query: { since } })
      : deps.call(pullGarage));
    deps.noteServerTime(page.serverTime);
    return page;
  }

  let since = (await readCache(CURSOR, deps.connection.db)) ?? undefined;
  if (!since) deps.onProgress?.(0);
  await finishUpgrade(deps.connection);
  let total = 0;
  for (;;) {
    const page = await fetchPage(since);
    await storePage(deps, page, since);
    since = page.cursor;
    if (!page.more) return page;
    total = Math.max(total, page.remaining);
    deps.onProgress?.(1 - page.remaining / total);
  }
}

function verdictOf(sent: Version, result: PushResult | undefined): Verdict {
  if (result?.id !== sent.id) throw new Problem("unexpected");
  const { outcome, code, params } = result;
  return {
    sent,
    outcome:
      outcome === "rejected"
        ? new Problem(isProblemCode(code) ? code : "invalid", params)
        : outcome,
  };
}

/** Sends all that is queued. Says whether the server may now hold something that we lack. */
async function push(deps: SyncDeps, pulled: PullPage): Promise<boolean> {
  const { transaction } = deps.connection;
  const limits = { rows: MAX_PUSH_CHANGES, bytes: BATCH_BYTES };
  let since: string | undefined = pulled.cursor;
  let { serverTime } = pulled;
  for (;;) {
    const batch = await transaction(async (tx) => {
      await thinLongTrips(tx);
      await capStamps(tx, latestStamp(serverTime));
      return nextBatch(tx, limits);
    });
    if (batch.length === 0) return since === undefined;
    const changes = batch.map(changeToPush);
    let verdicts: Verdict[];
    try {
      const body: RouteInput<typeof pushChanges>["body"] = { changes, since };
      const answer = await deps.call(pushChanges, { body });
      verdicts = batch.map((sent, at) => verdictOf(sent, answer.results[at]));
      since = answer.cursor;
      serverTime = answer.serverTime;
    } catch (error) {
      // The request itself was refused. Halving finds the row to blame, and frees the rest.
      if (!isProblem(error) || ![400, 413].includes(error.status)) throw error;
      limits.rows = Math.floor(batch.length / 2) || MAX_PUSH_CHANGES;
      if (batch.length > 1) continue;
      verdicts = batch.map((sent) => ({ sent, outcome: error }));
    }
    const reached = since;
    await transaction(async (tx) => {
      await settle(tx, verdicts);
      if (reached) await putCache(tx, CURSOR, reached);
    });
    // No table changed, but what needs attention has.
    const refused = verdicts.filter(({ outcome }) => isProblem(outcome));
    announceChanges(
      [...new Set(refused.map(({ sent }) => sent.entity))],
      "sync",
    );
  }
}

/**
 * Syncs the device with the server. It may be cut off at any point and run again, but two
 * must not run at once. Pulling comes first: it corrects the clock and notices a restore.
 */
export async function syncRound(deps: SyncDeps): Promise<void> {
  for (let behind = true; behind;) {
    const pulled = await pull(deps);
    deps.onProgress?.(1);
    behind = await push(deps, pulled);
  }
}
