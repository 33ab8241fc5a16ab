import { markRead } from "@/core/announcements/routes";
import { POST_LIMITS } from "@/core/announcements/schemas";
import { isTransient } from "../api/client";
import { unsentWork } from "../offline/unsent";
import type { Session } from "../session/session";

/** The positions of posts that were read here, until the server has been told. 0.1.0 saved their ids. */
export const unsentReads = (session: Session, communityId: string) =>
  unsentWork<(number | string)[]>(session, "reads", { communityId });

export async function sendReads(session: Session, id: string): Promise<void> {
  const unsent = unsentReads(session, id);
  const reads = (await unsent.read())?.slice(0, POST_LIMITS.readsPerCall) ?? [];
  if (reads.length === 0) return;
  const body = {
    ids: reads.filter((read) => typeof read === "string"),
    positions: reads.filter((read) => typeof read === "number"),
  };
  await session
    .api(markRead, { params: { id }, body })
    // A refusal means that the membership is gone, and the reads with it.
    .catch((error: { status?: number }) => {
      if (isTransient(error) || error.status === 401) throw error;
    });
  await unsent.update(
    (now) => now && now.filter((each) => !reads.includes(each)),
  );
  return sendReads(session, id);
}
