import { z } from "zod";
import {
  clubFieldSchema,
  MAX_OPTION,
  optionKey,
  type ClubField,
  type FieldKind,
} from "./clubFields";
import type { FieldUsage } from "./fieldRoutes";

/** Who fills a field in: applicants if they like, applicants without fail, or admins alone. */
export const AUDIENCES = ["optional", "required", "admins"] as const;

export const audienceOf = ({ adminOnly, required }: ClubField) =>
  adminOnly ? "admins" : required ? "required" : "optional";

/** Whether a field of the second kind may be unable to hold values of the first. */
export const mayDisplaceValues = (from: FieldKind, to: FieldKind): boolean =>
  from !== to && (from === "photo" || to === "photo" || to === "date");

/** The first spelling of each choice. */
function distinctOptions(names: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names)
    if (name && !byKey.has(optionKey(name))) byKey.set(optionKey(name), name);
  return [...byKey.values()];
}

const { id, label, kind, options: optionsSchema } = clubFieldSchema.shape;

/** A field as its editor holds it. It gives the body of `saveField`. */
export const fieldFormSchema = z
  .object({
    id,
    label,
    kind,
    audience: z.enum(AUDIENCES),
    /** Each remembers the value that members have, so that a new name carries them along. */
    choices: z.array(z.object({ was: z.string(), name: z.string().trim() })),
    /** One on each line. */
    newChoices: z.string(),
  })
  .transform(({ audience, choices, newChoices, ...values }, context) => {
    const field: ClubField = {
      ...values,
      required: audience === "required",
      adminOnly: audience === "admins",
    };
    if (field.kind !== "choice") return { field };

    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: "custom", message, path });
    const options = distinctOptions([
      ...choices.map(({ name }) => name),
      ...newChoices.split("\n").map((line) => line.trim()),
    ]);
    choices.forEach(({ name }, index) => {
      if (!name) refuse("required", "choices", index, "name");
    });
    if (options.length === 0) refuse("noOptions", "newChoices");
    if (!optionsSchema.safeParse(options).success)
      refuse("badOptions", "newChoices");
    return {
      field: { ...field, options },
      renames: choices
        .filter(({ was, name }) => was !== name)
        .map(({ was, name }) => ({ from: was, to: name })),
    };
  });
export type FieldFormInput = z.input<typeof fieldFormSchema>;
export type FieldFormOutput = z.output<typeof fieldFormSchema>;

/** A text field that is turned into a choice starts with the values that members have. */
export const toFieldForm = (
  field: ClubField,
  { values }: FieldUsage,
): FieldFormInput => ({
  id: field.id,
  label: field.label,
  kind: field.kind,
  audience: audienceOf(field),
  choices: distinctOptions(
    field.kind === "choice"
      ? (field.options ?? [])
      : values
          .map(({ value }) => value)
          .filter((value) => value.length <= MAX_OPTION),
  ).map((name) => ({ was: name, name })),
  newChoices: "",
});
