import escape from "escape-html";
import type { Link, LinkPreview } from "@/core/links/routes";
import { LINK_HINTS } from "@/core/links/words";

/** A chat shows one preview to the whole group, so it is in both languages. */
const DESCRIPTIONS: Record<Link["kind"], string> = {
  invite: "Undangan bergabung · Invitation to join",
  claim: "Aktifkan keanggotaan Anda · Claim your membership",
};

/** public/index.html marks each part that may be replaced with a pair of comments. */
const replacePart = (page: string, part: string, markup: string) =>
  page.replace(
    new RegExp(`<!-- ${part} -->[^]*<!-- /${part} -->`),
    // A function, since `$&` in a community's name would mean something in a string.
    () => markup,
  );

/** The app's page, with the community in its first paint and in the tags that a chat previews. */
export function linkPage(
  appPage: string,
  publicUrl: string,
  link: Link,
  preview: LinkPreview,
): string {
  const name = escape(preview.name);
  const logo = preview.logoUrl ?? "/icon-192.png";
  const tags = Object.entries({
    type: "website",
    site_name: "Garasi",
    title: preview.name,
    description: DESCRIPTIONS[link.kind],
    url: new URL(`/${link.kind}/${link.code}`, publicUrl).href,
    image: new URL(logo, publicUrl).href,
  }).map(
    ([tag, content]) =>
      `<meta property="og:${tag}" content="${escape(content)}">`,
  );
  const head = `<title>${name}</title>
${tags.join("\n")}
<meta name="robots" content="noindex">
<meta name="link-preview" content="${escape(JSON.stringify({ code: link.code, preview }))}">`;

  const { en, id } = LINK_HINTS;
  const heading = `<header>
<img src="${escape(logo)}" alt="" width="64" height="64">
<h1>${name}</h1>
<p><span lang="en">${en[link.kind]}</span><span lang="id">${id[link.kind]}</span></p>
</header>`;
  return replacePart(replacePart(appPage, "title", head), "logo", heading);
}
