import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { CostsSummary } from "@/src/database/queries/costs";
import { formatIdr } from "@/src/lib/format";
import type { ExpenseCategory } from "@/src/registry/expenseCategories";
import { useColors } from "@/src/theme/useColors";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

const HEIGHT = 6;
const LEAST_PERCENT = 2;
const CAPSULE = { height: HEIGHT, rx: HEIGHT / 2 };

function Bar({
  category,
  totalIdr,
  share,
}: {
  category: ExpenseCategory;
  totalIdr: number;
  share: number;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="smallLabel" className="shrink">
          {t(`costs.categories.${category}`)}
        </Text>
        <Text figure variant="meta">
          {formatIdr(totalIdr)}
        </Text>
      </View>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect {...CAPSULE} width="100%" fill={colors.pressed} />
        <Rect
          {...CAPSULE}
          width={`${Math.max(LEAST_PERCENT, share * 100)}%`}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}

/** Each bar is a category's share of the total. */
export function CategoryChart({
  byCategory,
  totalIdr,
}: Pick<CostsSummary, "byCategory" | "totalIdr">) {
  const { t } = useTranslation();
  if (byCategory.length === 0) return null;
  return (
    <Card>
      <Text variant="caption">{t("costs.byCategory")}</Text>
      {byCategory.map((each, rank) => (
        <Bar
          key={rank}
          category={each.category}
          totalIdr={each.totalIdr}
          share={each.totalIdr / totalIdr}
        />
      ))}
    </Card>
  );
}
