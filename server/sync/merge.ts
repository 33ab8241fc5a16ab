import { Problem } from "@/core/problems";
import type { PushResult } from "@/core/sync/routes";
import { supersedes, type Version } from "@/core/sync/versions";
import {
  asTombstone,
  growth,
  sizeLimitFor,
  write,
  type Account,
} from "./account";
import { clampFutureStamp, layOver, type Candidate } from "./candidate";
import { isIncoming, orRefused, type Incoming, type Refused } from "./incoming";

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

/** Deleting a vehicle takes all its records, so its owner is asked first if some are newer. */
function deletesLaterWork(account: Account, change: Candidate): boolean {
  const { id, entity, content, byField } = change;
  const stored = account.records.get(id);
  if (!byField || entity !== "vehicle" || content || !stored?.content)
    return false;
  const usedAt = Math.max(stored.updatedAt, account.lastUsed.get(id) ?? 0);
  return usedAt > change.updatedAt;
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
  const latest = new Map<string, Version>();
  let verbatim = true;
  let size = account.size;

  /** Null for a change that adds nothing. Throws a `Problem`. */
  function prepare(change: Incoming): Candidate | null {
    const { id, entity } = change;
    const current = latest.get(id) ?? records.get(id);
    if (current && current.entity !== entity) throw new Problem("idInUse");
    if (change.urls.some((url) => account.foreignUrls.has(url)))
      throw new Problem("foreignMedia");
    const clamped = clampFutureStamp(change, records.get(id), now);
    const candidate = clamped && layOver(current, clamped);
    if (!candidate) return null;
    if (deletesLaterWork(account, candidate)) throw new Problem("vehicleInUse");
    const added = Math.max(0, growth(account, candidate));
    if (added > 0 && size + added > sizeLimitFor(candidate))
      throw new Problem("recordsFull");
    size += added;
    if (!current || supersedes(candidate, current)) latest.set(id, candidate);
    return candidate;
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
    if (late && change.byField)
      return rejected(id, new Problem("vehicleDeleted"));
    write(account, late ? asTombstone(change) : change);
    if (late || change.altered) verbatim = false;
    return { id, outcome: late ? "superseded" : "applied" };
  }

  changes.forEach((change, at) => {
    const { id } = change;
    const candidate = isIncoming(change)
      ? orRefused(id, () => prepare(change))
      : change;
    if (!candidate) {
      const isResend =
        isIncoming(change) && change.updatedAt === records.get(id)?.updatedAt;
      results[at] = { id, outcome: isResend ? "applied" : "superseded" };
    } else if (!isIncoming(candidate))
      results[at] = rejected(id, candidate.problem);
    else
      (candidate.entity === "vehicle" ? vehicles : others).set(candidate, at);
  });

  const conflicts = plateConflicts(account, [...vehicles.keys()]);
  const waiting = new Set<string | null>();
  for (const [change, at] of vehicles) {
    const { id, plate } = change;
    if (conflicts.has(change) && plate !== null) {
      results[at] = rejected(id, new Problem("plateConflict", { plate }));
      // Its records must not go with the deletion that this edit would have undone.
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
