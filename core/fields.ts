import { z } from "zod";

// PostgreSQL cannot store NUL or half a surrogate pair; tabs and line breaks are fine.
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;

/** Trimmed text that may be empty. */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), "controlCharacters");

export const requiredText = (max: number) => text(max).min(1);

export const id = z.uuid();

/** A calendar date, `YYYY-MM-DD`. It never passes through a time zone. */
export const calendarDate = z.iso.date("badDate");

export const instant = z.iso.datetime({ offset: true, error: "badDate" });

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email("badEmail"));

export const MAX_PHOTOS = 10;

/** Records point only at our own media, by path, so that a server can change its address. */
export const mediaUrl = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const photoUrls = z.array(mediaUrl).max(MAX_PHOTOS);
