import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ASKS } from "@/core/communities/community";
import type { DuesPurpose } from "@/core/communities/dues";
import { typedCost } from "@/core/typed";
import { formatError, formatNumber } from "@/src/lib/format";
import { FieldPair, TextField } from "../../ui/Field";
import { FormChips, FormText, useField } from "../../ui/Form";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import type { SettingsControl } from "../settings/SettingsFields";

const asText = (amount: number) => (amount ? formatNumber(amount) : "");

/** The form holds the number, or NaN, which it refuses, while the text is not an amount. */
function AmountInput({
  control,
  purpose,
}: {
  control: SettingsControl;
  purpose: DuesPurpose;
}) {
  const { t } = useTranslation();
  const { value, onChange, ref, error } = useField({
    control,
    name: `dues.${purpose}Idr`,
  });
  const [typed, setTyped] = useState(asText(Number(value)));
  const read = typedCost.safeParse(typed);
  return (
    <TextField
      ref={ref}
      className="flex-1"
      label={t(`approvals.dues.${purpose}`)}
      prefix="Rp"
      placeholder="0"
      inputMode="numeric"
      value={typed}
      error={error && formatError(read.error?.issues[0]?.message ?? "invalid")}
      onBlur={() => read.success && setTyped(asText(read.data))}
      onChangeText={(text) => {
        setTyped(text);
        onChange(typedCost.safeParse(text).data ?? Number.NaN);
      }}
    />
  );
}

export function DuesSettings({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  return (
    <Section title={t("approvals.dues.title")}>
      <View className="gap-4">
        <Text variant="meta">{t("approvals.dues.settingsHint")}</Text>
        <FieldPair>
          <AmountInput control={control} purpose="join" />
          <AmountInput control={control} purpose="renew" />
        </FieldPair>
        <FormText
          multiline
          inputClassName="min-h-20"
          control={control}
          name="dues.instructions"
          label={t("approvals.dues.instructions")}
          hint={t("approvals.dues.instructionsHint")}
        />
        <FormChips
          control={control}
          name="dues.proof"
          label={t("approvals.dues.proof")}
          options={ASKS.map((value) => ({
            value,
            label: t(`communities.form.ask.${value}`),
          }))}
        />
      </View>
    </Section>
  );
}
