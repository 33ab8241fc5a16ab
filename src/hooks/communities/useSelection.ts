import { useCallback, useState } from "react";
import type { Membership } from "@/core/communities/membership";
import { MAX_BULK } from "@/core/communities/actionRoutes";
import { type listMembers } from "@/core/communities/routes";
import type { useServerPages } from "../useServerQuery";

type Pages = ReturnType<typeof useServerPages<typeof listMembers>>;

export type Selection = ReturnType<typeof useSelection>;

/** The members ticked in a list. They stay ticked through a search, so that a list of payers can be looked up one by one. */
export function useSelection({ query, items = [] }: Pages) {
  const [ticked, setTicked] = useState<ReadonlyMap<string, Membership>>(
    new Map(),
  );
  const current = new Map(items.map((entry) => [entry.id, entry]));
  const add = (entries: Membership[]) =>
    setTicked((before) => {
      const after = new Map(before);
      for (const entry of entries)
        if (after.size < MAX_BULK) after.set(entry.id, entry);
      return after;
    });
  const toggle = useCallback(
    (entry: Membership) =>
      setTicked((before) => {
        const after = new Map(before);
        if (!after.delete(entry.id) && after.size < MAX_BULK)
          after.set(entry.id, entry);
        return after;
      }),
    [],
  );
  return {
    ticked,
    /** False while the list is loading, or still shows the last search. */
    offersAll: items.length > 0 && !query.isPlaceholderData,
    members: [...ticked.values()].map((each) => current.get(each.id) ?? each),
    all:
      items.length > 0 &&
      (ticked.size === MAX_BULK || items.every(({ id }) => ticked.has(id))),
    clear: () => setTicked(new Map()),
    toggle,
    /** Also those on pages that have not been scrolled to. */
    async selectAll() {
      let loaded = items;
      let more = query.hasNextPage;
      add(loaded);
      while (more && loaded.length < MAX_BULK) {
        const next = await query.fetchNextPage();
        loaded = next.data?.pages.flatMap((page) => page.items) ?? [];
        more = next.hasNextPage && !next.isError;
      }
      add(loaded);
    },
  };
}
