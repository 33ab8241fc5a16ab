import { FlatList } from "react-native";
import type { VirtualListProps } from "./VirtualList";

/**
 * A browser reports a row's size after a delay, and FlashList throws if the row has gone by then.
 * It also forces several layouts before the first paint.
 */
export function VirtualList<Item>({
  getItemType,
  ...props
}: VirtualListProps<Item>) {
  return <FlatList initialNumToRender={8} windowSize={3} {...props} />;
}
