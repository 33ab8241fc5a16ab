import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  acceptClaimOffer,
  declineClaimOffer,
  listClaimOffers,
  type ClaimOffer,
} from "@/core/roster/routes";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { dotted } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Chips } from "../ui/Choice";
import { Text } from "../ui/Text";
import { OfferCard, OfferFacts } from "./OfferCard";
import { showClaimed } from "./showClaimed";

/** Anyone can list an address, so offers must not bury the communities below them. */
const MOST_AT_ONCE = 2;

interface OfferProps {
  first: ClaimOffer;
  /** With `first`: several where a family shares the address. */
  entries: ClaimOffer[];
  /** The offer is shown on its community's own page. */
  inPlace: boolean;
}

function Offer({ first, entries, inPlace }: OfferProps) {
  const { t } = useTranslation();
  const params = { id: first.communityId };
  const [chosenId, setChosenId] = useState("");
  const chosen = entries.find(
    ({ membershipId }) => entries.length === 1 || membershipId === chosenId,
  );
  const accept = useCommunityAction(
    (membershipId: string) =>
      api(acceptClaimOffer, { params, body: { membershipId } }),
    {
      onSuccess(membership) {
        showClaimed(membership);
        if (!inPlace) router.push(`/community/${params.id}`);
      },
    },
  );
  const decline = useAction<void>(() => api(declineClaimOffer, { params }), {
    invalidates: [listClaimOffers.path],
  });

  function claim({ membershipId, missing, own }: ClaimOffer) {
    if (missing || own) router.push(`/claim?offer=${membershipId}`);
    else accept.run(membershipId);
  }
  async function askToDecline() {
    const agreed = await confirm({
      title: t("roster.declineTitle"),
      message: t("roster.declineMessage"),
      confirmLabel: t("roster.decline"),
    });
    if (agreed) decline.run();
  }

  return (
    <OfferCard offer={first}>
      {entries.length === 1 ? (
        <OfferFacts offer={first} />
      ) : (
        <>
          <Text>{t("roster.whichIsYou")}</Text>
          <Chips
            label={t("roster.whichIsYou")}
            options={entries.map(({ membershipId, name, memberNo }) => ({
              value: membershipId,
              label: dotted(name, memberNo),
            }))}
            value={chosenId}
            onChange={setChosenId}
          />
        </>
      )}
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t("roster.decline")}
          busy={decline.busy}
          onPress={askToDecline}
        />
        <Button
          className="flex-1 px-2"
          label={t("roster.claim")}
          busy={accept.busy}
          disabled={!chosen}
          onPress={() => chosen && claim(chosen)}
        />
      </View>
    </OfferCard>
  );
}

/** Imported entries that carry this person's e-mail address, in one community or all. Draws nothing if there are none. */
export function ClaimOffers({ communityId }: { communityId?: string }) {
  const offers = useServerQuery(listClaimOffers).data?.items ?? [];
  const entriesOf = (id: string) =>
    offers.filter((offer) => offer.communityId === id);
  return (communityId ? entriesOf(communityId) : offers)
    .filter((offer) => entriesOf(offer.communityId)[0] === offer)
    .slice(0, MOST_AT_ONCE)
    .map((first) => (
      <Offer
        key={first.communityId}
        first={first}
        entries={entriesOf(first.communityId)}
        inPlace={!!communityId}
      />
    ));
}
