import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { factsOf } from "@/core/announcements/words";
import { tint } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { currentLanguage } from "@/src/i18n";
import { cn } from "@/src/lib/cn";
import { useIsOver, type PostProps } from "./PostParts";

/** An activity's old time or place beside the new, for as long as anyone might go by the old. */
export function ScheduleChanges({ post }: PostProps) {
  const { t } = useTranslation();
  const over = useIsOver(post);
  if (!post.previous || post.cancelled || over) return null;
  const changes = factsOf(post, currentLanguage()).filter(({ was }) => was);
  if (changes.length === 0) return null;
  return (
    <View
      className={cn(tint({ tone: "warning" }), "gap-2 rounded-md px-3 py-2.5")}
    >
      {changes.map(({ kind, was, now }) => (
        <View key={kind} className="gap-0.5">
          <Text variant="caption" tone="warning">
            {t(`announcements.moved.${kind}`)}
          </Text>
          <View className="flex-row flex-wrap gap-x-1.5">
            <Text variant="meta" className="shrink line-through">
              {was}
            </Text>
            <Text variant="smallLabel" className="shrink">
              → {now}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
