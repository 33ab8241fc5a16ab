import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatMemberNo } from "@/core/communities/numbers";
import {
  settingsFormSchema,
  type SettingsInput,
  type SettingsOutput,
} from "@/core/communities/settingsForm";
import { TIME_ZONES, ZONES } from "@/core/dates";
import { FormPhoto } from "../../media/PhotoField";
import { FieldPair } from "../../ui/Field";
import { FormChips, FormText, FormToggle } from "../../ui/Form";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { TermSettings } from "../approval/TermSettings";

export type SettingsControl = Control<SettingsInput, unknown, SettingsOutput>;

const formatSchema = settingsFormSchema.in.pick({
  numberPrefix: true,
  numberDigits: true,
  nextNumber: true,
});

function NumberFields({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  const [numberPrefix, numberDigits, nextNumber] = useWatch({
    control,
    name: ["numberPrefix", "numberDigits", "nextNumber"],
  });
  const format = formatSchema.safeParse({
    numberPrefix,
    numberDigits,
    nextNumber,
  }).data;
  return (
    <View className="gap-1.5">
      <FieldPair>
        <FormText
          className="flex-[3]"
          control={control}
          name="numberPrefix"
          label={t("communities.fields.numberPrefix")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText
          className="flex-[2]"
          control={control}
          name="numberDigits"
          label={t("communities.fields.numberDigits")}
          inputMode="numeric"
        />
        <FormText
          className="flex-[4]"
          control={control}
          name="nextNumber"
          label={t("communities.fields.nextNumber")}
          inputMode="numeric"
        />
      </FieldPair>
      {format && (
        <Text variant="meta">
          {t("communities.form.numberPreview", {
            memberNo: formatMemberNo(format, format.nextNumber),
          })}
        </Text>
      )}
    </View>
  );
}

export function SettingsFields({
  control,
  founding,
}: {
  control: SettingsControl;
  founding: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t("communities.fields.name")}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="city"
        label={t("communities.fields.city")}
        autoCapitalize="words"
      />
      <FormText
        multiline
        control={control}
        name="description"
        label={t("communities.fields.description")}
      />
      <FormPhoto
        control={control}
        name="logoUrl"
        label={t("communities.fields.logoUrl")}
      />
      <Section title={t("communities.form.joining")}>
        <View className="gap-4">
          <FormChips
            control={control}
            name="joinMode"
            label={t("communities.form.joinMode")}
            options={(["approval", "open"] as const).map((value) => ({
              value,
              label: t(`communities.joinMode.${value}`),
            }))}
          />
          <FormToggle
            control={control}
            name="listed"
            label={t("communities.fields.listed")}
            hint={t("communities.form.listedHint")}
          />
        </View>
      </Section>
      <Section title={t("communities.form.membership")}>
        <View className="gap-4">
          {founding && (
            <FormToggle
              control={control}
              name="cardEnabled"
              label={t("communities.fields.cardEnabled")}
              hint={t("communities.form.cardHint")}
            />
          )}
          <TermSettings control={control} />
          <NumberFields control={control} />
          {founding && (
            <FormText
              control={control}
              name="memberNo"
              label={t("communities.form.ownNumber")}
              hint={t("communities.form.ownNumberHint")}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <FormChips
            control={control}
            name="timeZone"
            label={t("communities.fields.timeZone")}
            hint={t("communities.form.zoneHint")}
            options={TIME_ZONES.map((value) => ({
              value,
              label: ZONES[value].label,
            }))}
          />
        </View>
      </Section>
    </>
  );
}
