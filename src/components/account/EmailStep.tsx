import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import { useTranslation } from "react-i18next";
import { requestCode } from "@/core/accounts/routes";
import { CachedCards } from "@/src/components/card/CachedCards";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useServerInfo } from "@/src/hooks/account/useServerInfo";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { canChooseServer } from "@/src/platform/server";
import { sendCode } from "@/src/services/account/signIn";
import { useSession } from "@/store/session";
import { Entrance } from "./Entrance";
import { ServerChoice } from "./ServerChoice";
import { SignOutLink } from "./SignOutLink";

const schema = requestCode.body.pick({ email: true });
const signInWithPasskey = async () =>
  (await import("@/src/services/account/passkeys")).signInWithPasskey();

export function EmailStep({ lastTyped }: { lastTyped?: string }) {
  const { t } = useTranslation();
  const lapsed = useSession((session) => session.user);
  const { address, passkeysWork } = useServerInfo();
  const { form, submit } = useZodForm(schema, {
    email: lastTyped ?? lapsed?.email ?? "",
  });
  const request = useAction(sendCode, { onProblem: showBeside(form, "email") });
  const passkey = useAction(signInWithPasskey);
  const send = submit(({ email }) => request.run(email));
  return (
    <Entrance title="Garasi" hint={t("accounts.tagline")}>
      {lapsed && <Banner tone="warning" message={t("accounts.lapsed")} />}
      <FormText
        control={form.control}
        name="email"
        label={t("accounts.email")}
        hint={lapsed ? undefined : t("accounts.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button
        label={t("accounts.sendCode")}
        disabled={!address}
        busy={request.busy}
        onPress={send}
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
      {lapsed && <CachedCards />}
      {lapsed && <SignOutLink label={t("accounts.forget")} />}
      {canChooseServer && <ServerChoice address={address} />}
    </Entrance>
  );
}
