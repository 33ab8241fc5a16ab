import { useWindowDimensions } from "react-native";

/** Whether a row of chips or buttons should scroll sideways. A mouse cannot swipe, so on a laptop they wrap. */
export const useNarrow = (): boolean => useWindowDimensions().width < 640;
