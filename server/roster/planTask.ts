import { randomBytes } from "node:crypto";
import { Problem } from "@/core/problems";
import { MAX_MOVED_NUMBERS } from "@/core/roster/fields";
import { keyOfNumber, type Details, type Entry } from "@/core/roster/match";
import { wantedNumber } from "@/core/roster/numbering";
import type { ImportOptions } from "@/core/roster/options";
import type { Plan } from "@/core/roster/plan";
import { reviewImport, type Club } from "@/core/roster/review";
import { searchColumns } from "../communities/search";
import { readSheets } from "./file";

export interface StoredEntry extends Entry {
  updatedAt: string;
}

export interface Written {
  added: number;
  updated: number;
}

export interface PlanRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  club: Omit<Club, "entries" | "newFieldId">;
  /** Each is JSON of `StoredEntry[]`. Text passes between processes far faster than objects. */
  entryPages: string[];
  /** What earlier tries of this import wrote. */
  written: Written;
}

type Columns = Omit<Details, "answers"> & { answers: string };

/** What one transaction writes. */
export interface Batch {
  additions: (Columns & ReturnType<typeof searchColumns>)[];
  updates: { id: string; updatedAt: string; values: Partial<Columns> }[];
}

/** A batch holds the database's write lock, so it is kept to a few tens of milliseconds. */
const BATCH = { rows: 500, bytes: 400_000 };

function toBatches({ steps, displaced }: Plan) {
  const wanted = new Set(steps.map(wantedNumber));
  const changed = [
    ...displaced.map(({ entry, memberNo }) => ({
      entry,
      values: { memberNo, automaticNumber: 1 },
    })),
    ...steps.flatMap((step) => (step.outcome === "updated" ? step : [])),
  ];
  type Changed = { entry: Entry; values: Partial<Details> };
  const freesNumber = ({ entry, values }: Changed) =>
    !!values.memberNo && !!entry.memberNo && wanted.has(keyOfNumber(entry));

  let bytes = 0;
  function toUpdate({ entry, values }: Changed) {
    const { id, updatedAt } = entry as StoredEntry;
    const { answers, ...rest } = values;
    const grown =
      JSON.stringify({ ...entry, ...values }).length -
      JSON.stringify(entry).length;
    // The search column holds each value again.
    bytes += 2 * grown;
    return {
      id,
      updatedAt,
      values: { ...rest, ...(answers && { answers: JSON.stringify(answers) }) },
    };
  }

  // Those who give up a number go first and together, so that no two members ever share one.
  const freeing = changed.filter(freesNumber).map(toUpdate);
  if (freeing.length > MAX_MOVED_NUMBERS)
    throw new Problem("rosterTooManyMoves", { max: MAX_MOVED_NUMBERS });
  const batches: Batch[] = [];
  let batch: Batch = { additions: [], updates: freeing };
  let held = { rows: freeing.length, bytes: 0 };
  function makeRoom(size: number) {
    if (held.rows >= BATCH.rows || held.bytes > BATCH.bytes) {
      batches.push(batch);
      batch = { additions: [], updates: [] };
      held = { rows: 0, bytes: 0 };
    }
    held.rows++;
    held.bytes += size;
  }

  for (const update of changed.filter((c) => !freesNumber(c)).map(toUpdate)) {
    makeRoom(JSON.stringify(update).length);
    batch.updates.push(update);
  }
  for (const step of steps) {
    if (step.outcome !== "added") continue;
    const answers = JSON.stringify(step.details.answers);
    const columns = { ...step.details, answers };
    const addition = { ...columns, ...searchColumns(columns) };
    const size = JSON.stringify(Object.values(addition)).length;
    makeRoom(size);
    batch.additions.push(addition);
    bytes += size;
  }
  if (held.rows > 0) batches.push(batch);
  return { batches: batches.map((each) => JSON.stringify(each)), bytes };
}

/** Reads a file and plans its import. It runs in the worker, and throws whatever refuses an import. */
export function planRoster(request: PlanRequest) {
  const { options, written } = request;
  const { report, plan, questions, fields } = reviewImport(
    readSheets(Buffer.from(request.bytes)),
    {
      ...request.club,
      entries: request.entryPages.flatMap(
        (page) => JSON.parse(page) as StoredEntry[],
      ),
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

export type PlannedImport = ReturnType<typeof planRoster>;
