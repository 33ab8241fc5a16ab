import { z } from "zod";

/** A device's or the server's Ed25519 public key, in hexadecimal. */
export const publicKey = z.string().regex(/^[0-9a-f]{64}$/);

const communitySchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
});

export const cardSchema = z.object({
  community: communitySchema,
  membershipId: z.string(),
  role: z.enum(["member", "admin"]),
  name: z.string(),
  memberNo: z.string(),
  photoUrl: z.string().nullable(),
  validUntil: z.string().nullable(),
  utcOffsetHours: z.number(),
  credential: z.string(),
  /** The check page, to which the QR links. */
  checkUrl: z.string(),
});
export type Card = z.infer<typeof cardSchema>;

export const noCardReason = z.enum([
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
  /** The communities whose cards this person may check, each with its current trust version. */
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
});

export const verdictSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["valid", "expired", "revoked"]),
    member: memberSchema,
  }),
  z.object({
    kind: z.literal("validAsOf"),
    member: memberSchema,
    asOf: z.string(),
  }),
  z.object({
    kind: z.enum(["stale", "otherCommunity", "notACard", "mustSync"]),
  }),
]);
export type Verdict = z.infer<typeof verdictSchema>;
