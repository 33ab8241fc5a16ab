import { useTranslation } from "react-i18next";
import {
  changeAnnouncement,
  deleteAnnouncement,
  getCalendarFile,
  markRead,
  setGoing,
  setMuted,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { routeUrl } from "@/core/route";
import { shareFile } from "@/src/platform/share";
import { changePosts, POST_PATHS } from "@/src/services/announcements/feeds";
import {
  changeInboxEntry,
  refreshInbox,
} from "@/src/services/announcements/inbox";
import { offerToShare } from "@/src/services/announcements/share";
import { api } from "@/src/services/api/client";
import { download } from "@/src/services/api/download";
import { currentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";
import { useAction } from "../useAction";

/** Shows the server's answer everywhere at once. The inbox holds the reminders, so it follows. */
export async function keepPost(saved: Announcement): Promise<void> {
  await changePosts(currentSession(), saved.communityId, (post) =>
    post.id === saved.id ? saved : post,
  );
  refreshInbox().catch(() => {});
}

export const useGoing = ({ id }: Announcement) =>
  useAction(
    (going: boolean) => api(setGoing, { params: { id }, body: { going } }),
    { onSuccess: keepPost, invalidates: POST_PATHS },
  );

export function useFlagPost({ id }: Announcement) {
  const { t } = useTranslation();
  return useAction(
    (body: { pinned: boolean } | { cancelled: boolean }) =>
      api(changeAnnouncement, { params: { id }, body }),
    {
      invalidates: POST_PATHS,
      async onSuccess(saved, body) {
        await keepPost(saved);
        if ("cancelled" in body) offerToShare(saved, t("common.saved"));
      },
    },
  );
}

export function useDeletePost(
  { id, communityId }: Announcement,
  leave: () => void,
) {
  const { t } = useTranslation();
  function finish() {
    leave();
    showToast({ message: t("announcements.deleted") });
    return changePosts(currentSession(), communityId, (post) =>
      post.id === id ? null : post,
    );
  }
  return useAction(() => api(deleteAnnouncement, { params: { id } }), {
    onSuccess: finish,
    // An earlier try, whose answer was lost, has done it.
    onProblem: ({ code }) => code === "notFound" && Boolean(finish()),
    invalidates: ["/communities/:id/announcements"],
  });
}

export const useAddToCalendar = ({ id, title }: Announcement) =>
  useAction(async () => {
    const path = routeUrl(getCalendarFile, { params: { id } });
    await shareFile({
      name: `${title}.ics`,
      type: "text/calendar",
      content: await download(currentSession(), path, "text/calendar"),
    });
  });

export const useMute = (id: string) =>
  useAction(async (muted: boolean) => {
    await api(setMuted, { params: { id }, body: { muted } });
    changeInboxEntry(currentSession(), id, () => ({ muted }));
  });

export const useMarkAllRead = (id: string, onCleared: () => void) =>
  useAction(async (through: number) => {
    await api(markRead, { params: { id }, body: { through } });
    await changePosts(currentSession(), id, (post) =>
      post.position > through ? post : { ...post, isNew: false },
    );
    await refreshInbox();
    onCleared();
  });
