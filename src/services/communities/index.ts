import { QueryObserver, type QueryPersister } from "@tanstack/react-query";
import type { Community } from "@/core/communities/community";
import { listMyCommunities } from "@/core/communities/routes";
import type { Page } from "@/core/route";
import { api } from "../api/client";
import { offlinePersister, queryClient } from "../queryClient";
import { reconcileReminders } from "../reminders/reconcile";
import { mineKey } from "./mine";
import { useWaitingCount } from "./waiting";

/** Keeps this person's communities current whatever screen is open: badge, reminders and offline copy. */
export function start(): () => void {
  let known: Page<Community> | undefined;
  const mine = new QueryObserver<Page<Community>>(queryClient, {
    queryKey: mineKey,
    queryFn: () => api(listMyCommunities),
    persister: offlinePersister.persisterFn as QueryPersister<Page<Community>>,
  });
  const stopObserving = mine.subscribe(({ data }) => {
    if (!data || data === known) return;
    known = data;
    useWaitingCount.setState(
      data.items.reduce((sum, { waitingCount }) => sum + waitingCount, 0),
      true,
    );
    reconcileReminders().catch(console.error);
  });

  return () => {
    stopObserving();
    useWaitingCount.setState(0, true);
  };
}
