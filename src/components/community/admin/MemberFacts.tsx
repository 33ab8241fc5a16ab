import { openURL } from "expo-linking";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Answer } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import { TEXT_DETAIL_KEYS } from "@/core/communities/details";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { whatsAppLink } from "@/core/links/whatsApp";
import { useAction } from "@/src/hooks/useAction";
import { formatDate } from "@/src/lib/format";
import { Avatar } from "../../media/Avatar";
import { PhotoCarousel } from "../../media/PhotoCarousel";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Card, Fact, Stat } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { answerText } from "../members/answerText";
import { StatusBadge } from "../StatusBadge";

export function MemberSummary({
  member,
  today,
}: {
  member: Membership;
  today: string;
}) {
  const { t } = useTranslation();
  const { name, memberNo, validUntil, reason } = member;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {member.photoUrl ? (
          <PhotoCarousel
            urls={[member.photoUrl]}
            className="aspect-square w-24"
          />
        ) : (
          <Avatar name={name} size={72} />
        )}
        <View className="flex-1 gap-1.5">
          <Text selectable variant="subheading">
            {name}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <StatusBadge membership={member} today={today} />
            {member.renewal === "requested" && (
              <Badge
                tone="warning"
                label={t("approvals.history.actions.request-renewal")}
              />
            )}
          </View>
        </View>
      </View>
      {memberNo ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Stat label={t("communities.fields.memberNo")} value={memberNo} />
          {(isAdmitted(member) || member.status === "suspended") && (
            <Stat
              label={t("communities.fields.validUntil")}
              value={
                validUntil ? formatDate(validUntil) : t("communities.lifetime")
              }
            />
          )}
        </View>
      ) : null}
      {member.status === "pending" && (
        <Fact
          label={t("communities.fields.statedMemberNo")}
          value={member.statedMemberNo}
        />
      )}
      {reason ? (
        <Text tone="secondary">{t("approvals.notice.reason", { reason })}</Text>
      ) : null}
      {member.role === "admin" && member.status === "expired" && (
        <Text tone="secondary">{t("communities.member.expiredAdminHint")}</Text>
      )}
    </Card>
  );
}

export function Contact({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const open = useAction((url: string) => openURL(url));
  const { phone } = member;
  if (!TEXT_DETAIL_KEYS.some((field) => member[field])) return null;
  return (
    <Section title={t("communities.member.contact")}>
      <Card>
        {TEXT_DETAIL_KEYS.map((field) => (
          <Fact
            key={field}
            label={t(`communities.fields.${field}`)}
            value={member[field]}
          />
        ))}
        {phone ? (
          <View className="flex-row gap-2.5">
            <Button
              className="flex-1"
              variant="secondary"
              shape="pill"
              icon={Phone}
              label={t("communities.member.call")}
              onPress={() => open.run(`tel:${phone}`)}
            />
            <Button
              className="flex-1"
              variant="secondary"
              shape="pill"
              icon={MessageCircle}
              label={t("communities.member.whatsApp")}
              onPress={() => open.run(whatsAppLink(phone))}
            />
          </View>
        ) : null}
      </Card>
    </Section>
  );
}

/** Up to this many letters, a label and its value share a line. */
const ONE_LINE = 40;

function AnswerFact({ answer }: { answer: Answer }) {
  const { label, kind, value } = answer;
  if (kind !== "photo" && label.length + value.length <= ONE_LINE)
    return <Fact label={label} value={answerText(answer)} />;
  return (
    <View className="gap-1">
      <Text tone="secondary">{label}</Text>
      {kind === "photo" ? (
        <PhotoCarousel urls={[value]} />
      ) : (
        <Text selectable className="font-semibold">
          {answerText(answer)}
        </Text>
      )}
    </View>
  );
}

/** A member's values in the club's fields, grouped by who sees them. */
export function Answers({
  community: { form },
  member: { answers, rulesAcceptedAt },
}: {
  community: Community;
  member: Membership;
}) {
  const { t } = useTranslation();
  function groupOf({ questionId }: Answer) {
    const field = form.questions.find(({ id }) => id === questionId);
    if (!field) return "removed";
    return field.adminOnly ? "admins" : "asked";
  }
  return (["asked", "admins", "removed"] as const).map((group) => {
    const shown = answers.filter((answer) => groupOf(answer) === group);
    const accepted = group === "asked" ? rulesAcceptedAt : null;
    if (shown.length === 0 && !accepted) return null;
    return (
      <Section key={group} title={t(`communities.member.groups.${group}`)}>
        <Card>
          {shown.map((answer) => (
            <AnswerFact key={answer.questionId} answer={answer} />
          ))}
          <Fact
            label={t("communities.member.rulesAccepted")}
            value={accepted && formatDate(accepted)}
          />
        </Card>
      </Section>
    );
  });
}
