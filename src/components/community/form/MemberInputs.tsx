import { Fragment, useState } from "react";
import { type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import {
  answerPictures,
  askedFields,
  type ClubField,
} from "@/core/communities/clubFields";
import type { ApplicationForm } from "@/core/communities/community";
import {
  mapDetails,
  MEMBER_DETAILS,
  type DetailKey,
  type DetailKind,
} from "@/core/communities/details";
import type { Membership } from "@/core/communities/membership";
import {
  answersFor,
  askedDetails,
  askFor,
  type MemberEdit,
} from "@/core/communities/requests";
import { uploadNow } from "@/src/services/media/uploads";
import { FormPhoto } from "../../media/PhotoField";
import { Card } from "../../ui/Card";
import { Toggle } from "../../ui/Choice";
import { Field } from "../../ui/Field";
import { FormDate, FormText, useField } from "../../ui/Form";
import { Text } from "../../ui/Text";
import { ChoiceInput } from "./ChoiceInput";
import { GarageChoice, type InputsControl } from "./GarageChoice";

interface InForm<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

// react-hook-form cannot narrow a form to some of its fields.
const narrow = (control: unknown) => control as InputsControl;

/** What `MemberInputs` starts from. */
export const inputValues = <Key extends DetailKey>(
  details: readonly Key[],
  fields: ClubField[],
  member: Membership | null,
) => ({
  ...mapDetails(
    details,
    (key) =>
      member?.[key] ?? (MEMBER_DETAILS[key].kind === "photo" ? null : ""),
  ),
  answers: answersFor(fields, member?.answers),
});

/** Uploads the pictures among these values, which must reach the server before they do. */
export const uploadInputs = (fields: ClubField[], values: MemberEdit) =>
  uploadNow([values.photoUrl, ...answerPictures(fields, values.answers)]);

const KEYBOARDS: Partial<Record<DetailKind, TextInputProps>> = {
  email: { inputMode: "email", autoCapitalize: "none" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  plates: { autoCapitalize: "characters", autoCorrect: false },
};

/** A label this long is a question, whose answer may need several lines. */
const QUESTION_LENGTH = 30;

function AnswerInput({
  field,
  ...input
}: {
  control: InputsControl;
  name: `answers.${number}.value`;
  label: string;
  hint?: string;
  field: ClubField;
}) {
  const [first] = useState(useField(input).value);
  switch (field.kind) {
    case "photo":
      return <FormPhoto {...input} />;
    case "date":
      return <FormDate clearable {...input} />;
    case "choice":
      return <ChoiceInput choices={field.options ?? []} {...input} />;
    case "text": {
      const long =
        field.label.length > QUESTION_LENGTH || String(first).includes("\n");
      return (
        <FormText
          multiline={long}
          inputClassName={long ? "min-h-20" : undefined}
          {...input}
        />
      );
    }
  }
}

/** A member's details and the club's fields. Left out, they are those that the club asks for. */
export function MemberInputs<Values extends FieldValues, Output>({
  control: bound,
  form,
  details = askedDetails(form),
  fields = askedFields(form.questions),
  byAdmin,
}: InForm<Values, Output> & {
  form: ApplicationForm;
  details?: readonly DetailKey[];
  /** In the order of the form's `answers`. */
  fields?: ClubField[];
  /** An admin may leave anything empty, and has no use for their own garage or phone number. */
  byAdmin?: boolean;
}) {
  const { t } = useTranslation();
  const control = narrow(bound);
  const marked = (label: string, required: boolean) =>
    required || byAdmin ? label : t("communities.apply.optional", { label });
  return (
    <>
      {details.map((name) => {
        const { kind } = MEMBER_DETAILS[name];
        const label = marked(
          t(`communities.fields.${name}`),
          askFor(form, name) === "required",
        );
        const input = { control, name, label };
        if (kind === "photo") return <FormPhoto key={name} {...input} />;
        const plates = kind === "plates";
        return (
          <Fragment key={name}>
            {plates && !byAdmin && <GarageChoice control={control} />}
            <FormText
              {...input}
              {...KEYBOARDS[kind]}
              {...(byAdmin && { autoComplete: "off" })}
              hint={plates ? t("communities.apply.platesHint") : undefined}
            />
          </Fragment>
        );
      })}
      {fields.map((field, index) => (
        <AnswerInput
          key={`${index} ${field.id}`}
          control={control}
          name={`answers.${index}.value`}
          label={marked(field.label, field.required)}
          hint={
            field.adminOnly ? t("communities.clubFields.adminsSee") : undefined
          }
          field={field}
        />
      ))}
    </>
  );
}

/** The club's rules, and the form's `acceptsRules`. */
export function RulesInput<Values extends FieldValues, Output>({
  control,
  rules,
}: InForm<Values, Output> & { rules: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({
    control: narrow(control),
    name: "acceptsRules",
  });
  return (
    <Field label={t("communities.fields.rules")} error={error}>
      <Card>
        <Text>{rules}</Text>
      </Card>
      <Toggle
        checkbox
        label={t("communities.apply.accept")}
        value={!!value}
        onChange={onChange}
      />
    </Field>
  );
}
