import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { draftOf, draftSchema, resumeDraft } from "@/core/announcements/draft";
import {
  changeAnnouncement,
  createAnnouncement,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import { changesOf } from "@/core/communities/changes";
import type { TimeZone } from "@/core/dates";
import { newId } from "@/src/platform/random";
import {
  unsentDraft,
  type SavedDraft,
} from "@/src/services/announcements/drafts";
import { POST_PATHS } from "@/src/services/announcements/feeds";
import { offerToShare } from "@/src/services/announcements/share";
import { api } from "@/src/services/api/client";
import { serverNow } from "@/src/services/clock";
import { uploadNow } from "@/src/services/media/uploads";
import { reportFault } from "@/src/services/reportFault";
import { useCurrentSession } from "@/store/currentSession";
import { useSendForm } from "../useSendForm";
import { keepPost } from "./usePostActions";

export const useSavedDraft = (communityId: string, postId?: string) =>
  useQuery(unsentDraft(useCurrentSession(), communityId, postId).query);

export interface PostFormOptions {
  communityId: string;
  timeZone: TimeZone;
  /** The post being edited, if this is not a new one. */
  post?: Announcement;
  saved: SavedDraft | null;
  onSent: () => void;
}

/** The Announcement Form. Every change is kept on the device until the server has the post. */
export function usePostForm(options: PostFormOptions) {
  const { communityId, timeZone, saved, onSent } = options;
  const { t } = useTranslation();
  const session = useCurrentSession();
  // As it was when the form opened: a refresh must not count as the admin's own change.
  const [post] = useState(options.post);
  const [restored, setRestored] = useState(saved !== null);
  const id = useRef(saved?.id ?? newId());
  const { schema, stored, blank } = useMemo(
    () => ({
      schema: draftSchema(timeZone, serverNow, post),
      stored: unsentDraft(session, communityId, post?.id),
      blank: draftOf(post),
    }),
    [session, communityId, timeZone, post],
  );

  const { form, button } = useSendForm(schema, blank, {
    draft: saved ? resumeDraft(saved.values, post) : undefined,
    askBeforeLeaving: false,
    invalidates: POST_PATHS,
    onward: onSent,
    async send(values, changes) {
      await uploadNow([values.posterUrl]);
      const sent = post
        ? await api(changeAnnouncement, {
            params: { id: post.id },
            body: changes,
          })
        : await api(createAnnouncement, {
            params: { id: communityId },
            body: { ...values, id: id.current },
          });
      await stored.update(() => null);
      await keepPost(sent);
      offerToShare(sent, t(post ? "common.saved" : "announcements.form.sent"));
    },
    onProblem({ code }) {
      if (code === "alreadyPosted") {
        id.current = newId();
        stored
          .update((draft) => draft && { ...draft, id: id.current })
          .catch(reportFault);
      }
      return false;
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values: all }) {
          const values = changesOf(blank, all);
          const draft =
            Object.keys(values).length > 0 ? { id: id.current, values } : null;
          stored.update(() => draft).catch(reportFault);
        },
      }),
    [form, stored, blank],
  );

  return {
    form,
    button,
    restored,
    discard() {
      id.current = newId();
      form.reset(blank);
      stored.update(() => null).catch(reportFault);
      setRestored(false);
    },
  };
}
