import { useTranslation } from "react-i18next";
import { updateMe } from "@/core/accounts/routes";
import { FormPhoto } from "@/src/components/media/PhotoField";
import { Button } from "@/src/components/ui/Button";
import { FormText } from "@/src/components/ui/Form";
import { Screen } from "@/src/components/ui/Screen";
import { useAction } from "@/src/hooks/useAction";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useZodForm } from "@/src/hooks/useZodForm";
import { saveProfile } from "@/src/services/account/signIn";
import { uploadNow } from "@/src/services/media/uploads";
import { useSession } from "@/store/session";

async function uploadAndSave(profile: Parameters<typeof saveProfile>[0]) {
  await uploadNow([profile.avatarUrl]);
  await saveProfile(profile);
}

export default function Profile() {
  const { t } = useTranslation();
  const user = useSession((session) => session.user);
  const { form, submit } = useZodForm(updateMe.body, {
    displayName: user?.displayName,
    avatarUrl: user?.avatarUrl,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useAction(uploadAndSave, { onSuccess: () => leave() });
  return (
    <Screen
      title={t("accounts.profile")}
      subtitle={user?.email}
      layout="form"
      footer={
        <Button
          label={t("common.save")}
          busy={save.busy}
          onPress={submit(save.run)}
        />
      }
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
        hint={t("accounts.welcomeHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
    </Screen>
  );
}
