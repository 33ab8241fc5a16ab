import { z } from "zod";
import { requiredText } from "../fields";
import { RENEWALS } from "./machine";
import { ROLES, STATUSES } from "./status";

export const memberName = requiredText(80);

/** It keeps the question's words, since an admin may change the questions later. */
const answerSchema = z.object({
  questionId: z.string(),
  label: z.string(),
  kind: z.enum(["text", "photo"]),
  /** The text, or the picture's URL. */
  value: z.string(),
});
export type Answer = z.infer<typeof answerSchema>;

/** Goes only to its own person and to the community's admins. */
export const membershipSchema = z.object({
  id: z.string(),
  communityId: z.string(),
  /** Null for an imported entry that nobody has claimed. */
  userId: z.string().nullable(),
  role: z.enum(ROLES),
  status: z.enum(STATUSES),
  memberNo: z.string().nullable(),
  /** The last valid day in the community's time zone; null for lifetime. */
  validUntil: z.string().nullable(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  plate: z.string().nullable(),
  vehicle: z.string().nullable(),
  answers: z.array(answerSchema),
  rulesAcceptedAt: z.string().nullable(),
  /** An admin's words on the last rejection, suspension, removal or ban. */
  reason: z.string().nullable(),
  renewal: z.enum(RENEWALS).nullable(),
  /** Set while it waits in the queue. */
  requestedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;
