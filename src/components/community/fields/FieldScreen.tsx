import Archive from "lucide-react-native/icons/archive";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FIELD_KINDS, type ClubField } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import {
  AUDIENCES,
  fieldFormSchema,
  mayDisplaceValues,
  toFieldForm,
} from "@/core/communities/fieldForm";
import {
  listFieldValues,
  removeField,
  saveField,
  type FieldUsage,
} from "@/core/communities/fieldRoutes";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useSendForm } from "@/src/hooks/useSendForm";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { goBack } from "@/src/lib/navigation";
import { newId } from "@/src/platform/random";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { confirm, showToast } from "@/store/feedback";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormChips, FormText } from "../../ui/Form";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/States";
import { counted } from "../words";
import { ChoicesEditor } from "./ChoicesEditor";

const UNUSED: FieldUsage = { filled: 0, values: [] };

function FieldForm({
  community,
  field,
  usage = UNUSED,
}: {
  community: Community;
  field?: ClubField;
  usage?: FieldUsage;
}) {
  const { t } = useTranslation();
  // Short, since every member's values carry it.
  const [fieldId] = useState(() => field?.id ?? newId().slice(-8));
  const params = { id: community.id, fieldId };
  const { form, button } = useSendForm(
    fieldFormSchema,
    toFieldForm(
      field ?? { id: fieldId, label: "", kind: "text", required: false },
      usage,
    ),
    {
      invalidates: CLUB_PATHS,
      async send(body) {
        showCommunity(await api(saveField, { params, body }));
        showToast({ message: t("common.saved") });
      },
    },
  );
  const { control } = form;
  const [kind, audience] = useWatch({ control, name: ["kind", "audience"] });
  const used = usage.filled > 0 ? field : undefined;

  const removal = useCommunityAction<void, Community>(
    () => api(removeField, { params }),
    {
      onSuccess(after) {
        showCommunity(after);
        goBack();
      },
    },
  );
  async function remove() {
    const sure = await confirm({
      title: t("communities.clubFields.removeTitle", { label: field?.label }),
      message: used
        ? t("communities.clubFields.fieldInUse", counted(usage.filled))
        : t("communities.clubFields.fieldUnused"),
      confirmLabel: t("communities.clubFields.removeConfirm"),
    });
    if (!sure) return;
    form.reset();
    removal.run();
  }

  return (
    <Screen
      layout="form"
      title={t(
        field ? "communities.clubFields.edit" : "communities.clubFields.new",
      )}
      subtitle={community.name}
      footer={<Button label={t("common.save")} {...button} />}
    >
      <FormText
        control={control}
        name="label"
        label={t("communities.clubFields.label")}
        placeholder={t("communities.clubFields.labelExample")}
      />
      <FormChips
        control={control}
        name="audience"
        label={t("communities.clubFields.audience")}
        hint={t(
          audience === "admins"
            ? "communities.clubFields.adminsSee"
            : "communities.clubFields.membersFill",
        )}
        options={AUDIENCES.map((value) => ({
          value,
          label: t(`communities.clubFields.audiences.${value}`),
        }))}
      />
      {used?.adminOnly && audience !== "admins" && (
        <Banner
          tone="warning"
          message={t("communities.clubFields.reveals", counted(usage.filled))}
        />
      )}
      <FormChips
        control={control}
        name="kind"
        label={t("communities.clubFields.kind")}
        options={FIELD_KINDS.map((value) => ({
          value,
          label: t(`communities.clubFields.kinds.${value}`),
        }))}
      />
      {used && mayDisplaceValues(used.kind, kind) && (
        <Banner
          tone="warning"
          message={t("communities.clubFields.displaces")}
        />
      )}
      {kind === "choice" && <ChoicesEditor control={control} usage={usage} />}
      {field && (
        <Button
          className="mt-4"
          variant="danger"
          icon={Archive}
          label={t("communities.clubFields.remove")}
          busy={removal.busy}
          onPress={remove}
        />
      )}
    </Screen>
  );
}

/** Adds a field, or edits one once it is known which values members have in it. */
export function FieldScreen({
  community,
  fieldId = "",
}: {
  community: Community;
  fieldId?: string;
}) {
  const { t } = useTranslation();
  const [field] = useState(
    community.form.questions.find(({ id }) => id === fieldId),
  );
  const usage = useServerQuery(
    listFieldValues,
    { params: { id: community.id, fieldId } },
    { enabled: !!field },
  );
  if (!field || usage.data)
    return <FieldForm community={community} field={field} usage={usage.data} />;
  return (
    <Screen title={t("communities.clubFields.edit")} subtitle={community.name}>
      <Loaded query={usage}>{() => null}</Loaded>
    </Screen>
  );
}
