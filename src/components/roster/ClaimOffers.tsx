import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  acceptClaimOffer,
  declineClaimOffer,
  listClaimOffers,
  type ClaimOffer,
} from "@/core/roster/routes";
import { useClaim } from "@/src/hooks/roster/useClaim";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { api } from "@/src/services/api/client";
import { confirm } from "@/store/feedback";
import { Button } from "../ui/Button";
import { OfferCard } from "./OfferCard";

/** Anyone can list an address, so offers must not bury the communities below them. */
const MOST_AT_ONCE = 2;

function Offer({ offer }: { offer: ClaimOffer }) {
  const { t } = useTranslation();
  const input = { params: { id: offer.communityId } };
  const accept = useClaim(() => api(acceptClaimOffer, input), "push");
  const decline = useAction<void>(() => api(declineClaimOffer, input), {
    invalidates: [listClaimOffers.path],
  });
  async function ask() {
    const agreed = await confirm({
      title: t("roster.declineTitle"),
      message: t("roster.declineMessage"),
      confirmLabel: t("roster.decline"),
    });
    if (agreed) decline.run();
  }
  return (
    <OfferCard offer={offer}>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t("roster.decline")}
          busy={decline.busy}
          onPress={ask}
        />
        <Button
          className="flex-1 px-2"
          label={t("roster.claim")}
          busy={accept.busy}
          onPress={accept.run}
        />
      </View>
    </OfferCard>
  );
}

/** Imported entries that carry this person's e-mail address. Draws nothing if there are none. */
export function ClaimOffers() {
  return useServerQuery(listClaimOffers)
    .data?.items.slice(0, MOST_AT_ONCE)
    .map((offer, at) => (
      <Offer key={`${offer.communityId} ${at}`} offer={offer} />
    ));
}
