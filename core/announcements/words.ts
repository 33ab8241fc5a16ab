import dayjs from "dayjs";
import indonesian from "dayjs/locale/id.js";
import type { Language } from "../problems";
import type { Announcement } from "./schemas";
import { clockInZone } from "./times";

// A post as plain text, the same in a chat, a mail and a notification.

const WORDS = {
  en: {
    time: "Time",
    start: "Starts",
    end: "Ends",
    place: "Place",
    unset: "to be announced",
    changed: "Changed",
    cancelled: "Cancelled",
    reinstated: "Back on",
  },
  id: {
    time: "Waktu",
    start: "Mulai",
    end: "Selesai",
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

const spansDays = ({ eventAt, endsAt, timeZone }: Timed): boolean =>
  !!eventAt &&
  !!endsAt &&
  clockInZone(eventAt, timeZone).date !== clockInZone(endsAt, timeZone).date;

/** "Sun, 2 Mar 2031, 07:00–12:00 WITA", in the community's zone. */
function timeInWords(
  { eventAt, endsAt, timeZone }: Timed,
  language: Language,
): string {
  if (!eventAt) return WORDS[language].unset;
  const { date, time, zone } = clockInZone(eventAt, timeZone);
  const until = endsAt ? `–${clockInZone(endsAt, timeZone).time}` : "";
  return `${dayInWords(date, language, "ddd, D MMM YYYY")}, ${time}${until} ${zone}`;
}

type Described = Timed &
  Pick<Announcement, "title" | "place" | "cancelled" | "previous">;

/** An activity's time and place, each with what it was if it has changed. */
export function factsOf(post: Described, language: Language) {
  const { time, place = post.place } = post.previous ?? {};
  const before = { ...post, ...time, place };
  const describe = {
    time: (of: Described) => timeInWords(of, language),
    start: (of: Described) => timeInWords({ ...of, endsAt: null }, language),
    end: (of: Described) =>
      timeInWords({ ...of, eventAt: of.endsAt, endsAt: null }, language),
    place: (of: Described) => of.place ?? WORDS[language].unset,
  };
  const kinds: (keyof typeof describe)[] =
    spansDays(post) || spansDays(before)
      ? ["start", "end", "place"]
      : ["time", "place"];
  return kinds.map((kind) => {
    const [was, now] = [describe[kind](before), describe[kind](post)];
    return { kind, now, was: was === now ? undefined : was };
  });
}

export const factLines = (post: Described, language: Language): string[] =>
  factsOf(post, language).map(
    ({ kind, was, now }) =>
      `${WORDS[language][kind]}: ${was && !post.cancelled ? `${was} → ` : ""}${now}`,
  );

/** What last happened to an activity that members must know of. */
function newsKind({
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
