import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeForm, useCodeHint } from "@/src/components/account/CodeForm";
import { EmailForm } from "@/src/components/account/EmailForm";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { goBack } from "@/src/lib/navigation";
import { saveEmail, sendEmailCode } from "@/src/services/account/editProfile";
import { showToast } from "@/store/feedback";
import { useSession } from "@/store/session";
import { stopAwaitingCode, useAwaitedEmail } from "@/store/signIn";

export default function ChangeEmail() {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const email = useAwaitedEmail(user?.id);
  const [lastTyped, setLastTyped] = useState("");
  const codeHint = useCodeHint(email ?? "");
  return (
    <Screen
      title={t("accounts.changeEmail")}
      subtitle={user?.email}
      layout="form"
    >
      <Text tone="secondary">
        {email ? codeHint : t("accounts.changeEmailHint")}
      </Text>
      {email ? (
        <CodeForm
          label={t("accounts.confirmEmail")}
          verify={(code) => saveEmail({ email, code })}
          resend={() => sendEmailCode(email)}
          onVerified={() => {
            showToast({ message: t("accounts.emailChanged", { email }) });
            goBack();
            stopAwaitingCode();
          }}
          onOtherEmail={() => {
            setLastTyped(email);
            stopAwaitingCode();
          }}
        />
      ) : (
        <EmailForm
          email={lastTyped}
          label={t("accounts.newEmail")}
          sendCode={sendEmailCode}
        />
      )}
    </Screen>
  );
}
