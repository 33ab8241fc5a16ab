import { focusManager, onlineManager } from "@tanstack/react-query";
import { SOCKET_PATH } from "@/core/realtime/protocol";
import { onNetworkSwitch } from "@/src/platform/network";
import { useSession } from "@/store/session";
import { scheduleNewsChecks } from "../announcements/task";
import { serverUrl } from "../api/client";
import { reportFault } from "../reportFault";
import type { Session } from "../session/session";
import { createRefresher } from "./refresh";
import { createSocket } from "./socket";

/** Keeps the socket open while the app is in front and has a signal. Returns the way to stop. */
export function start(session: Session): () => void {
  const refresher = createRefresher(session);
  const socket = createSocket({
    url: () => serverUrl().replace(/^http/, "ws") + SOCKET_PATH,
    token: () => useSession.getState().tokens?.accessToken,
    renewToken: session.refreshTokens,
    onSignal: refresher.handle,
  });

  function follow(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      socket.resume();
      refresher.pull();
    } else socket.pause();
  }

  const stops = [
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
