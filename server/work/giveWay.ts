import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";

const LONGEST_WAIT_MS = 500;

/**
 * Call it between the batches of bulk work, outside any transaction. It waits until the requests
 * that have queued up are served. One turn of the event loop is not enough for that: a turn accepts
 * one connection, and takes a request only as far as its next query.
 */
export async function giveWay(): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (performance.now() < deadline) {
    const before = performance.eventLoopUtilization();
    await sleep(1);
    if (performance.eventLoopUtilization(before).utilization < 0.5) return;
  }
}
