import { Problem } from "@/core/problems";
import type { Column } from "./columns";
import { MAX_STATUS_WORDS } from "./fields";
import type { MemberLine } from "./lines";
import { REMARKS } from "./newFields";
import type { ImportOptions, Meaning } from "./options";
import type { StatusWord } from "./reportSchema";
import { cached, excerpt, isBlank, oneLine, plainWords } from "./text";

const WORDS: Record<Meaning, string> = {
  active:
    "aktif|aktiv|active|masih aktif|anggota|member|pengurus|resmi|tetap|reguler|biasa|baru",
  lifetime: "seumur hidup|life ?time|life",
  expired:
    "(non|tidak|tdk|in|not) ?(aktif|aktiv|active)|pasif|vakum|off|expired|lapsed|k[ae]daluw?arsa|(masa berlaku )?habis",
  suspended: "suspend(ed)?|ditangguhkan|(di)?skors(ing)?|dibekukan",
  left: "keluar|mundur|(meng)?undur(kan)? diri|berhenti|resign(ed)?|left|quit|out|mantan|eks|ex|former|meninggal( dunia)?|wafat|almh?|almarhum(ah)?|rip|deceased|died",
  removed:
    "di ?keluarkan|(di)?pecat|diberhentikan|dicoret|dicabut|do|drop out|kick(ed)?|removed|expelled",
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
  /\b(keluar|dikeluarkan|mundur|mengundurkan|resign(ed)?|berhenti|diberhentikan|meninggal|wafat|almh?|almarhum(ah)?|deceased|died|dipecat|dicoret|expelled|black ?list|banned)\b/;
const INACTIVE = /\b((non|tidak|tdk|in) ?(aktif|active)|vakum|(di)?skors)/;
const LATE = /^\(?(almh?|almarhum(ah)?)\b/i;

/** When or why someone went: "keluar Maret 2023", "mundur krn pindah". */
const WHEN_OR_WHY =
  / (\d|(jan|feb|mar|apr|mei|jun|jul|agu|agt|sep|okt|nov|des|karena|karna|krn|pindah|jual|sakit|pada|bulan|tanggal)\p{L}*\b).*/u;

function meaningOf(key: string): Meaning | null {
  const bare = plainWords(key.replace(FILLER, " ")) || key;
  return PATTERNS.find(([, pattern]) => pattern.test(bare))?.[0] ?? null;
}

/** Words that differ only in case, punctuation, or when and why someone went, are one. It holds no comma or colon. */
function statusKey(text: string): string {
  const words = plainWords(excerpt(text)) || excerpt(text).replace(/[,:]/g, "");
  const short = words.replace(WHEN_OR_WHY, "");
  return isFormer(meaningOf(short)) ? short : words;
}

export const isFormer = (status: string | null | undefined): boolean =>
  status === "left" || status === "removed" || status === "banned";

interface Word {
  word: string;
  key: string;
  /** Null where the admin must say. */
  meaning: Meaning | null;
}

function toWord(text: string): Word {
  const key = statusKey(text);
  return { word: excerpt(oneLine(text)), key, meaning: meaningOf(key) };
}

const unclear = (text: string): Word => ({ ...toWord(text), meaning: null });

/** A remark, heading or sheet name, if it says or suggests that someone is no active member. */
function remark(text: string): Word | undefined {
  const word = toWord(text);
  if (word.meaning)
    return ["active", "lifetime", "skip"].includes(word.meaning)
      ? undefined
      : word;
  return GONE.test(word.key) || INACTIVE.test(word.key) ? word : undefined;
}

/** How a cell outside the status column can say that someone is gone. */
function remarkReader({ title, target }: Column) {
  const words = plainWords(title);
  if (target === "name")
    return (cell: string) => {
      const note = LATE.exec(cell)?.[1] ?? /\(([^()]+)\)/.exec(cell)?.[1];
      return note && GONE.test(plainWords(note)) ? toWord(note) : undefined;
    };
  if (REMARKS.test(words) || words === "status") return cached(remark);
  // "Tgl Keluar" says that they left, but "Tgl Dikeluarkan" may be about their card.
  if (GONE.test(words)) return cached(() => unclear(title));
  return (cell: string) =>
    GONE.test(cell.toLowerCase()) && toWord(cell).meaning
      ? unclear(`${title}: ${cell}`)
      : undefined;
}

const NO_WORD: Word = { word: "", key: "", meaning: "active" };

/** Reads each row's status, and counts the words that it meets. */
export function statusReader(columns: Column[], options: ImportOptions) {
  const answers = new Map(
    options.statuses?.map(([word, meaning]) => [statusKey(word), meaning]),
  );
  const statusAt = columns.findIndex(({ target }) => target === "status");
  const readers = columns.map(remarkReader);
  const [readStatus, readHeading] = [cached(toWord), cached(remark)];
  const found = new Map<string, StatusWord>();

  function remarkIn({ cells, heading, sheet }: MemberLine, stated: boolean) {
    const place = readHeading(heading) ?? readHeading(sheet ?? "");
    for (const [at, cell] of cells.entries()) {
      const word = at !== statusAt && !isBlank(cell) && readers[at]?.(cell);
      if (word) return !word.meaning && isFormer(place?.meaning) ? place : word;
    }
    return stated && !place?.meaning ? undefined : place;
  }

  function wordIn(line: MemberLine, exported: boolean): Word {
    const cell = line.cells[statusAt] ?? "";
    const stated = isBlank(cell) ? undefined : readStatus(cell);
    if (stated && (exported || isFormer(stated.meaning))) return stated;
    const other = remarkIn(line, !!stated);
    if (!stated || !other) return stated ?? other ?? NO_WORD;
    // "Non-aktif" is often explained by "meninggal"; "Aktif" is contradicted by it.
    return stated.meaning === "expired" && other.meaning
      ? other
      : unclear(`${stated.word} + ${other.word}`);
  }

  return {
    /** Undefined where the row says nothing, and null where its word awaits an answer. */
    read(line: MemberLine, exported: boolean): Meaning | null | undefined {
      const { word, key, meaning } = wordIn(line, exported);
      const entry = found.get(key) ?? {
        word,
        key,
        count: 0,
        known: meaning !== null,
        meaning: answers.get(key) ?? meaning,
      };
      entry.count++;
      found.set(key, entry);
      return key || answers.has(key) ? entry.meaning : undefined;
    },
    /** The most frequent first. Empty if the file says nothing of statuses. */
    words(): StatusWord[] {
      if (found.size > MAX_STATUS_WORDS)
        throw new Problem("rosterTooManyStatuses", { max: MAX_STATUS_WORDS });
      const all = [...found.values()].sort((a, b) => b.count - a.count);
      return all.some(({ key }) => key) ? all : [];
    },
  };
}
