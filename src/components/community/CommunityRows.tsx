import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Community, Listing } from "@/core/communities/community";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { dotted } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { StatusBadge } from "./StatusBadge";
import { counted, placeAndSize } from "./words";

export const hasCard = ({ cardEnabled, membership }: Community): boolean =>
  cardEnabled && membership?.status === "active";

export function JoinedRow({
  community,
  unread,
}: {
  community: Community;
  unread: number;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const { id, name, membership, waitingCount } = community;
  return (
    <Card className="flex-row items-center gap-0 p-0">
      <Pressable
        role="button"
        onPress={() => router.push(`/community/${id}`)}
        className="flex-1 flex-row items-center gap-3 p-3 active:bg-pressed"
      >
        <Avatar square url={community.logoUrl} name={name} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta">{placeAndSize(t, community)}</Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {membership && (
              <StatusBadge
                quiet={membership.role === "admin"}
                membership={membership}
                today={todayIn(community)}
              />
            )}
            {waitingCount > 0 && (
              <Badge
                tone="warning"
                label={t("communities.requests", counted(waitingCount))}
              />
            )}
            {unread > 0 && (
              <Badge
                tone="success"
                label={t("communities.unread", { count: unread })}
              />
            )}
          </View>
        </View>
      </Pressable>
      {hasCard(community) && (
        <IconButton
          icon={QrCode}
          variant="primary"
          label={t("communities.cardOf", { name })}
          onPress={() => router.push(`/card/${id}`)}
          className="mr-3"
        />
      )}
    </Card>
  );
}

export function ListingRow({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar square url={listing.logoUrl} name={listing.name} />}
      title={listing.name}
      meta={dotted(
        placeAndSize(t, listing),
        t(`communities.joinMode.${listing.joinMode}`),
      )}
      onPress={() => router.push(`/community/${listing.id}`)}
    />
  );
}
