import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  DEFAULT_SETTINGS,
  type Community,
  type Settings,
} from "@/core/communities/community";
import { createCommunity, updateCommunity } from "@/core/communities/routes";
import {
  settingsFormSchema,
  toSettingsForm,
  zoneNear,
} from "@/core/communities/settingsForm";
import { changesOf } from "@/core/communities/changes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { QuestionFields } from "./QuestionFields";
import { SettingsFields } from "./SettingsFields";

/** Only what was changed: an approval may have moved the next number meanwhile. */
async function change(before: Community, settings: Settings) {
  const body = changesOf(before, settings);
  if (Object.keys(body).length === 0) return before;
  await uploadNow([body.logoUrl]);
  return api(updateCommunity, { params: { id: before.id }, body });
}

async function found(id: string, settings: Settings, memberNo?: string) {
  await uploadNow([settings.logoUrl]);
  const made = await api(createCommunity, {
    body: { ...settings, id, memberNo },
  });
  // An earlier try, whose answer was lost, may have made it before the form was edited.
  return change(made, { ...settings, nextNumber: made.nextNumber });
}

/** Edits a community, or starts one. */
export function SettingsScreen({ community }: { community?: Community }) {
  const { t } = useTranslation();
  const [opened] = useState(community);
  const [id] = useState(() => community?.id ?? newId());
  const [showQuestions, setShowQuestions] = useState(!!community);
  const { form, button } = useSendForm(
    settingsFormSchema,
    toSettingsForm(
      opened ?? {
        ...DEFAULT_SETTINGS,
        timeZone: zoneNear(new Date().getTimezoneOffset()),
      },
    ),
    {
      invalidates: CLUB_PATHS,
      onward: opened ? undefined : () => router.replace(`/community/${id}`),
      async send({ memberNo, ...settings }) {
        showCommunity(
          await (opened
            ? change(opened, settings)
            : found(id, settings, memberNo)),
        );
        if (opened) showToast({ message: t("common.saved") });
      },
    },
  );

  return (
    <Screen
      layout="form"
      title={t(
        community ? "communities.form.editTitle" : "communities.form.newTitle",
      )}
      subtitle={community?.name}
      footer={
        <Button
          label={t(community ? "common.save" : "communities.form.create")}
          {...button}
        />
      }
    >
      <SettingsFields control={form.control} founding={!community} />
      {showQuestions ? (
        <Section title={t("communities.form.application")}>
          <QuestionFields control={form.control} />
        </Section>
      ) : (
        <Button
          variant="secondary"
          icon={ChevronDown}
          label={t("communities.form.application")}
          onPress={() => setShowQuestions(true)}
        />
      )}
    </Screen>
  );
}
