import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CODE_RENEWAL_MS } from "@/core/cards/validity";
import { useFromClock } from "@/src/hooks/useFromClock";
import { cn } from "@/src/lib/cn";
import { formatAs } from "@/src/lib/format";
import { Text } from "../ui/Text";

/** A running clock and a countdown, by which anyone can tell the card from a picture of it. */
export function LiveLine() {
  const { t } = useTranslation();
  const second = useFromClock((now) => Math.floor(now / 1000));
  const period = CODE_RENEWAL_MS / 1000;
  const left = period - (second % period);
  return (
    <View className="gap-2 self-stretch">
      <View className="h-1 overflow-hidden rounded-full bg-print/10">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${(100 * left) / period}%` }}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-1.5">
          <View
            className={cn(
              "rounded-full p-1",
              second % 2 === 0 ? "bg-accent/30" : "bg-accent/0",
            )}
          >
            <View className="h-2 w-2 rounded-full bg-accent" />
          </View>
          <Text
            figure
            variant="smallLabel"
            tone="onAccent"
            className="font-bold"
          >
            {t("cards.live")} {formatAs(second * 1000, "HH:mm:ss")}
          </Text>
        </View>
        <Text figure variant="meta" className="text-print/60">
          {t("cards.renewsIn", { seconds: left })}
        </Text>
      </View>
    </View>
  );
}
