import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { DETAIL_KEYS } from "@/core/communities/details";
import type { Membership } from "@/core/communities/membership";
import {
  memberEditSchema,
  withChangedAnswers,
} from "@/core/communities/requests";
import { editMembership } from "@/core/communities/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { showMembers } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { showToast } from "@/store/feedback";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormDate, FormText } from "../../ui/Form";
import { Screen } from "../../ui/Screen";
import { inputValues, MemberInputs, uploadInputs } from "../form/MemberInputs";

export function MemberEditScreen(current: {
  community: Community;
  member: Membership;
}) {
  const { t } = useTranslation();
  // Answers go by position, so the form keeps the fields that it opened with.
  const [{ community, member }] = useState(current);
  const fields = community.form.questions;
  // A member with an account has the address that they sign in with.
  const details = DETAIL_KEYS.filter(
    (key) => key !== "email" || !member.userId,
  );
  const opened = {
    ...inputValues(details, fields, member),
    name: member.name,
    memberNo: member.memberNo ?? undefined,
    validUntil: member.validUntil,
  };
  const { form, button } = useSendForm(memberEditSchema, opened, {
    invalidates: CLUB_PATHS,
    async send(_, changes) {
      const body = withChangedAnswers(changes, opened.answers);
      await uploadInputs(fields, body);
      const params = { id: member.id };
      showMembers([await api(editMembership, { params, body })]);
      showToast({ message: t("common.saved") });
    },
  });
  const { control } = form;
  return (
    <Screen
      layout="form"
      title={t("communities.member.edit")}
      subtitle={member.name}
      footer={<Button label={t("common.save")} {...button} />}
    >
      <FormText
        control={control}
        name="name"
        label={t("communities.fields.name")}
        autoCapitalize="words"
      />
      {member.memberNo ? (
        <>
          <FormText
            control={control}
            name="memberNo"
            label={t("communities.fields.memberNo")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormDate
            clearable
            control={control}
            name="validUntil"
            label={t("communities.fields.validUntil")}
            hint={t("communities.member.lifetimeHint")}
          />
          {member.userId !== null && (
            <Banner message={t("communities.member.revokeHint")} />
          )}
        </>
      ) : null}
      <MemberInputs
        byAdmin
        control={control}
        form={community.form}
        details={details}
        fields={fields}
      />
    </Screen>
  );
}
