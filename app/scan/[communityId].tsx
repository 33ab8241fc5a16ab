import { useLocalSearchParams } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTE_MS } from "@/core/dates";
import { CameraGate } from "@/src/components/card/CameraGate";
import { VerdictPanel } from "@/src/components/card/VerdictPanel";
import { Viewfinder } from "@/src/components/card/Viewfinder";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded } from "@/src/components/ui/States";
import { useScanner } from "@/src/hooks/cards/useScanner";
import {
  useSavedCards,
  useSavedCardsRefresh,
} from "@/src/hooks/cards/useSavedCards";
import { formatDateTime } from "@/src/lib/format";

export default function ScanScreen() {
  const { t } = useTranslation();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const wallet = useSavedCards();
  // Often, so that the lists are fresh whenever the signal goes.
  const refresh = useSavedCardsRefresh(MINUTE_MS);
  const { state, tools, syncedAt } = useScanner(communityId);
  // A phone that has not heard from the server may still scan, and is told to sync.
  const refused =
    wallet &&
    !wallet.checkable[communityId] &&
    (communityId in wallet.withheld || refresh.isSuccess);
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
        <CameraGate>
          <Loaded query={tools}>
            {({ see, reset }) => (
              <View className="flex-1 gap-3 px-4 pb-4 pt-2">
                <Viewfinder onText={see} />
                {state.kind === "waiting" || state.kind === "checking" ? (
                  <Row
                    icon={ScanLine}
                    title={t(`cards.scan.${state.kind}`)}
                    meta={t("cards.scan.waitingHint")}
                  />
                ) : (
                  <VerdictPanel verdict={state} onNext={reset} />
                )}
              </View>
            )}
          </Loaded>
        </CameraGate>
      )}
    </Screen>
  );
}
