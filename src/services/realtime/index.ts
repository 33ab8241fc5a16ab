import { focusManager, onlineManager } from "@tanstack/react-query";
import { SOCKET_PATH } from "@/core/realtime/protocol";
import { onNetworkSwitch } from "@/src/platform/network";
import { useSession } from "@/store/session";
import { forgetExpiredFeeds } from "../announcements/inbox";
import { scheduleNewsChecks } from "../announcements/task";
import { refreshSession, serverUrl } from "../api/client";
import { emitRealtime, onRealtime } from "./listeners";
import { createRefresher, reportFault } from "./refresh";
import { createSocket } from "./socket";

/** Keeps the socket open while the app is in front and has a signal. Returns the way to stop. */
export function start(): () => void {
  const refresher = createRefresher();
  const socket = createSocket({
    url: () => serverUrl().replace(/^http/, "ws") + SOCKET_PATH,
    token: () => useSession.getState().tokens?.accessToken,
    renewToken: refreshSession,
    onSignal: emitRealtime,
  });

  function follow(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      socket.resume();
      refresher.pull();
    } else socket.pause();
    forgetExpiredFeeds().catch(reportFault);
  }

  const stops = [
    onRealtime(refresher.handle),
    focusManager.subscribe(follow),
    onlineManager.subscribe(follow),
    onNetworkSwitch(follow),
    socket.pause,
    refresher.stop,
  ];
  follow();
  scheduleNewsChecks().catch(reportFault);
  return () => stops.forEach((stop) => stop());
}
