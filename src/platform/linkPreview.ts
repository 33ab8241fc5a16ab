import type { Link, LinkPreview } from "@/core/links/routes";

/** Only a web page can arrive with its link's community already in it. */
export const previewInPage = (_link: Link): LinkPreview | undefined =>
  undefined;
