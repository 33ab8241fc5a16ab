import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { useInbox } from "@/src/hooks/announcements/useInbox";
import { useMarkAllRead } from "@/src/hooks/announcements/usePostActions";
import { NewsBell } from "./NewsBell";

const useFeedState = (id: string) =>
  useInbox()?.communities.find(({ communityId }) => communityId === id);

function HeadingWithBell({
  communityId,
  ...section
}: ComponentProps<typeof Section> & { communityId: string }) {
  const { t } = useTranslation();
  const muted = useFeedState(communityId)?.muted ?? false;
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Section {...section} />
        </View>
        <NewsBell communityId={communityId} muted={muted} />
      </View>
      {!muted && <NotificationPrompt reason={t("announcements.notifyNews")} />}
    </View>
  );
}

export function UpcomingHeading(props: {
  communityId: string;
  /** What to say where no activity is listed below. */
  none?: "noUpcoming" | "noOtherUpcoming";
  /** No other heading follows to carry the bell. */
  last: boolean;
}) {
  const { t } = useTranslation();
  const { communityId } = props;
  const section = {
    title: t("announcements.upcoming"),
    action: {
      label: t("announcements.past"),
      onPress: () => router.push(`/community/${communityId}/past`),
    },
  };
  if (props.last)
    return <HeadingWithBell communityId={communityId} {...section} />;
  return (
    <Section {...section}>
      {props.none && (
        <Text variant="meta">{t(`announcements.${props.none}`)}</Text>
      )}
    </Section>
  );
}

export function LatestHeading(props: {
  communityId: string;
  onCleared: () => void;
}) {
  const { t } = useTranslation();
  const markAllRead = useMarkAllRead(props.communityId, props.onCleared);
  const feed = useFeedState(props.communityId);
  const clear = feed?.unread
    ? {
        label: t("announcements.markAllRead"),
        onPress: () => markAllRead.run(feed.lastPosition),
      }
    : undefined;
  return (
    <HeadingWithBell
      communityId={props.communityId}
      title={t("announcements.latest")}
      action={clear}
    />
  );
}
