import escape from "escape-html";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import type { Verdict } from "@/core/cards/schemas";
import { VERDICTS, type VerdictTone } from "@/core/cards/words";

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
<p><b>Garasi</b><small>${both("Membership card check", "Pemeriksaan kartu anggota")}</small></p>
<button id="language">${both("Indonesia", "English")}</button>
</header>
<main aria-live="polite">
<article id="checking" class="verdict" hidden><h1>${both("Checking…", "Memeriksa…")}</h1></article>
<article id="failed" class="verdict" hidden>
<h1>${both("Could not check", "Gagal memeriksa")}</h1>
<p>${both("The server did not answer. Check your connection.", "Server tidak menjawab. Periksa koneksi Anda.")}</p>
<button id="retry">${both("Try again", "Coba lagi")}</button>
</article>
<div id="result" hidden></div>
<noscript>Turn on JavaScript to check this card. Aktifkan JavaScript untuk memeriksa kartu ini.</noscript>
</main>
</html>`;

const MARKS: Record<VerdictTone, string> = {
  good: "M8 12.5l3 3 5-6",
  doubt: "M12 7.5v5M12 16.5v.01",
  bad: "M9 9l6 6M15 9l-6 6",
};

const longDate = (date: string, locale: string) =>
  new Date(date).toLocaleDateString(locale, {
    dateStyle: "medium",
    timeZone: "UTC",
  });

function memberMarkup(verdict: Verdict): string {
  if (!("member" in verdict)) return "";
  const { name, memberNo, validUntil, communityName, photo } = verdict.member;
  const until = validUntil
    ? both(longDate(validUntil, "en-GB"), longDate(validUntil, "id"))
    : both("Lifetime", "Seumur hidup");
  const validity = `<div><dt>${both("Valid until", "Berlaku sampai")}</dt><dd>${until}</dd></div>`;
  return `<div class="member">
${photo ? `<img src="${photo}" alt="${escape(name)}">` : ""}
<h2>${escape(name)}</h2>
<p>${escape(communityName ?? "")}</p>
<dl>
<div><dt>${both("Member no.", "No. anggota")}</dt><dd>${escape(memberNo)}</dd></div>
${verdict.kind === "revoked" ? "" : validity}
</dl>
</div>`;
}

export function verdictMarkup(verdict: Verdict, now: number): string {
  const { tone, en, id } = VERDICTS[verdict.kind];
  const time = `<time datetime="${new Date(now).toISOString()}"></time>`;
  return `<article>
<div class="verdict ${tone}">
<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${MARKS[tone]}"/></svg>
<h1>${both(en.title, id.title)}</h1>
<p>${both(en.hint, id.hint)}</p>
</div>
${memberMarkup(verdict)}
</article>
<footer><small>${both(`Checked ${time}`, `Diperiksa ${time}`)}</small></footer>`;
}
