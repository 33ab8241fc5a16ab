import { find } from "linkifyjs";

export interface TextPart {
  text: string;
  href?: string;
  bold?: true;
  italic?: true;
}

// linkifyjs also knows file: and ftp:, which a post has no business opening.
const OPENABLE = /^(https?:\/\/|mailto:)/i;

export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: "https" })) {
    if (!OPENABLE.test(href)) continue;
    parts.push(
      { text: text.slice(done, start) },
      { text: text.slice(start, end), href },
    );
    done = end;
  }
  parts.push({ text: text.slice(done) });
  return parts.filter((part) => part.text !== "");
}

// As in the chat: within one line, with no space inside the marks and no letter outside them.
const MARKED =
  /(^|[^\p{L}\p{N}])([*_])(?!\s)((?:(?!\2).)*(?!\2)\S)\2(?![\p{L}\p{N}])/gu;

/** The same length of text, without the marks that are part of a link, as in `example.com/_a_/`. */
function hideMarksInLinks(text: string): string {
  let hidden = text;
  for (const { start, end, value } of find(text)) {
    const inner = value.replace(/[^*_].*[^*_]/, (link) =>
      link.replace(/[*_]/g, "x"),
    );
    hidden = hidden.slice(0, start) + inner + hidden.slice(end);
  }
  return hidden;
}

/** Cuts text into links, `*bold*`, `_italic_` and the rest. Nothing else in it has any meaning. */
export function splitText(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const match of hideMarksInLinks(text).matchAll(MARKED)) {
    const [whole, before = "", mark] = match;
    const start = match.index + before.length;
    const end = match.index + whole.length;
    const style =
      mark === "*" ? ({ bold: true } as const) : ({ italic: true } as const);
    parts.push(
      ...splitLinks(text.slice(done, start)),
      ...splitText(text.slice(start + 1, end - 1)).map((part) => ({
        ...part,
        ...style,
      })),
    );
    done = end;
  }
  return [...parts, ...splitLinks(text.slice(done))];
}
