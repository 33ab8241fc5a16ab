import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askedFields } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import {
  askedDetails,
  ownDetailsFor,
  withChangedAnswers,
} from "@/core/communities/requests";
import { editOwnDetails } from "@/core/communities/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { showToast } from "@/store/feedback";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { Contacts } from "./approval/Contacts";
import { inputValues, MemberInputs, uploadInputs } from "./form/MemberInputs";

export function OwnDetailsScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  // Answers go by position, so the form keeps the fields that it opened with.
  const [{ form: asks, membership }] = useState(community);
  const opened = inputValues(
    askedDetails(asks),
    askedFields(asks.questions),
    membership,
  );
  const { form, button } = useSendForm(ownDetailsFor(asks, opened), opened, {
    invalidates: CLUB_PATHS,
    async send(_, changes) {
      const body = withChangedAnswers(changes, opened.answers);
      await uploadInputs(asks.questions, body);
      const params = { id: membership?.id ?? "" };
      showOwnMembership(community, await api(editOwnDetails, { params, body }));
      showToast({ message: t("common.saved") });
    },
  });
  return (
    <Screen
      layout="form"
      title={t("communities.detail.myDetails")}
      subtitle={community.name}
      footer={<Button label={t("common.save")} {...button} />}
    >
      <MemberInputs control={form.control} form={asks} />
      <Banner message={t("communities.apply.nameHint")} />
      <Contacts community={community} />
    </Screen>
  );
}
