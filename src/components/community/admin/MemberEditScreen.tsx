import { useState } from "react";
import { useTranslation } from "react-i18next";
import { changesOf } from "@/core/communities/changes";
import type { Membership } from "@/core/communities/membership";
import { memberEditSchema, type MemberEdit } from "@/core/communities/requests";
import { editMembership } from "@/core/communities/routes";
import {
  besideField,
  useClubAction,
} from "@/src/hooks/communities/useClubAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { api } from "@/src/services/api/client";
import { showMembers } from "@/src/services/communities/cache";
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
  const { form, submit } = useZodForm(memberEditSchema, opened);
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useClubAction(
    // Only what was changed here, or saving would undo another admin's renewal.
    (values: MemberEdit) =>
      api(editMembership, {
        params: { id: member.id },
        body: changesOf<MemberEdit>(opened, values),
      }),
    {
      onProblem: besideField(form),
      onSuccess(saved) {
        showMembers([saved]);
        showToast({ message: t("common.saved") });
        leave();
      },
    },
  );
  return (
    <Screen
      layout="form"
      title={t("communities.member.edit")}
      subtitle={member.name}
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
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
