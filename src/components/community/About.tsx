import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import UserPen from "lucide-react-native/icons/user-pen";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { askedFields } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import { OWN_DETAIL_KEYS } from "@/core/communities/details";
import { duesAmount } from "@/core/communities/dues";
import { can } from "@/core/communities/machine";
import { askFor } from "@/core/communities/requests";
import { isAdmitted } from "@/core/communities/status";
import { useOwnActions } from "@/src/hooks/communities/useOwnActions";
import { formatIdr } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card, Fact } from "../ui/Card";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { Contacts } from "./approval/Contacts";
import { termOf } from "./words";

export function Profile({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { name, description, rules, joinMode } = community;
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar square url={community.logoUrl} name={name} size={64} />
          <View className="flex-1 gap-1.5">
            <Text variant="subheading">{name}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              <Badge label={t(`communities.joinMode.${joinMode}`)} />
              {!community.listed && (
                <Badge label={t("communities.inviteOnly")} />
              )}
              {community.cardEnabled && (
                <Badge label={t("communities.fields.cardEnabled")} />
              )}
            </View>
          </View>
        </View>
        {description ? <Text selectable>{description}</Text> : null}
        <Fact
          label={t("communities.fields.termMonths")}
          value={termOf(t, community)}
        />
        {(["join", "renew"] as const).map((purpose) => {
          const amount = duesAmount(community.dues, purpose);
          return (
            <Fact
              key={purpose}
              label={t(`approvals.dues.${purpose}`)}
              value={amount > 0 ? formatIdr(amount) : null}
            />
          );
        })}
      </Card>
      <Contacts community={community} />
      {rules ? (
        <Section title={t("communities.fields.rules")}>
          <Card>
            <Text selectable>{rules}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}

/** What a member needs only now and then. */
export function OwnMembership({ community }: { community: Community }) {
  const { t } = useTranslation();
  const own = useOwnActions(community, () => router.dismissTo("/community"));
  const { id, membership, form } = community;
  const asksDetails =
    askedFields(form.questions).length > 0 ||
    OWN_DETAIL_KEYS.some((key) => askFor(form, key) !== "off");
  if (!membership || !can("leave", membership)) return null;
  return (
    <Section title={t("communities.detail.myMembership")}>
      {isAdmitted(membership) && asksDetails && (
        <Button
          variant="secondary"
          icon={UserPen}
          label={t("communities.detail.myDetails")}
          onPress={() => router.push(`/community/${id}/details`)}
        />
      )}
      <Button
        variant="danger"
        icon={LogOut}
        label={t("communities.detail.leave")}
        busy={own.busy}
        onPress={own.leave}
      />
    </Section>
  );
}
