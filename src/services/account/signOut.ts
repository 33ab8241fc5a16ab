import { deleteMe, signOut } from "@/core/accounts/routes";
import { database, deleteDatabase } from "@/src/database/client";
import { recording } from "@/src/database/schema";
import { endSession, useSession } from "@/store/session";
import { api } from "../api/client";

/** With a poor signal the person is asked, rather than kept waiting. */
const PATIENCE_MS = 8000;

// Loaded on demand, so that the web app's first screen does not carry them.
const loadQueues = () => Promise.all([import("../sync"), import("../media")]);

/** Sends what it can, and answers with how many changes are still only on this device. */
export async function flushAndCount(): Promise<number> {
  const queues = await loadQueues();
  await Promise.race([
    Promise.allSettled(queues.map((queue) => queue.flush())),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const counts = await Promise.all([
    ...queues.map((queue) => queue.countPending()),
    database().$count(recording),
  ]);
  return counts.reduce((sum, count) => sum + count);
}

async function clearDevice(): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) return;
  const [media, cards, reminders] = await Promise.all([
    import("../media"),
    import("../cards/savedCards"),
    import("../reminders/reconcile"),
  ]);
  // Ending the session first stops the screens and services that would write again.
  endSession();
  await Promise.all([
    deleteDatabase(userId),
    media.clearMedia(userId),
    cards.clearCards(),
    reminders.clearReminders(),
  ]);
}

/** Works with no connection too. The server then lists the device until another signs it out. */
export async function signOutHere(): Promise<void> {
  await api(signOut, undefined, { timeoutMs: PATIENCE_MS }).catch(() => {});
  await clearDevice();
}

export async function deleteAccount(): Promise<void> {
  await api(deleteMe);
  await clearDevice();
}
