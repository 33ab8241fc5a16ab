import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { cardColorsOf } from "@/core/cards/colors";
import { Field, TextField } from "../ui/Field";

const SUGGESTIONS = [
  ["standard", null],
  ["black", "#18181b"],
  ["blue", "#1d4ed8"],
  ["teal", "#0f766e"],
  ["purple", "#6b21a8"],
  ["red", "#b91c1c"],
  ["orange", "#f97316"],
  ["yellow", "#facc15"],
  ["pink", "#f9a8d4"],
  ["silver", "#d4d4d8"],
] as const;

interface Props {
  value: string | null;
  onChange: (color: string | null) => void;
  invalid: boolean;
}

export function CardColorField({ value, onChange, invalid }: Props) {
  const { t } = useTranslation();
  function type(typed: string) {
    const digits = typed.replace(/[#\s]/g, "").toLowerCase();
    onChange(digits ? `#${digits}` : null);
  }
  return (
    <>
      <Field label={t("cards.design.color")}>
        <View
          role="radiogroup"
          aria-label={t("cards.design.color")}
          className="flex-row flex-wrap gap-2"
        >
          {SUGGESTIONS.map(([name, color]) => {
            const { background, text } = cardColorsOf(color);
            return (
              <Pressable
                key={name}
                role="radio"
                aria-label={t(`cards.design.colors.${name}`)}
                aria-checked={color === value}
                onPress={() => onChange(color)}
                className="h-11 grow basis-1/6 items-center justify-center rounded-md border border-line active:opacity-70"
                style={{ backgroundColor: background }}
              >
                {color === value && (
                  <Check aria-hidden size={20} color={text} />
                )}
              </Pressable>
            );
          })}
        </View>
      </Field>
      <TextField
        label={t("cards.design.colorCode")}
        prefix="#"
        autoCapitalize="none"
        autoCorrect={false}
        value={value?.slice(1) ?? ""}
        onChangeText={type}
        error={invalid ? t("cards.design.colorCodeHint") : undefined}
      />
    </>
  );
}
