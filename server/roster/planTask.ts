import { randomBytes } from "node:crypto";
import { Problem } from "@/core/problems";
import type { Entry } from "@/core/roster/match";
import type { ImportOptions } from "@/core/roster/options";
import { reviewImport, type Club } from "@/core/roster/review";
import { readSheets } from "./file";
import { toBatches } from "./importBatches";
import { unpack, type Packed } from "./packing";

export interface Written {
  added: number;
  updated: number;
}

export interface PlanRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  club: Omit<Club, "entries" | "newFieldId">;
  entryPages: Packed<Entry[]>[];
  /** What earlier tries of this import wrote. */
  written: Written;
}

/** Reads a file and plans its import. It runs in the worker, and throws whatever refuses an import. */
export async function planRoster(request: PlanRequest) {
  const { options, written } = request;
  const { report, plan, questions, fields } = reviewImport(
    await readSheets(Buffer.from(request.bytes)),
    {
      ...request.club,
      entries: request.entryPages.flatMap(unpack),
      newFieldId: () => `f${randomBytes(4).toString("hex")}`,
    },
    options,
  );
  const { counts, imported } = report;
  const resumed = written.added + written.updated;

  if (imported) {
    const [question] = questions;
    if (question) throw new Problem(question.code, question.params);
    const bad = report.rows.find(({ outcome }) => outcome === "bad");
    if (bad && options.skipBad !== "true")
      throw new Problem("rosterHasBadRows", {
        count: counts.bad,
        row: bad.row,
      });
    if (options.digest && options.digest !== report.digest && !resumed)
      throw new Problem("rosterChanged");
  }
  // The rows that an earlier try wrote now look unchanged.
  counts.added += written.added;
  counts.updated += written.updated;
  counts.ignored = Math.max(0, counts.ignored - resumed);

  return {
    /** JSON of the `Report`. */
    report: JSON.stringify(report),
    fields,
    nextNumber: plan.nextNumber,
    ...(imported ? toBatches(plan) : { batches: [], bytes: 0 }),
  };
}

export type PlannedImport = Awaited<ReturnType<typeof planRoster>>;
