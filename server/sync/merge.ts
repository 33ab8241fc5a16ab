import { createHash } from "node:crypto";
import { Problem } from "@/core/problems";
import type { PushResult } from "@/core/sync/routes";
import { MAX_STAMP_LEAD_MS, nextStamp, supersedes } from "@/core/sync/versions";
import { stepsFor } from "./cursor";
import { isIncoming, type Incoming, type Refused } from "./incoming";
import type { SyncRecord } from "./tables";

/** One owner's records, as far as a push concerns them. Merging changes it. */
export interface Account {
  ownerId: string;
  seq: number;
  size: number;
  records: Map<string, SyncRecord>;
  foreignUrls: Set<string>;
  /** What must be saved. */
  written: Map<string, SyncRecord>;
  /** The pictures of each record whose pictures may have changed. */
  pictures: Map<string, string[]>;
}

/** About 7,000 hours of recorded trips. */
export const MAX_ACCOUNT_SIZE = 500_000_000;
const ROW_OVERHEAD = 200;
const KEPT_RESTAMPS = 8;

type Candidate = Incoming & { restamped?: string };

const growth = (account: Account, { id, content }: Incoming): number =>
  (content?.length ?? 0) - (account.records.get(id)?.size ?? -ROW_OVERHEAD);

function write(account: Account, change: Candidate): void {
  const { id, content, urls } = change;
  const before = account.records.get(id);
  const size = content?.length ?? 0;
  account.size += growth(account, change);
  account.seq += stepsFor(size);
  const record: SyncRecord = {
    ownerId: account.ownerId,
    id,
    seq: account.seq,
    entity: change.entity,
    vehicleId: change.vehicleId,
    updatedAt: change.updatedAt,
    size,
    plate: change.plate,
    km: change.km,
    hasMedia: urls.length > 0 ? 1 : 0,
    restamped: change.restamped ?? before?.restamped ?? null,
    content,
  };
  account.records.set(id, record);
  account.written.set(id, record);
  if (record.hasMedia || before?.hasMedia) account.pictures.set(id, urls);
}

/**
 * The tombstone keeps the record's own stamp. So it ends exactly the version that belonged
 * to the deleted vehicle, and loses to an edit that had moved the record to another.
 */
const asTombstone = (
  record: Omit<Candidate, "urls"> | SyncRecord,
): Candidate => ({
  ...record,
  restamped: record.restamped ?? undefined,
  vehicleId: null,
  content: null,
  km: null,
  urls: [],
});

/** Null for a resend of a change that was restamped before: it must not win a second time. */
function clampFutureStamp(
  change: Incoming,
  stored: SyncRecord | undefined,
  now: number,
): Candidate | null {
  const honest = change.updatedAt <= now + MAX_STAMP_LEAD_MS;
  if (honest && !stored?.restamped) return change;
  const seen = stored?.restamped?.split(" ") ?? [];
  const digest = createHash("sha256")
    .update(`${change.updatedAt}${change.content}`)
    .digest("hex")
    .slice(0, 16);
  if (seen.includes(digest)) return null;
  if (honest) return change;
  return {
    ...change,
    updatedAt: nextStamp(now, stored?.updatedAt),
    restamped: [...seen, digest].slice(-KEPT_RESTAMPS).join(" "),
  };
}

/** Judged on the end state, so that two vehicles can swap plates in one push. */
function plateConflicts(account: Account, vehicles: Candidate[]) {
  const refused = new Set<Candidate>();
  for (let settled = vehicles.length === 0; !settled;) {
    const winners = new Map<string, Candidate>();
    for (const change of vehicles) {
      const current = winners.get(change.id) ?? account.records.get(change.id);
      if (!refused.has(change) && (!current || supersedes(change, current)))
        winners.set(change.id, change);
    }
    const taken = new Set<string | null>();
    for (const { id, plate } of account.records.values()) {
      const winner = winners.get(id);
      if (winner && winner.plate !== plate) continue;
      taken.add(plate);
      winners.delete(id);
    }
    settled = true;
    for (const change of winners.values()) {
      if (change.plate !== null && taken.has(change.plate)) {
        refused.add(change);
        settled = false;
      }
      taken.add(change.plate);
    }
  }
  return refused;
}

const rejected = (id: string, problem: Problem): PushResult => ({
  id,
  outcome: "rejected",
  code: problem.code,
  message: problem.message,
  params: problem.params,
});

/** `verbatim` says that nothing was written but the changes exactly as they came. */
export function mergePush(
  account: Account,
  changes: (Incoming | Refused)[],
  now: number,
): { results: PushResult[]; verbatim: boolean } {
  const { records } = account;
  const results: PushResult[] = [];
  const vehicles = new Map<Candidate, number>();
  const others = new Map<Candidate, number>();
  const entities = new Map<string, string>();
  let verbatim = true;
  let size = account.size;

  function problemOf(change: Incoming): Problem | undefined {
    const { id, entity } = change;
    if ((records.get(id)?.entity ?? entities.get(id) ?? entity) !== entity)
      return new Problem("idInUse");
    entities.set(id, entity);
    if (change.urls.some((url) => account.foreignUrls.has(url)))
      return new Problem("foreignMedia");
    const added = growth(account, change);
    // Tombstones get room beyond the limit, since discarding a refused record sends one.
    const limit = MAX_ACCOUNT_SIZE * (change.content === null ? 1.1 : 1);
    if (added > 0 && size + added > limit) return new Problem("recordsFull");
    size += Math.max(0, added);
  }

  function apply(change: Candidate): PushResult {
    const { id, vehicleId } = change;
    const stored = records.get(id);
    if (stored && !supersedes(change, stored))
      return {
        id,
        outcome: supersedes(stored, change) ? "superseded" : "applied",
      };
    const vehicle = vehicleId === null ? null : records.get(vehicleId);
    if (vehicle !== null && vehicle?.entity !== "vehicle")
      return rejected(id, new Problem("vehicleMissing"));
    const late = vehicle?.content === null;
    write(account, late ? asTombstone(change) : change);
    if (late || change.restamped) verbatim = false;

    if (change.entity === "vehicle" && change.content === null) {
      for (const record of records.values()) {
        if (record.vehicleId !== id) continue;
        write(account, asTombstone(record));
        verbatim = false;
      }
    }
    return { id, outcome: late ? "superseded" : "applied" };
  }

  changes.forEach((change, at) => {
    const { id } = change;
    const problem = isIncoming(change) ? problemOf(change) : change.problem;
    const candidate =
      !problem &&
      isIncoming(change) &&
      clampFutureStamp(change, records.get(id), now);
    results[at] = problem
      ? rejected(id, problem)
      : { id, outcome: "superseded" };
    if (candidate)
      (candidate.entity === "vehicle" ? vehicles : others).set(candidate, at);
  });

  const conflicts = plateConflicts(account, [...vehicles.keys()]);
  const waiting = new Set<string | null>();
  for (const [change, at] of vehicles) {
    const { id, plate } = change;
    if (conflicts.has(change) && plate !== null) {
      results[at] = rejected(id, new Problem("plateConflict", { plate }));
      // Its records must not be buried with the deletion that this edit would have undone.
      if (records.get(id)?.content === null) waiting.add(id);
    } else results[at] = apply(change);
  }
  for (const [change, at] of others) {
    results[at] = waiting.has(change.vehicleId)
      ? rejected(change.id, new Problem("vehicleMissing"))
      : apply(change);
  }
  return { results, verbatim };
}
