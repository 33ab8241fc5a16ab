import type { FieldValues } from "@/core/communities/clubFields";
import type { TextDetailKey } from "@/core/communities/details";
import { numberKey } from "@/core/communities/numbers";
import { platesIn } from "@/core/communities/plates";
import type { Role, StoredStatus } from "@/core/communities/status";
import type { Row, RowValues } from "./rows";
import { compareNames, plainWords } from "./text";

/** What an import may set. */
export interface Details extends Record<TextDetailKey, string | null> {
  memberNo: string | null;
  name: string;
  validUntil: string | null;
  status: StoredStatus;
  answers: FieldValues;
}

export interface Entry extends Details {
  id: string;
  userId: string | null;
  role: Role;
  updatedAt: string;
  /** The address in the roster, where an account with another address has claimed the entry. */
  importedEmail: string | null;
  /** What the roster had for a claimed entry. The member may have given newer values since. */
  listed?: Pick<Details, TextDetailKey | "answers">;
  /** A founder's number, until someone sets it. */
  automaticNumber: boolean;
  /** A founder's date, or one that an import took from a status, until someone sets it. */
  automaticDate: boolean;
  /** They left, or were suspended, removed or banned, in the app and not by an import. */
  endedInApp: boolean;
}

export interface Match {
  entry: Entry;
  /** False where the row may be about someone else, so that all its changes need a tick. */
  sure: boolean;
  /** Another row that is about this entry. */
  takenBy?: Row;
}

/** `shared` if any contact is the entry's, `other` if the row has only different ones. */
function compareContacts({ email, phone, plate }: RowValues, entry: Entry) {
  const held = platesIn(entry.plate);
  const results = [
    email && entry.email && [entry.email, entry.importedEmail].includes(email),
    phone && entry.phone && [entry.phone, entry.listed?.phone].includes(phone),
    plate && entry.plate && platesIn(plate).some((p) => held.includes(p)),
  ];
  if (results.includes(true)) return "shared";
  return results.includes(false) ? "other" : "unknown";
}

/** Whether a row is about the person who has its number. */
function matchHolder(values: RowValues, entry: Entry): Match | undefined {
  const names = compareNames(values.name, entry.name);
  if (names === "same") return { entry, sure: true };
  if (entry.automaticNumber) return undefined;
  const contacts = compareContacts(values, entry);
  if (contacts === "shared") return { entry, sure: names === "alike" };
  return names === "alike" && contacts === "unknown"
    ? { entry, sure: false }
    : undefined;
}

/** Enough for a family. A filler number in every row must not make matching quadratic. */
const MAX_SHARERS = 20;

/** Built at its first use: where every row has a known number, most are never asked. */
export function indexBy<Item>(
  items: Item[],
  keysOf: (item: Item) => (string | null | undefined)[],
) {
  function build() {
    const built = new Map<string, Item[]>();
    for (const item of items)
      for (const key of new Set(keysOf(item))) {
        if (!key) continue;
        const sharers = built.get(key) ?? [];
        if (sharers.length < MAX_SHARERS) built.set(key, [...sharers, item]);
      }
    return built;
  }
  let index: ReturnType<typeof build> | undefined;
  return (key: string | null | undefined): Item[] =>
    (key && (index ??= build()).get(key)) || [];
}

export const keyOfNumber = ({ memberNo }: { memberNo?: string | null }) =>
  memberNo ? numberKey(memberNo) : undefined;

/**
 * Finds each row's entry: by number, then by name with an address or a phone number. Families share
 * both, so neither decides alone for an unclaimed entry. Rows that are left out are new people.
 */
export function matchRows(rows: Row[], entries: Entry[]): Map<Row, Match> {
  const contactsOf = (each: Entry) => [
    each.email,
    each.importedEmail,
    each.phone,
    each.listed?.phone,
  ];
  const named = (name = "", contact?: string | null) =>
    contact && `${contact} ${plainWords(name)}`;
  const byNumber = indexBy(entries, (each) => [keyOfNumber(each)]);
  const byContact = indexBy(entries, contactsOf);
  const byPerson = indexBy(entries, (each) =>
    contactsOf(each).map((contact) => named(each.name, contact)),
  );
  const byOwner = indexBy(entries, (each) =>
    platesIn(each.plate).map((plate) => named(each.name, plate)),
  );
  const rowsByEmail = indexBy(rows, ({ values }) => [values.email]);

  const matches = new Map<Row, Match>();
  const taken = new Map<Entry, Row>();
  function pass(find: (values: RowValues) => Match | undefined) {
    for (const row of rows) {
      const match = matches.has(row) ? undefined : find(row.values);
      if (!match) continue;
      matches.set(row, match);
      if (!match.takenBy) taken.set(match.entry, row);
    }
  }
  const free = (...lists: Entry[][]) =>
    [...new Set(lists.flat())].filter((entry) => !taken.has(entry));
  const isFounder = (entry: Entry) =>
    entry.automaticNumber || (entry.automaticDate && entry.role === "admin");

  pass((values) => {
    const holders = byNumber(keyOfNumber(values));
    const exact = holders.filter(
      ({ memberNo }) => memberNo === values.memberNo,
    );
    return free(exact, holders)
      .map((holder) => matchHolder(values, holder))
      .find(Boolean);
  });
  pass(({ name, email, phone, memberNo }) => {
    const same = [email, phone].flatMap((contact) =>
      byContact(contact).length > 0 ? byPerson(named(name, contact)) : [],
    );
    // One person can have two entries, but only under two numbers.
    const entry = free(same)[0] ?? (memberNo ? undefined : same[0]);
    return entry && { entry, sure: true, takenBy: taken.get(entry) };
  });
  // An account's name was typed by its owner, so it may be a nickname.
  for (const anyName of [false, true])
    pass(({ name, email }) => {
      const entry = free(byContact(email)).find(({ userId }) => userId);
      if (!entry) return undefined;
      if (compareNames(name, entry.name) !== "other")
        return { entry, sure: true };
      return anyName && rowsByEmail(email).length === 1
        ? { entry, sure: isFounder(entry) }
        : undefined;
    });
  pass(({ name, email, phone, memberNo }) => {
    const [entry, another] = free(byContact(email), byContact(phone)).filter(
      (each) =>
        compareNames(name, each.name) !== "other" &&
        // "Agus" and "Agus Setiawan" with two numbers are father and son.
        !(name && memberNo && each.memberNo && !each.userId),
    );
    return entry && !another
      ? { entry, sure: !name || isFounder(entry) }
      : undefined;
  });

  // In a sheet without numbers, someone who has a new phone still has their vehicle.
  pass(({ name, plate = null, memberNo }) => {
    if (memberNo) return undefined;
    const [entry] = free(
      ...platesIn(plate).map((each) => byOwner(named(name, each))),
    );
    return entry && { entry, sure: true };
  });

  // A sheet often has no address for the founder, who has given no phone number yet.
  for (const entry of free(entries.filter((each) => each.automaticNumber))) {
    const [row, another] = rows.filter(
      (each) =>
        !matches.has(each) &&
        each.values.name &&
        compareNames(each.values.name, entry.name) === "same" &&
        compareContacts(each.values, entry) !== "other",
    );
    if (row && !another) matches.set(row, { entry, sure: true });
  }
  return matches;
}
