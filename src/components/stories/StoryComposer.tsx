import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { hasAccess } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import type { RecordOf } from "@/core/records";
import { PRIVATE_RADIUS_M, publicRoute } from "@/core/stories/publicRoute";
import { createStory, storyContent } from "@/core/stories/routes";
import { useMyCommunities } from "@/src/hooks/communities/useMyCommunities";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { STORY_PATHS } from "@/src/hooks/stories/useStories";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { uploadNow } from "@/src/services/media/uploads";
import { flush } from "@/src/services/sync";
import { FormPhotos } from "../media/PhotoField";
import { RouteSketch } from "../trips/RouteSketch";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormChips, FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";

export function StoryComposer({ trip }: { trip: RecordOf<"trip"> }) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const id = useRef(newId());
  const route = useMemo(() => publicRoute(trip), [trip]);
  const joined =
    useMyCommunities().items?.filter(
      (club) => club.membership && hasAccess(club.membership, todayIn(club)),
    ) ?? [];
  const { form, button } = useSendForm(
    storyContent,
    { caption: "", photoUrls: trip.photoUrls, communityId: null },
    {
      invalidates: STORY_PATHS,
      onward: () => router.dismissTo("/story"),
      async send({ caption, photoUrls, communityId = null }) {
        // The server takes the snapshot, so the trip has to be there first.
        await Promise.all([flush(), uploadNow(photoUrls)]);
        const story = await api(createStory, {
          body: {
            id: id.current,
            tripId: trip.id,
            caption,
            photoUrls,
            communityId,
            visibility: communityId ? "community" : "public",
          },
        });
        // An earlier try, whose answer was lost, may have published it to more people than are chosen now.
        if (
          story.communityId !== communityId ||
          story.caption !== caption ||
          story.photoUrls.length !== photoUrls.length
        ) {
          id.current = newId();
          throw new Problem("alreadyPublished");
        }
      },
    },
  );
  const audiences = [
    { value: null, label: t("stories.public"), icon: Globe },
    ...joined.map((club) => ({
      value: club.id,
      label: club.name,
      icon: Users,
    })),
  ];
  return (
    <Screen
      title={t("stories.compose")}
      subtitle={trip.title}
      layout="form"
      footer={<Button label={t("stories.publish")} {...button} />}
    >
      <RouteSketch segments={route} className="rounded-lg" />
      <Banner
        icon={ShieldCheck}
        message={t("stories.privacy", { metres: PRIVATE_RADIUS_M })}
      />
      <FormChips
        control={form.control}
        name="communityId"
        label={t("stories.audience")}
        options={audiences}
      />
      <FormText
        control={form.control}
        name="caption"
        label={t("stories.caption")}
        multiline
      />
      <FormPhotos
        control={form.control}
        name="photoUrls"
        label={t("trips.photos")}
      />
    </Screen>
  );
}
