import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { grantedUntil } from "@/core/communities/term";
import { useMemberAction } from "@/src/hooks/communities/useMemberAction";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { dotted, formatDateTime } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { Avatar } from "../../media/Avatar";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CheckMark } from "../../ui/Choice";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { numberAndValidity, validity } from "../words";

export const openMember = ({ communityId, id }: Membership) =>
  router.push(`/community/${communityId}/member/${id}`);

function Decision({
  entry,
  onReject,
}: {
  entry: Membership;
  onReject: () => void;
}) {
  const { t } = useTranslation();
  const approve = useMemberAction();
  const named = (action: "approve" | "reject") => {
    const label = t(`approvals.actions.${action}`);
    return {
      label,
      "aria-label": t("approvals.act.on", {
        action: label,
        name: entry.name,
      }),
    };
  };
  return (
    <View className="flex-row gap-2 px-3 pb-3">
      <Button
        {...named("reject")}
        variant="secondary"
        shape="pill"
        className="flex-1"
        onPress={onReject}
      />
      <Button
        {...named("approve")}
        icon={Check}
        shape="pill"
        className="flex-1"
        busy={approve.busy}
        onPress={() =>
          approve.run({
            action: "approve",
            members: [entry],
            requestId: newId(),
          })
        }
      />
    </View>
  );
}

export function RequestCard({
  community,
  entry,
  ticked,
  selecting,
  onTick,
  onReject,
}: {
  community: Community;
  entry: Membership;
  ticked: boolean;
  selecting: boolean;
  onTick: () => void;
  onReject: () => void;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const applying = entry.status === "pending";
  const answers = applying ? entry.answers : [];
  const pictures = answers.filter(({ kind }) => kind === "photo").length;
  const lines = [
    numberAndValidity(t, entry),
    !applying &&
      t("approvals.queue.renewsTo", {
        validity: validity(
          t,
          grantedUntil(entry, community, todayIn(community)),
        ),
      }),
    dotted(entry.vehicle, entry.plate),
    entry.phone,
    ...answers
      .filter(({ kind }) => kind === "text")
      .map(({ label, value }) => `${label} — ${value}`),
    pictures > 0 && t("approvals.queue.pictures", { count: pictures }),
  ].filter(Boolean);
  return (
    <Card className="gap-0 p-0">
      <View className="flex-row">
        <Pressable
          role="checkbox"
          aria-checked={ticked}
          aria-label={t("communities.list.selectOne", { name: entry.name })}
          onPress={onTick}
          className="w-12 items-center pt-5 active:bg-pressed"
        >
          <CheckMark checked={ticked} />
        </Pressable>
        <Pressable
          role="button"
          onPress={() => openMember(entry)}
          className="flex-1 gap-2 py-3 pr-3 active:bg-pressed"
        >
          <View className="flex-row items-center gap-3">
            <Avatar url={entry.photoUrl} name={entry.name} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Text variant="label" className="shrink">
                  {entry.name}
                </Text>
                {!applying && (
                  <Badge
                    tone="warning"
                    label={t("communities.status.renewal")}
                  />
                )}
              </View>
              <Text variant="meta">
                {t("approvals.queue.asked", {
                  time: formatDateTime(entry.requestedAt ?? entry.updatedAt),
                })}
              </Text>
            </View>
            <Icon icon={ChevronRight} size={18} color="muted" />
          </View>
          {lines.length > 0 && (
            <View className="gap-0.5">
              {lines.map((line, index) => (
                <Text key={index} variant="meta" tone="ink" numberOfLines={2}>
                  {line}
                </Text>
              ))}
            </View>
          )}
        </Pressable>
      </View>
      {/* Keyed, since the list reuses a card for another request. */}
      {!selecting && (
        <Decision key={entry.id} entry={entry} onReject={onReject} />
      )}
    </Card>
  );
}
