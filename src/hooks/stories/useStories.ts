import {
  getStory,
  listHiddenAuthors,
  listStories,
  setLike,
  type Story,
} from "@/core/stories/routes";
import { api } from "@/src/services/api/client";
import { invalidatePaths } from "@/src/services/queryClient";
import { useAction } from "../useAction";
import { useServerPages, useServerQuery } from "../useServerQuery";

export const STORY_PATHS = [listStories.path];

export const useFeed = () =>
  useServerPages(listStories, undefined, { offline: true });

export const useStory = (id: string) =>
  useServerQuery(getStory, { params: { id } });

export const useHiddenAuthors = () => useServerQuery(listHiddenAuthors);

export const useLike = () =>
  useAction(
    ({ id, liked }: Pick<Story, "id" | "liked">) =>
      api(setLike, { params: { id }, body: { liked } }),
    {
      // Waiting for the fresh count keeps a second tap from acting on the old one.
      onSuccess: () => invalidatePaths(...STORY_PATHS),
    },
  );
