import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import KeyRound from "lucide-react-native/icons/key-round";
import Share2 from "lucide-react-native/icons/share-2";
import Upload from "lucide-react-native/icons/upload";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { getClaimProgress } from "@/core/roster/routes";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { Loaded, StaleNotice } from "@/src/components/ui/States";
import { Text } from "@/src/components/ui/Text";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatNumber } from "@/src/lib/format";
import { shareRoster } from "@/src/services/roster/files";

function Roster({ community: { id, name } }: { community: Community }) {
  const { t } = useTranslation();
  const progress = useServerQuery(getClaimProgress, { params: { id } });
  const exporting = useAction<void>(() =>
    shareRoster(id, `${name} ${t("roster.exportName")}`),
  );
  return (
    <Screen title={t("roster.title")} subtitle={name}>
      <StaleNotice query={progress} />
      <Loaded query={progress}>
        {({ claimed, unclaimed }) => (
          <>
            <Row
              icon={Upload}
              tone="success"
              title={t("roster.import")}
              meta={t("roster.importHint")}
              onPress={() => router.push(`/community/${id}/import`)}
            />
            <Row
              icon={Download}
              title={t("roster.export")}
              meta={t(exporting.busy ? "common.loading" : "roster.exportHint")}
              onPress={() => exporting.busy || exporting.run()}
            />
            {claimed + unclaimed > 0 && (
              <Section title={t("roster.claims")}>
                <Card>
                  <Text variant="label">
                    {t("roster.claimedOf", {
                      claimed: formatNumber(claimed),
                      n: formatNumber(claimed + unclaimed),
                    })}
                  </Text>
                  <ProgressBar
                    label={t("roster.claims")}
                    fraction={claimed / (claimed + unclaimed)}
                  />
                  <Text variant="meta">{t("roster.claimsHint")}</Text>
                  <Button
                    icon={Share2}
                    label={t("roster.shareLink")}
                    onPress={() => router.push(`/community/${id}/invite`)}
                  />
                  <Button
                    variant="secondary"
                    icon={KeyRound}
                    label={t("roster.handOut")}
                    onPress={() => router.push(`/community/${id}/claim-codes`)}
                  />
                </Card>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function RosterPage() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("roster.title")}>
      {(community) => <Roster community={community} />}
    </WithCommunity>
  );
}
