import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { answerPictures } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import {
  answersFor,
  applicationFor,
  mustAcceptRules,
  type Application,
} from "@/core/communities/requests";
import { joinCommunity } from "@/core/communities/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { useSession } from "@/store/session";
import { FormPhoto } from "../media/PhotoField";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Toggle } from "../ui/Choice";
import { Field } from "../ui/Field";
import { FormText, useField, type Bound } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { DetailFields, detailsOf, useAskedLabel } from "./DetailFields";

function RulesField({
  rules,
  ...bound
}: Bound<Application> & { rules: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(bound);
  return (
    <Field label={t("communities.fields.rules")} error={error}>
      <Card>
        <Text>{rules}</Text>
      </Card>
      <Toggle
        checkbox
        label={t("communities.apply.accept")}
        value={!!value}
        onChange={onChange}
      />
    </Field>
  );
}

/** Someone who applies again starts from what they sent before. */
const startingValues = ({ form, membership }: Community): Application => ({
  ...detailsOf(membership),
  name: membership?.name ?? useSession.getState().user?.displayName ?? "",
  acceptsRules: false,
  answers: answersFor(form.questions, membership?.answers),
});

export function ApplicationScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  const asked = useAskedLabel();
  const { id, name, form: asks } = community;
  const { form, button } = useSendForm(
    applicationFor(community),
    startingValues(community),
    {
      invalidates: CLUB_PATHS,
      onward: () => router.dismissTo(`/community/${id}`),
      async send(body) {
        await uploadNow([
          body.photoUrl,
          ...answerPictures(asks.questions, body.answers),
        ]);
        const membership = await api(joinCommunity, { params: { id }, body });
        showOwnMembership(community, membership);
        showToast({
          message:
            membership.status === "pending"
              ? t("communities.apply.sent")
              : t("communities.apply.joined", { name }),
        });
      },
    },
  );
  const { control } = form;
  // An admin may change the questions while this is being filled in.
  useEffect(
    () =>
      form.setValue(
        "answers",
        answersFor(asks.questions, form.getValues("answers")),
      ),
    [form, asks.questions],
  );
  return (
    <Screen
      layout="form"
      title={t("communities.apply.title")}
      subtitle={name}
      footer={
        <Button
          label={t(
            community.joinMode === "open"
              ? "communities.detail.join"
              : "communities.apply.send",
          )}
          {...button}
        />
      }
    >
      <FormText
        control={control}
        name="name"
        label={t("communities.apply.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <DetailFields control={control} asks={asks} />
      {asks.questions.map((question, index) => {
        const props = {
          control,
          name: `answers.${index}.value` as const,
          label: asked(question.label, question.required),
        };
        return question.kind === "photo" ? (
          <FormPhoto key={question.id} {...props} />
        ) : (
          <FormText
            key={question.id}
            multiline
            inputClassName="min-h-20"
            {...props}
          />
        );
      })}
      {mustAcceptRules(community) && (
        <RulesField
          control={control}
          name="acceptsRules"
          rules={community.rules}
        />
      )}
      <Banner icon={Lock} message={t("communities.apply.privacy")} />
    </Screen>
  );
}
