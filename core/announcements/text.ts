import { find } from "linkifyjs";

export interface TextPart {
  text: string;
  href?: string;
}

// linkifyjs also knows file: and ftp:, which a post has no business opening.
const OPENABLE = /^(https?:\/\/|mailto:)/i;

/** Cuts plain text into its links and what lies between them. Nothing else in it has any meaning. */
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
