import { router, useLocalSearchParams } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { ClockChoice } from "@/src/components/card/ClockChoice";
import { MembershipCard } from "@/src/components/card/MembershipCard";
import { NoCard } from "@/src/components/card/NoCard";
import { ReissueCard } from "@/src/components/card/ReissueCard";
import { InstallOffer } from "@/src/components/install/InstallOffer";
import { OfflineStatus } from "@/src/components/install/OfflineStatus";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { ErrorState, LoadingState } from "@/src/components/ui/States";
import { Text } from "@/src/components/ui/Text";
import { useCard } from "@/src/hooks/cards/useCard";
import { formatDateTime } from "@/src/lib/format";

export default function CardScreen() {
  const { t } = useTranslation();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const { card, reason, saved, lapsed, failure } = useCard(communityId);

  const scan = !lapsed && saved?.checkable[communityId] && (
    <IconButton
      icon={ScanLine}
      label={t("cards.scan.title")}
      onPress={() => router.push(`/scan/${communityId}`)}
    />
  );
  return (
    <Screen title={t("cards.title")} actions={scan}>
      {card ? (
        <MembershipCard card={card} />
      ) : reason ? (
        <NoCard reason={reason} communityId={communityId} />
      ) : failure ? (
        <ErrorState {...failure} />
      ) : (
        <LoadingState />
      )}
      {saved && (
        <Text variant="meta" className="-mt-1 text-center">
          {t("common.lastUpdated", { time: formatDateTime(saved.updatedAt) })}
        </Text>
      )}
      {card && (
        <>
          <OfflineStatus />
          <ClockChoice />
          <InstallOffer />
        </>
      )}
      {card && !lapsed && <ReissueCard membershipId={card.membershipId} />}
    </Screen>
  );
}
