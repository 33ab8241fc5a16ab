import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PhotoCarousel } from "@/src/components/media/PhotoCarousel";
import { StoryActions } from "@/src/components/stories/StoryActions";
import { StoryCard } from "@/src/components/stories/StoryCard";
import { Screen } from "@/src/components/ui/Screen";
import { Loaded, StaleNotice } from "@/src/components/ui/States";
import { useStory } from "@/src/hooks/stories/useStories";

export default function StoryScreen() {
  const { t } = useTranslation();
  const query = useStory(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t("stories.story")}>
      <StaleNotice query={query} />
      <Loaded query={query}>
        {(story) => (
          <>
            <StoryCard full story={story} />
            <PhotoCarousel urls={story.photoUrls} />
            <StoryActions story={story} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
