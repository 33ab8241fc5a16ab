import { useTranslation } from "react-i18next";
import { flushAndCount, signOutHere } from "@/src/services/account/signOut";
import { useCurrentSession } from "@/store/currentSession";
import { confirm } from "@/store/feedback";
import { useAction } from "../useAction";

export function useSignOut() {
  const { t } = useTranslation();
  const session = useCurrentSession();
  return useAction(async () => {
    const count = await flushAndCount(session);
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
    if (agreed) await signOutHere(session);
  });
}
