import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { lengthOf } from "@/core/costs/months";
import type { CostsSummary } from "@/src/database/queries/costs";
import { formatIdr, formatNumber } from "@/src/lib/format";
import { Text } from "../ui/Text";
import { Stepper } from "./Stepper";

/** The padding and the two arrows. */
const BESIDE = 128;
const DIGIT_WIDTHS = [
  ["hero", 25],
  ["title", 16],
] as const;

/** Rupiah run to many digits, and must fit between the arrows of a narrow phone. */
const sizeFor = (amount: string, width: number) =>
  DIGIT_WIDTHS.find(
    ([, digit]) => amount.length * digit <= width - BESIDE,
  )?.[0] ?? "subheading";

export function Total({
  summary: { totalIdr, count, range },
  onStep,
}: {
  summary: CostsSummary;
  onStep: (direction: -1 | 1) => void;
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const amount = formatIdr(totalIdr);
  const months = lengthOf(range);
  const facts = [t("costs.count", { count, n: formatNumber(count) })];
  if (months > 1 && count > 0)
    facts.push(t("costs.average", { amount: formatIdr(totalIdr / months) }));
  return (
    <View>
      <Stepper labels={[t("costs.earlier"), t("costs.later")]} onStep={onStep}>
        <View className="min-h-14 justify-center">
          <Text
            figure
            testID="costs-total"
            variant={sizeFor(amount, width)}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amount}
          </Text>
        </View>
      </Stepper>
      <Text variant="meta" className="text-center">
        {facts.join(" · ")}
      </Text>
    </View>
  );
}
