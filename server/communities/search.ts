import { sql, type SqlBool } from "kysely";
import type { FieldValues } from "@/core/communities/clubFields";
import {
  DETAIL_KEYS,
  MEMBER_DETAILS,
  type DetailKey,
  type DetailKind,
} from "@/core/communities/details";
import { numberKey } from "@/core/communities/numbers";
import { platesIn } from "@/core/communities/plates";
import { fold } from "@/core/communities/search";
import type { MembershipRow } from "./tables";

/** Short, since a page's cursor carries it. */
export const sortNameOf = (name: string): string =>
  [...fold(name)].slice(0, 60).join("").trim();

const compact = (text: string | null) => fold(text ?? "").replaceAll(" ", "");

/** Nearly everyone's address ends alike, and "mail" should find Ismail alone. */
const withoutDomains = (text: string) => text.replace(/@\S*/g, "");

const SEARCH_WORDS: Record<DetailKind, (value: string) => string[]> = {
  photo: () => [],
  email: (address) => [compact(withoutDomains(address))],
  phone: (phone) => [phone, phone.replace(/^\+62/, "0")].map(compact),
  plates: (plates) => platesIn(plates).map(compact),
  text: (text) => [fold(text)],
};

/** An index holds the column, and PostgreSQL refuses entries of over 2,700 bytes. */
const MAX_SEARCH_BYTES = 2000;

const capped = (text: string) =>
  Buffer.byteLength(text) > MAX_SEARCH_BYTES
    ? Buffer.from(text).toString("utf8", 0, MAX_SEARCH_BYTES)
    : text;

type Searched = Pick<MembershipRow, "name" | "memberNo"> &
  Partial<Pick<MembershipRow, DetailKey | "answers">>;

/** The columns that follow from a member's name, number, details and answers. */
export function searchColumns(member: Searched) {
  const { name, memberNo, answers = "{}" } = member;
  const words = [
    fold(name),
    compact(memberNo),
    ...DETAIL_KEYS.flatMap((key) => {
      const value = member[key];
      return value ? SEARCH_WORDS[MEMBER_DETAILS[key].kind](value) : [];
    }),
    ...Object.values(JSON.parse(answers) as FieldValues)
      .filter((value) => !value.startsWith("/media/"))
      .map(fold),
  ];
  return {
    sortName: sortNameOf(name),
    search: capped(`${words.join(" ")} `),
    numberKey: memberNo ? numberKey(memberNo) : null,
  };
}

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
