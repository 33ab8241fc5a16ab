import { useTranslation } from "react-i18next";
import { AddMemberScreen } from "@/src/components/community/admin/AddMemberScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function AddMember() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("communities.add.title")}>
      {(community) => <AddMemberScreen community={community} />}
    </WithCommunity>
  );
}
