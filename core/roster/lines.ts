import { hasKeyColumn, type ColumnTarget, type RosterField } from "./fields";
import { countFilled, requireRowLimit } from "./sheet";
import { toWord } from "./statusWords";
import type { TableLine } from "./table";
import { plainWords } from "./text";

export interface MemberLine extends TableLine {
  /** The headings that it stands under, such as "CHAPTER BOGOR", from the nearest to the sheet's own. */
  headings: string[];
}

export interface OtherLine {
  line: TableLine;
  kind: "titles" | "heading" | "total" | "note";
}

const TOTAL = /^((grand|sub) ?)?(total|jumlah|jml)\b/i;
export const REGION =
  /^(chapter|korwil|korda|wilayah|regional|region|cabang|rayon|distrik|zona|angkatan)\b/i;
const HEADING =
  /^(anggota|members?|pengurus|daftar|data|mantan|calon|keluar|non ?aktif|tidak aktif)\b/;
const NUMBER_LIKE = /^(?=.*\d)[^\s,:]+( [^\s,:]+){0,2}$/;
const PHONE_LIKE = /(\d[ .,()-]{0,2}){8}|E\+\d/;
const KEYS = ["memberNo", "name", "email", "phone"] as const;

const OUTLINE_MARK = /^([A-Z]|[IVX]+)[.)]?$/;
const LIST_TITLE = /^(daftar|data|list)\b/i;

/** A line's filled cells, without the "B." or "II" before a heading. */
const textsOf = ({ cells }: TableLine) =>
  cells
    .filter(Boolean)
    .filter((cell, at) => at > 0 || !OUTLINE_MARK.test(cell));

/** "KELUAR 2023" is a heading, and "Keluar: 3" a total. In the first column, either could pass for a number. */
function kindOfStatusLine(line: TableLine) {
  const [text, more] = textsOf(line);
  if (!text || more || !toWord(text).meaning) return undefined;
  return /^\D+\d{1,3}( orang)?$/i.test(text) ? "total" : "heading";
}

/** A region and another heading nest where one directly follows the other. Each lasts until the next of its kind. */
function headingsAfter(
  [inner, outer]: string[],
  text: string,
  followsHeading: boolean,
): string[] {
  const parent = outer ?? (followsHeading ? inner : undefined);
  return parent && REGION.test(parent) !== REGION.test(text)
    ? [text, parent]
    : [text];
}

/** Tells members from what else a sheet holds: headings, totals, signatures and repeated titles. */
export function sortLines(lines: TableLine[], targets: ColumnTarget[]) {
  const cellOf = ({ cells }: TableLine, field: RosterField) =>
    cells[targets.indexOf(field)] ?? "";

  const identifiable = hasKeyColumn(targets);

  const hasContact = (line: TableLine) =>
    cellOf(line, "email").includes("@") ||
    PHONE_LIKE.test(cellOf(line, "phone"));

  function hasNumber(line: TableLine) {
    const number = cellOf(line, "memberNo");
    return (
      NUMBER_LIKE.test(number) && !REGION.test(number) && !TOTAL.test(number)
    );
  }

  /** Undefined for a line that has words but nothing to identify a member by. */
  function kindOf(line: TableLine): OtherLine["kind"] | "member" | undefined {
    const name = cellOf(line, "name");
    const filled = countFilled(line.cells);
    if (line.place === "titles") return "titles";
    if (line.place === "aboveTitles")
      // Sorting a sheet can move its titles down among the members.
      return name && hasContact(line) && filled > 2 ? "member" : "heading";
    if (!identifiable || hasContact(line)) return "member";

    const first = line.cells.find(Boolean) ?? "";
    if (TOTAL.test(first) && !(hasNumber(line) && /^\D+$/.test(name)))
      return "total";
    const statusLine = kindOfStatusLine(line);
    if (statusLine) return statusLine;
    if (hasNumber(line)) return "member";
    if (
      REGION.test(first) &&
      (name || first) === first &&
      !cellOf(line, "plate")
    )
      return "heading";
    const isHeading = name
      ? HEADING.test(plainWords(name))
      : /\p{L}/u.test(first) && first !== cellOf(line, "plate");
    return filled === 1 && isHeading ? "heading" : undefined;
  }

  const kinds = lines.map(kindOf);
  const lastMember = new Map(
    lines.flatMap((line, at) =>
      kinds[at] === "member" ? [[line.sheet, line.number]] : [],
    ),
  );

  const members: MemberLine[] = [];
  const others: OtherLine[] = [];
  let headings: string[] = [];
  let sheetTitles: string[] = [];
  for (const [at, line] of lines.entries()) {
    if (line.sheet !== lines[at - 1]?.sheet) [headings, sheetTitles] = [[], []];
    const kind = kinds[at];
    const above = members.at(-1);
    const follows =
      above?.sheet === line.sheet && above.number === line.number - 1;
    const belowList = line.number > (lastMember.get(line.sheet) ?? Infinity);
    const isNamed = KEYS.some((key) => cellOf(line, key));

    if (kind === "member" || (!kind && isNamed && (follows || !belowList)))
      members.push({ ...line, headings: [...headings, ...sheetTitles] });
    else if (!kind && follows && cellOf(line, "plate")) {
      // A second vehicle of the member above.
      const cells = targets.map(
        (target, n) =>
          (KEYS.some((key) => key === target) ? above : line).cells[n] ?? "",
      );
      members.push({ ...line, cells, headings: above.headings });
    } else if (line.place === "aboveTitles") {
      const text = line.cells.find(Boolean) ?? "";
      // Other lines up there may be a legend or a count, such as "Keluar: 30".
      if (
        sheetTitles.length === 0 ||
        REGION.test(text) ||
        LIST_TITLE.test(text)
      )
        sheetTitles.unshift(text);
    } else if (kind === "heading" && !belowList) {
      headings = headingsAfter(
        headings,
        textsOf(line)[0] ?? "",
        kinds[at - 1] === "heading",
      );
      others.push({ line, kind });
    } else
      others.push({ line, kind: !kind || kind === "heading" ? "note" : kind });
  }
  requireRowLimit(members.length, 0);
  return { members, others };
}
