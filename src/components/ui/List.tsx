import {
  memo,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { VirtualList, type VirtualListProps } from "@/src/platform/VirtualList";
import {
  isRefused,
  Loaded,
  LoadingState,
  StaleNotice,
  type QueryLike,
} from "./States";

interface PagedQuery extends QueryLike<unknown> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListProps<Item> extends Pick<
  VirtualListProps<Item>,
  "getItemType" | "onViewableItemsChanged" | "viewabilityConfig"
> {
  /** Gives the loading, error and offline states, and the next page. */
  query: PagedQuery;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactNode;
  empty: ReactNode;
  /** Pulling down fetches again, for a list that comes from the server. */
  refreshable?: boolean;
}

const PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 };
const Gap = () => <View className="h-2.5" />;

function Drawn<Item>({
  item,
  draw,
}: {
  item: Item;
  draw: ListProps<Item>["renderItem"];
}) {
  return draw(item);
}

// The lists redraw every row whenever their header or their data changes.
const Cell = memo(Drawn) as typeof Drawn;

/** A list tells of its end once, maybe during a refresh, so the wish for more is kept until rows come. */
function useNextPage(query: PagedQuery, length: number | undefined) {
  const [endedAt, setEndedAt] = useState(-1);
  const due =
    endedAt === length &&
    query.hasNextPage &&
    !query.isFetching &&
    !query.error;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (due) fetchNextPage?.();
  }, [due, fetchNextPage]);
  return () => setEndedAt(length ?? -1);
}

/** A virtualised list that fills a `Screen` with `layout="fill"`, or a tall `Sheet`. */
export function List<Item>({
  query,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  refreshable,
  ...props
}: ListProps<Item>) {
  // Its own state, so that fetches in the background show no spinner.
  const [pulled, setPulled] = useState(false);
  const onEndReached = useNextPage(query, items?.length);
  async function pull() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }
  return (
    <VirtualList
      data={isRefused(query) ? undefined : items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Cell item={item} draw={renderItem} />}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View className={header || query.error ? "gap-4 pb-3" : undefined}>
          <StaleNotice query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={onEndReached}
      onRefresh={refreshable ? pull : undefined}
      refreshing={pulled}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      {...props}
    />
  );
}
