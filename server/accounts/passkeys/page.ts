import type { FastifyInstance } from "fastify";
import { showPasskeyPage, type PasskeyAttempt } from "@/core/accounts/passkeys";
import { CHECK_PAGE_PATH } from "@/core/cards/routes";
import { Problem, type Language } from "@/core/problems";
import type { Context } from "../../context";
import { serve } from "../../http/serve";
import { findAttempt } from "./attempts";
import { SCRIPT } from "./script";

const SCRIPT_PATH = `${showPasskeyPage.path}.js`;

const WORDS = {
  en: {
    add: "Add a passkey",
    signIn: "Sign in with a passkey",
    hint: "Your phone will ask for your fingerprint, face or screen lock.",
    go: "Continue",
    failed: "That did not work. Try again, or close this page and use a code.",
    back: "Return to Garasi",
  },
  id: {
    add: "Tambah passkey",
    signIn: "Masuk dengan passkey",
    hint: "HP akan meminta sidik jari, wajah, atau kunci layar Anda.",
    go: "Lanjut",
    failed: "Belum berhasil. Coba lagi, atau tutup halaman ini dan pakai kode.",
    back: "Kembali ke Garasi",
  },
} satisfies Record<Language, Record<string, string>>;

function markup(
  attempt: PasskeyAttempt,
  redirect: string,
  language: Language,
): string {
  const words = WORDS[language];
  // The options carry the person's name, which must not be able to close the element.
  const data = JSON.stringify({ ...attempt, redirect }).replaceAll(
    "<",
    "\\u003c",
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Garasi</title>
<link rel="stylesheet" href="${CHECK_PAGE_PATH}.css">
<style>#go, #back { width: 100%; margin: 1.25rem 0 .5rem; padding: .75rem; border: 0; border-radius: 12px; font-weight: 600 } #back:not([hidden]) { display: block; text-decoration: none }</style>
<header><b>Garasi</b></header>
<main><article><div class="member">
<h1>${words[attempt.kind]}</h1>
<p>${words.hint}</p>
<button id="go" class="good">${words.go}</button>
<a id="back" class="good" hidden>${words.back}</a>
<p id="failed" role="alert" hidden>${words.failed}</p>
</div></article></main>
<script id="attempt" type="application/json">${data}</script>
<script src="${SCRIPT_PATH}"></script>
</html>`;
}

/** A phone's app has no origin of its own, so it borrows the server's for the one step that needs one. */
export function passkeyPageRoutes(
  app: FastifyInstance,
  context: Context,
): void {
  serve(app, showPasskeyPage, async ({ query, reply }) => {
    const attempt = await findAttempt(
      context,
      query.challenge,
      query.code_challenge,
    );
    if (!attempt) throw new Problem("passkeyRefused");
    await reply
      .type("text/html; charset=utf-8")
      .header("cache-control", "no-store")
      .send(
        markup(
          attempt,
          `${query.redirect_uri}?state=${query.state}`,
          query.language,
        ),
      );
  });

  app.get(
    SCRIPT_PATH,
    { config: { public: true }, schema: { hide: true } },
    (_, reply) => reply.type("text/javascript; charset=utf-8").send(SCRIPT),
  );
}
