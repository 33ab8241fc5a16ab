import type { z } from "zod";
import { memberName } from "@/core/communities/membership";
import { memberNo } from "@/core/communities/numbers";
import { normalisePhone } from "@/core/communities/phone";
import { email } from "@/core/fields";
import { Problem, type ProblemCode, type ProblemParams } from "@/core/problems";
import { problemFromIssue } from "@/core/problems/fromIssue";
import { recordSchemas } from "@/core/records";
import type { Table } from "./columns";
import { MAX_ROSTER_ROWS, type RosterField } from "./fields";
import { tidyCell } from "./text";
import { monthFirstTest, readValidity } from "./validity";

/** Why a row is bad. It is plain data, since a file may have thousands. */
export interface Fault {
  code: ProblemCode;
  params: ProblemParams;
  field?: RosterField;
}

/** A field is left out where the row says nothing of it. A null validity is lifetime. */
export type RowValues = Partial<
  Record<Exclude<RosterField, "validUntil">, string>
> & { validUntil?: string | null };

export interface Row {
  /** As the spreadsheet counts. */
  number: number;
  values: RowValues;
  faults: Fault[];
}

type Reading = string | null | Fault;

const NOTHING = /^(-*|n\/?a|null|none|tidak (ada|punya)|belum ada)$/i;
const TOTAL = /^\s*(total|jumlah)( anggota| members)?\s*(:.*)?$/i;
const SHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;

const fault = (code: ProblemCode, cell: string): Fault => ({
  code,
  params: { value: cell.slice(0, 60) },
});

function checked(schema: z.ZodType<string>, cell: string): Reading {
  const { data, error } = schema.safeParse(cell);
  const issue = error?.issues[0];
  if (!issue) return data ?? null;
  const { code, params } = problemFromIssue(issue);
  return { code, params };
}

function readPhone(cell: string): Reading {
  // Of two numbers in one cell, the first is the one to use.
  const [first = ""] = cell.split(/ ?(?:[/;]|, | atau | or ) ?/);
  const digits = first.replace(/[.,]0$|^'|,/g, "");
  return normalisePhone(digits) ?? fault("rowBadPhone", cell);
}

const READERS: Record<RosterField, (cell: string) => Reading> = {
  memberNo: (cell) => checked(memberNo, cell.replace(/^'(?=\d)/, "")),
  name: (cell) => checked(memberName, cell),
  email: (cell) =>
    email.safeParse(cell.replace(/^mailto:/i, "")).data ??
    fault("rowBadEmail", cell),
  phone: readPhone,
  plate: (cell) => checked(recordSchemas.vehicle.shape.plate, cell),
  validUntil(cell) {
    const date = readValidity(cell);
    return date === undefined ? fault("rowBadDate", cell) : date;
  },
};

function readCell(field: RosterField, cell: string): Reading {
  if (SHEET_ERROR.test(cell)) return fault("rowSheetError", cell);
  if (SHORTENED.test(cell)) return fault("rowDigitsLost", cell);
  if (cell.includes("\uFFFD")) return fault("rowLettersLost", cell);
  return READERS[field](cell);
}

/** Every row below the titles that holds something in a column that is read, one at a time. */
export function* readRows({
  sheet,
  headerIndex,
  titles,
  columns,
}: Table): Generator<Row> {
  const read = columns.flatMap((field, at) => (field ? [{ field, at }] : []));
  const lines = sheet.grid
    .map((all, index) => ({
      all,
      index,
      cells: read.map(({ at }) => tidyCell(all[at] ?? "")),
    }))
    .filter(
      ({ index, cells }) =>
        index > headerIndex &&
        cells.some(Boolean) &&
        // Lists made for printing repeat their titles on each page.
        cells.some((cell, n) => cell !== titles[read[n]?.at ?? 0]),
    );
  if (lines.at(-1)?.all.some((cell) => TOTAL.test(cell))) lines.pop();
  if (lines.length > MAX_ROSTER_ROWS)
    throw new Problem("rosterTooManyRows", { max: MAX_ROSTER_ROWS });

  const dateAt = read.findIndex(({ field }) => field === "validUntil");
  const isMonthFirst = monthFirstTest(
    lines.map(({ cells }) => cells[dateAt] ?? ""),
  );

  const width = sheet.grid[headerIndex]?.length ?? Infinity;
  for (const { all, index, cells } of lines) {
    const row: Row = { number: index + 1, values: {}, faults: [] };
    if (all.slice(width).some(tidyCell))
      row.faults.push({ code: "rowExtraCells", params: {} });
    read.forEach(({ field }, n) => {
      const cell = cells[n] ?? "";
      const isDate = field === "validUntil";
      if (!isDate && NOTHING.test(cell)) return;
      const reading =
        isDate && isMonthFirst(cell)
          ? fault("rowMonthFirst", cell)
          : readCell(field, cell);
      if (reading === null) row.values.validUntil = null;
      else if (typeof reading === "string") row.values[field] = reading;
      else row.faults.push({ ...reading, field });
    });
    yield row;
  }
}
