import { useTranslation } from "react-i18next";
import { OwnMembership, Profile } from "@/src/components/community/About";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { placeAndSize } from "@/src/components/community/words";
import { Screen } from "@/src/components/ui/Screen";
import { StaleNotice } from "@/src/components/ui/States";

export default function About() {
  const { t } = useTranslation();
  const title = t("communities.detail.about");
  return (
    <WithCommunity title={title}>
      {(community, query) => (
        <Screen title={title} subtitle={placeAndSize(t, community)}>
          <StaleNotice query={query} />
          <Profile community={community} />
          <OwnMembership community={community} />
        </Screen>
      )}
    </WithCommunity>
  );
}
