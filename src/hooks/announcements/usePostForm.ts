import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { draftOf, draftSchema, isSameDraft } from "@/core/announcements/draft";
import {
  changeAnnouncement,
  createAnnouncement,
} from "@/core/announcements/routes";
import type { Announcement } from "@/core/announcements/schemas";
import type { TimeZone } from "@/core/dates";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import { newId } from "@/src/platform/random";
import {
  unsentDraft,
  type SavedDraft,
} from "@/src/services/announcements/drafts";
import { api } from "@/src/services/api/client";
import { serverNow } from "@/src/services/clock";
import { uploadNow } from "@/src/services/media/uploads";
import { useCurrentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";
import { useAction } from "../useAction";
import { useZodForm } from "../useZodForm";
import { keepPost, POST_PATHS } from "./usePostActions";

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
  const { form, submit } = useZodForm(schema, saved?.values ?? blank);

  const keepDraft = useMemo(
    () => () => {
      const values = form.getValues();
      const draft = isSameDraft(values, blank)
        ? null
        : { id: id.current, values };
      stored.update(() => draft).catch(console.error);
    },
    [form, stored, blank],
  );
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: keepDraft }),
    [form, keepDraft],
  );

  async function deliver(values: z.output<typeof schema>) {
    await uploadNow([values.posterUrl]);
    return post
      ? api(changeAnnouncement, {
          params: { id: post.id },
          // Pinning is done on the post's screen, so an old draft cannot undo it.
          body: { ...values, pinned: undefined },
        })
      : api(createAnnouncement, {
          params: { id: communityId },
          body: { ...values, id: id.current },
        });
  }

  // It reads the form itself, so that Retry sends what is on screen by then.
  const { run, busy } = useAction(
    async () => deliver(parseOrRefuse(schema, form.getValues())),
    {
      invalidates: POST_PATHS,
      async onSuccess(sent) {
        await stored.update(() => null);
        await keepPost(sent);
        showToast({
          message: t(post ? "common.saved" : "announcements.form.sent"),
        });
        onSent();
      },
      onProblem({ code }) {
        if (code === "alreadyPosted") {
          id.current = newId();
          keepDraft();
        }
        return false;
      },
    },
  );

  return {
    form,
    busy,
    restored,
    send: submit(() => run()),
    discard() {
      id.current = newId();
      form.reset(blank);
      keepDraft();
      setRestored(false);
    },
  };
}
