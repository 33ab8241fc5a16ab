import { useTranslation } from "react-i18next";
import { flushAndCount, signOutHere } from "@/src/services/account/signOut";
import { confirm } from "@/store/feedback";
import { useAction } from "../useAction";

export function useSignOut() {
  const { t } = useTranslation();
  return useAction(async () => {
    const count = await flushAndCount();
    const agreed = await confirm(
      count > 0
        ? {
            title: t("accounts.unsyncedTitle", { count }),
            message: t("accounts.unsyncedMessage"),
            confirmLabel: t("accounts.signOutAnyway"),
            destructive: true,
          }
        : {
            title: t("accounts.signOutTitle"),
            message: t("accounts.signOutMessage"),
            confirmLabel: t("accounts.signOut"),
          },
    );
    if (agreed) await signOutHere();
  });
}
