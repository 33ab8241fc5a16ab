import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import Users from "lucide-react-native/icons/users";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { postPath } from "@/core/announcements/links";
import { WholePhoto } from "@/src/components/media/WholePhoto";
import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { cn } from "@/src/lib/cn";
import { formatEventClock, formatEventDays } from "@/src/lib/eventTime";
import { PostText } from "./PostText";
import { Byline, DateTile, PostBadges, type PostProps } from "./PostParts";
import { ScheduleChanges } from "./ScheduleChanges";

function Count({ icon, label }: { icon: LucideIcon; label: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={14} color="muted" />
      <Text figure variant="meta" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function ActivityLines({ post }: PostProps) {
  const { eventAt, place } = post;
  const { t } = useTranslation();
  return (
    <>
      {eventAt ? (
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="meta">
            {formatEventDays({ ...post, eventAt }, "ddd, D MMM")}
          </Text>
          <Text variant="meta" tone="ink" className="shrink">
            {formatEventClock({ ...post, eventAt })}
          </Text>
        </View>
      ) : (
        <Text variant="meta">{t("announcements.undated")}</Text>
      )}
      {place ? (
        <Text variant="meta" numberOfLines={1}>
          {place}
        </Text>
      ) : null}
    </>
  );
}

interface PostCardProps extends PostProps {
  isNew?: boolean;
  /** Leaves out the poster and most of the text, for the sections above the feed. */
  compact?: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  isNew,
  compact,
}: PostCardProps) {
  const { t } = useTranslation();
  const activity = post.kind === "activity";
  return (
    <Card
      onPress={() => router.push(postPath(post))}
      className={cn("gap-2.5", isNew && "border-success/40")}
    >
      <View className="flex-row gap-3">
        <DateTile post={post} />
        <View className="flex-1 gap-1">
          <PostBadges post={post} isNew={isNew} />
          <Text
            variant="strong"
            numberOfLines={3}
            tone={post.cancelled ? "secondary" : "ink"}
            className={cn(post.cancelled && "line-through")}
          >
            {post.title}
          </Text>
          {activity ? (
            <ActivityLines post={post} />
          ) : post.body ? (
            <PostText
              text={post.body}
              variant="preview"
              lines={compact ? 2 : 6}
            />
          ) : null}
        </View>
      </View>
      {post.previous && <ScheduleChanges post={post} />}
      {post.posterUrl && !compact && <WholePhoto url={post.posterUrl} />}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {activity ? (
          <Count
            icon={Users}
            label={t("announcements.goingCount", { count: post.goingCount })}
          />
        ) : (
          <Byline post={post} className="shrink grow" />
        )}
        {post.readCount !== null && (
          <Count
            icon={Eye}
            label={t("announcements.readBy", { count: post.readCount })}
          />
        )}
        {activity && post.editedAt && (
          <Text variant="meta" tone="muted">
            {t("announcements.edited")}
          </Text>
        )}
      </View>
    </Card>
  );
});
