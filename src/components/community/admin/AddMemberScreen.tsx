import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { DETAIL_KEYS } from "@/core/communities/details";
import { optionalMemberNo } from "@/core/communities/numbers";
import { newMemberSchema } from "@/core/communities/requests";
import { addMember } from "@/core/communities/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { showToast } from "@/store/feedback";
import { Button } from "../../ui/Button";
import { FormDate, FormText } from "../../ui/Form";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { inputValues, MemberInputs, uploadInputs } from "../form/MemberInputs";

const schema = newMemberSchema.extend({ memberNo: optionalMemberNo });

export function AddMemberScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [fields] = useState(community.form.questions);
  const { form, button } = useSendForm(
    schema,
    {
      ...inputValues(DETAIL_KEYS, fields, null),
      name: "",
      memberNo: "",
      validUntil: null,
    },
    {
      invalidates: CLUB_PATHS,
      onward: () => router.replace(`/community/${community.id}/member/${id}`),
      async send(values) {
        await uploadInputs(fields, values);
        const { name, memberNo } = await api(addMember, {
          params: { id: community.id },
          // An empty date means one term here, and null would mean lifetime.
          body: { ...values, id, validUntil: values.validUntil ?? undefined },
        });
        showToast({ message: t("communities.add.done", { name, memberNo }) });
      },
    },
  );
  const { control } = form;
  return (
    <Screen
      layout="form"
      title={t("communities.add.title")}
      subtitle={community.name}
      footer={<Button label={t("common.save")} {...button} />}
    >
      <Text tone="secondary">{t("communities.add.hint")}</Text>
      <FormText
        control={control}
        name="name"
        label={t("communities.fields.name")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="memberNo"
        label={t("communities.fields.memberNo")}
        hint={t("communities.add.numberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDate
        clearable
        control={control}
        name="validUntil"
        label={t("communities.fields.validUntil")}
        hint={t("communities.add.dateHint")}
      />
      <MemberInputs
        byAdmin
        control={control}
        form={community.form}
        details={DETAIL_KEYS}
        fields={fields}
      />
    </Screen>
  );
}
