import { router } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Story } from "@/core/stories/routes";
import { useLike } from "@/src/hooks/stories/useStories";
import { useTripFigures } from "@/src/hooks/trips/useTripFigures";
import { dotted, formatDate } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Photo } from "../media/Photo";
import { RouteSketch } from "../trips/RouteSketch";
import { IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** In the feed it opens the Story. In `full` it is the Story, whose photos follow it. */
export function StoryCard({ story, full }: { story: Story; full?: boolean }) {
  const { t } = useTranslation();
  const { length, span } = useTripFigures();
  const like = useLike();
  const { id, author, title, liked } = story;
  const cover = full ? undefined : story.photoUrls[0];
  const content = (
    <>
      <View className="flex-row items-center gap-3 p-3">
        <Avatar url={author.avatarUrl} name={author.displayName} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {dotted(formatDate(story.createdAt), story.communityName)}
          </Text>
        </View>
      </View>
      {cover ? (
        <Photo url={cover} className="h-52 w-full" />
      ) : (
        <RouteSketch onMap={full} segments={story.route} />
      )}
      <View className="gap-1 px-4 pt-3">
        <Text variant="strong">{title}</Text>
        {story.caption ? (
          <Text numberOfLines={full ? undefined : 3}>{story.caption}</Text>
        ) : null}
      </View>
    </>
  );
  return (
    <Card className="gap-0 p-0">
      {full ? (
        content
      ) : (
        <Touchable
          role="button"
          className="active:bg-pressed"
          onPress={() => router.push(`/story/${id}`)}
        >
          {content}
        </Touchable>
      )}
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-3">
        <Text figure variant="smallLabel" tone="secondary" className="flex-1">
          {dotted(length(story.distanceM), span(story.durationS))}
        </Text>
        <Text figure variant="meta">
          {t("stories.likes", { count: story.likeCount })}
        </Text>
        <IconButton
          icon={Heart}
          variant={liked ? "primary" : "secondary"}
          label={t(liked ? "stories.unlike" : "stories.like")}
          busy={like.busy}
          onPress={() => like.run({ id, liked: !liked })}
        />
      </View>
    </Card>
  );
}
