import { useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { listAttendees } from "@/core/announcements/routes";
import { Avatar } from "@/src/components/media/Avatar";
import { List } from "@/src/components/ui/List";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { usePost } from "@/src/hooks/announcements/useCommunityFeed";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted } from "@/src/lib/format";

export default function AttendeesScreen() {
  const { t } = useTranslation();
  const { id, postId } = useLocalSearchParams<{ id: string; postId: string }>();
  const post = usePost(id, postId).data;
  const attendees = useServerPages(listAttendees, { params: { id: postId } });
  return (
    <Screen
      layout="fill"
      title={t("announcements.whoIsGoing")}
      subtitle={
        post &&
        dotted(
          t("announcements.goingCount", { count: post.goingCount }),
          post.title,
        )
      }
    >
      <List
        refreshable
        {...attendees}
        keyOf={({ membershipId }) => membershipId}
        renderItem={({ name, memberNo, photoUrl }) => (
          <Row
            title={name}
            meta={memberNo}
            leading={<Avatar url={photoUrl} name={name} />}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t("announcements.nobodyGoing")}
            hint={t("announcements.nobodyGoingHint")}
          />
        }
      />
    </Screen>
  );
}
