import { useTranslation } from "react-i18next";
import { z } from "zod";
import { displayName } from "@/core/accounts/user";
import { SignInFrame } from "@/src/components/account/SignInFrame";
import { SignOutLink } from "@/src/components/account/SignOutLink";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { saveProfile } from "@/src/services/account/editProfile";

const schema = z.object({ displayName });

export default function Welcome() {
  const { t } = useTranslation();
  const { form, submit } = useZodForm(schema, { displayName: "" });
  const save = useAction(saveProfile);
  return (
    <SignInFrame title={t("accounts.nameTitle")} hint={t("accounts.nameHint")}>
      <FormText
        control={form.control}
        name="displayName"
        label={t("accounts.name")}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit(save.run)}
      />
      <Button
        label={t("accounts.continue")}
        busy={save.busy}
        onPress={submit(save.run)}
      />
      <SignOutLink label={t("accounts.signOut")} />
    </SignInFrame>
  );
}
