import { useTranslation } from "react-i18next";
import { requestCode } from "@/core/accounts/routes";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useSendForm } from "@/src/hooks/useSendForm";

const schema = requestCode.body.pick({ email: true });

interface EmailFormProps {
  email: string;
  label: string;
  hint?: string;
  disabled?: boolean;
  sendCode: (email: string) => Promise<unknown>;
}

/** Takes the address that a code is sent to. */
export function EmailForm({
  email,
  disabled,
  sendCode,
  ...field
}: EmailFormProps) {
  const { t } = useTranslation();
  const { form, button } = useSendForm(
    schema,
    { email },
    {
      send: (values) => sendCode(values.email),
      // The same screen goes on to ask for the code.
      onward() {},
      onProblem: (problem): boolean => showBeside(form, "email")(problem),
      askBeforeLeaving: false,
    },
  );
  return (
    <>
      <FormText
        {...field}
        control={form.control}
        name="email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => button.busy || button.onPress()}
      />
      <Button label={t("accounts.sendCode")} disabled={disabled} {...button} />
    </>
  );
}
