import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { HiddenAuthors } from "@/src/components/stories/HiddenAuthors";
import { StoryCard } from "@/src/components/stories/StoryCard";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useFeed } from "@/src/hooks/stories/useStories";

export default function StoriesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      title={t("stories.title")}
      subtitle={t("stories.subtitle")}
      layout="fill"
      actions={<HiddenAuthors />}
    >
      <List
        {...useFeed()}
        refreshable
        keyOf={({ id }) => id}
        renderItem={(story) => <StoryCard story={story} />}
        empty={
          <EmptyState
            icon={Images}
            title={t("stories.empty")}
            hint={t("stories.emptyHint")}
            action={{
              label: t("stories.toTrips"),
              onPress: () => router.navigate("/trips"),
            }}
          />
        }
      />
    </Screen>
  );
}
