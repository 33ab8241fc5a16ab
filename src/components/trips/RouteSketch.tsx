import Route from "lucide-react-native/icons/route";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import {
  project,
  withoutLonePoints,
  type Segments,
} from "@/core/trips/geometry";
import { cn } from "@/src/lib/cn";
import { StreetMap } from "@/src/platform/StreetMap";
import { useColors } from "@/src/theme/useColors";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const [WIDTH, HEIGHT, MARGIN] = [328, 208, 24];

function Lines({ segments }: { segments: Segments }) {
  const colors = useColors();
  const lines = project(segments, WIDTH, HEIGHT, MARGIN);
  const path = lines
    .map(
      (line) =>
        `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`,
    )
    .join("");
  const dot = (at: [number, number] | undefined, fill: string) =>
    at && (
      <Circle
        cx={at[0]}
        cy={at[1]}
        r={6}
        fill={fill}
        stroke={colors.paper}
        strokeWidth={2}
      />
    );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.success}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dot(lines[0]?.[0], colors.accent)}
      {dot(lines.at(-1)?.at(-1), colors.danger)}
    </Svg>
  );
}

interface RouteSketchProps {
  /** Already thinned for drawing. */
  segments: Segments;
  /** Over the streets, where the phone has a map. */
  onMap?: boolean;
  emptyText?: string;
  className?: string;
}

export const RouteSketch = memo(function RouteSketch({
  segments,
  onMap,
  emptyText,
  className,
}: RouteSketchProps) {
  const { t } = useTranslation();
  const lines = withoutLonePoints(segments);
  const box = cn("h-52 items-center justify-center gap-2 bg-input", className);
  if (lines.length === 0) {
    return (
      <View className={box}>
        <Icon icon={Route} size={28} color="muted" />
        <Text variant="meta">{emptyText ?? t("trips.noRoute")}</Text>
      </View>
    );
  }
  return (
    <View role="img" accessible aria-label={t("trips.route")} className={box}>
      {onMap && StreetMap ? (
        <StreetMap segments={lines} />
      ) : (
        <Lines segments={lines} />
      )}
    </View>
  );
});
