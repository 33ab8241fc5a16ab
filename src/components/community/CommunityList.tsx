import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Community, Listing } from "@/core/communities/community";
import { inviteCodeIn, invitePath } from "@/core/communities/invite";
import { MAX_SEARCH } from "@/core/communities/memberList";
import { discoverCommunities } from "@/core/communities/routes";
import { fold } from "@/core/communities/search";
import {
  usePullInboxOnFocus,
  useUnreadCounts,
} from "@/src/hooks/announcements/useInbox";
import { useMyCommunities } from "@/src/hooks/communities/useMyCommunities";
import { useDebounced } from "@/src/hooks/useDebounced";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { ClaimCodeEntry } from "../roster/ClaimCodeEntry";
import { ClaimOffers } from "../roster/ClaimOffers";
import { SearchField } from "../ui/Field";
import { List } from "../ui/List";
import { Section } from "../ui/Section";
import { EmptyState, Loaded } from "../ui/States";
import { JoinedRow, ListingRow } from "./CommunityRows";

type Item =
  | { kind: "heading"; id: "yours" | "discover" }
  | { kind: "claim"; id: "claim" }
  | { kind: "joined"; id: string; community: Community }
  | { kind: "listed"; id: string; listing: Listing };

function arrange(mine: Community[], listed: Listing[], search: string): Item[] {
  const words = fold(search).split(" ");
  const joined = mine
    .filter(({ name, city }) =>
      words.every((word) => fold(`${name} ${city}`).includes(word)),
    )
    .map((community): Item => ({
      kind: "joined",
      id: community.id,
      community,
    }));
  const others = listed
    .filter(({ id }) => !mine.some((community) => community.id === id))
    .map((listing): Item => ({ kind: "listed", id: listing.id, listing }));
  const under = (id: "yours" | "discover", items: Item[]): Item[] =>
    items.length > 0 ? [{ kind: "heading", id }, ...items] : [];
  if (joined.length + others.length === 0) return [];
  const claim: Item[] = search ? [] : [{ kind: "claim", id: "claim" }];
  return [...under("yours", joined), ...claim, ...under("discover", others)];
}

export function CommunityList() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim().slice(0, MAX_SEARCH));
  const mine = useMyCommunities();
  const listed = useServerPages(
    discoverCommunities,
    { query: { q } },
    { keepPrevious: true },
  );
  const unread = useUnreadCounts().byCommunity;
  usePullInboxOnFocus();

  // On a phone a link opens in the browser, so pasting it here is the way into the app.
  function type(text: string) {
    const code = inviteCodeIn(text);
    setSearch(code ? "" : text);
    if (code) router.push(invitePath(code));
  }

  function renderItem(item: Item) {
    switch (item.kind) {
      case "heading":
        return <Section title={t(`communities.${item.id}`)} />;
      case "claim":
        return <ClaimCodeEntry />;
      case "joined":
        return (
          <JoinedRow community={item.community} unread={unread[item.id] ?? 0} />
        );
      case "listed":
        return <ListingRow listing={item.listing} />;
    }
  }

  const { hasNextPage, isFetchingNextPage, fetchNextPage } = listed.query;
  const { data, error, dataUpdatedAt } = mine.query;
  return (
    <List
      // The states are those of the person's own list, which stays readable offline.
      query={{
        data,
        error,
        dataUpdatedAt,
        refetch: () =>
          Promise.all([mine.query.refetch(), listed.query.refetch()]),
        hasNextPage,
        isFetchingNextPage,
        fetchNextPage,
      }}
      items={mine.items && arrange(mine.items, listed.items ?? [], q)}
      keyOf={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      header={
        <>
          <SearchField
            label={t("communities.search")}
            value={search}
            onChangeText={type}
          />
          <ClaimOffers />
        </>
      }
      empty={
        <>
          <Loaded query={listed.query}>
            {() =>
              q ? (
                <EmptyState
                  icon={SearchX}
                  title={t("communities.noMatchTitle")}
                  hint={t("communities.noMatchHint")}
                />
              ) : (
                <EmptyState
                  icon={Users}
                  title={t("communities.noneTitle")}
                  hint={t("communities.noneHint")}
                  action={{
                    label: t("communities.start"),
                    icon: Plus,
                    onPress: () => router.push("/community/new"),
                  }}
                />
              )
            }
          </Loaded>
          <ClaimCodeEntry />
        </>
      }
    />
  );
}
