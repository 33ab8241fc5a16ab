import type { Meaning } from "./options";
import { excerpt, oneLine, plainWords } from "./text";

const WORDS: Record<Meaning, string> = {
  active:
    "aktif|aktiv|active|masih aktif|anggota|member|pengurus|resmi|tetap|reguler|biasa|baru",
  lifetime: "seumur hidup|life ?time|life",
  expired:
    "(non|tidak|tdk|in|not) ?(aktif|aktiv|active)|di ?non ?aktifkan|pasif|vakum|off|expired|lapsed|k[ae]daluw?arsa|(masa berlaku )?habis",
  suspended: "suspend(ed)?|ditangguhkan|(di)?skors(ing)?|dibekukan",
  left: "keluar|mundur|(meng)?undur(kan)? diri|berhenti|resign(ed)?|left|quit|out|mantan|eks|ex|former|meninggal( dunia)?|wafat|tutup usia|in memoriam|almh?|almarhum(ah)?|rip|deceased|died",
  removed:
    "di ?keluarkan|(di ?)?pecat|diberhentikan|dicoret|dicabut|do|drop out|kick(ed)?|removed|expelled",
  banned: "banned|black ?list|daftar hitam|(di)?blokir",
  skip: "pending|rejected|withdrawn|ditolak",
};
const PATTERNS = Object.entries(WORDS).map(
  ([meaning, words]) => [meaning as Meaning, RegExp(`^(${words})$`)] as const,
);

const FILLER =
  /\b(anggota|members?|sudah|sdh|telah|status|daftar|data|yang|per|sejak|tahun|thn|tgl)\b/g;
/** Words that suggest, wherever they stand, that someone is gone. */
const GONE =
  /\b(keluar|dikeluarkan|mundur|mengundurkan|resign(ed)?|berhenti|diberhentikan|meninggal|wafat|almh?|almarhum(ah)?|tutup usia|rip|deceased|died|undur diri|bukan (anggota|member)|(di)?pecat|di ?kick|dicabut|dicoret|expelled|black ?list|banned)\b/;
const INACTIVE =
  /\b(((di)?non|tidak|tdk|in)[ -]?(aktif|active)|pasif\b|vakum|(di)?skors|suspend|dibekukan|ditangguhkan)/;
/** Clubs differ on whether these are members. */
const DOUBTFUL = /^(alumni|calon|prospe(k|ct)|simpatisan)$/;

/** Takes lower-case text. */
export const suggestsAbsence = (text: string): boolean =>
  GONE.test(text) || INACTIVE.test(text);

/** When or why someone went: "keluar Maret 2023", "mundur krn pindah". */
const WHEN_OR_WHY =
  / (\d|(jan|feb|mar|apr|mei|jun|jul|agu|agt|sep|okt|nov|des|karena|karna|krn|pindah|jual|sakit|pada|bulan|tanggal)\p{L}*\b).*/u;

const withoutFiller = (key: string) =>
  plainWords(key.replace(FILLER, " ")) || key;

function meaningOf(key: string): Meaning | null {
  const bare = withoutFiller(key);
  return PATTERNS.find(([, pattern]) => pattern.test(bare))?.[0] ?? null;
}

/** Words that differ only in case, punctuation, or when and why someone went, are one. It holds no comma or colon. */
export function statusKey(text: string): string {
  const words = plainWords(excerpt(text)) || excerpt(text).replace(/[,:]/g, "");
  const short = words.replace(WHEN_OR_WHY, "");
  return isFormer(meaningOf(short)) ? short : words;
}

export const isFormer = (status: string | null | undefined): boolean =>
  status === "left" || status === "removed" || status === "banned";

export interface Word {
  word: string;
  key: string;
  /** Null where the admin must say. */
  meaning: Meaning | null;
}

export function toWord(text: string): Word {
  const key = statusKey(text);
  return { word: excerpt(oneLine(text)), key, meaning: meaningOf(key) };
}

export const unclear = (text: string): Word => ({
  ...toWord(text),
  meaning: null,
});

/** A remark, heading or sheet name, if it says or suggests that someone is no active member. */
export function remark(text: string): Word | undefined {
  const word = toWord(text);
  if (word.meaning)
    return ["active", "lifetime", "skip"].includes(word.meaning)
      ? undefined
      : word;
  return suggestsAbsence(word.key) || DOUBTFUL.test(withoutFiller(word.key))
    ? word
    : undefined;
}
