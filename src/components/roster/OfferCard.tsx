import IdCard from "lucide-react-native/icons/id-card";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isAdmitted } from "@/core/communities/status";
import { labelOf } from "@/core/roster/fields";
import type { ClaimOffer } from "@/core/roster/routes";
import { currentLanguage } from "@/src/i18n";
import { dotted, formatDate } from "@/src/lib/format";
import { counted } from "../community/words";
import { Card, Fact } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Text } from "../ui/Text";
import { formatValidity } from "./values";

export function OfferFacts({ offer }: { offer: ClaimOffer }) {
  const { t } = useTranslation();
  const language = currentLanguage();
  const { status } = offer;
  return (
    <View className="gap-1.5">
      <Fact label={labelOf("name", language)} value={offer.name} />
      <Fact label={labelOf("memberNo", language)} value={offer.memberNo} />
      <Fact
        label={labelOf("validUntil", language)}
        value={isAdmitted(offer) ? formatValidity(offer.validUntil) : null}
      />
      <Fact
        label={labelOf("status", language)}
        value={status === "active" ? null : t(`communities.status.${status}`)}
      />
    </View>
  );
}

/** Says which community makes an offer, and who is behind it. */
export function OfferCard({
  offer,
  children,
}: PropsWithChildren<{ offer: ClaimOffer }>) {
  const { t } = useTranslation();
  const { kind, admins } = offer;
  const open = kind !== "claimed";
  return (
    <Card className={open ? "border-success/25" : undefined}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={IdCard} tone={open ? "success" : "neutral"} />
        <Text variant="label" className="flex-1">
          {t(`roster.offers.${kind}`, { community: offer.communityName })}
        </Text>
      </View>
      {open && (
        <View className="gap-0.5 border-b border-divider pb-3">
          <Text variant="meta" tone="ink">
            {t("roster.runBy", { names: admins.join(", ") })}
          </Text>
          <Text variant="meta">
            {dotted(
              offer.city,
              t("roster.joinedCount", counted(offer.joinedCount)),
              t("roster.since", { date: formatDate(offer.communityCreatedAt) }),
            )}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}
