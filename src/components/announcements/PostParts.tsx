import Check from "lucide-react-native/icons/check";
import Pin from "lucide-react-native/icons/pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isOver } from "@/core/announcements/activities";
import type { Announcement } from "@/core/announcements/schemas";
import { Badge } from "@/src/components/ui/Badge";
import { tint } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { cn } from "@/src/lib/cn";
import { formatEventDay, formatPostedAt } from "@/src/lib/eventTime";
import { dotted } from "@/src/lib/format";
import { useFromClock } from "@/src/hooks/useFromClock";
import { useToday } from "@/src/hooks/useToday";

export interface PostProps {
  post: Announcement;
}

export const useIsOver = (post: Announcement) =>
  useFromClock((now) => isOver(post, now));

export function PostBadges({ post, isNew }: PostProps & { isNew?: boolean }) {
  const { t } = useTranslation();
  const { pinned, cancelled } = post;
  const over = useIsOver(post) && !cancelled;
  const going = post.going && !cancelled && !over;
  const backOn = !!post.previous?.cancelled && !cancelled && !over;
  if (!(isNew || backOn || pinned || cancelled || over || going)) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isNew && <Badge tone="success" label={t("announcements.new")} />}
      {backOn && <Badge tone="warning" label={t("announcements.backOn")} />}
      {pinned && <Badge icon={Pin} label={t("announcements.pinned")} />}
      {cancelled && (
        <Badge tone="danger" label={t("announcements.cancelled")} />
      )}
      {over && <Badge label={t("announcements.over")} />}
      {going && (
        <Badge
          tone="success"
          icon={Check}
          label={t("announcements.youAreGoing")}
        />
      )}
    </View>
  );
}

/** The day and month. The line beside it gives the date to screen readers. */
export function DateTile({ post }: PostProps) {
  const { eventAt, timeZone, cancelled } = post;
  const ahead = !useIsOver(post) && !cancelled;
  if (!eventAt) return null;
  const tone = ahead ? "success" : "secondary";
  return (
    <View
      aria-hidden
      className={cn(
        tint({ tone: ahead ? "success" : "neutral" }),
        "min-w-14 items-center self-start rounded-md px-1 py-1.5",
      )}
    >
      <Text variant="caption" tone={tone}>
        {formatEventDay({ eventAt, timeZone }, "MMM")}
      </Text>
      <Text figure variant="heading">
        {formatEventDay({ eventAt, timeZone }, "D")}
      </Text>
    </View>
  );
}

export function Byline({
  post,
  className,
}: PostProps & { className?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Text variant="meta" tone="muted" className={className}>
      {dotted(
        post.authorName,
        formatPostedAt(post.createdAt, today),
        post.editedAt && t("announcements.edited"),
      )}
    </Text>
  );
}
