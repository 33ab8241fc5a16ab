import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import type { Report } from "@/core/roster/reportSchema";
import { formatNumber } from "@/src/lib/format";
import { goBack } from "@/src/lib/navigation";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/States";

export function ImportResult({
  communityId,
  report,
}: {
  communityId: string;
  report: Report;
}) {
  const { t } = useTranslation();
  const { added, updated, bad } = report.counts;
  return (
    <Screen
      title={t("roster.import")}
      footer={
        <>
          <Button
            label={t("roster.shareLink")}
            onPress={() => router.replace(`/community/${communityId}/invite`)}
          />
          <Button
            variant="secondary"
            label={t("common.done")}
            onPress={goBack}
          />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t("roster.imported")}
        hint={t("roster.importedHint", {
          added: formatNumber(added),
          updated: formatNumber(updated),
          bad: formatNumber(bad),
          next: report.nextMemberNo,
        })}
      />
      <Banner message={t("roster.nextStep")} />
    </Screen>
  );
}
