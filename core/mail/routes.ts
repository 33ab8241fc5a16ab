import { z } from "zod";
import { route } from "../route";

/** The kinds of mail that a person can turn off. */
export const MAIL_KINDS = [
  "decisions",
  "activityChanges",
  "posts",
  "expiry",
  "requests",
  "garage",
] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

const mailKind = z.enum(MAIL_KINDS);

const mailSettingsSchema = z.object({
  /** False where the server sends no mail, or only sign-in codes. */
  available: z.boolean(),
  kinds: z.record(mailKind, z.boolean()),
  /** Whether a phone app raises the garage's reminders, so that they are not mailed. */
  remindedByPhone: z.boolean(),
});
export type MailSettings = z.infer<typeof mailSettingsSchema>;

export const getMailSettings = route({
  method: "GET",
  path: "/me/mail",
  summary: "Which mail the signed-in person gets",
  response: mailSettingsSchema,
});

export const updateMailSettings = route({
  method: "PATCH",
  path: "/me/mail",
  summary: "Turn kinds of mail on or off",
  body: z.partialRecord(mailKind, z.boolean()),
  response: mailSettingsSchema,
});

export const describeDevice = route({
  method: "PUT",
  path: "/me/mail/device",
  summary:
    "Give the language and time zone for mail, and say whether this device raises reminders",
  body: z.object({
    language: z.enum(["en", "id"]),
    /** An IANA name, such as Asia/Makassar. */
    timeZone: z.string().regex(/^[\w/+:-]{1,64}$/),
    reminds: z.boolean(),
  }),
});

const tokenParams = z.object({ token: z.string().max(100) });

export const getUnsubscribePage = route({
  method: "GET",
  path: "/mail/unsubscribe/:token",
  summary: "The page behind a mail's unsubscribe link. It changes nothing",
  public: true,
  params: tokenParams,
});

export const unsubscribe = route({
  method: "POST",
  path: "/mail/unsubscribe/:token",
  summary: "Turn one kind of mail off (RFC 8058)",
  public: true,
  params: tokenParams,
});

export const resubscribe = route({
  method: "POST",
  path: "/mail/unsubscribe/:token/undo",
  summary: "Turn that kind of mail on again",
  public: true,
  params: tokenParams,
});
