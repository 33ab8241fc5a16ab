import { createHash } from "node:crypto";
import { Problem } from "@/core/problems";
import type { Entity } from "@/core/records";
import { mergeVersions } from "@/core/sync/merge";
import { restamp } from "@/core/sync/stamps";
import {
  MAX_STAMP_LEAD_MS,
  nextStamp,
  type Version,
} from "@/core/sync/versions";
import { parseRecord, type Incoming } from "./incoming";
import type { SyncRecord } from "./tables";

/** What a pushed change would make of its record. */
export interface Candidate extends Incoming {
  restamped?: string;
  /** It differs from what was pushed, so its sender must pull it. */
  altered?: boolean;
}

const KEPT_RESTAMPS = 8;

/** Null for a resend of a change that was restamped before: it must not win a second time. */
export function clampFutureStamp(
  change: Incoming,
  stored: SyncRecord | undefined,
  now: number,
): Candidate | null {
  const inTime = change.updatedAt <= now + MAX_STAMP_LEAD_MS;
  if (inTime && !stored?.restamped) return change;
  const seen = stored?.restamped?.split(" ") ?? [];
  const digest = createHash("sha256")
    .update(`${change.updatedAt}${change.content}`)
    .digest("hex")
    .slice(0, 16);
  if (seen.includes(digest)) return null;
  if (inTime) return change;
  return {
    ...restamp(change, nextStamp(now, stored?.updatedAt)),
    restamped: [...seen, digest].slice(-KEPT_RESTAMPS).join(" "),
    altered: true,
  };
}

/** Not every caller knows these, so a whole row clears one only by giving it as null. */
const KEPT_WHEN_LEFT_OUT: Partial<Record<Entity, string[]>> = {
  vehicle: ["soldOn"],
  reminderRule: ["addedOn", "serviceId"],
  expense: ["addsReading"],
  trip: ["carriedM"],
};

function withKeptFields(change: Candidate, current: Version): Candidate {
  const names = KEPT_WHEN_LEFT_OUT[change.entity];
  if (!names || !change.content || !current.content) return change;
  const row = JSON.parse(change.content);
  const stored = JSON.parse(current.content);
  const kept = names.filter((name) => !(name in row) && stored[name]);
  if (kept.length === 0) return change;
  for (const name of kept) row[name] = stored[name];
  const record = parseRecord(change.entity, row, change.updatedAt);
  return { ...change, ...record, altered: true };
}

/** Lays a change over the record as it stands. Null if it adds nothing. Throws a `Problem`. */
export function layOver(
  current: Version | undefined,
  change: Candidate,
): Candidate | null {
  if (!current) return change;
  if (!change.byField) return withKeptFields(change, current);
  const merged = mergeVersions(current, change);
  if (merged === change) return change;
  if (merged.content === null && change.entity === "vehicle" && change.content)
    throw new Problem("editedAfterDeletion");
  if (merged === current || merged.content === null) return null;
  // Two lists that were each within their limit may pass it together.
  const { entity, content, updatedAt, fieldStamps } = merged;
  const record = parseRecord(entity, JSON.parse(content), updatedAt);
  return { ...change, ...record, fieldStamps, altered: true };
}
