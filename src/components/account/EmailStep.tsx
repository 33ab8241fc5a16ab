import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { CardShortcuts } from "@/src/components/install/CardShortcuts";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { useLink } from "@/src/hooks/account/useLink";
import { useServerInfo } from "@/src/hooks/account/useServerInfo";
import { useAction } from "@/src/hooks/useAction";
import { canChooseServer } from "@/src/platform/server";
import { sendCode } from "@/src/services/account/signIn";
import { useSession } from "@/store/session";
import { EmailForm } from "./EmailForm";
import { PrivacyLink } from "./PrivacyLink";
import { ServerChoice } from "./ServerChoice";
import { SignInFrame } from "./SignInFrame";
import { SignOutLink } from "./SignOutLink";

const signInWithPasskey = async () =>
  (await import("@/src/services/account/passkeys")).signInWithPasskey();

export function EmailStep({ lastTyped }: { lastTyped?: string }) {
  const { t } = useTranslation();
  const { user: lapsed, revoked, deleted } = useSession();
  const { address, passkeysWork } = useServerInfo();
  const { link, community, isBroken } = useLink();
  const passkey = useAction(signInWithPasskey);
  return (
    <SignInFrame
      title={community?.name ?? "Garasi"}
      hint={t(
        link && community ? `accounts.link.${link.kind}` : "accounts.tagline",
      )}
      logoUrl={community?.logoUrl}
    >
      {isBroken && (
        <Banner
          tone="warning"
          icon={Unlink}
          message={t("accounts.brokenLink")}
        />
      )}
      {deleted && <Banner message={t("accounts.wasDeleted")} />}
      {lapsed && (
        <Banner
          tone="warning"
          message={t(revoked ? "accounts.revoked" : "accounts.lapsed")}
        />
      )}
      <EmailForm
        email={lastTyped ?? lapsed?.email ?? ""}
        label={t("accounts.email")}
        hint={lapsed ? undefined : t("accounts.emailHint")}
        disabled={!address}
        sendCode={sendCode}
      />
      {passkeysWork && (
        <Button
          variant="secondary"
          icon={FingerprintPattern}
          label={t("accounts.withPasskey")}
          busy={passkey.busy}
          onPress={passkey.run}
        />
      )}
      {lapsed && <CardShortcuts />}
      {lapsed && <SignOutLink label={t("accounts.forget")} />}
      {canChooseServer && <ServerChoice address={address} />}
      {address ? <PrivacyLink /> : null}
    </SignInFrame>
  );
}
