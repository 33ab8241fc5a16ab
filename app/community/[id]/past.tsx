import { useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";
import { listPastActivities } from "@/core/announcements/routes";
import { PostCard } from "@/src/components/announcements/PostCard";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useServerPages } from "@/src/hooks/useServerQuery";

export default function PastActivitiesScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const past = useServerPages(listPastActivities, { params: { id } });
  return (
    <Screen layout="fill" title={t("announcements.past")}>
      <List
        refreshable
        {...past}
        keyOf={(post) => post.id}
        renderItem={(post) => <PostCard compact post={post} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t("announcements.noPast")}
            hint={t("announcements.noPastHint")}
          />
        }
      />
    </Screen>
  );
}
