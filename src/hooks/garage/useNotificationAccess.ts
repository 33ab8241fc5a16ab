import { useQuery } from "@tanstack/react-query";
import { notifier } from "@/src/platform/notifier";
import { reconcileReminders } from "@/src/services/reminders/reconcile";
import { useAction } from "../useAction";

/** Read again on each return to the app, since it may have been changed in the system's Settings. */
export function useNotificationAccess() {
  const { data: access, refetch } = useQuery({
    queryKey: ["notificationAccess"],
    queryFn: notifier.access,
  });
  const request = useAction(async () => {
    await notifier.requestAccess();
    await refetch();
    await reconcileReminders();
  });
  return { access, request };
}
