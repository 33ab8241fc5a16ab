import { Problem } from "@/core/problems";
import type { Column } from "./columns";
import { MAX_STATUS_WORDS } from "./fields";
import type { MemberLine } from "./lines";
import { REMARKS } from "./newFields";
import type { ImportOptions, Meaning } from "./options";
import type { StatusWord } from "./reportSchema";
import {
  isFormer,
  remark,
  statusKey,
  suggestsAbsence,
  toWord,
  unclear,
  type Word,
} from "./statusWords";
import { cached, isBlank, plainWords } from "./text";
import { ABOUT_SOMETHING_ELSE } from "./titles";

/** In "Budi bin Alm. Hasan" it is the father who has died. */
const LATE = /(?<!\bbin(ti)? \(?)\b(almh?|almarhum(ah)?)\b/i;
const BEFORE_NOTE = /[([,/]| - /;

/** "Alm. Budi", "Budi (non aktif)" or "Budi - KELUAR". */
function remarkInName(name: string): Word | undefined {
  const late = LATE.exec(name.replace("†", " Alm "))?.[0];
  if (late) return toWord(late);
  const note = name
    .split(BEFORE_NOTE)
    .slice(1)
    .find((part) => suggestsAbsence(plainWords(part)));
  return note ? toWord(note.replace(/[)\]].*/, "").trim()) : undefined;
}

const NO = /^(tidak|tdk|belum|no|false|0)$/i;

/** How a cell outside the status column can say that someone is gone. */
function remarkReader({ title, target }: Column) {
  const words = plainWords(title);
  if (target === "name") return remarkInName;
  if (REMARKS.test(words) || words === "status") return cached(remark);
  // "Tgl Keluar" says that they left, but "Tgl Dikeluarkan" may be about their card.
  if (suggestsAbsence(words))
    return cached((cell) => (NO.test(cell) ? undefined : unclear(title)));
  // An insurance that is "tidak aktif" says nothing of the member.
  const counts = ABOUT_SOMETHING_ELSE.test(words) ? isFormer : Boolean;
  return (cell: string) =>
    suggestsAbsence(cell.toLowerCase()) && counts(toWord(cell).meaning)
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

  function remarkIn({ cells, headings, sheet }: MemberLine, stated: boolean) {
    const place = [...headings, sheet ?? ""].map(readHeading).find(Boolean);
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
