import { deleteMe, signOut } from "@/core/accounts/routes";
import { notifier } from "@/src/platform/notifier";
import { clearSharedFiles } from "@/src/platform/share";
import { mayHaveDatabases } from "@/src/platform/sqliteStorage";
import { currentSession } from "@/store/currentSession";
import { endSession, useSession } from "@/store/session";
import { clearCards } from "../cards/savedCards";
import { flush as flushUploads } from "../media/uploads";
import { clearCache } from "../offline/clear";
import { countUnsent } from "../offline/unsent";
import type { Session } from "../session/session";

/** With a poor signal the person is asked, rather than kept waiting. */
const PATIENCE_MS = 8000;

/** Sends what it can, and answers with how many changes are still only on this device. */
export async function flushAndCount(session: Session): Promise<number> {
  const sync = (await mayHaveDatabases()) ? await import("../sync") : null;
  if (sync) await session.database.open();
  await Promise.race([
    Promise.allSettled([sync?.flush(session), flushUploads(session)]),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const records = (await sync?.countPending(session)) ?? 0;
  return records + (await countUnsent(session));
}

/** Works with no connection too. The server then lists the device until another signs it out. */
export async function signOutHere(session: Session): Promise<void> {
  await session
    .api(signOut, undefined, { timeoutMs: PATIENCE_MS })
    .catch(() => {});
  endSession();
}

export async function deleteAccount(): Promise<void> {
  try {
    await currentSession().api(deleteMe);
    endSession({ deleted: true });
  } catch (error) {
    // After a try whose answer was lost, the refusal of this one has cleared the device.
    if (!useSession.getState().deleted) throw error;
  }
}

/** Removes what the device keeps outside a session. */
export async function afterSignOut(): Promise<void> {
  await clearCards();
  await notifier.clear();
  clearSharedFiles();
}

/** A device that was signed out from another may be in a stranger's hands. */
export async function afterRevocation(session: Session): Promise<void> {
  await clearCards();
  await clearCache(session);
}
