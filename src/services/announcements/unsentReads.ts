import { markRead } from "@/core/announcements/routes";
import { POST_LIMITS } from "@/core/announcements/schemas";
import { isTransient } from "../api/client";
import { unsentWork } from "../offline/unsent";
import type { Session } from "../session/session";

/** The ids of posts that were read here, until the server has been told. */
export const unsentReads = (session: Session, communityId: string) =>
  unsentWork<string[]>(session, "reads", { communityId });

export async function sendReads(session: Session, id: string): Promise<void> {
  const unsent = unsentReads(session, id);
  const ids = (await unsent.read())?.slice(0, POST_LIMITS.readsPerCall) ?? [];
  if (ids.length === 0) return;
  await session
    .api(markRead, { params: { id }, body: { ids } })
    // A refusal means that the membership is gone, and the reads with it.
    .catch((error: { status?: number }) => {
      if (isTransient(error) || error.status === 401) throw error;
    });
  await unsent.update(
    (now) => now && now.filter((each) => !ids.includes(each)),
  );
  return sendReads(session, id);
}
