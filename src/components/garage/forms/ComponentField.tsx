import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { componentKey, PRESET_IDS, presetName } from "@/core/garage/components";
import { Chip } from "@/src/components/ui/Choice";
import { FormText, type Bound } from "@/src/components/ui/Form";
import { currentLanguage } from "@/src/i18n";
import type { Suggestion } from "@/src/registry/intervals";
import { nameOf } from "../words";

interface ComponentFieldProps {
  /** Offered first, such as the components that have reminders. */
  familiar?: string[];
  suggestions: Suggestion[];
  onPick: (component: string) => void;
}

/** Free text, with the known components that match it one tap away. */
export function ComponentField<Values extends FieldValues>({
  familiar = [],
  suggestions,
  onPick,
  ...bound
}: Bound<Values> & ComponentFieldProps) {
  const { t } = useTranslation();
  const typed: string = useWatch(bound) ?? "";
  const presets = [...suggestions.map(({ preset }) => preset), ...PRESET_IDS];
  const names = new Set([
    ...familiar.map(nameOf),
    ...presets.map((id) => presetName(id, currentLanguage())),
  ]);
  const offered = names.has(typed)
    ? []
    : [...names].filter(
        (name) =>
          name.toLowerCase().includes(typed.trim().toLowerCase()) ||
          componentKey(name) === componentKey(typed),
      );
  return (
    <View className="gap-2">
      <FormText<Values>
        label={t("garage.field.component")}
        autoComplete="off"
        {...bound}
      />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {offered.slice(0, 10).map((name) => (
            <Chip key={name} label={name} onPress={() => onPick(name)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
