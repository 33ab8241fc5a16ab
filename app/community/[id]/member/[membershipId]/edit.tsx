import { useTranslation } from "react-i18next";
import { MemberEditScreen } from "@/src/components/community/admin/MemberEditScreen";
import { WithMember } from "@/src/components/community/admin/WithMember";

export default function EditMember() {
  const { t } = useTranslation();
  return (
    <WithMember title={t("communities.member.edit")}>
      {(community, member) => (
        <MemberEditScreen community={community} member={member} />
      )}
    </WithMember>
  );
}
