import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FieldScreen } from "@/src/components/community/fields/FieldScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function EditField() {
  const { t } = useTranslation();
  const { fieldId } = useLocalSearchParams<{ fieldId?: string }>();
  return (
    <WithCommunity adminsOnly title={t("communities.clubFields.title")}>
      {(community) => <FieldScreen community={community} fieldId={fieldId} />}
    </WithCommunity>
  );
}
