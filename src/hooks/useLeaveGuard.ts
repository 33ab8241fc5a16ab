import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { t } from "@/src/i18n";
import { goBack } from "@/src/lib/navigation";
import { confirm } from "@/store/feedback";

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t("common.leaveTitle"),
    message: t("common.leaveMessage"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.keepEditing"),
    destructive: true,
  });

/** Asks before typed text is lost. Returns the way out for after a save or a delete. */
export function useLeaveGuard(dirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => void (gone.current = true);
  }, []);
  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave = finished.current || (await confirmDiscard());
    if (mayLeave) navigation.dispatch(data.action);
  });
  return (navigate) => {
    finished.current = true;
    // A slow save may end after its screen was left or covered, and must not close another.
    if (!gone.current && navigation.isFocused()) (navigate ?? goBack)();
  };
}
