import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { displayName } from "@/core/accounts/user";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { useSendForm } from "@/src/hooks/useSendForm";
import { saveProfile } from "@/src/services/account/editProfile";
import { useSession } from "@/store/session";

const schema = z.object({ displayName });

function NameForm() {
  const { t } = useTranslation();
  const { form, button } = useSendForm(
    schema,
    { displayName: "" },
    { send: saveProfile, onward() {}, askBeforeLeaving: false },
  );
  return (
    <Screen
      layout="form"
      title={t("accounts.nameTitle")}
      footer={<Button label={t("accounts.continue")} {...button} />}
    >
      <FormText
        control={form.control}
        name="displayName"
        label={t("accounts.name")}
        hint={t("accounts.nameHint")}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={button.onPress}
      />
    </Screen>
  );
}

/** Asks for the person's name first, if they have given none yet. */
export function RequireName({ children }: PropsWithChildren) {
  const named = useSession(({ user }) => !!user?.displayName);
  return named ? children : <NameForm />;
}
