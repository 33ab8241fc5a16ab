import type { Draft } from "@/core/announcements/draft";
import { unsentWork } from "../offline/unsent";
import type { Session } from "../session/session";

export interface SavedDraft {
  /** The id that the post will have. */
  id: string;
  /** Only the fields that were changed. */
  values: Partial<Draft>;
}

export const unsentDraft = (
  session: Session,
  communityId: string,
  postId = "new",
) =>
  unsentWork<SavedDraft>(session, `draft-${postId}`, {
    communityId,
    adminOnly: true,
    count: () => 1,
  });
