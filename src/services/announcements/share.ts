import { postPath } from "@/core/announcements/links";
import type { Announcement } from "@/core/announcements/schemas";
import { chatText } from "@/core/announcements/words";
import { currentLanguage, t } from "@/src/i18n";
import { formatError } from "@/src/lib/format";
import { shareText } from "@/src/platform/share";
import { showToast } from "@/store/feedback";
import { serverUrl } from "../api/client";

export const textToShare = (post: Announcement): string =>
  chatText(post, serverUrl() + postPath(post), currentLanguage());

export async function sharePost(post: Announcement): Promise<void> {
  try {
    if ((await shareText(textToShare(post))) === "copied")
      showToast({ message: t("announcements.linkCopied") });
  } catch (error) {
    showToast({ tone: "danger", message: formatError(error) });
  }
}

/** Says that a post was saved, with a button that passes it on to the group chat. */
export const offerToShare = (post: Announcement, message: string): void =>
  showToast({
    message,
    action: { label: t("common.share"), run: () => void sharePost(post) },
  });
