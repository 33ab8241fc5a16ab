import { useTranslation } from "react-i18next";
import { useLink } from "@/src/hooks/account/useLink";
import { sendCode, signInWithCode } from "@/src/services/account/signIn";
import { stopAwaitingCode } from "@/store/signIn";
import { CodeForm, useCodeHint } from "./CodeForm";
import { SignInFrame } from "./SignInFrame";

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const { community } = useLink();
  return (
    <SignInFrame
      title={t("accounts.codeTitle")}
      hint={useCodeHint(email)}
      caption={community?.name}
      logoUrl={community?.logoUrl}
    >
      <CodeForm
        label={t("accounts.signIn")}
        verify={(code) => signInWithCode({ email, code })}
        resend={() => sendCode(email)}
        onVerified={stopAwaitingCode}
        onOtherEmail={onBack}
      />
    </SignInFrame>
  );
}
