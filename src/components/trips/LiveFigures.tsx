import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { elapsedMs, isTooCoarse, type Tracker } from "@/core/trips/tracker";
import { useStayAwake } from "@/src/hooks/useStayAwake";
import { useLocationAccess } from "@/src/hooks/trips/useLocationAccess";
import {
  formatDuration,
  useTripFigures,
} from "@/src/hooks/trips/useTripFigures";
import { Badge } from "../ui/Badge";
import { Text } from "../ui/Text";

export function LiveFigures({ tracker }: { tracker: Tracker }) {
  const { t } = useTranslation();
  const { length } = useTripFigures();
  const running = tracker.resumedAt !== null;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  // Without the background permission, a screen that locks would end the route.
  const access = useLocationAccess().data;
  useStayAwake(running && access !== "always");
  const state = !running
    ? "paused"
    : isTooCoarse(tracker, now)
      ? "weakSignal"
      : "recording";
  return (
    <View className="items-center">
      <Badge
        tone={state === "recording" ? "success" : "warning"}
        label={t(`trips.${state}`)}
      />
      <Text figure variant="hero">
        {length(tracker.distanceM)}
      </Text>
      <Text figure role="timer" variant="subheading" tone="secondary">
        {formatDuration(elapsedMs(tracker, now) / 1000)}
      </Text>
    </View>
  );
}
