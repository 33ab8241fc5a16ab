import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from "react-native-svg";
import { CODE_RENEWAL_MS } from "@/core/cards/validity";
import { useFromClock } from "@/src/hooks/useFromClock";

const SIZE = 420;
const CENTRE = SIZE / 2;
const RIM = 92;
const TICKS = CODE_RENEWAL_MS / 1000;

/** The dial's centre is near the card's corner, so the ticks fill only the arc that shows. */
const FIRST_DEGREE = 87;
const SWEEP = 97;

function tickPath(index: number): string {
  const angle =
    ((FIRST_DEGREE + (SWEEP * index) / (TICKS - 1)) * Math.PI) / 180;
  const at = (radius: number) =>
    `${CENTRE + radius * Math.cos(angle)} ${CENTRE + radius * Math.sin(angle)}`;
  return `M${at(RIM - (index % 5 === 0 ? 17 : 10))}L${at(RIM)}`;
}

const PATHS = Array.from({ length: TICKS }, (_, index) => tickPath(index));

/** A rev counter behind the card's face. It climbs as the code ages, which no screenshot does. */
export const Dial = memo(function Dial({
  accent,
  glowOpacity,
}: {
  accent: string;
  glowOpacity: number;
}) {
  const glow = useId();
  const lit = useFromClock(
    (now) => Math.floor((now % CODE_RENEWAL_MS) / 1000) + 1,
  );
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Defs>
          <RadialGradient id={glow}>
            <Stop offset={0} stopColor={accent} stopOpacity={glowOpacity} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={CENTRE} cy={CENTRE} r={CENTRE} fill={`url(#${glow})`} />
        {[RIM - 28, RIM + 8, RIM + 56].map((radius) => (
          <Circle
            key={radius}
            cx={CENTRE}
            cy={CENTRE}
            r={radius}
            stroke={accent}
            strokeOpacity={0.2}
          />
        ))}
        <Path
          d={PATHS.slice(lit).join("")}
          stroke={accent}
          strokeOpacity={0.18}
          strokeWidth={2.5}
        />
        <Path
          d={PATHS.slice(0, lit).join("")}
          stroke={accent}
          strokeOpacity={0.6}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: 8 - CENTRE,
    right: 6 - CENTRE,
    pointerEvents: "none",
  },
});
