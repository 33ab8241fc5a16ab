import { MAX_FIELDS } from "@/core/communities/clubFields";
import { formatMemberNo } from "@/core/communities/numbers";
import { Problem } from "@/core/problems";
import type { Fault } from "./cells";
import {
  possibleEndDates,
  readColumns,
  type Column,
  type ColumnContext,
} from "./columns";
import { hasKeyColumn } from "./fields";
import type { Entry } from "./match";
import { fieldsAfter } from "./newFields";
import { BETWEEN_SHEETS, type ImportOptions } from "./options";
import { planImport, type Terms } from "./plan";
import { reportRows, withMessage } from "./report";
import type { Report } from "./reportSchema";
import { readRows } from "./rows";
import type { Sheet } from "./sheet";
import { chooseSheets, readTable } from "./table";
import { excerpt, oneLine } from "./text";

/** What an import needs to know of a community. */
export interface Club extends Terms, ColumnContext {
  entries: Entry[];
}

const reportColumn = (column: Column, maybeEndDate: boolean) => ({
  title: excerpt(column.title),
  example: excerpt(oneLine(column.values[0] ?? "")),
  field: column.target,
  kind: column.field?.kind,
  leftOut: column.leftOut,
  ...(maybeEndDate && { maybeEndDate }),
});

const quoted = (texts: string[]) => texts.map((text) => `“${text}”`).join(", ");

/** What the file does not settle and the options have not answered. */
function openQuestions(
  report: Pick<Report, "columns" | "statuses" | "emptyDates">,
  options: ImportOptions,
): Fault[] {
  const { columns, statuses, emptyDates } = report;
  if (!hasKeyColumn(columns.map(({ field }) => field)))
    return [{ code: "rosterNoKeyColumn", params: {} }];

  const questions: Fault[] = [];
  const words = statuses.filter(({ meaning }) => !meaning);
  if (words.length > 0)
    questions.push({
      code: "rosterUnknownStatus",
      params: {
        words: quoted(words.map(({ word }) => word)),
        example: words.map(({ key }) => `${key}:MEANING`).join(","),
      },
    });
  const dates = columns.find(({ maybeEndDate }) => maybeEndDate);
  if (dates && !options.endDate)
    questions.push({ code: "rosterEndDate", params: { title: dates.title } });
  if (emptyDates && !options.emptyDates)
    questions.push({ code: "rosterEmptyDates", params: emptyDates });
  const surplus = columns.filter(({ leftOut }) => leftOut === "noRoom");
  if (surplus.length > 0)
    questions.push({
      code: "rosterTooManyFields",
      params: {
        max: MAX_FIELDS,
        titles: quoted(surplus.map(({ title }) => title)),
      },
    });
  return questions;
}

/** Reads a file against a club's members: what it would change, and what must be asked first. */
export function reviewImport(
  sheets: Sheet[],
  club: Club,
  options: ImportOptions,
) {
  const { today, termUntil } = club;
  const imported = options.dryRun !== "true";
  const { chosen, otherRosters } = chooseSheets(sheets, options.sheet);
  const table = readTable(chosen);
  // An empty sheet is still previewed where the admin can turn to another.
  if (
    !table.lines.some(({ place }) => place === "belowTitles") &&
    (imported || sheets.length < 2)
  )
    throw new Problem("rosterEmpty");

  const layout = readColumns(table, options, club);
  const targets = layout.columns.map(({ target }) => target);
  const usable = hasKeyColumn(targets);
  const used = layout.columns.flatMap(({ field }) => field ?? []);
  const { rows, statuses } = usable
    ? readRows(layout, options, today)
    : { rows: [], statuses: [] };
  const plan = planImport({ rows, fields: used }, club.entries, club, options);

  const endDates = possibleEndDates(layout.columns, today);
  const columns = layout.columns.map((column) =>
    reportColumn(column, endDates.includes(column)),
  );
  const count = plan.steps.filter(
    (step) => step.outcome === "added" && step.emptyDate,
  ).length;
  const emptyDates =
    termUntil && count > 0 && targets.includes("validUntil")
      ? { count, termUntil }
      : null;
  const questions = openQuestions({ columns, statuses, emptyDates }, options);

  const report: Report = {
    imported,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: chosen.map(({ name }) => name).join(BETWEEN_SHEETS) || null,
    otherRosters,
    columns,
    statuses,
    emptyDates,
    questions: questions.map(withMessage),
    displaced: plan.displaced.map(({ entry, memberNo }) => ({
      name: entry.name,
      from: entry.memberNo,
      to: memberNo,
    })),
    ...reportRows(plan.steps, usable ? layout.others : [], {
      fields: used,
      today,
      datesUnsettled: questions.some(
        ({ code }) => code === "rosterEmptyDates" || code === "rosterEndDate",
      ),
    }),
    nextMemberNo: formatMemberNo(club, plan.nextNumber),
  };
  const written = plan.steps
    .filter(
      (step) =>
        step.outcome === "added" ||
        (step.outcome === "updated" && step.values.answers),
    )
    .map(({ row }) => row.answers);
  return {
    report,
    plan,
    questions,
    fields: fieldsAfter(club.fields, used, written),
  };
}
