import { router } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { postsIn, sectionsOf, type FeedPage } from "@/core/announcements/feed";
import type { Announcement } from "@/core/announcements/schemas";
import { Button } from "@/src/components/ui/Button";
import { List } from "@/src/components/ui/List";
import { EmptyState } from "@/src/components/ui/States";
import { Text } from "@/src/components/ui/Text";
import { useCommunityFeed } from "@/src/hooks/announcements/useCommunityFeed";
import { usePullInboxOnFocus } from "@/src/hooks/announcements/useInbox";
import { useReadOnSight } from "@/src/hooks/announcements/useReadOnSight";
import { useMinute } from "@/src/hooks/useFromClock";
import { LatestHeading, UpcomingHeading } from "./FeedHeadings";
import { PostCard } from "./PostCard";

type Row =
  | { type: "post" | "compact"; post: Announcement }
  | {
      type: "upcoming";
      post?: never;
      none?: "noUpcoming" | "noOtherUpcoming";
      last: boolean;
    }
  | { type: "more"; post?: never; count: number }
  | { type: "latest" | "empty" | "cutOff"; post?: never };

function rowsOf(
  pages: FeedPage[],
  unfolded: boolean,
  cutOff: boolean,
  now: number,
): Row[] {
  const { pinned, upcoming, anyUpcoming, foldedUpcoming, feed } = sectionsOf(
    pages,
    now,
    unfolded,
  );
  const compact = (post: Announcement): Row => ({ type: "compact", post });
  if (upcoming.length + feed.length === 0)
    return [
      { type: "latest" },
      ...(pinned.length > 0
        ? pinned.map(compact)
        : [{ type: "empty" } as const]),
    ];

  const rows = pinned.map(compact);
  const none = anyUpcoming ? "noOtherUpcoming" : "noUpcoming";
  rows.push(
    {
      type: "upcoming",
      none: upcoming.length === 0 ? none : undefined,
      last: feed.length === 0,
    },
    ...upcoming.map(compact),
  );
  if (foldedUpcoming > 0) rows.push({ type: "more", count: foldedUpcoming });
  if (feed.length > 0) rows.push({ type: "latest" });
  rows.push(...feed.map((post): Row => ({ type: "post", post })));
  if (cutOff && pages.at(-1)?.nextCursor) rows.push({ type: "cutOff" });
  return rows;
}

/** A post keeps its "New" mark for the whole visit, though resting on screen has made it read. */
function useNewThisVisit(pages: FeedPage[] | undefined) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const added = (pages ?? [])
    .flatMap(postsIn)
    .filter(({ id, isNew }) => isNew && !ids.has(id));
  if (added.length > 0) setIds(new Set([...ids, ...added.map(({ id }) => id)]));
  return [ids, () => setIds(new Set())] as const;
}

interface CommunityFeedProps {
  communityId: string;
  isAdmin: boolean;
  /** Scrolls with the posts, above them. */
  header: ReactNode;
}

/** Community Detail's list, for those who may read the posts. */
export function CommunityFeed({
  communityId,
  isAdmin,
  header,
}: CommunityFeedProps) {
  const { t } = useTranslation();
  const query = useCommunityFeed(communityId);
  usePullInboxOnFocus();
  const [unfolded, setUnfolded] = useState(false);
  const [newIds, clearNew] = useNewThisVisit(query.data);
  const failed = query.error !== null;
  const now = useMinute();
  const rows = useMemo(
    () => query.data && rowsOf(query.data, unfolded, failed, now),
    [query.data, unfolded, failed, now],
  );

  function renderRow(row: Row) {
    switch (row.type) {
      case "post":
      case "compact":
        return (
          <PostCard
            post={row.post}
            isNew={newIds.has(row.post.id)}
            compact={row.type === "compact"}
          />
        );
      case "upcoming":
        return (
          <UpcomingHeading
            communityId={communityId}
            none={row.none}
            last={row.last}
          />
        );
      case "more":
        return (
          <Button
            variant="secondary"
            label={t("announcements.moreUpcoming", { count: row.count })}
            onPress={() => setUnfolded(true)}
          />
        );
      case "latest":
        return <LatestHeading communityId={communityId} onCleared={clearNew} />;
      case "cutOff":
        return (
          <Text variant="meta" className="py-4 text-center">
            {t("announcements.noOlderOffline")}
          </Text>
        );
      case "empty":
        return (
          <EmptyState
            icon={Megaphone}
            title={t("announcements.noPosts")}
            hint={t(
              `announcements.${isAdmin ? "noPostsAdminHint" : "noPostsHint"}`,
            )}
          />
        );
    }
  }

  return (
    <List
      refreshable
      query={query}
      items={rows}
      keyOf={(row) => row.post?.id ?? row.type}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      empty={null}
      header={
        <>
          {header}
          {isAdmin && (
            <Button
              variant="secondary"
              icon={Plus}
              label={t("announcements.newPost")}
              onPress={() => router.push(`/community/${communityId}/compose`)}
            />
          )}
        </>
      }
      {...useReadOnSight(communityId, rows)}
    />
  );
}
