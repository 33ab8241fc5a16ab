import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { ownDetailsSchema, type OwnDetails } from "@/core/communities/requests";
import { editOwnDetails } from "@/core/communities/routes";
import {
  besideField,
  useClubAction,
} from "@/src/hooks/communities/useClubAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { DetailFields, detailsOf } from "./DetailFields";

export function OwnDetailsScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { membership } = community;
  const { form, submit } = useZodForm(ownDetailsSchema, detailsOf(membership));
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useClubAction(
    async (body: OwnDetails) => {
      await uploadNow([body.photoUrl]);
      return api(editOwnDetails, {
        params: { id: membership?.id ?? "" },
        body,
      });
    },
    {
      onProblem: besideField(form),
      onSuccess(saved) {
        showOwnMembership(community, saved);
        showToast({ message: t("common.saved") });
        leave();
      },
    },
  );
  return (
    <Screen
      layout="form"
      title={t("communities.detail.myDetails")}
      subtitle={community.name}
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
    >
      <DetailFields control={form.control} asks={community.form} />
      <Banner message={t("communities.apply.nameHint")} />
    </Screen>
  );
}
