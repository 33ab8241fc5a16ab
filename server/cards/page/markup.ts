import escape from "escape-html";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import type { Verdict } from "@/core/cards/schemas";
import {
  CAPTIONS,
  PRINTED_NOTE,
  wordingOf,
  type VerdictTone,
} from "@/core/cards/words";
import type { Language } from "@/core/problems";
import { longDate } from "../longDate";

/** The page carries both languages and hides one, so that switching needs no fresh code. */
const both = (en: string, id: string) =>
  `<span lang="en">${en}</span><span lang="id">${id}</span>`;

export const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Garasi</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${CHECK_PAGE_PATH}.css">
<script defer src="${CHECK_PAGE_PATH}.js"></script>
<header>
<p><b>Garasi</b><small>${both("Membership card check", "Cek kartu anggota")}</small></p>
<button id="language">${both("Indonesia", "English")}</button>
</header>
<main aria-live="polite">
<article id="checking" class="verdict" hidden><h1>${both("Checking…", "Mengecek…")}</h1></article>
<article id="failed" class="verdict" hidden>
<h1>${both("Could not check", "Gagal mengecek")}</h1>
<p>${both("The server did not answer. Check your connection.", "Server tidak menjawab. Cek koneksi internet Anda.")}</p>
<button id="retry">${both("Try again", "Coba lagi")}</button>
</article>
<div id="result" hidden></div>
<noscript>Turn on JavaScript to check this card. Aktifkan JavaScript untuk mengecek kartu ini.</noscript>
</main>
</html>`;

const MARKS: Record<VerdictTone, string> = {
  good: "M8 12.5l3 3 5-6",
  doubt: "M12 7.5v5M12 16.5v.01",
  bad: "M9 9l6 6M15 9l-6 6",
};

const bothDates = (date: string) =>
  both(longDate(date, "en"), longDate(date, "id"));

const fact = ({ en, id }: Record<Language, string>, markup: string) =>
  `<div><dt>${both(escape(en), escape(id))}</dt><dd>${markup}</dd></div>`;

function memberMarkup({ kind, member, printed }: Verdict): string {
  if (!member) return "";
  const {
    name,
    memberNo,
    validUntil,
    communityName,
    photo,
    color,
    details = [],
  } = member;
  const validity = fact(
    { en: "Valid until", id: "Berlaku sampai" },
    validUntil ? bothDates(validUntil) : both("Lifetime", "Seumur hidup"),
  );
  const facts = [
    fact(CAPTIONS.memberNo, escape(memberNo)),
    kind === "revoked" ? "" : validity,
    ...details.map(({ label, value, isDate }) =>
      fact(label, isDate ? bothDates(value) : escape(value)),
    ),
  ];
  return `${printed && kind !== "revoked" ? `<p class="printed doubt">${both(PRINTED_NOTE.en, PRINTED_NOTE.id)}</p>` : ""}
<div class="member">
${photo ? `<img src="${photo}" alt="${escape(name)}">` : ""}
<h2>${escape(name)}</h2>
<p>${escape(communityName ?? "")}</p>
${color ? `<svg class="stripe" aria-hidden="true"><rect width="100%" height="100%" fill="${escape(color)}"/></svg>` : ""}
<dl>${facts.join("")}</dl>
</div>`;
}

export function verdictMarkup(verdict: Verdict, now: number): string {
  const { tone, en, id } = wordingOf(verdict);
  const time = `<time datetime="${new Date(now).toISOString()}"></time>`;
  return `<article>
<div class="verdict ${tone}">
<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${MARKS[tone]}"/></svg>
<h1>${both(en.title, id.title)}</h1>
<p>${both(en.hint, id.hint)}</p>
</div>
${memberMarkup(verdict)}
</article>
<footer><small>${both(`Checked ${time}`, `Dicek ${time}`)}</small></footer>`;
}
