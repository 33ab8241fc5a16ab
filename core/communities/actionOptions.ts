import { z } from "zod";
import { calendarDate, id, mediaUrl, text } from "../fields";
import { termMonths } from "./community";
import { memberNo } from "./numbers";

export const actionOptionsSchema = z
  .object({
    /** The same on every try of one request, which is then carried out once. */
    requestId: id,
    /** Shown to the person, on reject, suspend, remove and ban. */
    reason: text(500),
    /** On approve, in place of the next number. */
    memberNo,
    /** On approve and renew, in place of the community's term. Null for lifetime. */
    validUntil: calendarDate.nullable(),
    /** On approve and renew, in place of the community's term. */
    months: termMonths,
    /** On approve: the unclaimed entry that the applicant is, or null for a new member whatever they match. */
    asMembershipId: id.nullable(),
    /** On request-renewal: a picture of the transfer. */
    proofUrl: mediaUrl.nullable(),
  })
  .partial();
export type ActionOptions = z.infer<typeof actionOptionsSchema>;
