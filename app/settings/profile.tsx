import { useTranslation } from "react-i18next";
import { updateMe } from "@/core/accounts/routes";
import { FormPhoto } from "@/src/components/media/PhotoField";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { useSendForm } from "@/src/hooks/useSendForm";
import { saveProfile } from "@/src/services/account/editProfile";
import { uploadNow } from "@/src/services/media/uploads";
import { useSession } from "@/store/session";

export default function Profile() {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const { form, button } = useSendForm(
    updateMe.body,
    { displayName: user?.displayName, avatarUrl: user?.avatarUrl },
    {
      async send(_, changes) {
        await uploadNow([changes.avatarUrl]);
        await saveProfile(changes);
      },
    },
  );
  return (
    <Screen
      title={t("accounts.profile")}
      subtitle={user?.email}
      layout="form"
      footer={<Button label={t("common.save")} {...button} />}
    >
      <FormPhoto
        control={form.control}
        name="avatarUrl"
        label={t("accounts.photo")}
      />
      <FormText
        control={form.control}
        name="displayName"
        label={t("accounts.name")}
        hint={t("accounts.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
    </Screen>
  );
}
