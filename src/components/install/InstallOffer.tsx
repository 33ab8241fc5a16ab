import { useIsFocused } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LogIn from "lucide-react-native/icons/log-in";
import Share from "lucide-react-native/icons/share";
import SquarePlus from "lucide-react-native/icons/square-plus";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { promptToInstall } from "@/src/platform/install";
import { useInstall } from "@/store/install";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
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

/** Time to see the card before the offer covers it. */
const OFFER_AFTER_MS = 4000;

function Instructions({ method }: { method: keyof typeof STEPS }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="secondary">
        {t(method === "iphone" ? "install.whyOnIphone" : "install.why")}
      </Text>
      {STEPS[method].map(([step, icon]) => (
        <View key={step} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text className="flex-1">{t(`install.steps.${step}`)}</Text>
        </View>
      ))}
      {method === "prompt" && (
        <Button label={t("install.install")} onPress={promptToInstall} />
      )}
    </>
  );
}

/** Offers once, after the first card, to put the web app on the home screen. */
export function InstallOffer() {
  const { t } = useTranslation();
  const { method, offerClosed } = useInstall();
  const focused = useIsFocused();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, OFFER_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (!method || offerClosed) return null;
  const close = () => useInstall.setState({ offerClosed: true });
  return (
    <Sheet open={due && focused} title={t("install.title")} onClose={close}>
      <Instructions method={method} />
      <Button variant="secondary" label={t("install.later")} onPress={close} />
    </Sheet>
  );
}

/** The same offer in Settings, for someone who changes their mind. */
export function InstallSettings() {
  const { t } = useTranslation();
  const { method } = useInstall();
  if (!method) return null;
  return (
    <Card>
      <Text variant="label">{t("install.title")}</Text>
      <Instructions method={method} />
    </Card>
  );
}
