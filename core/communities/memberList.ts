import { z } from "zod";
import { text } from "../fields";
import { fieldId, MAX_ANSWER } from "./clubFields";
import { TEXT_DETAIL_KEYS } from "./details";
import { STATUSES } from "./status";

export const MAX_SEARCH = 100;

/** Besides the statuses: views of the member list that an admin works from. */
export const MEMBER_VIEWS = [
  /** Applications and requests to renew, oldest first. */
  "waiting",
  /** Active, expired and suspended. */
  "current",
  "expiring",
  "admins",
  "unclaimed",
  /** Left, removed, rejected and withdrawn. */
  "former",
] as const;
const statusFilter = z.enum([...STATUSES, ...MEMBER_VIEWS]);
export type StatusFilter = z.infer<typeof statusFilter>;

export const memberFilterSchema = z
  .object({
    status: statusFilter,
    q: text(MAX_SEARCH),
    /** Those whose field has `value`. With no value, those who have left it empty. */
    field: fieldId,
    value: text(MAX_ANSWER),
  })
  .partial();
export type MemberFilter = z.infer<typeof memberFilterSchema>;

export const SORT_COLUMNS = [
  "name",
  "memberNo",
  "status",
  "validUntil",
  "joined",
  ...TEXT_DETAIL_KEYS,
] as const;
export type SortColumn = (typeof SORT_COLUMNS)[number];

export const memberOrderSchema = z
  .object({
    sort: z.enum(SORT_COLUMNS),
    /** One of the club's fields, in place of `sort`. */
    sortField: fieldId,
    order: z.enum(["asc", "desc"]),
  })
  .partial();
export type MemberOrder = z.infer<typeof memberOrderSchema>;

export const MAX_PASTED = 50_000;
export const MAX_PASTED_NUMBERS = 5000;

const LIST_MARKER = /^(\d+[.)]|[-*•])\s+(?=.*\d)/;

/** The items of a pasted list, a column of a spreadsheet or a numbered chat message, each once. */
export const itemsOfList = (pasted: string): string[] => [
  ...new Set(
    pasted
      .replace(/\p{Cf}/gu, "")
      .split(/[\n\r,;]/)
      .map((item) => item.trim().replace(/\s+/g, " ").replace(LIST_MARKER, ""))
      .filter((item) => item !== ""),
  ),
];

/**
 * The numbers in an item that is not itself one: `7 8 9`, or `0012 Agus`. `0012 Agus 50` has none,
 * since either could be meant, and neither has `1. Agus`.
 */
export function numbersWithin(item: string): string[] {
  if (/^\d+[.)]/.test(item)) return [];
  const words = item.split(" ");
  const numbers = words.filter((word) => /\d/.test(word));
  // A word before the number may be another chapter's prefix.
  const leads = numbers.length === 1 && numbers[0] === words[0];
  return leads || numbers.length === words.length ? numbers : [];
}
