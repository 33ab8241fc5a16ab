import { z } from "zod";
import { calendarDate, id, text } from "../fields";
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
  })
  .partial();
export type ActionOptions = z.infer<typeof actionOptionsSchema>;
