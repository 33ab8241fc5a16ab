import { useLocalSearchParams } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { OfflineRosterStatus } from "@/src/components/attendance/OfflineRosterStatus";
import { announce, Scanner } from "@/src/components/card/Scanner";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useScanner } from "@/src/hooks/cards/useScanner";
import { useSavedCards } from "@/src/hooks/cards/useSavedCards";
import { formatDateTime } from "@/src/lib/format";

export default function ScanScreen() {
  const { t } = useTranslation();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const saved = useSavedCards();
  const scanner = useScanner(communityId, ({ verdict }) => announce(verdict));
  const { tools, syncedAt, reachedServer } = scanner;
  // A phone that has not heard from the server may still scan, and is told to sync.
  const refused =
    saved &&
    !saved.checkable[communityId] &&
    (communityId in saved.withheld || reachedServer);
  const synced = syncedAt
    ? t("cards.scan.syncedAt", { time: formatDateTime(syncedAt) })
    : t("cards.scan.neverSynced");

  return (
    <Screen
      layout="fill"
      title={t("cards.scan.title")}
      subtitle={tools.data && !refused ? synced : undefined}
    >
      {refused ? (
        <EmptyState
          icon={ScanLine}
          title={t("cards.scan.refused")}
          hint={t("cards.scan.refusedHint")}
        />
      ) : (
        <Scanner scanner={scanner}>
          <OfflineRosterStatus communityId={communityId} />
        </Scanner>
      )}
    </Screen>
  );
}
