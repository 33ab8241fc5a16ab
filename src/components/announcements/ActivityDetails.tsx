import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { attendanceRefusal } from "@/core/announcements/activities";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconTile } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import {
  useAddToCalendar,
  useGoing,
} from "@/src/hooks/announcements/usePostActions";
import { formatEventClock, formatEventDays } from "@/src/lib/eventTime";
import { useFromClock } from "@/src/hooks/useFromClock";
import { PostText } from "./PostText";
import type { PostProps } from "./PostParts";

function Line({ icon, children }: PropsWithChildren<{ icon: LucideIcon }>) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <View className="flex-1">{children}</View>
    </View>
  );
}

export const useTakesAnswers = ({ post }: PostProps): boolean =>
  useFromClock((now) => !attendanceRefusal(post, now));

export function ActivityDetails({ post }: PostProps) {
  const { t } = useTranslation();
  const calendar = useAddToCalendar(post);
  const { id, communityId, eventAt, place } = post;
  const open = useTakesAnswers({ post });
  return (
    <>
      <Card>
        <Line icon={CalendarDays}>
          <Text variant="label">
            {eventAt
              ? formatEventDays({ ...post, eventAt }, "dddd, D MMMM")
              : t("announcements.undated")}
          </Text>
          {eventAt && (
            <Text figure tone="secondary">
              {formatEventClock({ ...post, eventAt })}
            </Text>
          )}
        </Line>
        {place ? (
          <Line icon={MapPin}>
            <PostText text={place} variant="label" />
          </Line>
        ) : null}
        <Line icon={Users}>
          <View className="flex-row flex-wrap items-center justify-between">
            <Text variant="label">
              {t("announcements.goingCount", { count: post.goingCount })}
            </Text>
            {post.goingCount > 0 && (
              <Button
                variant="ghost"
                shape="pill"
                className="-mr-2 px-2"
                label={t("announcements.whoIsGoing")}
                onPress={() =>
                  router.push(`/community/${communityId}/post/${id}/going`)
                }
              />
            )}
          </View>
        </Line>
        {eventAt && open && (
          <Button
            variant="secondary"
            icon={CalendarPlus}
            label={t("announcements.addToCalendar")}
            busy={calendar.busy}
            onPress={calendar.run}
          />
        )}
      </Card>
      {post.going && open && (
        <NotificationPrompt reason={t("announcements.notifyActivity")} />
      )}
    </>
  );
}

export function GoingChoice({ post }: PostProps) {
  const { t } = useTranslation();
  const { run, busy } = useGoing(post);
  return (
    <>
      <Text variant="caption">{t("announcements.areYouGoing")}</Text>
      <View
        role="radiogroup"
        aria-label={t("announcements.areYouGoing")}
        className="flex-row gap-2.5"
      >
        {[true, false].map((going) => {
          const chosen = post.going === going;
          return (
            <Button
              key={String(going)}
              role="radio"
              aria-checked={chosen}
              className="flex-1 px-2"
              variant={!chosen ? "secondary" : going ? "primary" : "danger"}
              icon={going ? Check : X}
              label={t(`announcements.${going ? "going" : "notGoing"}`)}
              disabled={busy}
              onPress={() => run(going)}
            />
          );
        })}
      </View>
    </>
  );
}
