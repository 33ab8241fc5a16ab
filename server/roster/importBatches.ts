import { randomUUID } from "node:crypto";
import { Problem } from "@/core/problems";
import { MAX_MOVED_NUMBERS } from "@/core/roster/fields";
import { endsUndated } from "@/core/roster/changes";
import { keyOfNumber, type Details, type Entry } from "@/core/roster/match";
import { wantedNumber } from "@/core/roster/numbering";
import type { Plan } from "@/core/roster/plan";
import type { Row } from "@/core/roster/rows";
import { searchColumns } from "../communities/searchColumns";
import { packJson, type Packed } from "./packing";

type Columns = Omit<Details, "answers"> & { answers: string };

/** What one transaction writes. */
export interface Batch {
  additions: (Columns & { id: string } & ReturnType<typeof searchColumns>)[];
  updates: { id: string; updatedAt: string; values: Partial<Columns> }[];
}

/** A batch holds the database's write lock, so it is kept to a few tens of milliseconds. */
const BATCH = { rows: 200, bytes: 150_000 };

interface Changed {
  entry: Entry;
  values: Partial<Details>;
}

/** One row of a batch as JSON, with the bytes that it adds to the database. */
interface Write {
  list: keyof Batch;
  json: string;
  bytes: number;
}

function toUpdate({ entry, values }: Changed): Write {
  const { answers, ...rest } = values;
  const update: Batch["updates"][number] = {
    id: entry.id,
    updatedAt: entry.updatedAt,
    values: { ...rest, ...(answers && { answers: JSON.stringify(answers) }) },
  };
  const grown =
    JSON.stringify({ ...entry, ...values }).length -
    JSON.stringify(entry).length;
  // The search column holds each value again.
  return { list: "updates", json: JSON.stringify(update), bytes: 2 * grown };
}

function* writesOf(changed: Changed[], added: Details[]): Generator<Write> {
  for (const each of changed) yield toUpdate(each);
  // With names and ids both in order, a batch touches few pages of the largest indexes.
  const ids = added.map(() => randomUUID()).sort();
  added.sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
  for (const [at, details] of added.entries()) {
    const columns = { ...details, answers: JSON.stringify(details.answers) };
    const derived = searchColumns(columns);
    const addition = Object.assign(columns, derived, { id: ids[at] });
    const json = JSON.stringify(addition);
    const bytes = Buffer.byteLength(Object.values(addition).join());
    yield { list: "additions", json, bytes };
  }
}

/** Marks an end date that the import chose, so that a later one can take it back. */
const withDateOrigin = <Values extends Partial<Details>>(
  row: Row,
  values: Values,
) => ({
  ...values,
  ...(values.validUntil !== undefined && {
    automaticDate: Number(values.validUntil !== null && endsUndated(row)),
  }),
});

/** Each batch is packed as soon as it is full, so that a large import is never in memory twice. */
export function toBatches({ steps, displaced }: Plan) {
  const wanted = new Set(steps.map(wantedNumber));
  const freesNumber = ({ entry, values }: Changed) =>
    !!values.memberNo && !!entry.memberNo && wanted.has(keyOfNumber(entry));
  const changed: Changed[] = [
    ...displaced.map(({ entry, memberNo }) => ({
      entry,
      values: { memberNo, automaticNumber: 1 },
    })),
    ...steps.flatMap((step) =>
      step.outcome === "updated"
        ? { entry: step.entry, values: withDateOrigin(step.row, step.values) }
        : [],
    ),
  ];
  // Those who give up a number go first and together, so that no two members ever share one.
  const freeing = changed.filter(freesNumber);
  if (freeing.length > MAX_MOVED_NUMBERS)
    throw new Problem("rosterTooManyMoves", { max: MAX_MOVED_NUMBERS });
  const writes = writesOf(
    [...freeing, ...changed.filter((each) => !freesNumber(each))],
    steps.flatMap((step) =>
      step.outcome === "added" ? withDateOrigin(step.row, step.details) : [],
    ),
  );

  const batches: Packed<Batch>[] = [];
  const total = { rows: 0, bytes: 0 };
  let held: Write[] = [];
  let heldBytes = 0;
  const jsonOf = (list: keyof Batch) =>
    `"${list}":[${held.flatMap((write) => (write.list === list ? write.json : [])).join()}]`;
  function close() {
    batches.push(packJson(`{${jsonOf("additions")},${jsonOf("updates")}}`));
    held = [];
    heldBytes = 0;
  }
  for (const write of writes) {
    total.bytes += write.bytes;
    heldBytes += write.json.length;
    const full = held.push(write) >= BATCH.rows || heldBytes >= BATCH.bytes;
    if (++total.rows >= freeing.length && full) close();
  }
  if (held.length > 0) close();
  return { batches, bytes: total.bytes };
}
