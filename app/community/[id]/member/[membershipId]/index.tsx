import { useTranslation } from "react-i18next";
import { MemberScreen } from "@/src/components/community/admin/MemberScreen";
import { WithMember } from "@/src/components/community/admin/WithMember";

export default function Member() {
  const { t } = useTranslation();
  return (
    <WithMember title={t("communities.member.title")}>
      {(community, member, query) => (
        <MemberScreen community={community} member={member} query={query} />
      )}
    </WithMember>
  );
}
