import { useEffect, useState } from "react";
import { useOfflineApp } from "@/src/hooks/install/useOfflineApp";
import { watchForUpdates, whenNetworkIsIdle } from "@/src/platform/offlineApp";
import { loadOtherScreens, loadSecondDownload } from "@/src/platform/scripts";

// A script that fails to load here is fetched again when a screen needs it.
const ignore = () => {};

/** Fetches what the web app's first screen did without: the way to the card, and then the rest. */
export function OfflineApp() {
  const [idle, setIdle] = useState(false);
  const state = useOfflineApp(idle);
  useEffect(() => {
    void loadSecondDownload()
      .then(whenNetworkIsIdle, ignore)
      .then(() => setIdle(true));
  }, []);
  useEffect(() => {
    if (!idle || state === "saving" || state === "interrupted") return;
    // In this order, since an update cannot take over while the old worker is serving scripts.
    loadOtherScreens()
      .finally(() => state === "saved" && watchForUpdates())
      .catch(ignore);
  }, [idle, state]);
  return null;
}
