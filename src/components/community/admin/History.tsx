import { router } from "expo-router";
import type { TFunction } from "i18next";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";
import type { HistoryEntry } from "@/core/communities/history";
import { OWN_ACTIONS, takesReason } from "@/core/communities/machine";
import { listHistory } from "@/core/communities/actionRoutes";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted, formatDateTime, formatNumber } from "@/src/lib/format";
import { View } from "react-native";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { List } from "../../ui/List";
import { EmptyState } from "../../ui/States";
import { Text } from "../../ui/Text";
import { validity } from "../words";

function detailsOf(t: TFunction, { details }: HistoryEntry): string {
  const { fields, memberNo, validUntil, added, updated, title, reason } =
    details;
  const names: Record<string, string> = t("communities.fields", {
    returnObjects: true,
  });
  return dotted(
    fields?.map((field) => names[field] ?? field).join(", "),
    memberNo && t("communities.numbered", { memberNo }),
    validUntil !== undefined && validity(t, validUntil),
    added !== undefined &&
      t("approvals.history.added", { n: formatNumber(added) }),
    updated !== undefined &&
      t("approvals.history.updated", { n: formatNumber(updated) }),
    title,
    reason && t("approvals.notice.reason", { reason }),
  );
}

const OWN_DOING: string[] = [...OWN_ACTIONS, "apply", "join", "claim"];
const GRANTING = ["approve", "renew", "restore", "join", "claim"];

export function HistoryCard({
  entry,
  onPress,
}: {
  entry: HistoryEntry;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { action, actorName, memberName } = entry;
  const details = detailsOf(t, entry);
  return (
    <Card className="gap-1 p-3" onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge
          tone={
            takesReason(action)
              ? "danger"
              : GRANTING.includes(action)
                ? "success"
                : "neutral"
          }
          label={t(`approvals.history.actions.${action}`)}
        />
        {memberName && onPress ? (
          <Text variant="label" className="shrink">
            {memberName}
          </Text>
        ) : null}
      </View>
      {details ? (
        <Text variant="meta" tone="ink">
          {details}
        </Text>
      ) : null}
      <Text variant="meta">
        {dotted(
          formatDateTime(entry.createdAt),
          !OWN_DOING.includes(action) &&
            t("approvals.history.by", {
              name: actorName ?? t("approvals.history.deletedAccount"),
            }),
        )}
      </Text>
    </Card>
  );
}

export function History({ communityId: id }: { communityId: string }) {
  const { t } = useTranslation();
  return (
    <List
      {...useServerPages(listHistory, { params: { id } })}
      keyOf={(entry) => String(entry.id)}
      renderItem={(entry) => (
        <HistoryCard
          entry={entry}
          onPress={
            entry.membershipId
              ? () =>
                  router.push(`/community/${id}/member/${entry.membershipId}`)
              : undefined
          }
        />
      )}
      empty={
        <EmptyState
          icon={ScrollText}
          title={t("approvals.history.emptyTitle")}
        />
      }
    />
  );
}
