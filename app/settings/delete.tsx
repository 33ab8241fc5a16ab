import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listSoleAdminships } from "@/core/communities/routes";
import { DownloadMyData } from "@/src/components/garage/DownloadMyData";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { Loaded } from "@/src/components/ui/States";
import { Text } from "@/src/components/ui/Text";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { deleteAccount } from "@/src/services/account/signOut";
import { confirm, showToast } from "@/store/feedback";
import { useSession } from "@/store/session";

const EFFECTS = ["deleteNow", "deleteSoon", "deleteKept"] as const;

function SoleAdminships({
  communities,
}: {
  communities: { id: string; name: string }[];
}) {
  const { t } = useTranslation();
  if (communities.length === 0) return null;
  return (
    <Section title={t("accounts.soleAdmin")}>
      <Text tone="secondary">{t("accounts.soleAdminHint")}</Text>
      {communities.map(({ id, name }) => (
        <Row
          key={id}
          icon={Users}
          tone="warning"
          title={name}
          onPress={() => router.push(`/community/${id}/admin`)}
        />
      ))}
    </Section>
  );
}

export default function DeleteAccount() {
  const { t } = useTranslation();
  const email = useSession((session) => session.user?.email);
  const query = useServerQuery(listSoleAdminships);
  const remove = useAction(deleteAccount, {
    invalidates: [listSoleAdminships.path],
    onSuccess: () => showToast({ message: t("accounts.deleted") }),
  });
  async function ask() {
    const agreed = await confirm({
      title: t("accounts.deleteTitle"),
      message: t("accounts.deleteMessage", { email }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) remove.run();
  }
  return (
    <Screen
      title={t("accounts.deleteAccount")}
      subtitle={t("accounts.deleteWarning")}
      footer={
        <Button
          variant="danger"
          label={t("accounts.deleteAccount")}
          disabled={query.data?.items.length !== 0}
          busy={remove.busy}
          onPress={ask}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <>
            <DownloadMyData />
            <SoleAdminships communities={items} />
            <Card className="gap-4">
              {EFFECTS.map((effect) => (
                <View key={effect} className="gap-1">
                  <Text variant="caption">{t(`accounts.${effect}`)}</Text>
                  <Text>{t(`accounts.${effect}Hint`)}</Text>
                </View>
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
