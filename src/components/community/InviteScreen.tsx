import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Community } from "@/core/communities/community";
import { getInvite, replaceInvite } from "@/core/communities/routes";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { newId } from "@/src/platform/random";
import { shareText } from "@/src/platform/share";
import { api } from "@/src/services/api/client";
import { useColors } from "@/src/theme/useColors";
import { confirm, showToast } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { Loaded, StaleNotice } from "../ui/States";
import { Text } from "../ui/Text";

export function InviteScreen({
  community: { id, name },
}: {
  community: Community;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const params = { id };
  const invite = useServerQuery(getInvite, { params });
  const sayCopied = () =>
    showToast({ message: t("communities.invite.copied") });
  const share = useAction(
    (url: string) => shareText(t("communities.invite.message", { name, url })),
    { onSuccess: (outcome) => outcome === "copied" && sayCopied() },
  );
  const copy = useAction((url: string) => setStringAsync(url), {
    onSuccess: (done) => done && sayCopied(),
  });
  const replace = useCommunityAction(
    async (requestId: string) => {
      await api(replaceInvite, { params, body: { requestId } });
      await invite.refetch();
    },
    {
      onSuccess: () => showToast({ message: t("communities.invite.replaced") }),
    },
  );
  const askToReplace = async () =>
    (await confirm({
      title: t("communities.invite.replaceTitle"),
      message: t("communities.invite.replaceMessage"),
      confirmLabel: t("communities.invite.replaceConfirm"),
      destructive: true,
    })) && replace.run(newId());

  return (
    <Screen title={t("communities.invite.title")} subtitle={name}>
      <StaleNotice query={invite} />
      <Loaded query={invite}>
        {({ url }) => (
          <>
            <Card className="items-center py-6">
              <View
                accessible
                role="img"
                aria-label={t("communities.invite.qr")}
                className="rounded-lg bg-paper p-5"
              >
                <QRCode
                  value={url}
                  size={208}
                  color={colors.print}
                  backgroundColor={colors.paper}
                />
              </View>
              <Text tone="secondary" className="text-center">
                {t("communities.invite.hint")}
              </Text>
              <Text
                selectable
                variant="smallLabel"
                className="max-w-full text-center"
              >
                {url}
              </Text>
            </Card>
            <View className="gap-2.5">
              <Button
                icon={Share2}
                label={t("communities.invite.share")}
                onPress={() => share.run(url)}
              />
              <Button
                variant="secondary"
                icon={Copy}
                label={t("communities.invite.copy")}
                onPress={() => copy.run(url)}
              />
              <Button
                variant="danger"
                icon={RefreshCw}
                label={t("communities.invite.replace")}
                busy={replace.busy}
                onPress={askToReplace}
              />
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
