import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DEFAULT_SETTINGS, type Community } from "@/core/communities/community";
import { createCommunity, updateCommunity } from "@/core/communities/routes";
import {
  settingsFormSchema,
  toSettingsForm,
  zoneNear,
  type SettingsOutput,
} from "@/core/communities/settingsForm";
import { changesOf } from "@/core/communities/changes";
import {
  besideField,
  useClubAction,
} from "@/src/hooks/communities/useClubAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { QuestionFields } from "./QuestionFields";
import { SettingsFields } from "./SettingsFields";

/** Edits a community, or starts one. */
export function SettingsScreen({ community }: { community?: Community }) {
  const { t } = useTranslation();
  const [opened] = useState(
    () =>
      community ?? {
        ...DEFAULT_SETTINGS,
        id: newId(),
        timeZone: zoneNear(new Date().getTimezoneOffset()),
      },
  );
  const [showQuestions, setShowQuestions] = useState(!!community);
  const { form, submit } = useZodForm(
    settingsFormSchema,
    toSettingsForm(opened),
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const { id } = opened;

  const save = useClubAction(
    async ({ memberNo, ...settings }: SettingsOutput) => {
      // Only what was changed here: an approval may have moved the next number meanwhile.
      const changes = changesOf(opened, settings);
      await uploadNow([changes.logoUrl]);
      return community
        ? api(updateCommunity, { params: { id }, body: changes })
        : api(createCommunity, { body: { ...settings, id, memberNo } });
    },
    {
      onProblem: besideField(form),
      onSuccess(saved) {
        showCommunity(saved);
        if (!community) return leave(() => router.replace(`/community/${id}`));
        showToast({ message: t("common.saved") });
        leave();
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
          busy={save.busy}
          onPress={submit(save.run)}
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
