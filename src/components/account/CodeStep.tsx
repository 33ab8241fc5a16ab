import Terminal from "lucide-react-native/icons/terminal";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { verifyCode } from "@/core/accounts/routes";
import { CODE_MINUTES } from "@/core/accounts/user";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useServerInfo } from "@/src/hooks/account/useServerInfo";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { sendCode, signInWithCode } from "@/src/services/account/signIn";
import { showToast } from "@/store/feedback";
import { Entrance } from "./Entrance";

const schema = verifyCode.body.pick({ code: true });

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const { codesInTerminal } = useServerInfo();
  const { form, submit } = useZodForm(schema, { code: "" });
  const verify = useAction(signInWithCode, {
    onProblem: showBeside(form, "code"),
  });
  const resend = useAction(() => sendCode(email), {
    onSuccess() {
      form.reset();
      showToast({ tone: "success", message: t("accounts.resent") });
    },
  });
  const signIn = submit(({ code }) => verify.run({ email, code }));
  return (
    <Entrance
      title={t("accounts.codeTitle")}
      hint={t(codesInTerminal ? "accounts.codePrinted" : "accounts.codeSent", {
        email,
        minutes: CODE_MINUTES,
      })}
    >
      {codesInTerminal && (
        <Banner icon={Terminal} message={t("accounts.terminal")} />
      )}
      <FormText
        control={form.control}
        name="code"
        label={t("accounts.code")}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        inputClassName="text-center font-bold text-3xl tracking-[8px]"
        onSubmitEditing={signIn}
      />
      <Button
        label={t("accounts.signIn")}
        busy={verify.busy}
        onPress={signIn}
      />
      <View>
        <Button
          variant="ghost"
          label={t("accounts.resend")}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          variant="ghost"
          label={t("accounts.otherEmail")}
          onPress={onBack}
        />
      </View>
    </Entrance>
  );
}
