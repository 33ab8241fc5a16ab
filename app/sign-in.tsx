import { useState } from "react";
import { CodeStep } from "@/src/components/account/CodeStep";
import { EmailStep } from "@/src/components/account/EmailStep";
import { stopAwaitingCode, useAwaitedEmail } from "@/store/signIn";

export default function SignIn() {
  const email = useAwaitedEmail();
  const [lastTyped, setLastTyped] = useState<string>();
  if (!email) return <EmailStep lastTyped={lastTyped} />;
  return (
    <CodeStep
      email={email}
      onBack={() => {
        setLastTyped(email);
        stopAwaitingCode();
      }}
    />
  );
}
