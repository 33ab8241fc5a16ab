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
import { useSendForm } from "@/src/hooks/useSendForm";
import { showToast } from "@/store/feedback";

const schema = verifyCode.body.pick({ code: true });

/** Says where the code went and how long it works. */
export function useCodeHint(email: string): string {
  const { t } = useTranslation();
  const { codesInTerminal } = useServerInfo();
  return t(codesInTerminal ? "accounts.codePrinted" : "accounts.codeSent", {
    email,
    minutes: CODE_MINUTES,
  });
}

interface CodeFormProps {
  /** Of the button that sends the code. */
  label: string;
  verify: (code: string) => Promise<unknown>;
  resend: () => Promise<unknown>;
  onVerified: () => void;
  onOtherEmail: () => void;
}

/** Takes a mailed code, and sends it at the sixth digit. */
export function CodeForm(props: CodeFormProps) {
  const { t } = useTranslation();
  const { codesInTerminal } = useServerInfo();
  const { form, button } = useSendForm(
    schema,
    { code: "" },
    {
      send: ({ code }) => props.verify(code),
      onward: props.onVerified,
      onProblem: (problem): boolean => showBeside(form, "code")(problem),
      askBeforeLeaving: false,
    },
  );
  const resend = useAction(props.resend, {
    onSuccess() {
      form.reset();
      showToast({ tone: "success", message: t("accounts.resent") });
    },
  });
  // A code works once, so Enter after the sixth digit must not send it again.
  const send = () => button.busy || button.onPress();
  function type(code: string) {
    form.setValue("code", code);
    form.clearErrors();
    if (schema.safeParse({ code }).success) void send();
  }
  return (
    <>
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
        onChangeText={type}
        onSubmitEditing={send}
      />
      <Button label={props.label} {...button} />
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
          onPress={props.onOtherEmail}
        />
      </View>
    </>
  );
}
