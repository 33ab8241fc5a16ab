import { useCallback, useState } from "react";
import type { MemberFilter } from "@/core/communities/memberList";
import type { Membership } from "@/core/communities/membership";
import { selectMembers, type listMembers } from "@/core/communities/routes";
import type { RouteAnswer } from "@/core/route";
import { api } from "@/src/services/api/client";
import { useAction } from "../useAction";
import type { useServerPages } from "../useServerQuery";

type Pages = ReturnType<typeof useServerPages<typeof listMembers>>;

export type Found = RouteAnswer<typeof selectMembers>;
export type Selection = ReturnType<typeof useSelection>;

/** By id. Undefined for someone whose row has not been loaded. */
type Ticked = ReadonlyMap<string, Membership | undefined>;

const byId = (members: Membership[]) =>
  new Map(members.map((member) => [member.id, member]));

/** The members ticked in a list. They stay ticked through a search, so that a list of payers can be looked up one by one. */
export function useSelection(
  { query, items = [] }: Pages,
  { communityId, filter }: { communityId: string; filter: MemberFilter },
) {
  const [ticked, setTicked] = useState<Ticked>(new Map());
  function add(found: Pick<Found, "ids" | "items">) {
    const loaded = byId(found.items);
    setTicked((before) => {
      const after = new Map(before);
      for (const id of found.ids)
        after.set(id, loaded.get(id) ?? after.get(id));
      return after;
    });
  }
  const toggle = useCallback(
    (member: Membership) =>
      setTicked((before) => {
        const after = new Map(before);
        if (!after.delete(member.id)) after.set(member.id, member);
        return after;
      }),
    [],
  );
  const [covered, setCovered] = useState<string>();
  const wholeFilter = useAction(
    (body: MemberFilter) =>
      api(selectMembers, { params: { id: communityId }, body }),
    {
      onSuccess(found, body) {
        add(found);
        setCovered(JSON.stringify(body));
      },
    },
  );

  const listed = byId(items);
  return {
    ticked,
    count: ticked.size,
    ids: [...ticked.keys()],
    /** Those of them whose rows have been loaded. */
    members: [...ticked].flatMap(
      ([id, member]) => listed.get(id) ?? member ?? [],
    ),
    /** False while the list is loading, or still shows the last search. */
    offersAll:
      items.length > 0 && !query.isPlaceholderData && !wholeFilter.busy,
    all:
      items.length > 0 &&
      (!query.hasNextPage || covered === JSON.stringify(filter)) &&
      items.every(({ id }) => ticked.has(id)),
    add,
    toggle,
    clear: () => setTicked(new Map()),
    /** Everyone who passes the filter, also on pages that have not been scrolled to. */
    selectAll: () =>
      query.hasNextPage
        ? wholeFilter.run(filter)
        : add({ ids: [...listed.keys()], items }),
  };
}
