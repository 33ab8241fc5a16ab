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

export const compact = (text: string | null) =>
  fold(text ?? "").replaceAll(" ", "");

/** Nearly everyone's address ends alike, and "mail" should find Ismail alone. */
export const withoutDomains = (text: string) => text.replace(/@\S*/g, "");

const SEARCH_WORDS: Record<DetailKind, (value: string) => string[]> = {
  photo: () => [],
  email: (address) => [compact(withoutDomains(address))],
  phone: (phone) => [phone, phone.replace(/^\+62/, "0")].map(compact),
  plates: (plates) => platesIn(plates).map(compact),
  text: (text) => [fold(text)],
};

/** An index holds the column, and PostgreSQL refuses entries of over 2,700 bytes. */
export const MAX_SEARCH_BYTES = 2000;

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
