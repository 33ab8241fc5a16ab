import { MAX_FIELDS, type ClubField } from "@/core/communities/clubFields";
import { Problem } from "@/core/problems";
import { readValidity } from "./dates";
import { recogniseExport } from "./exportFormat";
import { isRosterField, targetOf, type ColumnTarget } from "./fields";
import { REGION, sortLines, type MemberLine } from "./lines";
import { labelFrom, newField } from "./newFields";
import { NO_END_DATE, type ImportOptions } from "./options";
import type { LeftOutReason } from "./reportSchema";
import type { Table } from "./table";
import { isBlank, plainWords } from "./text";
import {
  ABOUT_SOMETHING_ELSE,
  isIdentityTitle,
  isRowCountTitle,
} from "./titles";

export interface Column {
  title: string;
  /** Its cells in members' rows, less the blank ones. */
  values: string[];
  target: ColumnTarget;
  /** The club's field that it fills. */
  field?: ClubField;
  leftOut?: LeftOutReason;
}

export interface ColumnContext {
  fields: ClubField[];
  today: string;
  newFieldId: () => string;
}

const UNTITLED = { en: "Column", id: "Kolom" };

const most = (values: string[], test: (value: string) => unknown) =>
  values.filter(test).length > values.length / 2;

/** An NIK has sixteen digits, whatever its column is called. */
const areIdentityNumbers = (values: string[]) =>
  most(values, (value) => /^'?\d{16}$/.test(value));

/** "No. ID" or "No. Induk" may be either a member's number or their NIK. */
function isIdentityColumn({ columns, lines }: Table, at: number): boolean {
  return (
    !/anggota|member|nra|kta/i.test(columns[at]?.title ?? "") &&
    areIdentityNumbers(lines.flatMap(({ cells }) => cells[at] || []))
  );
}

/** Whether a column titled "No" has numbers such as 007 or NR-101, which count no rows. */
function holdsMemberNumbers({ lines }: Table, at: number): boolean {
  const values = lines
    .filter(({ place }) => place === "belowTitles")
    .map(({ cells }) => cells[at] ?? "")
    .filter((cell) => /\d/.test(cell) && !cell.includes(" "));
  const counts = most(values, (value) => /^[1-9]\d*\.?$/.test(value));
  return (
    values.length > 0 &&
    !(counts && values.some((value) => parseInt(value, 10) === 1))
  );
}

/** The columns that hold a member's number, name, details, end date and status. */
function knownTargets(table: Table, options: ImportOptions): ColumnTarget[] {
  const titles = table.columns.map(({ title }) => title);
  const firstField = recogniseExport(titles)?.firstField ?? Infinity;
  const targets = table.columns.map(({ guess }, at) =>
    options.columns
      ? (options.columns[at] ?? null)
      : at < firstField &&
          !(guess === "memberNo" && isIdentityColumn(table, at))
        ? guess
        : null,
  );
  if (!options.columns && !targets.includes("memberNo")) {
    const at = titles.findIndex(isRowCountTitle);
    if (at >= 0 && holdsMemberNumbers(table, at)) targets[at] = "memberNo";
  }
  const { endDate = NO_END_DATE } = options;
  if (endDate === NO_END_DATE) return targets;
  const chosen = titles.map(plainWords).indexOf(plainWords(endDate));
  if (chosen < 0) throw new Problem("invalid", { field: "endDate" });
  return targets.map((target, at) =>
    at === chosen ? "validUntil" : target === "validUntil" ? null : target,
  );
}

/** Where headings such as "CHAPTER BOGOR", or the sheets, divide the members, that is a column too. */
function groupColumn(members: MemberLine[], titles: string[]) {
  const regionOf = ({ headings }: MemberLine) =>
    headings.find((heading) => REGION.test(heading)) ?? "";
  const word = members
    .map((line) => REGION.exec(regionOf(line))?.[0])
    .find(Boolean);
  const valueOf = (line: MemberLine) =>
    word ? regionOf(line).replace(/^\p{L}+[\s:.-]*/u, "") : (line.sheet ?? "");
  if (titles.some((title) => REGION.test(title))) return undefined;
  if (new Set(members.map(valueOf)).size < 2) return undefined;
  const title = (word ?? "sheet").toLowerCase();
  return { title: title.charAt(0).toUpperCase() + title.slice(1), valueOf };
}

function reasonToLeaveOut({
  title,
  values,
}: Column): LeftOutReason | undefined {
  if (isRowCountTitle(title)) return "rowCount";
  if (most(values, (value) => value.startsWith("/media/"))) return "pictures";
  if (isIdentityTitle(title) || areIdentityNumbers(values)) return "identity";
  return undefined;
}

/** Decides what every column holds, and which lines are members. */
export function readColumns(
  table: Table,
  options: ImportOptions,
  { fields, today, newFieldId }: ColumnContext,
) {
  const titles = table.columns.map(({ title }) => title);
  const ownExport = recogniseExport(titles);
  const targets = knownTargets(table, options);
  const { members, others } = sortLines(table.lines, targets);
  const group = groupColumn(members, titles);
  if (group) {
    for (const line of members)
      line.cells = [
        ...titles.map((_, at) => line.cells[at] ?? ""),
        group.valueOf(line),
      ];
    targets.push(options.columns?.[titles.length] ?? null);
    titles.push(group.title);
  }

  const columns = titles.map((title, at): Column => ({
    title: title || `${UNTITLED[options.language ?? "en"]} ${at + 1}`,
    values: members
      .map(({ cells }) => cells[at] ?? "")
      .filter((cell) => !isBlank(cell)),
    target: targets[at] ?? null,
  }));

  const unused = new Set(fields.filter((f) => !targets.includes(targetOf(f))));
  let room = MAX_FIELDS - fields.length;
  for (const [at, column] of columns.entries()) {
    const { title, target, values } = column;
    if (isRosterField(target)) continue;
    if (target && target !== "field") {
      column.field = fields.find((field) => targetOf(field) === target);
      if (!column.field || column.field.kind === "photo")
        throw new Problem("invalid", { field: "columns" });
      continue;
    }
    const words = plainWords(labelFrom(title)) || labelFrom(title);
    const own = [...unused].find(
      ({ label }) => (plainWords(label) || label) === words,
    );
    column.target = null;
    if (ownExport?.unread.includes(at) && !target) column.leftOut = "account";
    else if (own?.kind === "photo") column.leftOut = "pictures";
    else if (!target && !titles[at] && values.length === 0)
      column.leftOut = "empty";
    else if (!target && !own) column.leftOut = reasonToLeaveOut(column);
    if (column.leftOut || (options.columns && !target)) continue;

    if (own) unused.delete(own);
    else if (room-- <= 0) {
      column.leftOut = "noRoom";
      continue;
    }
    column.field = own ?? newField(newFieldId(), title, values, today);
    column.target = own ? targetOf(own) : "field";
  }
  return { columns, members, others, ownExport };
}

const SAMPLE_SIZE = 200;
/** Dates that are plainly no membership's end, whatever a mistyped year suggests. */
const PAST_EVENT = /lahir|birth|gabung|daftar|masuk|join|timestamp|mulai/;

/** With no end date found, the columns that could be it: they hold dates, some of them ahead. */
export function possibleEndDates(columns: Column[], today: string): Column[] {
  if (columns.some(({ target }) => target === "validUntil")) return [];
  return columns.filter(({ title, values, field, leftOut }) => {
    const words = plainWords(title);
    if (ABOUT_SOMETHING_ELSE.test(words) || PAST_EVENT.test(words))
      return false;
    if (!field && leftOut !== "noRoom") return false;
    // Five digits are a spreadsheet's date, but far more often a post code or an amount.
    const read = (value: string) =>
      /^\d{5}$/.test(value) ? undefined : readValidity(value);
    return (
      most(
        values.slice(0, SAMPLE_SIZE),
        (value) => read(value) !== undefined,
      ) && [...new Set(values)].some((value) => (read(value) ?? "") > today)
    );
  });
}
