import { router, useLocalSearchParams } from "expo-router";
import type { TFunction } from "i18next";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { liftAddressBan, listHistory } from "@/core/communities/actionRoutes";
import type { HistoryEntry } from "@/core/communities/history";
import { OWN_ACTIONS, takesReason } from "@/core/communities/machine";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useUndo } from "@/src/hooks/communities/useUndo";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted, formatDateTime, formatNumber } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm } from "@/store/feedback";
import { Badge } from "../../ui/Badge";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { List } from "../../ui/List";
import { EmptyState } from "../../ui/States";
import { Text } from "../../ui/Text";
import { Proof } from "../approval/Proof";
import { counted, validity } from "../words";

function detailsOf(t: TFunction, { details }: HistoryEntry): string {
  const { fields, memberNo, validUntil, added, updated, count, reason, undid } =
    details;
  const names: Record<string, string> = t("communities.fields", {
    returnObjects: true,
  });
  return dotted(
    undid && t(`approvals.history.actions.${undid}`),
    fields?.map((field) => names[field] ?? field).join(", "),
    memberNo && t("communities.numbered", { memberNo }),
    validUntil !== undefined && validity(t, validUntil),
    details.matched && t("approvals.history.matched"),
    added !== undefined &&
      t("approvals.history.added", { n: formatNumber(added) }),
    updated !== undefined &&
      t("approvals.history.updated", { n: formatNumber(updated) }),
    count !== undefined && t("communities.members", counted(count)),
    details.title,
    reason && t("approvals.notice.reason", { reason }),
  );
}

const BY_THE_MEMBER: string[] = [
  ...OWN_ACTIONS,
  "apply",
  "join",
  "claim",
  "delete-account",
];
const GRANTING = ["approve", "renew", "restore", "join", "claim"];

function toneOf({ action, undoneAt }: HistoryEntry) {
  if (undoneAt) return "neutral";
  if (takesReason(action)) return "danger";
  return GRANTING.includes(action) ? "success" : "neutral";
}

const useCommunityId = () => useLocalSearchParams<{ id: string }>().id;

function UndoButtons({
  entry,
  requestId,
  count,
}: {
  entry: HistoryEntry;
  requestId: string;
  count: number;
}) {
  const { t } = useTranslation();
  const communityId = useCommunityId();
  const { run, busy } = useUndo();
  const n = formatNumber(count);
  const look = { variant: "secondary", shape: "pill", busy } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...look}
        icon={Undo2}
        label={t("approvals.undo.one")}
        aria-label={t("approvals.undo.oneLabel", {
          action: t(`approvals.history.actions.${entry.action}`),
          name: entry.memberName,
        })}
        onPress={() =>
          run({
            communityId,
            requestId,
            membershipId: entry.membershipId ?? undefined,
          })
        }
      />
      {count > 1 && (
        <Button
          {...look}
          label={t("approvals.undo.all", { n })}
          onPress={async () =>
            (await confirm({
              title: t("approvals.undo.allTitle", { n }),
              message: t("approvals.undo.allMessage"),
              confirmLabel: t("approvals.undo.one"),
            })) && run({ communityId, requestId })
          }
        />
      )}
    </View>
  );
}

function AddressBan({ entryId }: { entryId: number }) {
  const { t } = useTranslation();
  const id = useCommunityId();
  const lift = useCommunityAction(() =>
    api(liftAddressBan, { params: { id, entryId } }),
  );
  return (
    <Banner
      tone="warning"
      message={t("approvals.history.stillBanned")}
      action={{ label: t("approvals.actions.unban"), onPress: lift.run }}
    />
  );
}

export function HistoryCard({
  entry,
  onPress,
}: {
  entry: HistoryEntry;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { action, actorName, undo, banned } = entry;
  const { proofUrl, accountDeleted } = entry.details;
  const details = detailsOf(t, entry);
  const name =
    accountDeleted && action !== "delete-account"
      ? t("approvals.history.deletedMember")
      : onPress && entry.memberName;
  return (
    <Card className="gap-0 p-0">
      <Card className="gap-1 rounded-none border-0 p-3" onPress={onPress}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            tone={toneOf(entry)}
            label={t(`approvals.history.actions.${action}`)}
          />
          {name ? (
            <Text
              variant="label"
              tone={accountDeleted ? "secondary" : "ink"}
              className="shrink"
            >
              {name}
            </Text>
          ) : null}
        </View>
        {details ? (
          <Text
            variant="meta"
            tone="ink"
            className={
              entry.undoneAt || entry.details.undid ? "line-through" : undefined
            }
          >
            {details}
          </Text>
        ) : null}
        <Text variant="meta">
          {dotted(
            formatDateTime(entry.createdAt),
            !BY_THE_MEMBER.includes(action) &&
              t("approvals.history.by", {
                name: actorName ?? t("approvals.history.deletedAccount"),
              }),
            entry.undoneAt && t("approvals.history.actions.undo"),
          )}
        </Text>
      </Card>
      {proofUrl || undo || banned ? (
        // Keyed, since the list reuses a card for another entry.
        <View key={entry.id} className="gap-2.5 px-3 pb-3">
          {proofUrl ? <Proof url={proofUrl} /> : null}
          {undo && <UndoButtons entry={entry} {...undo} />}
          {banned && <AddressBan entryId={entry.id} />}
        </View>
      ) : null}
    </Card>
  );
}

export function History({ communityId: id }: { communityId: string }) {
  const { t } = useTranslation();
  return (
    <List
      {...useServerPages(listHistory, { params: { id } })}
      live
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
