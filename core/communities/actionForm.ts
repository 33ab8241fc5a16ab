import { z } from "zod";
import { calendarDate } from "../fields";
import { optionalMemberNo } from "./numbers";
import { actionOptionsSchema, type ActionOptions } from "./actionOptions";

/** An action's options as a form holds them. */
export const actionFormSchema = z
  .object({
    reason: actionOptionsSchema.shape.reason,
    memberNo: optionalMemberNo,
    /** A number of months. Null where the action gives no term. */
    term: z.union([z.number(), z.enum(["date", "lifetime"])]).nullable(),
    validUntil: calendarDate.nullable(),
  })
  .refine(({ term, validUntil }) => term !== "date" || validUntil, {
    error: "required",
    path: ["validUntil"],
  })
  .transform(({ term, validUntil, ...options }): ActionOptions => {
    if (term === null) return options;
    if (typeof term === "number") return { ...options, months: term };
    return { ...options, validUntil: term === "date" ? validUntil : null };
  });
export type ActionInput = z.input<typeof actionFormSchema>;
