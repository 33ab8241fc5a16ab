import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import type { IssuedCode } from "@/core/roster/routes";
import { useCommunity } from "@/src/hooks/communities/useCommunity";
import { useAction } from "@/src/hooks/useAction";
import { formatDate } from "@/src/lib/format";
import { shareText } from "@/src/platform/share";
import { invitation } from "@/src/services/roster/invitation";
import { showToast } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

interface ClaimCodeSheetProps {
  communityId: string;
  issued: IssuedCode;
  /** The code moves a membership to a new account. */
  moving?: boolean;
  onClose: () => void;
}

/** Shows a new code, with the ways to send it. */
export function ClaimCodeSheet({
  communityId,
  issued,
  moving,
  onClose,
}: ClaimCodeSheetProps) {
  const { t } = useTranslation();
  const { message, whatsApp } = invitation(
    issued,
    useCommunity(communityId).data?.name ?? "",
    moving,
  );
  const { run } = useAction((send: () => Promise<unknown>) => send(), {
    onSuccess: (outcome) =>
      outcome === "copied" && showToast({ message: t("roster.copied") }),
  });
  const copy = () => setStringAsync(message).then((done) => done && "copied");
  return (
    <Sheet open title={t("roster.code")} onClose={onClose}>
      <Text
        selectable
        figure
        variant="heading"
        className="rounded-md border border-line bg-card py-4 text-center tracking-wider"
      >
        {issued.code}
      </Text>
      <Text variant="meta" className="text-center">
        {t("roster.codeHint", {
          name: issued.name,
          date: formatDate(issued.codeExpiresAt),
        })}
      </Text>
      {whatsApp ? (
        <Button
          icon={MessageCircle}
          label={t("roster.whatsapp")}
          onPress={() => run(() => Linking.openURL(whatsApp))}
        />
      ) : null}
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          className="flex-1 px-2"
          icon={Share2}
          label={t("common.share")}
          onPress={() => run(() => shareText(message))}
        />
        <Button
          variant="secondary"
          className="flex-1 px-2"
          icon={Copy}
          label={t("roster.copy")}
          onPress={() => run(copy)}
        />
      </View>
    </Sheet>
  );
}
