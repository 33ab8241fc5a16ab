import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { askedFields } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import {
  applicationFor,
  askedDetails,
  fittingAnswers,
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
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { DuesFields } from "./approval/DuesFields";
import {
  inputValues,
  MemberInputs,
  RulesInput,
  uploadInputs,
} from "./form/MemberInputs";

/** Someone who applies again starts from what they sent before. */
const startingValues = ({ form, membership }: Community): Application => ({
  ...inputValues(askedDetails(form), [], membership),
  name: membership?.name ?? useSession.getState().user?.displayName ?? "",
  statedMemberNo: membership?.statedMemberNo ?? "",
  acceptsRules: false,
  answers: fittingAnswers(askedFields(form.questions), membership?.answers),
});

export function ApplicationScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { id, name, form: asks } = community;
  const { form, button } = useSendForm(
    applicationFor(community),
    startingValues(community),
    {
      invalidates: CLUB_PATHS,
      onward: () => router.dismissTo(`/community/${id}`),
      async send(body) {
        await uploadInputs(asks.questions, body);
        await uploadNow([body.proofUrl]);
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
  const statedMemberNo = useWatch({ control, name: "statedMemberNo" });
  // An admin may change the fields while this is being filled in.
  useEffect(
    () =>
      form.setValue(
        "answers",
        fittingAnswers(askedFields(asks.questions), form.getValues("answers")),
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
      {!community.membership?.memberNo && (
        <FormText
          control={control}
          name="statedMemberNo"
          label={t("communities.apply.number")}
          hint={t("communities.apply.numberHint")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <MemberInputs control={control} form={asks} />
      <DuesFields
        control={control}
        community={community}
        purpose="join"
        statedMemberNo={statedMemberNo}
      />
      {mustAcceptRules(community) && (
        <RulesInput control={control} rules={community.rules} />
      )}
      <Banner icon={Lock} message={t("communities.apply.privacy")} />
    </Screen>
  );
}
