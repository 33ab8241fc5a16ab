import { z } from "zod";
import { calendarDate, email, mediaUrl, text } from "../fields";
import { Problem } from "../problems";
import { normalisePlate } from "../records";
import { MAX_QUESTIONS, type Settings } from "./community";
import { memberName, type Answer } from "./membership";
import { memberNo } from "./numbers";

const MAX_ANSWER = 1000;

/** What members keep up to date themselves. Empty text clears a field. */
export const ownDetailsSchema = z
  .object({
    photoUrl: mediaUrl.nullable(),
    phone: text(30).nullable(),
    plate: text(20).overwrite(normalisePlate).nullable(),
    /** Make and model. */
    vehicle: text(160).nullable(),
  })
  .partial();
export type OwnDetails = z.infer<typeof ownDetailsSchema>;

export const applicationSchema = ownDetailsSchema.extend({
  name: memberName,
  acceptsRules: z.boolean().optional(),
  answers: z
    .array(
      z.object({ questionId: text(40), value: text(MAX_ANSWER).nullable() }),
    )
    .max(MAX_QUESTIONS)
    .optional(),
});
export type Application = z.infer<typeof applicationSchema>;

/** What an admin may correct. */
export const memberEditSchema = ownDetailsSchema
  .omit({ photoUrl: true })
  .extend({
    name: memberName,
    memberNo,
    /** Null for lifetime. */
    validUntil: calendarDate.nullable(),
    /** Only while the entry is unclaimed. */
    email: z
      .string()
      .trim()
      .transform((typed) => typed || null)
      .nullable()
      .pipe(email.nullable()),
  })
  .partial();
export type MemberEdit = z.infer<typeof memberEditSchema>;

type Asking = Pick<Settings, "form" | "rules">;

export const mustAcceptRules = ({ form, rules }: Asking): boolean =>
  form.mustAcceptRules && rules !== "";

const answerTo = ({ answers = [] }: Application, questionId: string) =>
  answers.find((answer) => answer.questionId === questionId)?.value ?? "";

/** The required details that these would leave empty. Those that are left out are not judged. */
export function detailFaults({ form }: Asking, details: OwnDetails): Problem[] {
  const asked = {
    photoUrl: form.photo,
    phone: form.phone,
    plate: form.vehicle,
  };
  return (["photoUrl", "phone", "plate"] as const)
    .filter((field) => asked[field] === "required")
    .filter((field) => details[field] !== undefined && !details[field])
    .map((field) => new Problem("required", { field }));
}

/** All that keeps an application from meeting what its community asks. */
export function applicationFaults(
  community: Asking,
  application: Application,
): Problem[] {
  const { photoUrl = null, phone = null, plate = null } = application;
  const faults = detailFaults(community, { photoUrl, phone, plate });
  community.form.questions.forEach((question, index) => {
    const value = answerTo(application, question.id);
    const field = `answers.${index}.value`;
    if (!value && question.required)
      faults.push(new Problem("required", { field }));
    if (
      value &&
      question.kind === "photo" &&
      !mediaUrl.safeParse(value).success
    )
      faults.push(new Problem("invalid", { field }));
  });
  if (mustAcceptRules(community) && !application.acceptsRules)
    faults.push(new Problem("rulesNotAccepted", { field: "acceptsRules" }));
  return faults;
}

/** The answers to the community's present questions, in their order. */
export const answersOf = (
  { form }: Asking,
  application: Application,
): Answer[] =>
  form.questions
    .map(({ id: questionId, label, kind }) => ({
      questionId,
      label,
      kind,
      value: answerTo(application, questionId),
    }))
    .filter(({ value }) => value !== "");

/** The schema of one community's form. */
export const applicationFor = (community: Asking) =>
  applicationSchema.superRefine((application, context) => {
    for (const { code, params } of applicationFaults(community, application))
      context.addIssue({
        code: "custom",
        message: code,
        path: String(params.field).split("."),
      });
  });

export const answerPictures = (answers: Answer[]): string[] =>
  answers.filter(({ kind }) => kind === "photo").map(({ value }) => value);
