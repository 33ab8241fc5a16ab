import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import UserPen from "lucide-react-native/icons/user-pen";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import { can } from "@/core/communities/machine";
import { isAdmitted } from "@/core/communities/status";
import { useOwnActions } from "@/src/hooks/communities/useOwnActions";
import { Avatar } from "../media/Avatar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card, Fact } from "../ui/Card";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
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
          value={termOf(t, community.termMonths)}
        />
      </Card>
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
  const asksDetails = [form.photo, form.phone, form.vehicle].some(
    (ask) => ask !== "off",
  );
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
