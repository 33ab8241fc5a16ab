import { z } from "zod";
import { STATUSES } from "./status";

export const MATCH_REASONS = [
  "number",
  "email",
  "phone",
  "plate",
  "name",
] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

export const MATCH_KINDS = [
  /** Safe to use without a look. */
  "clear",
  "doubtful",
  /** Another applicant matches the same entry. */
  "contested",
  /** The entry is suspended, removed or banned. */
  "warning",
] as const;

/** An entry on the roster that may be the same person as an applicant. */
export const matchSchema = z.object({
  membershipId: z.string(),
  name: z.string(),
  memberNo: z.string().nullable(),
  status: z.enum(STATUSES),
  validUntil: z.string().nullable(),
  phone: z.string().nullable(),
  plate: z.string().nullable(),
  /** False where the entry has an account, or is suspended or banned. */
  available: z.boolean(),
  /** What the applicant and the entry have in common. */
  reasons: z.array(z.enum(MATCH_REASONS)),
  kind: z.enum(MATCH_KINDS),
});
export type Match = z.infer<typeof matchSchema>;

/** What admins, and only they, are told about a pending membership. */
export const matchesShape = {
  /** The best first. */
  matches: z.array(matchSchema).optional(),
  /** A member with an account who has the stated number, or the same name and phone. */
  duplicateOf: matchSchema.optional(),
};
