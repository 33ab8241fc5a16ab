import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { ClubField } from "@/core/communities/clubFields";
import { effectiveStatus } from "@/core/communities/status";
import { describeProblem } from "@/core/problems";
import type { Fault } from "./cells";
import type { Change } from "./changes";
import type { OtherLine } from "./lines";
import type { Step } from "./plan";
import {
  MAX_LISTED_ROWS,
  needsTick,
  type Report,
  type ReportChange,
  type ReportRow,
} from "./reportSchema";
import type { Row } from "./rows";
import { excerpt, oneLine } from "./text";

export const withMessage = (fault: Fault) => ({
  ...fault,
  message: describeProblem(fault.code, fault.params, "en"),
});

interface RowContext {
  fields: ClubField[];
  today: string;
  /** The question about empty end dates is open. */
  datesUnsettled: boolean;
}

const placeOf = ({
  id,
  number,
  sheet,
}: Pick<Row, "id" | "number" | "sheet">) => ({
  id,
  row: number,
  ...(id !== String(number) && { sheet }),
});

const reportChange = (change: Change, fields: ClubField[]): ReportChange => ({
  field: change.field,
  label:
    change.field === "answers"
      ? fields.find(({ id }) => id === change.questionId)?.label
      : undefined,
  from: change.from && excerpt(change.from),
  to: change.to && excerpt(change.to),
  needsTick: change.needsTick,
});

function reportRow(step: Step, context: RowContext): ReportRow {
  const base = { ...placeOf(step.row), outcome: step.outcome };
  if (step.outcome === "added") {
    const { answers: _, validUntil, status, ...details } = step.details;
    const settled = step.row.meaning !== null;
    const dated = settled && !(step.emptyDate && context.datesUnsettled);
    return {
      ...base,
      ...details,
      ...(dated && {
        validUntil,
        status: effectiveStatus({ status, validUntil }, context.today),
      }),
    };
  }
  if (step.outcome === "bad") {
    const { memberNo, name } = step.row.values;
    return { ...base, memberNo, name, faults: step.faults.map(withMessage) };
  }
  const { memberNo, name } = step.entry ?? step.row.values;
  const notKept = step.outcome === "ignored" && step.notKept?.join("; ");
  return {
    ...base,
    memberNo,
    name,
    reason: step.reason,
    ...(notKept && { text: excerpt(notKept) }),
    ...(step.changes?.length && {
      changes: step.changes.map((each) => reportChange(each, context.fields)),
    }),
  };
}

const changesToTick = (step: Step) =>
  "changes" in step && needsTick(step) ? step.changes : undefined;

/** Every row that needs a tick is listed, but thousands of them not with each of the club's fields. */
const withoutAnswers = (step: Step & { changes?: Change[] }) => ({
  ...step,
  changes: step.changes?.filter(({ field }) => field !== "answers") ?? [],
});

/** Counts every row, and lists them with the changes to existing members first. */
export function reportRows(
  steps: Step[],
  others: OtherLine[],
  context: RowContext,
): Pick<Report, "counts" | "rows" | "digest"> {
  const counts = { added: 0, updated: 0, ignored: others.length, bad: 0 };
  for (const { outcome } of steps) counts[outcome]++;

  const listed = { added: 0, updated: 0, ignored: 0 };
  let ticks = 0;
  const rows = steps
    .filter(
      (step) =>
        step.outcome === "bad" ||
        changesToTick(step) ||
        // Thousands of unchanged rows must not crowd out the few that were passed over.
        (step.outcome === "ignored" && step.reason !== "unchanged") ||
        ++listed[step.outcome] <= MAX_LISTED_ROWS,
    )
    .map((step) =>
      reportRow(
        "changes" in step && needsTick(step) && ++ticks > MAX_LISTED_ROWS
          ? withoutAnswers(step)
          : step,
        context,
      ),
    );
  const passedOver = others.map(({ line, kind }): ReportRow => ({
    ...placeOf(line),
    outcome: "ignored",
    reason: kind,
    text: excerpt(oneLine(line.cells.filter(Boolean).join(" · "))),
  }));

  const agreedTo = steps.flatMap((step) => {
    const changes = changesToTick(step)?.filter(
      (each) => each.needsTick && each.field !== "answers",
    );
    return changes || step.outcome === "bad" ? [[step.row.id, changes]] : [];
  });
  return {
    counts,
    rows: [
      ...rows.filter(needsTick),
      ...rows.filter((row) => row.changes && !needsTick(row)),
      ...rows.filter((row) => !row.changes),
      ...passedOver,
    ],
    digest: bytesToHex(sha256(utf8ToBytes(JSON.stringify(agreedTo)))),
  };
}
