import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { usePost } from "@/src/hooks/announcements/useCommunityFeed";
import type { Activity } from "@/src/services/attendance/checkIns";
import { WithCommunity } from "../community/WithCommunity";

export interface ActivityScreenProps {
  community: Community;
  activity: Activity;
  /** Unknown offline, unless the phone has saved the post. Checking in works without it. */
  title: string | undefined;
}

/** Opens an admin's screen for the activity that the address names. */
export function WithActivity({
  screen: ActivityScreen,
}: {
  screen: ComponentType<ActivityScreenProps>;
}) {
  const { t } = useTranslation();
  const { id, postId } = useLocalSearchParams<{ id: string; postId: string }>();
  const title = usePost(id, postId).data?.title;
  const activity = { id: postId, communityId: id };
  return (
    <WithCommunity adminsOnly title={t("attendance.title")}>
      {(community) => (
        <ActivityScreen
          community={community}
          activity={activity}
          title={title}
        />
      )}
    </WithCommunity>
  );
}
