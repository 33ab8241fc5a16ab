import { FlatList, InteractionManager } from "react-native";
import type { VirtualListProps } from "./VirtualList";

// Without a deadline, FlatList adds rows only when the browser is idle, which a slow device
// that is being scrolled never is.
InteractionManager.setDeadline(8);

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
