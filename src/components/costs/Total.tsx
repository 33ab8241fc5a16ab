import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { lengthOf } from "@/core/costs/months";
import type { CostsSummary } from "@/src/database/queries/costs";
import { formatIdr, formatNumber } from "@/src/lib/format";
import { Text } from "../ui/Text";
import { Stepper } from "./Stepper";

/** Rupiah run to many digits, and must fit between the arrows of a narrow phone. */
const sizeFor = (amount: string) =>
  amount.length <= 9 ? "hero" : amount.length <= 13 ? "title" : "heading";

export function Total({
  summary: { totalIdr, count, range },
  onStep,
}: {
  summary: CostsSummary;
  onStep: (direction: -1 | 1) => void;
}) {
  const { t } = useTranslation();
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
            variant={sizeFor(amount)}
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
