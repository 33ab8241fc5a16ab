import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ClaimOffer } from "@/core/roster/routes";
import { Card, Fact } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Text } from "../ui/Text";
import { formatValidity } from "./values";

/** What a person is about to claim. */
export function OfferCard({
  offer,
  children,
}: PropsWithChildren<{ offer: ClaimOffer }>) {
  const { t } = useTranslation();
  return (
    <Card className="border-success/25">
      <View className="flex-row items-center gap-3">
        <IconTile icon={BadgeCheck} tone="success" />
        <Text variant="label" className="flex-1">
          {t("roster.offer", { community: offer.communityName })}
        </Text>
      </View>
      <View className="gap-1.5">
        <Fact label={t("roster.fields.name")} value={offer.name} />
        <Fact label={t("roster.fields.memberNo")} value={offer.memberNo} />
        <Fact
          label={t("roster.fields.validUntil")}
          value={formatValidity(offer.validUntil)}
        />
      </View>
      {children}
    </Card>
  );
}
