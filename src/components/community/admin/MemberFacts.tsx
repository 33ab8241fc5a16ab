import { openURL } from "expo-linking";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { useAction } from "@/src/hooks/useAction";
import { formatDate } from "@/src/lib/format";
import { Avatar } from "../../media/Avatar";
import { PhotoCarousel } from "../../media/PhotoCarousel";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Card, Fact, Stat } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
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
                label={t("communities.history.actions.request-renewal")}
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
      {reason ? (
        <Text tone="secondary">
          {t("communities.standing.reason", { reason })}
        </Text>
      ) : null}
      {member.role === "admin" && member.status === "expired" && (
        <Text tone="secondary">{t("communities.member.expiredAdminHint")}</Text>
      )}
    </Card>
  );
}

const CONTACT = ["phone", "email", "vehicle", "plate"] as const;

export function Contact({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const open = useAction((url: string) => openURL(url));
  const { phone } = member;
  if (!CONTACT.some((field) => member[field])) return null;
  return (
    <Section title={t("communities.member.contact")}>
      <Card>
        {CONTACT.map((field) => (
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
              onPress={() => open.run(`https://wa.me/${phone.slice(1)}`)}
            />
          </View>
        ) : null}
      </Card>
    </Section>
  );
}

export function Answers({
  member: { answers, rulesAcceptedAt },
}: {
  member: Membership;
}) {
  const { t } = useTranslation();
  if (answers.length === 0 && !rulesAcceptedAt) return null;
  return (
    <Section title={t("communities.member.application")}>
      <Card>
        {answers.map(({ questionId, label, kind, value }) => (
          <View key={questionId} className="gap-1">
            <Text tone="secondary">{label}</Text>
            {kind === "photo" ? (
              <PhotoCarousel urls={[value]} />
            ) : (
              <Text selectable className="font-semibold">
                {value}
              </Text>
            )}
          </View>
        ))}
        <Fact
          label={t("communities.member.rulesAccepted")}
          value={rulesAcceptedAt && formatDate(rulesAcceptedAt)}
        />
      </Card>
    </Section>
  );
}
