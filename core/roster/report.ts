import { describeProblem } from "@/core/problems";
import { HEADER_SEARCH_ROWS, type Table } from "./columns";
import { MAX_ROSTER_COLUMNS } from "./fields";
import type { Step } from "./plan";
import { MAX_LISTED_ROWS, type Report, type ReportRow } from "./routes";
import { tidyCell } from "./text";

const MAX_SHOWN_LENGTH = 80;

function reportRow(step: Step): ReportRow {
  const { number: row, values } = step.row;
  const { outcome } = step;
  switch (outcome) {
    case "added":
      return { row, outcome, ...step.details };
    case "updated":
      return {
        row,
        outcome,
        memberNo: step.details.memberNo,
        name: step.details.name,
        reason: step.reason,
        changes: step.changed.map((field) => ({
          field,
          from: step.entry[field],
          to: step.details[field],
        })),
      };
    case "ignored": {
      const { memberNo, name } = step.entry ?? values;
      return { row, outcome, memberNo, name, reason: step.reason };
    }
    case "bad":
      return {
        row,
        outcome,
        memberNo: values.memberNo,
        name: values.name,
        faults: step.faults.map((fault) => ({
          ...fault,
          message: describeProblem(fault.code, fault.params, "en"),
        })),
      };
  }
}

export function reportSteps(steps: Step[]): Pick<Report, "counts" | "rows"> {
  const counts = { added: 0, updated: 0, ignored: 0, bad: 0 };
  for (const { outcome } of steps) counts[outcome]++;

  const listed = { ...counts, added: 0, updated: 0, ignored: 0 };
  const rows = steps.filter(
    (step) =>
      step.outcome === "bad" ||
      // Thousands of unchanged rows must not crowd out the few that were passed over.
      (step.outcome === "ignored" && step.reason !== "unchanged") ||
      ++listed[step.outcome] <= MAX_LISTED_ROWS,
  );
  return { counts, rows: rows.map(reportRow) };
}

export function reportColumns(table: Table): Report["columns"] {
  const { sheet, headerIndex, titles, columns } = table;
  const rows = sheet.grid.slice(
    headerIndex + 1,
    headerIndex + HEADER_SEARCH_ROWS,
  );
  const width = Math.max(titles.length, ...rows.map((row) => row.length));
  return Array.from(
    { length: Math.min(width, MAX_ROSTER_COLUMNS) },
    (_, at) => ({
      title: (titles[at] ?? "").slice(0, MAX_SHOWN_LENGTH),
      example: (
        rows.map((row) => tidyCell(row[at] ?? "")).find(Boolean) ?? ""
      ).slice(0, MAX_SHOWN_LENGTH),
      field: columns[at] ?? null,
    }),
  );
}
