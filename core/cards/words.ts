import type { Language } from "../problems";
import type { Verdict } from "./schemas";

export type VerdictTone = "good" | "doubt" | "bad";

type Wording = { tone: VerdictTone } & Record<
  Language,
  { title: string; hint: string }
>;

/** The scanner and the check page say the same thing. */
export const VERDICTS: Record<Verdict["kind"], Wording> = {
  valid: {
    tone: "good",
    en: { title: "Valid", hint: "Confirmed by the server just now." },
    id: { title: "Berlaku", hint: "Baru saja dipastikan oleh server." },
  },
  validAsOf: {
    tone: "good",
    en: {
      title: "Valid as of",
      hint: "Checked offline. A later revocation would not show.",
    },
    id: {
      title: "Berlaku per",
      hint: "Diperiksa offline. Pencabutan sesudahnya belum terlihat.",
    },
  },
  expired: {
    tone: "bad",
    en: { title: "Expired", hint: "This membership needs to be renewed." },
    id: { title: "Kedaluwarsa", hint: "Keanggotaan ini perlu diperpanjang." },
  },
  revoked: {
    tone: "bad",
    en: {
      title: "Revoked",
      hint: "This card was withdrawn or replaced. Do not accept it.",
    },
    id: {
      title: "Dicabut",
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
      hint: "Minta kartu langsung dari aplikasi, bukan tangkapan layar. Jika sudah, periksa jam di kedua ponsel.",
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
      title: "Perlu sinkronisasi",
      hint: "Ponsel ini belum punya kunci untuk kartu ini. Sambungkan ke internet sekali, lalu pindai lagi.",
    },
  },
};
