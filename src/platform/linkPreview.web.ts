import type { Link, LinkPreview } from "@/core/links/routes";

/** The community that the server wrote into this link's page, which saves asking for it. */
export function previewInPage(link: Link): LinkPreview | undefined {
  const tag = document.querySelector<HTMLMetaElement>(
    "meta[name=link-preview]",
  );
  const { code, preview } = JSON.parse(tag?.content ?? "{}");
  return code === link.code ? preview : undefined;
}
