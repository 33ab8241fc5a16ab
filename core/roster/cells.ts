import type { z } from "zod";
import {
  MAX_ANSWER,
  MAX_OPTION,
  MAX_OPTIONS,
  optionKey,
  type ClubField,
} from "@/core/communities/clubFields";
import { DETAIL_SCHEMAS } from "@/core/communities/detailSchemas";
import { MEMBER_DETAILS, type DetailKind } from "@/core/communities/details";
import { memberName } from "@/core/communities/membership";
import { memberNo } from "@/core/communities/numbers";
import { normalisePhone } from "@/core/communities/phone";
import { email, text } from "@/core/fields";
import type { ProblemCode, ProblemParams } from "@/core/problems";
import { problemFromIssue } from "@/core/problems/fromIssue";
import { monthFirstTest, readDate, readValidity } from "./dates";
import type { RosterField } from "./fields";
import { spellings } from "./newFields";
import { cached, excerpt, isBlank, oneLine, tidyText } from "./text";

/** Why a row is bad. It is plain data, since a file may have thousands. */
export interface Fault {
  code: ProblemCode;
  params: ProblemParams;
  field?: RosterField;
  /** The title of the cell's column. */
  column?: string;
}

/** Undefined where the cell says nothing. Null is a lifetime's end date. */
type Reading = string | null | undefined | Fault;
export type CellReader = (cell: string) => Reading;

const NOTHING = /^(n\/?a|null|none|(tidak|tdk|belum|blm) (ada|punya))$/i;
const SHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;

const fault = (code: ProblemCode, cell: string): Fault => ({
  code,
  params: { value: excerpt(cell) },
});

const checked =
  (schema: z.ZodType<string>) =>
  (cell: string): string | Fault => {
    const { data = "", error } = schema.safeParse(cell);
    const issue = error?.issues[0];
    if (!issue) return data;
    const { code, params } = problemFromIssue(issue);
    return { code, params };
  };

const checkNumber = checked(memberNo);
const checkName = checked(memberName);
const checkPlates = checked(DETAIL_SCHEMAS.plates);
const checkDetail = checked(DETAIL_SCHEMAS.text);
const checkAnswer = checked(text(MAX_ANSWER));
const checkOption = checked(text(MAX_OPTION));

/** Of two numbers in one cell, the first is the one to use. Words such as "(WA)" are dropped. */
function readPhone(cell: string): Reading {
  if (cell === "0") return undefined;
  const [first = ""] = cell
    .replace(/^(?:'|\p{L}[\p{L}.: /]+)/u, "")
    .split(/[/;&\n]|, | \(?\p{L}|\(\p{L}/u);
  const digits = first.replace(/[.,]0$/, "");
  const [beforeSecond = ""] = digits.split(/(?<=.{10})[ ,-]+(?=08|\+62)/);
  return (
    normalisePhone(
      (digits.length > 20 ? beforeSecond : digits).replaceAll(",", ""),
    ) ?? fault("rowBadPhone", cell)
  );
}

function readEmail(cell: string): Reading {
  const [first = ""] = cell
    .replace(/^mailto:/i, "")
    .split(/[\s,;/]+(?=[^\s,;/@]+@)/);
  return email.safeParse(first).data ?? fault("rowBadEmail", cell);
}

/** The space between two plates, as in "F 1101 AS F 2101 AS". */
const BEFORE_NEXT_PLATE = /(?<=\d ?[A-Z]{1,3}) (?=[A-Z]{1,2} ?\d)/gi;

/** A word such as "proses" says that there is no plate yet. */
const readPlates: CellReader = (cell) =>
  /\d/.test(cell)
    ? checkPlates(
        cell.replace(/\([^()]*\)/g, ",").replace(BEFORE_NEXT_PLATE, ","),
      )
    : undefined;

const DETAIL_READERS: Record<DetailKind, CellReader> = {
  photo: () => undefined,
  email: readEmail,
  phone: readPhone,
  plates: readPlates,
  text: (cell) => checkDetail(oneLine(cell)),
};

function dateReader(
  values: string[],
  read: (cell: string) => string | null | undefined,
): CellReader {
  const isMonthFirst = monthFirstTest(values);
  return cached((cell) => {
    if (isMonthFirst(cell)) return fault("rowMonthFirst", cell);
    const date = read(cell);
    return date === undefined ? fault("rowBadDate", cell) : date;
  });
}

/** Answers with the club's spelling of a choice, or else the file's most frequent one. */
function choiceReader({ options = [] }: ClubField, values: string[]) {
  const known = new Map(options.map((o) => [optionKey(tidyText(o)), o]));
  for (const [key, value] of spellings(values))
    if (!known.has(key) && known.size < MAX_OPTIONS)
      known.set(key, oneLine(value));
  return cached((cell) => {
    const option = known.get(optionKey(cell));
    return option ? checkOption(option) : fault("rowTooManyChoices", cell);
  });
}

/** What a spreadsheet did to a cell, if its value is lost. */
function damage(cell: string): Fault | undefined {
  if (cell.length > MAX_ANSWER)
    return { code: "tooLong", params: { max: MAX_ANSWER } };
  if (SHEET_ERROR.test(cell)) return fault("rowSheetError", cell);
  if (SHORTENED.test(cell)) return fault("rowDigitsLost", cell);
  return cell.includes("\uFFFD") ? fault("rowLettersLost", cell) : undefined;
}

export function rosterFieldReader(
  field: Exclude<RosterField, "status">,
  values: string[],
): CellReader {
  const read: CellReader =
    field === "validUntil"
      ? dateReader(values, readValidity)
      : field === "memberNo"
        ? (cell) => checkNumber(cell.replace(/^'(?=\d)|(?<=^\d+)\.0$/, ""))
        : field === "name"
          ? (cell) => checkName(oneLine(cell))
          : DETAIL_READERS[MEMBER_DETAILS[field].kind];
  return (cell) =>
    isBlank(cell) || NOTHING.test(cell)
      ? undefined
      : (damage(cell) ?? read(cell));
}

export function clubFieldReader(
  field: ClubField,
  values: string[],
  today: string,
): CellReader {
  const read =
    field.kind === "date"
      ? dateReader(values, (cell) => readDate(cell, today))
      : field.kind === "choice"
        ? choiceReader(field, values)
        : checkAnswer;
  // A failed look-up in a side column is no reason to keep a member out.
  return (cell) =>
    isBlank(cell) || cell === "#N/A" ? undefined : (damage(cell) ?? read(cell));
}
