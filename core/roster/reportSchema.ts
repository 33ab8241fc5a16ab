import { z } from "zod";
import { FIELD_KINDS } from "@/core/communities/clubFields";
import { mapDetails, TEXT_DETAIL_KEYS } from "@/core/communities/details";
import { STATUSES } from "@/core/communities/status";
import { ROSTER_FIELDS } from "./fields";
import { MEANINGS } from "./options";

export const OUTCOMES = ["updated", "added", "ignored", "bad"] as const;
export type Outcome = (typeof OUTCOMES)[number];

const ignoreReason = z.enum([
  "unchanged",
  "notConfirmed",
  "formerMember",
  "admin",
  "noMember",
  "repeated",
  "merged",
  "titles",
  "heading",
  "total",
  "note",
]);
export type IgnoreReason = z.infer<typeof ignoreReason>;

const leftOutReason = z.enum([
  "rowCount",
  "identity",
  "pictures",
  "account",
  "empty",
  "noRoom",
]);
export type LeftOutReason = z.infer<typeof leftOutReason>;

const field = z.enum(ROSTER_FIELDS);
const value = z.string().nullable();

const problem = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

const change = z.object({
  field: field.or(z.literal("answers")),
  /** Of the club's field. */
  label: z.string().optional(),
  from: value,
  to: value,
  /** It applies only if `confirm` names its row. */
  needsTick: z.boolean(),
});
export type ReportChange = z.infer<typeof change>;

const reportRow = z.object({
  /** What `confirm` calls it. */
  id: z.string(),
  /** As the spreadsheet counts. */
  row: z.number(),
  /** Where several are read. */
  sheet: value.optional(),
  outcome: z.enum(OUTCOMES),
  memberNo: value.optional(),
  name: value.optional(),
  ...mapDetails(TEXT_DETAIL_KEYS, () => value.optional()),
  /** This and `status` are left out while they await an answer. */
  validUntil: value.optional(),
  status: z.enum(STATUSES).optional(),
  changes: z.array(change).optional(),
  reason: ignoreReason.optional(),
  /** What was not imported: a line that is no member, or values that a merge had no room for. */
  text: z.string().optional(),
  faults: z
    .array(
      problem.extend({
        field: field.optional(),
        column: z.string().optional(),
      }),
    )
    .optional(),
});
export type ReportRow = z.infer<typeof reportRow>;

export const needsTick = ({
  changes,
}: {
  changes?: { needsTick: boolean }[];
}) => !!changes?.some((each) => each.needsTick);

const statusWord = z.object({
  /** As the file first has it. Empty for the rows that state none. */
  word: z.string(),
  /** What `statuses` calls it. */
  key: z.string(),
  count: z.number(),
  /** False for a word whose meaning the admin must give. */
  known: z.boolean(),
  meaning: z.enum(MEANINGS).nullable(),
});
export type StatusWord = z.infer<typeof statusWord>;

/** Of the added, the unchanged and the updated that need no tick. All other rows are always listed. */
export const MAX_LISTED_ROWS = 1000;

export const reportSchema = z.object({
  /** False for a preview. */
  imported: z.boolean(),
  /** A workbook's sheets. */
  sheets: z.array(z.string()),
  /** Those that were read, as the option `sheet` names them. */
  sheet: z.string().nullable(),
  /** Sheets that were not read, but look like lists of members too. */
  otherRosters: z.array(z.string()),
  columns: z.array(
    z.object({
      title: z.string(),
      example: z.string(),
      /** As the option `columns` names it. */
      field: z.string().nullable(),
      /** Of the club's field. */
      kind: z.enum(FIELD_KINDS).optional(),
      leftOut: leftOutReason.optional(),
      /** No end date was found, and this column could be it. */
      maybeEndDate: z.boolean().optional(),
    }),
  ),
  statuses: z.array(statusWord),
  /** How many new members have an empty end date in a club with a term, and when a term would end. */
  emptyDates: z.object({ count: z.number(), termUntil: z.string() }).nullable(),
  /** What must be answered first. Importing is refused with the first of them. */
  questions: z.array(problem),
  /** Founders who are not in the file, which gives their automatic number to someone else. */
  displaced: z.array(z.object({ name: z.string(), from: value, to: value })),
  counts: z.record(z.enum(OUTCOMES), z.number()),
  rows: z.array(reportRow),
  nextMemberNo: z.string(),
  /** Stands for the bad rows and the changes that need a tick. */
  digest: z.string(),
});
export type Report = z.infer<typeof reportSchema>;
