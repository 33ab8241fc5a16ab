import { z } from "zod";
import { calendarDate, mediaUrl, requiredText, text } from "../fields";
import type { ProblemCode } from "../problems";

export const MAX_FIELDS = 30;
export const MAX_FIELD_LABEL = 120;
export const MAX_OPTIONS = 200;
export const MAX_OPTION = 80;
export const MAX_ANSWER = 1000;

export const FIELD_KINDS = ["text", "choice", "date", "photo"] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const fieldId = requiredText(40);

/** Two choices that differ only in letter case or spacing are the same choice. */
export const optionKey = (option: string): string =>
  option.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();

const allDifferent = (keys: string[]) => new Set(keys).size === keys.length;

/** One of the club's own fields. On the wire they are `form.questions`. */
export const clubFieldSchema = z
  .object({
    id: fieldId,
    label: requiredText(MAX_FIELD_LABEL),
    kind: z.enum(FIELD_KINDS),
    /** Of applicants. An admin may leave any field empty. */
    required: z.boolean(),
    /** The list of a `choice`. */
    options: z
      .array(requiredText(MAX_OPTION))
      .max(MAX_OPTIONS)
      .refine((list) => allDifferent(list.map(optionKey)), "repeatedOption")
      .optional(),
    /** Neither the field nor its values reach a member or an applicant. */
    adminOnly: z.boolean().optional(),
  })
  .refine(({ kind, options }) => kind !== "choice" || !!options?.length, {
    error: "noOptions",
    path: ["options"],
  });
export type ClubField = z.infer<typeof clubFieldSchema>;

export const clubFieldsSchema = z
  .array(clubFieldSchema)
  .max(MAX_FIELDS)
  .refine((list) => allDifferent(list.map(({ id }) => id)), "invalid");

/** Those that applicants fill in and members keep up to date. */
export const askedFields = (fields: ClubField[]): ClubField[] =>
  fields.filter(({ adminOnly }) => !adminOnly);

/** One member's values by field id, as they are stored. An empty field has no key. */
export type FieldValues = Record<string, string>;

export const answerSchema = z.object({
  questionId: z.string(),
  label: z.string(),
  kind: z.enum(FIELD_KINDS),
  /** The text, the choice, the date as `YYYY-MM-DD`, or the picture's URL. */
  value: z.string(),
});
export type Answer = z.infer<typeof answerSchema>;

/** Values as a caller sends them. Null or empty text clears one. */
export const answerInputs = z
  .array(z.object({ questionId: text(40), value: text(MAX_ANSWER).nullable() }))
  .max(MAX_FIELDS);
export type AnswerInput = z.infer<typeof answerInputs>[number];

export const answerTo = (
  answers: AnswerInput[] | undefined,
  questionId: string,
): string =>
  answers?.find((answer) => answer.questionId === questionId)?.value ?? "";

/** The values of these fields, in their order and with their labels. */
export const toAnswers = (fields: ClubField[], values: FieldValues): Answer[] =>
  fields.flatMap(({ id, label, kind }) => {
    const value = values[id];
    return typeof value === "string"
      ? [{ questionId: id, label, kind, value }]
      : [];
  });

/** The choice as the club spells it, if the field has it. */
export const findOption = (
  { options = [] }: Pick<ClubField, "options">,
  value: string,
): string | undefined => {
  const key = optionKey(value);
  return options.find((option) => optionKey(option) === key);
};

/** Why a field cannot hold this value, if it cannot. */
export function valueFault(
  field: Pick<ClubField, "kind" | "options">,
  value: string,
): ProblemCode | undefined {
  switch (field.kind) {
    case "text":
      return undefined;
    case "choice":
      return findOption(field, value) ? undefined : "notAnOption";
    case "date":
      return calendarDate.safeParse(value).success ? undefined : "badDate";
    case "photo":
      return mediaUrl.safeParse(value).success ? undefined : "invalid";
  }
}

/** Lays the answers to these fields over a member's values. Answers to any other are ignored. */
export function withAnswers(
  values: FieldValues,
  fields: ClubField[],
  answers: AnswerInput[],
): FieldValues {
  const next = new Map(Object.entries(values));
  for (const field of fields) {
    if (!answers.some(({ questionId }) => questionId === field.id)) continue;
    const value = answerTo(answers, field.id);
    const option = field.kind === "choice" && findOption(field, value);
    if (value) next.set(field.id, option || value);
    else next.delete(field.id);
  }
  return Object.fromEntries(next);
}

export const answerPictures = (
  fields: ClubField[],
  answers: AnswerInput[] | undefined,
): string[] =>
  fields
    .filter(({ kind }) => kind === "photo")
    .flatMap(({ id }) => answerTo(answers, id) || []);
