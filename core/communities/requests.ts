import { z } from "zod";
import { calendarDate, id, mediaUrl } from "../fields";
import { Problem } from "../problems";
import { changesOf } from "./changes";
import {
  answerInputs,
  answerTo,
  askedFields,
  valueFault,
  withAnswers,
  type AnswerInput,
  type ClubField,
  type FieldValues,
} from "./clubFields";
import type { ApplicationForm, Ask, Settings } from "./community";
import {
  DETAIL_KEYS,
  mapDetails,
  MEMBER_DETAILS,
  OWN_DETAIL_KEYS,
  type DetailKey,
  type OwnDetailKey,
} from "./details";
import { detailInputs } from "./detailSchemas";
import { memberName } from "./membership";
import { memberNo, statedMemberNo } from "./numbers";

/** What members keep up to date themselves. Only the details and answers that are sent change. */
export const ownDetailsSchema = detailInputs(OWN_DETAIL_KEYS).extend({
  answers: answerInputs.optional(),
});
export type OwnDetails = z.infer<typeof ownDetailsSchema>;

export const applicationSchema = ownDetailsSchema.extend({
  name: memberName,
  /** The number that they already have in the club, for admins to check. */
  statedMemberNo: statedMemberNo.nullish(),
  /** A picture of the transfer. */
  proofUrl: mediaUrl.nullish(),
  acceptsRules: z.boolean().optional(),
});
export type Application = z.infer<typeof applicationSchema>;

/** What an admin may correct. The address can change only while the entry is unclaimed. */
export const memberEditSchema = detailInputs(DETAIL_KEYS)
  .extend({
    name: memberName,
    memberNo,
    /** Null for lifetime. */
    validUntil: calendarDate.nullable(),
    answers: answerInputs,
  })
  .partial();
export type MemberEdit = z.infer<typeof memberEditSchema>;

/** A member whom an admin adds. Left out, the number is the next one and the validity one term. */
export const newMemberSchema = memberEditSchema.extend({
  /** Chosen by the caller, so that a retry finds the entry that it already made. */
  id: id.optional(),
  name: memberName,
});
export type NewMember = z.infer<typeof newMemberSchema>;

type Asking = Pick<Settings, "form" | "rules">;

export const mustAcceptRules = ({ form, rules }: Asking): boolean =>
  form.mustAcceptRules && rules !== "";

/** Whether a club asks its applicants for this detail. */
export function askFor(form: ApplicationForm, key: DetailKey): Ask {
  const { askedBy, neverRequired } = MEMBER_DETAILS[key];
  const ask = askedBy ? form[askedBy] : "off";
  return ask === "required" && neverRequired ? "optional" : ask;
}

export const askedDetails = (form: ApplicationForm): OwnDetailKey[] =>
  OWN_DETAIL_KEYS.filter((key) => askFor(form, key) !== "off");

/** The answers that their fields cannot hold. Those that are left out, or are as `stored`, are not judged. */
export const answerFaults = (
  fields: ClubField[],
  answers: AnswerInput[] = [],
  by: "self" | "admin" = "self",
  stored?: FieldValues,
): Problem[] =>
  answers.flatMap(({ questionId, value }, index) => {
    const field = fields.find(({ id }) => id === questionId);
    if (!field || (stored && (stored[questionId] ?? "") === (value ?? "")))
      return [];
    const code = value
      ? valueFault(field, value)
      : by === "self" && field.required && "required";
    return code ? [new Problem(code, { field: `answers.${index}.value` })] : [];
  });

/** What a member may not save. Details and answers that are left out are not judged. */
export const detailFaults = (
  { form }: Pick<Settings, "form">,
  details: OwnDetails,
): Problem[] => [
  ...OWN_DETAIL_KEYS.filter((key) => askFor(form, key) === "required")
    .filter((key) => details[key] !== undefined && !details[key])
    .map((field) => new Problem("required", { field })),
  ...answerFaults(askedFields(form.questions), details.answers),
];

/** One answer for each of these fields, in their order. */
export const answersFor = (
  fields: ClubField[],
  answers: AnswerInput[] | undefined,
): AnswerInput[] =>
  fields.map(({ id }) => ({ questionId: id, value: answerTo(answers, id) }));

/** The same, with those emptied that do not suit their field as it is now. */
export const fittingAnswers = (
  fields: ClubField[],
  answers: AnswerInput[] | undefined,
): AnswerInput[] =>
  fields.map((field) => {
    const value = answerTo(answers, field.id);
    const isPicture = mediaUrl.safeParse(value).success;
    const fits =
      !valueFault(field, value) && isPicture === (field.kind === "photo");
    return { questionId: field.id, value: fits ? value : "" };
  });

/** An edit with only the answers that differ from those that its form opened with. */
export const withChangedAnswers = <Edit extends Pick<OwnDetails, "answers">>(
  edit: Edit,
  opened: AnswerInput[],
): Edit => ({
  ...edit,
  answers: edit.answers?.filter(
    ({ questionId, value }) => (value ?? "") !== answerTo(opened, questionId),
  ),
});

/** All that keeps an application from meeting what its community asks. */
export function applicationFaults(
  community: Asking,
  application: Omit<Application, "name">,
): Problem[] {
  const faults = detailFaults(community, {
    ...mapDetails(OWN_DETAIL_KEYS, (key) => application[key] ?? null),
    answers: answersFor(
      askedFields(community.form.questions),
      application.answers,
    ),
  });
  if (mustAcceptRules(community) && !application.acceptsRules)
    faults.push(new Problem("rulesNotAccepted", { field: "acceptsRules" }));
  return faults;
}

/** A form's schema that also shows these faults, each at its field. */
export const withFaults = <Schema extends z.ZodType>(
  schema: Schema,
  faultsOf: (values: z.output<Schema>) => Problem[],
) =>
  schema.superRefine((values, context) => {
    for (const { code, params } of faultsOf(values))
      context.addIssue({
        code: "custom",
        message: code,
        path: String(params.field).split("."),
      });
  });

/** The schema of one community's form. */
export const applicationFor = (community: Asking) =>
  withFaults(applicationSchema, (application) =>
    applicationFaults(community, application),
  );

/** The schema of a member's own edit. What was empty when it opened may stay empty. */
export function ownDetailsFor(form: ApplicationForm, opened: OwnDetails) {
  const fields = askedFields(form.questions);
  const stored = withAnswers({}, fields, opened.answers ?? []);
  return withFaults(ownDetailsSchema, ({ answers, ...details }) => [
    ...detailFaults({ form }, changesOf(opened, details)),
    ...answerFaults(fields, answers, "self", stored),
  ]);
}
