import { router } from "expo-router";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { Row } from "../../ui/Row";

export function FieldsLink({
  community: { id, form },
}: {
  community: Community;
}) {
  const { t } = useTranslation();
  return (
    <Row
      icon={ListPlus}
      title={t("communities.clubFields.title")}
      meta={
        form.questions.map(({ label }) => label).join(", ") ||
        t("communities.clubFields.linkHint")
      }
      onPress={() => router.push(`/community/${id}/fields`)}
    />
  );
}
