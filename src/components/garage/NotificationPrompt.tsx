import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner } from "@/src/components/ui/Banner";
import { useNotificationAccess } from "@/src/hooks/garage/useNotificationAccess";
import { useMailSettings } from "@/src/hooks/mail/useMailSettings";

interface NotificationPromptProps {
  /** Why this screen would like to notify. */
  reason?: string;
  /** Also says so when notifications are on, blocked, or not to be had. */
  always?: boolean;
}

function BrowserNotice() {
  const { t } = useTranslation();
  const mail = useMailSettings().data;
  const mailed = mail?.available && mail.kinds.garage && !mail.remindedByPhone;
  return (
    <Banner
      icon={BellOff}
      message={t(mailed ? "garage.access.mailed" : "garage.access.unsupported")}
    />
  );
}

/** Gives the reason first; the system asks only once the person has tapped. */
export function NotificationPrompt({
  reason,
  always,
}: NotificationPromptProps) {
  const { t } = useTranslation();
  const { access, request } = useNotificationAccess();
  if (access === "askable")
    return (
      <Banner
        icon={Bell}
        tone="success"
        message={reason ?? t("garage.access.askable")}
        action={{ label: t("garage.access.turnOn"), onPress: request.run }}
      />
    );
  if (!access || !always) return null;
  if (access === "unsupported") return <BrowserNotice />;
  return (
    <Banner
      icon={access === "granted" ? Bell : BellOff}
      message={t(`garage.access.${access}`)}
      action={
        access === "blocked"
          ? {
              label: t("common.openSettings"),
              onPress: () => Linking.openSettings(),
            }
          : undefined
      }
    />
  );
}
