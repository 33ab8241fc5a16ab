import Constants from "expo-constants";
import { router } from "expo-router";
import AtSign from "lucide-react-native/icons/at-sign";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { DeviceSettings } from "@/src/components/account/DeviceSettings";
import { GarageSettings } from "@/src/components/account/GarageSettings";
import { PrivacyLink } from "@/src/components/account/PrivacyLink";
import { DownloadMyData } from "@/src/components/garage/DownloadMyData";
import { NotificationPrompt } from "@/src/components/garage/NotificationPrompt";
import { InstallSettings } from "@/src/components/install/InstallOffer";
import { MailSettings } from "@/src/components/mail/MailSettings";
import { Avatar } from "@/src/components/media/Avatar";
import { Button } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { useSignOut } from "@/src/hooks/account/useSignOut";
import { useSession } from "@/store/session";

export default function Settings() {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const signOut = useSignOut();
  if (!user) return null;
  return (
    <Screen title={t("common.settings")}>
      <Row
        leading={
          <Avatar
            url={user.avatarUrl}
            name={user.displayName || user.email}
            size={56}
          />
        }
        title={user.displayName || t("accounts.addName")}
        meta={user.email}
        onPress={() => router.push("/settings/profile")}
      />
      <Section title={t("accounts.garage")}>
        <GarageSettings />
        <NotificationPrompt always />
      </Section>
      <Section title={t("accounts.thisDevice")}>
        <DeviceSettings />
        <InstallSettings />
      </Section>
      <Section title={t("accounts.account")}>
        <MailSettings />
        <Row
          icon={AtSign}
          title={t("accounts.changeEmail")}
          onPress={() => router.push("/settings/email")}
        />
        <Row
          icon={FingerprintPattern}
          title={t("accounts.passkeys")}
          meta={t("accounts.passkeysHint")}
          onPress={() => router.push("/settings/passkeys")}
        />
        <Row
          icon={MonitorSmartphone}
          title={t("accounts.devices")}
          meta={t("accounts.devicesHint")}
          onPress={() => router.push("/settings/devices")}
        />
        <DownloadMyData />
        <Row
          icon={UserRoundX}
          tone="danger"
          title={t("accounts.deleteAccount")}
          onPress={() => router.push("/settings/delete")}
        />
      </Section>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t("accounts.signOut")}
        busy={signOut.busy}
        onPress={signOut.run}
      />
      <PrivacyLink />
      <Text variant="meta" tone="muted" className="text-center">
        {t("accounts.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
