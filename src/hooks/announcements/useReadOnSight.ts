import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import type { Announcement } from "@/core/announcements/schemas";
import { noteRead } from "@/src/services/announcements/reads";

/** Scrolling past a post is not reading it. */
const DWELL_MS = 1000;

const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

/** Counts a post as read once it has rested on screen. Spread the result on the `List` of these rows. */
export function useReadOnSight(
  communityId: string,
  rows: readonly { post?: Announcement }[] | undefined,
) {
  const focused = useIsFocused();
  // By index, as the list reports them: a post that arrives takes over an index and the list says nothing.
  const visible = useRef<number[]>([]);
  const restart = useRef(() => {});

  useEffect(() => {
    if (!focused) return;
    let timer: ReturnType<typeof setTimeout>;
    function note() {
      if (AppState.currentState === "background") return;
      const seen = visible.current.flatMap(
        (index) => rows?.[index]?.post ?? [],
      );
      noteRead(communityId, seen).catch(console.error);
    }
    restart.current = () => {
      clearTimeout(timer);
      timer = setTimeout(note, DWELL_MS);
    };
    restart.current();
    const subscription = AppState.addEventListener("change", restart.current);
    return () => {
      restart.current = () => {};
      clearTimeout(timer);
      subscription.remove();
    };
  }, [communityId, rows, focused]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
      visible.current = viewableItems.flatMap(({ index }) => index ?? []);
      restart.current();
    },
    [],
  );
  return { onViewableItemsChanged, viewabilityConfig: VIEWABILITY };
}
