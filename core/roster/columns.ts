import {
  MAX_ROSTER_COLUMNS,
  type ColumnMap,
  type Grid,
  type RosterField,
  type Sheet,
} from "./fields";
import { tidyCell, wordsOf } from "./text";

const NUMBER = "(no|nomor|nomer|nmr|num|number|nr|id|kode)";
const MEMBER = "(anggota|keanggotaan|member|membership)";

/**
 * Titles as their words, joined by spaces. Where two columns could hold a field, the earlier
 * pattern wins. A bare "No" is left out, since it usually just counts the rows.
 */
const TITLES: [RosterField, string][] = [
  [
    "memberNo",
    `^(${NUMBER} ?((induk|registrasi|kartu) )?${MEMBER}|${MEMBER} ?${NUMBER})\\b`,
  ],
  ["memberNo", `^(${NUMBER} ?)?(nra|nia|nka|nta|kta|n r a|n i a)\\b`],
  ["memberNo", `^${NUMBER} ?(reg|register|registrasi|induk|id|kartu)$`],
  ["memberNo", `^${NUMBER} ?(lambung|punggung)$|^(card ?${NUMBER}|id)$`],
  ["email", "\\b(e ?mail|surel|gmail)"],
  ["phone", `\\b${NUMBER}?(hp|wa|whats ?app|hand ?phone|ponsel|mobile)\\b`],
  ["phone", `\\b${NUMBER}?(tel|telp|tlp|telepon|telpon|telefon)\\b|phone`],
  ["phone", `^(${NUMBER} ?)?(kontak|contact)( ?${NUMBER})?$`],
  ["plate", "\\b(no ?pol(isi)?|polisi|p(e)?lat(e|no|nomor)?|tnkb|nrkb)\\b"],
  ["plate", `^${NUMBER} ?kendaraan$|^licen[cs]e ?plate$`],
  ["validUntil", "berlaku|^valid|\\bexp(\\b|ir)|\\bk[ae]daluw?arsa"],
  ["validUntil", "masa aktif|aktif (sampai|hingga|s d)|berakhir|^end date$"],
  ["name", `^(nama|name|nama ?lengkap|full ?name|${MEMBER} ?name)$`],
  ["name", `^nama ?(lengkap|asli|sesuai|${MEMBER})|^(full|your) name\\b`],
  ["name", "^(anggota|member|nama pemilik)$"],
];
const PATTERNS = TITLES.map(([field, source]) => ({
  field,
  pattern: new RegExp(source),
}));

/** Columns about someone or something else: "Telp darurat", "Masa berlaku SIM". */
const NOT_THE_MEMBERS =
  /\b(darurat|emergency|keluarga|pasangan|stnk|pajak|mulai|sejak|dari|from|since)\b|berlaku (sim|ktp)/;

const MAX_TITLE_LENGTH = 80;

export function guessColumns(titles: string[]): ColumnMap {
  const texts = titles.map((title) => {
    // An address is data: "hp@gmail.com" is no title.
    if (title.length > MAX_TITLE_LENGTH || title.includes("@")) return "";
    const text = wordsOf(title).join(" ");
    return NOT_THE_MEMBERS.test(text) ? "" : text;
  });
  const columns: ColumnMap = titles.map(() => null);
  for (const { field, pattern } of PATTERNS) {
    if (columns.includes(field)) continue;
    const index = texts.findIndex(
      (text, at) => columns[at] === null && pattern.test(text),
    );
    if (index >= 0) columns[index] = field;
  }
  return columns;
}

export interface Table {
  sheet: Sheet;
  /** The index of the row of titles, or -1 where the file has none that we know. */
  headerIndex: number;
  titles: string[];
  columns: ColumnMap;
  /** How many columns were recognised. */
  known: number;
}

export const HEADER_SEARCH_ROWS = 50;

const filled = (row: (string | null)[]) => row.filter(Boolean).length;

const holdsData = (row: string[]) =>
  row.some((cell) => /@|\d{3}|^\d+$/.test(cell));

/** A cell merged over two rows of titles keeps its text in the upper one. */
const titlesAt = (top: Grid, index: number) =>
  (top[index] ?? []).map((cell, at) => cell || (top[index - 1]?.[at] ?? ""));

function findTable(sheet: Sheet): Table {
  const top = sheet.grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => row.slice(0, MAX_ROSTER_COLUMNS).map(tidyCell));
  let best: Table = {
    sheet,
    headerIndex: -1,
    titles: [],
    columns: [],
    known: 0,
  };
  top.forEach((row, headerIndex) => {
    if (filled(guessColumns(row)) === 0) return;
    const titles = holdsData(row) ? row : titlesAt(top, headerIndex);
    const columns = guessColumns(titles);
    const known = filled(columns);
    // One known word among data, such as a status of "Anggota", makes no header.
    if (known > best.known && (known > 1 || !holdsData(row)))
      best = { sheet, headerIndex, titles, columns, known };
  });
  if (best.known > 0) return best;

  // Titles that we don't know are still titles, and the admin says what they hold.
  const widest = Math.max(...top.map(filled));
  const first = top.findIndex((row) => filled(row) > widest / 2);
  const titles = top[first];
  return titles && !holdsData(titles)
    ? { ...best, headerIndex: first, titles }
    : best;
}

/** The sheet, or the reading of a CSV file, whose titles look most like a roster's. */
export function bestTable([first, ...rest]: [Sheet, ...Sheet[]]): Table {
  return rest
    .map(findTable)
    .reduce(
      (best, table) => (table.known > best.known ? table : best),
      findTable(first),
    );
}
