import { useTranslation } from "react-i18next";
import { OwnDetailsScreen } from "@/src/components/community/OwnDetailsScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function OwnDetails() {
  const { t } = useTranslation();
  return (
    <WithCommunity title={t("communities.detail.myDetails")}>
      {(community) => <OwnDetailsScreen community={community} />}
    </WithCommunity>
  );
}
