import { useTranslation } from "react-i18next";
import { CommunityDetail } from "@/src/components/community/CommunityDetail";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function Community() {
  const { t } = useTranslation();
  return (
    <WithCommunity title={t("communities.community")}>
      {(community, query) => (
        <CommunityDetail community={community} query={query} />
      )}
    </WithCommunity>
  );
}
