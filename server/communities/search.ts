import { fold } from "@/core/communities/search";
import type { MembershipRow } from "./tables";

/** Short, since a page's cursor carries it. */
export const sortNameOf = (name: string): string =>
  [...fold(name)].slice(0, 60).join("").trim();

const compact = (text: string | null) => fold(text ?? "").replaceAll(" ", "");

/** To be written whenever one of these four changes. */
export function searchColumns({
  name,
  memberNo,
  plate,
  phone,
}: Pick<MembershipRow, "name" | "memberNo" | "plate" | "phone">) {
  const folded = fold(name);
  const localPhone = phone?.startsWith("+62") ? `0${phone.slice(3)}` : null;
  const others = [memberNo, plate, phone, localPhone].map(compact);
  return {
    sortName: sortNameOf(name),
    search: [folded, ...others].join(" ").trim(),
  };
}

const MAX_WORDS = 6;

/** LIKE patterns that must all match. A phone number is one word however it is spaced. */
export function searchPatterns(query: string): string[] {
  const words = /\p{L}/u.test(query) ? fold(query) : compact(query);
  // Punctuation alone finds nobody, rather than everybody.
  if (!words) return ["-"];
  return words
    .split(" ")
    .slice(0, MAX_WORDS)
    .map((word) => `%${word}%`);
}
