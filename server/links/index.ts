import { readFile } from "node:fs/promises";
import path from "node:path";
import type { FastifyInstance } from "fastify";
import {
  getLinkLogo,
  linkAt,
  linkSchema,
  previewLink,
} from "@/core/links/routes";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Feature } from "../feature";
import { serve } from "../http/serve";
import { readPortrait } from "../media/portrait";
import { associationRoutes } from "./association";
import { linkPage } from "./page";
import { findLinkedCommunity, findPreview } from "./preview";

/** A link that does not work gets the same page as any other screen. */
async function pageRoutes(app: FastifyInstance, context: Context) {
  const { webDir, publicUrl } = context.config;
  if (!webDir) return;
  const appPage = await readFile(path.join(webDir, "index.html"), "utf8");
  for (const kind of linkSchema.shape.kind.options) {
    app.get(
      `/${kind}/:code`,
      { config: { public: true }, schema: { hide: true } },
      async (request, reply) => {
        const link = linkAt(request.url);
        const preview = link && (await findPreview(context, link));
        return reply
          .type("text/html; charset=utf-8")
          .header("cache-control", "no-store")
          .send(
            preview ? linkPage(appPage, publicUrl, link, preview) : appPage,
          );
      },
    );
  }
}

/** What an invite or claim link shows before anyone has signed in. */
export const links: Feature = {
  async routes(app, context) {
    serve(app, previewLink, async ({ params }) => {
      const preview = await findPreview(context, params);
      if (!preview) throw new Problem("notFound");
      return preview;
    });

    serve(app, getLinkLogo, async ({ params, reply }) => {
      const url = (await findLinkedCommunity(context, params))?.logoUrl;
      const logo = url && (await readPortrait(context, url));
      if (!logo) throw new Problem("notFound");
      await reply
        .type("image/jpeg")
        .header("cache-control", "private, max-age=3600")
        .send(logo);
    });

    associationRoutes(app, context);
    await pageRoutes(app, context);
  },
};
