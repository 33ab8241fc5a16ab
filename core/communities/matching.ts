import { MATCH_REASONS, type Match, type MatchReason } from "./matches";
import type { Membership } from "./membership";
import { inClubFormat, numberKey, type NumberFormat } from "./numbers";
import { platesIn } from "./plates";
import { fold } from "./search";
import { isAdmitted } from "./status";

export const MAX_MATCHES = 3;

export type Applicant = Pick<
  Membership,
  "id" | "name" | "email" | "phone" | "plate" | "statedMemberNo"
>;
export type Entry = Pick<
  Membership,
  | "id"
  | "userId"
  | "status"
  | "name"
  | "memberNo"
  | "validUntil"
  | "email"
  | "phone"
  | "plate"
>;

/** Whether an admin may give this entry to a person. */
export const isAvailable = ({
  userId,
  status,
}: Pick<Entry, "userId" | "status">): boolean =>
  userId === null && ["active", "expired", "left", "removed"].includes(status);

const isBarred = ({ status }: Entry) =>
  ["suspended", "removed", "banned"].includes(status);

/** The last run of digits, without its zeros: people leave out a number's prefix. */
export const serialDigits = (
  number: string | null | undefined,
): string | undefined => /0*(\d+)\D*$/.exec(number ?? "")?.[1];

/** The numbers that someone who states this one may mean. */
export const spellingsOf = (format: NumberFormat, stated: string): string[] => [
  stated,
  inClubFormat(format, stated),
  serialDigits(stated) ?? stated,
];

/** What is compared, worked out once for each person. */
function keysOf({ name, email, phone, plate }: Applicant | Entry) {
  const folded = fold(name);
  return {
    name: folded,
    words: folded.split(" "),
    email,
    phone,
    plates: platesIn(plate),
  };
}

const applicantKeys = (applicant: Applicant, format: NumberFormat) => {
  const stated = applicant.statedMemberNo ?? "";
  return {
    ...keysOf(applicant),
    id: applicant.id,
    numbers: stated ? spellingsOf(format, stated).map(numberKey) : [],
    bareDigits: /^\d+$/.test(stated) ? serialDigits(stated) : undefined,
  };
};

const entryKeys = (entry: Entry) => ({
  ...keysOf(entry),
  entry,
  number: numberKey(entry.memberNo ?? ""),
  digits: serialDigits(entry.memberNo),
});

type ApplicantKeys = ReturnType<typeof applicantKeys>;
type EntryKeys = ReturnType<typeof entryKeys>;

type Terms = (string | null | undefined)[];

// Two people who match by more than their name share at least one of these.
const applicantTerms = (keys: ApplicantKeys): Terms => [
  keys.email,
  keys.phone,
  keys.bareDigits,
  ...keys.numbers,
  ...keys.plates,
];
const entryTerms = (keys: EntryKeys): Terms => [
  keys.name,
  keys.email,
  keys.phone,
  keys.digits,
  keys.number,
  ...keys.plates,
];

/** Answers with a function that finds the items which have any of some terms. */
function indexBy<Item>(items: Item[], termsOf: (item: Item) => Terms) {
  const index = new Map<Terms[number], Item[]>();
  for (const item of items)
    for (const term of termsOf(item).filter(Boolean)) {
      const having = index.get(term);
      if (having) having.push(item);
      else index.set(term, [item]);
    }
  return (terms: Terms) => [
    ...new Set(terms.flatMap((term) => index.get(term) ?? [])),
  ];
}

const within = (words: string[], others: string[]) =>
  words.every((word) => word !== "" && others.includes(word));

/** Only the address and the phone number are not on show at a meet. */
const WEIGHTS: Record<MatchReason, number> = {
  email: 6,
  phone: 5,
  number: 4,
  plate: 3,
  name: 3,
};

function compare(applicant: ApplicantKeys, keys: EntryKeys) {
  const number =
    applicant.numbers.includes(keys.number) ||
    (!!applicant.bareDigits && applicant.bareDigits === keys.digits);
  const email = !!applicant.email && applicant.email === keys.email;
  const phone = !!applicant.phone && applicant.phone === keys.phone;
  const plate = applicant.plates.some((each) => keys.plates.includes(each));
  const wholeName = applicant.name !== "" && applicant.name === keys.name;
  const nameOnly = !number && !email && !phone && !plate;
  if (nameOnly && !wholeName) return undefined;

  const name =
    within(applicant.words, keys.words) || within(keys.words, applicant.words);
  const shared = { number, email, phone, plate, name };
  const reasons = MATCH_REASONS.filter((reason) => shared[reason]);
  const otherNumber = applicant.numbers.length > 0 && !number;
  const otherPhone = !!applicant.phone && !!keys.phone && !phone;
  // A family shares an address, a phone and a vehicle, so those alone prove nothing.
  const enough =
    email || phone
      ? number || name
      : otherPhone
        ? number && plate && name
        : (number && wholeName) || (plate && (number || wholeName));
  return {
    keys,
    reasons,
    number,
    nameOnly,
    twin: phone && wholeName,
    strong: enough && !otherNumber,
    score: reasons.reduce((sum, reason) => sum + WEIGHTS[reason], 0),
  };
}
type Comparison = NonNullable<ReturnType<typeof compare>>;

const toMatch = (
  { keys: { entry }, reasons }: Comparison,
  kind: Match["kind"],
): Match => ({
  membershipId: entry.id,
  name: entry.name,
  memberNo: entry.memberNo,
  status: entry.status,
  validUntil: entry.validUntil,
  phone: entry.phone,
  plate: entry.plate,
  available: isAvailable(entry),
  reasons,
  kind,
});

export interface Matched {
  matches: Match[];
  duplicateOf?: Match;
}

/** Matches applicants against these entries. `waiting` are all who might be after the same ones. */
export function matcher(
  format: NumberFormat,
  entries: Entry[],
  waiting: Applicant[],
): (applicant: Applicant) => Matched {
  const entriesWith = indexBy(entries.map(entryKeys), entryTerms);
  const rivalsWith = indexBy(
    waiting.map((each) => applicantKeys(each, format)),
    applicantTerms,
  );

  return (applicant) => {
    const own = applicantKeys(applicant, format);
    const found = entriesWith([own.name, ...applicantTerms(own)])
      .flatMap((keys) => (keys.entry.id !== own.id && compare(own, keys)) || [])
      .sort((a, b) => Number(b.strong) - Number(a.strong) || b.score - a.score);
    const listed = found.filter(({ keys: { entry }, nameOnly }) =>
      entry.userId === null ? true : isBarred(entry) && !nameOnly,
    );
    const [best, ...others] = listed;
    // "1" also fits a founder's 0001, which means nothing once it is known to be NR-0001.
    const numberExplained = best?.strong && best.number;
    const duplicate = found.find(
      (each) =>
        !listed.includes(each) &&
        (each.twin || each.strong || (each.number && !numberExplained)),
    );
    // Beside a strong match, a namesake is only noise.
    const shown = best?.strong
      ? listed.filter(({ nameOnly }) => !nameOnly)
      : listed;
    const unrivalled = !others.some(
      (other) =>
        other.strong || (isBarred(other.keys.entry) && !other.nameOnly),
    );

    function kindOf(match: Comparison): Match["kind"] {
      const { entry } = match.keys;
      if (isBarred(entry)) return "warning";
      const contested = rivalsWith(entryTerms(match.keys)).some((rival) => {
        const theirs = rival.id !== own.id && compare(rival, match.keys);
        return theirs && (theirs.strong || theirs.number);
      });
      if (contested) return "contested";
      const clear =
        match === best && match.strong && unrivalled && isAdmitted(entry);
      return clear ? "clear" : "doubtful";
    }

    return {
      matches: shown
        // A warning is never cut off.
        .filter(
          (each, index) =>
            index < MAX_MATCHES ||
            (isBarred(each.keys.entry) && !each.nameOnly),
        )
        .map((each) => toMatch(each, kindOf(each))),
      duplicateOf: duplicate && toMatch(duplicate, "doubtful"),
    };
  };
}

export const clearMatchOf = ({
  matches,
}: Partial<Matched>): Match | undefined =>
  matches?.find(({ kind }) => kind === "clear");

/** Whether approving without a look might put one person on the roster twice. */
export const isUnclear = (
  { statedMemberNo, memberNo }: Pick<Membership, "statedMemberNo" | "memberNo">,
  matched: Matched,
): boolean =>
  !clearMatchOf(matched) &&
  (matched.matches.length > 0 ||
    !!matched.duplicateOf ||
    // A stated number that matches nothing was probably mistyped.
    (!!statedMemberNo && !memberNo));
