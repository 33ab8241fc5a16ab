import { numberKey } from "@/core/communities/numbers";
import type { StoredStatus } from "@/core/communities/status";
import type { Fault, Row, RowValues } from "./rows";
import { wordsOf } from "./text";

/** What an import may set. */
export interface Details {
  memberNo: string | null;
  name: string;
  email: string | null;
  phone: string | null;
  plate: string | null;
  validUntil: string | null;
}

export interface Entry extends Details {
  id: string;
  userId: string | null;
  status: StoredStatus;
  /** The address in the roster, where an account with another address has claimed the entry. */
  importedEmail: string | null;
}

export interface Roster {
  entries: Entry[];
  /** Every number ever given, by its key, to its entry's id. Null where that entry is gone. */
  numbers: Map<string, string | null>;
}

/** A number as a spreadsheet leaves it after taking it for a figure: 007 becomes 7. */
export const withoutZeros = (number: string): string =>
  numberKey(number).replace(/^0+(?=\d+$)/, "");

/** One name is the other, perhaps with a title or a family name added. */
function namesAlike(a: string | undefined, b: string | undefined) {
  if (a === undefined || b === undefined || a === b) return true;
  const [ofA, ofB] = [wordsOf(a), wordsOf(b)];
  return (
    ofA.every((word) => ofB.includes(word)) ||
    ofB.every((word) => ofA.includes(word))
  );
}

const differ = (given: string | undefined, held: string | null) =>
  given !== undefined && held !== null && given !== held;

const hasEmail = (entry: Entry, email: string | undefined) =>
  email === entry.email || email === entry.importedEmail;

/** Enough for a family. A filler number in every row must not make matching quadratic. */
const MAX_SHARERS = 20;

/** Built at its first use: where every row has a known number, most are never asked. */
function indexBy(
  entries: Entry[],
  keysOf: (entry: Entry) => (string | null)[],
) {
  function build() {
    const built = new Map<string | undefined, Entry[]>();
    for (const entry of entries)
      for (const key of new Set(keysOf(entry))) {
        if (!key) continue;
        const sharers = built.get(key) ?? [];
        if (sharers.length < MAX_SHARERS) built.set(key, [...sharers, entry]);
      }
    return built;
  }
  let index: ReturnType<typeof build> | undefined;
  return (key: string | undefined) => (index ??= build()).get(key) ?? [];
}

/** The same phone with the same name is the same person; with another name, a relative. */
export const phoneAndName = (
  person: Pick<RowValues, "name"> & { phone?: string | null },
) =>
  person.phone
    ? `${person.phone} ${wordsOf(person.name ?? "").join(" ")}`
    : undefined;

/**
 * Finds each row's entry: by number, then e-mail, then phone. Rows that are left out of the
 * answer are new people.
 */
export function matchRows(
  rows: Row[],
  roster: Roster,
): Map<Row, Entry | Fault> {
  // Applicants are no match: their phone numbers are unverified, and they can claim an entry.
  const entries = roster.entries.filter(
    ({ memberNo, status }) => memberNo !== null || status === "banned",
  );
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const byEmail = indexBy(entries, (each) => [each.email, each.importedEmail]);
  const byPhone = indexBy(entries, (each) => [each.phone]);
  const byPhoneAndName = indexBy(entries, (each) => [
    phoneAndName(each) ?? null,
  ]);
  const byFigure = indexBy(entries, ({ memberNo }) => [
    memberNo && withoutZeros(memberNo),
  ]);

  function checkHolder(values: RowValues, holder: Entry): Entry | Fault {
    const { memberNo = "", email, phone, plate, name } = values;
    if (hasEmail(holder, email)) return holder;
    const [addressee] = byEmail(email);
    const isHolder =
      namesAlike(name, holder.name) ||
      (!addressee && (phone === holder.phone || plate === holder.plate));
    if (!isHolder)
      return {
        code: "rowNumberTaken",
        params: { memberNo, name: holder.name },
        field: "memberNo",
      };
    // A claimed entry keeps its account's address, so the row's does no harm.
    return addressee && holder.userId === null
      ? {
          code: "rowEmailTaken",
          params: { email: email ?? "", name: addressee.name },
          field: "email",
        }
      : holder;
  }

  function byNumber(values: RowValues): Entry | Fault | undefined {
    const { memberNo, name } = values;
    if (memberNo === undefined) return undefined;
    const id = roster.numbers.get(numberKey(memberNo));
    if (id === undefined) {
      const alike = byFigure(withoutZeros(memberNo)).find((entry) =>
        namesAlike(name, entry.name),
      );
      return alike && checkHolder(values, alike);
    }
    const holder = id === null ? undefined : byId.get(id);
    return holder
      ? checkHolder(values, holder)
      : { code: "rowNumberRetired", params: { memberNo }, field: "memberNo" };
  }

  const matches = new Map<Row, Entry | Fault>();
  const taken = new Set<Entry | Fault>();
  const pass = (find: (values: RowValues) => Entry | Fault | undefined) => {
    for (const row of rows) {
      const found = matches.has(row) ? undefined : find(row.values);
      if (!found) continue;
      matches.set(row, found);
      taken.add(found);
    }
  };

  pass(byNumber);
  pass(({ email }) => byEmail(email)[0]);
  pass((values) => byPhoneAndName(phoneAndName(values))[0]);
  // Families share a phone, so the phone alone decides only where nothing speaks against it.
  pass(({ phone, name, memberNo, email }) =>
    byPhone(phone).find(
      (entry) =>
        namesAlike(name, entry.name) ||
        !(
          taken.has(entry) ||
          differ(memberNo, entry.memberNo) ||
          differ(email, entry.email)
        ),
    ),
  );
  return matches;
}
