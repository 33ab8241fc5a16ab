import dayjs from "dayjs";
import indonesian from "dayjs/locale/id.js";
import type { Language } from "../problems";
import type { Announcement } from "./schemas";
import { clockInZone } from "./times";

// A post as plain text, the same in a chat, a mail and a notification.

const WORDS = {
  en: {
    time: "Time",
    place: "Place",
    unset: "to be announced",
    changed: "Changed",
    cancelled: "Cancelled",
    reinstated: "Back on",
  },
  id: {
    time: "Waktu",
    place: "Tempat",
    unset: "menyusul",
    changed: "Ada perubahan",
    cancelled: "Dibatalkan",
    reinstated: "Jadi diadakan",
  },
} satisfies Record<Language, object>;

export const dayInWords = (
  date: string,
  language: Language,
  pattern = "D MMMM YYYY",
): string =>
  dayjs(date)
    .locale(language === "id" ? indonesian : "en")
    .format(pattern);

type Timed = Pick<Announcement, "eventAt" | "endsAt" | "timeZone">;

/** "Sun, 2 Mar 2031, 07:00–12:00 WITA", in the community's zone. */
export function timeInWords(
  { eventAt, endsAt, timeZone }: Timed,
  language: Language,
): string {
  if (!eventAt) return WORDS[language].unset;
  const start = clockInZone(eventAt, timeZone);
  const whole = ({ date, time }: typeof start) =>
    `${dayInWords(date, language, "ddd, D MMM YYYY")}, ${time}`;
  if (!endsAt) return `${whole(start)} ${start.zone}`;
  const end = clockInZone(endsAt, timeZone);
  const until = end.date === start.date ? `–${end.time}` : ` – ${whole(end)}`;
  return `${whole(start)}${until} ${start.zone}`;
}

export type Described = Timed &
  Pick<Announcement, "title" | "place" | "cancelled" | "previous">;

/** An activity's time and place, each with what it was if it has changed. */
export function factsOf(post: Described, language: Language) {
  const words = WORDS[language];
  const { time, place } = post.previous ?? {};
  return [
    {
      kind: "time" as const,
      now: timeInWords(post, language),
      was: time && timeInWords({ ...post, ...time }, language),
    },
    {
      kind: "place" as const,
      now: post.place ?? words.unset,
      was: place === null ? words.unset : place,
    },
  ];
}

export const factLines = (post: Described, language: Language): string[] =>
  factsOf(post, language).map(
    ({ kind, was, now }) =>
      `${WORDS[language][kind]}: ${was && !post.cancelled ? `${was} → ` : ""}${now}`,
  );

/** What last happened to an activity that members must know of. */
export function newsKind({
  cancelled,
  previous,
}: Pick<Described, "cancelled" | "previous">) {
  if (cancelled) return "cancelled";
  if (!previous) return undefined;
  return previous.cancelled ? "reinstated" : "changed";
}

/** The title, after "Changed:" or "Cancelled:" where that is so. */
export function headline(post: Described, language: Language): string {
  const kind = newsKind(post);
  return kind ? `${WORDS[language][kind]}: ${post.title}` : post.title;
}

/** The whole post for a group chat, which shows the first line in bold. */
export const chatText = (
  post: Announcement,
  link: string,
  language: Language,
): string =>
  [
    `*${headline(post, language)}*`,
    post.kind === "activity" && factLines(post, language).join("\n"),
    post.body,
    link,
  ]
    .filter(Boolean)
    .join("\n\n");
