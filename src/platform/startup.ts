import { preventAutoHideAsync } from "expo-splash-screen";

// The splash stays until the fonts are in.
void preventAutoHideAsync();
