import { useState } from "react";
import { useTranslation } from "react-i18next";
import { changesOf } from "@/core/communities/changes";
import type { Membership } from "@/core/communities/membership";
import { memberEditSchema, type MemberEdit } from "@/core/communities/requests";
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
import { DetailFields, detailsOf } from "../DetailFields";

const ASKS = { photo: "off", phone: "optional", vehicle: "optional" } as const;

export function MemberEditScreen({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const [opened] = useState(() => ({
    ...detailsOf(member),
    name: member.name,
    memberNo: member.memberNo ?? undefined,
    validUntil: member.validUntil,
    email: member.email,
  }));
  const { form, button } = useSendForm(memberEditSchema, opened, {
    invalidates: CLUB_PATHS,
    async send(values) {
      // Only what was changed here, or saving would undo another admin's renewal.
      const body = changesOf<MemberEdit>(opened, values);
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
          <Banner message={t("communities.member.revokeHint")} />
        </>
      ) : null}
      {!member.userId && (
        <FormText
          control={control}
          name="email"
          label={t("communities.fields.email")}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      <DetailFields forAnother control={control} asks={ASKS} />
    </Screen>
  );
}
