import { labelOf, ROSTER_FIELDS, type RosterField } from "./fields";
import { plainWords } from "./text";

const NUMBER = "(no|nomor|nomer|nmr|num|number|nr|id|kode)";
const MEMBER = "(anggota|keanggotaan|member|membership)";
const DATE = "(tgl|tanggal|masa|date)";
const VEHICLE = "(motor|mobil|kendaraan|unit|vehicle|bike|car)";
const MAKE = "(merk|merek|make|tipe|type|model|varian)";

/**
 * Titles as their words, joined by spaces. Where two columns could hold a field, or one column two
 * fields, the earlier pattern wins. A pattern marked `several` takes every column that it fits.
 */
const TITLES: [RosterField, string, "several"?][] = [
  ["status", `^status ${MEMBER}$|^${MEMBER} status$`],
  ["validUntil", `^(?=.*(berlaku|valid|\\bexp))(?=.*\\b(kta|${MEMBER})\\b)`],
  ["validUntil", "berlaku|^valid ?(until|thru|through|till|to|s d|sampai)"],
  ["validUntil", "\\bexp(\\b|ir)|\\bk[ae]daluw?arsa|^validity$"],
  ["validUntil", "masa aktif|aktif (sampai|hingga|s d)|berakhir|^end date$"],
  ["validUntil", `^(${DATE} )?(habis|akhir|selesai|jatuh tempo)( kta)?$`],
  ["validUntil", `^(sampai( dengan| ${DATE})?|hingga|s d|until)$`],
  ["validUntil", `^(masa|periode|akhir) ${MEMBER}( sampai| akhir| s d)?$`],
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
  [
    "plate",
    `\\b(${NUMBER} ?pol(isi)?|p(e)?lat(e|no|nomor)?|tnkb|nrkb)\\d?\\b|^${NUMBER} ?kendaraan$|^licen[cs]e ?plate$`,
    "several",
  ],
  ["name", `^(nama ?lengkap|full ?name)$`],
  ["name", `^(nama|name|${MEMBER} ?name)$`],
  ["name", `^nama ?(lengkap|asli|sesuai|${MEMBER})|^(full|your) name\\b`],
  [
    "name",
    "^(nama (depan|tengah|belakang)|(first|given|middle|last|family|sur) ?name)$",
    "several",
  ],
  ["name", "^(anggota|member|nama pemilik)$"],
  [
    "vehicle",
    `^(${VEHICLE} )?${MAKE}( (dan )?${MAKE})?( ${VEHICLE})?$|^(jenis )?${VEHICLE}$`,
    "several",
  ],
  [
    "status",
    "^(status|status (ke)?aktif(an)?|keaktifan|aktif( tidak| (tidak |non ?)aktif| pasif| keluar)?)$",
  ],
  // Our own names and labels, so that a new member detail needs no pattern.
  ...ROSTER_FIELDS.map((field): [RosterField, string] => [
    field,
    `^(${[field, labelOf(field, "en"), labelOf(field, "id")].map(plainWords).join("|")})$`,
  ]),
];
const PATTERNS = TITLES.map(([field, source, several]) => ({
  field,
  several,
  pattern: new RegExp(source),
}));

/** Columns about someone or something else: "Telp darurat", "SIM berlaku s/d", "Grup WA". */
export const ABOUT_SOMETHING_ELSE =
  /\b(darurat|emergency|keluarga|pasangan|istri|suami|ortu|sponsor|perekrut|sim|stnk|pajak|pkb|bpjs|asuransi|grup|group|lama)\b|(berlaku|exp) (ktp|plat)|(ktp|plat) (berlaku|exp)/;
const START = /\b(mulai|sejak|dari|awal|from|since|start)\b/;
const END = /\b(sampai|hingga|s d|until)\b/;
const ABOUT_THE_CARD = /berlaku|\bexp|cetak|jadi|terima|kirim|terbit/;

/** A plain "Masa Berlaku" right after such a column is that document's. */
const DOCUMENT = /^((no|nomor|jenis) )?(sim|stnk)( [abc])?$/;

const MAX_TITLE_LENGTH = 80;

/** What a form's question adds to help the person who fills it in. */
const HINTS = [
  /\((contoh|cth|misal|format|e\.?g)\b[^)]*\)/i,
  /\((untuk|utk)\b[^)]*\bgro?up\b[^)]*\)/i,
  /(?<=^nama\b.*)sesuai sim/i,
  /(?<=(pol|plat|motor|mobil|kendaraan)\w* \(?)sesuai stnk/i,
  /\byang berlaku/i,
];

function wordsToMatch(question: string): string {
  const title = HINTS.reduce((rest, hint) => rest.replace(hint, ""), question);
  // An address is data: "hp@gmail.com" is no title.
  if (title.length > MAX_TITLE_LENGTH || title.includes("@")) return "";
  const words = plainWords(title);
  const isStart = START.test(words) && !END.test(words);
  return isStart || ABOUT_SOMETHING_ELSE.test(words) ? "" : words;
}

/**
 * What each column holds, where its title says so. Under two rows of titles, `subtitles` has the
 * lower row, which counts where the two together mean nothing.
 */
export function guessColumns(
  titles: string[],
  subtitles: string[] = [],
): (RosterField | null)[] {
  const readings = titles.map((title, at) => {
    const words = wordsToMatch(title);
    const isDocumentDate =
      /^(masa )?(berlaku|exp)/.test(words) &&
      !/kta|anggota/.test(words) &&
      DOCUMENT.test(plainWords(titles[at - 1] ?? ""));
    if (isDocumentDate) return [];
    return words ? [words, wordsToMatch(subtitles[at] ?? "")] : [];
  });
  const columns = titles.map((): RosterField | null => null);
  for (const level of [0, 1])
    for (const { field, pattern, several } of PATTERNS) {
      if (columns.includes(field)) continue;
      for (const [at, { [level]: words }] of readings.entries()) {
        if (!words || columns[at] !== null || !pattern.test(words)) continue;
        if (field === "memberNo" && ABOUT_THE_CARD.test(words)) continue;
        columns[at] = field;
        if (!several) break;
      }
    }
  return columns;
}

/** Orders the columns that make up one value: the given name before the family name, the make before the model. */
export const placeInValue = (title: string): number =>
  Number(/belakang|last|family|surname/i.test(title)) -
  Number(/depan|first|given|mere?k|make/i.test(title));

const IDENTITY =
  /\b(nik|n i k|e?ktp|kk|npwp|paspor|passport|kependudukan|identitas|national id|kartu keluarga)\b|^(no|nomor) sim\b/;

export const isIdentityTitle = (title: string): boolean => {
  const words = plainWords(title);
  return IDENTITY.test(words) && !/\b(alamat|nama|sesuai|kota)\b/.test(words);
};

/** A bare "No" usually just counts the rows. */
export const isRowCountTitle = (title: string): boolean =>
  title === "#" ||
  /^(no|nomor|nomer|nr|number)( urut)?$/.test(plainWords(title));
