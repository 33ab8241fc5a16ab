import { z } from "zod";
import { requiredText } from "../fields";
import { answerSchema } from "./clubFields";
import { DETAIL_KEYS, mapDetails } from "./details";
import { RENEWALS } from "./machine";
import { matchesShape } from "./matches";
import { ROLES, STATUSES } from "./status";

export const memberName = requiredText(80);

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
  ...mapDetails(DETAIL_KEYS, () => z.string().nullable()),
  /** The number that an applicant says they already have. Nobody has checked it. */
  statedMemberNo: z.string().nullish(),
  answers: z.array(answerSchema),
  rulesAcceptedAt: z.string().nullable(),
  /** An admin's words on the last rejection, suspension, removal or ban. */
  reason: z.string().nullable(),
  renewal: z.enum(RENEWALS).nullable(),
  /** Set while it waits in the queue. */
  requestedAt: z.string().nullable(),
  /** A picture of the transfer, while the request waits. */
  proofUrl: z.string().nullish(),
  ...matchesShape,
  /** When they last stopped being a member. */
  endedAt: z.string().nullish(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;
