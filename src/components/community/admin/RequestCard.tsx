import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { dotted, formatDate, formatDateTime } from "@/src/lib/format";
import { Avatar } from "../../media/Avatar";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { CheckMark } from "../../ui/Choice";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ApplicantMatches, DecisionButtons } from "../approval/Decision";
import { IfApproved } from "../approval/IfApproved";
import { RequestProof } from "../approval/Proof";
import { numberAndValidity } from "../words";

const ANSWERS_SHOWN = 4;

export const openMember = ({ communityId, id }: Membership) =>
  router.push(`/community/${communityId}/member/${id}`);

export function RequestCard({
  community,
  member,
  ticked,
  selecting,
  onTick,
  onReject,
}: {
  community: Community;
  member: Membership;
  ticked: boolean;
  selecting: boolean;
  onTick: () => void;
  onReject: () => void;
}) {
  const { t } = useTranslation();
  const applying = member.status === "pending";
  const hasTerm = !applying || !!(community.termMonths ?? community.termEnd);
  const answers = applying ? member.answers : [];
  const pictures = answers.filter(({ kind }) => kind === "photo").length;
  const lines = [
    numberAndValidity(t, member),
    applying &&
      member.statedMemberNo &&
      t("approvals.match.stated", { memberNo: member.statedMemberNo }),
    dotted(member.vehicle, member.plate),
    member.phone,
    ...answers
      .filter(({ kind }) => kind !== "photo")
      .slice(0, ANSWERS_SHOWN)
      .map(
        ({ label, kind, value }) =>
          `${label} — ${kind === "date" ? formatDate(value) : value}`,
      ),
    pictures > 0 && t("approvals.queue.pictures", { count: pictures }),
  ].filter(Boolean);
  return (
    <Card className="gap-0 p-0">
      <View className="flex-row">
        <Pressable
          role="checkbox"
          aria-checked={ticked}
          aria-label={t("communities.list.selectOne", { name: member.name })}
          onPress={onTick}
          className="w-12 items-center pt-5 active:bg-pressed"
        >
          <CheckMark checked={ticked} />
        </Pressable>
        <Touchable
          role="button"
          onPress={() => openMember(member)}
          className="flex-1 gap-2 py-3 pr-3 active:bg-pressed"
        >
          <View className="flex-row items-center gap-3">
            <Avatar url={member.photoUrl} name={member.name} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Text variant="label" className="shrink">
                  {member.name}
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
                  time: formatDateTime(member.requestedAt ?? member.updatedAt),
                })}
              </Text>
            </View>
            <Icon icon={ChevronRight} size={18} color="muted" />
          </View>
          <View className="gap-0.5">
            {lines.map((line, index) => (
              <Text key={index} variant="meta" tone="ink" numberOfLines={2}>
                {line}
              </Text>
            ))}
            {hasTerm && !member.matches?.length && (
              <IfApproved community={community} membership={member} />
            )}
          </View>
        </Touchable>
      </View>
      {/* Keyed, since the list reuses a card for another request. */}
      <View key={member.id} className="gap-2.5 px-3 pb-3">
        <RequestProof community={community} member={member} />
        <ApplicantMatches member={member} readOnly={selecting} />
        {!selecting && (
          <DecisionButtons shape="pill" member={member} onReject={onReject} />
        )}
      </View>
    </Card>
  );
}
