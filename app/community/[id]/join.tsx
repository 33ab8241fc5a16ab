import { useTranslation } from "react-i18next";
import { ApplicationScreen } from "@/src/components/community/ApplicationScreen";
import { WithCommunity } from "@/src/components/community/WithCommunity";

export default function Join() {
  const { t } = useTranslation();
  return (
    <WithCommunity title={t("communities.apply.title")}>
      {(community) => <ApplicationScreen community={community} />}
    </WithCommunity>
  );
}
