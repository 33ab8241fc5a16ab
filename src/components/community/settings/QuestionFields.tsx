import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_FIELDS } from "@/core/communities/clubFields";
import { ASKS } from "@/core/communities/community";
import { newId } from "@/src/platform/random";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormChips, FormText, FormToggle } from "../../ui/Form";
import { Text } from "../../ui/Text";
import type { SettingsControl } from "./SettingsFields";

const DETAILS = [
  ["photo", "photoUrl"],
  ["phone", "phone"],
  ["vehicle", "vehicle"],
] as const;

/** The rules, and what an applicant is asked. */
export function QuestionFields({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  const questions = useFieldArray({ control, name: "form.questions" });
  return (
    <View className="gap-4">
      <FormText
        multiline
        control={control}
        name="rules"
        label={t("communities.fields.rules")}
      />
      <FormToggle
        control={control}
        name="form.mustAcceptRules"
        label={t("communities.form.mustAcceptRules")}
      />
      <Text tone="secondary">{t("communities.form.applicationHint")}</Text>
      {DETAILS.map(([detail, field]) => (
        <FormChips
          key={detail}
          control={control}
          name={`form.${detail}`}
          label={t(`communities.fields.${field}`)}
          options={ASKS.map((value) => ({
            value,
            label: t(`communities.form.ask.${value}`),
          }))}
        />
      ))}
      {questions.fields.map(({ id }, index) => {
        const n = index + 1;
        return (
          <Card key={id}>
            <FormText
              control={control}
              name={`form.questions.${index}.label`}
              label={t("communities.form.question", { n })}
            />
            <View className="flex-row items-end gap-3">
              <FormChips
                className="flex-1"
                control={control}
                name={`form.questions.${index}.kind`}
                label={t("communities.form.answerKind", { n })}
                options={(["text", "photo"] as const).map((value) => ({
                  value,
                  label: t(`communities.form.kind.${value}`),
                }))}
              />
              <IconButton
                icon={Trash}
                variant="danger"
                label={t("communities.form.removeQuestion", { n })}
                onPress={() => questions.remove(index)}
              />
            </View>
            <FormToggle
              control={control}
              name={`form.questions.${index}.required`}
              label={t("communities.form.questionRequired", { n })}
            />
          </Card>
        );
      })}
      {questions.fields.length < MAX_FIELDS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("communities.form.addQuestion")}
          onPress={() =>
            questions.append({
              id: newId(),
              label: "",
              kind: "text",
              required: false,
            })
          }
        />
      )}
    </View>
  );
}
