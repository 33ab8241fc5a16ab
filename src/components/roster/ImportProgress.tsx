import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { counted } from "../community/words";

const TICK_MS = 100;

/**
 * An import is one request and one transaction, with nothing to report midway. The preview did
 * most of the same work, so its time paces the bar, which never fills before the answer.
 */
export function ImportProgress({
  count,
  previewMs,
}: {
  count: number;
  previewMs: number;
}) {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs((ms) => ms + TICK_MS),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, []);
  const label = t("roster.importing", counted(count));
  return (
    <View role="status" className="gap-2 py-1">
      <Text variant="label">{label}</Text>
      <ProgressBar
        label={label}
        fraction={0.95 * (1 - Math.exp(-elapsedMs / (previewMs + TICK_MS)))}
      />
      <Text variant="meta">{t("roster.importingHint")}</Text>
    </View>
  );
}
