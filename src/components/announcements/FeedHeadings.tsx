import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { IconButton } from "@/src/components/ui/Button";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { useInbox } from "@/src/hooks/announcements/useInbox";
import {
  useMarkAllRead,
  useMute,
} from "@/src/hooks/announcements/usePostActions";

export function UpcomingHeading(props: { communityId: string; any: boolean }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t("announcements.upcoming")}
      action={{
        label: t("announcements.past"),
        onPress: () => router.push(`/community/${props.communityId}/past`),
      }}
    >
      {!props.any && (
        <Text variant="meta">{t("announcements.noUpcoming")}</Text>
      )}
    </Section>
  );
}

export function LatestHeading(props: {
  communityId: string;
  onCleared: () => void;
}) {
  const { t } = useTranslation();
  const mute = useMute(props.communityId);
  const markAllRead = useMarkAllRead(props.communityId, props.onCleared);
  const entry = useInbox()?.communities.find(
    ({ communityId }) => communityId === props.communityId,
  );
  const clear = entry?.unread
    ? {
        label: t("announcements.markAllRead"),
        onPress: () => markAllRead.run(entry.lastPosition),
      }
    : undefined;
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Section title={t("announcements.latest")} action={clear} />
        </View>
        <IconButton
          icon={entry?.muted ? BellOff : Bell}
          label={t(`announcements.${entry?.muted ? "unmute" : "mute"}`)}
          busy={mute.busy}
          onPress={() => mute.run(!entry?.muted)}
        />
      </View>
      {!entry?.muted && (
        <NotificationPrompt reason={t("announcements.notifyNews")} />
      )}
    </View>
  );
}
