import { createHash } from "node:crypto";
import escape from "escape-html";
import { encodeWord } from "nodemailer/lib/mime-funcs";
import { splitText } from "@/core/announcements/text";
import type { Context } from "../context";
import type { Message } from "./mailer";
import type { LetterWriter } from "./messages/letter";
import {
  decisionLetter,
  expiryLetter,
  requestsLetter,
} from "./messages/membership";
import { addressLetter, garageLetter } from "./messages/personal";
import { activityChangeLetter, postLetter } from "./messages/posts";
import { findRecipient } from "./preferences";
import type { OutboxKind, OutboxRow } from "./tables";
import { unsubscribePath } from "./unsubscribe";

const WRITERS: Record<OutboxKind, LetterWriter> = {
  decisions: decisionLetter,
  activityChanges: activityChangeLetter,
  posts: postLetter,
  expiry: expiryLetter,
  requests: requestsLetter,
  garage: garageLetter,
  addressChanged: addressLetter,
};

const WORDS = {
  en: { open: "Open in Garasi", stop: "Stop mail like this" },
  id: { open: "Buka di Garasi", stop: "Berhenti menerima email seperti ini" },
};

interface Link {
  label: string;
  url: string;
}

interface Content {
  about: string;
  title: string;
  paragraphs: string[];
  open?: Link;
  stop?: Link;
}

function asSubject({ about, title }: Content): string {
  const subject = (about ? `[${about}] ${title}` : title).replace(/\s+/g, " ");
  // Nodemailer passes on text that looks encoded already, and mail programs would decode it.
  return subject.includes("=?") ? encodeWord(subject, "B", 52) : subject;
}

const asText = ({ about, title, paragraphs, open, stop }: Content): string =>
  [
    `${about}\n${title}`.trim(),
    ...paragraphs,
    open && `${open.label}:\n${open.url}`,
    stop && `-- \n${stop.label}:\n${stop.url}`,
  ]
    .filter(Boolean)
    .join("\n\n") + "\n";

const paragraphHtml = (paragraph: string): string =>
  splitText(paragraph)
    .map(({ text, href, bold, italic }) => {
      let html = escape(text).replaceAll("\n", "<br>");
      if (bold) html = `<b>${html}</b>`;
      if (italic) html = `<i>${html}</i>`;
      return href ? `<a href="${escape(href)}">${html}</a>` : html;
    })
    .join("");

const asHtml = ({ about, title, paragraphs, open, stop }: Content): string =>
  [
    `<div style="max-width:560px;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere">`,
    `<p style="margin:0;font-size:14px;color:#686872">${escape(about)}</p>`,
    `<h1 style="margin:4px 0 16px;font-size:22px;line-height:1.25">${escape(title)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${paragraphHtml(paragraph)}</p>`),
    open &&
      `<p style="margin:24px 0"><a href="${escape(open.url)}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:#22c55e;color:#052e16;font-weight:700;text-decoration:none">${open.label}</a></p>`,
    stop &&
      `<p><a href="${escape(stop.url)}" style="font-size:13px;color:#686872">${stop.label}</a></p>`,
    `</div>`,
  ]
    .filter(Boolean)
    .join("\n");

/** The message for a row of the outbox, or nothing if it should no longer be sent. */
export async function compose(
  context: Context,
  row: OutboxRow,
): Promise<Message | undefined> {
  const { kind, userId } = row;
  const { publicUrl } = context.config;
  const person = await findRecipient(context.db, userId, kind);
  if (!person || person.optedOut) return undefined;
  const letter = await WRITERS[kind](context, row, person.language);
  if (!letter) return undefined;

  const { about = "", title, path } = letter;
  const words = WORDS[person.language];
  const optional = kind !== "addressChanged";
  const content: Content = {
    about,
    title,
    paragraphs: letter.paragraphs.flatMap((paragraph) => paragraph || []),
    open: path ? { label: words.open, url: publicUrl + path } : undefined,
    stop: optional
      ? {
          label: words.stop,
          url: publicUrl + (await unsubscribePath(context.db, userId, kind)),
        }
      : undefined,
  };
  // The same for a message that is repeated after a crash, so that mailboxes can drop the copy.
  const id = createHash("sha256")
    .update(
      [userId, row.topic, row.queuedAt, title, ...content.paragraphs].join(
        "\n",
      ),
    )
    .digest("base64url");
  return {
    to: optional ? person.email : row.topic,
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    subject: asSubject(content),
    text: asText(content),
    html: asHtml(content),
    headers: content.stop && {
      "List-Unsubscribe": { prepared: true, value: `<${content.stop.url}>` },
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}
