import type { ClubField, FieldValues } from "@/core/communities/clubFields";
import type { Role, Status } from "@/core/communities/status";
import type { CsvCell } from "@/core/csv";
import type { Language } from "@/core/problems";
import {
  isRosterField,
  labelOf,
  ROSTER_FIELDS,
  type RosterField,
} from "./fields";

/** Programs read the first ten by position. */
const COLUMNS = [
  ...new Set([
    ...(["memberNo", "name", "email", "phone", "plate"] as const),
    ...(["validUntil", "vehicle", "status", "role", "claimed"] as const),
    ...ROSTER_FIELDS,
  ]),
];

const WORDS = {
  role: { en: "Role", id: "Peran" },
  claimed: { en: "Has an account", id: "Punya akun" },
  yes: { en: "Yes", id: "Ya" },
  no: { en: "No", id: "Belum" },
  member: { en: "Member", id: "Anggota" },
  admin: { en: "Admin", id: "Admin" },
  lifetime: { en: "Lifetime", id: "Seumur hidup" },
  active: { en: "Active", id: "Aktif" },
  expired: { en: "Expired", id: "Masa berlaku habis" },
  suspended: { en: "Suspended", id: "Ditangguhkan" },
  left: { en: "Left", id: "Keluar" },
  removed: { en: "Removed", id: "Dikeluarkan" },
  banned: { en: "Banned", id: "Diblokir" },
};

/** Without a language, titles and words are the names that the API uses. */
const word = (key: keyof typeof WORDS, language: Language | undefined) =>
  language ? WORDS[key][language] : key;

export const exportTitles = (fields: ClubField[], language?: Language) => [
  ...COLUMNS.map((column) =>
    isRosterField(column)
      ? language
        ? labelOf(column, language)
        : column
      : word(column, language),
  ),
  ...fields.map(({ label }) => label),
];

type Exported = Record<RosterField, string | null> & {
  status: Status;
  role: Role;
  userId: string | null;
  answers: FieldValues;
};

export function exportRow(
  member: Exported,
  fields: ClubField[],
  language?: Language,
): CsvCell[] {
  const { status } = member;
  const appliedAgain =
    status === "pending" || status === "rejected" || status === "withdrawn";
  const cells = {
    ...member,
    validUntil: member.validUntil ?? (language ? WORDS.lifetime[language] : ""),
    status: word(appliedAgain ? "left" : status, language),
    role: word(member.role, language),
    claimed: word(member.userId ? "yes" : "no", language),
  };
  return [
    ...COLUMNS.map((column) => cells[column]),
    ...fields.map(({ id }) => member.answers[id] ?? null),
  ];
}

const isWord = (text: string, key: keyof typeof WORDS) =>
  [key, ...Object.values(WORDS[key])].some(
    (each) => each.toLowerCase() === text.toLowerCase(),
  );

/** Recognises a file that we wrote by its two columns that an import does not read. */
export function recogniseExport(titles: string[]) {
  const role = titles.findIndex((title) => isWord(title, "role"));
  const claimed = titles.findIndex((title) => isWord(title, "claimed"));
  if (role < 0 || claimed < 0) return undefined;
  return {
    unread: [role, claimed],
    /** Where the club's fields start, unless columns were added or taken out before them. */
    firstField:
      claimed === COLUMNS.indexOf("claimed") ? COLUMNS.length : Infinity,
    /** False for a row that someone has added to the file. */
    wrote: ({ [claimed]: cell = "" }: string[]) =>
      isWord(cell, "yes") || isWord(cell, "no"),
  };
}
