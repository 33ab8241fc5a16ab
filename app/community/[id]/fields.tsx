import { useTranslation } from "react-i18next";
import { FieldsScreen } from "@/src/components/community/fields/FieldsScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function ClubFields() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("communities.clubFields.title")}>
      {(community, query) => (
        <FieldsScreen community={community} query={query} />
      )}
    </WithCommunity>
  );
}
