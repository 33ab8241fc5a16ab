import type { Language } from "../problems";

const en = {
  tax: (days: number) =>
    `The annual tax (PKB) is due ${days ? `in ${days} days` : "today"}.`,
  stnk: (days: number) =>
    `The STNK expires ${days ? `in ${days} days` : "today"}.`,
  dueIn: (days: number) =>
    `due ${days > 1 ? `in ${days} days` : days ? "tomorrow" : "today"}.`,
  near: "due soon.",
  passed: "overdue.",
  likelyNear: "probably due soon. Check the odometer.",
  likelyDue: "probably due by now. Check the odometer.",
};

const inDays = (days: number) =>
  days > 1 ? `${days} hari lagi` : days ? "besok" : "hari ini";

const id: typeof en = {
  tax: (days) => `Pajak tahunan (PKB) jatuh tempo ${inDays(days)}.`,
  stnk: (days) => `Masa berlaku STNK habis ${inDays(days)}.`,
  dueIn: (days) => `jadwalnya ${inDays(days)}.`,
  near: "sebentar lagi waktunya.",
  passed: "sudah lewat waktunya.",
  likelyNear: "mungkin sebentar lagi. Cek odometer.",
  likelyDue: "mungkin sudah waktunya. Cek odometer.",
};

export type NoticeWords = typeof en;

/** Shared by the phone's notifications and the server's mail. */
export const NOTICE_WORDS: Record<Language, NoticeWords> = { en, id };
