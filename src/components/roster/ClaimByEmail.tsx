import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  acceptClaimOffer,
  listClaimOffers,
  type ClaimOffer,
} from "@/core/roster/routes";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { api } from "@/src/services/api/client";
import { Banner } from "../ui/Banner";
import { Screen } from "../ui/Screen";
import { Loaded } from "../ui/States";
import { ClaimConsent } from "./ClaimConsent";

/** An offer by address that needs more than one tap: details to fill in, or a confirmation. */
export function ClaimByEmail({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation();
  const query = useServerQuery(listClaimOffers);
  const listed = query.data?.items.find((o) => o.membershipId === membershipId);
  // Kept, since a claimed entry leaves the list before the screen has moved on.
  const [offer, setOffer] = useState<ClaimOffer>();
  if (listed && listed !== offer) setOffer(listed);

  if (!offer)
    return (
      <Screen title={t("roster.claim")}>
        <Loaded query={query}>
          {() => <Banner message={t("roster.offerGone")} />}
        </Loaded>
      </Screen>
    );
  return (
    <ClaimConsent
      offer={offer}
      claim={(details) =>
        api(acceptClaimOffer, {
          params: { id: offer.communityId },
          body: { ...details, membershipId },
        })
      }
    />
  );
}
