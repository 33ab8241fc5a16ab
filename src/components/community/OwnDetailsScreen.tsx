import { useState } from "react";
import { useTranslation } from "react-i18next";
import { changesOf } from "@/core/communities/changes";
import type { Community } from "@/core/communities/community";
import { ownDetailsSchema, type OwnDetails } from "@/core/communities/requests";
import { editOwnDetails } from "@/core/communities/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { showOwnMembership } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { uploadNow } from "@/src/services/media/uploads";
import { showToast } from "@/store/feedback";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { DetailFields, detailsOf } from "./DetailFields";

export function OwnDetailsScreen({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { membership } = community;
  const [opened] = useState(() => detailsOf(membership));
  const { form, button } = useSendForm(ownDetailsSchema, opened, {
    invalidates: CLUB_PATHS,
    async send(values) {
      // Only what was changed here, or saving would undo an admin's correction.
      const body = changesOf<OwnDetails>(opened, values);
      await uploadNow([body.photoUrl]);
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
      <DetailFields control={form.control} asks={community.form} />
      <Banner message={t("communities.apply.nameHint")} />
    </Screen>
  );
}
