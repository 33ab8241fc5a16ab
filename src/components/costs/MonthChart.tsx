import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Mask, Path } from "react-native-svg";
import type { CostsSummary } from "@/src/database/queries/costs";
import { formatIdr } from "@/src/lib/format";
import { useColors } from "@/src/theme/useColors";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { formatMonth } from "./months";

const HEIGHT = 88;
const WIDEST_BAR = 16;
const LOWEST_BAR = 2;
const MOST_LABELS = 6;
/** Beyond this, reading every month aloud helps nobody. */
const MOST_SPOKEN = 24;

type Months = CostsSummary["byMonth"];

/**
 * Capsules are round-capped lines, so ten years of them are still a few paths. A fill starts below
 * its capsule and is cut to it, so its caps add nothing to its height.
 */
function Bars({ months, highest }: { months: Months; highest: number }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const step = width / months.length;
  const thickness = Math.min(WIDEST_BAR, step * 0.6);
  const rising = (at: number, from: number, length: number) =>
    `M${(at + 0.5) * step} ${from}v-${length}`;
  const capsules = months
    .map((_, at) => rising(at, HEIGHT - thickness / 2, HEIGHT - thickness))
    .join("");
  const spent = (inRange: boolean) =>
    months
      .map((month, at) => {
        if (month.inRange !== inRange || month.totalIdr === 0) return "";
        const height = (HEIGHT * month.totalIdr) / highest;
        return rising(at, HEIGHT + thickness / 2, Math.max(LOWEST_BAR, height));
      })
      .join("");
  const line = { strokeWidth: thickness, strokeLinecap: "round" } as const;
  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Mask id="capsules" maskUnits="userSpaceOnUse">
          <Path {...line} d={capsules} stroke="white" />
        </Mask>
        <Path {...line} d={capsules} stroke={colors.pressed} />
        <G mask="url(#capsules)">
          <Path {...line} d={spent(false)} stroke={colors.muted} />
          <Path {...line} d={spent(true)} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

/** A long range is labelled in equal parts, each by the month at its middle. */
function labelsOf(months: Months): string[] {
  const pattern = months.length > 12 ? "MMM 'YY" : "MMM";
  const count = months.length > 12 ? 4 : months.length;
  return Array.from({ length: count }, (_, at) => {
    const middle = months[Math.floor(((at + 0.5) * months.length) / count)];
    const label = middle ? formatMonth(middle.month, pattern) : "";
    return count > MOST_LABELS ? label.charAt(0) : label;
  });
}

export function MonthChart({ months }: { months: Months }) {
  const { t } = useTranslation();
  const highest = Math.max(...months.map((month) => month.totalIdr));
  if (highest === 0) return null;
  const spoken = months
    .slice(-MOST_SPOKEN)
    .map((each) => `${formatMonth(each.month)}: ${formatIdr(each.totalIdr)}`);
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{t("costs.byMonth")}</Text>
        <Text figure variant="meta" className="text-xs">
          {t("costs.highest", { amount: formatIdr(highest) })}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spoken.join("; ")}
        className="gap-2"
      >
        <Bars months={months} highest={highest} />
        <View className="flex-row">
          {labelsOf(months).map((label, at) => (
            <Text
              key={at}
              variant="meta"
              numberOfLines={1}
              className="flex-1 text-center text-xs"
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
