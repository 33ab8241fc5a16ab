import { z } from "zod";
import { calendarDate, id, text } from "@/core/fields";
import { MAX_ROSTER_COLUMNS, ROSTER_FIELDS } from "./fields";

/** What a status word can mean. `lifetime` is active with no end; `skip` is no member at all. */
export const MEANINGS = [
  "active",
  "lifetime",
  "expired",
  "suspended",
  "left",
  "removed",
  "banned",
  "skip",
] as const;
export type Meaning = (typeof MEANINGS)[number];

export const EMPTY_DATES = ["term", "expired", "lifetime"] as const;

const UNREAD = "-";
/** No sheet's name may have one. */
export const BETWEEN_SHEETS = "/";
export const NO_END_DATE = "none";

export const writeColumns = (targets: (string | null)[]): string =>
  targets.map((each) => each ?? UNREAD).join(",");

export const writeStatuses = (meanings: Record<string, Meaning>): string =>
  Object.entries(meanings)
    .map((pair) => pair.join(":"))
    .join(",");

/** The rows whose changes are ticked: all except `ids`, or only `ids`. */
export interface Ticks {
  all: boolean;
  ids: string[];
}

export const isTicked = ({ all, ids }: Ticks, rowId: string): boolean =>
  all !== ids.includes(rowId);

export const writeTicks = ({ all, ids }: Ticks): string =>
  (all ? ["all", ...ids.map((each) => `-${each}`)] : ids).join(",");

const flag = z.enum(["true", "false"]).optional();
const list = z.string().transform((items) => items.split(","));

const target = z
  .enum([...ROSTER_FIELDS, "field"])
  .or(z.templateLiteral(["field:", z.string()]));

export const language = z.enum(["en", "id"]).optional();

export const importQuery = z.object({
  dryRun: flag,
  /** Import the good rows although there are bad ones. */
  skipBad: flag,
  /** What each column holds, in place of the guess: `-,memberNo,name,field`. */
  columns: list
    .transform((all) =>
      all.map((each) => (each === UNREAD ? "" : each) || null),
    )
    .pipe(z.array(z.string().pipe(target).nullable()).max(MAX_ROSTER_COLUMNS))
    .optional(),
  /** One sheet or several: `Bogor/Depok`. */
  sheet: text(4000)
    .transform((names) => names.split(BETWEEN_SHEETS))
    .optional(),
  /** What status words mean: `kehormatan:lifetime,calon:skip`. */
  statuses: list
    .transform((pairs) => pairs.map((pair) => pair.split(":")))
    .pipe(
      z.array(
        z.array(z.string()).pipe(z.tuple([z.string(), z.enum(MEANINGS)])),
      ),
    )
    .optional(),
  /** The last day of new members whose end date is empty. */
  emptyDates: z.union([z.enum(EMPTY_DATES), calendarDate]).optional(),
  /** The title of the column that holds the end date, or `none`. */
  endDate: text(200).optional(),
  /** The rows that may shorten, rename or end a membership: `4,7`, `all` or `all,-7`. */
  confirm: list
    .transform((ids): Ticks => {
      const all = ids.includes("all");
      const except = ids.filter((each) => each.startsWith("-"));
      return { all, ids: all ? except.map((each) => each.slice(1)) : ids };
    })
    .optional(),
  /** A preview's `digest`. The import is refused if its changes would now be others. */
  digest: text(64).optional(),
  /** Of the labels of new fields whose columns have no title. */
  language,
  /** A retry with the same id goes on where the first try stopped, and counts both. */
  requestId: id.optional(),
});
export type ImportOptions = z.output<typeof importQuery>;
