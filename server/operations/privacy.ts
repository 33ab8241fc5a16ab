import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import { showPrivacyPage } from "@/core/operations/routes";
import type { Language } from "@/core/problems";
import type { Config } from "../config";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { privacyText } from "./privacyText";

const STYLE = `:root { color-scheme: light dark }
body { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between }
header a { padding: .65rem 0; color: inherit; font-weight: 600 }
h1 { margin: 1rem 0 .5rem; font-size: 1.75rem }
h2 { margin: 2rem 0 .5rem; font-size: 1.125rem }
ul { margin: 0; padding-left: 1.25rem }
li { margin: .4rem 0 }`;

function markup(config: Config, language: Language): string {
  const { title, sections } = privacyText[language](config);
  const other =
    language === "en"
      ? '<a href="?lang=id" lang="id">Bahasa Indonesia</a>'
      : '<a href="?lang=en" lang="en">English</a>';
  const body = Object.entries(sections).map(([heading, points]) => {
    const items = points.map((point) =>
      point ? `<li>${escapeHtml(point)}</li>` : "",
    );
    return `<h2>${heading}</h2><ul>${items.join("")}</ul>`;
  });
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Garasi</title>
<style>${STYLE}</style>
<header><a href="/">Garasi</a>${other}</header>
<main><h1>${title}</h1>${body.join("\n")}</main>
</html>`;
}

export function privacyRoute(app: FastifyInstance, { config }: Context): void {
  serve(app, showPrivacyPage, async ({ query, request, reply }) => {
    const preferred = request.headers["accept-language"]?.startsWith("id")
      ? "id"
      : "en";
    await reply
      .type("text/html; charset=utf-8")
      .send(markup(config, query.lang ?? preferred));
  });
}
