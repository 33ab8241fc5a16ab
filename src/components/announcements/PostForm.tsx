import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileClock from "lucide-react-native/icons/file-clock";
import Megaphone from "lucide-react-native/icons/megaphone";
import Send from "lucide-react-native/icons/send";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { postPath } from "@/core/announcements/links";
import type { Announcement } from "@/core/announcements/schemas";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { FormPhoto } from "@/src/components/media/PhotoField";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { FormChips, FormText, FormToggle } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { Loaded } from "@/src/components/ui/States";
import {
  usePostForm,
  useSavedDraft,
  type PostFormOptions,
} from "@/src/hooks/announcements/usePostForm";
import { useMailReach } from "@/src/hooks/mail/usePostMail";
import { confirm } from "@/store/feedback";
import { ActivityFields, type DraftControl } from "./ActivityFields";

function MailToggle(props: { communityId: string; control: DraftControl }) {
  const { t } = useTranslation();
  const reach = useMailReach(props.communityId);
  if (!reach) return null;
  return (
    <FormToggle
      control={props.control}
      name="email"
      label={t("mail.post.also")}
      hint={reach}
    />
  );
}

function Fields(props: PostFormOptions & { title: string; subtitle: string }) {
  const { t } = useTranslation();
  const { form, button, restored, discard } = usePostForm(props);
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  const isNew = !props.post;

  async function askToDiscard() {
    const title = t("announcements.form.discardTitle");
    const confirmLabel = t("common.discard");
    if (await confirm({ title, confirmLabel, destructive: true })) discard();
  }

  return (
    <Screen
      layout="form"
      title={props.title}
      subtitle={props.subtitle}
      footer={
        <Button
          icon={isNew ? Send : undefined}
          label={t(isNew ? "announcements.form.send" : "common.save")}
          {...button}
        />
      }
    >
      {restored && (
        <Banner
          icon={FileClock}
          message={t("announcements.form.restored")}
          action={{ label: t("common.discard"), onPress: askToDiscard }}
        />
      )}
      {isNew && (
        <FormChips
          control={control}
          name="kind"
          label={t("announcements.form.kind")}
          options={[
            {
              value: "announcement",
              label: t("announcements.announcement"),
              icon: Megaphone,
            },
            {
              value: "activity",
              label: t("announcements.activity"),
              icon: CalendarDays,
            },
          ]}
        />
      )}
      <FormText
        control={control}
        name="title"
        label={t("announcements.form.title")}
      />
      {kind === "activity" && (
        <ActivityFields
          control={control}
          timeZone={props.timeZone}
          savedPlace={props.post?.place}
        />
      )}
      <FormText
        multiline
        control={control}
        name="body"
        label={t("announcements.form.body")}
        hint={t("announcements.form.bodyHint")}
        inputClassName="min-h-40"
      />
      <FormPhoto
        control={control}
        name="posterUrl"
        label={t("announcements.poster")}
      />
      {isNew && (
        <FormToggle
          control={control}
          name="pinned"
          label={t("announcements.form.pin")}
        />
      )}
      {isNew && (
        <MailToggle communityId={props.communityId} control={control} />
      )}
    </Screen>
  );
}

/** The Announcement Form, for a new post or for `post`. */
export function PostForm(props: { communityId: string; post?: Announcement }) {
  const { t } = useTranslation();
  const draft = useSavedDraft(props.communityId, props.post?.id);
  const title = t(`announcements.${props.post ? "editPost" : "newPost"}`);
  return (
    <WithCommunity adminsOnly title={title}>
      {({ name, timeZone }) =>
        draft.data === undefined ? (
          <Screen title={title} subtitle={name}>
            <Loaded query={draft}>{() => null}</Loaded>
          </Screen>
        ) : (
          <Fields
            {...props}
            title={title}
            subtitle={name}
            timeZone={timeZone}
            saved={draft.data}
            onSent={() =>
              router.dismissTo(
                props.post
                  ? postPath(props.post)
                  : `/community/${props.communityId}`,
              )
            }
          />
        )
      }
    </WithCommunity>
  );
}
