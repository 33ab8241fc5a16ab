import { onlineManager } from "@tanstack/react-query";

/** react-query follows the browser's events itself, but assumes that it starts online. */
export function watchPresence(): void {
  onlineManager.setOnline(navigator.onLine);
  // It listens only while it has a subscriber, and would miss a signal that returns during the launch.
  onlineManager.subscribe(() => {});
}
