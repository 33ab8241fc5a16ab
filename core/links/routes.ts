import { z } from "zod";
import { route } from "../route";

/** An invite or claim link. Whoever has one may learn its community's name and logo, and no more. */
export const linkSchema = z.object({
  kind: z.enum(["invite", "claim"]),
  code: z.string().regex(/^[\w-]{1,64}$/),
});
export type Link = z.infer<typeof linkSchema>;

/** The link that a screen's address stands for, if any. */
export function linkAt(href: string): Link | undefined {
  const [, kind, code] = href.split(/[/?#]/);
  return linkSchema.safeParse({ kind, code }).data;
}

const linkPreviewSchema = z.object({
  name: z.string(),
  /** A path that needs no token. */
  logoUrl: z.string().nullable(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const previewLink = route({
  method: "GET",
  path: "/links/:kind/:code",
  summary: "The name and logo of the community that a working link leads to",
  public: true,
  params: linkSchema,
  response: linkPreviewSchema,
});

export const getLinkLogo = route({
  method: "GET",
  path: "/links/:kind/:code/logo",
  summary: "The logo of the community that a working link leads to",
  public: true,
  params: linkSchema,
});
