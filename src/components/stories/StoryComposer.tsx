import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { hasAccess } from "@/core/communities/status";
import type { RecordOf } from "@/core/records";
import { PRIVATE_RADIUS_M, publicRoute } from "@/core/stories/publicRoute";
import { createStory, storyContent } from "@/core/stories/routes";
import { useMyCommunities } from "@/src/hooks/communities/useMyCommunities";
import { STORY_PATHS } from "@/src/hooks/stories/useStories";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { todayIn } from "@/src/services/communities/mine";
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
  const [id] = useState(newId);
  const route = useMemo(() => publicRoute(trip), [trip]);
  const joined =
    useMyCommunities().items?.filter(
      (club) => club.membership && hasAccess(club.membership, todayIn(club)),
    ) ?? [];
  const { form, submit } = useZodForm(storyContent, {
    caption: "",
    photoUrls: trip.photoUrls,
    communityId: null,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const publish = useAction(
    async (content: z.output<typeof storyContent>) => {
      // The server takes the snapshot, so the trip has to be there first.
      await Promise.all([flush(), uploadNow(content.photoUrls)]);
      await api(createStory, {
        body: {
          ...content,
          id,
          tripId: trip.id,
          visibility: content.communityId ? "community" : "public",
        },
      });
    },
    {
      invalidates: STORY_PATHS,
      onSuccess: () => leave(() => router.dismissTo("/feed")),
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
      footer={
        <Button
          label={t("stories.publish")}
          busy={publish.busy}
          onPress={submit(publish.run)}
        />
      }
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
