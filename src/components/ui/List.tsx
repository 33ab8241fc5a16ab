import {
  createContext,
  memo,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { VirtualList, type VirtualListProps } from "@/src/platform/VirtualList";
import {
  isRefused,
  Loaded,
  LoadingState,
  StaleNotice,
  type QueryLike,
} from "./States";
import { SECOND_TAP_MS, TapBlocker } from "./Touchable";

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
  footer?: ReactElement;
  empty: ReactNode;
  /** Pulling down fetches again, for a list that comes from the server. */
  refreshable?: boolean;
  /** No padding and no gaps, for the rows of a table. */
  flush?: boolean;
  /** Rows come and go by themselves, and hold buttons that act at once. */
  live?: boolean;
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

// A query is a new object at each render, fetch and change of focus. Only these parts follow it.
const QueryContext = createContext<PagedQuery | null>(null);

function Header({ children }: PropsWithChildren) {
  const query = use(QueryContext);
  return (
    <View className={children || query?.error ? "gap-4 pb-3" : undefined}>
      {query && <StaleNotice query={query} />}
      {children}
    </View>
  );
}

function Empty({ children }: PropsWithChildren) {
  const query = use(QueryContext);
  return query && <Loaded query={query}>{() => children}</Loaded>;
}

/** A list reports its end only once, maybe during a refresh, so that is remembered until more rows come. */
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

/** For a moment, the rows that have taken another's place: a tap on one was meant for that other. */
function useMovedRows(keys = "") {
  const [seen, setSeen] = useState<{ keys: string; moved?: Set<string> }>({
    keys,
  });
  if (keys !== seen.keys) {
    const before = seen.keys.split("\n");
    const moved = keys
      .split("\n")
      .filter((key, index) => before[index] && before[index] !== key);
    setSeen({ keys, moved: moved.length > 0 ? new Set(moved) : seen.moved });
  }
  const { moved } = seen;
  useEffect(() => {
    if (!moved) return;
    const timer = setTimeout(
      () => setSeen((last) => ({ keys: last.keys })),
      SECOND_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [moved]);
  return moved;
}

/** A virtualised list that fills a `Screen` with `layout="fill"`, or a tall `Sheet`. */
export function List<Item>({
  query,
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  refreshable,
  flush,
  live,
  getItemType,
  onViewableItemsChanged,
  viewabilityConfig,
}: ListProps<Item>) {
  // Its own state, so that fetches in the background show no spinner.
  const [pulled, setPulled] = useState(false);
  const onEndReached = useNextPage(query, items?.length);
  const moved = useMovedRows(live ? items?.map(keyOf).join("\n") : undefined);
  const { refetch, isFetchingNextPage } = query;
  const rows = isRefused(query) ? undefined : items;
  async function pull() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }
  return (
    <QueryContext value={query}>
      <VirtualList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) =>
          live ? (
            <View>
              <Cell item={item} draw={renderItem} />
              {moved?.has(keyOf(item)) && (
                <TapBlocker style={StyleSheet.absoluteFill} />
              )}
            </View>
          ) : (
            <Cell item={item} draw={renderItem} />
          )
        }
        ItemSeparatorComponent={flush ? undefined : Gap}
        ListHeaderComponent={<Header>{header}</Header>}
        ListEmptyComponent={<Empty>{empty}</Empty>}
        ListFooterComponent={
          isFetchingNextPage ? <LoadingState /> : (footer ?? null)
        }
        onEndReached={onEndReached}
        onRefresh={refreshable ? pull : undefined}
        refreshing={pulled}
        onEndReachedThreshold={1.5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={flush ? undefined : PADDING}
        getItemType={getItemType}
        onViewableItemsChanged={onViewableItemsChanged}
        viewabilityConfig={viewabilityConfig}
      />
    </QueryContext>
  );
}
