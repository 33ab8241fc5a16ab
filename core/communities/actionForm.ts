import { z } from "zod";
import { calendarDate } from "../fields";
import { actionOptionsSchema, type ActionOptions } from "./actionOptions";
import { optionalMemberNo } from "./numbers";
import type { TermChoice } from "./term";

/** A number of months. Null where the date stays as it is. */
const term = z.union([z.number(), z.enum(["date", "lifetime"])]).nullable();

export function termChoiceOf(
  chosen: z.infer<typeof term>,
  date: string | null,
): TermChoice {
  if (chosen === null) return {};
  if (typeof chosen === "number") return { months: chosen };
  return { validUntil: chosen === "date" ? date : null };
}

/** An action's options as a form holds them. */
export const actionFormSchema = actionOptionsSchema
  .pick({ reason: true, asMembershipId: true })
  .extend({
    memberNo: optionalMemberNo,
    term,
    validUntil: calendarDate.nullable(),
  })
  .refine((form) => form.term !== "date" || form.validUntil, {
    error: "required",
    path: ["validUntil"],
  })
  .transform(
    ({ reason, asMembershipId, memberNo, ...form }): ActionOptions => ({
      reason,
      asMembershipId,
      memberNo: asMembershipId ? undefined : memberNo,
      ...termChoiceOf(form.term, form.validUntil),
    }),
  );
export type ActionInput = z.input<typeof actionFormSchema>;
