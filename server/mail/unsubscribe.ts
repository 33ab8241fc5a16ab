import { createHmac, timingSafeEqual } from "node:crypto";
import type { FastifyInstance, FastifyReply } from "fastify";
import {
  getUnsubscribePage,
  MAIL_KINDS,
  resubscribe,
  unsubscribe,
  type MailKind,
} from "@/core/mail/routes";
import { MAIL_KIND_NAMES } from "@/core/mail/words";
import { Problem, type Language } from "@/core/problems";
import { routeUrl } from "@/core/route";
import type { Context } from "../context";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { findRecipient, setMailKind } from "./preferences";

async function tokenFor(db: Database, userId: string, kind: MailKind) {
  const signature = createHmac("sha256", await loadSecret(db, "unsubscribe"))
    .update(`${userId} ${kind}`)
    .digest("hex");
  return `${userId}_${kind}_${signature.slice(0, 32)}`;
}

export const unsubscribePath = async (
  db: Database,
  userId: string,
  kind: MailKind,
): Promise<string> =>
  routeUrl(unsubscribe, {
    params: { token: await tokenFor(db, userId, kind) },
  });

async function readToken(db: Database, token: string) {
  const [, userId, name] =
    /^([\da-f-]{36})_([a-zA-Z]+)_[\da-f]{32}$/.exec(token) ?? [];
  const kind = MAIL_KINDS.find((each) => each === name);
  if (userId && kind) {
    const expected = await tokenFor(db, userId, kind);
    const person =
      timingSafeEqual(Buffer.from(token), Buffer.from(expected)) &&
      (await findRecipient(db, userId, kind));
    if (person) return { ...person, token, userId, kind };
  }
  throw new Problem("badUnsubscribeLink");
}

const WORDS = {
  en: {
    ask: { title: "Stop this mail?", button: "Stop it" },
    stopped: { title: "This mail is now off", button: "Turn it back on" },
    resumed: { title: "This mail is on again", button: "Stop it" },
    settings: "All mail settings",
  },
  id: {
    ask: { title: "Berhenti menerima email ini?", button: "Berhenti" },
    stopped: { title: "Email ini sudah dimatikan", button: "Aktifkan lagi" },
    resumed: { title: "Email ini aktif lagi", button: "Berhenti" },
    settings: "Semua pengaturan email",
  },
} satisfies Record<Language, object>;

function sendPage(
  reply: FastifyReply,
  { token, kind, language }: Awaited<ReturnType<typeof readToken>>,
  state: "ask" | "stopped" | "resumed",
) {
  const { title, button } = WORDS[language][state];
  const action = routeUrl(state === "stopped" ? resubscribe : unsubscribe, {
    params: { token },
  });
  return reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-store")
    .header(
      "content-security-policy",
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
    ).send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Garasi</title>
<link rel="icon" href="data:,">
<style>
:root { color-scheme: light dark; }
main { max-width: 24rem; margin: 20vh auto 0; padding: .5rem; font: 1rem/1.45 system-ui, sans-serif; text-align: center; }
h1 { font-size: 1.375rem; line-height: 1.25; }
button { width: 100%; min-height: 48px; margin: 1rem 0 .5rem; border: 0; border-radius: 12px; background: #22c55e; color: #052e16; font: inherit; font-weight: 700; cursor: pointer; }
button.quiet { border: 1px solid #85858f; background: none; color: inherit; }
a { display: block; padding: .75rem; color: inherit; }
</style>
<main>
<b>Garasi</b>
<h1>${title}</h1>
<p>${MAIL_KIND_NAMES[language][kind]}</p>
<form method="post" action="${action}"><button${state === "ask" ? "" : ' class="quiet"'}>${button}</button></form>
<a href="/settings">${WORDS[language].settings}</a>
</main>
</html>`);
}

/** Register it in a scope of its own: no other route takes a form. */
export async function unsubscribeRoutes(
  scope: FastifyInstance,
  { db }: Context,
): Promise<void> {
  // The link says it all, so the form's fields are not needed.
  scope.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string", bodyLimit: 1024 },
    (_request, _body, done) => done(null, undefined),
  );

  // Mail scanners open every link, so opening this one must change nothing.
  serve(scope, getUnsubscribePage, async ({ params, reply }) => {
    const link = await readToken(db, params.token);
    await sendPage(reply, link, link.optedOut ? "stopped" : "ask");
  });

  for (const [route, on] of [
    [unsubscribe, false],
    [resubscribe, true],
  ] as const)
    serve(scope, route, async ({ params, reply }) => {
      const link = await readToken(db, params.token);
      await setMailKind(db, link.userId, link.kind, on);
      await sendPage(reply, link, on ? "resumed" : "stopped");
    });
}
