import { z } from "zod";

/** A device's or the server's Ed25519 public key, in hexadecimal. */
export const publicKey = z.string().regex(/^[0-9a-f]{64}$/);

const communitySchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
});

/** One of the details that a club shows on its cards, such as a chapter or a plate. */
export const cardDetailSchema = z.object({
  label: z.object({ en: z.string(), id: z.string() }),
  value: z.string(),
  /** The value is `YYYY-MM-DD`. */
  isDate: z.boolean().optional(),
});
export type CardDetail = z.infer<typeof cardDetailSchema>;

const cardColorsSchema = z.object({
  background: z.string(),
  text: z.string(),
  /** For captions. */
  quietText: z.string(),
  accent: z.string(),
});
export type CardColors = z.infer<typeof cardColorsSchema>;

const cardSchema = z.object({
  community: communitySchema,
  membershipId: z.string(),
  role: z.enum(["member", "admin"]),
  name: z.string(),
  memberNo: z.string(),
  photoUrl: z.string().nullable(),
  validUntil: z.string().nullable(),
  utcOffsetHours: z.number(),
  /** Left out for the standard colours. */
  colors: cardColorsSchema.optional(),
  details: z.array(cardDetailSchema).optional(),
  credential: z.string(),
  /** The check page, to which the QR links. */
  checkUrl: z.string(),
});
export type Card = z.infer<typeof cardSchema>;

const noCardReason = z.enum([
  "notMember",
  "pending",
  "suspended",
  "expired",
  "cardsOff",
  /** The card was reissued after this device signed in. */
  "reissued",
  "revoked",
]);
export type NoCardReason = z.infer<typeof noCardReason>;

/** What one device holds: its cards, and why it has none in the person's other communities. */
export const savedCardsSchema = z.object({
  cards: z.array(cardSchema),
  withheld: z.record(z.string(), noCardReason),
  /** The communities whose cards this person may check, each with the version of its verification data. */
  checkable: z.record(z.string(), z.string()),
  updatedAt: z.string(),
});
export type SavedCards = z.infer<typeof savedCardsSchema>;

export const verificationDataSchema = z.object({
  keys: z.array(publicKey),
  revocations: z.record(z.string(), z.number()),
  /** Missing from what release 0.1.0 saved on a device. */
  restoreGaps: z
    .array(
      z.object({
        since: z.number(),
        until: z.number(),
        kept: z.record(z.string(), z.number()),
      }),
    )
    .optional(),
  version: z.string(),
  asOf: z.string(),
});
export type SyncedVerificationData = z.infer<typeof verificationDataSchema>;

const memberSchema = z.object({
  name: z.string(),
  memberNo: z.string(),
  validUntil: z.string().nullable(),
  /** These two come only from the server. The photo is a small `data:` URL. */
  communityName: z.string().optional(),
  photo: z.string().optional(),
  /** These two come from the server or from an admin's offline roster, if the club has chosen any. */
  details: z.array(cardDetailSchema).optional(),
  color: z.string().optional(),
});
export type VerdictMember = z.infer<typeof memberSchema>;

/** Set for a printed card, which anyone could copy. */
const printed = z.literal(true).optional();

export const verdictSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["valid", "expired"]),
    member: memberSchema,
    printed,
  }),
  z.object({
    kind: z.literal("validAsOf"),
    member: memberSchema,
    asOf: z.string(),
    printed,
  }),
  // A printed card carries no name, so there is none to give once its membership is gone.
  z.object({
    kind: z.literal("revoked"),
    member: memberSchema.optional(),
    printed,
  }),
  z.object({
    kind: z.enum(["stale", "otherCommunity", "notACard", "mustSync"]),
    printed,
  }),
]);
export type Verdict = z.infer<typeof verdictSchema> & {
  member?: VerdictMember;
};
