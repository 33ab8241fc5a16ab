import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import { hasDues } from "@/core/communities/dues";
import { can, isWaiting } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { hasAccess, isAdmin, isExpiringSoon } from "@/core/communities/status";
import { isRenewalDue } from "@/core/communities/term";
import { useOwnActions } from "@/src/hooks/communities/useOwnActions";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { formatDate } from "@/src/lib/format";
import { NotificationPrompt } from "../garage/NotificationPrompt";
import { Avatar } from "../media/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { RenewalSheet } from "./approval/RenewalSheet";
import { hasCard } from "./CommunityRows";
import { StatusBadge } from "./StatusBadge";
import { counted, numberAndValidity } from "./words";

function notesOn(t: TFunction, entry: Membership, today: string): string[] {
  const { status, renewal, reason } = entry;
  const state = isExpiringSoon(entry, today) ? "expiring" : status;
  const date = entry.validUntil && formatDate(entry.validUntil);
  return [
    state !== "active" &&
      state !== "left" &&
      state !== "withdrawn" &&
      t(`approvals.notice.${state}`, { date }),
    renewal === "requested" && t("approvals.notice.renewalRequested"),
    renewal === "declined" && t("approvals.notice.renewalDeclined"),
    reason && t("approvals.notice.reason", { reason }),
  ].filter((note) => typeof note === "string");
}

/** A person's own status in a community, and what they can do next. */
export function MembershipNotice({
  community,
  membership,
}: {
  community: Community;
  membership: Membership;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const own = useOwnActions(community);
  const [renewing, setRenewing] = useState(false);
  const { id, cardEnabled, waitingCount } = community;
  const today = todayIn(community);
  const ending = isRenewalDue(membership, community, today);
  const facts = numberAndValidity(t, membership);
  return (
    <View className="gap-2.5">
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar url={membership.photoUrl} name={membership.name} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Text variant="label" className="shrink">
                {membership.name}
              </Text>
              <StatusBadge membership={membership} today={today} />
            </View>
            {facts ? <Text variant="meta">{facts}</Text> : null}
          </View>
        </View>
        {notesOn(t, membership, today).map((note) => (
          <Text key={note} tone="secondary">
            {note}
          </Text>
        ))}
        {ending && can("request-renewal", membership) && (
          <Button
            variant={hasCard(community) ? "secondary" : "primary"}
            label={t("communities.detail.requestRenewal")}
            busy={own.busy}
            onPress={
              hasDues(community.dues, "renew")
                ? () => setRenewing(true)
                : own.requestRenewal
            }
          />
        )}
        {isWaiting(membership) && (
          <Button
            variant="secondary"
            label={t("communities.detail.withdraw")}
            busy={own.busy}
            onPress={own.withdraw}
          />
        )}
        {cardEnabled && hasAccess(membership, today) && (
          <View className="flex-row gap-2.5">
            <Button
              className="flex-1"
              icon={QrCode}
              label={t("communities.detail.card")}
              onPress={() => router.push(`/card/${id}`)}
            />
            <Button
              className="flex-1"
              variant="secondary"
              icon={ScanLine}
              label={t("communities.detail.scan")}
              onPress={() => router.push(`/scan/${id}`)}
            />
          </View>
        )}
      </Card>
      {/* Members are asked above their feed. */}
      {membership.status === "pending" && (
        <NotificationPrompt reason={t("approvals.notice.notify")} />
      )}
      {isAdmin(membership) && (
        <Row
          icon={ShieldCheck}
          tone={waitingCount > 0 ? "warning" : "neutral"}
          title={t("communities.manage.title")}
          meta={
            waitingCount > 0
              ? t("communities.requests", counted(waitingCount))
              : t("approvals.queue.emptyTitle")
          }
          onPress={() => router.push(`/community/${id}/admin`)}
        />
      )}
      {renewing && (
        <RenewalSheet
          community={community}
          membership={membership}
          onClose={() => setRenewing(false)}
        />
      )}
    </View>
  );
}
