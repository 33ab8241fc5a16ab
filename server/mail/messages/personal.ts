import { dayInWords } from "@/core/announcements/words";
import { readDueNotices } from "../../sync/due";
import type { LetterWriter } from "./letter";

const REMINDER_OF = { en: "Reminder of", id: "Pengingat tanggal" };

export const garageLetter: LetterWriter = async ({ db }, row, language) => {
  const { date } = JSON.parse(row.data) as { date: string };
  // It is gone if the tax was paid or the service done since it was queued.
  const notice = (await readDueNotices(db, row.userId, date, language)).find(
    ({ id }) => id === row.topic,
  );
  if (!notice) return undefined;
  const [title = "", ...more] = notice.body.split("\n");
  return {
    about: notice.title,
    title,
    // "In 7 days" counts from this day, whenever the mail is read.
    paragraphs: [
      more.join("\n"),
      `${REMINDER_OF[language]} ${dayInWords(notice.date, language)}.`,
    ],
    path: notice.path,
  };
};

const ADDRESS_CHANGED = {
  en: (email: string) => ({
    title: "The e-mail address of your Garasi account was changed",
    paragraphs: [
      `Your account now signs in with ${email}, and no longer with this address.`,
      "If you did not do this, tell your club's admin at once. They can move your membership to a new account.",
    ],
  }),
  id: (email: string) => ({
    title: "Alamat email akun Garasi Anda sudah diganti",
    paragraphs: [
      `Akun Anda sekarang memakai ${email}. Alamat ini tidak bisa lagi dipakai untuk masuk ke akun itu.`,
      "Kalau bukan Anda yang menggantinya, segera hubungi admin komunitas. Admin bisa memindahkan keanggotaan Anda ke akun baru.",
    ],
  }),
};

export const addressLetter: LetterWriter = async (_, row, language) =>
  ADDRESS_CHANGED[language](
    (JSON.parse(row.data) as { newEmail: string }).newEmail,
  );
