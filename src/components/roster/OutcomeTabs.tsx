import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import {
  OUTCOMES,
  type Outcome,
  type Report,
} from "@/core/roster/reportSchema";
import { cn } from "@/src/lib/cn";
import { formatNumber } from "@/src/lib/format";
import { tint } from "../ui/Icon";
import { Text } from "../ui/Text";

interface OutcomeTabsProps {
  counts: Report["counts"];
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** How many rows have each outcome. The chosen one is listed below. */
export function OutcomeTabs({ counts, value, onChange }: OutcomeTabsProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("roster.rows")}
      className="flex-row flex-wrap gap-2"
    >
      {OUTCOMES.map((outcome) => {
        const alarming = outcome === "bad" && counts.bad > 0;
        const chosen = outcome === value;
        const [count, label] = [
          formatNumber(counts[outcome]),
          t(`roster.outcomes.${outcome}`),
        ];
        return (
          <Pressable
            key={outcome}
            role="radio"
            aria-checked={chosen}
            aria-label={`${count} ${label}`}
            onPress={() => onChange(outcome)}
            className={cn(
              tint({
                tone: !chosen ? "neutral" : alarming ? "danger" : "success",
              }),
              "min-w-16 grow items-center rounded-md px-2 py-2.5 active:opacity-70",
            )}
          >
            <Text figure variant="strong" tone={alarming ? "danger" : "ink"}>
              {count}
            </Text>
            <Text variant="meta" className="text-center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
