import type { FastifyInstance } from "fastify";
import { CHECK_PAGE_PATH, checkCardForPage } from "@/core/cards/routes";
import type { Context } from "../../context";
import { serve } from "../../http/serve";
import { liveVerdict } from "../check";
import { SCRIPT, STYLES } from "./assets";
import { PAGE, verdictMarkup } from "./markup";

const FILES = [
  ["", "text/html", PAGE],
  [".js", "text/javascript", SCRIPT],
  [".css", "text/css", STYLES],
] as const;

export function checkPageRoutes(app: FastifyInstance, context: Context): void {
  for (const [extension, type, content] of FILES) {
    app.get(
      CHECK_PAGE_PATH + extension,
      { config: { public: true }, schema: { hide: true } },
      (_, reply) => reply.type(`${type}; charset=utf-8`).send(content),
    );
  }

  serve(app, checkCardForPage, async ({ body, reply }) => {
    const verdict = await liveVerdict(context, body.code);
    await reply
      .type("text/html; charset=utf-8")
      .header("cache-control", "no-store")
      .send(verdictMarkup(verdict, context.now()));
  });
}
