import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells react-query, and through it every service, about signal and foreground. */
export function watchPresence(): void {
  // Only our own server matters, so NetInfo's probe of a third party stays off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) =>
      setOnline(isConnected !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    // The system may start the app for a background task, with nobody looking.
    if (AppState.currentState === "background") setFocused(false);
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
