import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { FlatListProps } from "react-native";

type SharedProp =
  | "keyExtractor"
  | "ItemSeparatorComponent"
  | "onEndReachedThreshold"
  | "refreshing"
  | "keyboardShouldPersistTaps"
  | "contentContainerStyle";

export interface VirtualListProps<Item>
  extends
    Pick<FlashListProps<Item>, SharedProp | "getItemType">,
    Pick<FlatListProps<Item>, "viewabilityConfig"> {
  data: readonly Item[] | undefined;
  renderItem: (row: { item: Item }) => ReactElement | null;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement | null;
  onEndReached: () => void;
  onRefresh?: () => void;
  /** Must be the same function on every render. */
  onViewableItemsChanged?: (change: {
    viewableItems: { index: number | null }[];
  }) => void;
}

// New rows arrive at the top, and should show there.
const FROM_TOP = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={FROM_TOP} {...props} />;
}
