import type { Language } from "../problems";
import type { Verdict } from "./schemas";

export type VerdictTone = "good" | "doubt" | "bad";

type Wording = { tone: VerdictTone } & Record<
  Language,
  { title: string; hint: string }
>;

/** The scanner and the check page say the same thing. */
const VERDICTS: Record<Verdict["kind"], Wording> = {
  valid: {
    tone: "good",
    en: { title: "Valid", hint: "Confirmed by the server just now." },
    id: { title: "Kartu berlaku", hint: "Baru saja dicek ke server." },
  },
  validAsOf: {
    tone: "good",
    en: {
      title: "Valid as of",
      hint: "Checked offline. A later revocation would not show.",
    },
    id: {
      title: "Kartu berlaku",
      hint: "Dicek offline. Perubahan setelah waktu itu belum terlihat.",
    },
  },
  expired: {
    tone: "bad",
    en: { title: "Expired", hint: "This membership needs to be renewed." },
    id: {
      title: "Masa berlaku habis",
      hint: "Keanggotaan ini perlu diperpanjang.",
    },
  },
  revoked: {
    tone: "bad",
    en: {
      title: "Revoked",
      hint: "This card was withdrawn or replaced. Do not accept it.",
    },
    id: {
      title: "Kartu dicabut",
      hint: "Kartu ini sudah ditarik atau diganti. Jangan diterima.",
    },
  },
  stale: {
    tone: "doubt",
    en: {
      title: "Old code or wrong clock",
      hint: "Ask for the live card in the app, not a screenshot. If it is live, check the time on both phones.",
    },
    id: {
      title: "Kode lama atau jam salah",
      hint: "Minta kartu langsung dari aplikasi, bukan screenshot. Kalau sudah, cek jam di kedua HP.",
    },
  },
  otherCommunity: {
    tone: "doubt",
    en: {
      title: "Another community's card",
      hint: "Ask for their card of this community.",
    },
    id: {
      title: "Kartu komunitas lain",
      hint: "Minta kartu mereka untuk komunitas ini.",
    },
  },
  notACard: {
    tone: "bad",
    en: {
      title: "Not a card",
      hint: "This code is not a Garasi membership card.",
    },
    id: {
      title: "Bukan kartu anggota",
      hint: "Kode ini bukan kartu anggota Garasi.",
    },
  },
  mustSync: {
    tone: "doubt",
    en: {
      title: "Must sync to check",
      hint: "This phone lacks the key for this card. Connect to the internet once, then scan again.",
    },
    id: {
      title: "Perlu online dulu",
      hint: "HP ini belum bisa mengecek kartu ini. Sambungkan ke internet sebentar, lalu scan lagi.",
    },
  },
};

const PRINTED_OFFLINE: Wording = {
  tone: "doubt",
  en: {
    title: "Must connect to check",
    hint: "This is a printed card. Connect this phone to the internet, or use an admin's phone.",
  },
  id: {
    title: "Perlu online dulu",
    hint: "Ini kartu cetak. Sambungkan HP ini ke internet, atau pakai HP admin.",
  },
};

export const wordingOf = ({ kind, printed }: Verdict): Wording =>
  printed && kind === "mustSync" ? PRINTED_OFFLINE : VERDICTS[kind];

export const isValid = ({ kind }: Verdict): boolean =>
  VERDICTS[kind].tone === "good";

/** Goes with every verdict that names the holder of a printed card. */
export const PRINTED_NOTE: Record<Language, string> = {
  en: "Printed card: compare the photo",
  id: "Kartu cetak: cocokkan fotonya",
};

/** The captions that the check page and a printed card share. */
export const CAPTIONS = {
  memberNo: { en: "Member no.", id: "No. anggota" },
  title: { en: "Membership card", id: "Kartu tanda anggota" },
  scanToCheck: {
    en: "Scan to check validity",
    id: "Scan untuk cek masa berlaku",
  },
} satisfies Record<string, Record<Language, string>>;
