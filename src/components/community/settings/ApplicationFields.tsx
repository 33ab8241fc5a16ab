import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ASKS } from "@/core/communities/community";
import { FormChips, FormText, FormToggle } from "../../ui/Form";
import { Text } from "../../ui/Text";
import type { SettingsControl } from "./SettingsFields";

const DETAILS = [
  ["photo", "photoUrl"],
  ["phone", "phone"],
  ["vehicle", "vehicle"],
] as const;

/** The rules, and the details that an applicant is asked for. */
export function ApplicationFields({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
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
    </View>
  );
}
