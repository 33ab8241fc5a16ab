import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  DEFAULT_SETTINGS,
  type Community,
  type SettingsChanges,
  withSettings,
} from "@/core/communities/community";
import { createCommunity, updateCommunity } from "@/core/communities/routes";
import {
  settingsFormSchema,
  toSettingsForm,
  zoneNear,
  type SettingsOutput,
} from "@/core/communities/settingsForm";
import { changesOf } from "@/core/communities/changes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { CardSettingsFields } from "../../card/CardSettingsFields";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { ContactSettings } from "../approval/ContactSettings";
import { DuesSettings } from "../approval/DuesSettings";
import { FieldsLink } from "../fields/FieldsLink";
import { ApplicationFields } from "./ApplicationFields";
import { SettingsFields } from "./SettingsFields";

async function change(id: string, body: SettingsChanges) {
  await uploadNow([body.logoUrl]);
  return api(updateCommunity, { params: { id }, body });
}

async function create(id: string, { memberNo, ...settings }: SettingsOutput) {
  await uploadNow([settings.logoUrl]);
  const made = await api(createCommunity, {
    body: { ...settings, id, memberNo },
  });
  // An earlier try, whose answer was lost, may have made it before the form was edited.
  const wanted = withSettings(made, {
    ...settings,
    nextNumber: made.nextNumber,
  });
  const edited = changesOf(made, wanted);
  return Object.keys(edited).length > 0 ? change(made.id, edited) : made;
}

/** Edits a community, or starts one. */
export function SettingsScreen({ community }: { community?: Community }) {
  const { t } = useTranslation();
  const [id] = useState(() => community?.id ?? newId());
  const [showMore, setShowMore] = useState(!!community);
  const { form, button } = useSendForm(
    settingsFormSchema,
    toSettingsForm(
      community ?? {
        ...DEFAULT_SETTINGS,
        timeZone: zoneNear(new Date().getTimezoneOffset()),
      },
    ),
    {
      invalidates: CLUB_PATHS,
      onward: community ? undefined : () => router.replace(`/community/${id}`),
      async send(settings, changes) {
        showCommunity(
          await (community ? change(id, changes) : create(id, settings)),
        );
        if (community) showToast({ message: t("common.saved") });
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
      {community?.cardEnabled && (
        <Section title={t("cards.design.title")}>
          <CardSettingsFields control={form.control} community={community} />
        </Section>
      )}
      {showMore ? (
        <>
          <Section title={t("communities.form.application")}>
            <ApplicationFields control={form.control} />
            {community && <FieldsLink community={community} />}
          </Section>
          <DuesSettings control={form.control} />
          <ContactSettings control={form.control} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon={ChevronDown}
          label={t("communities.form.more")}
          onPress={() => setShowMore(true)}
        />
      )}
    </Screen>
  );
}
