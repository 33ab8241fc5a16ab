import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LogIn from "lucide-react-native/icons/log-in";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import SquarePlus from "lucide-react-native/icons/square-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { promptToInstall } from "@/src/platform/install";
import { useInstall } from "@/store/install";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon, IconTile } from "../ui/Icon";
import { Text } from "../ui/Text";

/** Each step, with the icon to look for in the browser. */
const STEPS = {
  prompt: [],
  iphone: [
    ["share", Share],
    ["addOnIphone", SquarePlus],
    // An iPhone gives the installed app storage of its own.
    ["signInAgain", LogIn],
  ],
  menu: [
    ["openMenu", EllipsisVertical],
    ["addFromMenu", SquarePlus],
  ],
} as const;

/** Offers to put the web app on the home screen. With `always`, as in Settings, it cannot be declined. */
export function InstallOffer({ always }: { always?: boolean }) {
  const { t } = useTranslation();
  const { method, offerClosed } = useInstall();
  if (!method || (offerClosed && !always)) return null;
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon={Smartphone} tone="success" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="label">
            {t("install.title")}
          </Text>
          <Text variant="meta">
            {t(method === "iphone" ? "install.whyOnIphone" : "install.why")}
          </Text>
        </View>
      </View>
      {STEPS[method].map(([step, icon]) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="w-11 items-center">
            <Icon icon={icon} color="secondary" />
          </View>
          <Text className="flex-1">{t(`install.steps.${step}`)}</Text>
        </View>
      ))}
      {(method === "prompt" || !always) && (
        <View className="flex-row gap-2.5">
          {!always && (
            <Button
              variant="secondary"
              className="flex-1"
              label={t("install.later")}
              onPress={() => useInstall.setState({ offerClosed: true })}
            />
          )}
          {method === "prompt" && (
            <Button
              className="flex-1"
              label={t("install.install")}
              onPress={promptToInstall}
            />
          )}
        </View>
      )}
    </Card>
  );
}
