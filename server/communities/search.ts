import { sql, type SqlBool } from "kysely";
import { numberKey } from "@/core/communities/numbers";
import { fold } from "@/core/communities/search";
import { compact, MAX_SEARCH_BYTES, withoutDomains } from "./searchColumns";

const MAX_WORDS = 6;

/** LIKE patterns that must all match, the longest first. A phone number is one word however it is spaced. */
function searchPatterns(typed: string): string[] {
  const query = withoutDomains(typed) || typed;
  const words = /\p{L}/u.test(query) ? fold(query) : compact(query);
  // Punctuation alone finds nobody, rather than everybody.
  if (!words) return ["-"];
  return words
    .split(" ")
    .slice(0, MAX_WORDS)
    .sort((a, b) => b.length - a.length)
    .map((word) => `%${word}%`);
}

/** Whether a column has every word of the query. */
export const matchesSearch = (query: string, column = "search") =>
  sql<SqlBool>`${sql.join(
    searchPatterns(query).map(
      (pattern) => sql`${sql.ref(column)} like ${pattern}`,
    ),
    sql` and `,
  )}`;

/** Whether the query is a member's very number or plate. "007" is also a part of many phone numbers. */
function matchesExactly(query: string) {
  const byNumber = sql<SqlBool>`"numberKey" = ${numberKey(query)}`;
  const plate = compact(query);
  if (!/^[a-z]{1,2}\d{1,5}[a-z]{0,3}$/.test(plate)) return byNumber;
  // The second pattern is tried at every space, so the quicker one goes first.
  return sql<SqlBool>`(${byNumber} or "search" like ${`%${plate} %`} and "search" like ${`% ${plate} %`})`;
}

/** Shorter than this, a word is in nearly every row, and ranking them all gains nothing. */
const RANKED_LENGTH = 3;

/** A sort key that puts the very number or plate first, then names, then other details and fields. */
export function searchRank(query: string, order: "asc" | "desc") {
  if (query.length < RANKED_LENGTH && !/\d/.test(query)) return undefined;
  const rank = (place: number) =>
    sql.lit(String(order === "asc" ? place : 2 - place));
  return sql<string>`case when ${matchesExactly(query)} then ${rank(0)} when ${matchesSearch(query, "sortName")} then ${rank(1)} else ${rank(2)} end`;
}

/** False only for members who have this value nowhere. One whose `search` may have been cut always passes. */
export const mayContain = (value: string) =>
  sql<SqlBool>`("search" like ${`%${fold(value)} %`} or octet_length("search") >= ${sql.lit(MAX_SEARCH_BYTES)})`;
